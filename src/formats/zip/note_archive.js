// The layout of a shared note inside its zip.
import CRC32 from 'crc-32';
import {
  getExtension,
  removeExtension,
  toPortableStem,
} from '../../utils/file_names';
import {UUID_SOURCE} from '../../utils/ids';
import {getBaseName} from '../../utils/paths';
import {MEDIA_DIRECTORY} from '../media_paths';

const MANIFEST_FILE_NAME = 'riffleaf.json';
const MANIFEST_VERSION = 1;

export const MANIFEST_ENTRY_NAME = `${MEDIA_DIRECTORY}/${MANIFEST_FILE_NAME}`;

const SYSTEM_FILE_PATTERN =
  /(^|\/)(__MACOSX\/|\._[^/]*$|(\.DS_Store|Thumbs\.db|desktop\.ini)$)/i;
const MEDIA_ID_PATTERN = new RegExp(
  `(?:^|\\.)(${UUID_SOURCE})\\.(?:m4a|tab\\.json|audio\\.json)$`,
  'i',
);
const EMBEDDED_ID_PATTERN = new RegExp(`\\.?${UUID_SOURCE}`);

const KINDS_BY_EXTENSION = new Map([
  ['md', 'note'],
  ['markdown', 'note'],
  ['txt', 'text'],
  ['cho', 'text'],
  ['chopro', 'text'],
  ['chordpro', 'text'],
  ['crd', 'text'],
  ['m4a', 'audio'],
]);

export function getRecordingEntryName(id, name) {
  return `${MEDIA_DIRECTORY}/${toPortableStem(name)}.${id}.m4a`;
}

/** Returns the media id at the end of `fileName`, or null. */
export function parseMediaId(fileName) {
  return MEDIA_ID_PATTERN.exec(fileName)?.[1] ?? null;
}

/** Returns `fileName` without its extension and any media id. */
export function getReadableStem(fileName) {
  return removeExtension(fileName).replace(EMBEDDED_ID_PATTERN, '').trim();
}

/**
 * Returns 'note', 'text', 'audio', 'tab', 'audio-metadata', 'manifest', 'system'
 * for what macOS and Windows add by themselves, or 'unsupported'.
 */
export function getEntryKind(entryName) {
  const fileName = getBaseName(entryName);
  if (SYSTEM_FILE_PATTERN.test(entryName)) {
    return 'system';
  }
  if (fileName === MANIFEST_FILE_NAME) {
    return 'manifest';
  }
  if (/\.tab\.json$/i.test(fileName)) {
    return 'tab';
  }
  if (/\.audio\.json$/i.test(fileName)) {
    return 'audio-metadata';
  }
  return KINDS_BY_EXTENSION.get(getExtension(fileName)) ?? 'unsupported';
}

/** A BOM and line endings do not count, since editors change them unasked. */
export function getTextChecksum(text) {
  return CRC32.str(text.replace(/^\uFEFF|\r/g, '')) >>> 0;
}

/** The manifest lets an import tell whether someone has edited the readable text. */
export function formatManifest({textFileName, text}) {
  const textChecksum = getTextChecksum(text);
  const manifest = {version: MANIFEST_VERSION, textFileName, textChecksum};
  return `${JSON.stringify(manifest)}\n`;
}

/** Returns {textFileName, textChecksum}, without either if `text` is damaged. */
export function parseManifest(text) {
  try {
    return {...JSON.parse(text)};
  } catch {
    return {};
  }
}
