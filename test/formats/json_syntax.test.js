import fc from 'fast-check';
import {findJsonErrorLine} from '../../src/formats/json_syntax';
import {PROPERTY_OPTIONS} from '../support/tab_arbitraries';

describe('findJsonErrorLine', () => {
  it.each([
    ['a missing comma', '{\n"a": 1\n"b": 2\n}', 3],
    ['a trailing comma', '[\n1,\n]\n', 3],
    ['curly quotes', '{\n"name": “Intro”,\n"capo": 2\n}', 2],
    ['an unclosed string', '{\n"name": "Intro,\n"capo": 2\n}', 2],
    ['an unquoted mute', '[\n[0, x],\n[1, 2]\n]', 2],
    ['a leading zero', '[\n1,\n07\n]', 3],
    ['a wrong bracket', '{"a": [\n1\n}\n}', 3],
    ['CRLF line endings', '[\r\n1\r\n2\r\n]', 3],
    ['a truncated text', '{\n"a": [\n1,\n\n', 3],
  ])('finds the line with %s', (_, text, expected) => {
    expect(findJsonErrorLine(text)).toBe(expected);
  });

  it('reports no line inside a valid value', () => {
    fc.assert(
      fc.property(fc.jsonValue({stringUnit: 'binary'}), value => {
        const text = `${JSON.stringify(value, null, 2)}\n}`;

        expect(findJsonErrorLine(text)).toBe(text.split('\n').length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
