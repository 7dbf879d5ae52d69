import {TOKEN_MARKER_PATTERN} from '../tokens';
import {hasInlineMarkup} from './inline_parser';
import {joinLineTexts} from './line';
import {getLinePrefix, parseLine} from './line_parser';
import {LINE_BREAK_PATTERN, parseNoteLines} from './note_lines';

const FENCE_PATTERN = /```|~~~/;

function getLineText(source) {
  return hasInlineMarkup(source)
    ? parseLine(source).text
    : source.slice(getLinePrefix(source).length);
}

/** Returns `body` without markup or token markers, one line per source line. */
export function toPlainText(body) {
  // Only a code fence needs the whole line model, which is slower to build.
  const text = FENCE_PATTERN.test(body)
    ? joinLineTexts(parseNoteLines(body))
    : body.split(LINE_BREAK_PATTERN).map(getLineText).join('\n');
  return text.replace(TOKEN_MARKER_PATTERN, '');
}
