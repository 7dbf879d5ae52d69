import {toFileUrl} from '../../../src/utils/paths';
import {buildM4a, UNFINALIZED_M4A} from './m4a_file';

const SAMPLE_RATES = {medium: 44100, high: 48000};
// MediaRecorder.stop() throws when it has not yet written any audio.
const ANDROID_MIN_DURATION_MS = 300;

/** A microphone that captures no samples, so its files have only a header. */
export const silentMicrophone = {
  open: async () => {},
  getLevelDb: () => -20,
  close: async () => [],
};

/** The recording methods of nitro-sound. `microphone` supplies the audio. */
export function createFakeRecorder({
  platform,
  volume,
  session,
  microphone,
  settings,
}) {
  const isAndroid = platform === 'android';
  let listener = null;
  let timer = null;
  let recording = null;
  let lastUrl = 'recorder already stopped';

  return {
    isRecording: () => recording !== null,

    /** iOS stops capturing, with no event. Android goes on and records silence. */
    interrupt() {
      if (recording && !isAndroid) {
        recording.interruptedAt ??= Date.now();
        clearInterval(timer);
      }
    },

    methods: {
      addRecordBackListener(callback) {
        listener = callback;
      },
      removeRecordBackListener() {
        listener = null;
      },
      async startRecorder(path, {AudioQuality}) {
        await microphone.open();
        await volume.writeFile(path, UNFINALIZED_M4A);
        session.isActive = true;
        const startedAt = Date.now();
        recording = {path, startedAt, sampleRate: SAMPLE_RATES[AudioQuality]};
        clearInterval(timer);
        timer = setInterval(
          () =>
            listener?.({
              currentPosition: Date.now() - startedAt,
              currentMetering: microphone.getLevelDb(),
            }),
          settings.progressIntervalMs,
        );
        return toFileUrl(path);
      },
      async stopRecorder() {
        if (!recording) {
          clearInterval(timer);
          return lastUrl;
        }
        const {path, startedAt, interruptedAt, sampleRate} = recording;
        const durationMs = (interruptedAt ?? Date.now()) - startedAt;
        recording = null;
        if (isAndroid && durationMs < ANDROID_MIN_DURATION_MS) {
          // The library leaves its progress timer running here.
          throw new Error('stop failed.');
        }
        clearInterval(timer);
        const samples = await microphone.close({sampleRate, durationMs});
        await volume.writeFile(
          path,
          buildM4a({samples, durationMs, sampleRate}),
        );
        if (!isAndroid) {
          session.isActive = false;
        }
        lastUrl = toFileUrl(path);
        return lastUrl;
      },
    },
  };
}
