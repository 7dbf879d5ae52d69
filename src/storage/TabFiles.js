import {getTabPath} from '../formats/media_paths';
import {parseTabJson, serializeTabJson} from '../formats/tabs/tab_json';
import {AppError, getUserMessage} from '../utils/errors';
import {createId} from '../utils/ids';
import {createEncodingError, isUtf8Text} from '../utils/utf8';

const MAX_FILE_BYTES = 2 * 1024 * 1024;

/** Reads and writes the .tab.json files under the storage root. */
export class TabFiles {
  constructor({storageRoot}) {
    this.storageRoot = storageRoot;
  }

  runExclusive(id, task) {
    return this.storageRoot.runExclusive(getTabPath(id), task);
  }

  download(id) {
    return this.storageRoot.download(getTabPath(id));
  }

  /**
   * Resolves to {status: 'ready', text, tab}, {status: 'damaged', message}, or
   * the status 'missing' or 'not-downloaded' alone. Never rejects.
   */
  async read(id) {
    try {
      const status = await this.storageRoot.getFileStatus(getTabPath(id));
      if (status !== 'available') {
        return {status};
      }
      const text = await this.readValidText(getTabPath(id));
      return {status: 'ready', text, tab: parseTabJson(text)};
    } catch (error) {
      const message = getUserMessage(error, 'Couldn’t read this tab’s file.');
      return {status: 'damaged', message};
    }
  }

  /** Resolves to the new text of the file. */
  async write(id, {version, ...tab}) {
    const fileName = getTabPath(id);
    const identity = {id, noteId: tab.noteId ?? null, fileName};
    const modifiedAt = new Date().toISOString();
    // The first spread puts these keys at the top of the file.
    const text = serializeTabJson({
      ...identity,
      ...tab,
      ...identity,
      modifiedAt,
    });
    await this.storageRoot.writeText(fileName, text);
    return text;
  }

  /** Writes `tab` under a new id, and resolves to {id, text}. */
  async create(tab) {
    const id = createId();
    return {id, text: await this.write(id, tab)};
  }

  /**
   * Writes `tab` over the file if that loses nothing but `baseText`, and under
   * a new id otherwise. Resolves to {id, text}.
   */
  save(id, tab, baseText) {
    return this.runExclusive(id, async () =>
      (await this.canOverwrite(getTabPath(id), baseText))
        ? {id, text: await this.write(id, tab)}
        : this.create(tab),
    );
  }

  /** Saves each iCloud conflict version under a new id, passed to `onCopied`. */
  copyConflictVersions(id, onCopied) {
    return this.runExclusive(id, async () => {
      const path = getTabPath(id);
      for (const version of await this.storageRoot.exportConflictVersions(
        path,
      )) {
        // The text is kept as it is, since it can be damaged or of a newer format.
        const copyId = createId();
        await this.storageRoot.writeText(getTabPath(copyId), version.text);
        onCopied(copyId);
        await version.resolve();
      }
    });
  }

  async canOverwrite(path, baseText) {
    const status = await this.storageRoot.getFileStatus(path);
    if (status === 'missing') {
      return true;
    }
    try {
      return (await this.storageRoot.readText(path)) === baseText;
    } catch (error) {
      // Offline, an evicted file cannot be compared, and the edits must not wait.
      if (status === 'not-downloaded') {
        return false;
      }
      throw error;
    }
  }

  async readValidText(path) {
    const {size} = await this.storageRoot.getStat(path);
    if (size > MAX_FILE_BYTES) {
      throw new AppError(
        `size must be at most ${MAX_FILE_BYTES} bytes, received ${size}`,
        'This tab’s file is larger than 2 MB, the most that Riffleaf can open.',
      );
    }
    const text = await this.storageRoot.readText(path);
    if (!isUtf8Text(text, size)) {
      throw createEncodingError(path);
    }
    return text;
  }
}
