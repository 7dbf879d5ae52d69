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

function foldLowerCaseCharacter(character) {
  if (!foldedCharacters.has(character)) {
    foldedCharacters.set(
      character,
      character.normalize('NFKD').replace(DIACRITIC_PATTERN, '').toLowerCase(),
    );
  }
  return foldedCharacters.get(character);
}

export function foldCharacter(character) {
  return foldLowerCaseCharacter(character.toLowerCase());
}

export function foldText(text) {
  return text.toLowerCase().replace(FOLDABLE_PATTERN, foldLowerCaseCharacter);
}

/** Returns the distinct folded words of `text`, in order. */
export function extractTerms(text) {
  return [...new Set(foldText(text).match(/\S+/g))];
}
