import {createAtom} from 'mobx';
import {COLUMNS_PER_BAR, wrapColumns} from '../../formats/tabs/tab';

// The unedited rows after an edit that are wrapped again along with it.
const LOOK_AHEAD_ROW_COUNT = 2;

function createRows(columns, firstColumnIndex) {
  return wrapColumns(columns, COLUMNS_PER_BAR).map(({start, end}) => ({
    start: firstColumnIndex + start,
    columns: columns.slice(start, end),
  }));
}

/**
 * An observable list of at least one column, read like an array through
 * `length`, `at` and `slice`. It is stored as the rows of the grid, so that an
 * edit copies and wraps only the columns near it.
 */
export class WrappedColumns {
  atom = createAtom('WrappedColumns');

  constructor(columns) {
    this.rowList = createRows(columns, 0);
  }

  /** Each row is {start, columns}, where `start` is the index of its first column. */
  get rows() {
    this.atom.reportObserved();
    return this.rowList;
  }

  get length() {
    const {start, columns} = this.rows.at(-1);
    return start + columns.length;
  }

  at(columnIndex) {
    const {start, columns} = this.rows[this.findRowIndex(columnIndex)];
    return columns[columnIndex - start];
  }

  slice(start = 0, end = this.length) {
    const rows = this.rows.slice(
      this.findRowIndex(start),
      this.findRowIndex(end) + 1,
    );
    return []
      .concat(...rows.map(row => row.columns))
      .slice(start - rows[0].start, end - rows[0].start);
  }

  /** Returns the index of the row that has `columnIndex`, or of the nearest row. */
  findRowIndex(columnIndex) {
    const {rows} = this;
    let low = 0;
    let high = rows.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (rows[middle].start <= columnIndex) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }

  /** Replaces the columns from `start` up to `end` with `columns`. */
  replaceRange(start, end, columns) {
    const {rows, length} = this;
    const addedCount = columns.length - (end - start);
    // The row before the edit can gain a bar that became shorter.
    const firstRowIndex = Math.max(this.findRowIndex(start) - 1, 0);
    const firstStart = rows[firstRowIndex].start;
    const wrapUntil = columnIndex =>
      createRows(
        this.slice(firstStart, start).concat(
          columns,
          this.slice(end, columnIndex),
        ),
        firstStart,
      );

    let lastRowIndex = this.findRowIndex(end) + LOOK_AHEAD_ROW_COUNT;
    const keptStart = rows[lastRowIndex + 1]?.start;
    let newRows = wrapUntil(keptStart ?? length);
    // Once a row begins with the same column as before, so does each later row.
    const canKeepLaterRows =
      keptStart === undefined ||
      newRows.at(-1).start === rows[lastRowIndex].start + addedCount;
    if (!canKeepLaterRows) {
      lastRowIndex = rows.length - 1;
      newRows = wrapUntil(length);
    }

    if (addedCount !== 0) {
      for (let index = lastRowIndex + 1; index < rows.length; index += 1) {
        rows[index].start += addedCount;
      }
    }
    rows.splice(firstRowIndex, lastRowIndex + 1 - firstRowIndex, ...newRows);
    this.atom.reportChanged();
  }
}
