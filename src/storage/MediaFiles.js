import {replaceTabIds} from '../formats/tab_json';
import {
  getAudioMetadataPath,
  getMediaPath,
  getTabPath,
  UUID_SOURCE,
} from '../formats/tokens';
import {createId} from '../utils/ids';

const FILE_NAME_PATTERN = new RegExp(
  `^(${UUID_SOURCE})\\.(m4a|audio\\.json|tab\\.json)$`,
);

/**
 * Returns {token, isPrimary, nameKey} for a file in the media directory, or null
 * for a foreign file. `nameKey` is the JSON key that holds its name, if any.
 */
export function parseMediaFileName(fileName) {
  const [, id, extension] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  switch (extension) {
    case 'm4a':
      return {token: {type: 'audio', id}, isPrimary: true, nameKey: null};
    case 'audio.json':
      return {token: {type: 'audio', id}, isPrimary: false, nameKey: 'label'};
    case 'tab.json':
      return {token: {type: 'tab', id}, isPrimary: true, nameKey: 'name'};
    default:
      return null;
  }
}

/** The operations on media files that do not depend on their kind of content. */
export class MediaFiles {
  constructor({storageRoot}) {
    this.storageRoot = storageRoot;
  }

  /** Resolves to the string under `nameKey`, or to '' if it cannot be read. */
  async readName(path, nameKey) {
    try {
      const text = await this.storageRoot.readText(path);
      // trimStart also removes a byte order mark, which JSON.parse rejects.
      const name = JSON.parse(text.trimStart())[nameKey];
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
