import {
  assertNoteSize,
  parseNoteContent,
  toStorableText,
} from '../formats/notes/note_content';
import {createNumberedName} from '../formats/notes/note_names';
import {getCollisionKey} from '../utils/file_names';
import {getByteLength, isUtf8Text} from '../utils/utf8';

/** Reads, writes and names the Markdown files under the storage root. */
export class NoteFiles {
  constructor({storageRoot}) {
    this.storageRoot = storageRoot;
  }

  /**
   * Runs `task` after all earlier ones. A scan, a rename and a name check each
   * span several files, so all notes and directories share one queue.
   */
  runExclusive(task) {
    return this.storageRoot.runExclusive('notes', task);
  }

  /** Resolves to the content of a listed file, given as {path, size}. */
  async readContent({path, size}) {
    assertNoteSize(size);
    return parseNoteContent(await this.storageRoot.readText(path));
  }

  /** Resolves to {text, content, isUtf8, size, modifiedAt}. */
  async read(path) {
    const {size, modifiedAt} = await this.storageRoot.getStat(path);
    assertNoteSize(size);
    const text = await this.storageRoot.readText(path);
    const isUtf8 = isUtf8Text(text, size);
    return {text, content: parseNoteContent(text), isUtf8, size, modifiedAt};
  }

  /** Creates or replaces the file, and resolves to the same shape as read. */
  async write(path, draftText) {
    const text = toStorableText(draftText);
    const size = getByteLength(text);
    assertNoteSize(size);
    await this.storageRoot.writeText(path, text);
    const content = parseNoteContent(text);
    return {text, content, isUtf8: true, size, modifiedAt: Date.now()};
  }

  /** Resolves to the collision keys of the directory's names, except `ownName`. */
  async listTakenKeys(directoryPath, ownName) {
    const isMissing =
      directoryPath !== '' &&
      (await this.storageRoot.getFileStatus(directoryPath)) === 'missing';
    const entries = isMissing
      ? []
      : await this.storageRoot.listDirectory(directoryPath);
    return new Set(
      entries
        .filter(({name}) => name !== ownName)
        .map(({name}) => getCollisionKey(name)),
    );
  }

  async isNameTaken(directoryPath, name, ownName) {
    const takenKeys = await this.listTakenKeys(directoryPath, ownName);
    return takenKeys.has(getCollisionKey(name));
  }

  /**
   * Resolves to the first numbered {title, fileName} that is free in the
   * directory. `ownFileName` is the file being renamed, which is no collision.
   */
  async findFreeName({
    directoryPath,
    title,
    ownFileName,
    firstNumber = 1,
    createName = createNumberedName,
  }) {
    const takenKeys = await this.listTakenKeys(directoryPath, ownFileName);
    for (let number = firstNumber; ; number++) {
      const name = createName(title, number);
      const key = getCollisionKey(name.fileName);
      if (!takenKeys.has(key)) {
        const isOwnName = ownFileName && getCollisionKey(ownFileName) === key;
        return isOwnName ? {...name, fileName: ownFileName} : name;
      }
    }
  }
}
