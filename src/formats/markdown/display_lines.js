import {splitBlocks} from './blocks';
import {parseNoteLines} from './note_lines';
import {sliceRuns} from './runs';

const NUMBER_PATTERN = /^(\d{1,9})[.)] /;

/**
 * Returns `line` for reading. The editor keeps the number of a list item as
 * text, because the inputs renumber every list from 1.
 */
export function toDisplayLine({type, isChecked, runs, text}) {
  const match = type === 'paragraph' && NUMBER_PATTERN.exec(text);
  if (match) {
    return {
      type: 'numbered',
      number: Number(match[1]),
      runs: sliceRuns(runs, match[0].length),
    };
  }
  return type === 'checkbox' ? {type, isChecked, runs} : {type, runs};
}

/**
 * Returns the rows of `body` in order: {type, isChecked, number, runs} for a
 * line of text, and {type: 'token', token} for a token.
 */
export function parseDisplayLines(body) {
  const noteLines = parseNoteLines(body);
  if (noteLines.at(-1).source === '') {
    noteLines.pop();
  }
  return splitBlocks(noteLines).flatMap(({lines, marker}) => {
    const displayLines = lines.map(toDisplayLine);
    return marker
      ? [...displayLines, {type: 'token', token: marker.token}]
      : displayLines;
  });
}
