import {findChangedRange} from '../../utils/changed_range';
import {
  formatRuns,
  HTML_DELIMITERS,
  MARKDOWN_DELIMITERS,
} from './inline_formatter';
import {normalizeText} from './line';
import {getLinePrefix, parseLine} from './line_parser';

const PREFIXES = {paragraph: '', heading1: '# ', heading2: '## ', quote: '> '};

// From no escapes to all of them. The middle one leaves chords like [Am] alone.
const ESCAPE_PATTERNS = [
  null,
  /[*_]|\\(?![A-Za-z0-9 ])|<(?=\/?[bi]>)/g,
  /[*_\\<[\]`!]/g,
];

function formatPrefix(line, previousLine) {
  if (line.type in PREFIXES) {
    return PREFIXES[line.type];
  }
  const bullet = /^[*+](?= )/.exec(previousLine?.source ?? '')?.[0] ?? '-';
  return line.type === 'bullet'
    ? `${bullet} `
    : `${bullet} [${line.isChecked ? 'x' : ' '}] `;
}

function isParsedAs(source, line) {
  return parseLine(source).key === line.key;
}

/** Returns the spelling of `line` with the fewest escapes and HTML tags. */
function formatCanonicalSource(line, prefix) {
  let source;
  for (const delimiters of [MARKDOWN_DELIMITERS, HTML_DELIMITERS]) {
    for (const escapePattern of ESCAPE_PATTERNS) {
      const content = formatRuns(line.runs, delimiters, escapePattern);
      const startsLikePrefix = getLinePrefix(prefix + content) !== prefix;
      source =
        prefix + (startsLikePrefix ? content.replace(/[^ ]/, '\\$&') : content);
      if (isParsedAs(source, line)) {
        return source;
      }
    }
  }
  return source;
}

/** Returns the offset in `content` that follows the characters of `text`. */
function skipCharacters(content, text, startOffset) {
  let offset = startOffset;
  for (let index = 0; index < text.length; index += 1) {
    offset = content.indexOf(text[index], offset) + 1;
  }
  return offset;
}

/**
 * Applies the text change from `previousLine` to `line` to the previous source.
 * Returns null if the result does not read back as `line`.
 */
function patchSource(line, previousLine) {
  const source = normalizeText(previousLine.source);
  const previousPrefix = getLinePrefix(source);
  const content = source.slice(previousPrefix.length);
  const prefix =
    line.type === previousLine.type && line.isChecked === previousLine.isChecked
      ? previousPrefix
      : formatPrefix(line, previousLine);

  const {text} = previousLine;
  const {start, previousEnd, nextEnd} = findChangedRange(text, line.text);
  const afterPrevious = skipCharacters(content, text.slice(0, start), 0);
  const beforeNext =
    start < text.length
      ? content.indexOf(text[start], afterPrevious)
      : content.length;
  // Delimiters can lie between two characters; the change is on either side.
  for (const offset of [afterPrevious, beforeNext]) {
    const end = skipCharacters(content, text.slice(start, previousEnd), offset);
    const patchedSource =
      prefix +
      content.slice(0, offset) +
      line.text.slice(start, nextEnd) +
      content.slice(end);
    if (isParsedAs(patchedSource, line)) {
      return patchedSource;
    }
  }
  return null;
}

/**
 * Returns the Markdown of `line`. If it replaces a `previousLine` that another
 * app spelled differently, such as _this_, that spelling is kept.
 */
export function formatLine(line, previousLine) {
  const prefix = formatPrefix(line, previousLine);
  const hasOwnSpelling =
    previousLine &&
    previousLine.source !==
      formatCanonicalSource(previousLine, formatPrefix(previousLine));
  return (
    (hasOwnSpelling ? patchSource(line, previousLine) : null) ??
    formatCanonicalSource(line, prefix)
  );
}
