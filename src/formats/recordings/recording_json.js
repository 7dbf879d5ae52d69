import {AppError} from '../../utils/errors';

const FORMAT_VERSION = 1;

export const MAX_LABEL_LENGTH = 60;

const isNonNegative = value => Number.isFinite(value) && value >= 0;

function parseObject(text) {
  try {
    const value = JSON.parse(text.replace(/^\uFEFF/, ''));
    return value?.constructor === Object ? value : null;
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
  const lines = Object.entries({version: FORMAT_VERSION, ...metadata})
    .filter(([, value]) => value !== undefined)
    .map(
      ([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`,
    );
  return `{\n${lines.join(',\n')}\n}\n`;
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
