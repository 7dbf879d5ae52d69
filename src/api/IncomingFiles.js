import {createId} from '../utils/ids';
import {getBaseName, joinPath} from '../utils/paths';

const FILE_URL_PATTERN = /^(file|content):\/\//;

// A URI of NoteDocumentsProvider, through which Android's Files shows the root.
const OWN_DOCUMENT_PATTERN =
  /^content:\/\/app\.riffleaf\.documents\/(?:tree\/[^/]+\/)?document\/root%2F([^/?#]+)$/;

/** Returns the path below the local root that `uri` names, or null. */
function parseOwnDocumentPath(uri) {
  const path = decodeURIComponent(OWN_DOCUMENT_PATTERN.exec(uri)?.[1] ?? '');
  return path === '' || path.split('/').includes('..') ? null : path;
}

// A content URI ends in a file name only with some providers, and then often
// behind a volume and directories: "primary%3ADownload%2Fsong.md".
function parseContentFileName(uri) {
  const path = decodeURIComponent(uri.replace(/[?#].*/, ''));
  return /[^/:]+\.[a-z]\w*$/i.exec(path)?.[0] ?? null;
}

// iOS reports the same directory with and without this prefix.
function removePrivatePrefix(path) {
  return path.replace(/^\/private\//, '/');
}

/**
 * Files from the system picker and from "Open in Riffleaf". A source is
 * {location, fileName, isTemporary}, where `fileName` is null if unknown.
 */
export class IncomingFiles {
  constructor({fs, Linking, fileSystem}) {
    this.fs = fs;
    this.Linking = Linking;
    this.fileSystem = fileSystem;
    this.stagingDirectory = joinPath(fileSystem.cachePath, 'import');
  }

  /** Resolves to the chosen source, or to null on cancel. */
  async pickFile() {
    // iOS throws on a MIME type that it does not know, so there is no filter.
    const [location] = await this.fs.pickFile();
    if (!location) {
      return null;
    }
    return location.startsWith('content://')
      ? this.resolveContentUri(location)
      : {location, fileName: null};
  }

  /** Calls `listener(url)` for each file that another app opens from now on. */
  onOpenUrl(listener) {
    this.Linking.addEventListener('url', ({url}) => {
      if (FILE_URL_PATTERN.test(url)) {
        listener(url);
      }
    });
  }

  /** Resolves to the URL of the file that launched the app, or to null. */
  async getLaunchUrl() {
    const url = await this.Linking.getInitialURL();
    return FILE_URL_PATTERN.test(url) ? url : null;
  }

  async resolveUrl(url) {
    if (url.startsWith('content://')) {
      return this.resolveContentUri(url);
    }
    // The fs library strips the scheme, but does not decode the path.
    const path = decodeURIComponent(url.replace(FILE_URL_PATTERN, ''));
    const fileName = getBaseName(path).normalize('NFC');
    // AppDelegate moves what iOS delivers to Documents/Inbox out of the root.
    const inboxPath = joinPath(
      this.fileSystem.cachePath,
      'inbox',
      getBaseName(path),
    );
    const isInInbox =
      path.endsWith(`/Inbox/${getBaseName(path)}`) &&
      (await this.fileSystem.exists(inboxPath));
    return isInInbox
      ? {location: inboxPath, fileName, isTemporary: true}
      : {location: path, fileName};
  }

  resolveContentUri(uri) {
    const ownPath = parseOwnDocumentPath(uri);
    return {
      location: ownPath
        ? joinPath(this.fileSystem.documentsPath, ownPath)
        : uri,
      fileName: parseContentFileName(uri),
    };
  }

  isSameFile({location}, absolutePath) {
    const normalizePath = path => removePrivatePrefix(path).normalize('NFC');
    return normalizePath(location) === normalizePath(absolutePath);
  }

  /**
   * Copies `source` into a new directory of the cache, awaits readCopy({path,
   * fileName, directoryPath}), and removes the directory.
   */
  async withStagedCopy({location, fileName, isTemporary}, readCopy) {
    const directoryPath = joinPath(this.stagingDirectory, createId());
    const path = joinPath(directoryPath, 'source');
    await this.fileSystem.makeDirectory(directoryPath);
    try {
      await (isTemporary
        ? this.fileSystem.move(location, path)
        : this.fileSystem.copy(location, path));
      return await readCopy({path, fileName, directoryPath});
    } finally {
      // The next launch removes what remains.
      await this.fileSystem.remove(directoryPath).catch(() => {});
    }
  }

  removeStagedFiles() {
    return this.fileSystem.remove(this.stagingDirectory);
  }
}
