import {Emitter} from '../utils/emitter';
import {KeyedQueue} from '../utils/keyed_queue';
import {getParentPath} from '../utils/paths';
import {ReadWriteLock} from '../utils/read_write_lock';

/**
 * The files under the current storage root, addressed by relative path. The
 * asynchronous methods wait for `ready`, and while the root is changing.
 */
export class StorageRoot {
  queue = new KeyedQueue();
  driverLock = new ReadWriteLock();
  beforeChangeEmitter = new Emitter();
  changeEmitter = new Emitter();
  renameEmitter = new Emitter();
  failureEmitter = new Emitter();

  constructor({localDriver}) {
    this.driver = localDriver;
    /** Resolves once `open` has set the root at launch. */
    this.ready = new Promise(resolve => {
      this.resolveReady = resolve;
    });
  }

  /** `listener` is awaited before the root changes, to save pending edits. */
  onBeforeChange(listener) {
    return this.beforeChangeEmitter.subscribe(listener);
  }

  /** `listener` is awaited after the root has changed. */
  onChange(listener) {
    return this.changeEmitter.subscribe(listener);
  }

  /**
   * `listener(oldPath, newPath)` is called when a move between roots gives a
   * file another relative path. File access is paused, so it must be synchronous.
   */
  onRename(listener) {
    return this.renameEmitter.subscribe(listener);
  }

  /** `listener` is called, and not awaited, when a file operation rejects. */
  onFailure(listener) {
    return this.failureEmitter.subscribe(listener);
  }

  get location() {
    return this.driver.location;
  }

  reportRename(oldPath, newPath) {
    this.renameEmitter.emit(oldPath, newPath);
  }

  open(driver) {
    this.driver = driver;
    this.resolveReady();
  }

  savePendingEdits() {
    return this.beforeChangeEmitter.emit();
  }

  /** Saves pending edits, then runs `moveFiles` with all other access paused. */
  async changeDriver(driver, moveFiles) {
    await this.savePendingEdits();
    try {
      await this.setDriver(driver, moveFiles);
    } finally {
      await this.changeEmitter.emit();
    }
  }

  /** Leaves a root that has vanished. Pending edits are saved to `driver`. */
  async replaceLostDriver(driver) {
    await this.setDriver(driver);
    await this.savePendingEdits();
    await this.changeEmitter.emit();
  }

  /**
   * Runs `task` after the earlier tasks queued under `key`. The root does not
   * change while it runs.
   */
  runExclusive(key, task) {
    return this.queue.run(key, () => this.driverLock.runShared(task));
  }

  getAbsolutePath(path) {
    return this.driver.getAbsolutePath(path);
  }

  /** Resolves to 'available', 'not-downloaded' or 'missing'. */
  getFileStatus(path) {
    return this.runOperation(driver => driver.getFileStatus(path));
  }

  /** Resolves once the file is on this device, or rejects with an AppError. */
  download(path) {
    return this.runOperation(driver => driver.download(path));
  }

  /** The `size` of an undownloaded file can be that of its placeholder. */
  getStat(path) {
    return this.runOperation(driver => driver.getStat(path));
  }

  /**
   * Resolves to FileSystem's entries with `isDownloaded` and `hasConflicts`,
   * dotfiles included. An undownloaded file has its real name.
   */
  listDirectory(path) {
    return this.runOperation(driver => driver.listDirectory(path));
  }

  /** Downloads the file first if necessary. */
  readText(path) {
    return this.runOperation(driver => driver.readText(path));
  }

  /** Creates or replaces the file atomically, and creates its directory. */
  writeText(path, text) {
    return this.runOperation(async driver => {
      await driver.makeDirectory(getParentPath(path));
      await driver.writeText(path, text);
    });
  }

  makeDirectory(path) {
    return this.runOperation(driver => driver.makeDirectory(path));
  }

  /** Moves a file or directory. Rejects if `destinationPath` exists. */
  move(sourcePath, destinationPath) {
    return this.runOperation(async driver => {
      await driver.download(sourcePath);
      await driver.makeDirectory(getParentPath(destinationPath));
      await driver.moveIn(driver.getAbsolutePath(sourcePath), destinationPath);
    });
  }

  /** Moves a file from outside the root. Rejects if `destinationPath` exists. */
  moveIn(absoluteSourcePath, destinationPath) {
    return this.runOperation(async driver => {
      await driver.makeDirectory(getParentPath(destinationPath));
      await driver.moveIn(absoluteSourcePath, destinationPath);
    });
  }

  /** Removes a file, or a directory with its contents, if it exists. */
  remove(path) {
    return this.runOperation(driver => driver.remove(path));
  }

  /**
   * Resolves to [{text, resolve()}], one for each of iCloud's conflict versions
   * of the file. `resolve` deletes the version, so save `text` first.
   */
  exportConflictVersions(path) {
    return this.runOperation(driver => driver.exportConflictVersions(path));
  }

  setDriver(driver, moveFiles) {
    return this.driverLock.runExclusive(() => {
      this.driver = driver;
      return moveFiles?.();
    });
  }

  async runOperation(operation) {
    await this.ready;
    try {
      return await this.driverLock.runShared(() => operation(this.driver));
    } catch (error) {
      this.failureEmitter.emit();
      throw error;
    }
  }
}
