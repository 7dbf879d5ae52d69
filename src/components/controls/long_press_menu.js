import {Menu} from './menu';

// Under the 400 ms after which Android opens the menu, so that the release that
// follows is never also a tap.
const LONG_PRESS_DELAY_MS = 350;

function flattenActions(actions) {
  return actions
    .flatMap(
      action =>
        action.actions?.map(child => ({
          ...child,
          title: `${action.title}: ${child.title}`,
        })) ?? action,
    )
    .filter(action => !action.isDisabled);
}

/**
 * Opens a native menu of `actions` on a long press, and offers the same actions
 * to screen readers. `children(targetProps)` renders the Touchable.
 *
 * The Touchable must be inside the menu and be React Native's own: on Android
 * the menu intercepts its children's native touches, and an enclosing responder
 * would intercept the menu's.
 */
export function LongPressMenu({actions, children}) {
  const flatActions = flattenActions(actions);
  return (
    <Menu actions={actions} opensOnLongPress>
      {children({
        delayLongPress: LONG_PRESS_DELAY_MS,
        // Pressable skips onPress only if it has a handler for the long press.
        onLongPress: () => {},
        accessibilityActions: flatActions.map(({title}) => ({
          name: title,
          label: title,
        })),
        onAccessibilityAction: ({nativeEvent}) =>
          flatActions
            .find(({title}) => title === nativeEvent.actionName)
            .onPress(),
      })}
    </Menu>
  );
}
