const OPENING_FENCE_PATTERN = /^ {0,3}(`{3,}(?=[^`]*$)|~{3,})/;
const CLOSING_FENCE_PATTERN = /^ {0,3}(`{3,}|~{3,})[ \t]*$/;

export function closesFence(source, openingSource) {
  const fence = OPENING_FENCE_PATTERN.exec(openingSource)[1];
  return CLOSING_FENCE_PATTERN.exec(source)?.[1].startsWith(fence) ?? false;
}

/**
 * Returns the index of the line that closes a code fence opened by
 * `sources[index]`, or -1 if that line opens none or it is never closed.
 */
export function findFenceEnd(sources, index) {
  if (OPENING_FENCE_PATTERN.test(sources[index])) {
    for (let endIndex = index + 1; endIndex < sources.length; endIndex += 1) {
      if (closesFence(sources[endIndex], sources[index])) {
        return endIndex;
      }
    }
  }
  return -1;
}
