import {autorun} from 'mobx';
import {failWrites} from '../../fakes/fs';
import {createTestApp} from '../../support/create_test_app';
import {holdOperation} from '../../support/fs_interception';
import {createICloudApp, readAllFiles} from '../../support/icloud_app';

const listBodies = ({noteStore}) =>
  noteStore.notes.map(note => note.body).sort();
const getBanner = ({messageStore}) => messageStore.banners.get('location');

function pressBannerAction(app, label) {
  return getBanner(app)
    .actions.find(action => action.label === label)
    .onPress();
}

describe('at launch', () => {
  it('uses the local root on Android, whatever is stored', async () => {
    const app = await createTestApp({
      platform: 'android',
      settings: {storageLocation: 'icloud'},
    });

    expect(app.locationStore.label).toBe('On this phone');
    expect(getBanner(app)).toBeUndefined();
  });

  it('gives an empty iOS root the dotfile that Files needs to show it', async () => {
    const {files} = await createTestApp({platform: 'ios'});

    expect(files.exists('.riffleaf')).toBe(true);
  });

  it('opens the iCloud root when that is stored', async () => {
    const app = await createICloudApp({
      files: {'a.md': 'local'},
      iCloudFiles: {'a.md': 'remote'},
    });

    expect(app.locationStore.label).toBe('iCloud');
    expect(listBodies(app)).toEqual(['remote']);
  });

  it('falls back with a banner, and keeps the setting, without iCloud', async () => {
    const app = await createICloudApp({isICloudAvailable: false});

    expect(app.locationStore.label).toBe('On this iPhone');
    expect(getBanner(app).text).toContain('iCloud isn’t available');
    expect(app.settingsStore.values.storageLocation).toBe('icloud');
  });
});

describe('switching', () => {
  const options = {location: 'local', files: {'a.md': 'a', 'b.md': 'b'}};
  const moveToICloud = ({locationStore}) =>
    locationStore.switchLocation('icloud', {shouldMoveFiles: true});

  it('leaves the files when asked to, and remembers the location', async () => {
    const app = await createICloudApp(options);

    await app.locationStore.switchLocation('icloud', {shouldMoveFiles: false});

    expect(listBodies(app)).toEqual([]);
    expect(app.files.listPaths()).toEqual(['a.md', 'b.md']);
    expect((await app.restart()).locationStore.location).toBe('icloud');
  });

  it.each([true, false])(
    'refuses unavailable iCloud with shouldMoveFiles %s',
    async shouldMoveFiles => {
      const app = await createICloudApp({...options, isICloudAvailable: false});

      await app.locationStore.switchLocation('icloud', {shouldMoveFiles});

      expect(app.settingsStore.values.storageLocation).toBe('local');
      expect(app.messageStore.toast.text).toContain('iCloud isn’t available');
    },
  );

  it('reports the progress of each file', async () => {
    const app = await createICloudApp(options);
    const steps = [];
    autorun(() => steps.push(app.locationStore.progress));

    await moveToICloud(app);

    expect(steps).toMatchObject([
      null,
      {phase: 'prepare'},
      {phase: 'move', totalCount: 0},
      {phase: 'move', doneCount: 0, totalCount: 2},
      {phase: 'move', doneCount: 1, totalCount: 2},
      null,
    ]);
  });

  it('moves an edit that was not saved yet', async () => {
    const app = await createICloudApp({...options, files: {'a.md': 'a'}});
    const noteDocument = await app.noteStore.openNote(app.noteStore.notes[0]);
    noteDocument.setBody('edited');

    await moveToICloud(app);

    expect(readAllFiles(app.iCloudFiles)).toEqual({'a.md': 'edited'});
  });

  it('saves an edit made during the move to the moved file', async () => {
    const app = await createICloudApp({...options, files: {'a.md': 'a'}});
    const noteDocument = await app.noteStore.openNote(app.noteStore.notes[0]);
    const holding = holdOperation(app.device.fs, 'moveFile');
    const moving = moveToICloud(app);
    const release = await holding;

    noteDocument.setBody('edited');
    await jest.advanceTimersByTimeAsync(1000);
    release();
    await moving;

    expect(readAllFiles(app.iCloudFiles)).toEqual({'a.md': 'edited'});
    expect(app.files.listPaths()).toEqual([]);
  });

  it('moves a note that is created during the download', async () => {
    const app = await createICloudApp({
      iCloudFiles: {'a.md': 'a'},
      evictedPaths: ['a.md'],
    });
    const holding = holdOperation(app.device.fs, 'download');
    const moving = app.locationStore.switchLocation('local', {
      shouldMoveFiles: true,
    });
    const release = await holding;

    await app.noteStore.createNote({title: 'New'});
    release();
    await moving;

    expect(app.files.listPaths()).toEqual(['a.md', 'new.md']);
  });

  it('finishes a failed move from the banner', async () => {
    const app = await createICloudApp(options);
    app.device.fs.intercept = failWrites;
    await moveToICloud(app);
    app.device.fs.intercept = null;

    await pressBannerAction(app, 'Try again');

    expect(listBodies(app)).toEqual(['a', 'b']);
    expect(getBanner(app)).toBeUndefined();
  });

  it('resumes when iCloud returns after vanishing during the move', async () => {
    const app = await createICloudApp(options);
    const holding = holdOperation(app.device.fs, 'moveFile');
    const moving = moveToICloud(app);
    const release = await holding;
    app.iCloud.setAvailable(false);
    release();
    await moving;
    expect(app.locationStore.status).toBe('fallback');

    await app.setICloudAvailable(true);

    expect(app.iCloudFiles.listPaths()).toEqual(['a.md', 'b.md']);
  });
});

describe('losing iCloud', () => {
  async function createAppWithUnsavedEdit() {
    const app = await createICloudApp({iCloudFiles: {'ferry.md': 'old'}});
    const noteDocument = await app.noteStore.openNote(app.noteStore.notes[0]);
    noteDocument.setBody('edited');
    return {...app, noteDocument};
  }

  it('saves an unsaved edit locally on return to the foreground', async () => {
    const app = await createAppWithUnsavedEdit();

    await app.setICloudAvailable(false);

    expect(readAllFiles(app.files)).toEqual({'ferry.md': 'edited'});
    expect([...app.messageStore.banners.keys()]).toEqual(['location']);
  });

  it('saves an unsaved edit locally when the autosave fails first', async () => {
    const app = await createAppWithUnsavedEdit();

    app.iCloud.setAvailable(false);
    await jest.advanceTimersByTimeAsync(1000);

    expect(readAllFiles(app.files)).toEqual({'ferry.md': 'edited'});
  });

  it('does not overwrite a local note with the same path', async () => {
    const app = await createAppWithUnsavedEdit();
    app.files.write('ferry.md', 'unrelated');

    await app.setICloudAvailable(false);

    expect(listBodies(app)).toEqual(['edited', 'unrelated']);
  });

  it('does not show a dismissed banner again', async () => {
    const app = await createICloudApp({isICloudAvailable: false});
    app.messageStore.clearBanner('location');

    await app.device.AppState.setState('active');

    expect(getBanner(app)).toBeUndefined();
  });

  it('ends the fallback when the user chooses the local root', async () => {
    const app = await createICloudApp({isICloudAvailable: false});

    await app.locationStore.switchLocation('local', {shouldMoveFiles: false});
    await app.setICloudAvailable(true);

    expect(app.locationStore.location).toBe('local');
    expect(getBanner(app)).toBeUndefined();
  });
});

describe('when iCloud returns', () => {
  async function createAppWithFallbackNote() {
    const app = await createICloudApp({
      isICloudAvailable: false,
      iCloudFiles: {'a.md': 'remote'},
    });
    await app.noteStore.createNote({title: 'New', body: 'meanwhile'});
    return app;
  }

  it('switches back by itself if nothing was written meanwhile', async () => {
    const app = await createICloudApp({files: {'old.md': 'left behind'}});
    await jest.advanceTimersByTimeAsync(1000);
    await app.setICloudAvailable(false);

    await app.setICloudAvailable(true);

    expect(app.locationStore.location).toBe('icloud');
    expect(getBanner(app)).toBeUndefined();
  });

  it('counts an edit that is still pending as written meanwhile', async () => {
    const app = await createICloudApp({files: {'old.md': 'left behind'}});
    await jest.advanceTimersByTimeAsync(1000);
    await app.setICloudAvailable(false);
    const noteDocument = await app.noteStore.openNote(app.noteStore.notes[0]);
    noteDocument.setBody('edited');

    await app.setICloudAvailable(true);

    expect(app.locationStore.status).toBe('icloud-returned');
  });

  it('keeps showing what was written meanwhile, also after a restart', async () => {
    const app = await createAppWithFallbackNote();

    const restartedApp = await app.restart({isICloudAvailable: true});

    expect(listBodies(restartedApp)).toEqual(['meanwhile']);
    expect(getBanner(restartedApp).text).toContain('iCloud is back');
  });

  it('moves those files when the user accepts', async () => {
    const app = await createAppWithFallbackNote();
    await app.setICloudAvailable(true);

    await pressBannerAction(app, 'Move to iCloud');

    expect(listBodies(app)).toEqual(['meanwhile', 'remote']);
    expect(getBanner(app)).toBeUndefined();
  });

  it('leaves those files, and asks no more, when the user declines', async () => {
    const app = await createAppWithFallbackNote();
    await app.setICloudAvailable(true);

    await pressBannerAction(app, 'Leave them here');
    const restartedApp = await app.restart({isICloudAvailable: true});

    expect(app.files.listPaths()).toEqual(['new.md']);
    expect(listBodies(restartedApp)).toEqual(['remote']);
    expect(getBanner(restartedApp)).toBeUndefined();
  });
});
