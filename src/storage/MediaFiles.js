import {removeByteOrderMark} from '../formats/json_text';
import {
  getAudioMetadataPath,
  getMediaPath,
  getTabPath,
  MEDIA_DIRECTORY,
} from '../formats/media_paths';
import {replaceTabIds} from '../formats/tabs/tab_json';
import {createId} from '../utils/ids';

/** The operations on media files that do not depend on their kind of content. */
export class MediaFiles {
  constructor({storageRoot}) {
    this.storageRoot = storageRoot;
  }

  runExclusive(task) {
    return this.storageRoot.runExclusive(MEDIA_DIRECTORY, task);
  }

  /** Resolves to the string under `nameKey`, or to '' if it cannot be read. */
  async readName(path, nameKey) {
    try {
      const text = await this.storageRoot.readText(path);
      const name = JSON.parse(removeByteOrderMark(text))[nameKey];
      return typeof name === 'string' ? name : '';
    } catch {
      return '';
    }
  }

  async remove(token) {
    await this.storageRoot.remove(getMediaPath(token));
    if (token.type === 'audio') {
      await this.storageRoot.remove(getAudioMetadataPath(token.id));
    }
  }

  /**
   * Copies a tab for the note `noteId`, and resolves to the copy's id. Resolves
   * to null if the tab is missing, not downloaded or damaged.
   */
  async copyTab(tabId, noteId) {
    const path = getTabPath(tabId);
    if ((await this.storageRoot.getFileStatus(path)) !== 'available') {
      return null;
    }
    const id = createId();
    const text = await this.storageRoot.readText(path);
    let copyText;
    try {
      copyText = replaceTabIds(text, {id, noteId});
    } catch {
      return null;
    }
    await this.storageRoot.writeText(getTabPath(id), copyText);
    return id;
  }
}
