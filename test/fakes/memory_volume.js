import {Buffer} from 'buffer';
import {getBaseName, getParentPath} from '../../src/utils/paths';

/**
 * An in-memory disk for the fake file system. The preview implements the same
 * methods on real files. Paths are absolute, and content is a Buffer.
 */
export class MemoryVolume {
  nodes = new Map([['', {children: new Set(), modifiedAt: 0, createdAt: 0}]]);
  lastTimestamp = 0;

  /** Returns null if `path` does not exist. */
  getStat(path) {
    const node = this.nodes.get(path);
    return node
      ? {
          isDirectory: Boolean(node.children),
          size: node.content?.length ?? 0,
          modifiedAt: node.modifiedAt,
          createdAt: node.createdAt,
        }
      : null;
  }

  listDirectory(path) {
    return [...this.getNode(path).children].map(name => ({
      name,
      ...this.getStat(`${path}/${name}`),
    }));
  }

  readFile(path, start = 0, end = undefined) {
    return this.getNode(path).content.slice(start, end);
  }

  writeFile(path, content) {
    const modifiedAt = this.createTimestamp();
    const createdAt = this.nodes.get(path)?.createdAt ?? modifiedAt;
    this.setNode(path, {content, modifiedAt, createdAt});
  }

  appendFile(path, content) {
    const head = this.nodes.get(path)?.content ?? Buffer.alloc(0);
    this.writeFile(path, Buffer.concat([head, content]));
  }

  makeDirectory(path) {
    if (!this.nodes.has(path)) {
      this.makeDirectory(getParentPath(path));
      const createdAt = this.createTimestamp();
      this.setNode(path, {
        children: new Set(),
        modifiedAt: createdAt,
        createdAt,
      });
    }
  }

  rename(sourcePath, destinationPath) {
    const node = this.getNode(sourcePath);
    this.setNode(destinationPath, {
      ...node,
      children: node.children && new Set(),
    });
    for (const name of [...(node.children ?? [])]) {
      this.rename(`${sourcePath}/${name}`, `${destinationPath}/${name}`);
    }
    this.remove(sourcePath);
  }

  remove(path) {
    for (const name of [...(this.getNode(path).children ?? [])]) {
      this.remove(`${path}/${name}`);
    }
    this.nodes.delete(path);
    this.getNode(getParentPath(path)).children.delete(getBaseName(path));
  }

  setModifiedAt(path, modifiedAt) {
    this.getNode(path).modifiedAt = modifiedAt;
  }

  getNode(path) {
    if (!this.nodes.has(path)) {
      throw new Error(`no file or directory at path ${path}`);
    }
    return this.nodes.get(path);
  }

  setNode(path, node) {
    if (Buffer.byteLength(getBaseName(path)) > 255) {
      throw new Error(`file name exceeds 255 bytes in path ${path}`);
    }
    this.getNode(getParentPath(path)).children.add(getBaseName(path));
    this.nodes.set(path, node);
  }

  // Strictly increasing, also while a test has stopped the clock.
  createTimestamp() {
    this.lastTimestamp = Math.max(Date.now(), this.lastTimestamp + 1);
    return this.lastTimestamp;
  }
}
