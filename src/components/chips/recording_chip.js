import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {View} from 'react-native';
import {MAX_LABEL_LENGTH} from '../../formats/recordings/recording_json';
import {TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {formatDuration, formatLength} from '../../utils/duration';
import {AppText} from '../controls/app_text';
import {MenuButton} from '../controls/menu_button';
import {Touchable} from '../controls/touchable';
import {Card} from '../layout/card';
import {useLayoutWidth} from '../layout/use_layout_width';
import {ChipWaveform} from '../playback/chip_waveform';
import {LoopSheet} from '../playback/loop_sheet';
import {formatProgress} from '../playback/playback_time';
import {LoopButton, PlayButton} from '../playback/transport_buttons';
import {useChipVisibility} from '../playback/use_chip_visibility';
import {useServices} from '../services_context';
import {useShowSheet} from '../sheets/sheet_host';
import {TextPromptSheet} from '../sheets/text_prompt_sheet';
import {UnavailableChip} from './unavailable_chip';

const MIN_WIDTH_FOR_BOTH_TIMES = 160;

// Only this part of the active chip reads the position, and so renders with it.
const ChipSummary = observer(function ChipSummary({recording, isActive}) {
  const {playbackStore} = useServices();
  const styles = useStyles();
  const {displayLabel, durationMs} = recording;
  const positionMs = isActive ? playbackStore.positionMs : 0;
  const [width, onLayout] = useLayoutWidth();
  const isNarrow = width > 0 && width < MIN_WIDTH_FOR_BOTH_TIMES;
  const activeTime = isNarrow
    ? formatDuration(positionMs)
    : formatProgress(positionMs, durationMs);
  return (
    <Touchable
      label={`${displayLabel}, ${formatLength(durationMs)}`}
      onPress={() => playbackStore.togglePlayback(recording)}
      style={styles.summary}>
      <View onLayout={onLayout} style={styles.titleRow}>
        <AppText
          variant="secondary"
          numberOfLines={1}
          isStrong
          isCompact
          style={styles.label}>
          {displayLabel}
        </AppText>
        <AppText variant="caption" color="textSecondary" isTabular isCompact>
          {isActive ? activeTime : formatLength(durationMs)}
        </AppText>
      </View>
      <ChipWaveform recording={recording} positionMs={positionMs} />
    </Touchable>
  );
});

const PlayableChip = observer(function PlayableChip({
  recording,
  menuActions,
  isSelected,
}) {
  const {playbackStore, recordingStore} = useServices();
  const showSheet = useShowSheet();
  const styles = useStyles();
  const isActive = playbackStore.activeRecording === recording;
  const chipRef = useChipVisibility(isActive);
  const hasPeaks = recording.peaks !== null;

  useEffect(() => {
    if (!hasPeaks) {
      recordingStore.loadPeaks(recording);
    }
  }, [hasPeaks, recording, recordingStore]);

  const showLoopSheet = () => showSheet(LoopSheet, {recording});
  const showRenameSheet = () =>
    showSheet(TextPromptSheet, {
      title: 'Rename recording',
      label: 'Name',
      initialValue: recording.label ?? '',
      placeholder: recording.displayLabel,
      maxLength: MAX_LABEL_LENGTH,
      onSubmit: text => recordingStore.renameRecording(recording, text),
    });

  return (
    <Card
      ref={chipRef}
      style={[
        styles.chip,
        isActive && styles.active,
        isSelected && styles.selected,
      ]}>
      <PlayButton
        recording={recording}
        color={isActive ? 'onAccent' : 'text'}
        background={isActive ? 'accent' : 'fill'}
      />
      <ChipSummary recording={recording} isActive={isActive} />
      <LoopButton
        recording={recording}
        enabledBackground={isActive ? 'surface' : 'accentTint'}
        onLongPress={showLoopSheet}
      />
      <MenuButton
        label="Recording options"
        icon={Ellipsis}
        color="textSecondary"
        actions={[
          {title: 'Rename', symbol: 'pencil', onPress: showRenameSheet},
          {
            title: 'Loop start and end',
            symbol: 'repeat',
            onPress: showLoopSheet,
          },
          ...menuActions,
        ]}
      />
    </Card>
  );
});

/** The chip of an audio token. `menuActions` follow its own in the menu. */
export const RecordingChip = observer(function RecordingChip({
  recordingId,
  menuActions = [],
  isSelected,
}) {
  const {recordingStore} = useServices();
  const recording = recordingStore.getRecording(recordingId);
  const chipProps = {menuActions, isSelected};
  return recording.status === 'ready' ? (
    <PlayableChip recording={recording} {...chipProps} />
  ) : (
    <UnavailableChip
      type="audio"
      status={recording.status}
      message={recording.errorMessage}
      onRetry={() => recordingStore.loadRecording(recordingId)}
      {...chipProps}
    />
  );
});

const useStyles = createStyleHook(colors => ({
  chip: {
    paddingVertical: 6,
    paddingLeft: 8,
    flexDirection: 'row',
    alignItems: 'center',
  },
  active: {borderColor: colors.accentTint, backgroundColor: colors.accentTint},
  selected: {borderColor: colors.accent},
  summary: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingLeft: 10,
    paddingRight: 6,
    paddingBottom: 2,
  },
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  label: {flex: 1},
}));
