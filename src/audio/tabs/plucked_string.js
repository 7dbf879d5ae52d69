export const PLUCK_SECONDS = 1.6;

const FADE_OUT_SECONDS = 0.3;
const DECAY_TO_SILENCE_SECONDS = 4;
const SILENCE_GAIN = 0.001;
// Above this frequency the low-pass filter weakens, or it would end the note.
const FULL_DAMPING_HZ = 500;
const PICK_POSITION = 0.18;
const PICK_NOISE_GAIN = 0.25;
const MIN_PERIOD_FRAMES = 4;
const MUTE_SECONDS = 0.05;

/** A repeatable noise source from -1 to 1, so a tab always sounds the same. */
function createNoise() {
  let state = 1;
  return () => {
    state = (state * 16807) % 2147483647;
    return state / 1073741824 - 1;
  };
}

/** One period of a string pulled aside at PICK_POSITION, with a mean of zero. */
function createExcitation(length) {
  const getNoise = createNoise();
  const samples = Array.from(
    {length},
    (_, index) =>
      (index < length * PICK_POSITION ? 1 : 0) + getNoise() * PICK_NOISE_GAIN,
  );
  const mean = samples.reduce((sum, sample) => sum + sample) / length;
  return samples.map(sample => sample - mean);
}

/**
 * Tunes the feedback loop. The delay line holds whole frames, the low-pass
 * filter adds up to half a frame, and an all-pass filter adds the remainder.
 */
function designLoop(frequency, sampleRate) {
  const period = Math.max(sampleRate / frequency, MIN_PERIOD_FRAMES);
  const omega = (2 * Math.PI) / period;
  const damping = 0.5 * Math.min(1, (FULL_DAMPING_HZ / frequency) ** 3);
  const lowPassDelay =
    Math.atan2(
      damping * Math.sin(omega),
      1 - damping + damping * Math.cos(omega),
    ) / omega;
  const delayFrames = Math.floor(period - lowPassDelay - 0.5);
  const allPassDelay = period - lowPassDelay - delayFrames;
  return {
    delayFrames,
    damping,
    gain: SILENCE_GAIN ** (1 / (frequency * DECAY_TO_SILENCE_SECONDS)),
    allPass:
      Math.sin(((1 - allPassDelay) * omega) / 2) /
      Math.sin(((1 + allPassDelay) * omega) / 2),
  };
}

/** Returns the samples of a plucked string, by the Karplus-Strong algorithm. */
export function synthesizePluck(frequency, sampleRate) {
  const {delayFrames, damping, gain, allPass} = designLoop(
    frequency,
    sampleRate,
  );
  const length = Math.round(PLUCK_SECONDS * sampleRate);
  const samples = new Float32Array(length);
  samples.set(createExcitation(delayFrames));

  const currentWeight = gain * (1 - damping);
  const previousWeight = gain * damping;
  let previousInput = 0;
  let previousFiltered = 0;
  let output = 0;
  for (let index = delayFrames; index < length; index += 1) {
    const input = samples[index - delayFrames];
    const filtered = currentWeight * input + previousWeight * previousInput;
    output = allPass * (filtered - output) + previousFiltered;
    samples[index] = output;
    previousInput = input;
    previousFiltered = filtered;
  }

  const fadeFrames = Math.round(FADE_OUT_SECONDS * sampleRate);
  for (let remaining = 0; remaining < fadeFrames; remaining += 1) {
    samples[length - 1 - remaining] *= remaining / fadeFrames;
  }
  return samples;
}

/** Returns the samples of a muted string: a short thud with no pitch. */
export function synthesizeMute(sampleRate) {
  const getNoise = createNoise();
  const length = Math.round(MUTE_SECONDS * sampleRate);
  let filtered = 0;
  return new Float32Array(length).map((_, index) => {
    filtered += 0.3 * (getNoise() - filtered);
    return 2 * filtered * (1 - index / length) ** 3;
  });
}
