import {foldCharacter, foldText} from './folding';

// A row shows one line, so the first match must be near its start.
const MAX_LEADING_LENGTH = 18;
const MAX_TRAILING_LENGTH = 120;

function findOffsets(text, term) {
  const offsets = [];
  let offset = text.indexOf(term);
  while (offset !== -1) {
    offsets.push(offset);
    offset = text.indexOf(term, offset + term.length);
  }
  return offsets;
}

/** Splits `text` into [{text, isMatch}] at the occurrences of folded `terms`. */
export function splitAtMatches(text, terms) {
  const characters = Array.from(text);
  const foldedCharacters = characters.map(foldCharacter);
  const foldedText = foldedCharacters.join('');
  const matchFlags = new Array(foldedText.length).fill(false);
  for (const term of terms) {
    for (const offset of findOffsets(foldedText, term)) {
      matchFlags.fill(true, offset, offset + term.length);
    }
  }

  const segments = [];
  let foldedOffset = 0;
  characters.forEach((character, index) => {
    const {length} = foldedCharacters[index];
    const lastSegment = segments.at(-1);
    // An accent or apostrophe folds to nothing, and stays with its letter.
    const isMatch =
      length === 0 ? Boolean(lastSegment?.isMatch) : matchFlags[foldedOffset];
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({text: character, isMatch});
    }
    foldedOffset += length;
  });
  return segments;
}

/** Returns the index of the first line with the phrase, or else its longest term. */
function findLineIndex(foldedText, terms) {
  const longestFirst = [...terms].sort((a, b) => b.length - a.length);
  for (const candidate of [terms.join(' '), ...longestFirst]) {
    const offset = foldedText.indexOf(candidate);
    if (offset !== -1) {
      return foldedText.slice(0, offset).split('\n').length - 1;
    }
  }
  return -1;
}

/** Returns the offset in `line` of the first occurrence of any of `terms`. */
function findFirstMatchOffset(line, terms) {
  const foldedLine = foldText(line);
  const foldedOffset = Math.min(
    ...terms.map(term => foldedLine.indexOf(term)).filter(index => index >= 0),
  );
  let offset = 0;
  for (let foldedLength = 0; foldedLength < foldedOffset; offset++) {
    foldedLength += foldCharacter(line[offset]).length;
  }
  return offset;
}

function trimToMatch(line, terms) {
  const matchOffset = findFirstMatchOffset(line, terms);
  const head = line.slice(0, matchOffset);
  const tail = line.slice(matchOffset, matchOffset + MAX_TRAILING_LENGTH);
  if (head.length <= MAX_LEADING_LENGTH) {
    return head + tail;
  }
  // Drops a word or surrogate pair that the cut has split.
  const leadingText = head
    .slice(-MAX_LEADING_LENGTH)
    .replace(/^\S*\s+|^[\udc00-\udfff]/, '');
  return `…${leadingText}${tail}`;
}

/** Returns the part of the line of `text` that best matches `terms`, or null. */
export function findExcerpt(text, terms) {
  const lineIndex = findLineIndex(foldText(text), terms);
  if (lineIndex === -1) {
    return null;
  }
  return trimToMatch(text.split('\n', lineIndex + 1)[lineIndex].trim(), terms);
}
