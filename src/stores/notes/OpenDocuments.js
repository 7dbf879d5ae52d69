import {action, makeObservable, observable} from 'mobx';
import {joinNoteText} from '../../formats/notes/front_matter';
import {appendToTitle} from '../../formats/notes/note_names';
import {getUserMessage, withUserMessage} from '../../utils/errors';
import {NoteDocument} from '../models/NoteDocument';

const SAVE_BANNER_KEY = 'note-save';

/**
 * Owns the NoteDocuments. One stays here while it has a holder, and after that
 * for as long as its text has not reached the disk.
 */
export class OpenDocuments {
  holderCounts = observable.map({}, {deep: false});
  saveErrors = new Map();

  constructor(collaborators) {
    this.storageRoot = collaborators.storageRoot;
    this.noteFiles = collaborators.noteFiles;
    this.noteIndex = collaborators.noteIndex;
    this.noteCreator = collaborators.noteCreator;
    this.synchronizer = collaborators.synchronizer;
    this.messageStore = collaborators.messageStore;
    makeObservable(this, {
      addHolder: action,
      closeDocument: action,
      releaseDocument: action,
    });
  }

  get all() {
    return [...this.holderCounts.keys()];
  }

  findDocument(note) {
    return this.all.find(noteDocument => noteDocument.note === note);
  }

  /** Returns the conflict copy in which the editor of `note` continues, or `note`. */
  getEditedNote(note) {
    const continuation = this.all.find(
      ({editor, previousNotes}) => editor && previousNotes.has(note),
    );
    return continuation?.note ?? note;
  }

  async openDocument(note) {
    // A download can take long, so it must not hold the queue.
    if (!this.findDocument(note)) {
      await this.storageRoot.download(note.path);
    }
    return this.noteFiles.runExclusive(async () => {
      const noteDocument =
        this.findDocument(note) ?? (await this.readDocument(note));
      this.addHolder(noteDocument);
      return noteDocument;
    });
  }

  addHolder(noteDocument) {
    const holderCount = this.holderCounts.get(noteDocument) ?? 0;
    this.holderCounts.set(noteDocument, holderCount + 1);
  }

  async readDocument(note) {
    this.noteIndex.assertListed(note);
    this.noteIndex.retainedNotes.add(note);
    try {
      await this.synchronizer.locateFile(note);
      this.noteIndex.assertListed(note);
      const file = await this.noteFiles.read(note.path);
      this.noteIndex.recordRead(note, file);
      return new NoteDocument({note, file, owner: this});
    } catch (error) {
      this.noteIndex.retainedNotes.delete(note);
      throw error;
    }
  }

  closeDocument(noteDocument) {
    const holderCount = this.holderCounts.get(noteDocument);
    if (holderCount > 0) {
      this.holderCounts.set(noteDocument, holderCount - 1);
    }
    return holderCount > 1 ? noteDocument.save() : noteDocument.commitTitle();
  }

  /** Resolves when every document has been saved or has failed to. */
  async saveAll() {
    await Promise.all(this.all.map(noteDocument => noteDocument.save()));
  }

  /** The Autosaver's task. It writes nothing unless there is an edit. */
  async saveDocument(noteDocument) {
    await noteDocument.flushEdits();
    if (noteDocument.needsSave) {
      await this.synchronizeDocument(noteDocument);
    }
  }

  /** Reloads the document, or keeps both versions, after an outside change. */
  async refreshDocument(noteDocument) {
    const isSaved = await noteDocument.save();
    if (isSaved && this.hasIndexedChange(noteDocument)) {
      await this.synchronizeDocument(noteDocument);
    }
  }

  hasIndexedChange({note, saved}) {
    return (
      this.noteIndex.indexer.isStale(note) ||
      note.title !== saved.title ||
      joinNoteText(note.content) !== saved.text
    );
  }

  synchronizeDocument(noteDocument) {
    return this.noteFiles.runExclusive(async () => {
      if (!noteDocument.isDeleted) {
        await this.synchronizer.synchronize(noteDocument);
      }
    });
  }

  handleSaveResult(noteDocument, error) {
    if (error && !noteDocument.isDeleted) {
      this.saveErrors.set(noteDocument, error);
    } else {
      this.saveErrors.delete(noteDocument);
      const isUnused = this.holderCounts.get(noteDocument) === 0;
      if (isUnused && !noteDocument.needsSave) {
        this.releaseDocument(noteDocument);
      }
    }
    this.updateBanner();
  }

  /** Drops the document of a deleted note, with its unsaved edits. */
  discardDocument(noteDocument) {
    noteDocument.isDeleted = true;
    this.releaseDocument(noteDocument);
    this.handleSaveResult(noteDocument, null);
  }

  releaseDocument(noteDocument) {
    this.holderCounts.delete(noteDocument);
    this.noteIndex.retainedNotes.delete(noteDocument.note);
  }

  updateBanner() {
    if (this.saveErrors.size === 0) {
      this.messageStore.clearBanner(SAVE_BANNER_KEY);
      return;
    }
    const [[noteDocument, error]] = this.saveErrors;
    const subject =
      this.saveErrors.size === 1
        ? `“${noteDocument.resolvedTitle}”`
        : `${this.saveErrors.size} notes`;
    const detail = getUserMessage(
      error,
      'Keep Riffleaf open while it retries.',
    );
    this.messageStore.setBanner(SAVE_BANNER_KEY, {
      text: `Couldn’t save ${subject}. ${detail}`,
      actions: [{label: 'Try again', onPress: () => this.saveAll()}],
      isDismissible: false,
    });
  }

  async createEditableCopy({note, saved, body}) {
    const copy = await withUserMessage(
      this.noteFiles.runExclusive(() =>
        this.noteCreator.createCopy(
          note,
          appendToTitle(note.title, ' (copy)'),
          {header: saved.header, body},
        ),
      ),
      'Couldn’t make a copy of this note.',
    );
    return copy.note;
  }
}
