import {Emitter} from '../utils/emitter';
import {KeyedQueue} from '../utils/keyed_queue';
import {getParentPath, joinPath} from '../utils/paths';

/** The files under the current storage root, addressed by relative path. */
export class StorageRoot {
  queue = new KeyedQueue();
  beforeChangeEmitter = new Emitter();
  changeEmitter = new Emitter();

  constructor({fileSystem}) {
    this.fileSystem = fileSystem;
    this.rootPath = fileSystem.documentsPath;
  }

  /** `listener` is awaited before the root changes, to save pending edits. */
  onBeforeChange(listener) {
    return this.beforeChangeEmitter.subscribe(listener);
  }

  /** `listener` is awaited after the root has changed. */
  onChange(listener) {
    return this.changeEmitter.subscribe(listener);
  }

  /** Runs `task` after the earlier tasks queued under `key`. */
  runExclusive(key, task) {
    return this.queue.run(key, task);
  }

  getAbsolutePath(path) {
    return joinPath(this.rootPath, path);
  }

  /** Resolves to 'available', 'not-downloaded' or 'missing'. */
  async getFileStatus(path) {
    const exists = await this.fileSystem.exists(this.getAbsolutePath(path));
    return exists ? 'available' : 'missing';
  }

  /** Resolves once the file is on this device. */
  async download() {}

  getStat(path) {
    return this.fileSystem.getStat(this.getAbsolutePath(path));
  }

  /** Resolves to FileSystem's entries with `isDownloaded`, dotfiles included. */
  async listDirectory(path) {
    const absolutePath = this.getAbsolutePath(path);
    const entries = await this.fileSystem.listDirectory(absolutePath);
    return entries.map(entry => ({...entry, isDownloaded: true}));
  }

  readText(path) {
    return this.fileSystem.readText(this.getAbsolutePath(path));
  }

  /** Creates or replaces the file atomically, and creates its directory. */
  async writeText(path, text) {
    await this.makeDirectory(getParentPath(path));
    await this.fileSystem.writeText(this.getAbsolutePath(path), text);
  }

  makeDirectory(path) {
    return this.fileSystem.makeDirectory(this.getAbsolutePath(path));
  }

  /** Moves a file or directory. Rejects if `destinationPath` exists. */
  move(sourcePath, destinationPath) {
    return this.moveIn(this.getAbsolutePath(sourcePath), destinationPath);
  }

  /** Moves a file from outside the root. Rejects if `destinationPath` exists. */
  async moveIn(absoluteSourcePath, destinationPath) {
    await this.makeDirectory(getParentPath(destinationPath));
    await this.fileSystem.move(
      absoluteSourcePath,
      this.getAbsolutePath(destinationPath),
    );
  }

  remove(path) {
    return this.fileSystem.remove(this.getAbsolutePath(path));
  }
}
