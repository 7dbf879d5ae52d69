import {formatLoopLength} from '../../src/components/playback/playback_time';

it.each([
  [3320, '3.32 s'],
  [417950, '6:58'],
])('formats a loop of %i ms as %s', (durationMs, expectedText) => {
  expect(formatLoopLength(durationMs)).toBe(expectedText);
});
