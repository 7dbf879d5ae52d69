import dayjs from 'dayjs';
import {getCollisionKey, MAX_STEM_BYTES} from '../../utils/file_names';
import {truncateToBytes} from '../../utils/utf8';

export const MAX_TITLE_LENGTH = 120;

const EXTENSION_PATTERN = /\.md$/i;
const UNTITLED_PATTERN = /^Untitled [A-Z][a-z]{2} \d{1,2}, \d{4}(?: \d+)?$/;

// A combining mark counts only after a letter or digit, which drops the
// variation selectors of emoji.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

export function isNoteFileName(name) {
  return !name.startsWith('.') && EXTENSION_PATTERN.test(name);
}

export function getFileStem(fileName) {
  return fileName.replace(EXTENSION_PATTERN, '');
}

export function createSlug(title) {
  const words = getCollisionKey(title)
    .replace(/['’]/g, '')
    .match(WORD_PATTERN) ?? ['note'];
  return truncateToBytes(words.join('-'), MAX_STEM_BYTES).replace(/-$/, '');
}

/** Appends `suffix`, and shortens `title` to keep the result within the limit. */
export function appendToTitle(title, suffix) {
  const characters = [...title].slice(0, MAX_TITLE_LENGTH - suffix.length);
  return characters.join('').trimEnd() + suffix;
}

export function createConflictTitle(title) {
  return appendToTitle(title, ' (conflict)');
}

/** Returns `text` as one line within the limit, or a dated title if it is blank. */
export function normalizeTitle(text, createdAt) {
  const title = text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim();
  return title
    ? appendToTitle(title, '')
    : `Untitled ${dayjs(createdAt).format('MMM D, YYYY')}`;
}

/** Returns what the title field shows for `title`: nothing while untitled. */
export function getTitleFieldText(title) {
  return UNTITLED_PATTERN.test(title) ? '' : title;
}

/** Returns the {title, fileName} of the `number`th note called `title`. */
export function createNumberedName(title, number) {
  const slug = createSlug(title);
  if (number === 1) {
    return {title, fileName: `${slug}.md`};
  }
  const suffix = `-${number}`;
  const stem = truncateToBytes(slug, MAX_STEM_BYTES - suffix.length);
  return {
    title: appendToTitle(title, ` ${number}`),
    fileName: `${stem}${suffix}.md`,
  };
}

/** The same for a file without a title, whose own name is its title. */
export function createNumberedStemName(stem, number) {
  const title = `${truncateToBytes(stem, MAX_STEM_BYTES)} ${number}`;
  return {title, fileName: `${title}.md`};
}

/** Returns a visible .md name in one directory, for a name from outside. */
export function sanitizeFileName(fileName) {
  const stem = getFileStem(fileName)
    .replace(/[/\\\p{Cc}]/gu, '-')
    .replace(/^\.+/, '');
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '.md';
  return (truncateToBytes(stem, MAX_STEM_BYTES) || 'note') + extension;
}
