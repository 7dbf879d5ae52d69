// A keystroke costs an input more the more text it holds, so a long block is
// divided among several inputs. A block break is an entry of the note's lines
// that ends a block as a token does. It is neither shown nor saved.
import {splitBlocks} from '../markdown/blocks';
import {
  BLANK_LINE,
  createBlockBreak,
  isBlankLine,
  joinLines,
  joinLineTexts,
  spliceLines,
  trimTrailingBlankLines,
} from '../markdown/line';
import {attachSource} from '../markdown/note_lines';

// A song with its chords stays one input, in which any text can be selected.
const MAX_UNDIVIDED_LENGTH = 8000;
const MIN_PART_LENGTH = 2000;
const MAX_PART_LENGTH = 3000;

/** Returns the indexes of the note lines that start a new part of `block`. */
function findPartStarts({lines, firstIndex}) {
  if (joinLineTexts(lines).length <= MAX_UNDIVIDED_LENGTH) {
    return [];
  }
  const indexes = [];
  let partLength = 0;
  trimTrailingBlankLines(lines).forEach((line, index) => {
    // A part ends with a stanza if it can. An input cannot end in a blank line.
    const minLength = isBlankLine(line) ? MIN_PART_LENGTH : MAX_PART_LENGTH;
    if (partLength >= minLength && !isBlankLine(lines[index - 1])) {
      indexes.push(firstIndex + index);
      partLength = 0;
    }
    partLength += line.text.length + 1;
  });
  return indexes;
}

export function insertBlockBreaks(noteLines) {
  const partStarts = new Set(splitBlocks(noteLines).flatMap(findPartStarts));
  return noteLines.flatMap((line, index) =>
    partStarts.has(index) ? [createBlockBreak(index), line] : line,
  );
}

/** Returns `noteLines` with `count` blank lines below the break at `breakIndex`. */
export function insertBlankLines(noteLines, breakIndex, count) {
  const blankLines = Array(count).fill(attachSource(BLANK_LINE));
  return spliceLines(noteLines, breakIndex + 1, 0, blankLines);
}

/**
 * Applies a Backspace at the start of the block below the break at `breakIndex`.
 * `blankLineCount` blank lines, typed above the break, are not in `noteLines`.
 */
export function deleteBlockBreak(noteLines, breakIndex, blankLineCount) {
  const lines = spliceLines(
    insertBlankLines(noteLines, breakIndex, blankLineCount),
    breakIndex,
    1,
  );
  const upperIndex = breakIndex + blankLineCount - 1;
  const [upperLine, lowerLine] = lines.slice(upperIndex);
  const joinedLine = isBlankLine(upperLine)
    ? lowerLine
    : attachSource(joinLines(upperLine, lowerLine), upperLine);
  return spliceLines(lines, upperIndex, 2, [joinedLine]);
}
