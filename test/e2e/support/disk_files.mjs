import fs from 'node:fs';
import path from 'node:path';

/** Direct access to the real files under `directory`, by relative path. */
export class DiskFiles {
  constructor(directory) {
    this.directory = directory;
  }

  resolve(relativePath) {
    return path.join(this.directory, relativePath);
  }

  write(relativePath, content) {
    fs.mkdirSync(path.dirname(this.resolve(relativePath)), {recursive: true});
    fs.writeFileSync(this.resolve(relativePath), content);
  }

  readBytes(relativePath) {
    return fs.readFileSync(this.resolve(relativePath));
  }

  readText(relativePath) {
    return this.readBytes(relativePath).toString('utf8');
  }

  /** Returns the sorted paths of all files, without dotfiles. */
  listPaths() {
    return fs
      .readdirSync(this.directory, {recursive: true})
      .filter(name => !/(^|\/)\./.test(name))
      .filter(name => fs.statSync(this.resolve(name)).isFile())
      .sort();
  }
}
