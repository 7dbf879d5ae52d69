import {failWrites} from '../../fakes/fs';
import {createTestApp} from '../../support/create_test_app';
import {failOperation, holdOperation} from '../../support/fs_interception';
import {
  createAppWithOpenNote,
  findNote,
  formatNoteFile,
  openNoteAt,
} from '../../support/note_helpers';
import {NOTE_ID} from '../../support/sample_ids';

async function retitle(noteDocument, title) {
  noteDocument.setTitle(title);
  await noteDocument.commitTitle();
}

describe('a new note', () => {
  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 10, 9, 41)));

  it('is written at once with an id, a dated title and its creation time', async () => {
    const {noteStore, files} = await createTestApp();

    const note = await noteStore.createNote();

    expect(files.readText('untitled-jan-10-2027.md')).toBe(
      `---\nid: ${note.id}\ntitle: Untitled Jan 10, 2027\ncreatedAt: ${new Date().toISOString()}\n---\n`,
    );
  });

  it('leaves the title field blank, also when it is numbered', async () => {
    const {noteStore} = await createTestApp();
    await noteStore.createNote();

    const noteDocument = await noteStore.openNote(await noteStore.createNote());

    expect(noteDocument.note.title).toBe('Untitled Jan 10, 2027 2');
    expect(noteDocument.title).toBe('');
  });

  it('gets its own file when several are created at once', async () => {
    const {noteStore, files} = await createTestApp();

    await Promise.all(
      [1, 2, 3].map(() => noteStore.createNote({title: 'Idea'})),
    );

    expect(files.listPaths()).toEqual(['idea-2.md', 'idea-3.md', 'idea.md']);
  });

  it('is not listed when its write fails', async () => {
    const {noteStore, device} = await createTestApp();
    device.fs.intercept = failWrites;

    await expect(noteStore.createNote()).rejects.toMatchObject({
      userMessage: 'Couldn’t create the note.',
    });
    expect(noteStore.notes).toEqual([]);
  });
});

describe('retitling', () => {
  it('saves a title being typed without renaming the file', async () => {
    const {noteDocument, files} = await createAppWithOpenNote();

    noteDocument.setTitle('Night ');
    await jest.advanceTimersByTimeAsync(1000);

    expect(files.readText('ferry.md')).toBe(
      formatNoteFile('Night', 'line one'),
    );
    expect(noteDocument.title).toBe('Night ');
  });

  it('renames the file when the note closes', async () => {
    const {noteDocument, files} = await createAppWithOpenNote();
    noteDocument.setTitle('Night boat');
    await jest.advanceTimersByTimeAsync(1000);

    await noteDocument.close();

    expect(files.listPaths()).toEqual(['night-boat.md']);
  });

  it('keeps the key and id of the note', async () => {
    const {noteDocument, noteStore} = await createAppWithOpenNote();
    const {key} = noteDocument.note;

    await retitle(noteDocument, 'Night boat');
    await noteStore.rescan();

    expect(noteStore.getNote(key)).toMatchObject({
      id: NOTE_ID,
      path: 'night-boat.md',
    });
  });

  it('gives a cleared title the date of creation', async () => {
    const {noteDocument} = await createAppWithOpenNote();

    await retitle(noteDocument, '  ');

    expect(noteDocument.note.title).toMatch(/^Untitled Jan \d+, 2027$/);
    expect(noteDocument.title).toBe('');
  });

  it('keeps what is typed into the title during a rename', async () => {
    const {noteDocument, device} = await createAppWithOpenNote();
    const held = holdOperation(device.fs, 'writeFile');
    const rename = retitle(noteDocument, 'Night');
    const release = await held;

    noteDocument.setTitle('Night boat');
    release();
    await rename;

    expect(noteDocument.title).toBe('Night boat');
  });

  it.each([
    'Waltz in 6/8: D/F#?',
    '🌧️🎸',
    'Тихая река',
    '雨'.repeat(120),
    '../up',
    '1979',
  ])(
    'keeps the exact title %s, in the same directory, after a restart',
    async title => {
      const app = await createTestApp({files: {'Songs/a.md': 'line one'}});

      await app.noteStore.renameNote(findNote(app, 'Songs/a.md'), title);

      const {noteStore} = await app.restart();
      expect(noteStore.notes).toHaveLength(1);
      expect(noteStore.notes[0]).toMatchObject({
        title,
        directoryPath: 'Songs',
        body: 'line one',
      });
    },
  );

  it('adds no number when only the letter case changes', async () => {
    const app = await createTestApp({
      files: {'paper-boats.md': formatNoteFile('paper boats', 'line one')},
    });

    await app.noteStore.renameNote(app.noteStore.notes[0], 'Paper Boats');

    expect(app.files.listPaths()).toEqual(['paper-boats.md']);
    expect(app.files.readText('paper-boats.md')).toBe(
      formatNoteFile('Paper Boats', 'line one'),
    );
  });

  it.each([
    ['letter case', 'Harbour.md', 'harbour'],
    ['Unicode normalization', 'cafe\u0301.md', 'caf\u00E9'],
  ])(
    'appends " 2" when a file name differs only in %s',
    async (description, fileName, title) => {
      const {noteDocument, files} = await createAppWithOpenNote('line one', {
        [fileName]: 'other',
      });

      await retitle(noteDocument, title);

      expect(noteDocument.title).toBe(`${title} 2`);
      expect(noteDocument.note.path).toBe(`${title}-2.md`);
      expect(files.readText(fileName)).toBe('other');
    },
  );

  it('does not overwrite a file that appeared since the last scan', async () => {
    const {noteDocument, files} = await createAppWithOpenNote();
    files.write('harbour.md', 'other');

    await retitle(noteDocument, 'Harbour');

    expect(files.readText('harbour.md')).toBe('other');
  });

  it('rejects a rename that cannot be written, and keeps the title', async () => {
    const {noteStore, device, messageStore} = await createTestApp({
      files: {'ferry.md': formatNoteFile('Ferry', '')},
    });
    device.fs.intercept = failWrites;

    await expect(
      noteStore.renameNote(noteStore.notes[0], 'Night'),
    ).rejects.toMatchObject({
      userMessage: 'Couldn’t rename the note.',
    });
    expect(noteStore.notes[0].title).toBe('Ferry');
    expect(messageStore.banners.size).toBe(0);
  });

  it('retries a failed rename after the editor has closed', async () => {
    const {noteDocument, device, files} = await createAppWithOpenNote();
    failOperation(device, 'moveFile', 'ferry.md');
    noteDocument.setTitle('Night');
    await noteDocument.close();

    device.fs.intercept = null;
    await jest.advanceTimersByTimeAsync(5000);

    expect(files.listPaths()).toEqual(['night.md']);
  });
});

describe('a file from elsewhere', () => {
  const FOREIGN_LINES =
    "# rehearsal copy\nkey: 'F#'\ntake: 007\ntags: [slow, duet]\n";

  async function openFile(text) {
    const app = await createTestApp({files: {'Low Tide.MD': text}});
    return {...app, noteDocument: await openNoteAt(app, 'Low Tide.MD')};
  }

  it('takes its title from its file name', async () => {
    const {noteDocument} = await openFile('First line');

    expect(noteDocument.title).toBe('Low Tide');
  });

  it.each([
    ['no front matter', ''],
    ['a byte order mark', '\uFEFF'],
    ['a byte order mark and a title', '\uFEFF---\ntitle: Other\n---\n'],
    ['foreign front matter', `---\n${FOREIGN_LINES}---\n`],
  ])(
    'with %s keeps its name and header when the body is edited',
    async (description, header) => {
      const {noteDocument, files} = await openFile(`${header}# Verse\n`);

      noteDocument.setBody(`${noteDocument.body}Frost`);
      await noteDocument.close();

      expect(files.readText('Low Tide.MD')).toBe(`${header}# Verse\nFrost`);
    },
  );

  it('keeps its own front matter lines, in order, when it is retitled', async () => {
    const {noteDocument, files} = await openFile(
      `---\n${FOREIGN_LINES}---\nFirst line`,
    );

    await retitle(noteDocument, 'High Tide');

    const {id, createdAt} = noteDocument.note;
    expect(files.readText('high-tide.md')).toBe(
      `---\n${FOREIGN_LINES}id: ${id}\ntitle: High Tide\ncreatedAt: ${new Date(createdAt).toISOString()}\n---\nFirst line`,
    );
  });
});
