// `peaks` is a recording's waveform: evenly spaced amplitudes from 0 to 100.

const PEAK_COUNT = 200;
const MAX_PEAK = 100;
// Reading every frame of a 5 minute recording would block Hermes for seconds.
const FRAMES_READ_PER_PEAK = 500;

/** Returns `count` values, each the maximum of its share of `values`. */
export function resamplePeaks(values, count, maxReadCount = Infinity) {
  return Array.from({length: count}, (_, index) => {
    const start = Math.floor((index * values.length) / count);
    const end = Math.floor(((index + 1) * values.length) / count);
    const stride = Math.max(1, Math.floor((end - start) / maxReadCount));
    let peak = Math.abs(values[start] ?? 0);
    for (let position = start; position < end; position += stride) {
      peak = Math.max(peak, Math.abs(values[position]));
    }
    return peak;
  });
}

/** Scales `values` so that the largest is 1. */
export function normalizePeaks(values) {
  const maximum = Math.max(...values) || 1;
  return values.map(value => value / maximum);
}

/** `amplitudes` are a recording's samples, or its meter readings. */
export function computePeaks(amplitudes) {
  const count = Math.min(PEAK_COUNT, amplitudes.length);
  return normalizePeaks(
    resamplePeaks(amplitudes, count, FRAMES_READ_PER_PEAK),
  ).map(value => Math.round(value * MAX_PEAK));
}
