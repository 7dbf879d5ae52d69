import {toNotePosition} from '../../formats/editing/positions';
import {
  insertToken,
  moveToken,
  removeToken,
} from '../../formats/editing/token_edits';
import {
  joinLineTexts,
  trimTrailingBlankLines,
} from '../../formats/markdown/line';
import {formatTokenMarker} from '../../formats/tokens';

/** Inserts, removes and moves the tokens of a NoteEditor. */
export class TokenCommands {
  constructor(editor) {
    this.editor = editor;
  }

  has(token) {
    return this.findBlockIndex(token) !== -1;
  }

  /** Inserts `token` after `afterToken`, else at the caret, else at the end. */
  async insert(token, {afterToken} = {}) {
    const {editor} = this;
    await editor.flushEdits();
    const point = afterToken ? null : editor.caret.takeInsertionPoint();
    const {blockIndex, offset} = this.resolveTarget(point, afterToken);
    const position = toNotePosition(editor.blocks, blockIndex, offset);
    editor.applyEdit(insertToken(editor.lines, position, token));
    editor.sections[blockIndex].input.requestView();
    if (point?.shouldRefocus && !editor.isReadMode) {
      editor.caret.moveTo(editor.sections[blockIndex + 1].input, 0);
    } else if (offset === Infinity) {
      editor.appendEmitter.emit();
    }
  }

  async remove(tokenKey) {
    const {editor} = this;
    const blockIndex = await this.readBlockIndex(tokenKey);
    if (blockIndex === -1) {
      return;
    }
    const lowerInput = editor.sections[blockIndex + 1].input;
    const lowerLength = joinLineTexts(
      trimTrailingBlankLines(lowerInput.content.lines),
    ).length;
    const hasCaret = [editor.sections[blockIndex].input, lowerInput].includes(
      editor.caret.input,
    );
    const {marker} = editor.blocks[blockIndex];
    editor.caret.selectToken(null);
    editor.applyEdit(removeToken(editor.lines, marker));
    if (hasCaret) {
      const {input} = editor.sections[blockIndex];
      const offset = Math.max(input.content.text.length - lowerLength, 0);
      editor.caret.moveTo(input, offset);
    }
  }

  /** `step` is -1 for up and 1 for down. */
  async move(tokenKey, step) {
    const {editor} = this;
    const blockIndex = await this.readBlockIndex(tokenKey);
    if (blockIndex !== -1) {
      const {marker} = editor.blocks[blockIndex];
      editor.applyEdit(moveToken(editor.lines, marker, step));
    }
  }

  async readBlockIndex(tokenKey) {
    await this.editor.flushEdits();
    return this.editor.sections.findIndex(
      section => section.tokenKey === tokenKey,
    );
  }

  findBlockIndex(token) {
    return this.editor.sections.findIndex(section =>
      section.tokenKey?.startsWith(formatTokenMarker(token)),
    );
  }

  resolveTarget(point, afterToken) {
    const {editor} = this;
    if (afterToken && this.has(afterToken)) {
      return {blockIndex: this.findBlockIndex(afterToken) + 1, offset: 0};
    }
    const blockIndex = editor.getBlockIndex(point?.input);
    return blockIndex === -1
      ? {blockIndex: editor.blocks.length - 1, offset: Infinity}
      : {blockIndex, offset: point.offset};
  }
}
