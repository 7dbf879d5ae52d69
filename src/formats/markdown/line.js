// A line is one line of the file and one paragraph of the editor. Lines are
// immutable. A line that belongs to a note also has `source`, its Markdown, and
// `ending`, its line break.
import {createRun, isPlainRun, normalizeRuns, sliceRuns} from './runs';

// The inputs drop U+200B, may break the line at a control character or
// separator, and use U+00A0 and U+2003 to keep spaces and tabs from collapsing.
const UNSTABLE_CHARACTER_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\x00-\x08\x0a-\x1f\x7f-\xa0\u2003\u200b\u2028\u2029]/g;
const REPLACEMENTS = {'\u2003': '\t', '\u200b': ''};

/** Replaces the characters that do not survive a round trip through an input. */
export function normalizeText(text) {
  return text.replace(
    UNSTABLE_CHARACTER_PATTERN,
    character => REPLACEMENTS[character] ?? ' ',
  );
}

export function isHeading(type) {
  return type === 'heading1' || type === 'heading2';
}

/**
 * `type` is 'paragraph', 'heading1', 'heading2', 'checkbox', 'bullet' or
 * 'quote'. Two lines look the same exactly when their `key` is equal.
 */
export function createLine(type, rawRuns, isChecked = false) {
  // Headings are bold as a whole, and the inputs remove bold marks from them.
  const runs = normalizeRuns(
    isHeading(type) ? rawRuns.map(run => ({...run, isBold: false})) : rawRuns,
  );
  let text = '';
  let styleKey = isChecked ? 'checked' : type;
  for (const run of runs) {
    if (!isPlainRun(run)) {
      styleKey += ` ${text.length} ${run.text.length} ${run.isBold} ${run.isItalic} ${run.url}`;
    }
    text += run.text;
  }
  return {type, isChecked, runs, text, key: `${styleKey}\n${text}`};
}

export function createPlainLine(text) {
  return createLine('paragraph', [createRun(text)]);
}

export const BLANK_LINE = createPlainLine('');

export function isBlankLine(line) {
  return line.key === BLANK_LINE.key;
}

/** See block_breaks.js. `id` tells the breaks of one note apart. */
export function createBlockBreak(id) {
  return {...createLine('break', []), id};
}

export function isBlockBreak(line) {
  return line.type === 'break';
}

export function isPlainLine(line) {
  return line.type === 'paragraph' && line.runs.every(isPlainRun);
}

/** Returns `line` with `runs` in place of the text from `start` to `end`. */
export function spliceLine(line, start, end, runs) {
  return createLine(
    line.type,
    [...sliceRuns(line.runs, 0, start), ...runs, ...sliceRuns(line.runs, end)],
    line.isChecked,
  );
}

/** Returns `first` with the text of `second` at its end. */
export function joinLines(first, second) {
  return spliceLine(first, Infinity, Infinity, second.runs);
}

export function spliceLines(lines, index, deleteCount, addedLines = []) {
  return lines
    .slice(0, index)
    .concat(addedLines, lines.slice(index + deleteCount));
}

export function trimTrailingBlankLines(lines) {
  let count = lines.length;
  while (count > 0 && isBlankLine(lines[count - 1])) {
    count -= 1;
  }
  return lines.slice(0, count);
}

/** Returns whether two lists look the same, trailing blank lines aside. */
export function areLinesEqual(firstLines, secondLines) {
  const first = trimTrailingBlankLines(firstLines);
  const second = trimTrailingBlankLines(secondLines);
  return (
    first.length === second.length &&
    first.every((line, index) => line.key === second[index].key)
  );
}

export function joinLineTexts(lines) {
  return lines.map(line => line.text).join('\n');
}
