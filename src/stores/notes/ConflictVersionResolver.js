import {parseNoteContent} from '../../formats/note_content';
import {createConflictTitle} from '../../formats/note_names';

/** Turns iCloud's conflict versions of notes into conflict copies. */
export class ConflictVersionResolver {
  /** Prevents a second copy of a version that iCloud failed to resolve. */
  copiedTexts = new Set();

  constructor({storageRoot, noteIndex, noteCreator, messageStore}) {
    this.storageRoot = storageRoot;
    this.noteIndex = noteIndex;
    this.noteCreator = noteCreator;
    this.messageStore = messageStore;
  }

  /** Call it after a scan, inside NoteFiles.runExclusive. Never rejects. */
  async resolveAll() {
    const entries = this.noteIndex.listing.notes.filter(
      entry => entry.hasConflicts && entry.isDownloaded,
    );
    for (const {path} of entries) {
      const note = this.noteIndex.notes.find(each => each.path === path);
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
    const copy = await this.noteCreator.createCopy(note, title, content);
    this.messageStore.showToast(
      `“${note.title}” changed on two devices. The other version is “${copy.note.title}”.`,
    );
  }
}
