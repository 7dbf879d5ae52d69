import {joinNoteText} from '../formats/front_matter';
import {NoteSizeError, parseNoteContent} from '../formats/note_content';
import {appendToTitle} from '../formats/note_names';
import {joinPath} from '../utils/paths';

const CONFLICT_SUFFIX = ' (conflict)';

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
    const isUnchanged = file?.text === noteDocument.saved.text;
    const hasNothingToWrite =
      !noteDocument.hasUnsavedEdits &&
      !(isUnchanged && noteDocument.isRenameRequested);

    if (hasNothingToWrite) {
      noteDocument.isRenameRequested = false;
      if (file) {
        this.noteIndex.recordRead(note, file);
        noteDocument.loadFile(file);
      }
    } else if (status === 'missing') {
      await this.writeEdits(noteDocument, null);
      // The note's directory may have been created again too.
      await this.noteIndex.scan();
    } else if (isUnchanged || this.hasSameEdits(noteDocument, file)) {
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

  hasSameEdits(noteDocument, file) {
    return file?.text === joinNoteText(noteDocument.createDraft());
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
    const {note, resolvedTitle, saved, body} = noteDocument;
    const copy = await this.noteCreator.createNote({
      directoryPath: note.directoryPath,
      title: appendToTitle(resolvedTitle, CONFLICT_SUFFIX),
      header: saved.header,
      body,
      tabIds: parseNoteContent(body).tabIds,
    });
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

  /** Turns iCloud's conflict versions of `note` into conflict copies. */
  async copyConflictVersions(note) {
    const versions = await this.storageRoot.exportConflictVersions(note.path);
    const current = await this.noteFiles.read(note.path);
    const savedTexts = new Set([current.text]);
    this.noteIndex.recordRead(note, current);
    for (const version of versions) {
      if (!savedTexts.has(version.text)) {
        const content = parseNoteContent(version.text);
        const title = content.fields.title ?? note.title;
        const copy = await this.noteCreator.createNote({
          directoryPath: note.directoryPath,
          title: appendToTitle(title, CONFLICT_SUFFIX),
          header: content.header,
          body: content.body,
          tabIds: content.tabIds,
        });
        savedTexts.add(version.text);
        this.messageStore.showToast(
          `“${note.title}” changed on two devices. The other version is “${copy.note.title}”.`,
        );
      }
      await version.resolve();
    }
  }
}
