import {Buffer} from 'buffer';
import {getParentPath, joinPath} from '../../src/utils/paths';

/** Direct access to the files under `rootPath`, as another app would have it. */
export class TestFiles {
  constructor(volume, rootPath) {
    this.volume = volume;
    this.rootPath = rootPath;
  }

  /** `content` is a string or bytes. */
  write(path, content) {
    this.volume.makeDirectory(getParentPath(this.resolve(path)));
    this.volume.writeFile(this.resolve(path), Buffer.from(content));
  }

  readBytes(path) {
    return this.volume.readFile(this.resolve(path));
  }

  readText(path) {
    return this.readBytes(path).toString('utf8');
  }

  exists(path) {
    return this.volume.getStat(this.resolve(path)) !== null;
  }

  move(sourcePath, destinationPath) {
    this.volume.makeDirectory(getParentPath(this.resolve(destinationPath)));
    this.volume.rename(this.resolve(sourcePath), this.resolve(destinationPath));
  }

  remove(path) {
    this.volume.remove(this.resolve(path));
  }

  /** Returns the sorted paths of all files, without dotfiles. */
  listPaths(directoryPath = '') {
    return this.volume
      .listDirectory(this.resolve(directoryPath))
      .filter(({name}) => !name.startsWith('.'))
      .flatMap(({name, isDirectory}) => {
        const path = joinPath(directoryPath, name);
        return isDirectory ? this.listPaths(path) : [path];
      })
      .sort();
  }

  resolve(path) {
    return joinPath(this.rootPath, path);
  }
}
