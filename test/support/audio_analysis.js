// Measurements of rendered audio. `signal` is {samples, sampleRate}.

function sliceSeconds({samples, sampleRate}, startSeconds, durationSeconds) {
  const start = Math.round(startSeconds * sampleRate);
  return samples.subarray(
    start,
    start + Math.round(durationSeconds * sampleRate),
  );
}

export function measurePeak(signal, startSeconds, durationSeconds) {
  return sliceSeconds(signal, startSeconds, durationSeconds).reduce(
    (peak, sample) => Math.max(peak, Math.abs(sample)),
    0,
  );
}

/** Returns the time of the first audible sample from `startSeconds` on. */
export function findOnsetSeconds(signal, startSeconds) {
  const index = sliceSeconds(signal, startSeconds, 1).findIndex(
    sample => Math.abs(sample) > 0.01,
  );
  return startSeconds + index / signal.sampleRate;
}

// The Goertzel algorithm.
function measurePower(samples, omega) {
  const coefficient = 2 * Math.cos(omega);
  let [previous, current] = [0, 0];
  for (let index = 0; index < samples.length; index += 1) {
    const next = samples[index] + coefficient * current - previous;
    previous = current;
    current = next;
  }
  return current ** 2 + previous ** 2 - coefficient * current * previous;
}

/** Returns the offset in cents of the strongest frequency within 3 semitones of `midiNote`. */
export function measureCents(signal, midiNote, startSeconds, durationSeconds) {
  const samples = sliceSeconds(signal, startSeconds, durationSeconds).map(
    (sample, index, {length}) =>
      sample * Math.sin((Math.PI * index) / length) ** 2,
  );
  const findPeak = (center, step) => {
    const candidates = Array.from(
      {length: 41},
      (_, index) => center + (index - 20) * step,
    );
    const powers = candidates.map(cents => {
      const frequency = 440 * 2 ** ((midiNote - 69 + cents / 100) / 12);
      return measurePower(
        samples,
        (2 * Math.PI * frequency) / signal.sampleRate,
      );
    });
    return candidates[powers.indexOf(Math.max(...powers))];
  };
  return findPeak(findPeak(0, 15), 0.5);
}
