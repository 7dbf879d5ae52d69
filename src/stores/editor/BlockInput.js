import {action, makeObservable, observable, observableRef} from 'mobx';
import {
  removeHiddenCharacters,
  toOffset,
  toPosition,
} from '../../formats/editing/positions';
import {createId} from '../../utils/ids';
import {BackspaceDetector} from './BackspaceDetector';
import {CONTINUED_TYPES, getActiveStyles, STYLES} from './input_styles';
import {InputContent} from './InputContent';

/**
 * The selection, styles and keys of one text block's input. `listener` is the
 * NoteEditor, and `content` holds the text.
 */
export class BlockInput {
  key = createId();
  activeStyles = [];
  isRequested = false;
  isFocused = false;
  isRemovingMarkup = false;
  reportedSelection = null;
  requestedOffset = null;
  pendingCommands = [];

  constructor({lines, platform, uiThread, listener}) {
    this.platform = platform;
    this.listener = listener;
    this.content = new InputContent({
      lines,
      uiThread,
      onChange: () => {
        this.backspaceDetector.handleChange();
        listener.handleContentChange(this);
      },
      onUnsupportedMarkup: () => this.removeUnsupportedMarkup(),
    });
    this.backspaceDetector = new BackspaceDetector(() =>
      listener.handleBackspaceAtStart(this),
    );
    makeObservable(this, {
      activeStyles: observableRef,
      isRequested: observable,
      isFocused: observable,
      requestView: action,
      detachView: action,
      handleFocus: action,
      handleBlur: action,
      handleState: action,
    });
  }

  /** The selection as offsets. An input starts with its caret at the end. */
  get selection() {
    const {lines, text} = this.content;
    if (!this.reportedSelection) {
      const offset = this.requestedOffset ?? text.length;
      return {start: offset, end: offset};
    }
    const {start, end} = this.reportedSelection;
    return this.platform === 'ios'
      ? {
          start: removeHiddenCharacters(lines, start),
          end: removeHiddenCharacters(lines, end),
        }
      : {start, end};
  }

  /** Makes a distant section mount. */
  requestView() {
    this.isRequested = true;
  }

  attachView(viewRef, initialValue) {
    this.content.attachView(viewRef, initialValue);
    this.pendingCommands.splice(0).forEach(command => this.run(command));
  }

  detachView() {
    this.content.detachView();
    this.activeStyles = [];
    this.isFocused = false;
    this.reportedSelection = null;
  }

  /** Runs `command` on the view, as soon as that is mounted. */
  run(command) {
    if (this.content.view) {
      command(this.content.view);
    } else {
      this.pendingCommands.push(command);
    }
  }

  load(lines) {
    this.reportedSelection = null;
    this.requestedOffset = null;
    return this.content.load(lines);
  }

  /** Focuses the input, with the caret at `offset` if that is given. */
  focus(offset) {
    this.requestView();
    if (offset !== undefined) {
      this.reportedSelection = null;
      this.requestedOffset = offset;
    }
    this.run(view => {
      view.focus();
      if (offset !== undefined) {
        view.setSelection(offset, offset);
      }
    });
  }

  blur() {
    if (this.isFocused) {
      this.content.view?.blur();
      this.handleBlur();
    }
  }

  toggleStyle(name) {
    this.run(view => {
      this.content.isTouched = true;
      STYLES[name].toggle(view);
      this.readStyles();
    });
  }

  /** A long block has no event for a change of style alone. */
  readStyles() {
    if (this.content.isLong) {
      this.content.mayHaveNewStyles = true;
      this.content.read();
    }
  }

  async removeUnsupportedMarkup() {
    if (this.isRemovingMarkup) {
      return;
    }
    this.isRemovingMarkup = true;
    // Android reports the caret after the HTML, and before this answer.
    await this.content.requestHtml();
    const {end} = this.selection;
    const previousLength = this.content.text.replace(/\n+$/, '').length;
    const loading = this.load(this.content.lines);
    if (this.isFocused) {
      // The numbers of a pasted list have become text before the caret.
      this.focus(end + this.content.text.length - previousLength);
    }
    await loading;
    this.isRemovingMarkup = false;
  }

  /** The inputs answer Return on an empty item with a second empty item. */
  async leaveEmptyItem() {
    // The key is reported before the input has applied it.
    await Promise.resolve();
    await this.content.read();
    const {lines} = this.content;
    const {lineIndex} = toPosition(lines, this.selection.start);
    const [item, addedItem] = [lines[lineIndex - 1], lines[lineIndex]];
    if (
      item?.text === '' &&
      addedItem?.text === '' &&
      item.type === addedItem.type &&
      CONTINUED_TYPES.includes(item.type)
    ) {
      this.load(lines.filter((_, index) => index !== lineIndex));
      this.listener.handleContentChange(this);
      this.focus(toOffset(lines, {lineIndex: lineIndex - 1, offset: 0}));
      this.toggleStyle(item.type);
    }
  }

  handleFocus() {
    this.isFocused = true;
    this.content.isTouched = true;
    this.listener.caret.handleFocus(this);
    this.scheduleCheckboxRead();
  }

  handleBlur() {
    this.isFocused = false;
  }

  handleTouchStart() {
    this.content.isTouched = true;
  }

  /** A tap on a checkbox changes neither the text nor, on Android, the caret. */
  handleTouchEnd() {
    if (this.content.lines.some(line => line.type === 'checkbox')) {
      this.readStyles();
    }
  }

  handleText(text) {
    this.backspaceDetector.handleChange();
    this.content.handleText(text);
    if (this.content.isListening) {
      this.content.mayHaveNewStyles ||= this.activeStyles.length > 0;
      this.listener.handleTyping(this);
    }
  }

  handleSelection({start, end}) {
    this.reportedSelection = {start, end};
    if (end > 0) {
      this.listener.caret.selectToken(null);
    }
    this.scheduleCheckboxRead();
  }

  handleState(state) {
    const hadStyles = this.activeStyles.length > 0;
    this.activeStyles = getActiveStyles(state);
    this.content.mayHaveNewStyles ||=
      this.content.isTouched && (hadStyles || this.activeStyles.length > 0);
    this.scheduleCheckboxRead();
  }

  /** A checkbox toggled by a pointer or screen reader only moves the caret. */
  scheduleCheckboxRead() {
    if (this.content.isListening && this.activeStyles.includes('checkbox')) {
      this.content.mayHaveNewStyles = true;
      this.listener.scheduleRead(this);
    }
  }

  handleKey(key) {
    // Backspace can remove a line's style without changing any text.
    this.listener.scheduleRead(this);
    if (key === 'Enter') {
      if (this.activeStyles.some(name => CONTINUED_TYPES.includes(name))) {
        this.leaveEmptyItem();
      }
    } else if (key === 'Backspace' && this.selection.end === 0) {
      // On a styled line, the input uses this key to remove the style.
      if ((this.content.lines[0]?.type ?? 'paragraph') === 'paragraph') {
        this.backspaceDetector.handleBackspace();
      }
    }
  }
}
