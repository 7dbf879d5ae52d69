import {computed, makeObservable} from 'mobx';
import {parseDirectoryName} from '../../formats/notes/directory_names';
import {MAX_DIRECTORY_DEPTH} from '../../storage/root_scan';
import {AppError, withUserMessage} from '../../utils/errors';
import {getCollisionKey} from '../../utils/file_names';
import {getBaseName, getParentPath, joinPath} from '../../utils/paths';

function getDepth(path) {
  return path.split('/').length;
}

// Compares segment by segment, so that a directory precedes its subdirectories.
function compareInTreeOrder(first, second) {
  const firstNames = first.path.split('/');
  const secondNames = second.path.split('/');
  const index = firstNames.findIndex((name, i) => name !== secondNames[i]);
  if (index === -1 || index === secondNames.length) {
    return firstNames.length - secondNames.length;
  }
  const [firstName, secondName] = [firstNames[index], secondNames[index]];
  return (
    getCollisionKey(firstName).localeCompare(
      getCollisionKey(secondName),
      undefined,
      {numeric: true},
    ) || (firstName < secondName ? -1 : 1)
  );
}

/** Maps each directory path to the number of notes in it and below it. */
function countNotes(notes) {
  const counts = new Map();
  for (const note of notes) {
    for (let path = note.directoryPath; path; path = getParentPath(path)) {
      counts.set(path, (counts.get(path) ?? 0) + 1);
    }
  }
  return counts;
}

/** The directory tree. A failed action rejects with an AppError. */
export class DirectoryStore {
  constructor({storageRoot, noteFiles, noteIndex}) {
    this.storageRoot = storageRoot;
    this.noteFiles = noteFiles;
    this.noteIndex = noteIndex;
    makeObservable(this, {directories: computed});
  }

  /** {path, name, depth, createdAt, noteCount} in tree order, without the root. */
  get directories() {
    const noteCounts = countNotes(this.noteIndex.noteSet);
    return (this.noteIndex.listing?.directories ?? [])
      .map(({path, name, createdAt}) => ({
        path,
        name,
        depth: getDepth(path),
        createdAt,
        noteCount: noteCounts.get(path) ?? 0,
      }))
      .sort(compareInTreeOrder);
  }

  /** Resolves to the path of the new directory. */
  createDirectory(parentPath, name) {
    return this.changeTree('Couldn’t create the folder.', async () => {
      const path = joinPath(parentPath, parseDirectoryName(name));
      if (getDepth(path) > MAX_DIRECTORY_DEPTH) {
        throw new AppError(
          `directory depth must be at most ${MAX_DIRECTORY_DEPTH}, received ${getDepth(path)}`,
          `Folders go up to ${MAX_DIRECTORY_DEPTH} levels deep.`,
        );
      }
      await this.assertNameFree(path);
      await this.storageRoot.makeDirectory(path);
      return path;
    });
  }

  /** Resolves to the directory's new path. */
  renameDirectory(path, name) {
    return this.changeTree('Couldn’t rename the folder.', async () => {
      const newPath = joinPath(getParentPath(path), parseDirectoryName(name));
      if (newPath !== path) {
        await this.assertNameFree(newPath, getBaseName(path));
        await this.storageRoot.move(path, newPath);
        this.noteIndex.recordDirectoryMove(path, newPath);
      }
      return newPath;
    });
  }

  deleteDirectory(path) {
    return this.changeTree('Couldn’t delete the folder.', async () => {
      // The library's unlink is recursive, so this check is the only guard.
      if (path === '' || (await this.containsFiles(path))) {
        throw new AppError(
          `directory at path "${path}" is not empty`,
          'Folder not empty',
        );
      }
      await this.storageRoot.remove(path);
    });
  }

  changeTree(failureMessage, task) {
    const change = this.noteFiles.runExclusive(async () => {
      const result = await task();
      // The change has been made, and a failed scan shows its own error state.
      await this.noteIndex.scan().catch(() => {});
      return result;
    });
    return withUserMessage(change, failureMessage);
  }

  async assertNameFree(path, ownName) {
    const name = getBaseName(path);
    if (await this.noteFiles.isNameTaken(getParentPath(path), name, ownName)) {
      throw new AppError(
        `the name of path ${path} is taken`,
        `“${name}” already exists here.`,
      );
    }
  }

  async containsFiles(path) {
    for (const entry of await this.storageRoot.listDirectory(path)) {
      const isContent = entry.isDirectory
        ? await this.containsFiles(joinPath(path, entry.name))
        : entry.name !== '.DS_Store';
      if (isContent) {
        return true;
      }
    }
    return false;
  }
}
