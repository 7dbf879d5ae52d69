import {makeObservable, observableRef, runInAction} from 'mobx';
import {BATCH_SIZE, yieldToEventLoop} from '../../utils/batches';

/** Reads the content of notes in batches, and lets input run between them. */
export class NoteIndexer {
  pendingNotes = new Set();
  priorityNotes = new Set();
  isRunning = false;
  /** The downloaded notes whose last read failed. */
  failedNotes = new Set();
  isIdle = true;

  constructor({noteFiles}) {
    this.noteFiles = noteFiles;
    makeObservable(this, {isIdle: observableRef});
  }

  /** Whether the note's content may differ from its file. */
  isStale(note) {
    return this.pendingNotes.has(note) || this.failedNotes.has(note);
  }

  /** Replaces the queue with `notes`, in reading order. Call it in an action. */
  setPendingNotes(notes) {
    this.pendingNotes = new Set(notes);
    this.priorityNotes.clear();
    this.failedNotes.clear();
    this.isIdle = notes.length === 0;
  }

  prioritize(notes) {
    this.priorityNotes = new Set(
      notes.filter(note => this.pendingNotes.has(note)),
    );
  }

  /** Removes `note` from the queue, because it was read, written or deleted. */
  dequeue(note) {
    this.pendingNotes.delete(note);
    this.priorityNotes.delete(note);
    this.failedNotes.delete(note);
  }

  async readRemainingBatches() {
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    while (!this.isIdle) {
      await yieldToEventLoop();
      await this.readBatch();
    }
    this.isRunning = false;
  }

  selectBatch() {
    const batch = new Set([...this.priorityNotes].slice(0, BATCH_SIZE));
    for (const note of this.pendingNotes) {
      if (batch.size === BATCH_SIZE) {
        break;
      }
      batch.add(note);
    }
    return [...batch];
  }

  async readBatch() {
    const notes = this.selectBatch();
    const entries = notes.map(note => note.entry);
    const contents = await Promise.all(
      entries.map(entry => this.noteFiles.readContent(entry).catch(() => null)),
    );
    runInAction(() => {
      notes.forEach((note, index) => {
        // A note that was saved, moved or rescanned meanwhile has a new entry.
        if (note.entry === entries[index] && this.pendingNotes.has(note)) {
          this.applyContent(note, contents[index]);
        }
      });
      this.isIdle = this.pendingNotes.size === 0;
    });
  }

  applyContent(note, content) {
    this.dequeue(note);
    if (content) {
      note.setContent(content);
    } else {
      this.failedNotes.add(note);
    }
  }
}
