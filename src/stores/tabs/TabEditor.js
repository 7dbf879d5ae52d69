import {action, makeObservable} from 'mobx';
import {
  COLUMNS_PER_BAR,
  createEmptyBar,
  createEmptyColumn,
  findBarRange,
  isFretted,
  MAX_COLUMN_COUNT,
  MAX_FRET,
  MAX_TEMPO_BPM,
  MIN_TEMPO_BPM,
  MUTED_FRET,
  replaceFrets,
} from '../../formats/tabs/tab';
import {retuneColumns} from '../../formats/tabs/tab_retuning';
import {areTuningsEqual} from '../../formats/tabs/tunings';
import {isIntegerInRange} from '../../utils/numbers';

const SECOND_DIGIT_TIMEOUT_MS = 1500;
const TENS_DIGITS = [1, 2];

/** The editing commands of the tab editor, applied to the selection of `draft`. */
export class TabEditor {
  /** The first digit of a possible two-digit fret, with the state around it. */
  pendingFret = null;
  /** The state around the tempo that is being typed. */
  pendingTempo = null;

  /** `onFretEntered` receives the selection after a fret or mute is entered. */
  constructor({draft, messageStore, onFretEntered}) {
    this.draft = draft;
    this.messageStore = messageStore;
    this.onFretEntered = onFretEntered;
    makeObservable(this, {enterDigit: action, enterTempo: action});
  }

  setName(name) {
    this.draft.commit({fields: {name}, mergeKey: 'name'});
  }

  /**
   * Applies the text of the tempo field as it is typed, and returns whether it
   * is valid. Each call replaces the one before, so "301" does not leave 30.
   */
  enterTempo(text) {
    const {draft, pendingTempo} = this;
    if (pendingTempo?.revision === draft.revision) {
      draft.rollBack(pendingTempo.checkpoint);
    }
    const checkpoint = draft.createCheckpoint();
    const tempoBpm = Number(text);
    const isValid = isIntegerInRange(tempoBpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM);
    if (isValid) {
      this.setField('tempoBpm', tempoBpm);
    }
    this.pendingTempo = {checkpoint, revision: draft.revision};
    return isValid;
  }

  setCapo(capo) {
    this.setField('capo', capo);
  }

  setTuning(tuning) {
    const {columns, tuning: oldTuning} = this.draft.toTab();
    if (!areTuningsEqual(tuning, oldTuning)) {
      this.draft.commit({
        fields: {tuning},
        end: columns.length,
        columns: retuneColumns(columns, oldTuning, tuning),
      });
    }
  }

  enterDigit(digit) {
    const {draft} = this;
    const entry = this.takePendingFret();
    if (entry) {
      draft.rollBack(entry.checkpoint);
      this.enterFret(entry.digit * 10 + digit);
      return;
    }
    const checkpoint = draft.createCheckpoint();
    this.enterFret(digit);
    if (TENS_DIGITS.includes(digit)) {
      this.pendingFret = {
        digit,
        checkpoint,
        revision: draft.revision,
        selection: draft.selection,
        expiresAt: Date.now() + SECOND_DIGIT_TIMEOUT_MS,
      };
    }
  }

  /** Makes the next digit start a new fret or tempo. */
  endEntry() {
    this.pendingTempo = null;
    this.pendingFret = null;
  }

  toggleMute() {
    if (this.getSelectedFret() === MUTED_FRET) {
      this.setFret(null);
    } else {
      this.enterFret(MUTED_FRET);
    }
  }

  /** Clears the selected cell, or moves back a column if it is empty. */
  clearCell() {
    const {columnIndex, stringIndex} = this.draft.selection;
    if (this.getSelectedFret() === null) {
      this.draft.select({
        columnIndex: Math.max(columnIndex - 1, 0),
        stringIndex,
      });
    } else {
      this.setFret(null);
    }
  }

  toggleTechnique(technique) {
    const isSet = this.draft.selectedColumn.technique === technique;
    this.updateSelectedColumn({technique: isSet ? null : technique});
  }

  toggleBarLine() {
    this.updateSelectedColumn({barLine: !this.draft.selectedColumn.barLine});
  }

  /** Past the last column, this appends a bar. */
  selectNextColumn() {
    const {columns, fields, selection} = this.draft;
    const columnIndex = selection.columnIndex + 1;
    if (columnIndex < columns.length) {
      this.draft.select({...selection, columnIndex});
    } else if (this.checkCapacity(1)) {
      const count = Math.min(COLUMNS_PER_BAR, MAX_COLUMN_COUNT - columnIndex);
      this.draft.commit({
        start: columnIndex,
        columns: createEmptyBar(fields.tuning.length, count),
        selection: {columnIndex},
      });
    }
  }

  /** Inserts an empty column at the selection, and shifts the rest right. */
  addColumn() {
    if (this.checkCapacity(1)) {
      this.draft.commit({
        start: this.draft.selection.columnIndex,
        columns: [createEmptyColumn(this.draft.fields.tuning.length)],
      });
    }
  }

  get canRemoveColumn() {
    return this.draft.columns.length > 1;
  }

  /** The bar line of the removed column moves to the column before it. */
  removeColumn() {
    if (!this.canRemoveColumn) {
      return;
    }
    const {columns, selectedColumn, selection} = this.draft;
    const index = selection.columnIndex;
    const previousColumns =
      selectedColumn.barLine && index > 0
        ? [{...columns.at(index - 1), barLine: true}]
        : [];
    this.draft.commit({
      start: index - previousColumns.length,
      end: index + 1,
      columns: previousColumns,
    });
  }

  /** Inserts a copy of the selected bar after it, and selects the copy. */
  copyBar() {
    const {columns, selection} = this.draft;
    const {start, end} = findBarRange(columns, selection.columnIndex);
    const bar = columns.slice(start, end);
    if (this.checkCapacity(bar.length)) {
      this.draft.commit({
        start: end - 1,
        end,
        columns: [{...bar.at(-1), barLine: true}, ...bar],
        selection: {columnIndex: selection.columnIndex + bar.length},
      });
    }
  }

  // Any change of content or selection since the first digit ends the entry.
  takePendingFret() {
    const entry = this.pendingFret;
    this.endEntry();
    const isOpen =
      entry?.revision === this.draft.revision &&
      entry.selection === this.draft.selection &&
      Date.now() < entry.expiresAt;
    return isOpen ? entry : null;
  }

  getSelectedFret() {
    return this.draft.selectedColumn.frets[this.draft.selection.stringIndex];
  }

  enterFret(fret) {
    if (isFretted(fret) && fret > MAX_FRET) {
      this.messageStore.showToast(`Frets go from 0 to ${MAX_FRET}.`);
      return;
    }
    this.setFret(fret);
    this.onFretEntered(this.draft.selection);
  }

  setFret(fret) {
    if (fret === this.getSelectedFret()) {
      return;
    }
    const {selectedColumn, selection} = this.draft;
    const frets = [...selectedColumn.frets];
    frets[selection.stringIndex] = fret;
    this.updateSelectedColumn(replaceFrets(selectedColumn, frets));
  }

  setField(name, value) {
    if (value !== this.draft.fields[name]) {
      this.draft.commit({fields: {[name]: value}});
    }
  }

  updateSelectedColumn(changes) {
    const start = this.draft.selection.columnIndex;
    this.draft.commit({
      start,
      end: start + 1,
      columns: [{...this.draft.selectedColumn, ...changes}],
    });
  }

  checkCapacity(addedColumnCount) {
    const hasCapacity =
      this.draft.columns.length + addedColumnCount <= MAX_COLUMN_COUNT;
    if (!hasCapacity) {
      this.messageStore.showToast('A tab can hold up to 2,000 columns.');
    }
    return hasCapacity;
  }
}
