import {View} from 'react-native';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';

/**
 * One row of tablature: the string `labels`, the strings and the opening bar
 * line, with `children` as its columns.
 */
export function TabStaff({labels, labelWidth, stringHeight, children}) {
  const styles = useStyles();
  return (
    <View style={styles.staff}>
      <View aria-hidden style={{width: labelWidth}}>
        {labels.map((label, index) => (
          <View key={index} style={[styles.label, {height: stringHeight}]}>
            <AppText
              variant="previewFret"
              color="textSecondary"
              allowFontScaling={false}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.staff}>
        {labels.map((_, index) => (
          <View
            key={index}
            style={[styles.string, {top: (index + 0.5) * stringHeight - 0.5}]}
          />
        ))}
        <BarLine stringHeight={stringHeight} isOpening />
        {children}
      </View>
    </View>
  );
}

/** A line across the strings, at the right edge of its parent unless `isOpening`. */
export function BarLine({stringHeight, isOpening}) {
  const styles = useStyles();
  const inset = stringHeight / 2 - 0.5;
  return (
    <View
      style={[
        styles.barLine,
        {top: inset, bottom: inset},
        isOpening ? styles.opening : styles.closing,
      ]}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  staff: {flexDirection: 'row'},
  label: {paddingRight: 4, alignItems: 'center', justifyContent: 'center'},
  string: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.inactive,
  },
  barLine: {
    position: 'absolute',
    width: 1,
    pointerEvents: 'none',
    backgroundColor: colors.textSecondary,
  },
  opening: {left: 0},
  closing: {right: 0},
}));
