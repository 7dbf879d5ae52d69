import {findDistinctTokens, insertTokenMarker} from '../../src/formats/tokens';
import {
  RECORDING,
  RECORDING_MARKER,
  TAB,
  TAB_MARKER,
} from '../support/note_helpers';

it('finds a repeated token once, and no marker without a UUID', () => {
  const body = `${TAB_MARKER} {{audio:../x}} ${RECORDING_MARKER}${TAB_MARKER}`;

  expect(findDistinctTokens(body)).toEqual([TAB, RECORDING]);
});

it.each([
  ['', TAB_MARKER],
  ['a', `a\n${TAB_MARKER}`],
  ['a\r\n', `a\r\n${TAB_MARKER}\r\n`],
  ['a\r', `a\r${TAB_MARKER}\r`],
])('appends a marker to %j on its own line', (body, expected) => {
  expect(insertTokenMarker(body, TAB)).toBe(expected);
});

it('inserts a marker after the line of afterToken', () => {
  expect(insertTokenMarker(`a\n${RECORDING_MARKER}\nb`, TAB, RECORDING)).toBe(
    `a\n${RECORDING_MARKER}\n${TAB_MARKER}\nb`,
  );
});
