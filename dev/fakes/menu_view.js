import {useRef} from 'react';
import {showDialog} from './dialog';

const LONG_PRESS_MS = 500;
const EDGE_MARGIN = 12;

function showMenu(anchor, actions, onPressAction) {
  const dialog = showDialog({
    role: 'menu',
    buttons: actions.map(({id, title, state, attributes, subactions}) => ({
      role: 'menuitem',
      ariaLabel: title,
      textContent: title,
      disabled: attributes.disabled,
      className: [
        attributes.destructive && 'destructive',
        state === 'on' && 'checked',
        subactions && 'submenu',
      ]
        .filter(Boolean)
        .join(' '),
      onPress: () =>
        subactions
          ? showMenu(anchor, subactions, onPressAction)
          : onPressAction({nativeEvent: {event: id}}),
    })),
    getPosition: (rect, phone) => ({
      left: Math.max(phone.left + EDGE_MARGIN, anchor.right - rect.width),
      top: Math.min(anchor.bottom, phone.bottom - rect.height - EDGE_MARGIN),
    }),
  });
  dialog.onpointerdown = event => event.target === dialog && dialog.close();
}

/** The native MenuView. A right click stands for a long press too. */
export function BrowserMenuView({
  actions,
  shouldOpenOnLongPress,
  onPressAction,
  children,
}) {
  const elementRef = useRef(null);
  const timerRef = useRef(null);
  const cancelTimer = () => clearTimeout(timerRef.current);

  function openMenu(event) {
    event?.preventDefault();
    event?.stopPropagation();
    cancelTimer();
    showMenu(
      elementRef.current.getBoundingClientRect(),
      actions,
      onPressAction,
    );
  }

  const handlers = shouldOpenOnLongPress
    ? {
        onContextMenuCapture: openMenu,
        onPointerDownCapture: () => {
          timerRef.current = setTimeout(openMenu, LONG_PRESS_MS);
        },
        onPointerUpCapture: cancelTimer,
        onPointerMoveCapture: event => event.movementX !== 0 && cancelTimer(),
        onPointerLeave: cancelTimer,
      }
    : {onClickCapture: openMenu};

  return (
    <div ref={elementRef} {...handlers}>
      {children}
    </div>
  );
}
