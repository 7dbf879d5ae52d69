import {autorun} from 'mobx';
import {createTestApp} from '../../support/create_test_app';
import {failOperation} from '../../support/fs_interception';
import {
  createAppWithOpenNote,
  deleteNoteAndMedia,
  findNote,
  formatNoteFile,
  RECORDING_MARKER,
  TAB,
  TAB_MARKER,
  TAB_TEXT,
} from '../../support/note_helpers';
import {AUDIO_PATH, NOTE_ID, TAB_PATH} from '../../support/sample_ids';

describe('moveNote', () => {
  it('includes an edit made less than 1 s before', async () => {
    const {noteDocument, noteStore, files} = await createAppWithOpenNote();
    noteDocument.setBody('just typed');

    await noteStore.moveNote(noteDocument.note, 'Songs');

    expect(files.listPaths()).toEqual(['Songs/ferry.md']);
    expect(files.readText('Songs/ferry.md')).toBe(
      formatNoteFile('Ferry', 'just typed'),
    );
  });

  it('saves later edits to the new path', async () => {
    const {noteDocument, noteStore, files} = await createAppWithOpenNote();
    await noteStore.moveNote(noteDocument.note, 'Songs');

    noteDocument.setBody('later');
    await noteDocument.close();

    expect(files.listPaths()).toEqual(['Songs/ferry.md']);
    expect(files.readText('Songs/ferry.md')).toMatch(/later$/);
  });

  it('does not notify the observers of another note’s title', async () => {
    const app = await createTestApp({files: {'a.md': '', 'b.md': ''}});
    const otherNote = findNote(app, 'b.md');
    const titles = [];
    autorun(() => titles.push(otherNote.title));

    await app.noteStore.moveNote(findNote(app, 'a.md'), 'Songs');

    expect(titles).toEqual(['b']);
  });

  it('numbers the title when the name is taken', async () => {
    const {noteDocument, noteStore, files} = await createAppWithOpenNote(
      'line one',
      {'Songs/Ferry.md': 'other'},
    );

    await noteStore.moveNote(noteDocument.note, 'Songs');

    expect(files.readText('Songs/ferry-2.md')).toBe(
      formatNoteFile('Ferry 2', 'line one'),
    );
    expect(files.readText('Songs/Ferry.md')).toBe('other');
  });

  it('numbers only the name of a file without a title', async () => {
    const app = await createTestApp({
      files: {'Low Tide.md': 'mine', 'Songs/Low Tide.md': 'other'},
    });

    await app.noteStore.moveNote(findNote(app, 'Low Tide.md'), 'Songs');

    expect(app.files.readText('Songs/Low Tide 2.md')).toBe('mine');
  });

  it('does nothing for the directory that the note is in', async () => {
    const {noteDocument, noteStore, files} = await createAppWithOpenNote();

    await noteStore.moveNote(noteDocument.note, '');

    expect(files.listPaths()).toEqual(['ferry.md']);
  });

  it('rejects and keeps the path when the move fails', async () => {
    const {noteDocument, noteStore, device} = await createAppWithOpenNote();
    failOperation(device, 'moveFile');

    await expect(
      noteStore.moveNote(noteDocument.note, 'Songs'),
    ).rejects.toMatchObject({userMessage: 'Couldn’t move the note.'});
    expect(noteDocument.note.path).toBe('ferry.md');
  });
});

describe('deleteNote', () => {
  const MEDIA_FILES = {[AUDIO_PATH]: 'audio', [TAB_PATH]: TAB_TEXT};
  const BODY = `${RECORDING_MARKER}\n${TAB_MARKER}`;

  it('keeps the media', async () => {
    const {noteDocument, noteStore, files} = await createAppWithOpenNote(
      BODY,
      MEDIA_FILES,
    );

    await noteStore.deleteNote(noteDocument.note);

    expect(files.listPaths()).toEqual([TAB_PATH, AUDIO_PATH]);
    expect(noteStore.notes).toEqual([]);
  });

  it('resolves to the tokens of the note, also unsaved ones', async () => {
    const {noteDocument, noteStore} = await createAppWithOpenNote();
    noteDocument.setBody(TAB_MARKER);

    expect(await noteStore.deleteNote(noteDocument.note)).toEqual([TAB]);
  });

  it('keeps a recording that a conflict copy shares with its original', async () => {
    const app = await createAppWithOpenNote(BODY, MEDIA_FILES);
    const {noteDocument, files} = app;
    files.write('ferry.md', formatNoteFile('Ferry', `${BODY}\noutside`));
    noteDocument.setBody(`${BODY}\ninside`);
    await noteDocument.close();

    const keptCount = await deleteNoteAndMedia(app, noteDocument.note);

    expect(keptCount).toBe(1);
    expect(files.listPaths()).toEqual(['ferry.md', TAB_PATH, AUDIO_PATH]);
  });

  it('is not undone by a pending autosave', async () => {
    const {noteDocument, noteStore, files} = await createAppWithOpenNote();
    noteDocument.setBody('just typed');

    await noteStore.deleteNote(noteDocument.note);
    await noteDocument.close();
    await jest.advanceTimersByTimeAsync(10000);

    expect(files.listPaths()).toEqual([]);
  });

  it('does not touch a new note at the same path when it is repeated', async () => {
    const {noteDocument, noteStore, files} = await createAppWithOpenNote();
    await noteStore.deleteNote(noteDocument.note);
    await noteStore.createNote({title: 'Ferry'});

    await noteStore.deleteNote(noteDocument.note);

    expect(files.listPaths()).toEqual(['ferry.md']);
  });

  it('keeps the note and its media when the file cannot be removed', async () => {
    const {noteDocument, noteStore, files, device} =
      await createAppWithOpenNote(BODY, MEDIA_FILES);
    failOperation(device, 'unlink', 'ferry.md');

    await expect(noteStore.deleteNote(noteDocument.note)).rejects.toMatchObject(
      {
        userMessage: 'Couldn’t delete the note.',
      },
    );
    expect(files.listPaths()).toEqual(['ferry.md', TAB_PATH, AUDIO_PATH]);
  });
});

describe('importNoteFile', () => {
  it('writes a new file byte for byte', async () => {
    const {noteStore, files} = await createTestApp();
    const text = '\uFEFF# Verse\r\nFrost  \r\n';

    await noteStore.importNoteFile({fileName: 'Low Tide.md', text});

    expect(files.readText('Low Tide.md')).toBe(text);
  });

  it('makes a numbered copy when the name is taken', async () => {
    const {noteStore, files} = await createTestApp({
      files: {'low tide.md': 'mine'},
    });

    const note = await noteStore.importNoteFile({
      fileName: 'Low Tide.md',
      text: 'theirs',
    });

    expect(note).toMatchObject({title: 'Low Tide 2', body: 'theirs'});
    expect(files.readText('low tide.md')).toBe('mine');
  });

  it('makes a copy with a new id and its own tabs when the id is taken', async () => {
    const text = formatNoteFile('Ferry', TAB_MARKER);
    const {noteStore, files} = await createTestApp({
      files: {'Songs/ferry.md': text, [TAB_PATH]: TAB_TEXT},
    });

    const note = await noteStore.importNoteFile({fileName: 'ferry.md', text});

    expect(note.id).not.toBe(NOTE_ID);
    expect(note.tabIds).not.toContain(TAB.id);
    expect(files.exists(`media/${note.tabIds[0]}.tab.json`)).toBe(true);
  });

  it('refuses text that contains NUL', async () => {
    const {noteStore} = await createTestApp();

    await expect(
      noteStore.importNoteFile({fileName: 'a.md', text: 'a\0'}),
    ).rejects.toMatchObject({
      userMessage: 'This file isn’t saved as UTF-8.',
    });
  });
});
