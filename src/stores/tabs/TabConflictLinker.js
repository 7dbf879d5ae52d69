import {KeyedQueue} from '../../utils/keyed_queue';

const BANNER_KEY = 'tab-conflict';
const CONFLICT_MESSAGE = 'A tab’s file changed outside Riffleaf.';

/** Puts the conflict copy of a tab into a note, right after the original. */
export class TabConflictLinker {
  queue = new KeyedQueue();

  constructor({noteStore, mediaStore, messageStore}) {
    this.noteStore = noteStore;
    this.mediaStore = mediaStore;
    this.messageStore = messageStore;
  }

  /**
   * Works in the background, because it can wait for the note scan, which in
   * turn waits for tabs to save. `note` is the preferred note, if any.
   */
  linkCopy({originalId, copyId, note}) {
    const token = {type: 'tab', id: copyId};
    this.mediaStore.registerMedia(token);
    this.queue.run('link', async () => {
      const linkedNote = await this.insertToken(token, originalId, note).catch(
        () => null,
      );
      this.messageStore.setBanner(BANNER_KEY, {
        text: linkedNote
          ? `${CONFLICT_MESSAGE} Both versions are now in “${linkedNote.title}”.`
          : `${CONFLICT_MESSAGE} The second version is in Settings, under “Unused recordings and tabs”.`,
        isDismissible: true,
      });
    });
  }

  waitUntilIdle() {
    return this.queue.waitUntilIdle();
  }

  /** Resolves to the note that received `token`, or undefined if there is none. */
  async insertToken(token, originalId, preferredNote) {
    const note = preferredNote ?? (await this.findNote(originalId));
    if (note) {
      const afterToken = {type: 'tab', id: originalId};
      await this.noteStore.addToken(note, token, {afterToken});
    }
    return note;
  }

  async findNote(tabId) {
    await this.noteStore.waitForIndex();
    return this.noteStore.notes.find(note => note.tabIds.includes(tabId));
  }
}
