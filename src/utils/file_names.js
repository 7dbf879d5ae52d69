import {truncateToBytes} from './utf8';

/** Leaves room for a number and an extension within the usual 255 bytes. */
export const MAX_STEM_BYTES = 200;
// Windows forbids these characters, and its device names as a whole stem.
const FORBIDDEN_CHARACTERS = /[\p{Cc}\p{Cs}\ufffd/\\:*?"<>|]/gu;
const DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns the lower-case extension of `fileName` without its dot, or ''. */
export function getExtension(fileName) {
  return /\.([^./]+)$/.exec(fileName)?.[1].toLowerCase() ?? '';
}

export function removeExtension(fileName) {
  return fileName.replace(/\.[^./]+$/, '');
}

/** Turns `text` into a readable file name stem that every desktop system accepts. */
export function toPortableStem(text) {
  const allowedText = text
    .replace(FORBIDDEN_CHARACTERS, '-')
    .replace(/^[\s.]+/, '');
  const stem =
    truncateToBytes(allowedText, MAX_STEM_BYTES).replace(/[\s.]+$/, '') ||
    'Untitled';
  return DEVICE_NAME_PATTERN.test(stem) ? `${stem}_` : stem;
}

export function toPortableFileName(fileName) {
  const [, stem, extension] = /^(.*?)((?:\.tab)?\.\w+)?$/s.exec(fileName);
  return toPortableStem(stem) + (extension ?? '');
}

/** Two names collide when their keys are equal. */
export function getCollisionKey(name) {
  return name.normalize('NFC').toLowerCase();
}
