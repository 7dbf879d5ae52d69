import fontkit from '@pdf-lib/fontkit';
import {parseDisplayLines} from '../../../src/formats/markdown/display_lines';
import {
  CONTENT_WIDTH,
  FONT_FILE_NAMES,
} from '../../../src/formats/pdf/page_style';
import {layOutSong} from '../../../src/formats/pdf/song_layout';
import {Typesetter} from '../../../src/formats/pdf/Typesetter';
import {readFontFile} from '../../support/bundled_fonts';
import {createTab} from '../../support/shared_song';

const fonts = Object.fromEntries(
  Object.entries(FONT_FILE_NAMES).map(([name, fileName]) => [
    name,
    fontkit.create(readFontFile(fileName)),
  ]),
);

function layOutLines(lines) {
  return layOutSong(new Typesetter(fonts), {title: 'Song', lines});
}

function layOutBody(body) {
  return layOutLines(parseDisplayLines(body));
}

function getTexts(items) {
  return items.flatMap(({text}) => text ?? []);
}

function countStringRows(pages) {
  return pages.map(items => items.filter(({font}) => font === 'mono').length);
}

function layOutTabAfter(lineCount, barCount) {
  return layOutLines([
    ...parseDisplayLines('line\n'.repeat(lineCount)),
    {type: 'tab', name: 'Solo', tab: createTab(barCount)},
  ]);
}

it('sets bold, italic and headings in their fonts', () => {
  const [items] = layOutBody('# Verse\n**loud** *soft*');

  expect(items).toEqual(
    expect.arrayContaining([
      expect.objectContaining({text: 'Verse', font: 'bold', size: 19}),
      expect.objectContaining({text: 'loud', font: 'bold', size: 14}),
      expect.objectContaining({text: 'soft', font: 'italic'}),
    ]),
  );
});

it('draws a check mark only for a checked item', () => {
  const countItems = body => layOutBody(body)[0].length;

  expect(countItems('- [x] a')).toBe(countItems('- [ ] a') + 1);
});

it('keeps the spaces that align chords', () => {
  expect(getTexts(layOutBody('    Dm        Bb')[0])).toContain(
    '    Dm        Bb',
  );
});

it('gives each accidental its own item and width', () => {
  const items = layOutBody('B♭♭m')[0].filter(({size}) => size === 14);

  expect(items.map(({type, text}) => [type, text])).toEqual([
    ['text', 'B'],
    ['accidental', '♭'],
    ['accidental', '♭'],
    ['text', 'm'],
  ]);
  expect(items[3].x).toBeCloseTo(items[0].width + 2 * 0.47 * 14);
});

it('sets an 80-character line of pasted tab on one monospaced row', () => {
  const text = `e|${'-3-'.repeat(25)}--|`;

  expect(layOutBody(text)[0]).toContainEqual(
    expect.objectContaining({text, font: 'mono'}),
  );
});

it('leaves out the fences around pasted text', () => {
  expect(getTexts(layOutBody('```\nG  D\n```')[0])).toEqual([
    'Song',
    'G  D',
    'Song',
    '1 of 1',
  ]);
});

it.each([
  ['words', 'Frost along the gate '.repeat(20).trim()],
  ['one long word', 'la'.repeat(200)],
])('wraps %s within the margins and loses nothing', (description, text) => {
  const rows = layOutBody(text)[0].filter(({size}) => size === 14);

  expect(getTexts(rows).join('')).toBe(text);
  // A trailing space may hang in the margin.
  expect(Math.max(...rows.map(({width}) => width))).toBeLessThan(
    CONTENT_WIDTH + 3,
  );
});

it('numbers every page', () => {
  const pages = layOutBody('line\n'.repeat(80));

  expect(pages.map(items => items.at(-1).text)).toEqual([
    '1 of 3',
    '2 of 3',
    '3 of 3',
  ]);
});

it('moves a stanza that would be split to the next page, with its heading', () => {
  const pages = layOutBody(
    `${'line\n'.repeat(29)}\n## Chorus\n\none\ntwo\nthree`,
  );

  expect(getTexts(pages[1]).slice(0, 4)).toEqual([
    'Chorus',
    'one',
    'two',
    'three',
  ]);
});

it('moves a tab that would be split to the next page', () => {
  expect(countStringRows(layOutTabAfter(24, 9))).toEqual([0, 18]);
});

it('splits a tab that is taller than a page only between staves', () => {
  const rowCounts = countStringRows(layOutTabAfter(0, 40));

  expect(rowCounts.length).toBeGreaterThan(1);
  expect(rowCounts.every(count => count > 0 && count % 6 === 0)).toBe(true);
});

it('adds no page for trailing blank lines', () => {
  expect(layOutBody(`line${'\n'.repeat(100)}`)).toHaveLength(1);
});
