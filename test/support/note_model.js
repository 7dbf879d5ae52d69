import {getMediaPath} from '../../src/formats/media_paths';
import {joinPath} from '../../src/utils/paths';
import {failWrites} from '../fakes/fs';
import {createTestApp} from './create_test_app';
import {
  deleteNoteAndMedia,
  formatNoteFile,
  RECORDING_MARKER,
  TAB_MARKER,
  TAB_TEXT,
} from './note_helpers';
import {AUDIO_PATH, TAB_PATH} from './sample_ids';

const TITLES = ['Ferry', 'ferry', 'Harbour', 'Ferry (conflict)', ''];
const DIRECTORY_PATHS = ['', 'Songs', 'Songs/demos'];

function pickItem(items, choice) {
  return items[choice % items.length];
}

function findLines(text) {
  return text.match(/<line \d+>/g) ?? [];
}

/**
 * Drives the real stores as a user and as another app. Every edit appends a
 * unique line, so the model is the set of lines that must still exist.
 */
export class NoteModel {
  expectedLines = new Set();
  /** The typed lines that have not been seen on disk yet. */
  unsavedLines = new Set();
  noteDocuments = [];
  serialNumber = 0;

  async launch() {
    this.app = await createTestApp({
      files: {
        'ferry.md': formatNoteFile(
          'Ferry',
          `${this.createLine()}${TAB_MARKER}\n${RECORDING_MARKER}\n`,
        ),
        'Songs/Harbour.md': `${this.createLine()}${RECORDING_MARKER}\n`,
        [AUDIO_PATH]: 'audio',
        [TAB_PATH]: TAB_TEXT,
      },
    });
    await this.open(0);
    await this.open(1);
  }

  /** `action` names one of the methods below, and `choice` selects its target. */
  async perform({action, choice}) {
    await this[action](choice);
    this.confirmSavedLines();
  }

  // The user's actions. Those that do not await the app overlap with later ones.

  async open(choice) {
    const note = pickItem(this.app.noteStore.notes, choice);
    const noteDocument =
      note && (await this.app.noteStore.openNote(note).catch(() => null));
    if (noteDocument) {
      this.noteDocuments.push(noteDocument);
    }
  }

  type(choice) {
    const noteDocument = pickItem(this.noteDocuments, choice);
    if (noteDocument) {
      const line = this.createLine();
      this.unsavedLines.add(line.trim());
      noteDocument.setBody(noteDocument.body + line);
    }
  }

  retitle(choice) {
    const noteDocument = pickItem(this.noteDocuments, choice);
    noteDocument?.setTitle(pickItem(TITLES, choice));
    noteDocument?.commitTitle();
  }

  close(choice) {
    const [noteDocument] = this.noteDocuments.splice(
      choice % this.noteDocuments.length,
      1,
    );
    noteDocument?.close();
  }

  create(choice) {
    this.app.noteStore
      .createNote({title: pickItem(TITLES, choice)})
      .catch(() => {});
  }

  move(choice) {
    const {noteStore} = this.app;
    const note = pickItem(noteStore.notes, choice);
    if (note) {
      noteStore
        .moveNote(note, pickItem(DIRECTORY_PATHS, choice))
        .catch(() => {});
    }
  }

  async delete(choice) {
    const {noteStore, files} = this.app;
    await noteStore.rescan();
    const note = pickItem(noteStore.notes, choice);
    if (note) {
      const {body} = await noteStore.readNote(note);
      this.forgetLines(body + files.readText(note.path));
      this.noteDocuments = this.noteDocuments.filter(
        each => each.note !== note,
      );
      await deleteNoteAndMedia(this.app, note);
    }
  }

  // The system's actions.

  rescan() {
    this.app.device.AppState.setState('active');
  }

  wait(choice) {
    return jest.advanceTimersByTimeAsync(
      pickItem([0, 500, 1000, 5000], choice),
    );
  }

  toggleFullDisk() {
    const {fs} = this.app.device;
    fs.intercept = fs.intercept ? null : failWrites;
  }

  /** Ends the process, which may lose only the text that is not on disk yet. */
  async kill() {
    jest.clearAllTimers();
    this.app.device.fs.intercept = () => new Promise(() => {});
    await this.wait(0);
    this.confirmSavedLines();
    this.unsavedLines.forEach(line => this.expectedLines.delete(line));
    this.unsavedLines.clear();
    this.noteDocuments = [];
    jest.clearAllTimers();
    this.app = await this.app.restart();
    await this.open(0);
  }

  // Another app's actions.

  editOutside(choice) {
    return this.changeOutside(choice, (files, path) =>
      files.write(path, files.readText(path) + this.createLine()),
    );
  }

  moveOutside(choice) {
    return this.changeOutside(choice, (files, path) =>
      files.move(path, this.createFreePath(choice)),
    );
  }

  duplicateOutside(choice) {
    return this.changeOutside(choice, (files, path) =>
      files.write(this.createFreePath(choice), files.readText(path)),
    );
  }

  deleteOutside(choice) {
    return this.changeOutside(choice, (files, path) => {
      this.forgetLines(files.readText(path));
      files.remove(path);
    });
  }

  /** Lets all saves finish, restarts, and resolves to the lost lines and media. */
  async findLosses() {
    this.app.device.fs.intercept = null;
    await jest.advanceTimersByTimeAsync(10000);
    const {noteStore, files} = await this.app.restart();
    await jest.advanceTimersByTimeAsync(100);
    const lines = new Set(
      noteStore.notes.flatMap(note => findLines(note.body)),
    );
    const mediaPaths = noteStore.notes.flatMap(note =>
      note.tokens.map(getMediaPath),
    );
    return [
      ...[...this.expectedLines].filter(line => !lines.has(line)),
      ...mediaPaths.filter(path => !files.exists(path)),
    ];
  }

  async changeOutside(choice, change) {
    // No file API can detect a change between the app's comparison and its write.
    await this.wait(0);
    const path = pickItem(this.listNotePaths(), choice);
    if (path) {
      change(this.app.files, path);
    }
  }

  listNotePaths() {
    return this.app.files.listPaths().filter(path => path.endsWith('.md'));
  }

  confirmSavedLines() {
    for (const path of this.listNotePaths()) {
      findLines(this.app.files.readText(path)).forEach(line =>
        this.unsavedLines.delete(line),
      );
    }
  }

  createLine() {
    const line = `<line ${this.serialNumber++}>`;
    this.expectedLines.add(line);
    return `${line}\n`;
  }

  createFreePath(choice) {
    return joinPath(
      pickItem(DIRECTORY_PATHS, choice),
      `outside ${this.serialNumber++}.md`,
    );
  }

  forgetLines(text) {
    findLines(text).forEach(line => this.expectedLines.delete(line));
  }
}
