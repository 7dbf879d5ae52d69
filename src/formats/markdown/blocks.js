// A block is the text between two tokens or block breaks, which one input edits:
//   lines       its lines; a line that holds a token contributes its part
//   firstIndex  the index of lines[0] among the note's lines
//   firstOffset where lines[0] starts in the text of that note line
//   marker      the token after it, as {token, lineIndex, start, end}, or null.
//               For a block break, `token` is null and `breakId` is its id.
import {TOKEN_MARKER_PATTERN} from '../tokens';
import {createLine, isBlankLine, isBlockBreak} from './line';
import {sliceRuns} from './runs';

/** Returns a part of `line`. Only the part at its start has the line's type. */
export function sliceLine(line, start, end) {
  const runs = sliceRuns(line.runs, start, end);
  return start === 0
    ? createLine(line.type, runs, line.isChecked)
    : createLine('paragraph', runs);
}

/** Splits the lines of a note at its markers, into one block or more. */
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

  function endBlock(marker) {
    blocks.push({...block, marker});
    const firstIndex = marker.lineIndex + 1;
    block = {lines: [], firstIndex, firstOffset: 0, marker: null};
  }

  noteLines.forEach((line, lineIndex) => {
    if (isBlockBreak(line)) {
      endBlock({token: null, breakId: line.id, lineIndex, start: 0, end: 0});
      return;
    }
    let offset = 0;
    if (line.text.includes('{{')) {
      for (const match of line.text.matchAll(TOKEN_MARKER_PATTERN)) {
        const [markerText, type, id] = match;
        const start = match.index;
        addPart(sliceLine(line, offset, start), lineIndex, offset);
        offset = start + markerText.length;
        endBlock({token: {type, id}, lineIndex, start, end: offset});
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
