import {
  failOperation,
  holdOperation,
  recordPaths,
} from '../../support/fs_interception';
import {createICloudApp} from '../../support/icloud_app';
import {
  findNote,
  formatNoteFile,
  openNoteAt,
  RECORDING,
  RECORDING_MARKER,
} from '../../support/note_helpers';
import {AUDIO_PATH, NOTE_ID} from '../../support/sample_ids';

const FERRY_TEXT = formatNoteFile('Ferry', 'line one');

describe.each([
  ['a placeholder', false],
  ['a dataless file', true],
])('an undownloaded note that is %s', (description, isDataless) => {
  async function launch() {
    const app = await createICloudApp({
      iCloudFiles: {
        'ferry.md': FERRY_TEXT,
        [AUDIO_PATH]: 'audio',
      },
    });
    await app.iCloud.evict('ferry.md', {isDataless});
    return app.restart();
  }

  it('is listed, and not downloaded by a scan', async () => {
    const app = await launch();
    const downloadedPaths = recordPaths(app.device, 'download');

    await app.noteStore.rescan();

    expect(findNote(app, 'ferry.md')).toMatchObject({
      isDownloaded: false,
      isIndexed: false,
    });
    expect(downloadedPaths).toEqual([]);
  });

  it('downloads when it is opened', async () => {
    const noteDocument = await openNoteAt(await launch(), 'ferry.md');

    expect(noteDocument.body).toBe('line one');
    expect(noteDocument.note.isDownloaded).toBe(true);
  });

  it('stays listed when it cannot be opened offline', async () => {
    const app = await launch();
    app.iCloud.setOffline(true);

    await expect(openNoteAt(app, 'ferry.md')).rejects.toHaveProperty(
      'userMessage',
    );
    expect(app.noteStore.notes).toHaveLength(1);
  });

  it('keeps its name from new notes', async () => {
    const {noteStore} = await launch();

    expect((await noteStore.createNote({title: 'Ferry'})).title).toBe(
      'Ferry 2',
    );
  });

  it('keeps every media file off the orphan list', async () => {
    expect((await launch()).mediaStore.orphanTokens).toBeNull();
  });

  it('can be moved', async () => {
    const app = await launch();

    await app.noteStore.moveNote(findNote(app, 'ferry.md'), 'Songs');

    expect(app.iCloudFiles.readText('Songs/ferry.md')).toBe(FERRY_TEXT);
  });
});

it('saves an edit as a copy when iCloud has evicted the open file', async () => {
  const app = await createICloudApp({iCloudFiles: {'ferry.md': FERRY_TEXT}});
  const noteDocument = await openNoteAt(app, 'ferry.md');
  await app.iCloud.evict('ferry.md');
  app.iCloud.setOffline(true);

  noteDocument.setBody('inside');
  await noteDocument.close();

  expect(app.iCloudFiles.readText('ferry-conflict.md')).toMatch(/inside$/);
  expect(app.iCloudFiles.readText('.ferry.md.icloud')).toBe(FERRY_TEXT);
});

it('saves an edit locally when iCloud is gone', async () => {
  const app = await createICloudApp({
    iCloudFiles: {'Songs/ferry.md': FERRY_TEXT},
  });
  const noteDocument = await openNoteAt(app, 'Songs/ferry.md');
  app.iCloud.setAvailable(false);

  noteDocument.setBody('inside');
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.files.readText('Songs/ferry.md')).toBe(
    formatNoteFile('Ferry', 'inside'),
  );
  expect(app.noteStore.notes).toEqual([noteDocument.note]);
});

it('does not overwrite a local note of the same name when iCloud is gone', async () => {
  const app = await createICloudApp({iCloudFiles: {'ferry.md': FERRY_TEXT}});
  app.files.write('ferry.md', 'local');
  const noteDocument = await openNoteAt(app, 'ferry.md');
  app.iCloud.setAvailable(false);

  noteDocument.setBody('inside');
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.files.readText('ferry.md')).toBe('local');
  expect(app.files.readText('ferry-conflict.md')).toMatch(/inside$/);
});

it('keeps an open note on its own file when a move between roots numbers it', async () => {
  const app = await createICloudApp({
    location: 'local',
    files: {'ferry.md': FERRY_TEXT},
    iCloudFiles: {'ferry.md': 'other'},
  });
  const noteDocument = await openNoteAt(app, 'ferry.md');

  await app.locationStore.switchLocation('icloud', {shouldMoveFiles: true});

  expect(noteDocument.body).toBe('line one');
  expect(noteDocument.note.path).not.toBe('ferry.md');
});

it('keeps an open note on its edited file when a failed move resumes', async () => {
  const app = await createICloudApp({
    location: 'local',
    files: {'ferry.md': FERRY_TEXT},
  });
  const noteDocument = await openNoteAt(app, 'ferry.md');
  failOperation(app.device, 'moveFile');
  await app.locationStore.switchLocation('icloud', {shouldMoveFiles: true});
  app.device.fs.intercept = null;
  noteDocument.setBody('typed after the failure');

  await app.locationStore.resumeMove();

  expect(noteDocument.body).toBe('typed after the failure');
});

describe('media that has moved to iCloud before its note', () => {
  async function interruptMove() {
    const app = await createICloudApp({
      location: 'local',
      files: {'ferry.md': RECORDING_MARKER, [AUDIO_PATH]: 'audio'},
    });
    failOperation(app.device, 'moveFile', 'ferry.md');
    await app.locationStore.switchLocation('icloud', {shouldMoveFiles: true});
    return app;
  }

  it('is not listed as unused', async () => {
    expect((await interruptMove()).mediaStore.orphanTokens).toBeNull();
  });

  it('cannot be deleted', async () => {
    const {mediaStore, iCloudFiles} = await interruptMove();

    await expect(mediaStore.deleteMedia(RECORDING)).rejects.toMatchObject({
      userMessage: expect.stringContaining('haven’t finished moving'),
    });
    expect(iCloudFiles.listPaths()).toEqual([AUDIO_PATH]);
  });
});

describe('a conflict version', () => {
  async function createConflictVersion(text) {
    const app = await createICloudApp({iCloudFiles: {'ferry.md': FERRY_TEXT}});
    app.iCloud.addConflictVersion('ferry.md', text);
    return app;
  }

  const OTHER_TEXT = formatNoteFile('Ferry', 'other device');

  it('becomes one conflict copy with a new id', async () => {
    const app = await createConflictVersion(OTHER_TEXT);

    await app.noteStore.rescan();
    await app.noteStore.rescan();

    expect(app.iCloudFiles.listPaths()).toEqual([
      'ferry-conflict.md',
      'ferry.md',
    ]);
    expect(findNote(app, 'ferry-conflict.md')).toMatchObject({
      id: expect.not.stringMatching(NOTE_ID),
      title: 'Ferry (conflict)',
      body: 'other device',
    });
  });

  it('does not delay a save while it downloads', async () => {
    const app = await createConflictVersion(OTHER_TEXT);
    const noteDocument = await openNoteAt(app, 'ferry.md');
    const heldExport = holdOperation(app.device.fs, 'exportConflictVersions');
    app.noteStore.rescan();
    await heldExport;

    noteDocument.setBody('typed meanwhile');
    await jest.advanceTimersByTimeAsync(1000);

    expect(app.iCloudFiles.readText('ferry.md')).toMatch(/typed meanwhile$/);
  });

  it('is dropped when it equals the file', async () => {
    const {noteStore, iCloudFiles, storageRoot} =
      await createConflictVersion(FERRY_TEXT);

    await noteStore.rescan();

    expect(iCloudFiles.listPaths()).toEqual(['ferry.md']);
    expect(await storageRoot.exportConflictVersions('ferry.md')).toEqual([]);
  });

  it.each(['writeFile', 'resolveConflictVersion'])(
    'is copied exactly once after %s has failed',
    async operation => {
      const {noteStore, iCloudFiles, device} =
        await createConflictVersion(OTHER_TEXT);
      failOperation(device, operation);
      await noteStore.rescan();

      device.fs.intercept = null;
      await noteStore.rescan();

      expect(iCloudFiles.listPaths()).toEqual([
        'ferry-conflict.md',
        'ferry.md',
      ]);
    },
  );
});
