import {
  assertNoteSize,
  parseNoteContent,
} from '../../formats/notes/note_content';
import {
  getFileStem,
  normalizeTitle,
  sanitizeFileName,
} from '../../formats/notes/note_names';
import {joinPath} from '../../utils/paths';
import {createEncodingError} from '../../utils/utf8';

/** Adds Markdown files from outside the root without replacing any note. */
export class NoteImporter {
  constructor({noteFiles, noteIndex, noteCreator}) {
    this.noteFiles = noteFiles;
    this.noteIndex = noteIndex;
    this.noteCreator = noteCreator;
  }

  /** Writes `text` unchanged, or as a numbered copy if its name or id is taken. */
  async importFile({fileName, text, directoryPath}) {
    assertNoteSize(text.length);
    if (text.includes('\0')) {
      throw createEncodingError(fileName);
    }
    await this.noteIndex.waitUntilComplete();
    const {note} = await this.noteFiles.runExclusive(() =>
      this.writeFile(sanitizeFileName(fileName), text, directoryPath),
    );
    return note;
  }

  async writeFile(fileName, text, directoryPath) {
    const {header, body, fields, tabIds} = parseNoteContent(text);
    const {notes} = this.noteIndex;
    const isTaken =
      (fields.id !== null && notes.some(note => note.id === fields.id)) ||
      (await this.noteFiles.isNameTaken(directoryPath, fileName));
    if (!isTaken) {
      return this.noteCreator.createFile(
        joinPath(directoryPath, fileName),
        text,
      );
    }
    return this.noteCreator.createNote({
      directoryPath,
      title: normalizeTitle(fields.title ?? getFileStem(fileName), Date.now()),
      firstNumber: 2,
      header,
      body,
      // A tab that arrived with this file is already its own.
      tabIds: tabIds.filter(id => notes.some(note => note.tabIds.includes(id))),
    });
  }
}
