import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
} from 'mobx';

/**
 * Where the user is editing. It outlasts an input's focus, which a press on a
 * button or menu can take for a moment.
 */
export class EditorCaret {
  isEditing = false;
  lastInput = null;
  selectedTokenKey = null;
  insertionPoint = null;

  constructor() {
    makeObservable(this, {
      isEditing: observable,
      lastInput: observableRef,
      selectedTokenKey: observable,
      input: computed,
      handleFocus: action,
      handleKeyboardChange: action,
      selectToken: action,
      release: action,
    });
  }

  /** The BlockInput that has the caret, or null. */
  get input() {
    return this.isEditing || this.hasFocusedInput() ? this.lastInput : null;
  }

  /** `input` is null for the title. */
  handleFocus(input) {
    if (input !== this.lastInput) {
      this.selectedTokenKey = null;
    }
    this.isEditing = true;
    this.lastInput = input;
  }

  /** Android's Back hides the keyboard and leaves the input focused. */
  handleKeyboardChange(isVisible) {
    this.isEditing = isVisible && (this.isEditing || this.hasFocusedInput());
  }

  hasFocusedInput() {
    return this.lastInput?.isFocused ?? false;
  }

  /** Moves the caret to `offset` of `input`, and raises the keyboard. */
  moveTo(input, offset) {
    this.handleFocus(input);
    input.focus(offset);
  }

  selectToken(tokenKey) {
    this.selectedTokenKey = tokenKey;
  }

  release() {
    this.isEditing = false;
    this.selectedTokenKey = null;
    this.lastInput?.blur();
  }

  /** Keeps the caret for the next token, before a sheet takes the focus. */
  holdInsertionPoint({shouldRefocus}) {
    this.insertionPoint = this.getCurrentPoint(shouldRefocus);
  }

  /** Returns {input, offset, shouldRefocus}, or null when there is no caret. */
  takeInsertionPoint() {
    const point = this.getCurrentPoint(true) ?? this.insertionPoint;
    this.insertionPoint = null;
    return point;
  }

  getCurrentPoint(shouldRefocus) {
    const {input} = this;
    return input && {input, offset: input.selection.end, shouldRefocus};
  }
}
