import {joinNoteText, setHeaderFields} from '../../formats/notes/front_matter';
import {appendToTitle, isNoteFileName} from '../../formats/notes/note_names';
import {getBaseName} from '../../utils/paths';
import {NoteFiles} from '../NoteFiles';
import {planMove} from './move_plan';

const DOWNLOAD_BATCH_SIZE = 8;

/**
 * Moves every file from the `source` driver to the `destination` driver. Each
 * step is one rename or the removal of an exact duplicate, so a move that was
 * interrupted resumes by running again.
 *
 * `onProgress` receives {phase: 'download' | 'move', doneCount, totalCount}.
 * `onRename` receives both relative paths of a file whose path changes.
 */
export class RootMover {
  /** How many files differed from one of the same name, and were both kept. */
  collisionCounts = {notes: 0, media: 0};
  isCanceled = false;
  cancellation = new Promise(resolve => {
    this.resolveCancellation = resolve;
  });

  constructor({
    source,
    destination,
    fileSystem,
    container,
    onProgress,
    onRename,
  }) {
    this.source = source;
    this.destination = destination;
    this.fileSystem = fileSystem;
    this.container = container;
    this.onProgress = onProgress;
    this.onRename = onRename;
  }

  /**
   * Downloads the files to move, and those that they must be compared with.
   * Resolves to false if cancelDownloads is called first.
   */
  async downloadFiles() {
    const {files} = await planMove(this.source, this.destination);
    const steps = files.filter(
      ({entry, existingEntry}) =>
        !entry.isDownloaded || existingEntry?.isDownloaded === false,
    );
    const totalCount = steps.length;
    for (let index = 0; index < totalCount; index += DOWNLOAD_BATCH_SIZE) {
      this.onProgress({phase: 'download', doneCount: index, totalCount});
      const batch = steps.slice(index, index + DOWNLOAD_BATCH_SIZE);
      const downloads = batch.map(step => this.downloadStepFiles(step));
      await Promise.race([Promise.all(downloads), this.cancellation]);
      if (this.isCanceled) {
        return false;
      }
    }
    return true;
  }

  cancelDownloads() {
    this.isCanceled = true;
    this.resolveCancellation();
  }

  async moveFiles() {
    const {directories, files} = await planMove(this.source, this.destination);
    for (const {destinationPath} of directories) {
      await this.destination.makeDirectory(destinationPath);
    }
    const totalCount = files.length;
    for (const [index, step] of files.entries()) {
      this.onProgress({phase: 'move', doneCount: index, totalCount});
      await this.moveFile(step);
    }
    for (const {sourcePath} of directories.reverse()) {
      // The files have arrived, and iOS can refuse to remove its Documents/Inbox.
      await this.removeIfEmpty(sourcePath).catch(() => {});
    }
  }

  async downloadStepFiles({sourcePath, destinationPath}) {
    await this.source.download(sourcePath);
    await this.destination.download(destinationPath);
  }

  async moveFile(step) {
    // iCloud can have evicted a file since downloadFiles.
    await this.downloadStepFiles(step);
    if (step.entry.hasConflicts) {
      await this.moveConflictVersions(step);
    }
    const path = await this.mergeFile(step);
    if (path !== step.sourcePath) {
      this.onRename(step.sourcePath, path);
    }
  }

  /** Resolves to the path in the destination that has the file's content. */
  async mergeFile(step) {
    const {entry, existingEntry, isMedia} = step;
    const sourcePath = this.source.getAbsolutePath(step.sourcePath);
    const targetPath = this.destination.getAbsolutePath(step.destinationPath);
    if (!existingEntry) {
      await this.container.move(sourcePath, targetPath);
    } else if (await this.haveEqualContent(sourcePath, targetPath)) {
      await this.source.remove(step.sourcePath);
    } else if (isMedia && entry.modifiedAt > existingEntry.modifiedAt) {
      // Token markers name the file, so the newer version keeps that name.
      await this.moveToAlternativePath(targetPath, step);
      await this.container.move(sourcePath, targetPath);
    } else {
      return this.moveToAlternativePath(sourcePath, step);
    }
    return step.destinationPath;
  }

  // A file's conflict versions would be discarded when it leaves iCloud.
  async moveConflictVersions(step) {
    const versions = await this.container.exportConflictVersions(
      this.source.getAbsolutePath(step.sourcePath),
    );
    for (const {copyPath, resolve} of versions) {
      await this.moveToAlternativePath(copyPath, step);
      await resolve();
    }
  }

  async moveToAlternativePath(absolutePath, step) {
    const {path, number} = step.reserveAlternative();
    await this.container.move(
      absolutePath,
      this.destination.getAbsolutePath(path),
    );
    if (number) {
      // The file has arrived whole. A failure only leaves two equal titles.
      await this.numberNoteTitle(path, number).catch(() => {});
    }
    if (!step.isMedia) {
      this.collisionCounts.notes += 1;
    } else if (!number) {
      this.collisionCounts.media += 1;
    }
    return path;
  }

  /** A note with no title in its front matter already shows its file name. */
  async numberNoteTitle(path, number) {
    if (!isNoteFileName(getBaseName(path))) {
      return;
    }
    const noteFiles = new NoteFiles({storageRoot: this.destination});
    const {content, isUtf8, modifiedAt} = await noteFiles.read(path);
    if (isUtf8 && content.fields.title) {
      const title = appendToTitle(content.fields.title, ` ${number}`);
      const header = setHeaderFields(content, {title});
      await noteFiles.write(path, joinNoteText({...content, header}));
      await this.fileSystem.setModifiedAt(
        this.destination.getAbsolutePath(path),
        modifiedAt,
      );
    }
  }

  async haveEqualContent(firstPath, secondPath) {
    const firstHash = await this.fileSystem.getHash(firstPath);
    return firstHash === (await this.fileSystem.getHash(secondPath));
  }

  async removeIfEmpty(directoryPath) {
    const entries = await this.source.listDirectory(directoryPath);
    if (entries.every(({name}) => name === '.DS_Store')) {
      await this.source.remove(directoryPath);
    }
  }
}
