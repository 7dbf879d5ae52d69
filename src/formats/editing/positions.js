// An offset counts UTF-16 units in the text of a block, one per line break. A
// position is {lineIndex, offset}, with the offset inside that line.
import {trimTrailingBlankLines} from '../markdown/line';

/**
 * Returns the position of `offset` in `lines`. Past their end, each unit is one
 * more blank line, since the inputs do not report blank lines at their end.
 */
export function toPosition(lines, offset) {
  let remaining = offset;
  let lineIndex = 0;
  while (remaining > (lines[lineIndex]?.text.length ?? 0)) {
    remaining -= (lines[lineIndex]?.text.length ?? 0) + 1;
    lineIndex += 1;
  }
  return {lineIndex, offset: remaining};
}

export function toOffset(lines, {lineIndex, offset}) {
  return lines
    .slice(0, lineIndex)
    .reduce((total, line) => total + line.text.length + 1, offset);
}

/** Returns the position in the note of `offset`, or else of the block's end. */
export function toNotePosition(blocks, blockIndex, offset) {
  const {lines, firstIndex, firstOffset} = blocks[blockIndex];
  const lastIndex = trimTrailingBlankLines(lines).length - 1;
  if (lastIndex === -1) {
    const marker = blocks[blockIndex - 1]?.marker;
    return {lineIndex: marker?.lineIndex ?? 0, offset: marker?.end ?? 0};
  }
  const end = {lineIndex: lastIndex, offset: lines[lastIndex].text.length};
  const position =
    offset < toOffset(lines, end) ? toPosition(lines, offset) : end;
  return {
    lineIndex: firstIndex + position.lineIndex,
    offset: position.offset + (position.lineIndex === 0 ? firstOffset : 0),
  };
}

/** iOS also counts the U+200B that it keeps in each empty styled line. */
export function removeHiddenCharacters(lines, iosOffset) {
  let offset = iosOffset;
  let lineStart = 0;
  for (const line of lines) {
    if (lineStart >= offset) {
      break;
    }
    if (line.text === '' && line.type !== 'paragraph') {
      offset -= 1;
    }
    lineStart += line.text.length + 1;
  }
  return offset;
}
