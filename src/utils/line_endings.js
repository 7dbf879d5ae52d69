export const LINE_BREAK_PATTERN = /\r\n|\n|\r/g;

/** Returns the first line ending of `text`, or "\n" if it has none. */
export function getLineEnding(text) {
  return /\r\n?|\n/.exec(text)?.[0] ?? '\n';
}
