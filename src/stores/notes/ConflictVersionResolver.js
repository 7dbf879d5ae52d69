import {parseNoteContent} from '../../formats/notes/note_content';
import {createConflictTitle} from '../../formats/notes/note_names';

/** Turns iCloud's conflict versions of notes into conflict copies. */
export class ConflictVersionResolver {
  /** Prevents a second copy of a version that iCloud failed to resolve. */
  copiedTexts = new Set();

  constructor({storageRoot, noteFiles, noteIndex, noteCreator, messageStore}) {
    this.storageRoot = storageRoot;
    this.noteFiles = noteFiles;
    this.noteIndex = noteIndex;
    this.noteCreator = noteCreator;
    this.messageStore = messageStore;
  }

  /**
   * Call it after a scan. Never rejects. An export can wait for the network, so
   * this has its own queue, and saves continue meanwhile.
   */
  resolveAll() {
    return this.storageRoot.runExclusive('conflict-versions', () =>
      this.resolveListedNotes(),
    );
  }

  async resolveListedNotes() {
    const conflictedNotes = this.noteIndex.listing.notes
      .filter(entry => entry.hasConflicts && entry.isDownloaded)
      .flatMap(({path}) =>
        this.noteIndex.notes.filter(note => note.path === path),
      );
    for (const note of conflictedNotes) {
      // iCloud keeps an unresolved version, so the next scan tries again.
      await this.resolveVersions(note).catch(() =>
        this.messageStore.showToast(
          `“${note.title}” has another version in iCloud. Riffleaf will try again to add it.`,
        ),
      );
    }
  }

  async resolveVersions(note) {
    const versions = await this.storageRoot.exportConflictVersions(note.path);
    const currentText = await this.storageRoot.readText(note.path);
    for (const {text, resolve} of versions) {
      if (text !== currentText && !this.copiedTexts.has(text)) {
        await this.copyVersion(note, parseNoteContent(text));
        this.copiedTexts.add(text);
      }
      await resolve();
      this.copiedTexts.delete(text);
    }
  }

  async copyVersion(note, content) {
    const title = createConflictTitle(content.fields.title ?? note.title);
    const copy = await this.noteFiles.runExclusive(() =>
      this.noteCreator.createCopy(note, title, content),
    );
    this.messageStore.showToast(
      `“${note.title}” changed on two devices. The other version is “${copy.note.title}”.`,
    );
  }
}
