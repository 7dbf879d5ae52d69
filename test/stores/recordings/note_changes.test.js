import {createTestApp} from '../../support/create_test_app';
import {deleteNoteAndMedia, findNote} from '../../support/note_helpers';
import {
  createRecordingFiles,
  getAudibleOutputs,
} from '../../support/recordings';
import {RECORDING_ID} from '../../support/sample_ids';

async function createSongApp() {
  const app = await createTestApp({files: createRecordingFiles()});
  return {...app, note: findNote(app, 'song.md')};
}

describe('while a note’s recording plays', () => {
  async function createPlayingApp() {
    const app = await createSongApp();
    app.playbackStore.play(
      await app.recordingStore.loadRecording(RECORDING_ID),
    );
    await jest.advanceTimersByTimeAsync(500);
    return app;
  }

  it('moving the note leaves it playing', async () => {
    const {noteStore, note, device} = await createPlayingApp();

    await noteStore.moveNote(note, 'Demos');

    expect(getAudibleOutputs(device)).toEqual(['stream']);
  });

  it('deleting the note with its media stops it', async () => {
    const app = await createPlayingApp();

    await deleteNoteAndMedia(app, app.note);

    expect(getAudibleOutputs(app.device)).toEqual([]);
  });
});

describe('a recording in progress', () => {
  async function createRecordingApp() {
    const app = await createSongApp();
    await app.recorderStore.startRecording({note: app.note});
    await jest.advanceTimersByTimeAsync(2000);
    return app;
  }

  it('follows its note to another directory', async () => {
    const app = await createRecordingApp();
    await app.noteStore.moveNote(app.note, 'Demos');

    await app.recorderStore.stopRecording();

    expect(findNote(app, 'Demos/song.md').recordingIds).toHaveLength(3);
  });

  it('goes into a new note after its own was deleted', async () => {
    const app = await createRecordingApp();
    await deleteNoteAndMedia(app, app.note);

    await app.recorderStore.stopRecording();

    expect(app.noteStore.notes.map(note => note.recordingIds.length)).toEqual([
      1,
    ]);
  });
});
