import {removeStaleFiles} from '../../storage/temporary_files';
import {MAX_DIRECTORY_DEPTH} from '../../storage/root_scan';
import {Emitter} from '../../utils/emitter';

/** Picks up what other apps and devices have changed under the root. */
export class RootRefresher {
  launchedAt = Date.now();
  rescanEmitter = new Emitter();
  reportedSkipMessage = null;

  constructor(collaborators) {
    this.storageRoot = collaborators.storageRoot;
    this.noteFiles = collaborators.noteFiles;
    this.noteIndex = collaborators.noteIndex;
    this.conflictResolver = collaborators.conflictResolver;
    this.openDocuments = collaborators.openDocuments;
    this.messageStore = collaborators.messageStore;
  }

  /** Never rejects: a failed scan sets the index's status to 'error'. */
  async rescan() {
    await this.noteFiles
      .runExclusive(() => this.scanAndCleanUp())
      .catch(() => {});
    await this.refreshDocuments();
    await this.rescanEmitter.emit();
    if (this.noteIndex.status === 'ready') {
      await this.conflictResolver.resolveAll();
    }
  }

  async scanAndCleanUp() {
    await this.noteIndex.scan();
    const {listing} = this.noteIndex;
    this.reportSkippedDirectories(listing);
    await removeStaleFiles(
      this.storageRoot,
      listing.temporaryFiles,
      this.launchedAt,
    );
  }

  async refreshDocuments() {
    for (const noteDocument of this.openDocuments.all) {
      try {
        await this.openDocuments.refreshDocument(noteDocument);
      } catch (error) {
        this.messageStore.showError(
          error,
          `Couldn’t check “${noteDocument.note.title}” for changes.`,
        );
      }
    }
  }

  reportSkippedDirectories({unreadablePaths, tooDeepPaths}) {
    let message = null;
    if (unreadablePaths.length > 0) {
      message = `Couldn’t read the folder “${unreadablePaths[0]}”.`;
    } else if (tooDeepPaths.length > 0) {
      message = `Folders more than ${MAX_DIRECTORY_DEPTH} levels deep aren’t shown.`;
    }
    if (message && message !== this.reportedSkipMessage) {
      this.messageStore.showToast(message);
    }
    this.reportedSkipMessage = message;
  }
}
