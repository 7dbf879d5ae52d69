import fc from 'fast-check';
import {
  parseTabJson,
  replaceTabIds,
  serializeTabJson,
} from '../../../src/formats/tabs/tab_json';
import {PROPERTY_OPTIONS, tabArbitrary} from '../../support/tab_arbitraries';
import {
  buildColumn,
  buildColumns,
  buildTab,
  buildTabText,
} from '../../support/tab_fixtures';

function getRejectionMessage(text) {
  try {
    parseTabJson(text);
  } catch (error) {
    return error.userMessage;
  }
  throw new Error('expected parseTabJson to throw');
}

describe('tab JSON', () => {
  it('reads back any tab that it wrote', () => {
    fc.assert(
      fc.property(tabArbitrary, tab => {
        expect(parseTabJson(serializeTabJson(tab))).toEqual({
          version: 1,
          ...tab,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('writes one column per line, with 0, "x" and null distinct', () => {
    const text = buildTabText({columns: [buildColumn({1: 0, 2: 'x'})]});

    expect(text.split('\n')).toContain(
      '    {"frets":[0,"x",null,null,null,null],"technique":null,"barLine":false}',
    );
  });

  it('reads a file with a BOM, CRLF and other indentation', () => {
    const text = JSON.stringify(buildTab(), null, '\t').replace(/\n/g, '\r\n');

    expect(parseTabJson(`\uFEFF${text}`)).toMatchObject(buildTab());
  });

  it('supplies defaults for the optional keys', () => {
    const text =
      '{"tuning":["G2","D2","A1","E1"],"columns":[{"frets":[0,1,2,3]}]}';

    expect(parseTabJson(text)).toMatchObject({
      name: '',
      tempoBpm: 100,
      capo: 0,
      columns: [{technique: null, barLine: false}],
    });
  });

  it('changes only the ids and file name in a copy', () => {
    const id = '0b0e7a52-3c1d-4f6e-9a55-1f2d3c4b5a69';
    const text = buildTabText({mood: {key: 'Am'}});

    const copy = JSON.parse(replaceTabIds(text, {id, noteId: null}));

    expect(copy).toEqual({
      ...JSON.parse(text),
      id,
      noteId: null,
      fileName: `media/${id}.tab.json`,
    });
  });

  it.each([
    ['', 'file is empty'],
    ['\uFEFF{\n"name": "Intro', 'isn’t valid JSON at line 2'],
    ['[]', 'should be a JSON object'],
  ])('rejects the text %j with "%s"', (text, expected) => {
    expect(getRejectionMessage(text)).toContain(expected);
  });

  it.each([
    ['newer version of Riffleaf', {version: 2}],
    ['"name" is 1979', {name: 1979}],
    ['"tuning" is missing', {tuning: undefined}],
    ['4 to 8 pitches', {tuning: ['E', 'B', 'G', 'D', 'A', 'E']}],
    ['"tempoBpm" is 301', {tempoBpm: 301}],
    ['"capo" is "2"', {capo: '2'}],
    ['column 1 is null', {columns: [null]}],
    ['a list of 6 frets', {columns: [{frets: [1, 2]}]}],
    [
      'string 3 of column 2 is 25',
      {columns: [buildColumn(), buildColumn({3: 25})]},
    ],
    [
      '"technique" of column 1 is "toString"',
      {columns: [buildColumn({}, {technique: 'toString'})]},
    ],
    [
      '"barLine" of column 1 is "yes"',
      {columns: [buildColumn({}, {barLine: 'yes'})]},
    ],
    ['more than 2,000 columns', {columns: buildColumns(2001)}],
  ])('names the cause: %s', (expected, overrides) => {
    expect(getRejectionMessage(buildTabText(overrides))).toContain(expected);
  });
});
