import {summarizeBody} from '../../../src/formats/notes/note_summary';
import {RECORDING_MARKER} from '../../support/note_helpers';

it.each([
  [
    'removes markup',
    '**So** let it [sing](https://a.example)',
    'So let it sing',
  ],
  [
    'skips blank lines and tokens',
    `\r\n${RECORDING_MARKER}\r\nOne\r\nTwo`,
    'One',
  ],
  ['skips a heading', '## Verse\nFrost along the gate', 'Frost along the gate'],
  ['uses a heading that stands alone', '# Verse\n', 'Verse'],
  ['joins a leading list', '- [ ] Milk\n- [x] Eggs\nLater', 'Milk, Eggs'],
  ['collapses the spaces of a chord line', '  Dm      [Bb]', 'Dm [Bb]'],
  ['is empty without text', `${RECORDING_MARKER}\n`, ''],
])('%s', (description, body, expected) => {
  expect(summarizeBody(body)).toBe(expected);
});
