import {trimTrailingBlankLines} from '../markdown/line';

const PREFIXES = {checkbox: '☐ ', bullet: '• ', quote: '> '};

function formatClipboardLine({type, isChecked, runs}) {
  const prefix = isChecked ? '☑ ' : (PREFIXES[type] ?? '');
  const parts = runs.map(({text, url}, index) =>
    url && url !== text && url !== runs[index + 1]?.url
      ? `${text} (${url})`
      : text,
  );
  return prefix + parts.join('');
}

/** Returns the text of `blocks` with list marks and URLs, and without tokens. */
export function formatClipboardText(blocks) {
  return trimTrailingBlankLines(blocks.flatMap(block => block.lines))
    .map(formatClipboardLine)
    .join('\n');
}
