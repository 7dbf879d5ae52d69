// JSON.parse on Hermes reports no position, so this module finds it.
import {LINE_BREAK_PATTERN} from '../utils/line_endings';

// Any other character is a token of its own, which no state accepts.
const TOKEN_PATTERN =
  /("(?:[ !#-[\]-\uFFFF]|\\["\\/bfnrt]|\\u[\da-fA-F]{4})*")|(-?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?|true|false|null)|[^ \t\r\n]/g;

// For each state, the tokens that it accepts and the states that must follow.
const VALUE = {string: [], scalar: [], '{': ['firstKey'], '[': ['firstItem']};
const KEY = {string: ['colon', 'value', 'nextKey']};
const GRAMMAR = {
  value: VALUE,
  key: KEY,
  colon: {':': []},
  firstKey: {...KEY, '}': []},
  nextKey: {',': ['key'], '}': []},
  firstItem: {
    string: ['nextItem'],
    scalar: ['nextItem'],
    '{': ['firstKey', 'nextItem'],
    '[': ['firstItem', 'nextItem'],
    ']': [],
  },
  nextItem: {',': ['value', 'nextItem'], ']': []},
  end: {},
};

function findErrorOffset(text) {
  const pendingStates = ['end', 'value'];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [token, string, scalar] = match;
    const type = (string && 'string') || (scalar && 'scalar') || token;
    const nextStates = GRAMMAR[pendingStates.pop()][type];
    if (!nextStates) {
      return match.index;
    }
    pendingStates.push(...[...nextStates].reverse());
  }
  return text.trimEnd().length;
}

/**
 * Returns the line number, from 1, of the first token at which `text` stops
 * being JSON. For a truncated `text` this is its last line.
 */
export function findJsonErrorLine(text) {
  return text.slice(0, findErrorOffset(text)).split(LINE_BREAK_PATTERN).length;
}
