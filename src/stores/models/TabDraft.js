import {
  action,
  makeObservable,
  observable,
  observableRef,
  observableShallow,
} from 'mobx';
import {COLUMNS_PER_BAR, createEmptyBar, wrapColumns} from '../../formats/tab';

function hasSameBarLines(first, second) {
  return (
    first.length === second.length &&
    first.every((column, index) => column.barLine === second[index].barLine)
  );
}

/**
 * A tab being edited, with its selection and undo history. A change records
 * only the columns that it replaces, so its cost is independent of the length
 * of the tab unless it moves a bar line.
 */
export class TabDraft {
  /** Every key of the tab except `columns`. */
  fields = null;
  columns = observable.array([], {deep: false});
  /** The rows of the grid, as {start, end} ranges of `columns`. */
  rows = [];
  selection = {columnIndex: 0, stringIndex: 0};
  undoStack = [];
  redoStack = [];
  /** Increments whenever the content changes. */
  revision = 0;

  constructor(tab, onEdit) {
    this.onEdit = onEdit;
    makeObservable(this, {
      fields: observableRef,
      rows: observableRef,
      selection: observableRef,
      undoStack: observableShallow,
      redoStack: observableShallow,
      reset: action,
      select: action,
      commit: action,
      undo: action,
      redo: action,
      rollBack: action,
    });
    this.reset(tab);
  }

  /** Replaces the content with `tab` and clears the history. */
  reset({columns, ...fields}) {
    this.fields = fields;
    this.columns.replace(
      columns.length > 0 ? columns : createEmptyBar(fields.tuning.length),
    );
    this.rows = wrapColumns(this.columns.slice(), COLUMNS_PER_BAR);
    this.undoStack = [];
    this.redoStack = [];
    this.revision += 1;
    this.select(this.selection);
  }

  toTab() {
    return {...this.fields, columns: this.columns.slice()};
  }

  get selectedColumn() {
    return this.columns[this.selection.columnIndex];
  }

  /** Selects the given cell, or the nearest one that exists. */
  select({columnIndex, stringIndex}) {
    this.selection = {
      columnIndex: Math.min(columnIndex, this.columns.length - 1),
      stringIndex: Math.min(stringIndex, this.fields.tuning.length - 1),
    };
  }

  /**
   * Makes one undoable change: sets `fields`, replaces the columns from `start`
   * up to `end` with `columns`, and selects `selection`. Consecutive changes of
   * fields with the same `mergeKey` undo together.
   */
  commit({fields, start = 0, end = start, columns = [], selection, mergeKey}) {
    const before = {
      fields: this.fields,
      columns: this.columns.slice(start, end),
      selection: this.selection,
    };
    const after = {
      fields: fields ? {...this.fields, ...fields} : this.fields,
      columns,
      selection: {...this.selection, ...selection},
    };
    const isMerged = mergeKey && this.undoStack.at(-1)?.mergeKey === mergeKey;
    this.undoStack.push({
      start,
      before: isMerged ? this.undoStack.pop().before : before,
      after,
      mergeKey,
    });
    this.redoStack = [];
    this.applyState(start, before, after);
  }

  undo() {
    const change = this.undoStack.pop();
    if (change) {
      this.redoStack.push(change);
      this.applyState(change.start, change.after, change.before);
    }
  }

  redo() {
    const change = this.redoStack.pop();
    if (change) {
      this.undoStack.push(change);
      this.applyState(change.start, change.before, change.after);
    }
  }

  createCheckpoint() {
    return {undoCount: this.undoStack.length, redoStack: this.redoStack};
  }

  /** Reverts the commits since `checkpoint`, and leaves no trace in the history. */
  rollBack(checkpoint) {
    while (this.undoStack.length > checkpoint.undoCount) {
      this.undo();
    }
    this.redoStack = checkpoint.redoStack;
  }

  applyState(start, oldState, newState) {
    this.fields = newState.fields;
    this.columns.spliceWithArray(
      start,
      oldState.columns.length,
      newState.columns,
    );
    if (!hasSameBarLines(oldState.columns, newState.columns)) {
      this.rows = wrapColumns(this.columns.slice(), COLUMNS_PER_BAR);
    }
    this.select(newState.selection);
    this.revision += 1;
    this.onEdit();
  }
}
