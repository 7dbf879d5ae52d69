import {findExcerpt, splitAtMatches} from '../../../src/formats/search/excerpt';
import {extractTerms} from '../../../src/formats/search/folding';

function markMatches(text, query) {
  return splitAtMatches(text, extractTerms(query))
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('')
    .replaceAll('][', '');
}

describe('splitAtMatches', () => {
  it.each([
    ['Low tide, high Tide', 'tide', 'Low [tide], high [Tide]'],
    ['Don\u2019t close', "don't", '[Don\u2019t] close'],
    ['the cafe\u0301 door', 'cafe', 'the [cafe\u0301] door'],
    ['Große Straße hinab', 'hinab', 'Große Straße [hinab]'],
    ['🎸 riff 🎸', 'riff', '🎸 [riff] 🎸'],
    ['harbour', 'harb bour', '[harbour]'],
    ['F#m (slow)', '(slow', 'F#m [(slow])'],
  ])('marks %j for the query %j', (text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });
});

describe('findExcerpt', () => {
  it('prefers the line with the whole phrase', () => {
    const text = 'low clouds\nthe tide\nat low tide';

    expect(findExcerpt(text, ['low', 'tide'])).toBe('at low tide');
  });

  it('falls back to the line with the longest term', () => {
    expect(findExcerpt('a boat\nthe harbour', ['a', 'harbour'])).toBe(
      'the harbour',
    );
  });

  it('starts at a word shortly before a late match', () => {
    const line = 'Your coat on the radiator, steaming while we wait';

    expect(findExcerpt(line, ['wait'])).toBe('…while we wait');
  });

  it('trims a line without spaces', () => {
    expect(findExcerpt(`${'雨'.repeat(100)}の歌`, ['歌'])).toMatch(
      /^….{0,18}歌$/,
    );
  });

  it('returns null when no line has a term', () => {
    expect(findExcerpt('low tide', ['harbour'])).toBeNull();
  });
});
