import {parseRuns} from './inline_parser';
import {createLine, normalizeText} from './line';

// The lookahead leaves a thematic break such as "* * *" as text.
const PREFIX_PATTERN =
  /^(?:##? |> ?|[-*+] \[[ xX]\](?: |$)|(?!([-*])(?: *\1){2,} *$)[-*+] )/;

/** Returns the heading, list or quote marker that starts `source`, or ''. */
export function getLinePrefix(source) {
  return PREFIX_PATTERN.exec(source)?.[0] ?? '';
}

function getLineType(prefix) {
  switch (prefix[0]) {
    case undefined:
      return 'paragraph';
    case '#':
      return prefix === '# ' ? 'heading1' : 'heading2';
    case '>':
      return 'quote';
    default:
      return prefix.includes('[') ? 'checkbox' : 'bullet';
  }
}

/** Parses `source`, one line of Markdown without its line break. */
export function parseLine(source) {
  const text = normalizeText(source);
  const prefix = getLinePrefix(text);
  const type = getLineType(prefix);
  const isChecked = type === 'checkbox' && prefix[3] !== ' ';
  return createLine(type, parseRuns(text.slice(prefix.length)), isChecked);
}
