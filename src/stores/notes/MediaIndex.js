import {action, makeObservable, observable, runInAction} from 'mobx';
import {parseMediaFileName} from '../../formats/media_paths';
import {formatTokenMarker} from '../../formats/tokens';
import {BATCH_SIZE, yieldToEventLoop} from '../../utils/batches';

/** The media files that exist, and their names. Both are keyed by token marker. */
export class MediaIndex {
  tokens = observable.map({}, {deep: false});
  names = observable.map({}, {deep: false});
  /** The size and modification time of each JSON file when its name was read. */
  nameVersions = new Map();
  pendingNameFiles = [];
  isReadingNames = false;

  constructor({mediaFiles}) {
    this.mediaFiles = mediaFiles;
    makeObservable(this, {
      applyEntries: action,
      add: action,
      addCopy: action,
      remove: action,
      setName: action,
    });
  }

  /** `entries` are the `mediaFiles` of scanRoot. */
  applyEntries(entries) {
    const tokens = new Map();
    this.pendingNameFiles = [];
    for (const {name, path, size, modifiedAt, isDownloaded} of entries) {
      const {token, isPrimary, nameKey} = parseMediaFileName(name) ?? {};
      if (isPrimary) {
        const key = formatTokenMarker(token);
        tokens.set(key, this.tokens.get(key) ?? token);
      }
      const version = `${size}@${modifiedAt}`;
      if (nameKey && isDownloaded && this.nameVersions.get(path) !== version) {
        this.pendingNameFiles.push({token, path, nameKey, version});
      }
    }
    this.tokens.replace(tokens);
  }

  /** Reads the names that applyEntries found to be new or changed. */
  async readPendingNames() {
    if (this.isReadingNames) {
      return;
    }
    this.isReadingNames = true;
    while (this.pendingNameFiles.length > 0) {
      await this.readNames(this.pendingNameFiles.splice(0, BATCH_SIZE));
      if (this.pendingNameFiles.length > 0) {
        await yieldToEventLoop();
      }
    }
    this.isReadingNames = false;
  }

  async readNames(files) {
    const names = await Promise.all(
      files.map(file => this.mediaFiles.readName(file.path, file.nameKey)),
    );
    runInAction(() =>
      files.forEach((file, index) => {
        this.setName(file.token, names[index]);
        this.nameVersions.set(file.path, file.version);
      }),
    );
  }

  add({type, id}) {
    this.tokens.set(formatTokenMarker({type, id}), {type, id});
  }

  addCopy(token, copyId) {
    const copy = {type: token.type, id: copyId};
    this.add(copy);
    this.setName(copy, this.getName(token));
  }

  remove(token) {
    this.tokens.delete(formatTokenMarker(token));
    this.names.delete(formatTokenMarker(token));
  }

  getName(token) {
    return this.names.get(formatTokenMarker(token)) ?? '';
  }

  setName(token, name) {
    this.names.set(formatTokenMarker(token), name ?? '');
  }
}
