// A media item is {token, name, problem}, with `label` and `durationMs` for a
// recording and `tab` for a tab. `problem` is null, or why it cannot be read.
import {formatLength} from '../utils/duration';
import {createLine} from './markdown/line';
import {formatLine} from './markdown/line_formatter';
import {createRun} from './markdown/runs';
import {formatAsciiTab} from './tabs/tab_ascii';
import {isSameToken, TOKEN_MARKER_PATTERN} from './tokens';

/** Escapes `text` where Markdown would read it as markup. */
function formatLiteralLine(type, text) {
  return formatLine(createLine(type, [createRun(text)]));
}

function formatFence(text) {
  const backtickRuns = text.match(/`{3,}/g) ?? [];
  const length = Math.max(3, ...backtickRuns.map(run => run.length + 1));
  const fence = '`'.repeat(length);
  return `${fence}\n${text}${fence}`;
}

export function findMediaItem(mediaItems, token) {
  return mediaItems.find(item => isSameToken(item.token, token));
}

/** Returns the one line that stands for a recording or an unreadable tab. */
export function describeMediaItem({token, label, name, durationMs, problem}) {
  const subject =
    token.type === 'audio' && label ? `Recording: ${label}` : name;
  return `${subject.replace(/\s+/g, ' ')} (${problem ?? formatLength(durationMs)})`;
}

function formatMediaItem(item) {
  return item.tab
    ? formatFence(formatAsciiTab(item.tab))
    : formatLiteralLine('paragraph', describeMediaItem(item));
}

/** Markdown from elsewhere often opens with its title, which an export adds itself. */
export function removeTitleHeading(body, title) {
  const match = /^\s*# (.*)[\r\n]*/.exec(body);
  return match?.[1].trim() === title ? body.slice(match[0].length) : body;
}

/** Returns a note as Markdown that reads well without the app. */
export function formatSharedText({title, body, mediaItems}) {
  const text = body.replace(/\r\n?/g, '\n');
  const expandedText = text.replace(
    TOKEN_MARKER_PATTERN,
    (marker, type, id, start) => {
      const end = start + marker.length;
      const isAtLineStart = start === 0 || text[start - 1] === '\n';
      const isAtLineEnd = end === text.length || text[end] === '\n';
      return [
        isAtLineStart ? '' : '\n',
        formatMediaItem(findMediaItem(mediaItems, {type, id})),
        isAtLineEnd ? '' : '\n',
      ].join('');
    },
  );
  const titleLine = formatLiteralLine('heading1', title);
  return `${`${titleLine}\n\n${expandedText}`.trimEnd()}\n`;
}
