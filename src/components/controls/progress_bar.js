import {View} from 'react-native';
import {createStyleHook} from '../../theme/theme_context';

/** Shows `fraction`, from 0 to 1. */
export function ProgressBar({label, fraction}) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  fill: {height: 6, backgroundColor: colors.accent},
}));
