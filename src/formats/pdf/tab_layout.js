import {formatAsciiTab} from '../tabs/tab_ascii';
import {CONTENT_WIDTH, STYLES} from './page_style';
import {createSpacer} from './pagination';

const STAFF_GAP = 16;
const STRING_STYLE = {
  type: 'path',
  x: 0,
  y: 0,
  color: 'string',
  thickness: 0.5,
};
const BAR_STYLE = {...STRING_STYLE, color: 'text', thickness: 0.8};

/** Draws one block of ASCII tab, with solid lines for its dashes and bars. */
function layOutStaff(typesetter, block, cellWidth) {
  const lines = block.split('\n');
  const {lineHeight} = STYLES.fret;
  const getY = stringIndex => (stringIndex + 0.5) * lineHeight;
  const left = (lines[0].indexOf('|') + 0.5) * cellWidth;
  const right = (lines[0].length - 0.5) * cellWidth;

  const strings = lines.flatMap((line, stringIndex) =>
    Array.from(line.matchAll(/[-|]+/g), ({0: dashes, index}) => {
      const start = Math.max(index * cellWidth, left);
      const end = Math.min((index + dashes.length) * cellWidth, right);
      return `M${start} ${getY(stringIndex)}H${end}`;
    }),
  );
  const bars = Array.from(
    lines[0].matchAll(/\|/g),
    ({index}) =>
      `M${(index + 0.5) * cellWidth} ${getY(0)}V${getY(lines.length - 1)}`,
  );
  const frets = lines.flatMap((line, stringIndex) =>
    typesetter
      .layOutLabel(line.replace(/[-|]/g, ' ').trimEnd(), STYLES.fret)
      .map(item => ({...item, y: item.y + stringIndex * lineHeight})),
  );
  return {
    height: lines.length * lineHeight,
    items: [
      {...STRING_STYLE, path: strings.join('')},
      {...BAR_STYLE, path: bars.join('')},
      ...frets,
    ],
  };
}

/** Returns the node of `tab`. Past a page in height, it splits between staves. */
export function layOutTab(typesetter, name, tab) {
  const cellWidth = typesetter.measureText('0', STYLES.fret);
  const maxLineLength = Math.floor(CONTENT_WIDTH / cellWidth);
  const [header, ...blocks] = formatAsciiTab(
    {...tab, name: ''},
    {maxLineLength},
  )
    .trimEnd()
    .split('\n\n');
  const [, details] = header.split('\n');
  const headerRows = typesetter.layOutRuns(
    [
      {text: `${name}   `},
      {...STYLES.caption, text: details.replace(/ \| /g, '  ·  ')},
    ],
    STYLES.tabName,
    {maxWidth: CONTENT_WIDTH},
  );
  const [firstStaff, ...otherStaves] = blocks.map(block =>
    layOutStaff(typesetter, block, cellWidth),
  );
  return [
    [headerRows, createSpacer(4), firstStaff],
    ...otherStaves.flatMap(staff => [createSpacer(STAFF_GAP), staff]),
  ];
}
