// A token is a note's reference to a media file: {type: 'audio' | 'tab', id}.
import {UUID_SOURCE} from '../utils/ids';
import {getLineEnding} from '../utils/line_endings';

/** Matches every token marker, and captures its type and id. */
export const TOKEN_MARKER_PATTERN = new RegExp(
  `\\{\\{(audio|tab):(${UUID_SOURCE})\\}\\}`,
  'g',
);

export function formatTokenMarker({type, id}) {
  return `{{${type}:${id}}}`;
}

export function isSameToken(first, second) {
  return first.type === second.type && first.id === second.id;
}

/** Returns the tokens of `body` in order, repeats included. */
export function findTokens(body) {
  return Array.from(body.matchAll(TOKEN_MARKER_PATTERN), ([, type, id]) => ({
    type,
    id,
  }));
}

/** Returns the tokens of `body` in order, without repeats. */
export function findDistinctTokens(body) {
  if (!body.includes('{{')) {
    return [];
  }
  const pairs = findTokens(body).map(token => [
    formatTokenMarker(token),
    token,
  ]);
  return [...new Map(pairs).values()];
}

export function getTokenIds(tokens, type) {
  return tokens.filter(token => token.type === type).map(({id}) => id);
}

/** Repoints the tab markers of `body`. `tabIds` maps old ids to new ones. */
export function replaceTabMarkers(body, tabIds) {
  return body.replace(TOKEN_MARKER_PATTERN, (marker, type, id) =>
    type === 'tab' && tabIds.has(id)
      ? formatTokenMarker({type, id: tabIds.get(id)})
      : marker,
  );
}

/**
 * Adds the marker of `token` on its own line: after the line of `afterToken` if
 * `body` has it, and otherwise at the end.
 */
export function insertTokenMarker(body, token, afterToken) {
  const marker = formatTokenMarker(token);
  const lineEnding = getLineEnding(body);
  const anchor = afterToken ? body.indexOf(formatTokenMarker(afterToken)) : -1;
  const lineEnd = anchor === -1 ? -1 : body.indexOf(lineEnding, anchor);
  const position = lineEnd === -1 ? body.length : lineEnd + lineEnding.length;
  const head = body.slice(0, position);
  const line = /[\r\n]$/.test(head)
    ? marker + lineEnding
    : (head && lineEnding) + marker;
  return head + line + body.slice(position);
}
