import fc from 'fast-check';
import {InvertedIndex} from '../../../src/formats/search/InvertedIndex';

const wordArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', 'c', 'я', '🎸'),
  minLength: 1,
  maxLength: 6,
});

it('matches exactly the texts in which a scan finds every term', () => {
  fc.assert(
    fc.property(
      fc.array(fc.array(wordArbitrary, {maxLength: 8})),
      fc.uniqueArray(wordArbitrary, {minLength: 1, maxLength: 3}),
      (texts, terms) => {
        const index = new InvertedIndex();
        const ids = texts.map(words => index.addText(words.join(' ')));

        const matchCounts = index.countMatches(terms);

        expect(ids.map(id => matchCounts[id] === terms.length)).toEqual(
          texts.map(words =>
            terms.every(term => words.join(' ').includes(term)),
          ),
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

describe('after one text was replaced 3,000 times', () => {
  const index = new InvertedIndex();
  const keptId = index.addText('harbour');
  for (let count = 0; count < 3000; count++) {
    index.removeText(index.addText('harbour'));
  }

  it('still matches the other text', () => {
    expect(index.countMatches(['harb', 'ur'])[keptId]).toBe(2);
  });

  it('has released most of the removed ids', () => {
    expect(index.words.get('harbour').ids.length).toBeLessThan(1100);
  });
});
