import {findChangedRange} from '../../utils/changed_range';
import {
  createLine,
  isPlainLine,
  normalizeText,
  spliceLine,
} from '../markdown/line';
import {createRun, sliceRuns} from '../markdown/runs';
import {alignLines} from './line_alignment';

/** Inserted text takes the emphasis of the character before it. */
function replaceLineText(line, text) {
  const {start, previousEnd, nextEnd} = findChangedRange(line.text, text);
  const [precedingRun] = sliceRuns(line.runs, start - 1, start);
  const run = {
    ...createRun(text.slice(start, nextEnd), precedingRun),
    url: null,
  };
  return spliceLine(line, start, previousEnd, [run]);
}

/**
 * Brings `lines` up to date with `plainText`, an input's text without styles.
 * `isExact` is false when the change touches a styled line, whose new styles
 * can only be estimated.
 */
export function applyPlainText(lines, plainText) {
  const previousTexts = lines.map(line => line.text);
  const texts = plainText.split('\n').map(normalizeText);
  const {start, previousEnd} = findChangedRange(previousTexts, texts);
  let addedLineType = 'paragraph';
  const nextLines = alignLines(previousTexts, texts).map((lineIndex, index) => {
    const text = texts[index];
    if (lineIndex === -1) {
      return createLine(text ? addedLineType : 'paragraph', [createRun(text)]);
    }
    const line = lines[lineIndex];
    const isListItem = line.type === 'checkbox' || line.type === 'bullet';
    addedLineType = isListItem ? line.type : 'paragraph';
    return line.text === text ? line : replaceLineText(line, text);
  });
  // An added line can continue the style of the line before or after it.
  const isExact = (
    previousEnd > start
      ? lines.slice(start, previousEnd)
      : lines.slice(Math.max(start - 1, 0), start + 1)
  ).every(isPlainLine);
  return {lines: nextLines, isExact};
}
