import {AppError} from '../../utils/errors';
import {formatFieldLines, isObject, removeByteOrderMark} from '../json_text';
import {getAudioPath} from '../media_paths';

const FORMAT_VERSION = 1;

export const MAX_LABEL_LENGTH = 60;

const isNonNegative = value => Number.isFinite(value) && value >= 0;

function parseObject(text) {
  try {
    const value = JSON.parse(removeByteOrderMark(text));
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
}

/**
 * Parses `<id>.audio.json`. Unknown keys are kept, and an invalid `label`, loop
 * marker or `peaks` becomes null.
 */
export function parseRecordingJson(text) {
  const metadata = parseObject(text);
  if (!metadata) {
    throw new AppError(
      'recording metadata must be a JSON object',
      'This recording’s details file is damaged, so changes can’t be saved.',
    );
  }
  if (metadata.version > FORMAT_VERSION) {
    throw new AppError(
      `version must be at most ${FORMAT_VERSION}, received ${metadata.version}`,
      'Update Riffleaf to change this recording.',
    );
  }
  const {label, loopStartMs, loopEndMs, peaks} = metadata;
  return {
    ...metadata,
    label: typeof label === 'string' ? label : null,
    loopStartMs: isNonNegative(loopStartMs) ? loopStartMs : null,
    loopEndMs: isNonNegative(loopEndMs) ? loopEndMs : null,
    peaks: Array.isArray(peaks) && peaks.every(isNonNegative) ? peaks : null,
  };
}

/** Writes one key per line, so that `peaks` takes one line. */
export function serializeRecordingJson(metadata) {
  const lines = formatFieldLines({version: FORMAT_VERSION, ...metadata});
  return `{\n${lines.join(',\n')}\n}\n`;
}

/** Returns the metadata of a recording that has none, from its M4A `header`. */
export function createRecordingMetadata(id, header, fields) {
  return {
    id,
    noteId: null,
    fileName: getAudioPath(id),
    durationMs: Math.round(header?.durationMs ?? 0),
    sampleRate: header?.sampleRate,
    ...fields,
  };
}

/** Returns the file text of a copy of the metadata in `text`. */
export function replaceRecordingIds(text, {id, noteId}) {
  return serializeRecordingJson({
    ...parseRecordingJson(text),
    id,
    noteId,
    fileName: getAudioPath(id),
  });
}

/** Returns `text` trimmed, or null if it is blank. */
export function normalizeLabel(text) {
  const label = text.trim();
  const characterCount = [...label].length;
  if (characterCount > MAX_LABEL_LENGTH) {
    throw new AppError(
      `label must have at most ${MAX_LABEL_LENGTH} characters, received ${characterCount}`,
      `A name can have up to ${MAX_LABEL_LENGTH} characters.`,
    );
  }
  return label || null;
}
