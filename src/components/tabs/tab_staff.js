import {memo} from 'react';
import {View} from 'react-native';
import {getStringLabels} from '../../formats/tabs/tunings';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';

const StringLabels = memo(function StringLabels({tuning, width, stringHeight}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={{width}}>
      {getStringLabels(tuning).map((label, index) => (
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
  );
});

const StringLines = memo(function StringLines({tuning, stringHeight}) {
  const styles = useStyles();
  return tuning.map((_, index) => (
    <View
      key={index}
      style={[styles.string, {top: (index + 0.5) * stringHeight - 0.5}]}
    />
  ));
});

/**
 * One row of tablature: the labels and strings of `tuning` and the opening bar
 * line, with `children` as its columns.
 */
export function TabStaff({tuning, labelWidth, stringHeight, children}) {
  const styles = useStyles();
  return (
    <View style={styles.staff}>
      <StringLabels
        tuning={tuning}
        width={labelWidth}
        stringHeight={stringHeight}
      />
      <View style={styles.staff}>
        <StringLines tuning={tuning} stringHeight={stringHeight} />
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
