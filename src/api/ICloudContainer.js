import {fromByteArray} from 'base64-js';
import {AppError} from '../utils/errors';
import {encodeUtf8} from '../utils/utf8';

/**
 * The native module in ios/Riffleaf/ICloudContainer.m, which Android lacks.
 * Paths are absolute. Every method that takes a path rejects while iCloud is
 * unavailable, and every change goes through NSFileCoordinator.
 */
export class ICloudContainer {
  constructor({ICloudContainer: nativeModule}) {
    this.nativeModule = nativeModule;
    this.isSupported = Boolean(nativeModule);
  }

  async isAvailable() {
    return this.isSupported && this.nativeModule.isAvailable();
  }

  /** Resolves to null if iCloud is unavailable. The first call can be slow. */
  async getRootPath() {
    return this.isSupported ? this.nativeModule.containerPath() : null;
  }

  /** Resolves to 'available', 'not-downloaded' or 'missing'. */
  getFileStatus(path) {
    return this.nativeModule.getFileStatus(path);
  }

  /** Resolves to {notDownloadedNames, conflictedNames} for the children. */
  getDirectoryStatus(path) {
    return this.nativeModule.getDirectoryStatus(path);
  }

  async download(path) {
    try {
      await this.nativeModule.download(path);
    } catch (error) {
      throw new AppError(
        `download of path ${path} failed: ${error.message}`,
        'Couldn’t download from iCloud. Check your connection and try again.',
      );
    }
  }

  /** Creates or replaces the file atomically. */
  writeText(path, text) {
    // React Native passes strings through stringWithUTF8String, which ends at a
    // NUL and can drop a BOM.
    return this.nativeModule.writeFile(path, fromByteArray(encodeUtf8(text)));
  }

  makeDirectory(path) {
    return this.nativeModule.makeDirectory(path);
  }

  /**
   * Renames within, into or out of the container, which keeps the modification
   * time. Rejects if `destinationPath` exists.
   */
  move(sourcePath, destinationPath) {
    return this.nativeModule.move(sourcePath, destinationPath);
  }

  remove(path) {
    return this.nativeModule.remove(path);
  }

  /**
   * Copies the file's unresolved versions to temporary files, and resolves to
   * [{copyPath, resolve()}]. `resolve` deletes that version from iCloud.
   */
  async exportConflictVersions(path) {
    const versions = await this.nativeModule.exportConflictVersions(path);
    return versions.map(({id, copyPath}) => ({
      copyPath,
      resolve: () => this.nativeModule.resolveConflictVersion(path, id),
    }));
  }
}
