const SILENCE_DB = -160;
const MUSIC_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

/** The browser's microphone, for the fake recorder. */
export function createBrowserMicrophone() {
  let stream, recorder, context, analyser;

  return {
    async open() {
      stream = await navigator.mediaDevices.getUserMedia({
        audio: MUSIC_CONSTRAINTS,
      });
      context = new AudioContext();
      analyser = context.createAnalyser();
      context.createMediaStreamSource(stream).connect(analyser);
      recorder = new MediaRecorder(stream);
      recorder.start();
    },

    getLevelDb() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
      return Math.max(SILENCE_DB, 10 * Math.log10(energy / samples.length));
    },

    /** Resolves to `durationMs` of samples, even if a busy browser dropped some. */
    async close({sampleRate, durationMs}) {
      const {data} = await new Promise(resolve => {
        recorder.ondataavailable = resolve;
        recorder.stop();
      });
      stream.getTracks().forEach(track => track.stop());
      context.close();
      const decoder = new OfflineAudioContext({length: 1, sampleRate});
      const buffer = await decoder.decodeAudioData(await data.arrayBuffer());
      const samples = new Float32Array(
        Math.round((durationMs * sampleRate) / 1000),
      );
      buffer.copyFromChannel(samples, 0);
      return samples;
    },
  };
}
