import {
  deleteBlockBreak,
  insertBlankLines,
} from '../../formats/editing/block_breaks';
import {spliceLines} from '../../formats/markdown/line';

/** Makes the inputs above and below a block break edit like one text. */
export class BlockBreakCommands {
  constructor(editor) {
    this.editor = editor;
  }

  /** Handles Backspace at the start of the block below the one at `upperIndex`. */
  async joinBlocks(upperIndex) {
    const {editor} = this;
    const [upperInput, lowerInput] = editor.sections
      .slice(upperIndex)
      .map(({input}) => input);
    await editor.flushEdits();
    const [upperBlock, lowerBlock] = editor.blocks.slice(upperIndex);
    const breakIndex = upperBlock.marker.lineIndex;
    const {text, typedBlankLineCount} = upperInput.content;
    // A block between a token and the break can have no line to join.
    const hasLines = upperBlock.lines.length > 0 && lowerBlock.lines.length > 0;
    editor.applyEdit(
      hasLines
        ? deleteBlockBreak(editor.lines, breakIndex, typedBlankLineCount)
        : spliceLines(editor.lines, breakIndex, 1),
    );
    editor.caret.moveTo(lowerInput, text.length);
  }

  /** An input cannot keep blank lines at its end, so they move below the break. */
  saveTypedBlankLines() {
    const {editor} = this;
    editor.sections.forEach(({input, hasBreakBelow}, index) => {
      const count = hasBreakBelow ? input.content.typedBlankLineCount : 0;
      if (count > 0) {
        const breakIndex = editor.blocks[index].marker.lineIndex;
        input.load(input.content.lines);
        editor.applyEdit(insertBlankLines(editor.lines, breakIndex, count));
      }
    });
  }
}
