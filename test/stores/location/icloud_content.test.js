// Notes, recordings and tabs together, on the iCloud root.
import {createEmptyTab} from '../../../src/formats/tabs/tab';
import {serializeTabJson} from '../../../src/formats/tabs/tab_json';
import {STANDARD_TUNING} from '../../../src/formats/tabs/tunings';
import {buildM4a} from '../../fakes/audio/m4a_file';
import {failWrites} from '../../fakes/fs';
import {holdOperation} from '../../support/fs_interception';
import {createICloudApp} from '../../support/icloud_app';
import {deleteNoteAndMedia} from '../../support/note_helpers';
import {
  AUDIO_PATH,
  RECORDING_ID,
  TAB_ID,
  TAB_PATH,
} from '../../support/sample_ids';

const BODY = `line one\n{{audio:${RECORDING_ID}}}\n{{tab:${TAB_ID}}}\n`;

const formatNote = body => `---\ntitle: Ferry\n---\n${body}`;
const formatTab = name =>
  serializeTabJson({...createEmptyTab(STANDARD_TUNING), id: TAB_ID, name});
const listTitles = ({noteStore}) =>
  noteStore.notes.map(note => note.title).sort();
const waitUntilIdle = () => jest.advanceTimersByTimeAsync(0);

const SONG_FILES = {
  'ferry.md': formatNote(BODY),
  [AUDIO_PATH]: buildM4a({durationMs: 3000, sampleRate: 44100}),
  [TAB_PATH]: formatTab('Riff'),
};

async function createSongApp(options) {
  const app = await createICloudApp({iCloudFiles: SONG_FILES, ...options});
  return {...app, note: app.noteStore.notes[0]};
}

describe.each([
  ['placeholders', {isDataless: false}],
  ['dataless files', {isDataless: true}],
])('with %s', (description, evictOptions) => {
  async function createEvictedApp() {
    const firstApp = await createSongApp();
    for (const path of Object.keys(SONG_FILES)) {
      await firstApp.iCloud.evict(path, evictOptions);
    }
    const app = await firstApp.restart();
    return {...app, note: app.noteStore.notes[0]};
  }

  it('reports everything as not downloaded, and no media as unused', async () => {
    const {note, recordingStore, tabStore, mediaStore} =
      await createEvictedApp();

    const recording = recordingStore.getRecording(RECORDING_ID);
    const tab = tabStore.getTab(TAB_ID);
    await waitUntilIdle();

    expect(note.isDownloaded).toBe(false);
    expect(recording.status).toBe('not-downloaded');
    expect(tab.status).toBe('not-downloaded');
    expect(mediaStore.orphanTokens).toBeNull();
  });

  it('downloads each file when it is opened', async () => {
    const {note, noteStore, recordingStore, tabStore} =
      await createEvictedApp();

    expect(await noteStore.openNote(note)).toMatchObject({
      body: BODY,
      readOnlyReason: null,
    });
    expect((await recordingStore.loadRecording(RECORDING_ID)).status).toBe(
      'ready',
    );
    expect((await tabStore.readTab(TAB_ID)).name).toBe('Riff');
  });

  it('reports being offline when a file is opened', async () => {
    const app = await createEvictedApp();
    app.iCloud.setOffline(true);

    await expect(app.noteStore.openNote(app.note)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Check your connection'),
    });
    expect((await app.recordingStore.loadRecording(RECORDING_ID)).status).toBe(
      'offline',
    );
    expect((await app.tabStore.loadTab(TAB_ID)).status).toBe('offline');
  });

  it('numbers a new note whose name is taken, while offline', async () => {
    const {noteStore, iCloud} = await createEvictedApp();
    iCloud.setOffline(true);

    expect((await noteStore.createNote({title: 'Ferry'})).title).toBe(
      'Ferry 2',
    );
  });

  it('saves an edit to a note that was evicted while open and offline', async () => {
    const {note, noteStore, iCloud, iCloudFiles} = await createSongApp();
    const noteDocument = await noteStore.openNote(note);
    await iCloud.evict('ferry.md', evictOptions);
    iCloud.setOffline(true);

    noteDocument.setBody('edited');
    await noteDocument.save();

    expect(iCloudFiles.readText(noteDocument.note.path)).toContain('edited');
  });

  it('saves an edit to a tab that was evicted while open and offline', async () => {
    const {tabStore, iCloud, iCloudFiles} = await createSongApp();
    const tabDocument = await tabStore.openTab(TAB_ID);
    await iCloud.evict(TAB_PATH, evictOptions);
    iCloud.setOffline(true);

    tabDocument.draft.commit({fields: {name: 'Edited'}});
    await tabDocument.save();

    expect(
      iCloudFiles.readText(`media/${tabDocument.record.id}.tab.json`),
    ).toContain('Edited');
  });

  it('keeps media that another note used before its eviction', async () => {
    const app = await createSongApp({
      iCloudFiles: {...SONG_FILES, 'copy.md': BODY},
    });
    await app.iCloud.evict('copy.md', evictOptions);
    await app.noteStore.rescan();
    const note = app.noteStore.notes.find(({path}) => path === 'ferry.md');

    await deleteNoteAndMedia(app, note);

    expect(app.iCloudFiles.exists(AUDIO_PATH)).toBe(true);
  });

  it('refuses to delete a directory that has only an undownloaded note', async () => {
    const app = await createICloudApp({iCloudFiles: {'Demos/a.md': 'a'}});
    await app.iCloud.evict('Demos/a.md', evictOptions);

    await expect(
      app.directoryStore.deleteDirectory('Demos'),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('Folder not empty'),
    });
  });
});

describe('a conflict version', () => {
  it('of a note becomes exactly one conflict copy', async () => {
    const app = await createSongApp();
    app.iCloud.addConflictVersion('ferry.md', formatNote('other device'));

    await app.device.AppState.setState('active');
    await app.device.AppState.setState('active');

    expect(listTitles(app)).toEqual(['Ferry', 'Ferry (conflict)']);
  });

  it('of a note survives a failed write of its copy', async () => {
    const app = await createSongApp();
    app.iCloud.addConflictVersion('ferry.md', formatNote('other device'));
    app.device.fs.intercept = failWrites;
    await app.device.AppState.setState('active');

    expect(listTitles(await app.restart())).toEqual([
      'Ferry',
      'Ferry (conflict)',
    ]);
  });

  it('of a tab becomes a second tab in the note', async () => {
    const {note, tabStore, iCloud} = await createSongApp();
    iCloud.addConflictVersion(TAB_PATH, formatTab('Other device'));

    tabStore.getTab(TAB_ID);
    await waitUntilIdle();

    expect((await tabStore.readTab(note.tabIds[1])).name).toBe('Other device');
  });
});

describe('while iCloud is lost', () => {
  async function editDuringFallback() {
    const app = await createSongApp();
    const noteDocument = await app.noteStore.openNote(app.note);
    noteDocument.setBody(`${BODY}line two`);
    await app.setICloudAvailable(false);
    await app.setICloudAvailable(true);
    await app.locationStore.resumeMove();
    return {...app, noteDocument};
  }

  it('an edited note keeps its media after the move back', async () => {
    const app = await editDuringFallback();

    expect(listTitles(app)).toEqual(['Ferry', 'Ferry 2']);
    expect((await app.recordingStore.loadRecording(RECORDING_ID)).status).toBe(
      'ready',
    );
  });

  it('the open note keeps its text through the move back', async () => {
    const {noteDocument} = await editDuringFallback();

    expect(noteDocument.body).toBe(`${BODY}line two`);
    expect(noteDocument.note.path).toBe('ferry 2.md');
  });

  it('an edited tab replaces the older one after the move back', async () => {
    const app = await createSongApp();
    await jest.advanceTimersByTimeAsync(1000);
    const tabDocument = await app.tabStore.openTab(TAB_ID);
    tabDocument.draft.commit({fields: {name: 'Edited'}});
    await app.setICloudAvailable(false);
    await app.setICloudAvailable(true);

    await app.locationStore.resumeMove();

    const [olderToken] = app.mediaStore.orphanTokens;
    expect((await app.tabStore.readTab(TAB_ID)).name).toBe('Edited');
    expect((await app.tabStore.readTab(olderToken.id)).name).toBe('Riff');
  });

  it('a recording in progress is saved in a local note', async () => {
    const app = await createSongApp();
    await app.recorderStore.startRecording({note: app.note});
    await jest.advanceTimersByTimeAsync(2000);

    await app.setICloudAvailable(false);
    await app.recorderStore.stopRecording();

    const recordingId = app.noteStore.notes[0].recordingIds.at(-1);
    expect(app.files.exists(`media/${recordingId}.m4a`)).toBe(true);
  });
});

describe('during a move to iCloud', () => {
  const options = {location: 'local', files: SONG_FILES, iCloudFiles: {}};
  const moveFiles = ({locationStore}) =>
    locationStore.switchLocation('icloud', {shouldMoveFiles: true});

  it('a recording that stops lands in the moved note', async () => {
    const app = await createSongApp(options);
    await app.recorderStore.startRecording({note: app.note});
    await jest.advanceTimersByTimeAsync(2000);
    const holding = holdOperation(app.device.fs, 'moveFile');
    const moving = moveFiles(app);
    const release = await holding;

    const stopping = app.recorderStore.stopRecording();
    await waitUntilIdle();
    release();
    await Promise.all([moving, stopping]);

    const [, recordingId] = app.noteStore.notes[0].recordingIds;
    expect(app.iCloudFiles.exists(`media/${recordingId}.m4a`)).toBe(true);
    expect(app.files.listPaths()).toEqual([]);
  });

  it('media that arrived before its note is not listed as unused', async () => {
    const app = await createSongApp(options);
    app.device.fs.intercept = (operation, path) =>
      path?.endsWith('ferry.md') && failWrites(operation);

    await moveFiles(app);

    expect(app.iCloudFiles.exists(AUDIO_PATH)).toBe(true);
    expect(app.mediaStore.orphanTokens).toBeNull();
  });
});
