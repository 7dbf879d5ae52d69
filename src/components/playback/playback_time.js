import {formatDuration} from '../../utils/duration';

/** Rounds to the nearest second, and shows no recording as 0:00. */
export function formatLength(durationMs) {
  return formatDuration(Math.max(Math.round(durationMs / 1000), 1) * 1000);
}

/** Returns "3.32 s", or "6:58" from one minute on. */
export function formatLoopLength(durationMs) {
  return durationMs < 60 * 1000
    ? `${(durationMs / 1000).toFixed(2)} s`
    : formatLength(durationMs);
}

export function formatProgress(positionMs, durationMs) {
  return `${formatDuration(positionMs)} / ${formatLength(durationMs)}`;
}
