import {createTestApp} from '../../support/create_test_app';
import {failOperation, holdOperation} from '../../support/fs_interception';
import {
  createAppWithOpenNote,
  findNote,
  formatNoteFile,
  openNoteAt,
  TAB,
  TAB_MARKER,
  TAB_TEXT,
} from '../../support/note_helpers';
import {NOTE_ID, TAB_PATH} from '../../support/sample_ids';

const OUTSIDE_TEXT = formatNoteFile('Ferry', 'line one\noutside');

function saveBody(noteDocument, body) {
  noteDocument.setBody(body);
  return noteDocument.save();
}

describe('an open note without edits', () => {
  it('reloads its body and title on return to the foreground', async () => {
    const {noteDocument, files, device} = await createAppWithOpenNote();
    files.write('ferry.md', formatNoteFile('Night', 'outside'));

    await device.AppState.setState('active');

    expect(noteDocument).toMatchObject({
      title: 'Night',
      body: 'outside',
      externalRevision: 1,
    });
  });

  it('does not reload when only the modification time changed', async () => {
    const {noteDocument, files, noteStore} = await createAppWithOpenNote();
    files.write('ferry.md', files.readText('ferry.md'));

    await noteStore.rescan();

    expect(noteDocument.externalRevision).toBe(0);
  });

  it('becomes read-only when the file is saved in another encoding', async () => {
    const {noteDocument, files, noteStore} = await createAppWithOpenNote();
    files.write('ferry.md', Buffer.from('café', 'latin1'));

    await noteStore.rescan();

    expect(noteDocument.readOnlyReason).toContain('UTF-8');
  });

  it('stays deleted after it was deleted elsewhere', async () => {
    const {noteDocument, files, noteStore} = await createAppWithOpenNote();
    files.remove('ferry.md');

    await noteStore.rescan();
    await noteDocument.close();

    expect(files.listPaths()).toEqual([]);
    expect(noteStore.notes).toEqual([]);
  });
});

describe('a note that changed on both sides', () => {
  async function createConflict(body = 'inside', files = {}) {
    const app = await createAppWithOpenNote('line one', files);
    app.files.write('ferry.md', OUTSIDE_TEXT);
    app.noteDocument.setBody(body);
    return app;
  }

  it('keeps the outside version, and continues in exactly one copy', async () => {
    const {noteDocument, files} = await createConflict();

    await noteDocument.save();
    await saveBody(noteDocument, 'inside, and more');
    await noteDocument.close();

    expect(files.listPaths()).toEqual(['ferry-conflict.md', 'ferry.md']);
    expect(files.readText('ferry.md')).toBe(OUTSIDE_TEXT);
    expect(files.readText('ferry-conflict.md')).toMatch(/inside, and more$/);
  });

  it('tells the user the title of the copy', async () => {
    const {noteDocument, messageStore} = await createConflict();

    await noteDocument.save();

    expect(noteDocument.title).toBe('Ferry (conflict)');
    expect(messageStore.toast.text).toContain('“Ferry (conflict)”');
  });

  it('lists both versions under different ids', async () => {
    const {noteStore} = await createConflict();

    await noteStore.rescan();

    const [copy, original] = noteStore.notes;
    expect(original).toMatchObject({id: NOTE_ID, body: 'line one\noutside'});
    expect(copy).toMatchObject({
      id: expect.not.stringMatching(NOTE_ID),
      body: 'inside',
    });
  });

  it('gives the copy its own copy of each tab', async () => {
    const {noteDocument, files} = await createConflict(TAB_MARKER, {
      [TAB_PATH]: TAB_TEXT,
    });

    await noteDocument.save();

    const [copyId] = noteDocument.note.tabIds;
    expect(noteDocument).toMatchObject({
      body: `{{tab:${copyId}}}`,
      externalRevision: 1,
    });
    expect(
      JSON.parse(files.readText(`media/${copyId}.tab.json`)),
    ).toMatchObject({
      id: copyId,
      noteId: noteDocument.note.id,
      name: 'Intro riff',
    });
    expect(files.readText(TAB_PATH)).toBe(TAB_TEXT);
  });

  it('keeps the marker of a damaged tab', async () => {
    const {noteDocument} = await createConflict(TAB_MARKER, {[TAB_PATH]: '{'});

    await noteDocument.save();

    expect(noteDocument.note.tabIds).toEqual([TAB.id]);
  });

  it('leaves no tab copies behind when the copy cannot be written', async () => {
    const {noteDocument, files, storageRoot} = await createConflict(
      TAB_MARKER,
      {[TAB_PATH]: TAB_TEXT},
    );
    const writeText = storageRoot.writeText.bind(storageRoot);
    storageRoot.writeText = (path, text) =>
      path.endsWith('.md')
        ? Promise.reject(new Error('no space'))
        : writeText(path, text);

    await noteDocument.save();

    expect(files.listPaths()).toEqual(['ferry.md', TAB_PATH]);
  });

  it('keeps what is typed while the copy is being written', async () => {
    const {noteDocument, device} = await createConflict(TAB_MARKER, {
      [TAB_PATH]: TAB_TEXT,
    });
    let editorText = TAB_MARKER;
    noteDocument.attachEditor({
      flushEdits: async () => noteDocument.setBody(editorText),
    });
    const held = holdOperation(device.fs, 'writeFile');
    const save = noteDocument.save();
    const release = await held;

    editorText += ' typed';
    release();
    await save;

    expect(noteDocument.body).toMatch(/}} typed$/);
  });

  it('does not reload over an edit that starts while the file is being read', async () => {
    const {noteDocument, files, device, noteStore} =
      await createAppWithOpenNote();
    files.write('ferry.md', OUTSIDE_TEXT);
    const held = holdOperation(device.fs, 'stat');
    const rescan = noteStore.rescan();
    const release = await held;

    noteDocument.attachEditor({
      flushEdits: async () => noteDocument.setBody('inside'),
    });
    noteDocument.markEdited();
    release();
    await rescan;
    await noteDocument.close();

    expect(noteStore.notes.map(note => note.body)).toEqual([
      'inside',
      'line one\noutside',
    ]);
  });

  it('makes no copy when both sides made the same edit', async () => {
    const {noteDocument, files} = await createConflict('line one\noutside');

    await noteDocument.save();

    expect(files.listPaths()).toEqual(['ferry.md']);
  });

  it('makes no copy when only the modification time changes, across ten autosaves', async () => {
    const {noteDocument, files} = await createAppWithOpenNote();

    for (let editCount = 1; editCount <= 10; editCount++) {
      files.write('ferry.md', files.readText('ferry.md'));
      noteDocument.setBody(`edit ${editCount}`);
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(files.listPaths()).toEqual(['ferry.md']);
    expect(files.readText('ferry.md')).toBe(formatNoteFile('Ferry', 'edit 10'));
  });
});

describe('an edited note whose file is gone', () => {
  it('follows its id to the one new path that has it', async () => {
    const {noteDocument, files} = await createAppWithOpenNote();
    files.move('ferry.md', 'Songs/boat.md');

    await saveBody(noteDocument, 'inside');

    expect(files.listPaths()).toEqual(['Songs/boat.md']);
    expect(files.readText('Songs/boat.md')).toBe(
      formatNoteFile('Ferry', 'inside'),
    );
  });

  it('follows a file without an id by its text', async () => {
    const app = await createTestApp({files: {'a.md': 'line one'}});
    const noteDocument = await openNoteAt(app, 'a.md');
    app.files.move('a.md', 'b.md');

    await saveBody(noteDocument, 'inside');

    expect(app.files.listPaths()).toEqual(['b.md']);
    expect(noteDocument.note.title).toBe('b');
  });

  it('is written again when two new paths have its id', async () => {
    const {noteDocument, files} = await createAppWithOpenNote();
    files.write('b.md', files.readText('ferry.md'));
    files.move('ferry.md', 'a.md');

    await saveBody(noteDocument, 'inside');

    expect(files.readText('ferry.md')).toBe(formatNoteFile('Ferry', 'inside'));
  });

  it('does not take over an older duplicate of its id', async () => {
    const duplicateText = formatNoteFile('Ferry', 'line one');
    const {noteDocument, files} = await createAppWithOpenNote('line one', {
      'ferry copy.md': duplicateText,
    });
    files.remove('ferry.md');

    await saveBody(noteDocument, 'inside');

    expect(files.readText('ferry copy.md')).toBe(duplicateText);
    expect(files.readText('ferry.md')).toBe(formatNoteFile('Ferry', 'inside'));
  });

  it('is listed again, with its directory, after both were deleted', async () => {
    const app = await createTestApp({files: {'Songs/a.md': 'line one'}});
    const noteDocument = await openNoteAt(app, 'Songs/a.md');
    app.files.remove('Songs');
    await app.noteStore.rescan();

    await saveBody(noteDocument, 'inside');

    expect(findNote(app, 'Songs/a.md')).toBe(noteDocument.note);
    expect(app.directoryStore.directories).toMatchObject([
      {path: 'Songs', noteCount: 1},
    ]);
  });

  it('is not written again while the root is unreadable', async () => {
    const {noteDocument, files, device} = await createAppWithOpenNote();
    files.remove('ferry.md');
    failOperation(device, 'readDir');

    expect(await saveBody(noteDocument, 'inside')).toBe(false);
    expect(files.listPaths()).toEqual([]);
  });
});

describe('opening a note before the next rescan', () => {
  it('shows what the file holds now', async () => {
    const app = await createTestApp({files: {'a.md': 'line one'}});
    app.files.write('a.md', 'outside');

    expect((await openNoteAt(app, 'a.md')).body).toBe('outside');
  });

  it('says that it is gone, and drops it from the list', async () => {
    const app = await createTestApp({files: {'a.md': 'line one'}});
    app.files.remove('a.md');

    await expect(openNoteAt(app, 'a.md')).rejects.toMatchObject({
      userMessage: 'This note was moved or deleted.',
    });
    expect(app.noteStore.notes).toEqual([]);
  });
});
