import {
  action,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';
import {insertBlockBreaks} from '../../formats/editing/block_breaks';
import {replaceBlockLines} from '../../formats/editing/block_edits';
import {splitBlocks} from '../../formats/markdown/blocks';
import {areLinesEqual, joinLineTexts} from '../../formats/markdown/line';
import {
  parseNoteLines,
  serializeNoteLines,
} from '../../formats/markdown/note_lines';
import {findChangedRange} from '../../utils/changed_range';
import {Emitter} from '../../utils/emitter';
import {BlockBreakCommands} from './BlockBreakCommands';
import {BlockInput} from './BlockInput';
import {EditHistory} from './EditHistory';
import {EditorCaret} from './EditorCaret';
import {buildSections} from './sections';
import {TextCommands} from './TextCommands';
import {TokenCommands} from './TokenCommands';

/**
 * One open note in the editor. It holds the note's lines, and keeps them, the
 * inputs and the NoteDocument equal. `sections` changes only with the tokens,
 * so a keystroke renders nothing.
 */
export class NoteEditor {
  lines = [];
  blocks = [];
  sections = [];
  isReadModeChosen = false;
  hasUnreadTyping = false;
  caret = new EditorCaret();
  history = new EditHistory();
  text = new TextCommands(this);
  tokens = new TokenCommands(this);
  blockBreaks = new BlockBreakCommands(this);
  removalRequestEmitter = new Emitter();
  appendEmitter = new Emitter();

  constructor({noteDocument, mediaStore, platform, uiThread}) {
    this.noteDocument = noteDocument;
    this.createInput = lines =>
      new BlockInput({lines, platform, uiThread, listener: this});
    makeObservable(this, {
      lines: observableRef,
      blocks: observableRef,
      sections: observableRef,
      isReadModeChosen: observable,
      hasUnreadTyping: observable,
      canUndo: computed,
      hasChecklist: computed,
      hasCheckedItem: computed,
      loadBody: action,
      setLines: action,
      showLines: action,
      handleContentChange: action,
      handleTyping: action,
      setReadMode: action,
    });
    this.loadBody();
    this.disposers = [
      noteDocument.attachEditor({
        flushEdits: () => this.flushEdits(),
        insertToken: (token, options) => this.tokens.insert(token, options),
      }),
      reaction(
        () => noteDocument.externalRevision,
        () => this.loadBody(),
      ),
      // Undo must not bring back a token whose file is gone.
      mediaStore.onDelete(() => this.history.clear()),
    ];
  }

  get isReadOnly() {
    return this.noteDocument.readOnlyReason !== null;
  }

  get isReadMode() {
    return this.isReadModeChosen || this.isReadOnly;
  }

  get canUndo() {
    return this.history.canUndo || this.hasUnreadTyping;
  }

  get hasChecklist() {
    return this.lines.some(line => line.type === 'checkbox');
  }

  get hasCheckedItem() {
    return this.lines.some(line => line.isChecked);
  }

  /** Takes the inputs' last text, then saves and closes the note. */
  async close() {
    await this.flushEdits();
    this.blockBreaks.saveTypedBlankLines();
    this.disposers.forEach(dispose => dispose());
    await this.noteDocument.close();
  }

  /** Resolves when the NoteDocument has everything typed so far. */
  async flushEdits() {
    await Promise.all(
      this.sections
        .map(({input}) => input)
        .filter(input => input.content.isLong || input.isFocused)
        .map(input => input.content.read()),
    );
  }

  async finishEditing() {
    // The answer follows any keystroke that is still on its way, and includes
    // text that iOS is still composing.
    await this.caret.input?.content.requestHtml();
    await this.flushEdits();
    this.caret.release();
    this.blockBreaks.saveTypedBlankLines();
  }

  setReadMode(isReadMode) {
    this.isReadModeChosen = isReadMode;
  }

  async undo() {
    await this.flushEdits();
    this.showLines(this.history.undo(this.lines));
  }

  async redo() {
    await this.flushEdits();
    this.showLines(this.history.redo(this.lines));
  }

  /** Makes `lines` the note's lines, as one step of the history. */
  applyEdit(lines) {
    if (lines !== this.lines) {
      this.history.record(this.lines);
      this.showLines(lines);
    }
  }

  /** Returns the note's lines with `inputLines` as the text of `input`. */
  getLinesWith(input, inputLines) {
    const blockIndex = this.getBlockIndex(input);
    return blockIndex === -1
      ? this.lines
      : replaceBlockLines(this.lines, this.blocks, blockIndex, inputLines);
  }

  getBlockIndex(input) {
    return this.sections.findIndex(section => section.input === input);
  }

  loadBody() {
    this.lines = insertBlockBreaks(parseNoteLines(this.noteDocument.body));
    this.blocks = splitBlocks(this.lines);
    this.history.clear();
    this.updateInputs();
  }

  setLines(lines) {
    if (lines !== this.lines) {
      this.lines = lines;
      this.blocks = splitBlocks(lines);
      this.noteDocument.setBody(serializeNoteLines(lines));
    }
  }

  showLines(lines) {
    this.setLines(lines);
    this.updateInputs();
  }

  updateInputs() {
    this.sections = buildSections(this.blocks, this.sections, this.createInput);
    this.sections.forEach(({input}, index) => {
      if (!areLinesEqual(input.content.lines, this.blocks[index].lines)) {
        this.reloadInput(input, this.blocks[index].lines);
      }
    });
    if (this.caret.input && this.getBlockIndex(this.caret.input) === -1) {
      this.caret.release();
    }
  }

  /** Loading moves the caret to the end, so it is put back at the change. */
  reloadInput(input, lines) {
    const previousText = joinLineTexts(input.content.lines);
    const previousOffset = input.selection.end;
    input.load(lines);
    if (input === this.caret.input) {
      const text = joinLineTexts(input.content.lines);
      input.focus(
        text === previousText
          ? previousOffset
          : findChangedRange(previousText, text).nextEnd,
      );
    }
  }

  handleContentChange(input) {
    this.hasUnreadTyping = false;
    this.history.record(this.lines, input.key);
    this.setLines(this.getLinesWith(input, input.content.lines));
    // A pasted marker is a new token.
    if (this.blocks.length !== this.sections.length) {
      this.updateInputs();
    }
  }

  handleTyping(input) {
    this.caret.selectToken(null);
    this.hasUnreadTyping ||= input.content.isLong;
    this.scheduleRead(input);
  }

  /** The save that this schedules reads the text of a long block. */
  scheduleRead(input) {
    if (input.content.isLong) {
      this.noteDocument.markEdited();
    }
  }

  /** The first Backspace selects the token above; the second asks to remove it. */
  handleBackspaceAtStart(input) {
    const upperIndex = this.getBlockIndex(input) - 1;
    const section = this.sections[upperIndex];
    if (section?.hasBreakBelow) {
      this.blockBreaks.joinBlocks(upperIndex);
    } else if (section?.tokenKey === this.caret.selectedTokenKey) {
      this.removalRequestEmitter.emit(section);
    } else if (section) {
      this.caret.selectToken(section.tokenKey);
    }
  }
}
