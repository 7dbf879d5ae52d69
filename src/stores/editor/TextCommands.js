import {
  toggleCheckbox,
  uncheckAll,
} from '../../formats/editing/checklist_edits';
import {formatClipboardText} from '../../formats/editing/clipboard_text';
import {findLinkRange, replaceLink} from '../../formats/editing/link_edits';
import {toOffset} from '../../formats/editing/positions';
import {createLine, trimTrailingBlankLines} from '../../formats/markdown/line';

const LINE_STYLES = ['heading1', 'heading2', 'checkbox'];

/** Changes the styles, links and checkboxes of a NoteEditor. */
export class TextCommands {
  constructor(editor) {
    this.editor = editor;
  }

  get lastInput() {
    return this.editor.sections.at(-1).input;
  }

  focusStart() {
    this.editor.caret.moveTo(this.editor.sections[0].input, 0);
  }

  focusEnd() {
    this.focusBlockEnd(this.lastInput);
  }

  focusBlockEnd(input) {
    this.editor.caret.moveTo(input, input.content.text.length);
  }

  /** Without a caret, a line style starts a new line at the end of the note. */
  toggleStyle(name) {
    const {editor, lastInput} = this;
    editor.history.endStep();
    if (editor.caret.input) {
      editor.caret.input.toggleStyle(name);
    } else if (LINE_STYLES.includes(name) && lastInput.content.hasText) {
      const lines = trimTrailingBlankLines(lastInput.content.lines);
      editor.applyEdit(
        editor.getLinesWith(lastInput, [...lines, createLine(name, [])]),
      );
      this.focusEnd();
    } else {
      this.focusEnd();
      lastInput.toggleStyle(name);
    }
  }

  /** Resolves to {input, range}: the link or the text at the caret. */
  async readLinkTarget() {
    await this.editor.flushEdits();
    const input = this.editor.caret.input ?? this.lastInput;
    const {lines, text, hasText} = input.content;
    const newLineOffset = hasText ? text.length + 1 : 0;
    const selection = this.editor.caret.input
      ? input.selection
      : {start: newLineOffset, end: newLineOffset};
    return {input, range: findLinkRange(lines, selection)};
  }

  /** Puts `link`, which is {text, url}, at `target`. A null url unlinks it. */
  setLink({input, range}, link) {
    const {editor} = this;
    const lines = replaceLink(input.content.lines, range, link);
    editor.applyEdit(editor.getLinesWith(input, lines));
    const offset = range.start + link.text.length;
    editor.caret.moveTo(
      input,
      toOffset(lines, {lineIndex: range.lineIndex, offset}),
    );
  }

  /** Resolves to the note's text as it reads, for pasting into another app. */
  async readAllText() {
    await this.editor.flushEdits();
    return formatClipboardText(this.editor.blocks);
  }

  toggleCheckbox(lineIndex) {
    this.editor.applyEdit(toggleCheckbox(this.editor.lines, lineIndex));
  }

  async uncheckAll() {
    await this.editor.flushEdits();
    this.editor.applyEdit(uncheckAll(this.editor.lines));
  }
}
