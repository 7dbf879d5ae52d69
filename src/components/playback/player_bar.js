import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {createStyleHook} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {useServices} from '../services_context';
import {useShowSheet} from '../sheets/sheet_host';
import {LoopSheet} from './loop_sheet';
import {formatProgress} from './playback_time';
import {LoopButton, PlayButton} from './transport_buttons';

const PlayerBarTime = observer(function PlayerBarTime({recording}) {
  const {positionMs} = useServices().playbackStore;
  return (
    <AppText variant="caption" color="textSecondary" isTabular isCompact>
      {formatProgress(positionMs, recording.durationMs)}
    </AppText>
  );
});

/** The controls of the active recording, while its chip is off screen. */
export const PlayerBar = observer(function PlayerBar() {
  const {playbackStore} = useServices();
  const {activeRecording: recording, visibleChips} = playbackStore;
  const showSheet = useShowSheet();
  const styles = useStyles();
  if (!recording || visibleChips.size > 0) {
    return null;
  }
  return (
    <View role="toolbar" aria-label="Player" style={styles.bar}>
      <PlayButton recording={recording} />
      <AppText
        variant="secondary"
        numberOfLines={1}
        isStrong
        isCompact
        style={styles.label}>
        {recording.displayLabel}
      </AppText>
      <PlayerBarTime recording={recording} />
      <LoopButton
        recording={recording}
        enabledBackground="surface"
        onLongPress={() => showSheet(LoopSheet, {recording})}
      />
      <IconButton
        label="Stop playback"
        icon={X}
        iconSize={20}
        color="textSecondary"
        onPress={() => playbackStore.stop()}
      />
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  bar: {
    height: TOUCH_TARGET,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    backgroundColor: colors.accentTint,
  },
  label: {flex: 1},
}));
