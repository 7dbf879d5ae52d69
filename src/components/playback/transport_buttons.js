import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {useColors} from '../../theme/theme_context';
import {Icon} from '../controls/icon';
import {IconButton} from '../controls/icon_button';
import {Touchable} from '../controls/touchable';
import {useServices} from '../services_context';

export const PlayButton = observer(function PlayButton({
  recording,
  ...buttonProps
}) {
  const {playbackStore} = useServices();
  const isPlaying = playbackStore.isPlaying(recording);
  return (
    <IconButton
      label={`${isPlaying ? 'Pause' : 'Play'} ${recording.displayLabel}`}
      icon={isPlaying ? Pause : Play}
      iconSize={18}
      isFilled
      onPress={() => playbackStore.togglePlayback(recording)}
      {...buttonProps}
    />
  );
});

/** A disc of `enabledBackground` marks the on state, so it is not color alone. */
export const LoopButton = observer(function LoopButton({
  recording,
  enabledBackground,
  discSize = 34,
  onLongPress,
}) {
  const {playbackStore} = useServices();
  const colors = useColors();
  const {isLoopEnabled} = recording;
  return (
    <Touchable
      label="Loop"
      aria-selected={isLoopEnabled}
      onPress={() => playbackStore.toggleLoop(recording)}
      longPressAction={
        onLongPress && {label: 'Loop start and end', onPress: onLongPress}
      }
      style={[styles.centered, styles.target]}>
      <View
        style={[
          styles.centered,
          {width: discSize, height: discSize, borderRadius: discSize / 2},
          isLoopEnabled && {backgroundColor: colors[enabledBackground]},
        ]}>
        <Icon
          icon={Repeat}
          size={20}
          color={isLoopEnabled ? 'accent' : 'textSecondary'}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  target: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET},
});
