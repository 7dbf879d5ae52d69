import fc from 'fast-check';
import {
  deleteBlockBreak,
  insertBlockBreaks,
} from '../../../src/formats/editing/block_breaks';
import {replaceBlockLines} from '../../../src/formats/editing/block_edits';
import {moveToken} from '../../../src/formats/editing/token_edits';
import {splitBlocks} from '../../../src/formats/markdown/blocks';
import {
  createBlockBreak,
  joinLineTexts,
  trimTrailingBlankLines,
} from '../../../src/formats/markdown/line';
import {
  parseNoteLines,
  serializeNoteLines,
} from '../../../src/formats/markdown/note_lines';
import {
  MARKER,
  noteBody,
  PROPERTY_OPTIONS,
} from '../../support/line_arbitraries';

const STANZA = 'Frost along the gate\nNobody is driving';

function getBlockTexts(body) {
  return splitBlocks(insertBlockBreaks(parseNoteLines(body))).map(block =>
    joinLineTexts(block.lines),
  );
}

/** Parses `body`, in which a line of "|" is a block break. */
function parseDividedBody(body) {
  return parseNoteLines(body).map((line, index) =>
    line.text === '|' ? createBlockBreak(index) : line,
  );
}

describe('insertBlockBreaks', () => {
  it('leaves 8,000 characters in one block', () => {
    expect(getBlockTexts('a\n'.repeat(4000))).toHaveLength(1);
  });

  it('ends each part of a long note with a whole stanza', () => {
    const texts = getBlockTexts(Array(300).fill(STANZA).join('\n\n'));

    expect(texts.map(text => text.endsWith(STANZA))).toEqual(
      Array(6).fill(true),
    );
  });

  it('limits the parts of a note without blank lines to 3,000 characters', () => {
    const texts = getBlockTexts('- [ ] milk\n'.repeat(2000));

    expect(Math.max(...texts.map(text => text.length))).toBeLessThan(3001);
  });

  it('saves any divided body byte for byte after any block is written back', () => {
    const filler = `\n${'a'.repeat(3000)}\n`;
    const longBody = fc
      .array(noteBody, {minLength: 4, maxLength: 5})
      .map(bodies => bodies.join(filler));

    fc.assert(
      fc.property(longBody, body => {
        const lines = insertBlockBreaks(parseNoteLines(body));
        const blocks = splitBlocks(lines);
        blocks.forEach((block, index) => {
          const inputLines = trimTrailingBlankLines(block.lines);
          const nextLines = replaceBlockLines(lines, blocks, index, inputLines);
          expect(serializeNoteLines(nextLines)).toBe(body);
        });
      }),
      {...PROPERTY_OPTIONS, numRuns: 100},
    );
  });
});

it.each([
  ['joins two lines', '* [X] _a_ \n|\nb', 0, '* [X] _a_ b'],
  ['deletes a blank line below', '# a\n|\n\nb', 0, '# a\nb'],
  ['deletes one of two typed blank lines', 'a\n|\n_b_', 2, 'a\n\n_b_'],
])('deleteBlockBreak %s', (name, body, blankLineCount, expectedBody) => {
  const lines = deleteBlockBreak(parseDividedBody(body), 1, blankLineCount);

  expect(serializeNoteLines(lines)).toBe(expectedBody);
});

it('moves a token past the line on the other side of a break', () => {
  const lines = parseDividedBody(`a\n|\n${MARKER}\nb`);
  const {marker} = splitBlocks(lines)[1];

  expect(serializeNoteLines(moveToken(lines, marker, -1))).toBe(
    `${MARKER}\na\nb`,
  );
});
