export function removeByteOrderMark(text) {
  return text.replace(/^\uFEFF/, '');
}

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns one indented line, without a comma, for each defined key of `fields`. */
export function formatFieldLines(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(
      ([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`,
    );
}
