import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {useColors} from '../../theme/theme_context';
import {Icon} from './icon';
import {Touchable} from './touchable';

/** A round button with an icon. `color` and `background` name theme colors. */
export function IconButton({
  icon,
  color = 'accent',
  background,
  size = TOUCH_TARGET,
  iconSize,
  isFilled,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  return (
    <Touchable
      style={[
        styles.button,
        {width: size, height: size, backgroundColor: colors[background]},
        style,
      ]}
      {...touchableProps}>
      <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: 999},
});
