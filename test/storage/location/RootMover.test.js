import {failOperation} from '../../support/fs_interception';
import {createICloudApp, readAllFiles} from '../../support/icloud_app';

const ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const TAB_PATH = `media/${ID}.tab.json`;
const AUDIO_PATH = `media/${ID}.m4a`;

describe.each(['icloud', 'local'])('a move to %s', destination => {
  /** Resolves to the app with `source` and `target` files, and `moveFiles`. */
  async function createApp(sourceFiles, targetFiles = {}) {
    const isToICloud = destination === 'icloud';
    const app = await createICloudApp({
      location: isToICloud ? 'local' : 'icloud',
      files: isToICloud ? sourceFiles : targetFiles,
      iCloudFiles: isToICloud ? targetFiles : sourceFiles,
    });
    return {
      ...app,
      source: isToICloud ? app.files : app.iCloudFiles,
      target: isToICloud ? app.iCloudFiles : app.files,
      moveFiles: () =>
        app.locationStore.switchLocation(destination, {shouldMoveFiles: true}),
    };
  }

  function getModifiedAt(files, path) {
    return files.volume.getStat(files.resolve(path)).modifiedAt;
  }

  it('takes every file, and removes the emptied directories', async () => {
    const files = {'a.md': 'a', 'One/Two/b.md': 'b', [AUDIO_PATH]: 'audio'};
    const {source, target, moveFiles} = await createApp(files);

    await moveFiles();

    expect(readAllFiles(target)).toEqual(files);
    expect(source.listPaths()).toEqual([]);
    expect(source.exists('One')).toBe(false);
  });

  it('finishes when an emptied directory cannot be removed', async () => {
    const {device, locationStore, moveFiles} = await createApp({
      'Inbox/a.md': 'a',
    });
    failOperation(device, 'unlink', '/Inbox');

    await moveFiles();

    expect(locationStore.status).toBe('normal');
  });

  it('takes an empty directory', async () => {
    const {target, storageRoot, moveFiles} = await createApp({});
    await storageRoot.makeDirectory('Demos');

    await moveFiles();

    expect(target.exists('Demos')).toBe(true);
  });

  it('leaves dot entries and the directories that hold them', async () => {
    const {source, target, moveFiles} = await createApp({
      '.takes/take.m4a': 'audio',
      'Vault/.obsidian/app.json': '{}',
    });

    await moveFiles();

    expect(source.readText('.takes/take.m4a')).toBe('audio');
    expect(source.readText('Vault/.obsidian/app.json')).toBe('{}');
    expect(target.exists('.takes')).toBe(false);
  });

  it('takes media before notes', async () => {
    const {source, device, moveFiles} = await createApp({
      'a.md': 'a',
      [AUDIO_PATH]: 'audio',
    });
    const movedPaths = [];
    device.fs.intercept = (operation, path) =>
      operation === 'moveFile' && movedPaths.push(path);

    await moveFiles();

    expect(movedPaths).toEqual([
      source.resolve(AUDIO_PATH),
      source.resolve('a.md'),
    ]);
  });

  it('keeps modification times, also of a numbered note', async () => {
    const {source, target, moveFiles} = await createApp(
      {'a.md': 'a', 'b.md': '---\ntitle: B\n---\nmine'},
      {'b.md': 'theirs'},
    );
    const expectedTimes = ['a.md', 'b.md'].map(path =>
      getModifiedAt(source, path),
    );

    await moveFiles();

    expect(['a.md', 'b 2.md'].map(path => getModifiedAt(target, path))).toEqual(
      expectedTimes,
    );
  });

  it('numbers the file name and title of a colliding note', async () => {
    const {target, moveFiles} = await createApp(
      {'ferry.md': '---\ntitle: Ferry\nkey: D\n---\nmine'},
      {'Ferry.md': 'theirs'},
    );

    await moveFiles();

    expect(readAllFiles(target)).toEqual({
      'Ferry.md': 'theirs',
      'ferry 2.md': '---\ntitle: Ferry 2\nkey: D\n---\nmine',
    });
  });

  it('skips a number that another incoming note has', async () => {
    const {target, moveFiles} = await createApp(
      {'a.md': 'first', 'a 2.md': 'second'},
      {'a.md': 'theirs'},
    );

    await moveFiles();

    expect(readAllFiles(target)).toEqual({
      'a.md': 'theirs',
      'a 2.md': 'second',
      'a 3.md': 'first',
    });
  });

  it('shortens a numbered name that would exceed 255 bytes', async () => {
    const name = `${'a'.repeat(252)}.md`;
    const {target, moveFiles} = await createApp(
      {[name]: 'mine'},
      {[name]: 'theirs'},
    );

    await moveFiles();

    expect(target.readText(`${'a'.repeat(200)} 2.md`)).toBe('mine');
  });

  it('does not rewrite a colliding note that is not UTF-8', async () => {
    const bytes = Buffer.from('---\ntitle: Café\n---\n', 'latin1');
    const {target, moveFiles} = await createApp({'a.md': bytes}, {'a.md': 'b'});

    await moveFiles();

    expect([...target.readBytes('a 2.md')]).toEqual([...bytes]);
  });

  it('keeps one copy of identical files', async () => {
    const files = {'a.md': 'same', [AUDIO_PATH]: 'audio'};
    const {source, target, moveFiles} = await createApp(files, files);

    await moveFiles();

    expect(readAllFiles(target)).toEqual(files);
    expect(source.listPaths()).toEqual([]);
  });

  it('merges directories whose names differ in letter case', async () => {
    const {target, moveFiles} = await createApp(
      {'demos/a.md': 'a'},
      {'Demos/b.md': 'b'},
    );

    await moveFiles();

    expect(target.listPaths()).toEqual(['Demos/a.md', 'Demos/b.md']);
  });

  it('numbers a directory that collides with a file', async () => {
    const {target, moveFiles} = await createApp(
      {'Demos/a.md': 'a'},
      {Demos: 'a file'},
    );

    await moveFiles();

    expect(target.listPaths()).toEqual(['Demos', 'Demos 2/a.md']);
  });

  it.each([
    ['source', TAB_PATH],
    ['target', TAB_PATH],
    ['source', AUDIO_PATH],
  ])(
    'keeps the id for the newer %s version of %s, and lists the older as unused',
    async (newerSide, path) => {
      const note = `{{tab:${ID}}}{{audio:${ID}}}`;
      const app = await createApp(
        {'a.md': note, [path]: 'older'},
        {[path]: 'older'},
      );
      app[newerSide].write(path, 'newer');

      await app.moveFiles();

      const [orphan] = app.mediaStore.orphanTokens;
      expect(readAllFiles(app.target)).toEqual({
        'a.md': note,
        [path]: 'newer',
        [path.replace(ID, orphan.id)]: 'older',
      });
    },
  );
});

describe('leaving iCloud', () => {
  const moveFiles = ({locationStore}) =>
    locationStore.switchLocation('local', {shouldMoveFiles: true});

  it('downloads placeholders and dataless files', async () => {
    const iCloudFiles = {'a.md': 'a', [AUDIO_PATH]: 'audio'};
    const app = await createICloudApp({iCloudFiles, evictedPaths: ['a.md']});
    await app.iCloud.evict(AUDIO_PATH, {isDataless: true});

    await moveFiles(app);

    expect(readAllFiles(app.files)).toEqual(iCloudFiles);
  });

  it('changes nothing when a download fails', async () => {
    const app = await createICloudApp({
      iCloudFiles: {'a.md': 'a', [AUDIO_PATH]: 'audio'},
      evictedPaths: ['a.md'],
    });
    app.iCloud.setOffline(true);

    await moveFiles(app);

    expect(app.files.listPaths()).toEqual([]);
    expect(app.locationStore).toMatchObject({
      location: 'icloud',
      status: 'normal',
    });
    expect(app.messageStore.toast.text).toContain('Check your connection');
  });

  it('keeps an unresolved conflict version as a numbered file', async () => {
    const app = await createICloudApp({iCloudFiles: {'a.md': 'mine'}});
    app.iCloud.addConflictVersion('a.md', 'theirs');

    await moveFiles(app);

    expect(readAllFiles(app.files)).toEqual({
      'a.md': 'mine',
      'a 2.md': 'theirs',
    });
  });
});

it('compares with an undownloaded iCloud file of the same name', async () => {
  const {locationStore, iCloudFiles} = await createICloudApp({
    location: 'local',
    files: {'a.md': 'mine'},
    iCloudFiles: {'a.md': 'theirs'},
    evictedPaths: ['a.md'],
  });

  await locationStore.switchLocation('icloud', {shouldMoveFiles: true});

  expect(readAllFiles(iCloudFiles)).toEqual({
    'a.md': 'theirs',
    'a 2.md': 'mine',
  });
});
