import {AppError} from './errors';

export function encodeUtf8(text) {
  return new TextEncoder().encode(text);
}

export function getByteLength(text) {
  return encodeUtf8(text).length;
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

export function createEncodingError(path) {
  return new AppError(
    `the file at path ${path} must be UTF-8 text`,
    'This file isn’t saved as UTF-8.',
  );
}
