// A section is one block on screen, with its BlockInput and the token below it.
// The last section, and one above a block break, has no token.
import {formatTokenMarker} from '../../formats/tokens';

/** Returns a key for the marker after each block. A token can repeat. */
function getTokenKeys(blocks) {
  const counts = new Map();
  return blocks.map(({marker}) => {
    if (!marker) {
      return null;
    }
    if (!marker.token) {
      return `break${marker.breakId}`;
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
      isOnlySection: blocks.length === 1,
      hasBreakAbove: blocks[index - 1]?.marker.token === null,
      hasBreakBelow: marker?.token === null,
    };
  });
}
