// A tab is {name, tuning, tempoBpm, capo, columns}, and a column is
// {frets, technique, barLine}. A column is never mutated: an edit replaces it.
// findBarRange and countUsedColumns also accept a draft's WrappedColumns.

export const MAX_FRET = 24;
export const MUTED_FRET = 'x';
export const MAX_CAPO = 12;
export const MIN_TEMPO_BPM = 20;
export const MAX_TEMPO_BPM = 300;
export const DEFAULT_TEMPO_BPM = 100;
export const MAX_COLUMN_COUNT = 2000;
export const MAX_NAME_LENGTH = 120;
export const COLUMNS_PER_BAR = 8;

const NEW_TAB_BAR_COUNT = 4;

/** A technique that `isConnecting` leads into the next column. */
export const TECHNIQUES = {
  h: {symbol: 'h', label: 'Hammer-on', isConnecting: true},
  p: {symbol: 'p', label: 'Pull-off', isConnecting: true},
  'slide-up': {symbol: '/', label: 'Slide up', isConnecting: true},
  'slide-down': {symbol: '\\', label: 'Slide down', isConnecting: true},
  bend: {symbol: 'b', label: 'Bend', isConnecting: false},
  vibrato: {symbol: '~', label: 'Vibrato', isConnecting: false},
};

export function createEmptyColumn(stringCount, barLine = false) {
  return {frets: Array(stringCount).fill(null), technique: null, barLine};
}

export function createEmptyBar(stringCount, columnCount = COLUMNS_PER_BAR) {
  return Array.from({length: columnCount}, (_, index) =>
    createEmptyColumn(stringCount, index === columnCount - 1),
  );
}

export function createEmptyTab(tuning) {
  return {
    name: '',
    tuning,
    tempoBpm: DEFAULT_TEMPO_BPM,
    capo: 0,
    columns: Array.from({length: NEW_TAB_BAR_COUNT}, () =>
      createEmptyBar(tuning.length),
    ).flat(),
  };
}

export function getTabDisplayName({name}) {
  return name.replace(/\s+/g, ' ').trim() || 'Untitled tab';
}

function isColumnEmpty(column) {
  return column.frets.every(fret => fret === null);
}

/** Open strings count as fretted; mutes do not. */
export function isFretted(fret) {
  return typeof fret === 'number';
}

/** Returns the technique that applies to one string of `column`, or undefined. */
export function getCellTechnique(column, stringIndex) {
  return isFretted(column.frets[stringIndex])
    ? TECHNIQUES[column.technique]
    : undefined;
}

/** Returns `column` with `frets`. Its technique goes with its last fretted string. */
export function replaceFrets(column, frets) {
  const technique = frets.some(isFretted) ? column.technique : null;
  return {...column, frets, technique};
}

/** Returns the bar around `columnIndex` as {start, end}, with `end` exclusive. */
export function findBarRange(columns, columnIndex) {
  let start = columnIndex;
  while (start > 0 && !columns.at(start - 1).barLine) {
    start -= 1;
  }
  let end = columnIndex + 1;
  while (end < columns.length && !columns.at(end - 1).barLine) {
    end += 1;
  }
  return {start, end};
}

/** Counts the columns up to the end of the last bar that has a fret. */
export function countUsedColumns(columns) {
  let lastIndex = columns.length - 1;
  while (lastIndex >= 0 && isColumnEmpty(columns.at(lastIndex))) {
    lastIndex -= 1;
  }
  return lastIndex < 0 ? 0 : findBarRange(columns, lastIndex).end;
}

/** Returns the index at which the first bar with a fret starts. One must exist. */
export function findFirstUsedBarStart(columns) {
  const columnIndex = columns.findIndex(column => !isColumnEmpty(column));
  return findBarRange(columns, columnIndex).start;
}

export function trimEmptyBars(columns) {
  return columns.slice(0, countUsedColumns(columns));
}

/**
 * Splits `columns` into rows of {start, end} no wider than `maxWidth`. A row
 * breaks at its last bar line, or at a column when one bar is wider.
 */
export function wrapColumns(columns, maxWidth, getColumnWidth = () => 1) {
  const rows = [];
  let start = 0;
  while (start < columns.length) {
    let end = start + 1;
    let lastBarEnd = null;
    let width = getColumnWidth(columns[start]);
    while (end < columns.length) {
      lastBarEnd = columns[end - 1].barLine ? end : lastBarEnd;
      width += getColumnWidth(columns[end]);
      if (width > maxWidth) {
        end = lastBarEnd ?? end;
        break;
      }
      end += 1;
    }
    rows.push({start, end});
    start = end;
  }
  return rows;
}
