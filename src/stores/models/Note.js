import {createAtom} from 'mobx';
import {MAX_NOTE_BYTES} from '../../formats/notes/note_content';
import {getFileStem} from '../../formats/notes/note_names';
import {getBaseName, getParentPath} from '../../utils/paths';

const EMPTY_LIST = [];

let noteCount = 0;

/**
 * One Markdown file in the index. A launch creates thousands of these, so the
 * state is two immutable objects, each behind one MobX atom.
 */
export class Note {
  /**
   * `entry` is {path, size, modifiedAt, createdAt, isDownloaded}. All notes share
   * `locationAtom`, for `path` and `isDownloaded`: these rarely change and are
   * read for all notes at once, by observers that must not rerun after a save.
   */
  constructor(entry, locationAtom) {
    noteCount += 1;
    this.key = `note-${noteCount}`;
    this.locationAtom = locationAtom;
    this.currentEntry = entry;
    this.entryAtom = createAtom('Note.entry');
    this.currentContent = null;
    this.contentAtom = createAtom('Note.content');
  }

  get entry() {
    this.entryAtom.reportObserved();
    return this.currentEntry;
  }

  /** The result of parseNoteContent, or null until the file has been read. */
  get content() {
    this.contentAtom.reportObserved();
    return this.currentContent;
  }

  get path() {
    this.locationAtom.reportObserved();
    return this.currentEntry.path;
  }

  get directoryPath() {
    return getParentPath(this.path);
  }

  get fileName() {
    // Through `entry`, so that renaming one note does not invalidate every title.
    return getBaseName(this.entry.path);
  }

  get modifiedAt() {
    return this.entry.modifiedAt;
  }

  get isDownloaded() {
    this.locationAtom.reportObserved();
    return this.currentEntry.isDownloaded;
  }

  get isOversized() {
    return this.entry.size > MAX_NOTE_BYTES;
  }

  get isIndexed() {
    return this.content !== null;
  }

  /** Null for a file from elsewhere that has no id. */
  get id() {
    return this.content?.fields.id ?? null;
  }

  get title() {
    return this.content?.fields.title ?? getFileStem(this.fileName);
  }

  /** False when the title is only the file's name. */
  get hasOwnTitle() {
    return Boolean(this.content?.fields.title);
  }

  get body() {
    return this.content?.body ?? '';
  }

  get createdAt() {
    return Date.parse(this.content?.fields.createdAt) || this.entry.createdAt;
  }

  get recordingIds() {
    return this.content?.recordingIds ?? EMPTY_LIST;
  }

  get tabIds() {
    return this.content?.tabIds ?? EMPTY_LIST;
  }

  get tokens() {
    return this.content?.tokens ?? EMPTY_LIST;
  }

  updateEntry(changes) {
    const {path, isDownloaded} = this.currentEntry;
    this.currentEntry = {...this.currentEntry, ...changes};
    this.entryAtom.reportChanged();
    if (this.path !== path || this.isDownloaded !== isDownloaded) {
      this.locationAtom.reportChanged();
    }
  }

  setContent(content) {
    this.currentContent = content;
    this.contentAtom.reportChanged();
  }
}
