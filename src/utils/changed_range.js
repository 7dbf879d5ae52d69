/**
 * Compares two strings or arrays. `previous` from `start` to `previousEnd` was
 * replaced by `next` from `start` to `nextEnd`; the rest is equal.
 */
export function findChangedRange(previous, next) {
  const maxStart = Math.min(previous.length, next.length);
  let start = 0;
  while (start < maxStart && previous[start] === next[start]) {
    start += 1;
  }
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (
    previousEnd > start &&
    nextEnd > start &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return {start, previousEnd, nextEnd};
}
