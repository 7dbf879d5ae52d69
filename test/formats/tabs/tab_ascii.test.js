import fc from 'fast-check';
import {getCellTechnique} from '../../../src/formats/tabs/tab';
import {formatAsciiTab} from '../../../src/formats/tabs/tab_ascii';
import {PROPERTY_OPTIONS, tabArbitrary} from '../../support/tab_arbitraries';
import {buildColumn, buildColumns, buildTab} from '../../support/tab_fixtures';

/** Returns the string lines of each block, without the header. */
function formatBlocks(tab, options) {
  const [, ...blocks] = formatAsciiTab(tab, options).trimEnd().split('\n\n');
  return blocks.map(block => block.split('\n'));
}

/** Returns the cells of each occupied column, read by character position. */
function readColumns(lines) {
  const cellsByOffset = [];
  lines.forEach((line, stringIndex) => {
    const staff = line.slice(line.indexOf('|'));
    for (const match of staff.matchAll(/(\d+|x)[hp/\\b~]?/g)) {
      cellsByOffset[match.index] ??= lines.map(() => '');
      cellsByOffset[match.index][stringIndex] = match[0];
    }
  });
  return cellsByOffset.filter(Boolean);
}

describe('formatAsciiTab', () => {
  it('writes the header, techniques and bar lines', () => {
    const columns = [
      buildColumn({6: 3}),
      buildColumn({3: 0}, {technique: 'h'}),
      buildColumn({3: 2}, {barLine: true}),
      buildColumn({3: 7}, {technique: 'slide-up'}),
      buildColumn({3: 9}),
      buildColumn({2: 10}, {technique: 'vibrato'}),
    ];

    expect(formatAsciiTab(buildTab({columns, capo: 2, tempoBpm: 92}))).toBe(
      [
        'Intro riff',
        'Tuning: E A D G B E | Capo 2 | 92 bpm',
        '',
        'e|-------|---------|',
        'B|-------|-----10~-|',
        'G|---0h2-|-7/9-----|',
        'D|-------|---------|',
        'A|-------|---------|',
        'E|-3-----|---------|',
        '',
      ].join('\n'),
    );
  });

  it('widens a column to its widest fret', () => {
    const columns = [{2: 10, 3: 9}, {3: 1}, {3: 2}].map(frets =>
      buildColumn(frets),
    );

    const [lines] = formatBlocks(buildTab({columns}));

    expect(lines.slice(1, 3)).toEqual(['B|-10-----|', 'G|-9--1-2-|']);
  });

  it('keeps a mute, an open string and an empty cell distinct', () => {
    const columns = [
      buildColumn({4: 'x'}),
      buildColumn({4: 0}),
      buildColumn({4: 2}, {technique: 'h'}),
      buildColumn({4: 4}),
    ];

    expect(formatBlocks(buildTab({columns}))[0][3]).toBe('D|-x-0-2h4-|');
  });

  it('omits trailing empty bars and keeps leading ones', () => {
    const emptyBar = buildColumn({}, {barLine: true});
    const columns = [emptyBar, buildColumn({1: 5}, {barLine: true}), emptyBar];

    expect(formatBlocks(buildTab({columns}))[0][0]).toBe('e|---|-5-|');
  });

  it('writes one empty bar for an empty tab', () => {
    expect(formatBlocks(buildTab())[0][0]).toBe('e|-----------------|');
  });

  it('wraps at a bar line and repeats the labels', () => {
    const blocks = formatBlocks(buildTab({columns: buildColumns(24)}), {
      maxLineLength: 50,
    });

    expect(blocks.map(lines => lines[2])).toEqual([
      'G|-0-1-2-3-4-5-6-7-|-8-9-0-1-2-3-4-5-|',
      'G|-6-7-8-9-0-1-2-3-|',
    ]);
  });

  it('keeps the lines of any block equally long and within 80 characters', () => {
    fc.assert(
      fc.property(tabArbitrary, tab => {
        for (const lines of formatBlocks(tab)) {
          expect(new Set(lines.map(line => line.length)).size).toBe(1);
          expect(lines[0].length).toBeLessThanOrEqual(80);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lets every fret of any tab be read back in its column', () => {
    fc.assert(
      fc.property(tabArbitrary, tab => {
        const expected = tab.columns
          .map(column =>
            column.frets.map(
              (fret, index) =>
                `${fret ?? ''}${getCellTechnique(column, index)?.symbol ?? ''}`,
            ),
          )
          .filter(cells => cells.some(Boolean));

        expect(formatBlocks(tab).flatMap(readColumns)).toEqual(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
