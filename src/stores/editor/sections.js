// A section is one block on screen: {input, token, tokenKey}. The last section
// has no token.
import {formatTokenMarker} from '../../formats/tokens';

/** Returns a React key for the token after each block. A token can repeat. */
function getTokenKeys(blocks) {
  const counts = new Map();
  return blocks.map(({marker}) => {
    if (!marker) {
      return null;
    }
    const markerText = formatTokenMarker(marker.token);
    counts.set(markerText, (counts.get(markerText) ?? 0) + 1);
    return `${markerText}${counts.get(markerText)}`;
  });
}

/**
 * Returns the sections of `blocks`. From the first changed token on, inputs are
 * reused from the end: the lower input survives a split or a merge, so the
 * focus never moves.
 */
export function buildSections(blocks, previousSections, createInput) {
  const tokenKeys = getTokenKeys(blocks);
  const firstChangedIndex = tokenKeys.findIndex(
    (tokenKey, index) =>
      tokenKey === null || tokenKey !== previousSections[index]?.tokenKey,
  );
  const shift = previousSections.length - blocks.length;
  return blocks.map(({lines, marker}, index) => {
    const isAbove = index < firstChangedIndex;
    const previousIndex = isAbove ? index : index + shift;
    const isReused = isAbove || previousIndex >= firstChangedIndex;
    return {
      input: isReused
        ? previousSections[previousIndex].input
        : createInput(lines),
      token: marker?.token ?? null,
      tokenKey: tokenKeys[index],
    };
  });
}
