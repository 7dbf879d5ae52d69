import {createEmptyTab} from '../../formats/tabs/tab';
import {getUserMessage} from '../../utils/errors';
import {TabDocument} from '../models/TabDocument';
import {TabRecord} from '../models/TabRecord';

const SAVE_BANNER_KEY = 'tab-save';

function toToken(id) {
  return {type: 'tab', id};
}

/** The tabs that the app has shown or opened, kept in step with their files. */
export class TabStore {
  recordsById = new Map();
  /** The open documents, and closed ones whose edits are not saved yet. */
  documents = new Set();
  failedDocuments = new Set();

  constructor({
    tabFiles,
    conflictLinker,
    noteStore,
    mediaStore,
    settingsStore,
    messageStore,
  }) {
    this.tabFiles = tabFiles;
    this.conflictLinker = conflictLinker;
    this.noteStore = noteStore;
    this.mediaStore = mediaStore;
    this.settingsStore = settingsStore;
    this.messageStore = messageStore;
  }

  /** Returns the observable record of `id`, which loads on first use. */
  getTab(id) {
    const isNew = !this.recordsById.has(id);
    const record = this.getRecord(id);
    if (isNew) {
      this.refreshTab(id);
    }
    return record;
  }

  /** Writes an empty tab in the default tuning, and resolves to its id. */
  async createTab({note}) {
    const {id} = await this.tabFiles.create({
      noteId: note?.id ?? null,
      ...createEmptyTab(this.settingsStore.values.defaultTuning),
    });
    this.mediaStore.registerMedia(toToken(id));
    await this.refreshTab(id);
    return id;
  }

  /** Creates a tab, adds its token to `note`, and resolves to its id. */
  async insertTab(note) {
    const id = await this.createTab({note});
    // While it is open, a conflict copy of `note` keeps this id.
    const tabDocument = await this.openTab(id, {note});
    try {
      await this.noteStore.addToken(note, toToken(id));
    } finally {
      await this.closeTab(tabDocument);
    }
    return id;
  }

  /** Resolves to the content of the tab, with edits that could not be saved. */
  async readTab(id) {
    const record = await this.loadTab(id);
    record.assertReady();
    return record.tab;
  }

  /** Downloads the file if necessary, reads it, and resolves to its record. */
  async loadTab(id) {
    const record = await this.refreshTab(id);
    if (record.status !== 'not-downloaded') {
      return record;
    }
    record.setState({status: 'downloading'});
    try {
      await this.tabFiles.download(id);
    } catch (error) {
      const message = getUserMessage(error, 'Couldn’t download this tab.');
      record.setState({status: 'offline', message});
      return record;
    }
    return this.refreshTab(id);
  }

  /** Resolves to the shared TabDocument of `id`. Pair it with closeTab. */
  async openTab(id, {note} = {}) {
    const record = await this.loadTab(id);
    const tabDocument = this.findDocument(id) ?? this.addDocument(record, note);
    tabDocument.openCount += 1;
    return tabDocument;
  }

  async closeTab(tabDocument) {
    tabDocument.openCount -= 1;
    await tabDocument.save();
    this.dropIfFinished(tabDocument);
  }

  isOpen(id) {
    return this.findDocument(id) !== undefined;
  }

  async renameTab(id, name) {
    const tabDocument = await this.openTab(id);
    tabDocument.draft.commit({fields: {name}});
    await this.closeTab(tabDocument);
  }

  async saveAll() {
    await Promise.all([...this.documents].map(each => each.save()));
    await this.conflictLinker.waitUntilIdle();
  }

  async refreshAll() {
    await Promise.all(
      [...this.recordsById.keys()].map(id => this.refreshTab(id)),
    );
  }

  /** Saves pending edits, reads the file again, and resolves to its record. */
  async refreshTab(id) {
    const record = this.getRecord(id);
    await this.findDocument(id)?.save();
    await this.tabFiles.runExclusive(id, async () => {
      const state = await this.tabFiles.read(id);
      const tabDocument = this.findDocument(id);
      // With unsaved edits, the next save compares both sides.
      if (!tabDocument?.hasUnsavedEdits) {
        record.setState(state);
        tabDocument?.reloadDraft();
      }
    });
    if (record.status === 'ready') {
      await this.copyConflictVersions(record);
    }
    return record;
  }

  /** Drops the unsaved edits of a tab whose file is about to be deleted. */
  async discardEdits(id) {
    const tabDocument = this.findDocument(id);
    if (tabDocument) {
      await tabDocument.autosaver.discard();
      this.documents.delete(tabDocument);
      this.failedDocuments.delete(tabDocument);
      this.updateSaveBanner();
    }
  }

  getRecord(id) {
    if (!this.recordsById.has(id)) {
      this.recordsById.set(id, new TabRecord(id));
    }
    return this.recordsById.get(id);
  }

  findDocument(id) {
    return [...this.documents].find(each => each.record.id === id);
  }

  addDocument(record, note) {
    record.assertReady();
    const tabDocument = new TabDocument({
      record,
      tabFiles: this.tabFiles,
      onConflict: async copyId => {
        const originalId = tabDocument.record.id;
        tabDocument.setRecord(this.getRecord(copyId));
        this.conflictLinker.linkCopy({originalId, copyId, note});
        await this.refreshTab(originalId);
      },
      onSettled: error => this.handleSaveResult(tabDocument, error),
    });
    this.documents.add(tabDocument);
    return tabDocument;
  }

  handleSaveResult(tabDocument, error) {
    if (error) {
      this.failedDocuments.add(tabDocument);
    } else {
      const {record, draft} = tabDocument;
      this.failedDocuments.delete(tabDocument);
      this.mediaStore.registerMedia(toToken(record.id));
      this.mediaStore.setMediaName(toToken(record.id), draft.fields.name);
      this.dropIfFinished(tabDocument);
    }
    this.updateSaveBanner();
  }

  dropIfFinished(tabDocument) {
    if (tabDocument.openCount === 0 && !tabDocument.hasUnsavedEdits) {
      this.documents.delete(tabDocument);
    }
  }

  updateSaveBanner() {
    if (this.failedDocuments.size === 0) {
      this.messageStore.clearBanner(SAVE_BANNER_KEY);
      return;
    }
    this.messageStore.setBanner(SAVE_BANNER_KEY, {
      text: 'Couldn’t save your tab. Keep Riffleaf open so it can retry.',
      actions: [{label: 'Try again', onPress: () => this.saveAll()}],
    });
  }

  async copyConflictVersions({id}) {
    try {
      await this.tabFiles.copyConflictVersions(id, copyId =>
        this.conflictLinker.linkCopy({originalId: id, copyId}),
      );
    } catch (error) {
      this.messageStore.showError(
        error,
        'Couldn’t save another device’s version of a tab. It stays in iCloud.',
      );
    }
  }
}
