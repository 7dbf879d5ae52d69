import {Pressable, StyleSheet} from 'react-native';
import {DISABLED_OPACITY} from '../../theme/metrics';

function getLongPressProps({label, onPress}) {
  return {
    onLongPress: onPress,
    accessibilityActions: [{name: label, label}],
    onAccessibilityAction: onPress,
  };
}

/**
 * The base of every control: a labelled target that shows when it is pressed.
 * `longPressAction`, {label, onPress}, is also offered to screen readers.
 */
export function Touchable({
  label,
  role = 'button',
  isDisabled,
  longPressAction,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...(longPressAction && getLongPressProps(longPressAction))}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: DISABLED_OPACITY},
});
