import {compareShallow, computed, makeObservable} from 'mobx';
import {MEDIA_DIRECTORY} from '../../formats/media_paths';
import {formatTokenMarker, isSameToken} from '../../formats/tokens';
import {Emitter} from '../../utils/emitter';
import {AppError, withUserMessage} from '../../utils/errors';

/** `holders` are notes or documents. */
function excludeUsedTokens(tokens, holders) {
  const usedMarkers = new Set(
    holders.flatMap(holder => holder.tokens.map(formatTokenMarker)),
  );
  return tokens.filter(token => !usedMarkers.has(formatTokenMarker(token)));
}

/** Which notes use which recordings and tabs, and their deletion. */
export class MediaStore {
  beforeDeleteEmitter = new Emitter();
  deleteEmitter = new Emitter();

  constructor({
    noteFiles,
    mediaFiles,
    noteIndex,
    mediaIndex,
    openDocuments,
    locationStore,
  }) {
    this.locationStore = locationStore;
    this.noteFiles = noteFiles;
    this.mediaFiles = mediaFiles;
    this.noteIndex = noteIndex;
    this.mediaIndex = mediaIndex;
    this.openDocuments = openDocuments;
    makeObservable(this, {
      tokensUnusedOnDisk: computed,
      orphanTokens: computed({equals: compareShallow}),
    });
  }

  /** The media that no note references, or null while any note is unread. */
  get orphanTokens() {
    return this.noteIndex.isEveryNoteRead && !this.isMoveUnfinished
      ? excludeUsedTokens(this.tokensUnusedOnDisk, this.openDocuments.all)
      : null;
  }

  /** Media moves first, so the notes that use it may still be in the other root. */
  get isMoveUnfinished() {
    return ['move-incomplete', 'resuming'].includes(this.locationStore.status);
  }

  // A separate computed, so that typing does not walk every note.
  get tokensUnusedOnDisk() {
    const tokens = [...this.mediaIndex.tokens.values()];
    return excludeUsedTokens(tokens, this.noteIndex.notes);
  }

  /** `listener(token)` is awaited before the files of `token` are deleted. */
  onBeforeDelete(listener) {
    return this.beforeDeleteEmitter.subscribe(listener);
  }

  onDelete(listener) {
    return this.deleteEmitter.subscribe(listener);
  }

  /** Call it after creating the file of `token`. */
  registerMedia(token) {
    this.mediaIndex.add(token);
  }

  /** Returns the recording's label or the tab's name, or ''. */
  getMediaName(token) {
    return this.mediaIndex.getName(token);
  }

  setMediaName(token, name) {
    this.mediaIndex.setName(token, name);
  }

  /**
   * Runs `task` apart from every deletion, and on one root. An import needs this,
   * because it can reuse a recording that no note references yet.
   */
  runExclusive(task) {
    return this.mediaFiles.runExclusive(task);
  }

  /**
   * Deletes the files of `token` unless a note other than `ignoredNote` uses it.
   * Resolves to {isDeleted, referencingNotes}.
   */
  deleteMedia(token, {ignoredNote} = {}) {
    const ignoredDocument = this.openDocuments.findDocument(ignoredNote);
    return this.runExclusive(async () => {
      await this.refreshReferences();
      // After a conflict, the edit that removed the token is in the copy.
      const editedNote = ignoredDocument?.note ?? ignoredNote;
      const referencingNotes = this.findReferencingNotes(token).filter(
        note => note !== editedNote,
      );
      const isDeleted = referencingNotes.length === 0;
      if (isDeleted) {
        await this.removeFiles(token);
      }
      return {isDeleted, referencingNotes};
    });
  }

  /** Deletes those of `tokens` that no note uses. Resolves to how many remain. */
  async deleteUnreferencedMedia(tokens) {
    if (tokens.length === 0) {
      return 0;
    }
    return this.runExclusive(async () => {
      await this.refreshReferences();
      const unusedTokens = tokens.filter(
        token => this.findReferencingNotes(token).length === 0,
      );
      for (const token of unusedTokens) {
        await this.removeFiles(token);
      }
      return tokens.length - unusedTokens.length;
    });
  }

  /** Saves and rescans, and rejects if a note on this device cannot be checked. */
  async refreshReferences() {
    await this.openDocuments.saveAll();
    await this.noteFiles
      .runExclusive(() => this.noteIndex.scan())
      .catch(() => {});
    await this.noteIndex.waitUntilComplete();

    if (this.isMoveUnfinished) {
      throw new AppError(
        'media references are unknown during a move between roots',
        'Your files haven’t finished moving, so no recording or tab was deleted.',
      );
    }
    const {status, listing, indexer} = this.noteIndex;
    // A file over the size limit never becomes readable, so it cannot block.
    const hasUncheckedNotes =
      status === 'error' ||
      listing.unreadablePaths.some(path => path !== MEDIA_DIRECTORY) ||
      [...indexer.failedNotes].some(note => !note.isOversized);
    if (hasUncheckedNotes) {
      throw new AppError(
        'media references are unknown because a note is unreadable',
        'Some notes couldn’t be read, so no recording or tab was deleted.',
      );
    }
  }

  findReferencingNotes(token) {
    const hasToken = ({tokens}) =>
      tokens.some(each => isSameToken(each, token));
    return [
      ...new Set([
        ...this.noteIndex.notes.filter(hasToken),
        ...this.openDocuments.all.filter(hasToken).map(({note}) => note),
      ]),
    ];
  }

  async removeFiles(token) {
    await this.beforeDeleteEmitter.emit(token);
    await withUserMessage(
      this.noteFiles.runExclusive(() => this.mediaFiles.remove(token)),
      `Couldn’t delete the ${token.type === 'audio' ? 'recording' : 'tab'}.`,
    );
    this.mediaIndex.remove(token);
    await this.deleteEmitter.emit(token);
  }
}
