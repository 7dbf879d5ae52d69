// A tuning lists one pitch per string, from the highest string to the lowest.

export const MIN_STRING_COUNT = 4;
export const MAX_STRING_COUNT = 8;
export const STANDARD_TUNING = ['E4', 'B3', 'G3', 'D3', 'A2', 'E2'];

const PITCH_PATTERN = /^[A-G][#b]?[0-8]$/;

export function isValidTuning(tuning) {
  return (
    Array.isArray(tuning) &&
    tuning.length >= MIN_STRING_COUNT &&
    tuning.length <= MAX_STRING_COUNT &&
    tuning.every(
      pitch => typeof pitch === 'string' && PITCH_PATTERN.test(pitch),
    )
  );
}
