import {
  createICloudApp,
  failOperation,
  findNote,
  formatNoteFile,
  NOTE_ID,
  openNoteAt,
  RECORDING_PATH,
  recordPaths,
} from '../../support/note_helpers';

const FERRY_TEXT = formatNoteFile('Ferry', 'line one');

describe.each([
  ['a placeholder', false],
  ['a dataless file', true],
])('an undownloaded note that is %s', (description, isDataless) => {
  async function launch() {
    const app = await createICloudApp({
      'ferry.md': FERRY_TEXT,
      [RECORDING_PATH]: 'audio',
    });
    await app.container.evict('ferry.md', {isDataless});
    const restarted = await app.restart();
    return {
      ...restarted,
      files: app.files,
      container: restarted.device.ICloudContainer,
    };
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
    app.container.setOffline(true);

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

    expect(app.files.readText('Songs/ferry.md')).toBe(FERRY_TEXT);
  });
});

it('saves an edit as a copy when iCloud has evicted the open file', async () => {
  const app = await createICloudApp({'ferry.md': FERRY_TEXT});
  const noteDocument = await openNoteAt(app, 'ferry.md');
  await app.container.evict('ferry.md');
  app.container.setOffline(true);

  noteDocument.setBody('inside');
  await noteDocument.close();

  expect(app.files.readText('ferry-conflict.md')).toMatch(/inside$/);
  expect(app.files.readText('.ferry.md.icloud')).toBe(FERRY_TEXT);
});

it('saves an edit locally when iCloud is gone', async () => {
  const app = await createICloudApp({'Songs/ferry.md': FERRY_TEXT});
  const noteDocument = await openNoteAt(app, 'Songs/ferry.md');
  app.container.setAvailable(false);

  noteDocument.setBody('inside');
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.localFiles.readText('Songs/ferry.md')).toBe(
    formatNoteFile('Ferry', 'inside'),
  );
  expect(app.noteStore.notes).toEqual([noteDocument.note]);
});

it('does not overwrite a local note of the same name when iCloud is gone', async () => {
  const app = await createICloudApp({'ferry.md': FERRY_TEXT});
  app.localFiles.write('ferry.md', 'local');
  const noteDocument = await openNoteAt(app, 'ferry.md');
  app.container.setAvailable(false);

  noteDocument.setBody('inside');
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.localFiles.readText('ferry.md')).toBe('local');
  expect(app.localFiles.readText('ferry-conflict.md')).toMatch(/inside$/);
});

describe('a conflict version', () => {
  async function createConflictVersion(text) {
    const app = await createICloudApp({'ferry.md': FERRY_TEXT});
    app.container.addConflictVersion('ferry.md', text);
    return app;
  }

  const OTHER_TEXT = formatNoteFile('Ferry', 'other device');

  it('becomes one conflict copy with a new id', async () => {
    const app = await createConflictVersion(OTHER_TEXT);

    await app.noteStore.rescan();
    await app.noteStore.rescan();

    expect(app.files.listPaths()).toEqual(['ferry-conflict.md', 'ferry.md']);
    expect(findNote(app, 'ferry-conflict.md')).toMatchObject({
      id: expect.not.stringMatching(NOTE_ID),
      title: 'Ferry (conflict)',
      body: 'other device',
    });
  });

  it('is dropped when it equals the file', async () => {
    const {noteStore, files, storageRoot} =
      await createConflictVersion(FERRY_TEXT);

    await noteStore.rescan();

    expect(files.listPaths()).toEqual(['ferry.md']);
    expect(await storageRoot.exportConflictVersions('ferry.md')).toEqual([]);
  });

  it.each(['writeFile', 'resolveConflictVersion'])(
    'is copied exactly once after %s has failed',
    async operation => {
      const {noteStore, files, device} =
        await createConflictVersion(OTHER_TEXT);
      failOperation(device, operation);
      await noteStore.rescan();

      device.fs.intercept = null;
      await noteStore.rescan();

      expect(files.listPaths()).toEqual(['ferry-conflict.md', 'ferry.md']);
    },
  );
});
