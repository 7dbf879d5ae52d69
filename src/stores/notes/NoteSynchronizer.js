import {joinNoteText} from '../../formats/notes/front_matter';
import {NoteSizeError} from '../../formats/notes/note_content';
import {createConflictTitle} from '../../formats/notes/note_names';
import {joinPath} from '../../utils/paths';

/**
 * Brings an open note and its file into agreement without losing either side.
 * Call it inside NoteFiles.runExclusive.
 */
export class NoteSynchronizer {
  constructor({storageRoot, noteFiles, noteIndex, noteCreator, messageStore}) {
    this.storageRoot = storageRoot;
    this.noteFiles = noteFiles;
    this.noteIndex = noteIndex;
    this.noteCreator = noteCreator;
    this.messageStore = messageStore;
  }

  async synchronize(noteDocument) {
    const {note} = noteDocument;
    const status = await this.locateFile(note);
    const file = status === 'available' ? await this.readFile(note) : null;
    if (file && !noteDocument.hasUnsavedEdits) {
      this.noteIndex.recordRead(note, file);
      noteDocument.loadFile(file);
    }

    if (!noteDocument.needsSave) {
      return;
    }
    if (status === 'missing') {
      await this.writeEdits(noteDocument, null);
      // The note's directory may have been created again too.
      await this.noteIndex.scan();
    } else if (file && !noteDocument.conflictsWith(file.text)) {
      await this.writeEdits(noteDocument, file);
    } else {
      await this.writeConflictCopy(noteDocument, file);
    }
  }

  /** Resolves to the file's status, after following a move made elsewhere. */
  async locateFile(note) {
    const status = await this.storageRoot.getFileStatus(note.path);
    if (status !== 'missing') {
      return status;
    }
    // This rejects if the root is unreadable, so nothing is recreated then.
    await this.noteIndex.scan();
    return this.storageRoot.getFileStatus(note.path);
  }

  /** Resolves to null if the file has grown past the size limit. */
  readFile(note) {
    return this.noteFiles.read(note.path).catch(error => {
      if (error instanceof NoteSizeError) {
        return null;
      }
      throw error;
    });
  }

  /** `currentFile` is what the note's path holds now, or null if it is free. */
  async writeEdits(noteDocument, currentFile) {
    const {note, title: fieldText, isRenameRequested} = noteDocument;
    const title = noteDocument.resolvedTitle;
    const name = isRenameRequested
      ? await this.noteFiles.findFreeName({
          directoryPath: note.directoryPath,
          title,
          ownFileName: note.fileName,
        })
      : {title, fileName: note.fileName};

    const draft = noteDocument.createDraft(name.title);
    const text = joinNoteText(draft);
    let file = currentFile;
    if (text !== currentFile?.text) {
      file = await this.noteFiles.write(note.path, text);
      this.noteIndex.recordWrite(note, file);
    }
    noteDocument.markSaved(file, draft, name.title);

    if (name.fileName !== note.fileName) {
      const path = joinPath(note.directoryPath, name.fileName);
      await this.storageRoot.move(note.path, path);
      this.noteIndex.recordMove(note, path);
    }
    if (isRenameRequested) {
      noteDocument.markRenamed(fieldText);
    }
  }

  /** `outsideFile` is null if the outside version cannot be read here. */
  async writeConflictCopy(noteDocument, outsideFile) {
    const {note, resolvedTitle} = noteDocument;
    const copy = await this.noteCreator.createCopy(
      note,
      createConflictTitle(resolvedTitle),
      {header: noteDocument.saved.header, body: noteDocument.body},
    );
    if (outsideFile) {
      this.noteIndex.recordRead(note, outsideFile);
    }
    // New tab ids reload the editor, which would drop what was typed meanwhile.
    await noteDocument.flushEdits();
    this.noteIndex.retainedNotes.delete(note);
    this.noteIndex.retainedNotes.add(copy.note);
    noteDocument.continueInCopy(copy);
    this.messageStore.showToast(
      `“${note.title}” also changed elsewhere. Your version is “${copy.note.title}”.`,
    );
  }
}
