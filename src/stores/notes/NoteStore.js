import {joinNoteText} from '../../formats/notes/front_matter';
import {
  createNumberedName,
  createNumberedStemName,
  normalizeTitle,
} from '../../formats/notes/note_names';
import {AppError, withUserMessage} from '../../utils/errors';
import {joinPath} from '../../utils/paths';

/** The notes under the root. A failed action rejects with an AppError. */
export class NoteStore {
  constructor(collaborators) {
    this.storageRoot = collaborators.storageRoot;
    this.noteFiles = collaborators.noteFiles;
    this.noteIndex = collaborators.noteIndex;
    this.noteCreator = collaborators.noteCreator;
    this.noteImporter = collaborators.noteImporter;
    this.openDocuments = collaborators.openDocuments;
    this.refresher = collaborators.refresher;
  }

  /** 'loading', 'ready' or 'error'. */
  get status() {
    return this.noteIndex.status;
  }

  get isIndexComplete() {
    return this.noteIndex.isComplete;
  }

  /** Every note, newest first, including those that have not been read yet. */
  get notes() {
    return this.noteIndex.notes;
  }

  /** The same notes as a Set, which a save does not replace. */
  get noteSet() {
    return this.noteIndex.noteSet;
  }

  /** Also finds an open note whose file is gone. */
  getNote(key) {
    const hasKey = note => note.key === key;
    return (
      this.notes.find(hasKey) ?? [...this.noteIndex.retainedNotes].find(hasKey)
    );
  }

  isOpen(note) {
    return this.openDocuments.findDocument(note) !== undefined;
  }

  rescan() {
    return this.refresher.rescan();
  }

  /** `listener` is awaited after every rescan, also a failed one. */
  onRescan(listener) {
    return this.refresher.rescanEmitter.subscribe(listener);
  }

  /** A copy of a note shares the tabs for which `isTabOpen(id)` is true. */
  setOpenTabPredicate(isTabOpen) {
    this.noteCreator.isTabOpen = isTabOpen;
  }

  waitForIndex() {
    return this.noteIndex.waitUntilComplete();
  }

  /** Reads `notes` before the other unread notes. */
  indexNotes(notes) {
    this.noteIndex.indexer.prioritize(notes);
  }

  async createNote({title = '', body = '', directoryPath = ''} = {}) {
    const {note} = await withUserMessage(
      this.noteFiles.runExclusive(() =>
        this.noteCreator.createNote({
          directoryPath,
          title: normalizeTitle(title, Date.now()),
          body,
        }),
      ),
      'Couldn’t create the note.',
    );
    return note;
  }

  importNoteFile({fileName, text, directoryPath = ''}) {
    return withUserMessage(
      this.noteImporter.importFile({fileName, text, directoryPath}),
      'Couldn’t import the note.',
    );
  }

  /** Resolves to the note's shared NoteDocument, which the caller must close. */
  openNote(note) {
    return withUserMessage(
      this.openDocuments.openDocument(note),
      'Couldn’t open this note.',
    );
  }

  async withDocument(note, task) {
    const noteDocument = await this.openNote(note);
    try {
      return await task(noteDocument);
    } finally {
      await noteDocument.close();
    }
  }

  /** Resolves to {title, body, fileText}, with edits that could not be saved. */
  readNote(note) {
    return this.withDocument(note, async noteDocument => {
      await noteDocument.save();
      return {
        title: noteDocument.resolvedTitle,
        body: noteDocument.body,
        fileText: joinNoteText(noteDocument.createDraft()),
      };
    });
  }

  /**
   * Inserts the marker of `token`, and resolves to whether it was saved. Without
   * `afterToken` it goes to the caret, which a conflict can have moved to a copy.
   */
  addToken(note, token, {afterToken} = {}) {
    const target = afterToken ? note : this.openDocuments.getEditedNote(note);
    return this.withDocument(target, async noteDocument => {
      noteDocument.assertEditable();
      await noteDocument.insertToken(token, {afterToken});
      return noteDocument.save();
    });
  }

  renameNote(note, title) {
    return this.withDocument(note, async noteDocument => {
      noteDocument.assertEditable();
      const previousTitle = noteDocument.title;
      noteDocument.setTitle(title);
      if (!(await noteDocument.commitTitle())) {
        noteDocument.setTitle(previousTitle);
        throw new AppError(
          `could not rename the note at path ${note.path}`,
          'Couldn’t rename the note.',
        );
      }
    });
  }

  /** A note whose name is taken in `directoryPath` gets a numbered one. */
  async moveNote(note, directoryPath) {
    const noteDocument = this.openDocuments.findDocument(note);
    await noteDocument?.save();
    const movedNote = noteDocument?.note ?? note;
    // A download can take long, so it must not hold the queue.
    await withUserMessage(
      this.storageRoot.download(movedNote.path),
      'Couldn’t move the note.',
    );
    const numberedTitle = await withUserMessage(
      this.noteFiles.runExclusive(() =>
        this.moveFile(movedNote, directoryPath),
      ),
      'Couldn’t move the note.',
    );
    if (numberedTitle && movedNote.hasOwnTitle) {
      // The move has succeeded, and a note that cannot be written keeps its title.
      await this.renameNote(movedNote, numberedTitle).catch(() => {});
    }
  }

  /** Resolves to the numbered title if the file's name was taken. */
  async moveFile(note, directoryPath) {
    this.noteIndex.assertListed(note);
    if (directoryPath === note.directoryPath) {
      return null;
    }
    const {title, fileName} = note;
    const name = (await this.noteFiles.isNameTaken(directoryPath, fileName))
      ? await this.noteFiles.findFreeName({
          directoryPath,
          title,
          firstNumber: 2,
          createName: note.hasOwnTitle
            ? createNumberedName
            : createNumberedStemName,
        })
      : {title: null, fileName};
    const path = joinPath(directoryPath, name.fileName);
    await this.storageRoot.move(note.path, path);
    this.noteIndex.recordMove(note, path);
    return name.title;
  }

  /** Keeps the note's media, and resolves to its tokens, saved or not. */
  async deleteNote(note) {
    await this.openDocuments.findDocument(note)?.flushEdits();
    return withUserMessage(
      this.noteFiles.runExclusive(() => this.deleteFile(note)),
      'Couldn’t delete the note.',
    );
  }

  async deleteFile(note) {
    const noteDocument = this.openDocuments.findDocument(note);
    if (this.noteSet.has(note)) {
      await this.storageRoot.remove(note.path);
      this.noteIndex.recordRemoval(note);
    }
    if (noteDocument) {
      this.openDocuments.discardDocument(noteDocument);
    }
    return noteDocument?.tokens ?? note.tokens;
  }
}
