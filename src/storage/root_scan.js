import {MEDIA_DIRECTORY} from '../formats/media_paths';
import {isNoteFileName} from '../formats/notes/note_names';
import {joinPath} from '../utils/paths';
import {isTemporaryFileName} from './temporary_files';

export const MAX_DIRECTORY_DEPTH = 16;

/**
 * Lists the whole root without reading a file. Rejects if the root itself is
 * unreadable. Each entry is StorageRoot's, with its `path`.
 *
 * Resolves to {notes, directories, mediaFiles, temporaryFiles,
 * unreadablePaths, tooDeepPaths}. The last two name skipped directories.
 */
export async function scanRoot(storageRoot) {
  const listing = {
    notes: [],
    directories: [],
    mediaFiles: [],
    temporaryFiles: [],
    unreadablePaths: [],
    tooDeepPaths: [],
  };

  function addFile(entry, directoryPath) {
    if (directoryPath !== MEDIA_DIRECTORY && isNoteFileName(entry.name)) {
      listing.notes.push(entry);
    } else if (isTemporaryFileName(entry.name)) {
      listing.temporaryFiles.push(entry);
    } else if (directoryPath === MEDIA_DIRECTORY) {
      listing.mediaFiles.push(entry);
    }
  }

  async function addDirectory(entry, depth) {
    if (depth > MAX_DIRECTORY_DEPTH) {
      listing.tooDeepPaths.push(entry.path);
      return;
    }
    if (entry.path !== MEDIA_DIRECTORY) {
      listing.directories.push(entry);
    }
    await addChildren(entry.path, depth).catch(() =>
      listing.unreadablePaths.push(entry.path),
    );
  }

  async function addChildren(directoryPath, depth) {
    const entries = await storageRoot.listDirectory(directoryPath);
    const subdirectories = [];
    for (const entry of entries) {
      entry.path = joinPath(directoryPath, entry.name);
      if (!entry.isDirectory) {
        addFile(entry, directoryPath);
      } else if (directoryPath !== MEDIA_DIRECTORY && entry.name[0] !== '.') {
        subdirectories.push(entry);
      }
    }
    await Promise.all(
      subdirectories.map(entry => addDirectory(entry, depth + 1)),
    );
  }

  await addChildren('', 0);
  return listing;
}
