import {View} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from './app_text';
import {Touchable} from './touchable';

/** A choice of one of `options`, each {value, label}. */
export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isChecked && styles.checked]}>
              <AppText
                variant="secondary"
                color={isChecked ? 'text' : 'textSecondary'}
                isStrong={isChecked}
                isCompact>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {flexDirection: 'row', borderRadius: 10, backgroundColor: colors.fill},
  target: {flex: 1, height: TOUCH_TARGET, padding: 3},
  segment: {
    flex: 1,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: {backgroundColor: colors.surface},
}));
