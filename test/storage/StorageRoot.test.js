import {holdOperation} from '../support/fs_interception';
import {createICloudApp} from '../support/icloud_app';

describe.each([
  ['a placeholder', {isDataless: false}],
  ['a dataless file', {isDataless: true}],
])('%s', (description, evictOptions) => {
  async function createAppWithEvictedFile() {
    const app = await createICloudApp({
      iCloudFiles: {'a.txt': 'first', 'b.txt': 'second'},
    });
    await app.iCloud.evict('a.txt', evictOptions);
    return app;
  }

  it('is listed under its real name as not downloaded', async () => {
    const {storageRoot} = await createAppWithEvictedFile();

    const entries = await storageRoot.listDirectory('');

    expect(entries.filter(entry => !entry.isDownloaded)).toMatchObject([
      {name: 'a.txt'},
    ]);
  });

  it('has the status not-downloaded, and a stat', async () => {
    const {storageRoot} = await createAppWithEvictedFile();

    expect(await storageRoot.getFileStatus('a.txt')).toBe('not-downloaded');
    expect(await storageRoot.getStat('a.txt')).toMatchObject({
      isDirectory: false,
    });
  });

  it('is downloaded before it is read', async () => {
    const {storageRoot} = await createAppWithEvictedFile();

    expect(await storageRoot.readText('a.txt')).toBe('first');
  });

  it('is downloaded before it is moved', async () => {
    const {storageRoot, iCloudFiles} = await createAppWithEvictedFile();

    await storageRoot.move('a.txt', 'Demos/a.txt');

    expect(iCloudFiles.readText('Demos/a.txt')).toBe('first');
  });

  it('rejects a download with a user message while offline', async () => {
    const {storageRoot, iCloud} = await createAppWithEvictedFile();
    iCloud.setOffline(true);

    await expect(storageRoot.download('a.txt')).rejects.toMatchObject({
      userMessage: expect.stringContaining('Check your connection'),
    });
  });

  it('blocks a move onto its name', async () => {
    const {storageRoot} = await createAppWithEvictedFile();

    await expect(storageRoot.move('b.txt', 'a.txt')).rejects.toThrow('exists');
  });

  it('can be removed while offline', async () => {
    const {storageRoot, iCloud} = await createAppWithEvictedFile();
    iCloud.setOffline(true);

    await storageRoot.remove('a.txt');

    expect(await storageRoot.getFileStatus('a.txt')).toBe('missing');
  });
});

it('lists a file once while its placeholder still exists', async () => {
  const {storageRoot} = await createICloudApp({
    iCloudFiles: {'a.txt': 'first', '.a.txt.icloud': 'placeholder'},
  });

  expect(await storageRoot.listDirectory('')).toMatchObject([
    {name: 'a.txt', isDownloaded: true},
  ]);
});

it('changes iCloud files only through the coordinating module', async () => {
  const {storageRoot, device} = await createICloudApp();
  for (const method of ['writeFile', 'mkdir', 'moveFile', 'unlink']) {
    delete device.fs[method];
  }

  await storageRoot.writeText('Demos/a.txt', 'first');
  await storageRoot.move('Demos/a.txt', 'b.txt');
  await storageRoot.remove('Demos');

  expect(await storageRoot.listDirectory('')).toMatchObject([{name: 'b.txt'}]);
});

it('writes a BOM, NUL and emoji to iCloud unchanged', async () => {
  const {storageRoot, iCloudFiles} = await createICloudApp();

  await storageRoot.writeText('a.txt', '\uFEFFa\0b🎸');

  expect(iCloudFiles.readText('a.txt')).toBe('\uFEFFa\0b🎸');
});

it('keeps a conflict version until it is resolved', async () => {
  const {storageRoot, iCloud} = await createICloudApp({
    iCloudFiles: {'a.txt': 'first'},
  });
  iCloud.addConflictVersion('a.txt', 'second');
  iCloud.addConflictVersion('a.txt', 'third');

  const [version] = await storageRoot.exportConflictVersions('a.txt');
  await version.resolve();

  expect(version.text).toBe('second');
  expect(await storageRoot.exportConflictVersions('a.txt')).toMatchObject([
    {text: 'third'},
  ]);
});

it('leaves a conflict version that is not UTF-8 in iCloud', async () => {
  const {storageRoot, iCloud} = await createICloudApp({
    iCloudFiles: {'a.txt': 'first'},
  });
  iCloud.addConflictVersion('a.txt', Uint8Array.of(0x63, 0xe9));

  expect(await storageRoot.exportConflictVersions('a.txt')).toEqual([]);
  expect(await storageRoot.listDirectory('')).toMatchObject([
    {hasConflicts: true},
  ]);
});

it('finishes an exclusive task on the root where it started', async () => {
  const {storageRoot, locationStore, device, files} = await createICloudApp({
    location: 'local',
    files: {'a.txt': 'first'},
  });
  const holding = holdOperation(device.fs, 'readFile');
  const task = storageRoot.runExclusive('a.txt', async () => {
    const text = await storageRoot.readText('a.txt');
    await storageRoot.writeText('a.txt', `${text}, edited`);
  });
  const release = await holding;

  const switching = locationStore.switchLocation('icloud', {
    shouldMoveFiles: false,
  });
  await jest.advanceTimersByTimeAsync(0);
  release();
  await Promise.all([task, switching]);

  expect(files.readText('a.txt')).toBe('first, edited');
});
