// A link range is {lineIndex, start, end, text, url} in the lines of a block.
import {BLANK_LINE, normalizeText, spliceLine} from '../markdown/line';
import {createRun, sliceRuns} from '../markdown/runs';
import {encodeUrlDelimiters} from '../web_urls';
import {toPosition} from './positions';

/** Returns the links of `line` as {start, end, url}. */
function findLinks(line) {
  const links = [];
  let offset = 0;
  for (const {text, url} of line.runs) {
    const last = links.at(-1);
    if (last?.end === offset && last.url === url) {
      last.end += text.length;
    } else if (url) {
      links.push({start: offset, end: offset + text.length, url});
    }
    offset += text.length;
  }
  return links;
}

/**
 * Returns the link that holds `selection`. If there is none, it returns the
 * selected part of the first selected line, with a null `url`.
 */
export function findLinkRange(lines, selection) {
  const {lineIndex, offset} = toPosition(lines, selection.start);
  const line = lines[lineIndex] ?? BLANK_LINE;
  const selectionEnd = Math.min(
    offset + selection.end - selection.start,
    line.text.length,
  );
  const {start, end, url} = findLinks(line).find(
    link => link.start <= offset && selectionEnd <= link.end,
  ) ?? {start: offset, end: selectionEnd, url: null};
  return {lineIndex, start, end, url, text: line.text.slice(start, end)};
}

/** Returns `lines` with a link in place of `range`. A null `url` unlinks it. */
export function replaceLink(lines, range, {text, url}) {
  const {lineIndex, start, end} = range;
  const nextLines = Array.from(
    {length: Math.max(lines.length, lineIndex + 1)},
    (_, index) => lines[index] ?? BLANK_LINE,
  );
  const line = nextLines[lineIndex];
  const rangeRuns = sliceRuns(line.runs, start, end);
  const runs =
    text === range.text
      ? rangeRuns
      : [createRun(normalizeText(text), rangeRuns[0])];
  nextLines[lineIndex] = spliceLine(
    line,
    start,
    end,
    runs.map(run => ({...run, url: url && encodeUrlDelimiters(url)})),
  );
  return nextLines;
}
