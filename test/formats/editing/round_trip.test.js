import fc from 'fast-check';
import {replaceBlockLines} from '../../../src/formats/editing/block_edits';
import {toNotePosition} from '../../../src/formats/editing/positions';
import {
  insertToken,
  removeToken,
} from '../../../src/formats/editing/token_edits';
import {parseInputHtml} from '../../../src/formats/html/html_reader';
import {formatInputHtml} from '../../../src/formats/html/html_writer';
import {splitBlocks} from '../../../src/formats/markdown/blocks';
import {
  createPlainLine,
  spliceLine,
  trimTrailingBlankLines,
} from '../../../src/formats/markdown/line';
import {
  parseNoteLines,
  serializeNoteLines,
} from '../../../src/formats/markdown/note_lines';
import {createRun} from '../../../src/formats/markdown/runs';
import {findTokens} from '../../../src/formats/tokens';
import {
  formatNativeHtml,
  parseNativeHtml,
} from '../../fakes/enriched/native_html';
import {
  noteBody,
  PROPERTY_OPTIONS,
  styledLine,
  TOKEN,
  typedText,
} from '../../support/line_arbitraries';

/** Loads `lines` into the platform's input, and reads them back from it. */
function passThroughInput(lines) {
  const paragraphs = parseNativeHtml(
    formatInputHtml(lines),
    global.TEST_PLATFORM,
  );
  return parseInputHtml(formatNativeHtml(paragraphs, global.TEST_PLATFORM))
    .lines;
}

function editBlock(body, blockIndex, edit) {
  const lines = parseNoteLines(body);
  const blocks = splitBlocks(lines);
  const inputLines = edit(passThroughInput(blocks[blockIndex].lines));
  return serializeNoteLines(
    replaceBlockLines(lines, blocks, blockIndex, inputLines),
  );
}

function getKeys(lines) {
  return trimTrailingBlankLines(lines).map(line => line.key);
}

function checkProperty(...args) {
  fc.assert(fc.property(...args), PROPERTY_OPTIONS);
}

it('saves any body byte for byte after each block passes through an input', () => {
  checkProperty(noteBody, body => {
    splitBlocks(parseNoteLines(body)).forEach((block, blockIndex) => {
      expect(editBlock(body, blockIndex, lines => lines)).toBe(body);
    });
  });
});

it('reopens any typed text as the same text', () => {
  checkProperty(fc.array(typedText, {maxLength: 6}), texts => {
    const typedLines = texts.map(createPlainLine);

    const body = editBlock('', 0, () => passThroughInput(typedLines));

    expect(getKeys(parseNoteLines(body))).toEqual(getKeys(typedLines));
  });
});

it('reopens any styled lines as they were written', () => {
  checkProperty(fc.array(styledLine, {maxLength: 4}), lines => {
    const body = editBlock('', 0, () => passThroughInput(lines));

    expect(getKeys(parseNoteLines(body))).toEqual(getKeys(lines));
  });
});

it('changes only the edited line of any body', () => {
  checkProperty(noteBody, fc.nat(), (body, seed) => {
    const lines = parseNoteLines(body);
    const lineCount = trimTrailingBlankLines(
      splitBlocks(lines)[0].lines,
    ).length;
    const index = seed % lineCount;
    // Text after a fence marker changes which lines the fence holds.
    fc.pre(lineCount > 0 && !/```|~~~/.test(lines[index].text));

    const editedBody = editBlock(body, 0, inputLines =>
      inputLines.with(
        index,
        spliceLine(inputLines[index], Infinity, Infinity, [createRun('Z')]),
      ),
    );

    const getOtherSources = noteLines =>
      noteLines.toSpliced(index, 1).map(line => line.source + line.ending);
    const editedLines = parseNoteLines(editedBody);
    expect(getOtherSources(editedLines)).toEqual(getOtherSources(lines));
    expect(editedLines[index].text.replace('Z', '')).toBe(lines[index].text);
    expect(editedLines[index].text).toContain('Z');
  });
});

it('restores any text when an inserted token is saved and removed again', () => {
  checkProperty(
    fc.array(styledLine, {maxLength: 3}),
    fc.nat(30),
    (typedLines, offset) => {
      const lines = parseNoteLines(editBlock('', 0, () => typedLines));
      const position = toNotePosition(splitBlocks(lines), 0, offset);

      const body = serializeNoteLines(insertToken(lines, position, TOKEN));
      const savedLines = parseNoteLines(body);
      const [{marker}] = splitBlocks(savedLines);

      expect(findTokens(body)).toEqual([TOKEN]);
      expect(getKeys(removeToken(savedLines, marker))).toEqual(getKeys(lines));
    },
  );
});
