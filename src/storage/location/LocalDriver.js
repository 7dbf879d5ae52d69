import {joinPath} from '../../utils/paths';

/** The file operations of the local root. StorageRoot documents them. */
export class LocalDriver {
  location = 'local';

  constructor({fileSystem}) {
    this.fileSystem = fileSystem;
  }

  getAbsolutePath(path) {
    return joinPath(this.fileSystem.documentsPath, path);
  }

  async getFileStatus(path) {
    const exists = await this.fileSystem.exists(this.getAbsolutePath(path));
    return exists ? 'available' : 'missing';
  }

  async download() {}

  getStat(path) {
    return this.fileSystem.getStat(this.getAbsolutePath(path));
  }

  async listDirectory(path) {
    const absolutePath = this.getAbsolutePath(path);
    const entries = await this.fileSystem.listDirectory(absolutePath);
    return entries.map(entry => ({
      ...entry,
      isDownloaded: true,
      hasConflicts: false,
    }));
  }

  readText(path) {
    return this.fileSystem.readText(this.getAbsolutePath(path));
  }

  writeText(path, text) {
    return this.fileSystem.writeText(this.getAbsolutePath(path), text);
  }

  makeDirectory(path) {
    return this.fileSystem.makeDirectory(this.getAbsolutePath(path));
  }

  moveIn(absoluteSourcePath, path) {
    return this.fileSystem.move(absoluteSourcePath, this.getAbsolutePath(path));
  }

  remove(path) {
    return this.fileSystem.remove(this.getAbsolutePath(path));
  }

  async exportConflictVersions() {
    return [];
  }
}
