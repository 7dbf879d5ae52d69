import {formatLoopLength} from '../../../src/components/playback/playback_time';

it.each([
  [{startMs: 3785, endMs: 7101}, '3.32 s'],
  [{startMs: 0, endMs: 10437}, '10.43 s'],
  [{startMs: 0, endMs: 417950}, '6:58'],
])('formats the length of %j as %s', (region, expectedText) => {
  expect(formatLoopLength(region)).toBe(expectedText);
});
