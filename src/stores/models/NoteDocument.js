import {action, makeObservable, observableRef} from 'mobx';
import {joinNoteText} from '../../formats/notes/front_matter';
import {retitleHeader} from '../../formats/notes/note_content';
import {
  getTitleFieldText,
  normalizeTitle,
} from '../../formats/notes/note_names';
import {
  findDistinctTokens,
  insertTokenMarker,
  replaceTabMarkers,
} from '../../formats/tokens';
import {Autosaver} from '../../storage/Autosaver';
import {AppError} from '../../utils/errors';

const NOT_UTF8_REASON = 'This file isn’t saved as UTF-8';

/** An open note: the text being edited, and the file that it started from. */
export class NoteDocument {
  /** The text of the title field, which is '' while the note is untitled. */
  title = '';
  body = '';
  /** Increments whenever something other than the editor replaces `body`. */
  externalRevision = 0;
  readOnlyReason = null;

  /** The last read or write, as {text, header, body, fields, title}. */
  saved = null;
  /** The title that the file was opened with or last renamed for. */
  committedTitle = null;
  isRenameRequested = false;
  isDeleted = false;
  /** The notes that this document has left for a conflict copy. */
  previousNotes = new Set();
  editor = null;
  /** Whether the editor has reported an edit that `body` does not have yet. */
  hasUnflushedEdits = false;

  /** `file` is the result of NoteFiles.read, and `owner` is OpenDocuments. */
  constructor({note, file, owner}) {
    this.note = note;
    this.owner = owner;
    this.autosaver = new Autosaver({
      save: () => owner.saveDocument(this),
      onSettled: error => owner.handleSaveResult(this, error),
    });
    makeObservable(this, {
      note: observableRef,
      title: observableRef,
      body: observableRef,
      externalRevision: observableRef,
      readOnlyReason: observableRef,
      setTitle: action,
      setBody: action,
      replaceBody: action,
      loadFile: action,
      markRenamed: action,
      continueInCopy: action,
    });
    this.loadFile(file);
    this.externalRevision = 0;
  }

  /** The title that a save would write. */
  get resolvedTitle() {
    return this.title === getTitleFieldText(this.saved.title)
      ? this.saved.title
      : normalizeTitle(this.title, this.note.createdAt);
  }

  get hasUnsavedEdits() {
    return (
      this.hasUnflushedEdits ||
      this.body !== this.saved.body ||
      this.resolvedTitle !== this.saved.title
    );
  }

  get needsSave() {
    return this.hasUnsavedEdits || this.isRenameRequested;
  }

  /** The distinct tokens of `body`. */
  get tokens() {
    return findDistinctTokens(this.body);
  }

  assertEditable() {
    if (this.readOnlyReason) {
      throw new AppError(
        `the note at path ${this.note.path} is read-only`,
        `${this.readOnlyReason}, so it can’t be changed.`,
      );
    }
  }

  setTitle(text) {
    if (!this.readOnlyReason && text !== this.title) {
      this.title = text;
      this.autosaver.markEdited();
    }
  }

  setBody(body) {
    if (!this.readOnlyReason && body !== this.body) {
      this.body = body;
      this.autosaver.markEdited();
    }
  }

  /** Schedules a save of an edit whose text is still inside the editor. */
  markEdited() {
    if (!this.readOnlyReason) {
      this.hasUnflushedEdits = true;
      this.autosaver.markEdited();
    }
  }

  /** Saves now. Resolves to whether the file has every edit; never rejects. */
  save() {
    this.autosaver.markEdited();
    return this.autosaver.flush();
  }

  /** Saves, and renames the file if the title changed. Resolves as save does. */
  commitTitle() {
    this.isRenameRequested = this.resolvedTitle !== this.committedTitle;
    return this.save();
  }

  /** Call it once for each NoteStore.openNote. Resolves as save does. */
  close() {
    return this.owner.closeDocument(this);
  }

  createEditableCopy() {
    return this.owner.createEditableCopy(this);
  }

  /** `editor` is {flushEdits, insertToken}. Returns the function that detaches it. */
  attachEditor(editor) {
    this.editor = editor;
    return () => {
      if (this.editor === editor) {
        this.editor = null;
      }
    };
  }

  /** Pulls the editor's latest text into `body`. */
  async flushEdits() {
    const {hasUnflushedEdits} = this;
    this.hasUnflushedEdits = false;
    try {
      await this.editor?.flushEdits();
    } catch {
      // An input that is unmounting rejects. The text that is known gets saved,
      // and the next save asks again.
      if (hasUnflushedEdits) {
        this.markEdited();
      }
    }
  }

  async insertToken(token, {afterToken} = {}) {
    if (this.editor) {
      await this.editor.insertToken(token, {afterToken});
    } else {
      this.replaceBody(insertTokenMarker(this.body, token, afterToken));
    }
  }

  replaceBody(body) {
    if (body !== this.body) {
      this.body = body;
      this.externalRevision += 1;
    }
  }

  /** Returns the {header, body} to write for the present body and `title`. */
  createDraft(title = this.resolvedTitle) {
    const header =
      title === this.saved.title
        ? this.saved.header
        : retitleHeader(this.saved, {title, createdAt: this.note.createdAt});
    return {header, body: this.body};
  }

  /** Whether `fileText` has changes that writing the draft would overwrite. */
  conflictsWith(fileText) {
    return (
      fileText !== this.saved.text &&
      fileText !== joinNoteText(this.createDraft())
    );
  }

  /** Takes over the file's content. There must be no unsaved edits. */
  loadFile(file) {
    const hasNewTitle = this.note.title !== this.saved?.title;
    this.markSaved(file, file.content, this.note.title);
    if (hasNewTitle || !file.isUtf8) {
      this.markRenamed(this.title);
    }
    this.readOnlyReason = file.isUtf8 ? null : NOT_UTF8_REASON;
    this.replaceBody(file.content.body);
  }

  // `header` and `body` are the draft's: a body that starts with a typed front
  // matter block would be split differently in file.content.
  markSaved(file, {header, body}, title) {
    const {fields} = file.content;
    this.saved = {text: file.text, header, body, fields, title};
  }

  /** Shows the saved title, unless the field has changed since `fieldText`. */
  markRenamed(fieldText) {
    this.committedTitle = this.saved.title;
    if (this.title === fieldText) {
      this.title = getTitleFieldText(this.saved.title);
      this.isRenameRequested = false;
    }
  }

  /** Switches to a conflict copy, given as NoteCreator.createNote's result. */
  continueInCopy({note, file, copiedTabIds}) {
    this.previousNotes.add(this.note);
    this.note = note;
    this.markSaved(file, file.content, note.title);
    this.markRenamed(this.title);
    this.replaceBody(replaceTabMarkers(this.body, copiedTabIds));
  }
}
