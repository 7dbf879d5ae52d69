import {formatDuration} from '../../utils/duration';

/** Rounds to the nearest second, and shows no recording as 0:00. */
export function formatLength(durationMs) {
  return formatDuration(Math.max(Math.round(durationMs / 1000), 1) * 1000);
}

export function formatProgress(positionMs, durationMs) {
  return `${formatDuration(positionMs)} / ${formatLength(durationMs)}`;
}
