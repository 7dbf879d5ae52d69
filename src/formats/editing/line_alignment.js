import {findChangedRange} from '../../utils/changed_range';

/**
 * Returns, for each of `nextKeys`, the index in `previousKeys` of the same line,
 * else of the line that it replaces, else -1 for an added line.
 */
export function alignLines(previousKeys, nextKeys) {
  const {start, previousEnd, nextEnd} = findChangedRange(
    previousKeys,
    nextKeys,
  );
  const firstIndexes = new Map();
  for (let index = previousEnd - 1; index >= start; index -= 1) {
    firstIndexes.set(previousKeys[index], index);
  }
  const keptKeys = new Set(nextKeys.slice(start, nextEnd));

  let cursor = start;
  return nextKeys.map((key, index) => {
    if (index < start) {
      return index;
    }
    if (index >= nextEnd) {
      return index - nextEnd + previousEnd;
    }
    const hasCandidate = cursor < previousEnd;
    if (!(hasCandidate && previousKeys[cursor] === key)) {
      if (firstIndexes.has(key)) {
        cursor = firstIndexes.get(key);
      } else if (!hasCandidate || keptKeys.has(previousKeys[cursor])) {
        return -1;
      }
    }
    cursor += 1;
    return cursor - 1;
  });
}
