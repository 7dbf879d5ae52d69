import {autorun} from 'mobx';
import {createTestApp} from '../../support/create_test_app';
import {
  failOperation,
  holdOperation,
  recordPaths,
} from '../../support/fs_interception';
import {
  findNote,
  formatNoteFile,
  openNoteAt,
  RECORDING,
  RECORDING_MARKER,
  TAB,
  TAB_MARKER,
} from '../../support/note_helpers';

const TEMPORARY_PATH = '.7c9e6679-7425-40de-944b-e07fc1f90ae7.tmp';

function getPaths({noteStore}) {
  return noteStore.notes.map(note => note.path);
}

/** Launches with `0.md` to `99.md`, oldest first, and collects the paths read. */
async function launchWithManyNotes() {
  let readPaths;
  const app = await createTestApp({
    files: Object.fromEntries(
      Array.from({length: 100}, (_, index) => [`${index}.md`, `body ${index}`]),
    ),
    prepareDevice(device) {
      readPaths = recordPaths(device, 'readFile');
    },
  });
  return {...app, readPaths};
}

async function finishIndexing({noteStore}) {
  await jest.advanceTimersByTimeAsync(100);
  await noteStore.waitForIndex();
}

describe('the scan', () => {
  it('lists .md files in any letter case and directory, newest first', async () => {
    const app = await createTestApp({
      files: {'a.md': '', 'Songs/B.MD': '', 'Songs/media/c.md': ''},
    });

    expect(getPaths(app)).toEqual(['Songs/media/c.md', 'Songs/B.MD', 'a.md']);
  });

  it('ignores dotfiles, other types and the media directory', async () => {
    const app = await createTestApp({
      files: {
        '._a.md': '',
        '.Trash/b.md': '',
        'c.txt': '',
        'media/d.md': '',
        'e.md/f.png': '',
      },
    });

    expect(getPaths(app)).toEqual([]);
  });

  it('lists both files that share an id', async () => {
    const text = formatNoteFile('Ferry', '');
    const app = await createTestApp({
      files: {'ferry.md': text, 'ferry 2.md': text},
    });

    expect(getPaths(app)).toEqual(['ferry 2.md', 'ferry.md']);
  });

  it('indexes the tokens and the creation time', async () => {
    const {noteStore} = await createTestApp({
      files: {
        'ferry.md': formatNoteFile(
          'Ferry',
          `${RECORDING_MARKER}\n${TAB_MARKER}`,
        ),
      },
    });

    expect(noteStore.notes[0]).toMatchObject({
      recordingIds: [RECORDING.id],
      tabIds: [TAB.id],
      createdAt: Date.UTC(2027, 0, 10, 9, 41),
    });
  });

  it('enters the error state and changes nothing when the root is unreadable', async () => {
    const {noteStore, device, files} = await createTestApp({
      files: {'a.md': ''},
    });
    failOperation(device, 'readDir');

    await noteStore.rescan();

    expect(noteStore.status).toBe('error');
    expect(files.listPaths()).toEqual(['a.md']);
  });

  it('leaves the error state on the next rescan', async () => {
    const app = await createTestApp({
      files: {'a.md': ''},
      prepareDevice: device => failOperation(device, 'readDir'),
    });
    app.device.fs.intercept = null;

    await app.noteStore.rescan();

    expect(app.noteStore.status).toBe('ready');
    expect(getPaths(app)).toEqual(['a.md']);
  });

  it('names an unreadable directory and lists the other notes', async () => {
    const app = await createTestApp({
      files: {'a.md': '', 'Locked/b.md': ''},
      prepareDevice: device => failOperation(device, 'readDir', 'Locked'),
    });

    expect(getPaths(app)).toEqual(['a.md']);
    expect(app.messageStore.toast.text).toContain('“Locked”');
  });

  it('stops at depth 16 and names the limit', async () => {
    const deepestPath = `${'d/'.repeat(16)}a.md`;
    const app = await createTestApp({
      files: {[deepestPath]: '', [`d/${deepestPath}`]: ''},
    });

    expect(getPaths(app)).toEqual([deepestPath]);
    expect(app.messageStore.toast.text).toContain('16');
  });

  it('removes a temporary file that an earlier process left', async () => {
    const app = await createTestApp({
      files: {[TEMPORARY_PATH]: 'partial', '.other.tmp': ''},
    });
    jest.advanceTimersByTime(1000);

    const {files} = await app.restart();

    expect(files.exists(TEMPORARY_PATH)).toBe(false);
    expect(files.exists('.other.tmp')).toBe(true);
  });

  it('keeps a temporary file that this process is writing', async () => {
    const {noteStore, files} = await createTestApp();
    files.write(TEMPORARY_PATH, 'partial');

    await noteStore.rescan();

    expect(files.exists(TEMPORARY_PATH)).toBe(true);
  });
});

describe('indexing', () => {
  it('is ready after reading the 30 newest notes', async () => {
    const {noteStore, readPaths} = await launchWithManyNotes();

    expect(noteStore).toMatchObject({status: 'ready', isIndexComplete: false});
    expect(readPaths).toHaveLength(30);
    expect(noteStore.notes.findIndex(note => !note.isIndexed)).toBe(30);
  });

  it('reads the rest in the background, each note once', async () => {
    const app = await launchWithManyNotes();

    await finishIndexing(app);

    expect(app.readPaths).toHaveLength(100);
    expect(findNote(app, '0.md').body).toBe('body 0');
  });

  it('reads the requested notes in the next batch', async () => {
    const app = await launchWithManyNotes();

    app.noteStore.indexNotes([findNote(app, '0.md')]);
    await finishIndexing(app);

    expect(app.readPaths[30]).toMatch(/\/0\.md$/);
  });

  it('lets a note be created before it has finished', async () => {
    const app = await launchWithManyNotes();

    await app.noteStore.createNote({title: '0'});

    expect(getPaths(app)[0]).toBe('0-2.md');
  });

  it('does not replace a saved body with an older read', async () => {
    const app = await launchWithManyNotes();
    const note = findNote(app, '69.md');
    const held = holdOperation(app.device.fs, 'readFile');
    jest.advanceTimersByTime(0);
    const release = await held;
    const noteDocument = await app.noteStore.openNote(note);
    noteDocument.setBody('typed');
    await noteDocument.close();

    app.files.write('69.md', 'older read');
    release();
    await finishIndexing(app);

    expect(note.body).toBe('typed');
  });

  it('completes despite an unreadable note, and reads it on the next rescan', async () => {
    const app = await createTestApp({
      files: {'a.md': 'line one'},
      prepareDevice: device => failOperation(device, 'readFile'),
    });
    expect(app.noteStore.isIndexComplete).toBe(true);
    app.device.fs.intercept = null;

    await app.noteStore.rescan();

    expect(findNote(app, 'a.md').body).toBe('line one');
  });
});

describe('a rescan', () => {
  it('reads no note when nothing changed, even with one open', async () => {
    const app = await createTestApp({files: {'a.md': 'a', 'Songs/b.md': 'b'}});
    await openNoteAt(app, 'a.md');
    const readPaths = recordPaths(app.device, 'readFile');

    await app.device.AppState.setState('active');

    expect(readPaths).toEqual([]);
  });

  it('notifies no observer when nothing changed', async () => {
    const {noteStore} = await createTestApp({files: {'a.md': 'a'}});
    const observe = jest.fn(() => noteStore.notes.map(note => note.title));
    autorun(observe);

    await noteStore.rescan();

    expect(observe).toHaveBeenCalledTimes(1);
  });

  it('reads only the note that changed', async () => {
    const app = await createTestApp({files: {'a.md': 'one', 'b.md': 'b'}});
    app.files.write('a.md', 'two');
    const readPaths = recordPaths(app.device, 'readFile');

    await app.device.AppState.setState('active');

    expect(readPaths).toEqual([app.files.resolve('a.md')]);
    expect(app.noteStore.notes[0].body).toBe('two');
  });

  it('picks up new, moved and deleted files', async () => {
    const app = await createTestApp({files: {'a.md': 'a', 'b.md': 'b'}});
    app.files.remove('a.md');
    app.files.move('b.md', 'Songs/b.md');
    app.files.write('c.md', 'c');

    await app.device.AppState.setState('active');

    expect(getPaths(app)).toEqual(['c.md', 'Songs/b.md']);
  });
});
