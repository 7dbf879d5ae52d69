import {MAX_NOTE_BYTES} from '../../../src/formats/notes/note_content';
import {failWrites} from '../../fakes/fs';
import {createTestApp} from '../../support/create_test_app';
import {holdOperation, recordPaths} from '../../support/fs_interception';
import {
  createAppWithOpenNote,
  findNote,
  formatNoteFile,
  openNoteAt,
  RECORDING,
  RECORDING_MARKER,
} from '../../support/note_helpers';

function getBanner({messageStore}) {
  return [...messageStore.banners.values()][0];
}

describe('saving', () => {
  it('writes nothing when a note is opened and closed', async () => {
    const app = await createTestApp({files: {'A b.md': 'line one\r\n'}});
    const writtenPaths = recordPaths(app.device, 'writeFile');

    await (await openNoteAt(app, 'A b.md')).close();

    expect(writtenPaths).toEqual([]);
    expect(app.files.listPaths()).toEqual(['A b.md']);
  });

  it.each([
    ['1 s after an edit', () => jest.advanceTimersByTimeAsync(1000)],
    ['on close', app => app.noteDocument.close()],
    [
      'when the app leaves the foreground',
      app => app.device.AppState.setState('inactive'),
    ],
  ])('writes the exact text %s', async (description, triggerSave) => {
    const app = await createAppWithOpenNote();
    const body = 'Kettle on at five\nFrost  \r\n\n\n---\nNobody is driving';

    app.noteDocument.setBody(body);
    await triggerSave(app);

    expect(app.files.readText('ferry.md')).toBe(formatNoteFile('Ferry', body));
  });

  it('moves the saved note to the top of the list', async () => {
    const {noteDocument, noteStore} = await createAppWithOpenNote('', {
      'newer.md': '',
    });

    noteDocument.setBody('line two');
    await noteDocument.save();

    expect(noteStore.notes.map(note => note.path)).toEqual([
      'ferry.md',
      'newer.md',
    ]);
  });

  it('pulls the text from the attached editor first', async () => {
    const {noteDocument, files} = await createAppWithOpenNote();
    noteDocument.attachEditor({
      flushEdits: async () => noteDocument.setBody('typed'),
    });

    noteDocument.markEdited();
    await jest.advanceTimersByTimeAsync(1000);

    expect(files.readText('ferry.md')).toBe(formatNoteFile('Ferry', 'typed'));
  });

  it('saves the known text when the editor cannot be asked', async () => {
    const {noteDocument, files} = await createAppWithOpenNote();
    noteDocument.attachEditor({
      flushEdits: () => Promise.reject(new Error('unmounted')),
    });

    noteDocument.setBody('typed');
    await noteDocument.close();

    expect(files.readText('ferry.md')).toBe(formatNoteFile('Ferry', 'typed'));
  });

  it('saves an edit that is made during a write', async () => {
    const {noteDocument, device, files} = await createAppWithOpenNote();
    const held = holdOperation(device.fs, 'writeFile');
    noteDocument.setBody('first');
    noteDocument.save();
    const release = await held;

    noteDocument.setBody('second');
    release();
    await jest.advanceTimersByTimeAsync(1000);

    expect(files.readText('ferry.md')).toBe(formatNoteFile('Ferry', 'second'));
  });

  it('keeps a note editable after NUL or half an emoji is pasted into it', async () => {
    const app = await createAppWithOpenNote();
    app.noteDocument.setBody('a\0b\uD83C');
    await app.noteDocument.save();
    app.noteDocument.setBody('a\0b\uD83Cc');
    await app.noteDocument.close();

    const reopened = await openNoteAt(app, 'ferry.md');

    expect(reopened).toMatchObject({body: 'ab\uFFFDc', readOnlyReason: null});
  });

  it('appends a token to a closed note', async () => {
    const {noteStore, files} = await createTestApp({
      files: {'a.md': 'line one'},
    });

    const isSaved = await noteStore.addToken(noteStore.notes[0], RECORDING);

    expect(isSaved).toBe(true);
    expect(files.readText('a.md')).toBe(`line one\n${RECORDING_MARKER}`);
  });

  it('lets the attached editor position a token', async () => {
    const {noteDocument, noteStore} = await createAppWithOpenNote();
    noteDocument.attachEditor({
      flushEdits: async () => {},
      insertToken: async () =>
        noteDocument.setBody(`line ${RECORDING_MARKER}one`),
    });

    await noteStore.addToken(noteDocument.note, RECORDING);

    expect(noteDocument.note.body).toBe(`line ${RECORDING_MARKER}one`);
  });
});

describe('a failed save', () => {
  async function closeWithFailedSave() {
    const app = await createAppWithOpenNote();
    app.device.fs.intercept = failWrites;
    app.noteDocument.setBody('unsaved');
    await app.noteDocument.close();
    return {...app, note: app.noteDocument.note};
  }

  it('shows a banner and leaves the file whole', async () => {
    const app = await closeWithFailedSave();

    expect(getBanner(app).text).toContain('Couldn’t save “Ferry”');
    expect(app.files.readText('ferry.md')).toBe(
      formatNoteFile('Ferry', 'line one'),
    );
  });

  it('keeps the text for the next time the note opens', async () => {
    const {noteStore, note} = await closeWithFailedSave();
    await noteStore.rescan();

    expect((await noteStore.openNote(note)).body).toBe('unsaved');
  });

  it.each([
    ['by itself', () => jest.advanceTimersByTimeAsync(5000)],
    ['from the banner', app => getBanner(app).actions[0].onPress()],
  ])('is retried %s, which clears the banner', async (description, retry) => {
    const app = await closeWithFailedSave();
    app.device.fs.intercept = null;

    await retry(app);

    expect(app.files.readText('ferry.md')).toBe(
      formatNoteFile('Ferry', 'unsaved'),
    );
    expect(getBanner(app)).toBeUndefined();
  });

  it('does not block sharing the text from memory', async () => {
    const {noteStore, note} = await closeWithFailedSave();

    expect(await noteStore.readNote(note)).toEqual({
      title: 'Ferry',
      body: 'unsaved',
      fileText: formatNoteFile('Ferry', 'unsaved'),
    });
  });

  it('does not block deleting the note, or bring it back later', async () => {
    const app = await closeWithFailedSave();

    await app.noteStore.deleteNote(app.note);
    app.device.fs.intercept = null;
    await jest.advanceTimersByTimeAsync(10000);

    expect(app.files.listPaths()).toEqual([]);
    expect(getBanner(app)).toBeUndefined();
  });
});

describe('the size limit', () => {
  const OVERSIZED_TEXT = 'a'.repeat(MAX_NOTE_BYTES + 1);

  it('stops a save, names the limit and keeps the file', async () => {
    const app = await createAppWithOpenNote();

    app.noteDocument.setBody(OVERSIZED_TEXT);
    await app.noteDocument.save();

    expect(getBanner(app).text).toContain('2 MB');
    expect(app.files.readText('ferry.md')).toBe(
      formatNoteFile('Ferry', 'line one'),
    );
  });

  it('lists a larger file but does not read it', async () => {
    const app = await createTestApp({files: {'big.md': OVERSIZED_TEXT}});
    const readPaths = recordPaths(app.device, 'readFile');

    await expect(openNoteAt(app, 'big.md')).rejects.toMatchObject({
      userMessage: 'This note is over the 2 MB limit.',
    });
    expect(readPaths).toEqual([]);
  });
});

describe.each([
  ['Latin-1', Buffer.from('café noir', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFcafé noir', 'utf16le')],
])('a %s file', (encoding, bytes) => {
  async function openFile() {
    const app = await createTestApp({files: {'old.md': bytes}});
    return {...app, noteDocument: await openNoteAt(app, 'old.md')};
  }

  it('opens read-only with the cause, and is never written', async () => {
    const {noteDocument, files} = await openFile();

    noteDocument.setBody('typed');
    noteDocument.setTitle('New');
    await noteDocument.close();

    expect(noteDocument.readOnlyReason).toBe('This file isn’t saved as UTF-8');
    expect(files.readBytes('old.md').equals(bytes)).toBe(true);
  });

  it('refuses a token with the cause', async () => {
    const app = await openFile();

    await expect(
      app.noteStore.addToken(findNote(app, 'old.md'), RECORDING),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('UTF-8'),
    });
  });

  it('has an editable copy with its readable text', async () => {
    const {noteDocument, noteStore} = await openFile();

    const copy = await noteStore.openNote(
      await noteDocument.createEditableCopy(),
    );

    expect(copy).toMatchObject({
      title: 'old (copy)',
      body: expect.stringContaining('caf\uFFFD noir'),
      readOnlyReason: null,
    });
  });
});
