import {isBlankLine, trimTrailingBlankLines} from '../markdown/line';

const LINE_TAGS = {
  paragraph: 'p',
  heading1: 'h1',
  heading2: 'h2',
  checkbox: 'li',
  bullet: 'li',
  quote: 'p',
};

const CONTAINER_TAGS = {
  checkbox: ['<ul data-type="checkbox">', '</ul>'],
  bullet: ['<ul>', '</ul>'],
  quote: ['<blockquote>', '</blockquote>'],
};

// iOS decodes no other named entity. An em space stands for a tab, which HTML
// would collapse.
const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\u00a0': '&#160;',
  '\t': '&#8195;',
};
const ESCAPED_CHARACTER_PATTERN = /[&<>\u00a0\t]/g;
const COLLAPSIBLE_SPACE_PATTERN = /^ | $| (?= )/g;

function formatRun(text, {isBold, isItalic, url}) {
  let html = text.replace(ESCAPED_CHARACTER_PATTERN, match => ENTITIES[match]);
  if (isItalic) {
    html = `<i>${html}</i>`;
  }
  if (isBold) {
    html = `<b>${html}</b>`;
  }
  // iOS does not decode an attribute, so the URL's "&" stays raw.
  return url ? `<a href="${url}">${html}</a>` : html;
}

function formatLineElement(line) {
  const tag = LINE_TAGS[line.type];
  if (isBlankLine(line) || (line.type === 'quote' && line.text === '')) {
    return '<br>';
  }
  const text = line.text.replace(COLLAPSIBLE_SPACE_PATTERN, '\u00a0');
  let content = '';
  let offset = 0;
  for (const run of line.runs) {
    content += formatRun(text.slice(offset, offset + run.text.length), run);
    offset += run.text.length;
  }
  return `<${tag}${line.isChecked ? ' checked' : ''}>${content}</${tag}>`;
}

/** Returns `lines`, without trailing blank ones, as an EnrichedTextInput value. */
export function formatInputHtml(lines) {
  const html = trimTrailingBlankLines(lines)
    .map((line, index) => {
      const element = formatLineElement(line);
      if (!(line.type in CONTAINER_TAGS)) {
        return element;
      }
      const [opener, closer] = CONTAINER_TAGS[line.type];
      return (
        (lines[index - 1]?.type === line.type ? '' : opener) +
        element +
        (lines[index + 1]?.type === line.type ? '' : closer)
      );
    })
    .join('');
  return `<html>${html || '<p></p>'}</html>`;
}
