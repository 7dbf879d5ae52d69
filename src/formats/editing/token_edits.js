// Each function takes the lines of a note and returns new ones. A marker is
// {token, lineIndex, start, end}, as splitBlocks returns it.
import {
  createPlainLine,
  isBlankLine,
  isBlockBreak,
  spliceLine,
  spliceLines,
} from '../markdown/line';
import {attachSource} from '../markdown/note_lines';
import {createRun, sliceRuns} from '../markdown/runs';
import {formatTokenMarker} from '../tokens';

function insertMarkerLine(lines, index, token) {
  const line = attachSource(createPlainLine(formatTokenMarker(token)));
  return spliceLines(lines, index, 0, [line]);
}

function replaceText(lines, lineIndex, start, end, runs) {
  const line = lines[lineIndex];
  const editedLine = attachSource(spliceLine(line, start, end, runs), line);
  return spliceLines(lines, lineIndex, 1, [editedLine]);
}

/** With text on both sides the marker goes inside the line, else beside it. */
export function insertToken(lines, {lineIndex, offset}, token) {
  const {text, runs} = lines[lineIndex];
  if (offset === 0) {
    return insertMarkerLine(lines, lineIndex, token);
  }
  if (offset === text.length) {
    return insertMarkerLine(lines, lineIndex + 1, token);
  }
  const [before, after = before] = sliceRuns(runs, offset - 1, offset + 1);
  const url = before.url === after.url ? before.url : null;
  const markerRun = createRun(formatTokenMarker(token), {url});
  return replaceText(lines, lineIndex, offset, offset, [markerRun]);
}

function isAloneOnLine(lines, {lineIndex, start, end}) {
  const {type, text} = lines[lineIndex];
  return type === 'paragraph' && start === 0 && end === text.length;
}

export function removeToken(lines, marker) {
  return isAloneOnLine(lines, marker) && lines.length > 1
    ? spliceLines(lines, marker.lineIndex, 1)
    : replaceText(lines, marker.lineIndex, marker.start, marker.end, []);
}

function isInvisible(line) {
  return isBlankLine(line) || isBlockBreak(line);
}

/**
 * Moves a token past the nearest text or token above it (`step` -1) or below it
 * (`step` 1), onto a line of its own.
 */
export function moveToken(lines, marker, step) {
  const {lineIndex, start, end, token} = marker;
  const isPassingOwnLine =
    step < 0 ? start > 0 : end < lines[lineIndex].text.length;
  let passedIndex = lineIndex;
  if (!isPassingOwnLine) {
    do {
      passedIndex += step;
    } while (lines[passedIndex] && isInvisible(lines[passedIndex]));
  }
  if (!lines[passedIndex]) {
    return lines;
  }
  if (step < 0) {
    return insertMarkerLine(removeToken(lines, marker), passedIndex, token);
  }
  return removeToken(insertMarkerLine(lines, passedIndex + 1, token), marker);
}
