import {
  createFakeAudioContextClass,
  decodeFakeAudio,
} from './audio/audio_context';
import {createFakeAudioSession} from './audio/audio_session';
import {createFakePlayer, openClockMedia} from './audio/sound_player';
import {createFakeRecorder, silentMicrophone} from './audio/sound_recorder';

const MICROPHONE_PERMISSIONS = {
  ios: 'ios.permission.MICROPHONE',
  android: 'android.permission.RECORD_AUDIO',
};

function createFakePermissions(platform, isMicrophoneBlocked) {
  // The library defines only the current platform's constants.
  const permission = MICROPHONE_PERMISSIONS[platform];
  const permissions = {
    PERMISSIONS: {
      IOS: platform === 'ios' ? {MICROPHONE: permission} : {},
      ANDROID: platform === 'android' ? {RECORD_AUDIO: permission} : {},
    },
    RESULTS: {GRANTED: 'granted'},
    microphoneResult: isMicrophoneBlocked ? 'blocked' : 'granted',
    request: async name =>
      name === permission ? permissions.microphoneResult : 'unavailable',
  };
  return permissions;
}

function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    activateKeepAwake() {
      keepAwake.isActive = true;
    },
    deactivateKeepAwake() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

/**
 * Fakes nitro-sound, audio-api, permissions and keep-awake with the behaviour of
 * `platform`. The preview passes a real `microphone` and `openMedia`.
 */
export function createFakeAudioLibraries({
  platform,
  volume,
  isMicrophoneBlocked = false,
  microphone = silentMicrophone,
  openMedia = openClockMedia,
}) {
  const session = createFakeAudioSession();
  const settings = {progressIntervalMs: 60};
  const options = {platform, volume, session, settings};
  const recorder = createFakeRecorder({...options, microphone});
  const player = createFakePlayer({...options, openMedia});
  const AudioContext = createFakeAudioContextClass({session});

  return {
    Sound: {
      ...recorder.methods,
      ...player.methods,
      setSubscriptionDuration(seconds) {
        settings.progressIntervalMs = seconds * 1000;
      },
    },
    AudioContext,
    AudioManager: session.AudioManager,
    decodeAudioData: (url, sampleRate) =>
      decodeFakeAudio(volume, url, sampleRate),
    permissions: createFakePermissions(platform, isMicrophoneBlocked),
    keepAwake: createFakeKeepAwake(),

    // The remaining members are controls and probes for tests and the preview.
    audioSession: session,
    isRecording: recorder.isRecording,
    getPlayerMedia: player.getMedia,
    /** A call or an alarm. With `isReported` false, its event never arrives. */
    async interruptAudio({isReported = true} = {}) {
      recorder.interrupt();
      player.interrupt();
      if (isReported) {
        await session.emitEvent('interruption', {type: 'began'});
      }
    },
    /** On Android this also disconnects the stream of a suspended context. */
    unplugHeadphones() {
      for (const context of AudioContext.instances) {
        context.isDisconnected ||=
          platform === 'android' && context.state === 'suspended';
      }
      return session.emitEvent('routeChange', {reason: 'OldDeviceUnavailable'});
    },
  };
}
