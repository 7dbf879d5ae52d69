import {AppError} from '../../utils/errors';
import {isIntegerInRange} from '../../utils/numbers';
import {formatCount} from '../../utils/plural';
import {findJsonErrorLine} from '../json_syntax';
import {formatFieldLines, isObject, removeByteOrderMark} from '../json_text';
import {getTabPath} from '../media_paths';
import {
  DEFAULT_TEMPO_BPM,
  MAX_CAPO,
  MAX_COLUMN_COUNT,
  MAX_FRET,
  MAX_TEMPO_BPM,
  MIN_TEMPO_BPM,
  MUTED_FRET,
  TECHNIQUES,
} from './tab';
import {isValidTuning, MAX_STRING_COUNT, MIN_STRING_COUNT} from './tunings';

const FORMAT_VERSION = 1;
const MAX_QUOTED_LENGTH = 48;
const TECHNIQUE_NAMES = Object.keys(TECHNIQUES);

function quoteValue(value) {
  const text = JSON.stringify(value) ?? 'missing';
  return text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
    : text;
}

function createFieldError(field, value, expectation) {
  return new AppError(
    `${field} must be ${expectation}, received ${quoteValue(value)}`,
    `In this tab’s file, ${field} is ${quoteValue(
      value,
    )}. It should be ${expectation}.`,
  );
}

function assertRange(field, value, minimum, maximum) {
  if (!isIntegerInRange(value, minimum, maximum)) {
    const expectation = `a whole number from ${minimum} to ${maximum}`;
    throw createFieldError(field, value, expectation);
  }
}

function isValidFret(fret) {
  return (
    fret === null || fret === MUTED_FRET || isIntegerInRange(fret, 0, MAX_FRET)
  );
}

function parseColumn(value, columnNumber, stringCount) {
  const field = `column ${columnNumber}`;
  if (!isObject(value)) {
    throw createFieldError(field, value, 'an object with "frets"');
  }
  const {frets, technique = null, barLine = false} = value;
  if (!Array.isArray(frets) || frets.length !== stringCount) {
    const expectation = `a list of ${formatCount(
      stringCount,
      'fret',
    )}, one per string`;
    throw createFieldError(`"frets" of ${field}`, frets, expectation);
  }
  const invalidIndex = frets.findIndex(fret => !isValidFret(fret));
  if (invalidIndex >= 0) {
    throw createFieldError(
      `string ${invalidIndex + 1} of ${field}`,
      frets[invalidIndex],
      `a number from 0 to ${MAX_FRET}, "${MUTED_FRET}" or null`,
    );
  }
  if (technique !== null && !TECHNIQUE_NAMES.includes(technique)) {
    const expectation = `${TECHNIQUE_NAMES.join(', ')} or null`;
    throw createFieldError(`"technique" of ${field}`, technique, expectation);
  }
  if (typeof barLine !== 'boolean') {
    throw createFieldError(`"barLine" of ${field}`, barLine, 'true or false');
  }
  return {...value, technique, barLine};
}

function parseColumns(columns, stringCount) {
  if (!Array.isArray(columns)) {
    throw createFieldError('"columns"', columns, 'a list');
  }
  if (columns.length > MAX_COLUMN_COUNT) {
    throw new AppError(
      `columns.length must be at most ${MAX_COLUMN_COUNT}, received ${columns.length}`,
      'This tab has more than 2,000 columns, the most that Riffleaf can open.',
    );
  }
  return columns.map((column, index) =>
    parseColumn(column, index + 1, stringCount),
  );
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new AppError(
      `text must be JSON: ${error.message}`,
      text.trim() === ''
        ? 'This tab’s file is empty.'
        : `This tab’s file isn’t valid JSON at line ${findJsonErrorLine(text)}. Check the commas, quotes and brackets there.`,
    );
  }
}

/**
 * Returns the tab in `text`, with its unknown keys and with defaults for the
 * optional ones. Throws an AppError that names the first invalid value.
 */
export function parseTabJson(text) {
  const value = parseJson(removeByteOrderMark(text));
  if (!isObject(value)) {
    throw createFieldError('the content', value, 'a JSON object');
  }
  const {version = FORMAT_VERSION, tuning} = value;
  if (Number.isInteger(version) && version > FORMAT_VERSION) {
    throw new AppError(
      `version must be ${FORMAT_VERSION}, received ${version}`,
      'This tab was saved by a newer version of Riffleaf. Update the app to open it.',
    );
  }
  if (version !== FORMAT_VERSION) {
    throw createFieldError('"version"', version, String(FORMAT_VERSION));
  }
  const name = value.name ?? '';
  if (typeof name !== 'string') {
    throw createFieldError('"name"', name, 'text in quotes');
  }
  if (!isValidTuning(tuning)) {
    const expectation = `${MIN_STRING_COUNT} to ${MAX_STRING_COUNT} pitches such as "E4" or "F#3"`;
    throw createFieldError('"tuning"', tuning, expectation);
  }
  const tempoBpm = value.tempoBpm ?? DEFAULT_TEMPO_BPM;
  assertRange('"tempoBpm"', tempoBpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM);
  const capo = value.capo ?? 0;
  assertRange('"capo"', capo, 0, MAX_CAPO);
  const columns = parseColumns(value.columns, tuning.length);
  return {...value, version, name, tempoBpm, capo, columns};
}

/** Writes one field per line, then one column per line. */
export function serializeTabJson({columns, ...fields}) {
  const fieldLines = formatFieldLines({version: FORMAT_VERSION, ...fields});
  const columnLines = columns.map(column => `    ${JSON.stringify(column)}`);
  return [
    '{',
    ...fieldLines.map(line => `${line},`),
    '  "columns": [',
    columnLines.join(',\n'),
    '  ]',
    '}\n',
  ].join('\n');
}

/** Returns the file text of a copy of the tab in `text`. */
export function replaceTabIds(text, {id, noteId}) {
  return serializeTabJson({
    ...parseTabJson(text),
    id,
    noteId,
    fileName: getTabPath(id),
  });
}
