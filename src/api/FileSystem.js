import {fromByteArray, toByteArray} from 'base64-js';
import {createId} from '../utils/ids';
import {getParentPath, joinPath, toFileUrl} from '../utils/paths';

function toEntry(item) {
  const modifiedAt = item.mtime?.getTime() ?? 0;
  return {
    isDirectory: item.isDirectory(),
    size: item.size,
    modifiedAt,
    createdAt: item.ctime?.getTime() ?? modifiedAt,
  };
}

/**
 * The file system library, with the same behaviour on both platforms. Paths are
 * absolute, and times are milliseconds since the epoch.
 */
export class FileSystem {
  constructor({fs, platform}) {
    this.fs = fs;
    this.platform = platform;
    this.documentsPath = fs.DocumentDirectoryPath;
    this.cachePath = fs.CachesDirectoryPath;
  }

  exists(path) {
    return this.fs.exists(path);
  }

  /**
   * Resolves to {isDirectory, size, modifiedAt, createdAt}. On Android
   * `modifiedAt` has whole seconds here and milliseconds in listDirectory.
   */
  async getStat(path) {
    return toEntry(await this.fs.stat(path));
  }

  /** Resolves to one stat per child, each with its `name`. */
  async listDirectory(path) {
    const items = await this.fs.readDir(path);
    return items.map(item => ({name: item.name, ...toEntry(item)}));
  }

  readText(path) {
    return this.fs.readFile(this.toStreamPath(path), 'utf8');
  }

  /** `position` must be inside the file: Android rejects a read at its end. */
  async readBytes(path, position, length) {
    // iOS treats length 0 as "to the end of the file".
    if (length === 0) {
      return new Uint8Array(0);
    }
    const streamPath = this.toStreamPath(path);
    return toByteArray(
      await this.fs.read(streamPath, length, position, 'base64'),
    );
  }

  /** Resolves to {size, readBytes(position, length)}, for a parser that seeks. */
  async createReader(path) {
    const {size} = await this.getStat(path);
    return {
      size,
      readBytes: (position, length) => this.readBytes(path, position, length),
    };
  }

  /** Creates or replaces the file atomically. */
  async writeText(path, text) {
    if (this.platform === 'ios') {
      await this.fs.writeFile(path, text, 'utf8');
      return;
    }
    // Android's writeFile truncates in place, so write to temporaryPath and rename.
    const temporaryPath = joinPath(getParentPath(path), `.${createId()}.tmp`);
    try {
      await this.fs.writeFile(this.toStreamPath(temporaryPath), text, 'utf8');
      await this.fs.moveFile(temporaryPath, path);
    } catch (error) {
      await this.removePartialFile(temporaryPath);
      throw error;
    }
  }

  /** Appends to the file, and creates it if it is missing. */
  appendBytes(path, bytes) {
    return this.fs.appendFile(
      this.toStreamPath(path),
      fromByteArray(bytes),
      'base64',
    );
  }

  /** Creates the directory and its parents. An existing one is no error. */
  makeDirectory(path) {
    return this.fs.mkdir(path);
  }

  /** Moves a file or directory. Rejects if `destinationPath` exists. */
  async move(sourcePath, destinationPath) {
    await this.assertAbsent(destinationPath);
    try {
      await this.fs.moveFile(sourcePath, destinationPath);
    } catch (error) {
      // Android copies when it cannot rename. Without its source, the
      // destination is the only copy.
      if (await this.exists(sourcePath)) {
        await this.removePartialFile(destinationPath);
      }
      throw error;
    }
  }

  /** Copies a file, not atomically. Rejects if `destinationPath` exists. */
  async copy(sourcePath, destinationPath) {
    await this.assertAbsent(destinationPath);
    try {
      await this.fs.copyFile(
        this.toStreamPath(sourcePath),
        this.toStreamPath(destinationPath),
      );
    } catch (error) {
      await this.removePartialFile(destinationPath);
      throw error;
    }
  }

  /** Removes a file, or a directory with its contents, if it exists. */
  async remove(path) {
    if (await this.exists(path)) {
      await this.fs.unlink(path);
      // Android's unlink ignores failures.
      await this.assertAbsent(path);
    }
  }

  setModifiedAt(path, modifiedAt) {
    return this.fs.touch(path, new Date(modifiedAt));
  }

  getHash(path) {
    return this.fs.hash(path, 'sha256');
  }

  async getFreeBytes() {
    return (await this.fs.getFSInfo()).freeSpace;
  }

  // Android opens streams through Uri.parse, which takes everything before a
  // colon for a scheme. The library strips "file://", but not "file:".
  toStreamPath(path) {
    return this.platform === 'android' && /^\/.*:/.test(path)
      ? toFileUrl(path).replace('file://', 'file:')
      : path;
  }

  // Android keeps what a failed write or copy has written so far.
  async removePartialFile(path) {
    if (this.platform === 'android') {
      await this.remove(path).catch(() => {});
    }
  }

  // Android's moveFile and copyFile overwrite their destination.
  async assertAbsent(path) {
    if (await this.exists(path)) {
      throw new Error(`expected no file at path ${path}`);
    }
  }
}
