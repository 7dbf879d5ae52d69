// Folding removes the differences that search ignores: case, accents and
// apostrophes. It maps each character separately, so that an offset in folded
// text can be traced back to the source.

// ASCII apostrophes, and every non-ASCII character except surrogates.
const FOLDABLE_PATTERN = /['`\u0080-\ud7ff\ue000-\uffff]/g;
// Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel marks.
const DIACRITIC_PATTERN = /[\u0300-\u036f]|[\u05b0-\u05bc]|[\u064b-\u0652]/g;

// Starts with the characters that Unicode does not decompose, and caches the rest.
const foldedCharacters = new Map([
  ...Array.from("'`´‘’‛ʻʼ′", apostrophe => [apostrophe, '']),
  ...Array.from('“”„', quote => [quote, '"']),
  ...Object.entries({æ: 'ae', đ: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe'}),
  ...Object.entries({ß: 'ss', ς: 'σ', '♭': 'b', '♯': '#'}),
]);

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    foldedCharacters.set(
      character,
      character.normalize('NFKD').replace(DIACRITIC_PATTERN, '').toLowerCase(),
    );
  }
  return foldedCharacters.get(character);
}

export function foldText(text) {
  return text.toLowerCase().replace(FOLDABLE_PATTERN, foldCharacter);
}

/** Returns a function from an offset in foldText(`text`) to one in `text`. */
export function createOffsetMap(text) {
  if (text.search(FOLDABLE_PATTERN) === -1) {
    return foldedOffset => foldedOffset;
  }
  const offsets = [];
  for (let offset = 0; offset < text.length; offset++) {
    const {length} = foldCharacter(text[offset].toLowerCase());
    for (let count = 0; count < length; count++) {
      offsets.push(offset);
    }
  }
  return foldedOffset => offsets[foldedOffset] ?? text.length;
}

/** Returns the distinct folded words of `text`, in order. */
export function extractTerms(text) {
  return [...new Set(foldText(text).match(/\S+/g))];
}
