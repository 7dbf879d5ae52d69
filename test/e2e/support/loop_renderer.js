// Runs in Chromium, whose AAC decoder is FFmpeg, as audio-api's is.
import {BufferLoopPlayer} from '../../../src/audio/playback/BufferLoopPlayer';
import {
  CROSSFADE_MS,
  toFrameCount,
} from '../../../src/audio/playback/loop_buffer';
import {readM4aHeader} from '../../../src/formats/recordings/m4a';

const SAMPLE_RATE = 48000;
const LISTENER = {onProgress() {}, onEnd() {}};

function getMaxStep(samples) {
  let maxStep = 0;
  for (let index = 1; index < samples.length; index++) {
    maxStep = Math.max(maxStep, Math.abs(samples[index] - samples[index - 1]));
  }
  return maxStep;
}

function createToneBuffer(context, durationMs, delayFrameCount = 0) {
  const length = toFrameCount(durationMs, SAMPLE_RATE);
  const buffer = context.createBuffer(1, delayFrameCount + length, SAMPLE_RATE);
  // No region holds a whole number of periods, so a plain wrap would click.
  const tone = Float32Array.from(
    {length},
    (_, index) =>
      0.5 * Math.sin((2 * Math.PI * 221.3 * index) / SAMPLE_RATE + 1),
  );
  buffer.getChannelData(0).set(tone, delayFrameCount);
  const header = {
    durationMs,
    sampleRate: SAMPLE_RATE,
    hasUndeclaredDelay: delayFrameCount > 0,
  };
  return {decodedBuffer: buffer, signal: tone, header};
}

async function decodeFixture(context, byteValues, delayFrameCount) {
  const bytes = Uint8Array.from(byteValues);
  const header = await readM4aHeader({
    size: bytes.length,
    readBytes: (position, length) => bytes.slice(position, position + length),
  });
  const decodedBuffer = await context.decodeAudioData(bytes.buffer);
  return {
    decodedBuffer,
    signal: decodedBuffer.getChannelData(0).subarray(delayFrameCount),
    header,
  };
}

/**
 * Renders `repeatCount` repeats of `region` offline, and compares every frame
 * outside the crossfades with the signal. The signal is the M4A file `fileBytes`,
 * or else a tone of `toneMs`. It begins after `delayFrameCount` frames.
 *
 * @param options.positionMs Where playback starts.
 * @param options.regionSetAtMs When the same region is set again, if at all.
 */
export async function renderLoop({
  fileBytes,
  toneMs,
  delayFrameCount,
  region,
  repeatCount,
  positionMs = region.startMs,
  regionSetAtMs,
}) {
  const [firstFrame, startFrame, endFrame, fadeFrameCount] = [
    positionMs,
    region.startMs,
    region.endMs,
    CROSSFADE_MS,
  ].map(timeMs => toFrameCount(timeMs, SAMPLE_RATE));
  const loopFrameCount = endFrame - startFrame;
  const context = new OfflineAudioContext(
    1,
    loopFrameCount * repeatCount,
    SAMPLE_RATE,
  );
  const {signal, ...audio} = fileBytes
    ? await decodeFixture(context, fileBytes, delayFrameCount)
    : createToneBuffer(context, toneMs, delayFrameCount);

  const player = new BufferLoopPlayer({
    ...audio,
    getContext: () => context,
    listener: LISTENER,
  });
  player.play(positionMs, region);
  if (regionSetAtMs) {
    context.suspend(regionSetAtMs / 1000).then(() => {
      player.setRegion(region);
      context.resume();
    });
  }
  const output = (await context.startRendering()).getChannelData(0);
  player.stop();

  let wrongFrameCount = 0;
  let frame = firstFrame;
  for (let index = 0; index < output.length; index++) {
    const isInCrossfade = frame >= endFrame - fadeFrameCount;
    if (!isInCrossfade && Math.abs(output[index] - signal[frame]) > 1e-4) {
      wrongFrameCount += 1;
    }
    frame = frame + 1 === endFrame ? startFrame : frame + 1;
  }
  return {
    wrongFrameCount,
    loopFrameCount,
    decodedFrameCount: audio.decodedBuffer.length,
    maxOutputStep: getMaxStep(output),
    maxSignalStep: getMaxStep(signal.subarray(startFrame, endFrame)),
    plainWrapStep: Math.abs(signal[endFrame - 1] - signal[startFrame]),
  };
}
