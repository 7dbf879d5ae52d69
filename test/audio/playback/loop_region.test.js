import fc from 'fast-check';
import {
  MIN_LOOP_MS,
  moveMarker,
  resolveRegion,
  setMarkerAtPlayhead,
} from '../../../src/audio/playback/loop_region';

it('keeps the markers inside the recording and 0.2 s apart after any moves', () => {
  const move = fc.tuple(
    fc.constantFrom('startMs', 'endMs'),
    fc.double({min: -1000, max: 9000, noNaN: true}),
  );
  const duration = fc.double({min: MIN_LOOP_MS, max: 8000, noNaN: true});

  fc.assert(
    fc.property(duration, fc.array(move), (durationMs, moves) => {
      let region = resolveRegion({}, durationMs);
      for (const [marker, positionMs] of moves) {
        region = moveMarker(region, marker, positionMs, durationMs);
      }

      expect(region.startMs).toBeGreaterThanOrEqual(0);
      expect(region.endMs).toBeLessThanOrEqual(durationMs);
      expect(region.endMs - region.startMs).toBeGreaterThanOrEqual(MIN_LOOP_MS);
    }),
  );
});

it.each([
  ['reversed', {loopStartMs: 3000, loopEndMs: 1000}],
  ['too close', {loopStartMs: 1000, loopEndMs: 1199}],
  ['past the end', {loopStartMs: 6000, loopEndMs: 7000}],
])('loops the whole recording when stored markers are %s', (name, markers) => {
  expect(resolveRegion(markers, 5000)).toEqual({startMs: 0, endMs: 5000});
});

it.each([
  ['startMs', 4000.7, {startMs: 4000, endMs: 6000}],
  ['startMs', 8000, {startMs: 8000, endMs: 10000}],
  ['endMs', 8000, {startMs: 3000, endMs: 8000}],
  ['endMs', 1000, {startMs: 0, endMs: 1000}],
])('sets %s at a playhead of %d ms', (marker, playheadMs, expectedRegion) => {
  const region = {startMs: 3000, endMs: 6000};

  expect(setMarkerAtPlayhead(region, marker, playheadMs, 10000)).toEqual(
    expectedRegion,
  );
});
