import {action, makeObservable, observableRef, observableShallow} from 'mobx';
import {createEmptyBar} from '../../formats/tabs/tab';
import {WrappedColumns} from './WrappedColumns';

/**
 * A tab being edited, with its selection and undo history. A change records
 * only the columns that it replaces.
 */
export class TabDraft {
  /** Every key of the tab except `columns`. */
  fields = null;
  columns = null;
  selection = {columnIndex: 0, stringIndex: 0};
  undoStack = [];
  redoStack = [];
  /** Increments whenever the content changes. */
  revision = 0;

  constructor(tab, onEdit) {
    this.onEdit = onEdit;
    makeObservable(this, {
      fields: observableRef,
      columns: observableRef,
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
    this.columns = new WrappedColumns(
      columns.length > 0 ? columns : createEmptyBar(fields.tuning.length),
    );
    this.undoStack = [];
    this.redoStack = [];
    this.revision += 1;
    this.select(this.selection);
  }

  toTab() {
    return {...this.fields, columns: this.columns.slice()};
  }

  get selectedColumn() {
    return this.columns.at(this.selection.columnIndex);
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
    const end = start + oldState.columns.length;
    this.columns.replaceRange(start, end, newState.columns);
    this.select(newState.selection);
    this.revision += 1;
    this.onEdit();
  }
}
