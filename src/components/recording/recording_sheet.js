import Square from 'lucide-react-native/icons/square';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {View} from 'react-native';
import {MAX_RECORDING_MS} from '../../stores/recordings/RecorderStore';
import {TEXT_MARGIN} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {formatDuration} from '../../utils/duration';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {useServices} from '../services_context';
import {LevelMeter} from './level_meter';

const MAX_UNCONFIRMED_CANCEL_MS = 30 * 1000;
const LIMIT_WARNING_MS = 60 * 1000;
const QUALITY_LABELS = {standard: 'Standard quality', high: 'High quality'};

function getCaption({status, quality, elapsedMs}) {
  const remainingMs = MAX_RECORDING_MS - elapsedMs;
  if (status !== 'recording') {
    return 'Finishing…';
  }
  return remainingMs <= LIMIT_WARNING_MS
    ? `${formatDuration(Math.max(remainingMs, 0))} left`
    : QUALITY_LABELS[quality];
}

export const RecordingSheet = observer(function RecordingSheet({onClose}) {
  const {recorderStore, dialogs} = useServices();
  const {status, elapsedMs, amplitudes} = recorderStore;
  const styles = useStyles();
  const isRecording = status === 'recording';

  useEffect(() => {
    if (status === 'idle') {
      onClose();
    }
  }, [status, onClose]);

  async function cancelRecording() {
    const isConfirmed =
      elapsedMs <= MAX_UNCONFIRMED_CANCEL_MS ||
      (await dialogs.confirm({
        title: 'Discard this recording?',
        message: 'It’s still running. Discarding it can’t be undone.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep recording',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await recorderStore.cancelRecording();
    }
  }

  return (
    <View style={styles.content}>
      <View style={styles.timeRow}>
        <View style={styles.dot} />
        <AppText role="timer" isStrong isTabular isCompact style={styles.time}>
          {formatDuration(elapsedMs, 1)}
        </AppText>
      </View>
      <LevelMeter amplitudes={amplitudes} />
      <View style={styles.controls}>
        <View style={styles.side}>
          <Button
            label="Cancel"
            variant="quiet"
            isDisabled={!isRecording}
            onPress={cancelRecording}
          />
        </View>
        <IconButton
          label="Stop"
          icon={Square}
          isFilled
          size={72}
          iconSize={28}
          color="onAccent"
          background="danger"
          isDisabled={!isRecording}
          onPress={() => recorderStore.stopRecording()}
        />
        <View style={styles.side}>
          <AppText
            variant="caption"
            color="textSecondary"
            isCompact
            style={styles.caption}>
            {getCaption(recorderStore)}
          </AppText>
        </View>
      </View>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  content: {paddingHorizontal: TEXT_MARGIN, gap: 12},
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  dot: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.danger},
  time: {fontSize: 34, lineHeight: 44},
  controls: {flexDirection: 'row', alignItems: 'center'},
  side: {flex: 1, alignItems: 'center'},
  caption: {paddingHorizontal: 8, textAlign: 'center'},
}));
