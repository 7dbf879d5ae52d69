import fc from 'fast-check';
import {createLine} from '../../src/formats/markdown/line';

export const PROPERTY_OPTIONS = {seed: 20270110, numRuns: 400};

export const TOKEN = {
  type: 'audio',
  id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
};
export const MARKER = `{{audio:${TOKEN.id}}}`;

// Pieces that mean something in Markdown or HTML, and some that do not.
const PIECES = [
  ...'ab é雨🎸\t*_\\[]()<>`~!#-+&."\'|',
  ...['  ', '**', '# ', '## ', '- ', '> ', '1. ', '- [ ] ', '* [X] ', '```'],
  ...['<b>', '</b>', '<i>', '</i>', '&amp;', '[[', ']]', '](https://a.b)'],
];

function createTextArbitrary(pieces, maxLength) {
  return fc
    .array(fc.constantFrom(...pieces), {maxLength})
    .map(parts => parts.join(''));
}

/** One line of text that a user could type. */
export const typedText = createTextArbitrary(PIECES, 8);

/** One line of a file from anywhere. */
const sourceLine = createTextArbitrary(
  [...PIECES, '\u00a0', '\u200b', '\u2028', '\x0c', '\ufeff', MARKER],
  8,
);

export const noteBody = fc
  .array(fc.tuple(sourceLine, fc.constantFrom('\n', '\r\n', '\n\n', '')), {
    maxLength: 10,
  })
  .map(lines => lines.flat().join(''));

const run = fc.record({
  text: createTextArbitrary(PIECES, 3),
  isBold: fc.boolean(),
  isItalic: fc.boolean(),
  url: fc.constantFrom(null, null, 'https://a.b/?c=1&d=2', 'http://a.b/(c_\\'),
});

export const styledLine = fc
  .tuple(
    fc.constantFrom(
      'paragraph',
      'heading1',
      'heading2',
      'checkbox',
      'bullet',
      'quote',
    ),
    fc.array(run, {maxLength: 5}),
    fc.boolean(),
  )
  .map(([type, runs, isChecked]) =>
    createLine(type, runs, type === 'checkbox' && isChecked),
  );
