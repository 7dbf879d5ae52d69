import {autorun} from 'mobx';
import {findTokens} from '../../../src/formats/tokens';
import {buildM4a} from '../../fakes/audio/m4a_file';
import {failWrites} from '../../fakes/fs';
import {createTestApp} from '../../support/create_test_app';
import {
  AUDIO_PATH,
  METADATA_PATH,
  RECORDING_ID,
} from '../../support/sample_ids';

const IS_IOS = global.TEST_PLATFORM === 'ios';

async function createApp(options) {
  const app = await createTestApp({
    files: {'song.md': 'line one\n'},
    ...options,
  });
  await app.noteStore.waitForIndex();
  return {...app, note: app.noteStore.notes[0]};
}

async function recordFor(durationMs, options) {
  const app = await createApp(options);
  await app.recorderStore.startRecording({note: app.note});
  await jest.advanceTimersByTimeAsync(durationMs);
  return app;
}

/** Returns the metadata of each recording that the note's file refers to. */
function readSavedRecordings({files}, notePath = 'song.md') {
  return findTokens(files.readText(notePath)).map(({id}) => {
    expect(files.exists(`media/${id}.m4a`)).toBe(true);
    return JSON.parse(files.readText(`media/${id}.audio.json`));
  });
}

const readSavedDurations = app =>
  readSavedRecordings(app).map(({durationMs}) => durationMs);

function listPendingPaths({files}) {
  return files.exists('.recordings') ? files.listPaths('.recordings') : [];
}

describe('recording', () => {
  it('passes through every state in order', async () => {
    const {recorderStore, note} = await createApp();
    const statuses = [];
    autorun(() => statuses.push(recorderStore.status));

    await recorderStore.startRecording({note});
    await jest.advanceTimersByTimeAsync(1000);
    await recorderStore.stopRecording();

    expect(statuses).toEqual([
      'idle',
      'requesting-permission',
      'recording',
      'saving',
      'idle',
    ]);
  });

  it.each([
    ['standard', 44100],
    ['high', 48000],
  ])('saves %s quality at %i Hz', async (quality, sampleRate) => {
    const app = await recordFor(5000, {settings: {recordingQuality: quality}});

    await app.recorderStore.stopRecording();

    expect(readSavedRecordings(app)).toEqual([
      expect.objectContaining({
        version: 1,
        durationMs: 5000,
        quality,
        sampleRate,
        peaks: Array(100).fill(100),
      }),
    ]);
    expect(listPendingPaths(app)).toEqual([]);
  });

  it("numbers a note's later recordings", async () => {
    const app = await recordFor(1000);
    await app.recorderStore.stopRecording();

    await app.recorderStore.startRecording({note: app.note});
    await jest.advanceTimersByTimeAsync(1000);
    await app.recorderStore.stopRecording();

    expect(readSavedRecordings(app).map(({label}) => label)).toEqual([
      null,
      'Recording 2',
    ]);
  });

  it('skips a number that a recording of the note still has', async () => {
    const app = await recordFor(1000, {
      files: {
        'song.md': `{{audio:${RECORDING_ID}}}\n`,
        [AUDIO_PATH]: buildM4a({durationMs: 1000}),
        [METADATA_PATH]: '{"label": "Recording 2"}',
      },
    });

    await app.recorderStore.stopRecording();

    expect(readSavedRecordings(app)[1].label).toBe('Recording 3');
  });

  it('continues when headphones are unplugged', async () => {
    const {recorderStore, device} = await recordFor(1000);

    await device.unplugHeadphones();
    await jest.advanceTimersByTimeAsync(1000);

    expect(recorderStore).toMatchObject({status: 'recording', elapsedMs: 2000});
  });

  it('makes one recording from double taps', async () => {
    const app = await createApp();
    const {recorderStore, note} = app;

    await Promise.all([
      recorderStore.startRecording({note}),
      recorderStore.startRecording({note}),
    ]);
    await jest.advanceTimersByTimeAsync(1000);
    await Promise.all([
      recorderStore.stopRecording(),
      recorderStore.stopRecording(),
      recorderStore.cancelRecording(),
    ]);

    expect(readSavedDurations(app)).toEqual([1000]);
  });

  it.each([0, 200, 499])('discards a recording of %i ms', async durationMs => {
    const app = await recordFor(durationMs);

    await app.recorderStore.stopRecording();

    expect(app.messageStore.toast.text).toBe('Recording too short');
    expect([...app.files.listPaths(), ...listPendingPaths(app)]).toEqual([
      'song.md',
    ]);
  });

  it('leaves no file after Cancel', async () => {
    const app = await recordFor(2000);

    await app.recorderStore.cancelRecording();

    expect([...app.files.listPaths(), ...listPendingPaths(app)]).toEqual([
      'song.md',
    ]);
  });

  it('stops a recorder that was still starting at Cancel', async () => {
    const {recorderStore, note, device} = await createApp();
    const {startRecorder} = device.Sound;
    let canceling;
    device.Sound.startRecorder = (...args) => {
      canceling = recorderStore.cancelRecording();
      return startRecorder(...args);
    };

    await recorderStore.startRecording({note});
    await canceling;

    expect([recorderStore.status, device.isRecording()]).toEqual([
      'idle',
      false,
    ]);
  });

  it('keeps the screen awake only while it runs', async () => {
    const {recorderStore, device} = await recordFor(1000);
    expect(device.keepAwake.isActive).toBe(true);

    await recorderStore.stopRecording();

    expect(device.keepAwake.isActive).toBe(false);
  });

  it('returns to idle with a message when the recorder cannot start', async () => {
    const app = await recordFor(0, {
      prepareDevice({Sound}) {
        Sound.startRecorder = () =>
          Promise.reject(new Error('session hijacked'));
      },
    });

    expect(app.messageStore.toast.text).toMatch('Couldn’t start recording');
    expect([app.recorderStore.status, app.audioEngine.isHeld]).toEqual([
      'idle',
      false,
    ]);
    expect(listPendingPaths(app)).toEqual([]);
  });

  it('does not start on a full disk', async () => {
    const {messageStore, device} = await recordFor(0, {
      prepareDevice({fs}) {
        fs.freeSpace = 1e6;
      },
    });

    expect(messageStore.toast.text).toBe(
      'There isn’t enough free space to record.',
    );
    expect(device.isRecording()).toBe(false);
  });
});

describe('stopping by itself', () => {
  it('saves at 30 minutes by the progress events', async () => {
    const app = await recordFor(1000);

    jest.setSystemTime(Date.now() + 30 * 60 * 1000 - 2000);
    await jest.advanceTimersByTimeAsync(5000);

    expect(readSavedDurations(app)).toEqual([30 * 60 * 1000]);
    expect(app.messageStore.toast.text).toMatch('30 minutes');
  });

  it('saves one recording when an alarm rings at 12 s and the user then taps Stop', async () => {
    const app = await recordFor(12000);

    await app.device.interruptAudio();
    await app.recorderStore.stopRecording();
    await jest.advanceTimersByTimeAsync(5000);

    expect(readSavedDurations(app)).toEqual([12000]);
    expect(app.messageStore.toast.text).toMatch('interrupted');
  });

  it('saves when progress events stop with no interruption event', async () => {
    const app = await recordFor(12000, {platform: 'ios'});

    await app.device.interruptAudio({isReported: false});
    await jest.advanceTimersByTimeAsync(4000);

    expect(readSavedDurations(app)).toEqual([12000]);
  });

  it('saves before the disk is full', async () => {
    const app = await recordFor(6000);

    app.device.fs.freeSpace = 15e6;
    await jest.advanceTimersByTimeAsync(10000);

    expect(readSavedDurations(app)).toEqual([10000]);
  });

  it(
    IS_IOS ? 'records on in the background' : 'saves on leaving the foreground',
    async () => {
      const app = await recordFor(2000);

      await app.device.AppState.setState('background');
      await jest.advanceTimersByTimeAsync(5000);
      await app.recorderStore.stopRecording();

      expect(readSavedDurations(app)).toEqual([IS_IOS ? 7000 : 2000]);
    },
  );
});

describe('a failed save', () => {
  async function failSave() {
    const app = await recordFor(3000);
    app.device.fs.intercept = failWrites;
    await app.recorderStore.stopRecording();
    return app;
  }

  it('keeps the audio for a retry', async () => {
    const app = await failSave();
    const [failure] = app.pendingRecordingStore.failures.values();
    expect([app.recorderStore.status, failure.cause]).toEqual([
      'idle',
      'save-failed',
    ]);

    app.device.fs.intercept = null;
    await app.pendingRecordingStore.save(failure.pending);

    expect(readSavedDurations(app)).toEqual([3000]);
    expect(app.pendingRecordingStore.failures.size).toBe(0);
  });

  it('is restored to its note at the next launch', async () => {
    const app = await (await failSave()).restart();

    expect(readSavedDurations(app)).toEqual([3000]);
    expect(app.messageStore.toast.text).toBe(
      'Your last recording was recovered.',
    );
  });

  it('is restored to a new note when its own is gone', async () => {
    const failedApp = await failSave();
    failedApp.files.remove('song.md');

    const app = await failedApp.restart();

    expect(readSavedRecordings(app, app.noteStore.notes[0].path)).toHaveLength(
      1,
    );
  });
});

describe('a process that ends', () => {
  it('40 s into a recording keeps the file, reports it and inserts no chip', async () => {
    const killedApp = await recordFor(40000);

    const app = await killedApp.restart();

    const [{pending, cause}] = app.pendingRecordingStore.failures.values();
    expect(cause).toBe('unplayable');
    expect(listPendingPaths(app)).toContain(`.recordings/${pending.id}.m4a`);
    expect(app.files.readText('song.md')).toBe('line one\n');
  });

  it('at any file operation of a save leaves exactly one chip', async () => {
    for (
      let allowedCount = 0, isComplete = false;
      !isComplete;
      allowedCount++
    ) {
      const killedApp = await recordFor(1000);
      let operationCount = 0;
      killedApp.device.fs.intercept = () =>
        ++operationCount > allowedCount ? new Promise(() => {}) : undefined;
      killedApp.recorderStore.stopRecording();
      await jest.advanceTimersByTimeAsync(0);
      isComplete = operationCount <= allowedCount;

      const app = await killedApp.restart();

      expect(readSavedDurations(app)).toEqual([1000]);
      expect(listPendingPaths(app)).toEqual([]);
    }
  });
});

describe('an idea', () => {
  it('is saved into a new note while the index is still loading', async () => {
    const newerFiles = Array.from({length: 40}, (_, index) => [
      `${index}.md`,
      'line one',
    ]);
    const app = await createTestApp({
      files: {'Demos/slow.md': 'line one', ...Object.fromEntries(newerFiles)},
      prepareDevice({fs}) {
        fs.intercept = (operation, path) =>
          operation === 'readFile' && path.endsWith('slow.md')
            ? new Promise(() => {})
            : undefined;
      },
    });
    const onNoteCreated = jest.fn();
    app.pendingRecordingStore.onNoteCreated(onNoteCreated);

    await app.recorderStore.startRecording({directoryPath: 'Demos'});
    await jest.advanceTimersByTimeAsync(1000);
    await app.recorderStore.stopRecording();

    const [[note]] = onNoteCreated.mock.calls;
    expect([app.noteStore.isIndexComplete, note.directoryPath]).toEqual([
      false,
      'Demos',
    ]);
    expect(readSavedRecordings(app, note.path)).toMatchObject([
      {noteId: note.id},
    ]);
  });

  it('is saved although its directory was removed meanwhile', async () => {
    const app = await createApp({files: {'Demos/song.md': 'line one'}});
    await app.recorderStore.startRecording({directoryPath: 'Demos'});
    await jest.advanceTimersByTimeAsync(1000);
    app.files.remove('Demos');
    await app.noteStore.rescan();

    await app.recorderStore.stopRecording();

    expect(readSavedRecordings(app, app.noteStore.notes[0].path)).toHaveLength(
      1,
    );
  });

  it('leaves no note after Cancel', async () => {
    const {recorderStore, files} = await createTestApp();
    await recorderStore.startRecording({directoryPath: ''});
    await jest.advanceTimersByTimeAsync(1000);

    await recorderStore.cancelRecording();

    expect(files.listPaths()).toEqual([]);
  });
});
