import {getAudioMetadataPath, getMediaPath} from '../../formats/media_paths';
import {removeTitleHeading} from '../../formats/shared_text';
import {getTabDisplayName} from '../../formats/tabs/tab';
import {findDistinctTokens} from '../../formats/tokens';

// By file status, for a file that could not be read after a download attempt.
const PROBLEMS = {
  available: 'damaged file',
  missing: 'missing file',
  'not-downloaded': 'not downloaded from iCloud',
};

/** Saves pending edits, downloads, and reads what an export needs. */
export class ExportReader {
  constructor({storageRoot, noteStore, recordingStore, tabStore}) {
    this.storageRoot = storageRoot;
    this.noteStore = noteStore;
    this.recordingStore = recordingStore;
    this.tabStore = tabStore;
  }

  /** Resolves to {note, title, body, fileText, mediaItems}. */
  async readNote(note) {
    const content = await this.noteStore.readNote(note);
    const mediaItems = [];
    for (const token of findDistinctTokens(content.body)) {
      mediaItems.push(await this.readMediaItem(token));
    }
    const body = removeTitleHeading(content.body, content.title);
    return {...content, body, note, mediaItems};
  }

  /**
   * Resolves to a media item of formats/shared_text.js with `isAvailable`, which
   * is true for a damaged file too: it can still be sent.
   */
  async readMediaItem(token) {
    const {isReadable, ...fields} =
      token.type === 'audio'
        ? await this.readRecording(token.id)
        : await this.readTab(token.id);
    const status = await this.storageRoot.getFileStatus(getMediaPath(token));
    return {
      ...fields,
      token,
      isAvailable: status === 'available',
      problem: isReadable ? null : PROBLEMS[status],
    };
  }

  async readRecording(id) {
    // The store does not wait for the label, which is optional here too.
    await this.storageRoot.download(getAudioMetadataPath(id)).catch(() => {});
    const {status, label, displayLabel, durationMs} =
      await this.recordingStore.loadRecording(id);
    return {
      isReadable: status === 'ready',
      name: displayLabel,
      label,
      durationMs,
    };
  }

  async readTab(id) {
    const {tab, text} = await this.tabStore.loadTab(id);
    return {
      isReadable: tab !== null,
      name: getTabDisplayName(tab ?? {name: ''}),
      tab,
      hasUnsavedEdits: tab !== null && text === null,
    };
  }
}
