import {
  getMediaPath,
  MEDIA_DIRECTORY,
  parseMediaFileName,
} from '../../formats/media_paths';
import {
  getCollisionKey,
  MAX_STEM_BYTES,
  removeExtension,
} from '../../utils/file_names';
import {createId} from '../../utils/ids';
import {joinPath} from '../../utils/paths';
import {truncateToBytes} from '../../utils/utf8';

/** The names in one directory of the destination, present and planned. */
class DirectoryNames {
  constructor(path, existingEntries, incomingEntries) {
    this.path = path;
    this.existingEntries = new Map(
      existingEntries.map(entry => [getCollisionKey(entry.name), entry]),
    );
    this.claimedKeys = new Set();
    this.usedKeys = new Set(
      [...existingEntries, ...incomingEntries].map(({name}) =>
        getCollisionKey(name),
      ),
    );
  }

  /**
   * Returns {path, existingEntry} for an incoming entry. An `existingEntry` has
   * the same name and kind. Any other collision gives a numbered path.
   */
  claimPath({name, isDirectory}) {
    const key = getCollisionKey(name);
    const existingEntry = this.existingEntries.get(key);
    const isOtherKind =
      existingEntry && existingEntry.isDirectory !== isDirectory;
    if (this.claimedKeys.has(key) || isOtherKind) {
      return this.reserveAlternative(name);
    }
    this.claimedKeys.add(key);
    const path = joinPath(this.path, existingEntry?.name ?? name);
    return {path, existingEntry};
  }

  /**
   * Returns {path, number} for a second file called `name`. A recording or tab
   * gets a new id instead of a number, so that the app still lists it.
   */
  reserveAlternative(name) {
    const media = this.path === MEDIA_DIRECTORY && parseMediaFileName(name);
    if (media?.isPrimary) {
      return {path: getMediaPath({...media.token, id: createId()})};
    }
    const stem = removeExtension(name);
    const extension = name.slice(stem.length);
    for (let number = 2; ; number += 1) {
      const newName = `${truncateToBytes(stem, MAX_STEM_BYTES)} ${number}${extension}`;
      if (!this.usedKeys.has(getCollisionKey(newName))) {
        this.usedKeys.add(getCollisionKey(newName));
        return {path: joinPath(this.path, newName), number};
      }
    }
  }
}

// Dot entries, such as the directory of a recording in progress, do not move.
async function listVisibleEntries(driver, path) {
  const entries = await driver.listDirectory(path);
  return entries.filter(({name}) => !name.startsWith('.'));
}

/** Resolves to the entries of all files that a move would take from `driver`. */
export async function listMovableFiles(driver, directoryPath = '') {
  const files = [];
  for (const entry of await listVisibleEntries(driver, directoryPath)) {
    const path = joinPath(directoryPath, entry.name);
    files.push(
      entry.isDirectory ? await listMovableFiles(driver, path) : entry,
    );
  }
  return files.flat();
}

/**
 * Resolves to the steps that merge the `source` driver's tree into that of
 * `destination`: {directories, files}. Parents precede their children, and media
 * precedes notes, so that no note arrives before the files that it references.
 */
export async function planMove(source, destination) {
  const directories = [];
  const files = [];

  async function planDirectory(sourcePath, destinationPath, isExisting) {
    const entries = await listVisibleEntries(source, sourcePath);
    const names = new DirectoryNames(
      destinationPath,
      isExisting ? await destination.listDirectory(destinationPath) : [],
      entries,
    );
    for (const entry of entries) {
      const {path, existingEntry} = names.claimPath(entry);
      const step = {
        entry,
        existingEntry,
        sourcePath: joinPath(sourcePath, entry.name),
        destinationPath: path,
        isMedia: sourcePath === MEDIA_DIRECTORY,
        reserveAlternative: () => names.reserveAlternative(entry.name),
      };
      if (entry.isDirectory) {
        directories.push(step);
        await planDirectory(step.sourcePath, path, Boolean(existingEntry));
      } else {
        files.push(step);
      }
    }
  }

  await planDirectory('', '', true);
  return {
    directories,
    files: [
      ...files.filter(({isMedia}) => isMedia),
      ...files.filter(({isMedia}) => !isMedia),
    ],
  };
}
