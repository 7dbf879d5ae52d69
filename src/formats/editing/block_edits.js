import {sliceLine} from '../markdown/blocks';
import {
  BLANK_LINE,
  createLine,
  isBlankLine,
  joinLines,
  spliceLines,
  trimTrailingBlankLines,
} from '../markdown/line';
import {attachSource} from '../markdown/note_lines';
import {sliceRuns} from '../markdown/runs';
import {alignLines} from './line_alignment';

/** Returns `nextLines` as note lines. An unchanged line keeps its source. */
function reuseSources(previousLines, nextLines) {
  const previousIndexes = alignLines(
    previousLines.map(line => line.key),
    nextLines.map(line => line.key),
  );
  let precedingLine;
  return nextLines.map((line, index) => {
    const previousLine = previousLines[previousIndexes[index]];
    precedingLine =
      previousLine?.key === line.key
        ? previousLine
        : attachSource(line, previousLine ?? precedingLine);
    return precedingLine;
  });
}

/**
 * The inputs lose blank lines at their end, so those of `block` are kept and
 * those of `inputLines` are ignored.
 */
function restoreTrailingBlankLines(block, inputLines) {
  const lines = trimTrailingBlankLines(inputLines);
  // Text typed into a blank block replaces its first blank line.
  const replacedCount =
    trimTrailingBlankLines(block.lines).length || Math.min(lines.length, 1);
  return lines.concat(block.lines.slice(replacedCount));
}

/**
 * Returns `noteLines` with `inputLines` as the text of `blocks[blockIndex]`. A
 * token that shared a line with that text stays on it while it can.
 */
export function replaceBlockLines(noteLines, blocks, blockIndex, inputLines) {
  const block = blocks[blockIndex];
  const markerBefore = blocks[blockIndex - 1]?.marker;
  const markerAfter = block.marker;
  const lines = restoreTrailingBlankLines(block, inputLines);
  if (lines.length === 0 && block.lines.length === 0) {
    return noteLines;
  }
  const hasLastText = lines.length > 0 && !isBlankLine(lines.at(-1));

  if (markerBefore?.token) {
    const {lineIndex, end} = markerBefore;
    const head = sliceLine(noteLines[lineIndex], 0, end);
    const isJoined =
      block.firstOffset > 0 &&
      lines[0]?.type === 'paragraph' &&
      !isBlankLine(lines[0]);
    lines.unshift(isJoined ? joinLines(head, lines.shift()) : head);
  }
  if (markerAfter?.token) {
    const {lineIndex, start} = markerAfter;
    const runs = sliceRuns(noteLines[lineIndex].runs, start);
    const tail = createLine('paragraph', runs);
    const isJoined =
      block.lines.length > 0 &&
      block.firstIndex + block.lines.length > lineIndex &&
      hasLastText;
    lines.push(isJoined ? joinLines(lines.pop(), tail) : tail);
  }

  // The line of a token is replaced too, and a block break is not.
  const startIndex = markerBefore?.token
    ? markerBefore.lineIndex
    : block.firstIndex;
  const endIndex = markerAfter
    ? markerAfter.lineIndex + (markerAfter.token ? 1 : 0)
    : noteLines.length;
  const nextLines = reuseSources(
    noteLines.slice(startIndex, endIndex),
    lines.length > 0 ? lines : [BLANK_LINE],
  );
  return spliceLines(noteLines, startIndex, endIndex - startIndex, nextLines);
}
