import {LINE_BREAK_PATTERN} from '../../utils/line_endings';
import {parseDisplayLines} from '../markdown/display_lines';
import {isHeading} from '../markdown/line';

const MAX_LINE_COUNT = 40;
const MAX_LINE_LENGTH = 400;
const MAX_LIST_ITEM_COUNT = 6;
const LIST_TYPES = ['checkbox', 'bullet', 'numbered'];

/** Parses lazily, since most summaries need only the first line or two. */
function* readTextLines(body) {
  for (const source of body.split(LINE_BREAK_PATTERN, MAX_LINE_COUNT)) {
    const lines = parseDisplayLines(source.slice(0, MAX_LINE_LENGTH));
    for (const {type, runs = []} of lines) {
      const text = runs.map(run => run.text).join('');
      if (text.trim() !== '') {
        yield {type, text: text.trim().replace(/\s+/g, ' ')};
      }
    }
  }
}

/**
 * Returns the first line of `body` without markup, or the first items of a
 * leading list. A heading such as "Verse" counts only when nothing follows it.
 */
export function summarizeBody(body) {
  let heading = '';
  const listItems = [];
  for (const {type, text} of readTextLines(body)) {
    if (LIST_TYPES.includes(type)) {
      if (listItems.push(text) === MAX_LIST_ITEM_COUNT) {
        break;
      }
    } else if (listItems.length > 0) {
      break;
    } else if (isHeading(type)) {
      heading ||= text;
    } else {
      return text;
    }
  }
  return listItems.join(', ') || heading;
}
