import {getLineEnding} from './front_matter';
import {findTokens, formatTokenMarker, TOKEN_MARKER_PATTERN} from './tokens';

/** Returns the tokens of `body` in order, without repeats. */
export function findDistinctTokens(body) {
  if (!body.includes('{{')) {
    return [];
  }
  const pairs = findTokens(body).map(token => [token.type + token.id, token]);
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
