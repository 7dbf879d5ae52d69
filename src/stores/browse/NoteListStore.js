import {actionBound, computed, makeObservable, observableRef} from 'mobx';
import {extractTerms} from '../../formats/search/folding';
import {getStartOfToday} from '../../utils/dates';
import {getParentPath} from '../../utils/paths';

/** What the Notes screen lists: one directory tree, filtered by a query. */
export class NoteListStore {
  selectedPath = '';
  query = '';
  /** The day that the date headings are relative to. */
  today = getStartOfToday();

  constructor({noteStore, directoryStore, searchStore}) {
    this.noteStore = noteStore;
    this.directoryStore = directoryStore;
    this.searchStore = searchStore;
    makeObservable(this, {
      selectedPath: observableRef,
      query: observableRef,
      today: observableRef,
      directoryPath: computed,
      directoryNotes: computed,
      undownloadedCount: computed,
      terms: computed,
      visibleNotes: computed,
      selectDirectory: actionBound,
      followRename: actionBound,
      setQuery: actionBound,
      refreshToday: actionBound,
    });
    noteStore.onRescan(this.refreshToday);
  }

  /** The selected directory or, once that is gone, its nearest ancestor. */
  get directoryPath() {
    const exists = path =>
      this.directoryStore.directories.some(each => each.path === path);
    let path = this.selectedPath;
    while (path !== '' && !exists(path)) {
      path = getParentPath(path);
    }
    return path;
  }

  /** The notes in the directory and below it, newest first. */
  get directoryNotes() {
    const {notes} = this.noteStore;
    const prefix = `${this.directoryPath}/`;
    return this.directoryPath === ''
      ? notes
      : notes.filter(note => note.path.startsWith(prefix));
  }

  get undownloadedCount() {
    return this.directoryNotes.filter(note => !note.isDownloaded).length;
  }

  get terms() {
    return extractTerms(this.query);
  }

  get isSearching() {
    return this.terms.length > 0;
  }

  get visibleNotes() {
    return this.searchStore.filterNotes(this.directoryNotes, this.terms);
  }

  selectDirectory(path) {
    this.selectedPath = path;
  }

  /** Keeps the selection when it, or a directory above it, was renamed. */
  followRename(oldPath, newPath) {
    if (`${this.selectedPath}/`.startsWith(`${oldPath}/`)) {
      this.selectedPath = newPath + this.selectedPath.slice(oldPath.length);
    }
  }

  setQuery(query) {
    this.query = query;
  }

  refreshToday() {
    this.today = getStartOfToday();
  }
}
