import {createParagraph, getText} from './native_html';

const CONTINUED_TYPES = ['checkboxList', 'unorderedList', 'blockQuote'];

/** The paragraphs and the selection of a native input, and the edits on them. */
export class TextStorage {
  paragraphs = [createParagraph()];
  start = 0;
  end = 0;
  typingStyles = {};

  get text() {
    return this.paragraphs.map(getText).join('\n');
  }

  /** Returns the paragraph that holds `offset`, and the offset inside it. */
  locate(offset) {
    let column = offset;
    let index = 0;
    while (column > this.paragraphs[index].characters.length) {
      column -= this.paragraphs[index].characters.length + 1;
      index += 1;
    }
    return {paragraph: this.paragraphs[index], index, column};
  }

  select(start, end = start) {
    this.start = Math.min(start, this.text.length);
    this.end = Math.min(end, this.text.length);
    const {paragraph, column} = this.locate(this.start);
    const {b, i} =
      paragraph.characters[end > start ? column : column - 1] ?? {};
    this.typingStyles = {b, i};
  }

  replaceAll(paragraphs) {
    this.paragraphs = paragraphs;
    this.select(Infinity);
  }

  /** Replaces the selection. The first of `paragraphs` joins the text before it. */
  replaceSelection(paragraphs) {
    const from = this.locate(this.start);
    const to = this.locate(this.end);
    const tailLength = this.text.length - this.end;
    const tail = to.paragraph.characters.slice(to.column);
    const [first, ...others] = paragraphs;
    const head = from.paragraph.characters.slice(0, from.column);
    const inserted = [
      {...from.paragraph, characters: [...head, ...first.characters]},
      ...others,
    ];
    inserted.at(-1).characters.push(...tail);
    this.paragraphs.splice(from.index, to.index - from.index + 1, ...inserted);
    this.select(this.text.length - tailLength);
  }

  insertCharacter(character) {
    const paragraph = createParagraph();
    if (character === '\n') {
      const {type} = this.locate(this.start).paragraph;
      const nextType = CONTINUED_TYPES.includes(type) ? type : 'p';
      this.replaceSelection([paragraph, createParagraph(nextType)]);
    } else {
      paragraph.characters = character
        .split('')
        .map(unit => ({...this.typingStyles, unit}));
      this.replaceSelection([paragraph]);
    }
  }

  /** At the start of a styled paragraph, Backspace removes the style. */
  deleteBackward() {
    const {paragraph, column} = this.locate(this.start);
    if (this.start === this.end) {
      if (column === 0 && paragraph.type !== 'p') {
        Object.assign(paragraph, {type: 'p', isChecked: false});
        return;
      }
      this.start = Math.max(this.start - 1, 0);
    }
    this.replaceSelection([createParagraph()]);
  }

  toggleInlineStyle(name) {
    const value = this.typingStyles[name] ? undefined : true;
    this.typingStyles[name] = value;
    for (let offset = this.start; offset < this.end; offset += 1) {
      const {paragraph, column} = this.locate(offset);
      Object.assign(paragraph.characters[column] ?? {}, {[name]: value});
    }
  }

  toggleParagraphType(type) {
    const {paragraph, index} = this.locate(this.start);
    const nextType = paragraph.type === type ? 'p' : type;
    for (const selected of this.paragraphs.slice(
      index,
      this.locate(this.end).index + 1,
    )) {
      Object.assign(selected, {type: nextType, isChecked: false});
    }
  }

  /** Returns the names of the active styles, as onChangeState has them. */
  getActiveStyles() {
    const {paragraph, column} = this.locate(this.start);
    return [
      paragraph.type,
      this.typingStyles.b && 'bold',
      this.typingStyles.i && 'italic',
      paragraph.characters[column]?.a && 'link',
    ];
  }

  /** Adds one unit for each empty styled paragraph up to `offset`. */
  toIosOffset(offset) {
    const hiddenCount = this.paragraphs
      .slice(0, this.locate(offset).index + 1)
      .filter(
        ({type, characters}) => type !== 'p' && !characters.length,
      ).length;
    return offset + hiddenCount;
  }
}
