import {getBaseName, getParentPath, joinPath} from '../../utils/paths';

// Before iOS 17, an undownloaded file "name" is a small file ".name.icloud".
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

// Decoding turns bytes that are not UTF-8 into U+FFFD, and UTF-16 into NULs.
function isLosslessText(text) {
  return !text.includes('\uFFFD') && !text.includes('\0');
}

/**
 * The file operations of the iCloud root. StorageRoot documents them. Reads use
 * the file system library; changes use `container`, which coordinates them.
 */
export class ICloudDriver {
  location = 'icloud';

  constructor({fileSystem, container, rootPath}) {
    this.fileSystem = fileSystem;
    this.container = container;
    this.rootPath = rootPath;
  }

  getAbsolutePath(path) {
    return joinPath(this.rootPath, path);
  }

  getFileStatus(path) {
    return this.container.getFileStatus(this.getAbsolutePath(path));
  }

  async download(path) {
    if ((await this.getFileStatus(path)) === 'not-downloaded') {
      await this.container.download(this.getAbsolutePath(path));
    }
  }

  async getStat(path) {
    const absolutePath = this.getAbsolutePath(path);
    if (await this.fileSystem.exists(absolutePath)) {
      return this.fileSystem.getStat(absolutePath);
    }
    return this.fileSystem.getStat(
      joinPath(getParentPath(absolutePath), `.${getBaseName(path)}.icloud`),
    );
  }

  async listDirectory(path) {
    const absolutePath = this.getAbsolutePath(path);
    // This call comes first because it fetches the listing of a directory that
    // iCloud has not enumerated yet.
    const status = await this.container.getDirectoryStatus(absolutePath);
    const notDownloadedNames = new Set(status.notDownloadedNames);
    const conflictedNames = new Set(status.conflictedNames);

    const entries = new Map();
    for (const entry of await this.fileSystem.listDirectory(absolutePath)) {
      const name = entry.name.replace(PLACEHOLDER_PATTERN, '$1');
      const isPlaceholder = name !== entry.name;
      // A placeholder and its file can both exist while a download completes.
      if (!isPlaceholder || !entries.has(name)) {
        entries.set(name, {
          ...entry,
          name,
          isDownloaded: !isPlaceholder && !notDownloadedNames.has(name),
          hasConflicts: conflictedNames.has(name),
        });
      }
    }
    return [...entries.values()];
  }

  async readText(path) {
    // Reading an undownloaded file would block the library's only queue.
    await this.download(path);
    return this.fileSystem.readText(this.getAbsolutePath(path));
  }

  writeText(path, text) {
    return this.container.writeText(this.getAbsolutePath(path), text);
  }

  makeDirectory(path) {
    return this.container.makeDirectory(this.getAbsolutePath(path));
  }

  moveIn(absoluteSourcePath, path) {
    return this.container.move(absoluteSourcePath, this.getAbsolutePath(path));
  }

  remove(path) {
    return this.container.remove(this.getAbsolutePath(path));
  }

  async exportConflictVersions(path) {
    const absolutePath = this.getAbsolutePath(path);
    const exported = await this.container.exportConflictVersions(absolutePath);
    const versions = [];
    for (const {copyPath, resolve} of exported) {
      versions.push({text: await this.fileSystem.readText(copyPath), resolve});
      await this.fileSystem.remove(copyPath);
    }
    // The others stay unresolved in iCloud, where the Files app offers them.
    return versions.filter(({text}) => isLosslessText(text));
  }
}
