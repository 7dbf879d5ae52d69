import {createTestApp} from '../../support/create_test_app';
import {holdOperation} from '../../support/fs_interception';
import {createICloudApp} from '../../support/icloud_app';
import {AUDIO_PATH} from '../../support/sample_ids';
import {exportZip, importContent, SONG_FILES} from '../../support/shared_song';

const SONG_PATHS = Object.keys(SONG_FILES).sort();

async function createSongZip() {
  return exportZip(await createTestApp({files: SONG_FILES}));
}

function moveToICloud({locationStore}) {
  return locationStore.switchLocation('icloud', {shouldMoveFiles: true});
}

/** Starts `secondTask` while `firstTask` is in its first move of a file. */
async function runOverlapped(app, firstTask, secondTask) {
  const holding = holdOperation(app.device.fs, 'moveFile');
  const firstResult = firstTask();
  const release = await holding;
  const secondResult = secondTask();
  await jest.advanceTimersByTimeAsync(100);
  release();
  await jest.advanceTimersByTimeAsync(1000);
  await Promise.all([firstResult, secondResult]);
}

describe('an import', () => {
  it('ends up whole in iCloud when a move starts during it', async () => {
    const zip = await createSongZip();
    const app = await createICloudApp({location: 'local'});

    await runOverlapped(
      app,
      () => importContent(app, zip),
      () => moveToICloud(app),
    );

    expect(app.iCloudFiles.listPaths()).toEqual(SONG_PATHS);
    expect(app.files.listPaths()).toEqual([]);
  });

  it('ends up whole in iCloud when it starts during a move', async () => {
    const zip = await createSongZip();
    const app = await createICloudApp({location: 'local', files: {'z.md': ''}});

    await runOverlapped(
      app,
      () => moveToICloud(app),
      () => importContent(app, zip),
    );

    expect(app.iCloudFiles.listPaths()).toEqual([...SONG_PATHS, 'z.md']);
    expect(app.files.listPaths()).toEqual([]);
  });

  it('keeps its media when unused media is deleted during it', async () => {
    const zip = await createSongZip();
    const app = await createTestApp({files: SONG_FILES});
    const tokens = await app.noteStore.deleteNote(app.noteStore.notes[0]);

    await runOverlapped(
      app,
      () => importContent(app, zip),
      () => app.mediaStore.deleteUnreferencedMedia(tokens),
    );

    expect(app.files.exists(AUDIO_PATH)).toBe(true);
  });
});
