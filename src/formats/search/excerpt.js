import {createOffsetMap, foldText} from './folding';

// A row shows one line, so the first match must be near its start.
const MAX_LEADING_LENGTH = 18;
const MAX_TRAILING_LENGTH = 120;

/** Returns the [start, end] of each occurrence of `terms` in `text`, by start. */
function findMatchRanges(text, terms) {
  const foldedText = foldText(text);
  const foldedRanges = [];
  terms.forEach(term => {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      foldedRanges.push([start, start + term.length]);
      start = foldedText.indexOf(term, start + term.length);
    }
  });
  const toOffset = createOffsetMap(text);
  return foldedRanges
    .sort((first, second) => first[0] - second[0])
    .map(range => range.map(toOffset));
}

/** Splits `text` into [{text, isMatch}] at the occurrences of folded `terms`. */
export function splitAtMatches(text, terms) {
  const segments = [];
  let offset = 0;
  function addSegment(end, isMatch) {
    if (end > offset) {
      segments.push({text: text.slice(offset, end), isMatch});
      offset = end;
    }
  }
  findMatchRanges(text, terms).forEach(([start, end]) => {
    addSegment(start, false);
    addSegment(end, true);
  });
  addSegment(text.length, false);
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

function trimToMatch(line, terms) {
  const [[matchOffset]] = findMatchRanges(line, terms);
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
