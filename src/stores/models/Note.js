import {observable} from 'mobx';
import {getFileStem} from '../../formats/note_names';
import {getBaseName, getParentPath} from '../../utils/paths';

const BOX_OPTIONS = {deep: false};
const EMPTY_LIST = [];

let noteCount = 0;

/**
 * One Markdown file in the index. A launch creates thousands of these, so the
 * state is two boxes rather than one observable per property.
 */
export class Note {
  /** `entry` is {path, size, modifiedAt, createdAt, isDownloaded}. */
  constructor(entry) {
    noteCount += 1;
    this.key = `note-${noteCount}`;
    this.entryBox = observable.box(entry, BOX_OPTIONS);
    this.contentBox = observable.box(null, BOX_OPTIONS);
  }

  get entry() {
    return this.entryBox.get();
  }

  /** The result of parseNoteContent, or null until the file has been read. */
  get content() {
    return this.contentBox.get();
  }

  get path() {
    return this.entry.path;
  }

  get directoryPath() {
    return getParentPath(this.path);
  }

  get fileName() {
    return getBaseName(this.path);
  }

  get modifiedAt() {
    return this.entry.modifiedAt;
  }

  get isDownloaded() {
    return this.entry.isDownloaded;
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
    this.entryBox.set({...this.entry, ...changes});
  }

  setContent(content) {
    this.contentBox.set(content);
  }
}
