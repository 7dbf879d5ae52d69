import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {CARD_RADIUS, TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {formatDuration} from '../../utils/duration';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';

const STEP_MS = 20;
const LONG_PRESS_STEP_MS = 1000;

/** One loop marker's time, with the buttons that step it or set it. */
export function LoopMarkerField({
  label,
  positionMs,
  hasPlayhead,
  onStep,
  onSetAtPlayhead,
}) {
  const styles = useStyles();
  const renderStepButton = (direction, icon, sign) => (
    <IconButton
      label={`${label} ${direction}`}
      icon={icon}
      iconSize={18}
      color="text"
      onPress={() => onStep(sign * STEP_MS)}
      longPressAction={{
        label: `One second ${direction}`,
        onPress: () => onStep(sign * LONG_PRESS_STEP_MS),
      }}
    />
  );
  return (
    <View style={styles.field}>
      <AppText
        variant="caption"
        color="textSecondary"
        isCompact
        style={styles.label}>
        {label}
      </AppText>
      <View style={styles.stepper}>
        {renderStepButton('earlier', Minus, -1)}
        <View style={styles.time}>
          <AppText
            isStrong
            isTabular
            maxFontSizeMultiplier={1}
            style={styles.timeText}>
            {formatDuration(positionMs, 2)}
          </AppText>
        </View>
        {renderStepButton('later', Plus, 1)}
      </View>
      <Touchable
        label={`Set ${label.toLowerCase()} at playhead`}
        isDisabled={!hasPlayhead}
        onPress={onSetAtPlayhead}
        style={styles.playheadButton}>
        <AppText variant="secondary" color="accent" isStrong isCompact>
          Set at playhead
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {flex: 1},
  label: {marginLeft: 4, marginBottom: 4},
  stepper: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.fill,
  },
  // On a narrow phone the time reaches into the padding of the two buttons.
  time: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  timeText: {textAlign: 'center'},
  playheadButton: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
