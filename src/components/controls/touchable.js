import {Pressable, StyleSheet} from 'react-native';
import {DISABLED_OPACITY} from '../../theme/metrics';

/** The base of every control: a labelled target that shows when it is pressed. */
export function Touchable({
  label,
  role = 'button',
  isDisabled,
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
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: DISABLED_OPACITY},
});
