import {LINE_BREAK_PATTERN} from '../../utils/line_endings';
import {closesFence, findFenceEnd} from './fences';
import {
  createPlainLine,
  isBlockBreak,
  isPlainLine,
  normalizeText,
} from './line';
import {formatLine} from './line_formatter';
import {parseLine} from './line_parser';

/** Parses `body` into lines. Those inside a code fence are literal text. */
export function parseNoteLines(body) {
  const sources = body.split(LINE_BREAK_PATTERN);
  const endings = body.match(LINE_BREAK_PATTERN) ?? [];
  let fenceEnd = -1;
  return sources.map((source, index) => {
    const isFenced = index < fenceEnd;
    if (index > fenceEnd) {
      fenceEnd = findFenceEnd(sources, index);
    }
    const line = isFenced
      ? createPlainLine(normalizeText(source))
      : parseLine(source);
    line.source = source;
    line.ending = endings[index] ?? '';
    line.isFenced = isFenced;
    return line;
  });
}

/** Makes `line` a line of a note, in place of `previousLine` if there is one. */
export function attachSource(line, previousLine) {
  return {
    ...line,
    source: formatLine(line, previousLine?.isFenced ? null : previousLine),
    ending: previousLine?.ending ?? '',
    isFenced: false,
  };
}

/**
 * Returns each line's source for its position. An edit can open or close a code
 * fence, which changes how the lines in between are read.
 */
function resolveSources(lines) {
  const sources = lines.map(line => line.source);
  for (let index = 0; index < lines.length; index += 1) {
    if (lines[index].isFenced) {
      sources[index] = formatLine(lines[index]);
    }
    const fenceEnd = findFenceEnd(sources, index);
    if (fenceEnd === -1) {
      continue;
    }
    const openingSource = sources[index];
    const innerLines = lines.slice(index + 1, fenceEnd);
    const canBeLiteral = innerLines.every(
      line => isPlainLine(line) && !closesFence(line.text, openingSource),
    );
    if (canBeLiteral) {
      for (const line of innerLines) {
        index += 1;
        sources[index] = line.isFenced ? line.source : line.text;
      }
      index = fenceEnd;
    } else {
      sources[index] = openingSource.replace(/`+|~+/, fence =>
        fence.replace(/./g, '\\$&'),
      );
    }
  }
  return sources;
}

/** Returns the body of `lines`. A new line takes the note's first line break. */
export function serializeNoteLines(noteLines) {
  const lines = noteLines.filter(line => !isBlockBreak(line));
  const defaultEnding = lines.find(line => line.ending)?.ending ?? '\n';
  const lastIndex = lines.length - 1;
  return resolveSources(lines)
    .map((source, index) =>
      index < lastIndex
        ? source + (lines[index].ending || defaultEnding)
        : source,
    )
    .join('');
}
