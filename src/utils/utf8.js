export function getByteLength(text) {
  return new TextEncoder().encode(text).length;
}

/** Returns the longest prefix of whole characters within `maxBytes` of UTF-8. */
export function truncateToBytes(text, maxBytes) {
  const characters = [...text].slice(0, maxBytes);
  while (getByteLength(characters.join('')) > maxBytes) {
    characters.pop();
  }
  return characters.join('');
}

/** Returns whether `text`, decoded from `byteCount` bytes, was UTF-8 text. */
export function isUtf8Text(text, byteCount) {
  return !text.includes('\0') && getByteLength(text) === byteCount;
}
