import {parseDisplayLines} from '../../../src/formats/markdown/display_lines';
import {createLine, createPlainLine} from '../../../src/formats/markdown/line';
import {formatLine} from '../../../src/formats/markdown/line_formatter';
import {parseNoteLines} from '../../../src/formats/markdown/note_lines';
import {toPlainText} from '../../../src/formats/markdown/plain_text';
import {createRun} from '../../../src/formats/markdown/runs';
import {MARKER, TOKEN} from '../../support/line_arbitraries';

const BOLD = {isBold: true};

describe('parseNoteLines', () => {
  it.each([
    ['# Verse', 'heading1', 'Verse'],
    ['## Chorus', 'heading2', 'Chorus'],
    ['+ [X] capo', 'checkbox', 'capo'],
    ['* strings', 'bullet', 'strings'],
    ['> said', 'quote', 'said'],
  ])('reads %j as a %s', (source, type, text) => {
    expect(parseNoteLines(source)).toMatchObject([{type, text}]);
  });

  it.each([
    '### Third level',
    '    indented lyric',
    '  - [ ] nested item',
    '* * *',
    '1979. A good year',
    '| a | b |',
    '![cover](https://example.com/_a_.png)',
    '[[_wiki_ link]]',
    '`__init__`',
    '<u>html</u> &amp; <b>unclosed',
    '[x](javascript:alert(1))',
    '[x](https://example.com "title")',
  ])('reads %j as literal text', source => {
    expect(parseNoteLines(source)[0].key).toBe(createPlainLine(source).key);
  });

  it('reads the lines of a code fence as literal text', () => {
    const lines = parseNoteLines('```\n# e|--7\\/9--*3*\n```\n# Verse');

    expect(lines.map(line => line.text)).toEqual([
      '```',
      '# e|--7\\/9--*3*',
      '```',
      'Verse',
    ]);
  });
});

describe('formatLine', () => {
  it.each([
    ['[Am] slide 9\\7 snake_case 2 * 3', '[Am] slide 9\\7 snake_case 2 * 3'],
    ['1. first', '1. first'],
    ['# not a heading', '\\# not a heading'],
    ['[Am] *quiet*', '[Am] \\*quiet\\*'],
    ['<b>loud</b>', '\\<b>loud\\</b>'],
  ])('writes the typed text %j as %j', (text, expectedSource) => {
    expect(formatLine(createPlainLine(text))).toBe(expectedSource);
  });

  it('moves a space at the edge of bold text outside the delimiters', () => {
    const line = createLine('paragraph', [
      createRun('so ', BOLD),
      createRun('be'),
    ]);

    expect(formatLine(line)).toBe('**so** be');
  });

  it('falls back to HTML tags for emphasis that Markdown cannot delimit', () => {
    const runs = [createRun('a'), createRun('(b)', BOLD), createRun('c')];

    expect(formatLine(createLine('paragraph', runs))).toBe('a<b>(b)</b>c');
  });

  it('keeps the spelling that another app gave the line', () => {
    const [previousLine] = parseNoteLines('__so__ \\[Am\\] be');
    const runs = [createRun('solo', BOLD), createRun(' [Am] be')];

    expect(formatLine(createLine('paragraph', runs), previousLine)).toBe(
      '__solo__ \\[Am\\] be',
    );
  });
});

it('parseDisplayLines returns numbered items with their own numbers, and tokens', () => {
  expect(parseDisplayLines(`3. third${MARKER}\n`)).toEqual([
    {type: 'numbered', number: 3, runs: [createRun('third')]},
    {type: 'token', token: TOKEN},
  ]);
});

it('toPlainText removes markup and markers, one line per source line', () => {
  const body = `# Verse\r\n${MARKER}\n- [x] **so** [be](https://a.b) it`;

  expect(toPlainText(body)).toBe('Verse\n\nso be it');
});
