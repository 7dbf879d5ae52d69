import {
  createAtom,
  makeObservable,
  observableRef,
  reaction,
  runInAction,
  when,
} from 'mobx';
import {toPlainText} from '../../formats/markdown/plain_text';
import {findExcerpt} from '../../formats/search/excerpt';
import {foldText} from '../../formats/search/folding';
import {InvertedIndex} from '../../formats/search/InvertedIndex';

const BATCH_DURATION_MS = 8;

/**
 * The search index of all notes, built in short batches. Its records are plain
 * objects: reading 5,000 observable notes would take longer than a frame.
 */
export class SearchStore {
  index = new InvertedIndex();
  /** Maps a note to {id, text, stopObserving}, with its id in `index`. */
  records = new Map();
  recordsAtom = createAtom('SearchStore.records');
  idsByNoteList = new WeakMap();
  pendingNotes = new Set();
  isBatchScheduled = false;

  constructor({noteStore, mediaStore}) {
    this.noteStore = noteStore;
    this.mediaStore = mediaStore;
    makeObservable(this, {
      isBatchScheduled: observableRef,
    });
    reaction(
      () => noteStore.noteSet,
      noteSet => this.syncNotes(noteSet),
    );
  }

  get isComplete() {
    return this.noteStore.isIndexComplete && !this.isBatchScheduled;
  }

  /** Returns those of `notes` that contain every one of the folded `terms`. */
  filterNotes(notes, terms) {
    if (terms.length === 0) {
      return notes;
    }
    const ids = this.getTextIds(notes);
    const matchCounts = this.index.countMatches(terms);
    const termCount = terms.length;
    return notes.filter((note, index) => matchCounts[ids[index]] === termCount);
  }

  /** Returns the line or media name of `note` that matches best, or null. */
  getExcerpt(note, terms) {
    return findExcerpt(this.getObservedRecords().get(note)?.text ?? '', terms);
  }

  /** Returns the recording labels and tab names of `note`. */
  getMediaNames(note) {
    return note.tokens
      .map(token => this.mediaStore.getMediaName(token))
      .filter(Boolean);
  }

  /** Caches the ids, since every keystroke searches the same array of notes. */
  getTextIds(notes) {
    const records = this.getObservedRecords();
    if (!this.idsByNoteList.has(notes)) {
      const ids = notes.map(note => records.get(note)?.id);
      this.idsByNoteList.set(notes, ids);
    }
    return this.idsByNoteList.get(notes);
  }

  /** Makes the calling observer rerun after each batch. */
  getObservedRecords() {
    this.recordsAtom.reportObserved();
    return this.records;
  }

  syncNotes(noteSet) {
    this.records.forEach((record, note) => {
      if (!noteSet.has(note)) {
        record.stopObserving();
        this.index.removeText(record.id);
        this.records.delete(note);
      }
    });
    this.pendingNotes = new Set(
      this.noteStore.notes.filter(
        note => this.pendingNotes.has(note) || !this.records.has(note),
      ),
    );
    this.scheduleBatch();
  }

  scheduleBatch() {
    if (!this.isBatchScheduled && this.pendingNotes.size > 0) {
      this.isBatchScheduled = true;
      const [nextNote] = this.pendingNotes;
      when(
        () => !this.isAwaitingRead(nextNote),
        () => setTimeout(() => runInAction(() => this.indexBatch()), 0),
      );
    }
  }

  /** Indexing such a note now would mean indexing it twice. */
  isAwaitingRead(note) {
    return (
      !note.isIndexed && note.isDownloaded && !this.noteStore.isIndexComplete
    );
  }

  indexBatch() {
    const deadline = Date.now() + BATCH_DURATION_MS;
    for (const note of this.pendingNotes) {
      if (Date.now() >= deadline || this.isAwaitingRead(note)) {
        break;
      }
      this.pendingNotes.delete(note);
      this.indexNote(note);
    }
    this.idsByNoteList = new WeakMap();
    this.recordsAtom.reportChanged();
    this.isBatchScheduled = false;
    this.scheduleBatch();
  }

  indexNote(note) {
    const previous = this.records.get(note);
    if (previous) {
      this.index.removeText(previous.id);
    }
    const lines = [toPlainText(note.body), ...this.getMediaNames(note)];
    const text = lines.join('\n');
    this.records.set(note, {
      id: this.index.addText(foldText(`${note.title}\n${text}`)),
      text,
      stopObserving: previous?.stopObserving ?? this.observeNote(note),
    });
  }

  /** Queues `note` after each change of its text, until the result is called. */
  observeNote(note) {
    return reaction(
      () => [note.title, note.body, this.getMediaNames(note)],
      // Indexing a long note after every autosave would delay typing.
      () =>
        when(
          () => !this.noteStore.isOpen(note),
          () => this.queueNote(note),
        ),
    );
  }

  queueNote(note) {
    if (this.records.has(note)) {
      this.pendingNotes.add(note);
      this.scheduleBatch();
    }
  }
}
