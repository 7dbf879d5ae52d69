import {AppError} from '../../utils/errors';
import {ICloudDriver} from './ICloudDriver';
import {LocalDriver} from './LocalDriver';
import {listMovableFiles} from './move_plan';
import {RootMover} from './RootMover';

// The Files app hides a directory that has no entry at all.
const MARKER_FILE_PATH = '.riffleaf';

/** The two storage locations, 'local' and 'icloud', whichever is in effect. */
export class StorageLocations {
  constructor({fileSystem, container}) {
    this.fileSystem = fileSystem;
    this.container = container;
    this.localDriver = new LocalDriver({fileSystem});
    this.isICloudSupported = container.isSupported;
  }

  isICloudAvailable() {
    return this.container.isAvailable();
  }

  /** Rejects with an AppError if `location` is unavailable. */
  async getDriver(location) {
    if (location === 'local') {
      return this.localDriver;
    }
    const {fileSystem, container} = this;
    const rootPath = await container.getRootPath();
    if (rootPath === null) {
      throw new AppError(
        'containerPath resolved to null',
        'iCloud isn’t available. Check iCloud Drive in the Settings app.',
      );
    }
    return new ICloudDriver({fileSystem, container, rootPath});
  }

  /** Resolves to the entries of the files that a move would take. */
  async listFiles(location) {
    return listMovableFiles(await this.getDriver(location));
  }

  /** Resolves to a mover from the other location to `location`. */
  async createMover(location, {onProgress, onRename}) {
    return new RootMover({
      source: await this.getDriver(location === 'local' ? 'icloud' : 'local'),
      destination: await this.getDriver(location),
      fileSystem: this.fileSystem,
      container: this.container,
      onProgress,
      onRename,
    });
  }

  /** Makes the local root appear in the iOS Files app while it is empty. */
  async writeMarkerFile() {
    const {localDriver} = this;
    if (
      this.isICloudSupported &&
      (await localDriver.getFileStatus(MARKER_FILE_PATH)) === 'missing'
    ) {
      await localDriver.writeText(MARKER_FILE_PATH, '');
    }
  }
}
