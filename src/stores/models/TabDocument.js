import {action, compareStructural, makeObservable, observableRef} from 'mobx';
import {Autosaver} from '../../storage/Autosaver';
import {TabDraft} from './TabDraft';

/** An open tab: its draft, and the autosave that keeps the file in step. */
export class TabDocument {
  /** The number of openTab calls that closeTab has not yet matched. */
  openCount = 0;

  /**
   * @param options.onConflict Receives the id under which the draft was saved
   *   because the file had changed outside the app. It must call setRecord.
   * @param options.onSettled Receives the error of each save, or null.
   */
  constructor({record, tabFiles, onConflict, onSettled}) {
    this.record = record;
    this.tabFiles = tabFiles;
    this.onConflict = onConflict;
    this.autosaver = new Autosaver({save: () => this.writeDraft(), onSettled});
    this.draft = new TabDraft(record.tab, () => this.autosaver.markEdited());
    this.setBase(record.text, this.draft.toTab(), this.draft.revision);
    makeObservable(this, {record: observableRef, setRecord: action});
  }

  /** Unlike the autosaver's flag, this stays true while a save is running. */
  get hasUnsavedEdits() {
    return this.draft.revision !== this.base.revision;
  }

  /** Resolves to whether the edits so far were saved; never rejects. */
  save() {
    return this.autosaver.flush();
  }

  /** Takes over the content of `record` if it changed outside the app. */
  reloadDraft() {
    const {status, tab, text} = this.record;
    if (status === 'ready' && text !== this.base.text) {
      this.draft.reset(tab);
      this.setBase(text, this.draft.toTab(), this.draft.revision);
    }
  }

  async writeDraft() {
    const {revision} = this.draft;
    const tab = this.draft.toTab();
    // The preview shows the edits even if the write fails.
    this.record.setState({status: 'ready', tab});
    if (compareStructural(tab, this.base.tab)) {
      this.setBase(this.base.text, tab, revision);
      return;
    }
    const {id, text} = await this.tabFiles.save(
      this.record.id,
      tab,
      this.base.text,
    );
    this.setBase(text, tab, revision);
    if (id !== this.record.id) {
      await this.onConflict(id);
    }
    this.record.setState({status: 'ready', tab, text});
  }

  setRecord(record) {
    this.record = record;
  }

  /** The base is the state that was last read or written. */
  setBase(text, tab, revision) {
    this.base = {text, tab, revision};
  }
}
