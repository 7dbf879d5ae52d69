import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {Icon} from './icon';
import {Menu} from './menu';

/** An icon that opens a native menu of `actions`. */
export function MenuButton({label, icon, color = 'accent', actions}) {
  return (
    <Menu label={label} actions={actions} style={styles.target}>
      <Icon icon={icon} color={color} />
    </Menu>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
