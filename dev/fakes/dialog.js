export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/**
 * Shows a modal dialog of `buttons`, each a set of element properties with an
 * onPress. `getPosition(dialogRect, phoneRect)` returns its {left, top}.
 */
export function showDialog({role, header = '', buttons, getPosition}) {
  const dialog = createElement(
    'dialog',
    {role, onclose: () => dialog.remove()},
    header,
  );
  for (const {onPress, ...properties} of buttons) {
    const onclick = () => {
      dialog.close();
      onPress?.();
    };
    dialog.append(createElement('button', {...properties, onclick}));
  }
  document.body.append(dialog);
  dialog.showModal();

  const {left, top} = getPosition(
    dialog.getBoundingClientRect(),
    document.getElementById('phone').getBoundingClientRect(),
  );
  dialog.style.margin = `${top}px 0 0 ${left}px`;
  return dialog;
}
