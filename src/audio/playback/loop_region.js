// A region is the part of a recording that repeats: {startMs, endMs}.
import {clamp} from '../../utils/numbers';

export const MIN_LOOP_MS = 200;

/** Returns the markers' region, or the whole recording if they are unusable. */
export function resolveRegion({loopStartMs, loopEndMs}, durationMs) {
  const startMs = loopStartMs ?? 0;
  const endMs = Math.min(loopEndMs ?? durationMs, durationMs);
  return endMs - startMs >= MIN_LOOP_MS
    ? {startMs, endMs}
    : {startMs: 0, endMs: durationMs};
}

/**
 * Returns `region` with `marker`, 'startMs' or 'endMs', as near to `positionMs`
 * as the recording and the other marker allow.
 */
export function moveMarker(region, marker, positionMs, durationMs) {
  const wholeMs = Math.round(positionMs);
  const latestStartMs = Math.floor(region.endMs - MIN_LOOP_MS);
  const earliestEndMs = Math.min(region.startMs + MIN_LOOP_MS, durationMs);
  return marker === 'startMs'
    ? {...region, startMs: clamp(wholeMs, 0, latestStartMs)}
    : {...region, endMs: clamp(wholeMs, earliestEndMs, durationMs)};
}

/**
 * Returns `region` with `marker` at the playhead. If the playhead is beyond the
 * other marker, that one returns to its end of the recording.
 */
export function setMarkerAtPlayhead(region, marker, playheadMs, durationMs) {
  const openRegion = {
    startMs: playheadMs < region.startMs ? 0 : region.startMs,
    endMs: playheadMs > region.endMs ? durationMs : region.endMs,
  };
  // Rounding up would leave the playhead before a new start, and cause a seek.
  return moveMarker(openRegion, marker, Math.floor(playheadMs), durationMs);
}

/** Returns where playback is after it would have reached `positionMs` unlooped. */
export function wrapPosition(positionMs, region) {
  if (!region || positionMs < region.endMs) {
    return positionMs;
  }
  const lengthMs = region.endMs - region.startMs;
  return region.startMs + ((positionMs - region.startMs) % lengthMs);
}
