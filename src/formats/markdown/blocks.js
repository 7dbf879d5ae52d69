// A block is the text between two tokens, which one input edits:
//   lines       its lines; a line that holds a token contributes its part
//   firstIndex  the index of lines[0] among the note's lines
//   firstOffset where lines[0] starts in the text of that note line
//   marker      the token after it, as {token, lineIndex, start, end}, or null
import {TOKEN_MARKER_PATTERN} from '../tokens';
import {createLine, isBlankLine} from './line';
import {sliceRuns} from './runs';

/** Returns a part of `line`. Only the part at its start has the line's type. */
export function sliceLine(line, start, end) {
  const runs = sliceRuns(line.runs, start, end);
  return start === 0
    ? createLine(line.type, runs, line.isChecked)
    : createLine('paragraph', runs);
}

/** Splits the lines of a note at its token markers, into one block or more. */
export function splitBlocks(noteLines) {
  const blocks = [];
  let block = {lines: [], firstIndex: 0, firstOffset: 0, marker: null};

  function addPart(part, lineIndex, offset) {
    if (isBlankLine(part)) {
      return;
    }
    if (block.lines.length === 0) {
      block.firstIndex = lineIndex;
      block.firstOffset = offset;
    }
    block.lines.push(part);
  }

  noteLines.forEach((line, lineIndex) => {
    let offset = 0;
    if (line.text.includes('{{')) {
      for (const match of line.text.matchAll(TOKEN_MARKER_PATTERN)) {
        const [markerText, type, id] = match;
        const start = match.index;
        addPart(sliceLine(line, offset, start), lineIndex, offset);
        offset = start + markerText.length;
        block.marker = {token: {type, id}, lineIndex, start, end: offset};
        blocks.push(block);
        const firstIndex = lineIndex + 1;
        block = {lines: [], firstIndex, firstOffset: 0, marker: null};
      }
    }
    if (offset === 0) {
      block.lines.push(line);
    } else {
      addPart(sliceLine(line, offset), lineIndex, offset);
    }
  });
  blocks.push(block);
  return blocks;
}
