import {planMove} from './move_plan';

const DOWNLOAD_BATCH_SIZE = 8;

/**
 * Moves every file from the `source` driver to the `destination` driver. Each
 * step is one rename or the removal of an exact duplicate, so a move that was
 * interrupted resumes by running again. No file's content changes.
 *
 * `onProgress` receives {phase: 'download' | 'move', doneCount, totalCount}.
 */
export class RootMover {
  /** How many files differed from one of the same name, and were both kept. */
  collisionCounts = {notes: 0, media: 0};

  constructor({source, destination, fileSystem, container, onProgress}) {
    this.source = source;
    this.destination = destination;
    this.fileSystem = fileSystem;
    this.container = container;
    this.onProgress = onProgress;
  }

  /** Downloads the files to move, and those that they must be compared with. */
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
      await Promise.all(batch.map(step => this.downloadStepFiles(step)));
    }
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
      await this.removeIfEmpty(sourcePath);
    }
  }

  async downloadStepFiles({sourcePath, destinationPath}) {
    await this.source.download(sourcePath);
    await this.destination.download(destinationPath);
  }

  async moveFile(step) {
    // iCloud can have evicted or updated a file since downloadFiles.
    await this.downloadStepFiles(step);
    if (step.entry.hasConflicts) {
      await this.moveConflictVersions(step);
    }
    const sourcePath = this.source.getAbsolutePath(step.sourcePath);
    const existingPath = this.destination.getAbsolutePath(step.destinationPath);
    if (!step.existingEntry) {
      await this.container.move(sourcePath, existingPath);
    } else if (await this.haveEqualContent(sourcePath, existingPath)) {
      await this.source.remove(step.sourcePath);
    } else if (
      step.isMedia &&
      step.entry.modifiedAt > step.existingEntry.modifiedAt
    ) {
      // Token markers name the file, so the newer version keeps that name.
      await this.moveToAlternativePath(existingPath, step);
      await this.container.move(sourcePath, existingPath);
    } else {
      await this.moveToAlternativePath(sourcePath, step);
    }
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
    await this.container.move(
      absolutePath,
      this.destination.getAbsolutePath(step.reserveAlternativePath()),
    );
    this.collisionCounts[step.isMedia ? 'media' : 'notes'] += 1;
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
