export const CROSSFADE_MS = 5;

// An AAC encoder starts with one block that holds no signal, or with about two.
const SHORT_DELAY_FRAME_COUNT = 1024;
const LONG_DELAY_FRAME_COUNT = 2112;
const MAX_SILENCE_RATIO = 0.05;

export function toFrameCount(durationMs, sampleRate) {
  return Math.round((durationMs * sampleRate) / 1000);
}

// Before the first frame, the signal is continued by point reflection, which
// keeps both its value and its slope.
function getSample(samples, index) {
  return index >= 0 ? samples[index] : 2 * samples[0] - samples[-index];
}

/** Copies the frames from `startFrame` up to `endFrame` into a new buffer. */
export function sliceBuffer(context, buffer, startFrame, endFrame) {
  const {numberOfChannels, sampleRate} = buffer;
  const frameCount = endFrame - startFrame;
  const slice = context.createBuffer(numberOfChannels, frameCount, sampleRate);
  for (let channel = 0; channel < numberOfChannels; channel++) {
    // audio-api's copyToChannel ignores the bounds of a subarray.
    slice
      .getChannelData(channel)
      .set(buffer.getChannelData(channel).subarray(startFrame, endFrame));
  }
  return slice;
}

/** Returns `buffer`, decoded from AAC at `fileSampleRate`, without its leading silence. */
export function trimEncoderDelay(context, buffer, fileSampleRate) {
  const [shortDelay, longDelay] = [
    SHORT_DELAY_FRAME_COUNT,
    LONG_DELAY_FRAME_COUNT,
  ].map(frameCount =>
    Math.round((frameCount * buffer.sampleRate) / fileSampleRate),
  );
  const getPeak = (start, end) =>
    Math.max(0, ...buffer.getChannelData(0).subarray(start, end).map(Math.abs));
  const isSecondBlockSilent =
    getPeak(shortDelay, (shortDelay + longDelay) / 2) <
    MAX_SILENCE_RATIO * getPeak(longDelay, 2 * longDelay);
  const delay = isSecondBlockSilent ? longDelay : shortDelay;
  return delay < buffer.length
    ? sliceBuffer(context, buffer, delay, buffer.length)
    : buffer;
}

/**
 * Returns a slice that repeats without a click: its last 5 ms fade into the audio
 * that leads up to `startFrame`. The length and the first frames are unchanged.
 */
export function createLoopBuffer(context, buffer, startFrame, endFrame) {
  const loopBuffer = sliceBuffer(context, buffer, startFrame, endFrame);
  const fadeFrameCount = Math.min(
    toFrameCount(CROSSFADE_MS, buffer.sampleRate),
    loopBuffer.length - 1,
  );
  for (let channel = 0; channel < buffer.numberOfChannels; channel++) {
    const input = buffer.getChannelData(channel);
    const output = loopBuffer.getChannelData(channel);
    for (let distance = 1; distance <= fadeFrameCount; distance++) {
      const weight = (1 + Math.cos((Math.PI * distance) / fadeFrameCount)) / 2;
      const index = output.length - distance;
      const precedingSample = getSample(input, startFrame - distance);
      output[index] += (precedingSample - output[index]) * weight;
    }
  }
  return loopBuffer;
}
