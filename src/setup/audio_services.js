import {AudioEngine} from '../api/AudioEngine';
import {MicrophonePermission} from '../api/MicrophonePermission';
import {SoundPlayer} from '../api/SoundPlayer';
import {SoundRecorder} from '../api/SoundRecorder';
import {LoopPlayerFactory} from '../audio/playback/LoopPlayer';
import {PendingRecordingFiles} from '../storage/PendingRecordingFiles';
import {RecordingFiles} from '../storage/RecordingFiles';
import {PendingRecordingStore} from '../stores/recordings/PendingRecordingStore';
import {PlaybackStore} from '../stores/recordings/PlaybackStore';
import {RecorderStore} from '../stores/recordings/RecorderStore';
import {RecordingStore} from '../stores/recordings/RecordingStore';

function createPlaybackStore(device, services) {
  const {audioEngine, mediaStore, storageRoot} = services;
  const soundPlayer = new SoundPlayer(device);
  const playbackStore = new PlaybackStore({
    ...services,
    playerFactory: new LoopPlayerFactory({audioEngine, soundPlayer}),
  });
  storageRoot.onBeforeChange(() => playbackStore.stop());
  mediaStore.onBeforeDelete(
    ({id}) => id === playbackStore.activeRecordingId && playbackStore.stop(),
  );
  return playbackStore;
}

export function createAudioServices(device, earlierServices) {
  const audioEngine = new AudioEngine(device);
  const microphonePermission = new MicrophonePermission(device);
  const recordingFiles = new RecordingFiles(earlierServices);
  const services = {...earlierServices, audioEngine, recordingFiles};
  const recordingStore = new RecordingStore(services);
  const playbackStore = createPlaybackStore(device, services);
  const pendingRecordingStore = new PendingRecordingStore({
    ...services,
    recordingStore,
    pendingRecordingFiles: new PendingRecordingFiles(services),
  });
  const recorderStore = new RecorderStore({
    ...services,
    microphonePermission,
    pendingRecordingStore,
    playbackStore,
    soundRecorder: new SoundRecorder(device),
  });
  return {
    audioEngine,
    microphonePermission,
    pendingRecordingStore,
    playbackStore,
    recorderStore,
    recordingStore,
  };
}

export function startAudioServices({pendingRecordingStore}) {
  return pendingRecordingStore.recover();
}
