import {createElement, showDialog} from './dialog';

/** React Native's Alert, which does nothing in a browser. */
export const browserAlert = {
  alert(title, message, buttons) {
    // iOS lists the cancel button last.
    const cancelButton = buttons.find(({style}) => style === 'cancel');
    const orderedButtons = [
      ...buttons.filter(button => button !== cancelButton),
      cancelButton,
    ];
    const dialog = showDialog({
      role: 'alertdialog',
      header: createElement(
        'header',
        {},
        createElement('h2', {}, title),
        createElement('p', {}, message ?? ''),
      ),
      buttons: orderedButtons.map(({text, style, onPress}) => ({
        textContent: text,
        className: style,
        onPress,
      })),
      getPosition: (rect, phone) => ({
        left: phone.left + (phone.width - rect.width) / 2,
        top: phone.top + (phone.height - rect.height) / 2,
      }),
    });
    dialog.oncancel = cancelButton.onPress;
  },
};
