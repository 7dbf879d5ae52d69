import {isHeading} from '../markdown/line';
import {CONTENT_HEIGHT, CONTENT_WIDTH, STYLES} from './page_style';
import {createSpacer, measureNode, paginateNodes} from './pagination';
import {layOutTab} from './tab_layout';

const LIST_INDENT = 22;
const BLANK_LINE_HEIGHT = 14;
const BLOCK_GAP = 8;
// Moving a taller stanza to the next page would leave most of a page empty.
const MAX_WHOLE_STANZA_HEIGHT = CONTENT_HEIGHT / 2;

// One string of a tab that was typed or pasted as text, such as "e|--3--|".
const TYPED_STAFF_PATTERN = /^\s*([a-h][#b♯♭]?\s*)?\|.*--/i;
const FENCE_PATTERN = /^`{3,}\w*$/;

const CHECKBOX_PATH = 'M0.5 4.5h11v11h-11z';
const CHECK_MARK_PATH = 'M3 10l2.3 2.6l4 -5.4';
const WAVEFORM_PATH = 'M1 7.5v3M4 4.5v9M7 6.5v5M10 5.5v7M13 8v2';

function createPathItem(path, color, thickness = 1.1) {
  return {type: 'path', path, x: 0, y: 0, color, thickness};
}

function getParagraphText({type, runs}) {
  return type === 'paragraph' ? runs.map(({text}) => text).join('') : null;
}

function isBlank(line) {
  return getParagraphText(line)?.trim() === '';
}

function isFence(line) {
  return FENCE_PATTERN.test(getParagraphText(line) ?? '');
}

function styleRun({text, isBold, isItalic, url}, line) {
  const [uprightFont, italicFont] =
    isBold || isHeading(line.type)
      ? ['bold', 'boldItalic']
      : ['regular', 'italic'];
  const font = isItalic ? italicFont : uprightFont;
  return {text, font, url, color: url ? 'accent' : 'text'};
}

/** Returns the items left of the first row of `line`, or null if it has no indent. */
function layOutMarker(typesetter, line) {
  switch (line.type) {
    case 'checkbox':
      return [
        createPathItem(CHECKBOX_PATH, 'secondary'),
        ...(line.isChecked
          ? [createPathItem(CHECK_MARK_PATH, 'accent', 1.6)]
          : []),
      ];
    case 'bullet':
      return typesetter.layOutLabel('•', STYLES.body, 4);
    case 'numbered':
      return typesetter.layOutLabel(`${line.number}. `, STYLES.body);
    case 'quote':
      return [];
    case 'recording':
      return [createPathItem(WAVEFORM_PATH, 'accent', 1.3)];
    default:
      return null;
  }
}

function layOutTextLine(typesetter, line) {
  const marker = layOutMarker(typesetter, line);
  const x = marker ? Math.max(LIST_INDENT, marker[0]?.width ?? 0) : 0;
  const frame = {x, maxWidth: CONTENT_WIDTH - x};
  const rows = line.runs
    ? typesetter.layOutRuns(
        line.runs.map(run => styleRun(run, line)),
        isHeading(line.type) ? STYLES[line.type] : STYLES.body,
        frame,
      )
    : typesetter.layOutRuns([{text: line.text}], STYLES.caption, frame);
  rows[0].items.unshift(...(marker ?? []));
  if (line.type === 'quote') {
    for (const row of rows) {
      row.items.push(createPathItem(`M6 0v${row.height}`, 'string', 2));
    }
  }
  return rows;
}

/** Splits `lines` at blank lines, headings and tabs. A heading stays with what follows. */
function splitStanzas(lines) {
  const stanzas = [];
  let isAfterHeading = false;
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const isBoundary =
      isHeading(line.type) ||
      [line, previous].some(each => !each || isBlank(each) || each.tab);
    if (isBoundary && !isAfterHeading) {
      stanzas.push([]);
    }
    stanzas[stanzas.length - 1].push(line);
    isAfterHeading = isHeading(line.type) || (isAfterHeading && isBlank(line));
  });
  return stanzas;
}

function layOutLine(typesetter, line) {
  if (isBlank(line)) {
    return createSpacer(BLANK_LINE_HEIGHT);
  }
  const gap = createSpacer(BLOCK_GAP);
  if (line.type === 'tab') {
    return [gap, layOutTab(typesetter, line.name, line.tab), gap];
  }
  const text = getParagraphText(line) ?? '';
  return TYPED_STAFF_PATTERN.test(text)
    ? typesetter.layOutRuns([{text}], STYLES.typedStaff, {
        maxWidth: CONTENT_WIDTH,
      })
    : layOutTextLine(typesetter, line);
}

function layOutStanza(typesetter, lines) {
  const nodes = lines.map(line => layOutLine(typesetter, line));
  if (lines.every(isBlank)) {
    return nodes;
  }
  const gaps = isHeading(lines[0].type) ? [createSpacer(BLOCK_GAP)] : [];
  if (measureNode(nodes) <= MAX_WHOLE_STANZA_HEIGHT) {
    return [...gaps, nodes];
  }
  const bodyIndex = lines.findIndex(
    line => !isHeading(line.type) && !isBlank(line),
  );
  return [
    ...gaps,
    nodes.slice(0, bodyIndex + 1),
    ...nodes.slice(bodyIndex + 1),
  ];
}

function layOutFooter(typesetter, title, pageLabel) {
  const {footer} = STYLES;
  const labelX = CONTENT_WIDTH - typesetter.measureText(pageLabel, footer);
  const [titleRow] = typesetter.layOutRuns([{text: title}], footer, {
    maxWidth: labelX - LIST_INDENT,
  });
  return [
    ...titleRow.items,
    ...typesetter.layOutLabel(pageLabel, footer, labelX),
  ].map(item => ({...item, y: CONTENT_HEIGHT + 32}));
}

/**
 * Returns the pages of a song sheet as arrays of items. A line is a display line
 * of text, {type: 'tab', name, tab}, or {type: 'recording' | 'notice', text}.
 */
export function layOutSong(typesetter, {title, lines}) {
  const nodes = [
    typesetter.layOutRuns([{text: title}], STYLES.title, {
      maxWidth: CONTENT_WIDTH,
    }),
    {
      height: 22,
      items: [createPathItem(`M0 8H${CONTENT_WIDTH}`, 'accent', 0.8)],
    },
    ...splitStanzas(lines.filter(line => !isFence(line))).flatMap(stanza =>
      layOutStanza(typesetter, stanza),
    ),
  ];
  const pages = paginateNodes(nodes, CONTENT_HEIGHT);
  return pages.map((items, index) => [
    ...items,
    ...layOutFooter(typesetter, title, `${index + 1} of ${pages.length}`),
  ]);
}
