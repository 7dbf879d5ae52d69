import {autorun} from 'mobx';
import {failWrites} from '../../fakes/fs';
import {createTestApp} from '../../support/create_test_app';
import {failOperation, recordPaths} from '../../support/fs_interception';
import {
  createAppWithOpenNote,
  formatNoteFile,
  RECORDING,
  RECORDING_MARKER,
  TAB,
  TAB_MARKER,
  TAB_TEXT,
} from '../../support/note_helpers';
import {AUDIO_PATH, METADATA_PATH, TAB_PATH} from '../../support/sample_ids';

const RECORDING_FILES = {
  [AUDIO_PATH]: 'audio',
  [METADATA_PATH]: '{"label": "Hummed chorus"}',
};

describe('deleteMedia', () => {
  /** Resolves to an app whose open note has just lost its recording's marker. */
  async function removeMarker(files = {}) {
    const app = await createAppWithOpenNote(RECORDING_MARKER, {
      ...RECORDING_FILES,
      ...files,
    });
    const ignoredNote = app.noteDocument.note;
    app.noteDocument.setBody('');
    return {
      ...app,
      deleteRecording: () =>
        app.mediaStore.deleteMedia(RECORDING, {ignoredNote}),
    };
  }

  it('deletes a recording with its metadata', async () => {
    const {deleteRecording, files} = await removeMarker();

    expect(await deleteRecording()).toEqual({
      isDeleted: true,
      referencingNotes: [],
    });
    expect(files.listPaths()).toEqual(['ferry.md']);
  });

  it('saves the note and awaits the listeners before it deletes', async () => {
    const {deleteRecording, files, mediaStore} = await removeMarker();
    const states = [];
    const recordState = () =>
      states.push([files.readText('ferry.md'), files.exists(AUDIO_PATH)]);
    mediaStore.onBeforeDelete(recordState);
    mediaStore.onDelete(recordState);

    await deleteRecording();

    const savedText = formatNoteFile('Ferry', '');
    expect(states).toEqual([
      [savedText, true],
      [savedText, false],
    ]);
  });

  it('deletes on a full disk', async () => {
    const {deleteRecording, files, device} = await removeMarker();
    device.fs.intercept = failWrites;

    await deleteRecording();

    expect(files.exists(AUDIO_PATH)).toBe(false);
  });

  it('keeps media that a note added since the last scan references', async () => {
    const {deleteRecording, files} = await removeMarker();
    files.write('Other.md', RECORDING_MARKER);

    expect(await deleteRecording()).toMatchObject({
      isDeleted: false,
      referencingNotes: [{title: 'Other'}],
    });
    expect(files.exists(AUDIO_PATH)).toBe(true);
  });

  it('keeps media that the outside version of the same note references', async () => {
    const {deleteRecording, files} = await removeMarker();
    files.write(
      'ferry.md',
      formatNoteFile('Ferry', `${RECORDING_MARKER}\noutside`),
    );

    expect(await deleteRecording()).toMatchObject({
      isDeleted: false,
      referencingNotes: [{title: 'Ferry'}],
    });
  });

  it('keeps media that only an unsaved edit references', async () => {
    const {noteDocument, mediaStore, device} = await createAppWithOpenNote(
      '',
      RECORDING_FILES,
    );
    device.fs.intercept = failWrites;
    noteDocument.setBody(RECORDING_MARKER);

    expect(await mediaStore.deleteMedia(RECORDING)).toMatchObject({
      isDeleted: false,
    });
  });

  it('waits for the notes that are not indexed yet', async () => {
    const newerFiles = Array.from({length: 40}, (_, index) => [
      `${index}.md`,
      '',
    ]);
    const {mediaStore} = await createTestApp({
      files: {
        'oldest.md': RECORDING_MARKER,
        ...RECORDING_FILES,
        ...Object.fromEntries(newerFiles),
      },
    });

    const deletion = mediaStore.deleteMedia(RECORDING);
    await jest.advanceTimersByTimeAsync(100);

    expect(await deletion).toMatchObject({isDeleted: false});
  });

  it.each([
    ['a note', 'readFile', 'other.md'],
    ['a directory', 'readDir', 'Songs'],
    ['the root', 'readDir', ''],
  ])(
    'deletes nothing while %s is unreadable',
    async (description, operation, pathSuffix) => {
      const {deleteRecording, files, device} = await removeMarker();
      files.write('Songs/other.md', RECORDING_MARKER);
      failOperation(device, operation, pathSuffix);

      await expect(deleteRecording()).rejects.toMatchObject({
        userMessage: expect.stringContaining('couldn’t be read'),
      });
      expect(files.exists(AUDIO_PATH)).toBe(true);
    },
  );
});

describe('orphanTokens', () => {
  it('lists the media that no note references, and no foreign file', async () => {
    const {mediaStore} = await createTestApp({
      files: {
        'a.md': TAB_MARKER,
        [TAB_PATH]: TAB_TEXT,
        ...RECORDING_FILES,
        'media/cover.png': '',
      },
    });

    expect(mediaStore.orphanTokens).toEqual([RECORDING]);
  });

  it('is null while a note is unread', async () => {
    const {mediaStore} = await createTestApp({
      files: {'a.md': RECORDING_MARKER, ...RECORDING_FILES},
      prepareDevice: device => failOperation(device, 'readFile', 'a.md'),
    });

    expect(mediaStore.orphanTokens).toBeNull();
  });

  it('follows new media, and an added token whose save failed', async () => {
    const {mediaStore, noteStore, device} = await createTestApp({
      files: {'a.md': ''},
    });
    const values = [];
    autorun(() => values.push(mediaStore.orphanTokens));

    mediaStore.registerMedia(TAB);
    device.fs.intercept = failWrites;
    await noteStore.addToken(noteStore.notes[0], TAB);

    expect(values).toEqual([[], [TAB], []]);
  });
});

describe('media names', () => {
  async function launch(files) {
    const app = await createTestApp({files});
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  it('are read from the JSON files in the background', async () => {
    const {mediaStore} = await launch({
      ...RECORDING_FILES,
      [TAB_PATH]: TAB_TEXT,
    });

    expect(mediaStore.getMediaName(RECORDING)).toBe('Hummed chorus');
    expect(mediaStore.getMediaName(TAB)).toBe('Intro riff');
  });

  it('are read from a file with a byte order mark', async () => {
    const {mediaStore} = await launch({[TAB_PATH]: `\uFEFF${TAB_TEXT}`});

    expect(mediaStore.getMediaName(TAB)).toBe('Intro riff');
  });

  it('are empty for a damaged file', async () => {
    const {mediaStore} = await launch({[TAB_PATH]: '{"name": 7'});

    expect(mediaStore.getMediaName(TAB)).toBe('');
  });

  it('are read again only from a file that changed', async () => {
    const {mediaStore, noteStore, files, device} = await launch({
      ...RECORDING_FILES,
      [TAB_PATH]: TAB_TEXT,
    });
    files.write(METADATA_PATH, '{"label": "Bridge"}');
    const readPaths = recordPaths(device, 'readFile');

    await noteStore.rescan();
    await jest.advanceTimersByTimeAsync(0);

    expect(mediaStore.getMediaName(RECORDING)).toBe('Bridge');
    expect(readPaths).toEqual([files.resolve(METADATA_PATH)]);
  });
});
