import {Buffer} from 'buffer';
import {getTabPath} from '../../../src/formats/media_paths';
import {failWrites} from '../../fakes/fs';
import {createTestApp} from '../../support/create_test_app';
import {
  NOTE_PATH,
  openTestTab,
  readFirstFret,
} from '../../support/open_test_tab';
import {TAB_ID, TAB_PATH} from '../../support/sample_ids';
import {buildColumn, buildTabText} from '../../support/tab_fixtures';

const TAB_TOKEN = {type: 'tab', id: TAB_ID};
const OUTSIDE_TEXT = buildTabText({columns: [buildColumn({1: 9})]});

describe('creating a tab', () => {
  it('writes four empty bars in the default tuning', async () => {
    const defaultTuning = ['G2', 'D2', 'A1', 'E1'];
    const {noteStore, tabStore, files} = await createTestApp({
      settings: {defaultTuning},
    });
    const note = await noteStore.createNote({title: 'Ferry'});

    const id = await tabStore.createTab({note});

    const tab = JSON.parse(files.readText(getTabPath(id)));
    expect(tab).toMatchObject({
      version: 1,
      id,
      noteId: note.id,
      fileName: getTabPath(id),
      tuning: defaultTuning,
    });
    expect(tab.columns).toHaveLength(32);
  });
});

describe('saving a tab', () => {
  it.each([
    ['1 s after an edit', () => jest.advanceTimersByTimeAsync(1000)],
    ['on close', app => app.tabStore.closeTab(app.tabDocument)],
    [
      'on leaving the foreground',
      app => app.device.AppState.setState('background'),
    ],
  ])('writes the file %s', async (_, triggerSave) => {
    const app = await openTestTab();

    app.editor.enterDigit(3);
    await triggerSave(app);

    expect(readFirstFret(app.files)).toBe(3);
  });

  it('leaves the bytes alone when the edits cancel out', async () => {
    const text = JSON.stringify(JSON.parse(buildTabText()), null, 4);
    const {editor, tabStore, tabDocument, files} = await openTestTab(text);

    editor.enterDigit(3);
    tabDocument.draft.undo();
    await tabStore.closeTab(tabDocument);

    expect(files.readText(TAB_PATH)).toBe(text);
  });

  it('keeps unknown keys of the tab and of an edited column', async () => {
    const {editor, tabDocument, files} = await openTestTab(
      buildTabText({key: 'Am', columns: [buildColumn({}, {lyric: 'la'})]}),
    );

    editor.enterDigit(3);
    await tabDocument.save();

    expect(JSON.parse(files.readText(TAB_PATH))).toMatchObject({
      key: 'Am',
      columns: [{lyric: 'la'}],
    });
  });

  it('makes a new name searchable', async () => {
    const {tabStore, mediaStore} = await openTestTab();

    await tabStore.renameTab(TAB_ID, 'Outro');

    expect(mediaStore.getMediaName(TAB_TOKEN)).toBe('Outro');
  });

  it('writes the file again if it vanished', async () => {
    const {editor, tabDocument, files} = await openTestTab();
    files.remove(TAB_PATH);

    editor.enterDigit(3);
    await tabDocument.save();

    expect(readFirstFret(files)).toBe(3);
  });
});

describe('a failed save', () => {
  async function closeWithFailedSave() {
    const app = await openTestTab();
    app.device.fs.intercept = failWrites;
    app.editor.enterDigit(3);
    await app.tabStore.closeTab(app.tabDocument);
    return app;
  }

  it('shows a banner and leaves the file intact', async () => {
    const {messageStore, files} = await closeWithFailedSave();

    expect(messageStore.banners.get('tab-save').text).toContain(
      'Couldn’t save your tab',
    );
    expect(files.readText(TAB_PATH)).toBe(buildTabText());
  });

  it('is retried after the editor has closed', async () => {
    const {device, messageStore, files} = await closeWithFailedSave();

    device.fs.intercept = null;
    await jest.advanceTimersByTimeAsync(5000);

    expect(readFirstFret(files)).toBe(3);
    expect(messageStore.banners.size).toBe(0);
  });

  it('keeps the edits available for sharing, also after a rescan', async () => {
    const {noteStore, tabStore} = await closeWithFailedSave();

    await noteStore.rescan();

    expect((await tabStore.readTab(TAB_ID)).columns[0].frets[0]).toBe(3);
  });

  it('does not bring back a tab that was then deleted', async () => {
    const {device, mediaStore, messageStore, tabStore, files} =
      await closeWithFailedSave();
    files.remove(NOTE_PATH);

    await mediaStore.deleteMedia(TAB_TOKEN);
    device.fs.intercept = null;
    await jest.advanceTimersByTimeAsync(10000);

    expect(files.listPaths()).toEqual([]);
    expect(tabStore.getTab(TAB_ID).status).toBe('missing');
    expect(messageStore.banners.size).toBe(0);
  });
});

describe('an outside edit', () => {
  it('reloads an unedited tab and clears its history', async () => {
    const {editor, tabDocument, noteStore, files} = await openTestTab();
    editor.enterDigit(3);
    await tabDocument.save();

    files.write(TAB_PATH, OUTSIDE_TEXT);
    await noteStore.rescan();
    tabDocument.draft.undo();

    expect(editor.getSelectedFret()).toBe(9);
  });

  it('keeps the history if the content is unchanged', async () => {
    const {editor, tabDocument, noteStore, files} = await openTestTab();
    editor.enterDigit(3);
    await tabDocument.save();

    files.write(TAB_PATH, files.readText(TAB_PATH));
    await noteStore.rescan();
    tabDocument.draft.undo();

    expect(editor.getSelectedFret()).toBeNull();
  });

  async function editBothSides(outsideText = OUTSIDE_TEXT) {
    const app = await openTestTab();
    app.editor.enterDigit(3);
    app.files.write(TAB_PATH, outsideText);
    await app.tabStore.saveAll();
    return {...app, copyId: app.tabDocument.record.id};
  }

  it('stays in the file, and the in-app version gets a new id', async () => {
    const {files, copyId} = await editBothSides();

    expect(files.readText(TAB_PATH)).toBe(OUTSIDE_TEXT);
    expect(readFirstFret(files, getTabPath(copyId))).toBe(3);
  });

  it('is followed in the note by the in-app version, and a banner says so', async () => {
    const {files, messageStore, copyId} = await editBothSides();

    expect(files.readText(NOTE_PATH)).toBe(
      `verse\n{{tab:${TAB_ID}}}\n{{tab:${copyId}}}\nchorus\n`,
    );
    expect(messageStore.banners.get('tab-conflict').text).toContain(
      'Both versions are now in “ferry”',
    );
  });

  it('shows in the preview of the original', async () => {
    const {tabStore} = await editBothSides();

    expect(tabStore.getTab(TAB_ID).tab.columns[0].frets[0]).toBe(9);
  });

  it('causes one copy, which receives the later edits', async () => {
    const {editor, tabStore, files, copyId} = await editBothSides();

    editor.enterDigit(4);
    await tabStore.saveAll();

    expect(files.listPaths('media')).toHaveLength(2);
    expect(readFirstFret(files, getTabPath(copyId))).toBe(4);
  });

  it('is not overwritten when it damaged the file', async () => {
    const {files} = await editBothSides('{"name": ');

    expect(files.readText(TAB_PATH)).toBe('{"name": ');
  });
});

describe('a file that cannot be opened', () => {
  it.each([
    [
      'string 1 of column 1 is 25',
      buildTabText({columns: [buildColumn({1: 25})]}),
    ],
    ['newer version', buildTabText({version: 2})],
    [
      'isn’t saved as UTF-8',
      Buffer.from(buildTabText({name: 'Café'}), 'latin1'),
    ],
    ['larger than 2 MB', buildTabText({padding: 'a'.repeat(2 ** 21)})],
  ])('reports "%s" and stays as it was', async (expected, content) => {
    const {tabStore, files} = await createTestApp({
      files: {[TAB_PATH]: content},
    });

    const error = await tabStore
      .renameTab(TAB_ID, 'Outro')
      .catch(reason => reason);

    expect(error.userMessage).toContain(expected);
    expect(files.readBytes(TAB_PATH).equals(Buffer.from(content))).toBe(true);
  });

  it('becomes ready on the rescan after it is repaired', async () => {
    const {tabStore, noteStore, files} = await createTestApp({
      files: {[TAB_PATH]: '{'},
    });
    const record = await tabStore.loadTab(TAB_ID);

    files.write(TAB_PATH, buildTabText());
    await noteStore.rescan();

    expect(record.status).toBe('ready');
  });
});
