// The search record of one text: its distinct words, and a Bloom filter of their
// substrings of one to three characters. The filter rejects most texts that lack
// a term with a few bit tests, and the words decide the rest exactly.
import {extractTerms} from './folding';

const FILTER_BIT_COUNT = 4096;
const HASH_MULTIPLIER = 61;

/** Sets the bit of every substring of `text` of one to three characters. */
function createFilter(text) {
  const filter = new Uint8Array(FILTER_BIT_COUNT / 8);
  const mask = FILTER_BIT_COUNT - 1;
  let unigram = 0;
  let bigram = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    const trigram = (bigram * HASH_MULTIPLIER + code) & mask;
    bigram = (unigram * HASH_MULTIPLIER + code) & mask;
    unigram = code & mask;
    filter[unigram >> 3] |= 1 << (unigram & 7);
    if (index >= 1) {
      filter[bigram >> 3] |= 1 << (bigram & 7);
    }
    if (index >= 2) {
      filter[trigram >> 3] |= 1 << (trigram & 7);
    }
  }
  return filter;
}

export function createTermIndex(text) {
  const words = extractTerms(text).join(' ');
  return {words, filter: createFilter(words)};
}

/** Returns a predicate: does a term index contain `term`, also inside a word? */
export function createTermMatcher(term) {
  const termFilter = createFilter(term);
  const offsets = [...termFilter.keys()].filter(offset => termFilter[offset]);
  return ({words, filter}) => {
    for (let index = 0; index < offsets.length; index++) {
      const offset = offsets[index];
      if (termFilter[offset] & ~filter[offset]) {
        return false;
      }
    }
    return words.includes(term);
  };
}
