import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import {observer} from 'mobx-react';
import {IconButton} from '../controls/icon_button';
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

/** `enabledBackground` marks the on state by shape, and not by color alone. */
export const LoopButton = observer(function LoopButton({
  recording,
  enabledBackground,
  ...buttonProps
}) {
  const {playbackStore} = useServices();
  const {isLoopEnabled} = recording;
  return (
    <IconButton
      label="Loop"
      aria-selected={isLoopEnabled}
      icon={Repeat}
      iconSize={20}
      color={isLoopEnabled ? 'accent' : 'textSecondary'}
      background={isLoopEnabled ? enabledBackground : undefined}
      onPress={() => playbackStore.toggleLoop(recording)}
      {...buttonProps}
    />
  );
});
