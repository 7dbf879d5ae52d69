import {act} from '@testing-library/react-native';

/** Advances the fake clock by `durationMs` and renders the updates. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
