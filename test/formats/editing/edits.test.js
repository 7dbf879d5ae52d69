import {replaceBlockLines} from '../../../src/formats/editing/block_edits';
import {applyPlainText} from '../../../src/formats/editing/plain_text_edits';
import {toNotePosition} from '../../../src/formats/editing/positions';
import {
  insertToken,
  moveToken,
  removeToken,
} from '../../../src/formats/editing/token_edits';
import {splitBlocks} from '../../../src/formats/markdown/blocks';
import {
  parseNoteLines,
  serializeNoteLines,
} from '../../../src/formats/markdown/note_lines';
import {MARKER, TOKEN} from '../../support/line_arbitraries';

/** Runs `edit(lines, blocks)` on `body`. In both bodies, @ is a token marker. */
function editBody(body, edit) {
  const lines = parseNoteLines(body.replaceAll('@', MARKER));
  const editedLines = edit(lines, splitBlocks(lines));
  return serializeNoteLines(editedLines).replaceAll(MARKER, '@');
}

describe('replaceBlockLines', () => {
  it.each([
    ['before a first token', '@\nb', 0, 'a', 'a\n@\nb'],
    ['between two tokens', '@\n@', 1, 'a', '@\na\n@'],
    ['after a last token', '@', 1, 'a', '@\na'],
    ['before an inline token', '- [ ] a@b', 0, '- [x] aa', '- [x] aa@b'],
    ['after an inline token', '- [ ] a@b', 1, 'bb\nc', '- [ ] a@bb\nc'],
    ['as a heading after an inline token', 'a@b', 1, '# b', 'a@\n# b'],
    ['as nothing', 'a\n@\nb', 0, '', '@\nb'],
    ['above trailing blank lines', 'a\n\n\n', 0, 'a\nb', 'a\nb\n\n\n'],
    ['with the line ending of the note', 'a\r\nb', 0, 'a\nb\nc', 'a\r\nb\r\nc'],
    ['with the bullet of its list', '* a', 0, '- a\n- b', '* a\n* b'],
    [
      'in a fence',
      '```\n*a*\n```',
      0,
      '```\n*a* *b*\n```',
      '```\n*a* *b*\n```',
    ],
    ['without its fence', '```\n*a*\n```', 0, '\\*a\\*', '\\*a\\*'],
    ['at two ends', 'a\n_b_\nc', 0, 'x\ny\n*b*\nz', 'x\ny\n_b_\nz'],
  ])('writes text %s', (name, body, blockIndex, inputBody, expectedBody) => {
    const editedBody = editBody(body, (lines, blocks) =>
      replaceBlockLines(lines, blocks, blockIndex, parseNoteLines(inputBody)),
    );

    expect(editedBody).toBe(expectedBody);
  });
});

describe.each([
  ['at the start', 'ab', 0, '@\nab'],
  ['at the end of a line', 'ab\ncd\n', 2, 'ab\n@\ncd\n'],
  ['inside bold text', '__abcd__ e', 2, '__ab@cd__ e'],
  ['inside a link', '[abcd](https://a.b)', 2, '[ab@cd](https://a.b)'],
  ['inside a checklist item', '* [X] abcd', 2, '* [X] ab@cd'],
  ['between checklist items', '- [ ] a\n- [ ] b', 2, '- [ ] a\n@\n- [ ] b'],
  ['in an empty note', '', 0, '@\n'],
])('a token %s', (name, body, offset, bodyWithToken) => {
  it('is inserted', () => {
    const editedBody = editBody(body, (lines, blocks) =>
      insertToken(lines, toNotePosition(blocks, 0, offset), TOKEN),
    );

    expect(editedBody).toBe(bodyWithToken);
  });

  it('leaves the original bytes when it is removed', () => {
    const editedBody = editBody(bodyWithToken, (lines, [{marker}]) =>
      removeToken(lines, marker),
    );

    expect(editedBody).toBe(body);
  });
});

it.each([
  ['a\n\n@\nb', -1, '@\na\n\nb'],
  ['a\n@\nb', 1, 'a\nb\n@'],
  ['a@b', -1, '@\nab'],
  ['a@b\nc', 1, 'ab\n@\nc'],
  ['a\n@\n\n', 1, 'a\n@\n\n'],
])('moveToken moves the token of %j by %i', (body, step, expectedBody) => {
  const editedBody = editBody(body, (lines, [{marker}]) =>
    moveToken(lines, marker, step),
  );

  expect(editedBody).toBe(expectedBody);
});

describe('applyPlainText', () => {
  it('is exact when only unstyled lines change', () => {
    const {lines, isExact} = applyPlainText(
      parseNoteLines('# a\nb'),
      'a\nbc\nd',
    );

    expect(isExact).toBe(true);
    expect(lines.map(line => line.key)).toEqual(
      parseNoteLines('# a\nbc\nd').map(line => line.key),
    );
  });

  it('keeps the styles of a changed line, as an estimate', () => {
    const {lines, isExact} = applyPlainText(
      parseNoteLines('- [x] **a** b'),
      'aa b\nc',
    );

    expect(isExact).toBe(false);
    expect(lines.map(line => line.key)).toEqual(
      parseNoteLines('- [x] **aa** b\n- [ ] c').map(line => line.key),
    );
  });
});
