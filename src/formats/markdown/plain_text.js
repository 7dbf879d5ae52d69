import {LINE_BREAK_PATTERN} from '../../utils/line_endings';
import {TOKEN_MARKER_PATTERN} from '../tokens';
import {hasInlineMarkup} from './inline_parser';
import {joinLineTexts} from './line';
import {getLinePrefix, parseLine} from './line_parser';
import {parseNoteLines} from './note_lines';

function getLineText(source) {
  return hasInlineMarkup(source)
    ? parseLine(source).text
    : source.slice(getLinePrefix(source).length);
}

/** Returns `body` without markup or token markers, one line per source line. */
export function toPlainText(body) {
  // Hermes splits at a string much faster than at a pattern.
  const separator = body.includes('\r') ? LINE_BREAK_PATTERN : '\n';
  // Only a code fence needs the whole line model, which is slower to build.
  const text =
    body.includes('```') || body.includes('~~~')
      ? joinLineTexts(parseNoteLines(body))
      : body.split(separator).map(getLineText).join('\n');
  return text.replace(TOKEN_MARKER_PATTERN, '');
}
