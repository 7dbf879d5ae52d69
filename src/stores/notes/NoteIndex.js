import {
  action,
  computed,
  createAtom,
  makeObservable,
  observableRef,
  runInAction,
  when,
} from 'mobx';
import {scanRoot} from '../../storage/root_scan';
import {AppError} from '../../utils/errors';
import {Note} from '../models/Note';
import {findMovedNotes} from './moved_notes';
import {NoteIndexer} from './NoteIndexer';

function hasFileChanged(previousEntry, entry) {
  return (
    previousEntry.modifiedAt !== entry.modifiedAt ||
    previousEntry.size !== entry.size ||
    previousEntry.isDownloaded !== entry.isDownloaded
  );
}

/**
 * What the app knows of the files under the root. Every method that changes it
 * must be called inside NoteFiles.runExclusive.
 */
export class NoteIndex {
  status = 'loading';
  /** Newest first. */
  notes = [];
  /** The same notes, for observers that must not rerun when a save reorders them. */
  noteSet = new Set();
  /** The result of the last successful scanRoot. */
  listing = null;
  /** The open notes, which keep their identity while their file is away. */
  retainedNotes = new Set();
  locationAtom = createAtom('NoteIndex.locations');

  constructor({storageRoot, noteFiles, mediaIndex}) {
    this.mediaIndex = mediaIndex;
    this.storageRoot = storageRoot;
    this.noteFiles = noteFiles;
    this.indexer = new NoteIndexer({noteFiles});
    makeObservable(this, {
      status: observableRef,
      notes: observableRef,
      noteSet: observableRef,
      listing: observableRef,
      isEveryNoteRead: computed,
      reconcileEntries: action,
      publishScan: action,
      recordRead: action,
      recordWrite: action,
      recordMove: action,
      recordDirectoryMove: action,
      recordRemoval: action,
    });
  }

  get isComplete() {
    return this.status === 'ready' && this.indexer.isIdle;
  }

  /** Whether the content of every note under the root is known. */
  get isEveryNoteRead() {
    return (
      this.isComplete &&
      this.listing.unreadablePaths.length === 0 &&
      this.listing.tooDeepPaths.length === 0 &&
      this.notes.every(
        note =>
          note.isDownloaded && note.isIndexed && !this.indexer.isStale(note),
      )
    );
  }

  /** Throws for a deleted note, whose path may belong to another one by now. */
  assertListed(note) {
    if (!this.noteSet.has(note)) {
      throw new AppError(
        `no note at path ${note.path}`,
        'This note was moved or deleted.',
      );
    }
  }

  /** Resolves when indexing has finished or the scan has failed. */
  async waitUntilComplete() {
    await when(() => this.isComplete || this.status === 'error');
  }

  /** Lists the root and reads the first batch of new and changed notes. */
  async scan() {
    let listing;
    try {
      listing = await scanRoot(this.storageRoot);
    } catch (error) {
      runInAction(() => {
        this.status = 'error';
      });
      throw error;
    }
    await this.followMovedNotes(listing.notes);
    const notes = this.reconcileEntries(listing.notes);
    // Reading first keeps the top rows from showing file names as titles.
    await this.indexer.readBatch();
    this.publishScan(listing, notes);
    this.indexer.readRemainingBatches();
    this.waitUntilComplete().then(() => this.mediaIndex.readPendingNames());
  }

  /** Repoints each open note whose file is gone, if one new path has its id. */
  async followMovedNotes(entries) {
    if (this.retainedNotes.size === 0) {
      return;
    }
    const listedPaths = new Set(entries.map(entry => entry.path));
    const missingNotes = [...this.retainedNotes].filter(
      note => !listedPaths.has(note.path),
    );
    if (missingNotes.length === 0) {
      return;
    }

    const knownNotes = this.getNotesByPath();
    const newPaths = await findMovedNotes(
      missingNotes,
      entries.filter(entry => !knownNotes.has(entry.path)),
      this.noteFiles,
    );
    newPaths.forEach((path, note) => this.recordMove(note, path));
  }

  getNotesByPath() {
    const notes = [...this.notes, ...this.retainedNotes];
    return new Map(notes.map(note => [note.path, note]));
  }

  /** Returns the notes of `entries`, newest first, and queues the stale ones. */
  reconcileEntries(entries) {
    const knownNotes = this.getNotesByPath();
    const staleNotes = [];
    entries.sort((first, second) => second.modifiedAt - first.modifiedAt);
    const notes = entries.map(entry => {
      const knownNote = knownNotes.get(entry.path);
      const note = knownNote ?? new Note(entry, this.locationAtom);
      const hasChanged = knownNote && hasFileChanged(note.entry, entry);
      if (hasChanged) {
        note.updateEntry(entry);
      }
      const isStale = !knownNote || hasChanged || this.indexer.isStale(note);
      if (isStale && entry.isDownloaded) {
        staleNotes.push(note);
      }
      return note;
    });
    this.indexer.setPendingNotes(staleNotes);
    return notes;
  }

  setNotes(notes) {
    this.notes = notes;
    this.noteSet = new Set(notes);
  }

  publishScan(listing, notes) {
    const isOrderUnchanged =
      notes.length === this.notes.length &&
      notes.every((note, index) => note === this.notes[index]);
    if (!isOrderUnchanged) {
      this.setNotes(notes);
    }
    this.listing = listing;
    this.mediaIndex.applyEntries(listing.mediaFiles);
    this.status = 'ready';
  }

  /** Records the result of NoteFiles.read. The next scan updates the times. */
  recordRead(note, {content}) {
    if (!note.isDownloaded) {
      note.updateEntry({isDownloaded: true});
    }
    note.setContent(content);
    this.indexer.dequeue(note);
  }

  /** Records the result of NoteFiles.write, and moves `note` to the front. */
  recordWrite(note, file) {
    note.updateEntry({size: file.size, modifiedAt: file.modifiedAt});
    this.recordRead(note, file);
    if (!this.noteSet.has(note)) {
      this.setNotes([note, ...this.notes]);
    } else if (this.notes[0] !== note) {
      this.notes = [note, ...this.notes.filter(other => other !== note)];
    }
  }

  /** Adds the note for a file that NoteFiles.write created at `path`. */
  recordCreation(path, file) {
    const note = new Note(
      {path, createdAt: file.modifiedAt},
      this.locationAtom,
    );
    runInAction(() => {
      this.removeNoteAtPath(path);
      this.recordWrite(note, file);
    });
    return note;
  }

  recordMove(note, path) {
    this.removeNoteAtPath(path);
    note.updateEntry({path});
  }

  /** Keeps an open note on its file when a move between roots changes its path. */
  followRename(oldPath, newPath) {
    const note = [...this.retainedNotes].find(({path}) => path === oldPath);
    if (note) {
      this.recordMove(note, newPath);
    }
  }

  recordDirectoryMove(sourcePath, destinationPath) {
    for (const note of new Set([...this.notes, ...this.retainedNotes])) {
      if (note.path.startsWith(`${sourcePath}/`)) {
        const path = destinationPath + note.path.slice(sourcePath.length);
        note.updateEntry({path});
      }
    }
  }

  recordRemoval(note) {
    this.setNotes(this.notes.filter(other => other !== note));
    this.indexer.dequeue(note);
  }

  // A path that the app found free can still have a note from the last scan.
  removeNoteAtPath(path) {
    const staleNote = this.notes.find(note => note.path === path);
    if (staleNote) {
      this.recordRemoval(staleNote);
    }
  }
}
