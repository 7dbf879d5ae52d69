import {formatDuration, formatLength} from '../../utils/duration';

// Truncates as the marker fields do, so the length is their difference.
const toCentiseconds = timeMs => Math.floor(Math.round(timeMs) / 10);

/** Returns "3.32 s", or "6:58" from one minute on. */
export function formatLoopLength({startMs, endMs}) {
  const seconds = (toCentiseconds(endMs) - toCentiseconds(startMs)) / 100;
  return seconds < 60
    ? `${seconds.toFixed(2)} s`
    : formatLength(endMs - startMs);
}

export function formatProgress(positionMs, durationMs) {
  return `${formatDuration(positionMs)} / ${formatLength(durationMs)}`;
}
