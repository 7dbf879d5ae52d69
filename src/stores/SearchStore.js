import {makeObservable, observableRef, reaction, runInAction} from 'mobx';
import {toPlainText} from '../formats/markdown/plain_text';
import {findExcerpt} from '../formats/search/excerpt';
import {createTermIndex, createTermMatcher} from '../formats/search/term_index';

const BATCH_DURATION_MS = 8;

/**
 * The search index of all notes, built in short batches. Its records are plain
 * objects: reading 5,000 observable notes would take longer than a frame.
 */
export class SearchStore {
  /** Maps a note to {text, termIndex, stopObserving}. */
  records = new Map();
  pendingNotes = new Set();
  isBatchScheduled = false;
  /** Increments whenever `records` has changed. */
  revision = 0;

  constructor({noteStore, mediaStore}) {
    this.noteStore = noteStore;
    this.mediaStore = mediaStore;
    makeObservable(this, {
      isBatchScheduled: observableRef,
      revision: observableRef,
    });
    reaction(
      () => noteStore.notes,
      notes => this.syncNotes(notes),
    );
  }

  get isComplete() {
    return this.noteStore.isIndexComplete && !this.isBatchScheduled;
  }

  /** Returns those of `notes` that contain every one of the folded `terms`. */
  filterNotes(notes, terms) {
    const records = this.getObservedRecords();
    return terms.reduce((candidates, term) => {
      const containsTerm = createTermMatcher(term);
      return candidates.filter(note => {
        const record = records.get(note);
        return record !== undefined && containsTerm(record.termIndex);
      });
    }, notes);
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

  /** Reads `revision`, so that the calling observer reruns after each batch. */
  getObservedRecords() {
    return this.revision > 0 ? this.records : new Map();
  }

  syncNotes(notes) {
    const currentNotes = new Set(notes);
    this.records.forEach((record, note) => {
      if (!currentNotes.has(note)) {
        record.stopObserving();
        this.records.delete(note);
      }
    });
    this.pendingNotes = new Set(
      notes.filter(
        note => this.pendingNotes.has(note) || !this.records.has(note),
      ),
    );
    this.scheduleBatch();
  }

  scheduleBatch() {
    if (!this.isBatchScheduled && this.pendingNotes.size > 0) {
      this.isBatchScheduled = true;
      setTimeout(() => runInAction(() => this.indexBatch()), 0);
    }
  }

  indexBatch() {
    const deadline = Date.now() + BATCH_DURATION_MS;
    for (const note of this.pendingNotes) {
      this.pendingNotes.delete(note);
      this.indexNote(note);
      if (Date.now() >= deadline) {
        break;
      }
    }
    this.revision += 1;
    this.isBatchScheduled = false;
    this.scheduleBatch();
  }

  indexNote(note) {
    const text = [toPlainText(note.body), ...this.getMediaNames(note)].join(
      '\n',
    );
    this.records.set(note, {
      text,
      termIndex: createTermIndex(`${note.title}\n${text}`),
      stopObserving:
        this.records.get(note)?.stopObserving ?? this.observeNote(note),
    });
  }

  /** Queues `note` after each change of its text, until the result is called. */
  observeNote(note) {
    return reaction(
      () => [note.title, note.body, this.getMediaNames(note)],
      () => {
        this.pendingNotes.add(note);
        this.scheduleBatch();
      },
    );
  }
}
