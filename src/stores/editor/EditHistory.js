import {action, computed, makeObservable, observableShallow} from 'mobx';

const MAX_STEP_COUNT = 200;
const TYPING_PAUSE_MS = 1000;
const MAX_TYPING_STEP_MS = 5000;

/** Undo and redo over immutable snapshots. */
export class EditHistory {
  undoStack = [];
  redoStack = [];
  typingStep = null;

  constructor() {
    makeObservable(this, {
      undoStack: observableShallow,
      redoStack: observableShallow,
      canUndo: computed,
      canRedo: computed,
      record: action,
      undo: action,
      redo: action,
      clear: action,
    });
  }

  get canUndo() {
    return this.undoStack.length > 0;
  }

  get canRedo() {
    return this.redoStack.length > 0;
  }

  /**
   * Records `snapshot`, the state before an edit. Edits with the same non-null
   * `typingKey` are one step until the user pauses.
   */
  record(snapshot, typingKey = null) {
    const now = Date.now();
    const step = this.typingStep;
    if (
      step?.key === typingKey &&
      now - step.editedAt < TYPING_PAUSE_MS &&
      now - step.startedAt < MAX_TYPING_STEP_MS
    ) {
      step.editedAt = now;
      return;
    }
    this.typingStep =
      typingKey === null
        ? null
        : {key: typingKey, startedAt: now, editedAt: now};
    this.undoStack = [...this.undoStack, snapshot].slice(-MAX_STEP_COUNT);
    this.redoStack = [];
  }

  /** Makes the next edit a step of its own. */
  endStep() {
    this.typingStep = null;
  }

  /** Returns the snapshot that replaces `current`. */
  undo(current) {
    return this.transferSnapshot(current, this.undoStack, this.redoStack);
  }

  redo(current) {
    return this.transferSnapshot(current, this.redoStack, this.undoStack);
  }

  clear() {
    this.undoStack = [];
    this.redoStack = [];
    this.endStep();
  }

  transferSnapshot(current, sourceStack, destinationStack) {
    if (sourceStack.length === 0) {
      return current;
    }
    this.endStep();
    destinationStack.push(current);
    return sourceStack.pop();
  }
}
