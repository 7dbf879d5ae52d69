import {View} from 'react-native';
import {useColors, useThemeName} from '../../theme/theme_context';
import {useServices} from '../services_context';

function toNativeAction(action, id, colors) {
  const color = action.isDestructive ? colors.danger : colors.text;
  return {
    id,
    title: action.title,
    image: action.symbol,
    imageColor: color,
    state: action.isChecked ? 'on' : undefined,
    attributes: {
      destructive: Boolean(action.isDestructive),
      disabled: Boolean(action.isDisabled),
    },
    subactions: action.actions?.map((child, index) =>
      toNativeAction(child, `${id}.${index}`, colors),
    ),
  };
}

/**
 * A native menu that opens from `children`. An action is {title, symbol,
 * onPress, isDestructive, isDisabled, isChecked}, or {title, symbol, actions}
 * for a submenu of one level. `symbol` is an SF Symbol name.
 */
export function Menu({
  label,
  actions,
  opensOnLongPress = false,
  style,
  children,
}) {
  const {MenuView} = useServices();
  const colors = useColors();

  function runAction({nativeEvent}) {
    const [index, childIndex] = nativeEvent.event.split('.');
    const action = childIndex
      ? actions[index].actions[childIndex]
      : actions[index];
    // Android also reports the press that opens a submenu.
    action.onPress?.();
  }

  return (
    <MenuView
      actions={actions.map((action, index) =>
        toNativeAction(action, String(index), colors),
      )}
      onPressAction={runAction}
      shouldOpenOnLongPress={opensOnLongPress}
      themeVariant={useThemeName()}>
      {opensOnLongPress ? (
        children
      ) : (
        <View accessible role="button" aria-label={label} style={style}>
          {children}
        </View>
      )}
    </MenuView>
  );
}
