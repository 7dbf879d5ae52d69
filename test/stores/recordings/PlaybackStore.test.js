import {createTestApp} from '../../support/create_test_app';
import {
  createRecordingFiles,
  getAudibleOutputs,
  OTHER_RECORDING_ID,
} from '../../support/recordings';
import {AUDIO_PATH, RECORDING_ID} from '../../support/sample_ids';

const MARKERS = {loopStartMs: 2000, loopEndMs: 4000};
const LONG_DURATION_MS = 5 * 60 * 1000 + 1;
const LOOP_PLAYERS = [
  ['buffer', 10000],
  ['stream', LONG_DURATION_MS],
];

async function startPlayback({
  isLoopEnabled = false,
  prepareDevice,
  ...fileOptions
} = {}) {
  const app = await createTestApp({
    files: createRecordingFiles(fileOptions),
    prepareDevice,
  });
  const recording = await app.recordingStore.loadRecording(RECORDING_ID);
  recording.update({isLoopEnabled});
  await app.playbackStore.play(recording);
  return {...app, recording};
}

const startLoop = options =>
  startPlayback({isLoopEnabled: true, metadata: MARKERS, ...options});

function countHeldBuffers({AudioContext}) {
  return AudioContext.instances[0].sources.filter(({buffer}) => buffer).length;
}

it('streams a recording and reports its position', async () => {
  const {playbackStore, device} = await startPlayback();

  await jest.advanceTimersByTimeAsync(1500);

  expect(getAudibleOutputs(device)).toEqual(['stream']);
  expect(playbackStore).toMatchObject({
    activeRecordingId: RECORDING_ID,
    status: 'playing',
    loop: false,
    positionMs: 1500,
  });
});

it('returns to idle at the end', async () => {
  const {playbackStore, audioEngine} = await startPlayback();

  await jest.advanceTimersByTimeAsync(10001);

  expect(playbackStore.status).toBe('idle');
  expect(audioEngine.isHeld).toBe(false);
});

it('stops a loop when another recording starts', async () => {
  const {playbackStore, recordingStore, device} = await startLoop();

  await playbackStore.play(
    await recordingStore.loadRecording(OTHER_RECORDING_ID),
  );

  expect(getAudibleOutputs(device)).toEqual(['stream']);
  expect(device.getPlayerMedia().durationMs).toBe(4000);
});

describe.each(LOOP_PLAYERS)('a loop on the %s player', (output, durationMs) => {
  it('repeats between its markers', async () => {
    const {playbackStore, device} = await startLoop({durationMs});

    await jest.advanceTimersByTimeAsync(3 * 2000 + 500);

    expect(getAudibleOutputs(device)).toEqual([output]);
    expect(playbackStore.positionMs).toBeCloseTo(2500);
  });

  it('resumes where it was paused', async () => {
    const {playbackStore, recording, device} = await startLoop({durationMs});
    await jest.advanceTimersByTimeAsync(700);

    await playbackStore.pause();
    await jest.advanceTimersByTimeAsync(5000);
    expect(getAudibleOutputs(device)).toEqual([]);

    await playbackStore.play(recording);
    await jest.advanceTimersByTimeAsync(100);
    expect(playbackStore.positionMs).toBeCloseTo(2800);
  });

  it('keeps the position when it is turned on', async () => {
    const {playbackStore, recording, device} = await startPlayback({
      durationMs,
      metadata: MARKERS,
    });
    await jest.advanceTimersByTimeAsync(1000);

    playbackStore.toggleLoop(recording);
    await jest.advanceTimersByTimeAsync(100);
    expect(playbackStore.positionMs).toBeCloseTo(1100);

    await jest.advanceTimersByTimeAsync(3400);
    expect(playbackStore.positionMs).toBeCloseTo(2500);
    expect(getAudibleOutputs(device)).toEqual([output]);
  });

  it('plays on past the end marker when it is turned off', async () => {
    const {playbackStore, recording, device} = await startLoop({durationMs});
    await jest.advanceTimersByTimeAsync(1000);

    playbackStore.toggleLoop(recording);
    await jest.advanceTimersByTimeAsync(2000);

    expect(playbackStore.positionMs).toBeCloseTo(5000);
    expect(getAudibleOutputs(device)).toEqual([output]);
  });

  it('follows markers that move during playback', async () => {
    const {playbackStore, recordingStore, recording} = await startLoop({
      durationMs,
    });

    await recordingStore.setRegion(recording, {startMs: 6000, endMs: 7000});
    await jest.advanceTimersByTimeAsync(1300);

    expect(playbackStore.positionMs).toBeCloseTo(6300);
  });

  it.each(['interruptAudio', 'unplugHeadphones'])(
    'pauses for good on %s',
    async control => {
      const {playbackStore, device} = await startLoop({durationMs});
      await jest.advanceTimersByTimeAsync(500);

      await device[control]();
      await jest.advanceTimersByTimeAsync(10000);

      expect(playbackStore.status).toBe('paused');
      expect(playbackStore.positionMs).toBeCloseTo(2500);
      expect(getAudibleOutputs(device)).toEqual([]);
    },
  );

  it('resumes after headphones were unplugged during a pause', async () => {
    const {playbackStore, recording, device} = await startLoop({durationMs});
    await playbackStore.pause();
    await jest.advanceTimersByTimeAsync(1000);
    await device.unplugHeadphones();

    await playbackStore.play(recording);

    expect(getAudibleOutputs(device)).toEqual([output]);
  });

  it('sounds again when it is resumed after an interruption', async () => {
    const {playbackStore, recording, device} = await startLoop({durationMs});
    await device.interruptAudio();

    await playbackStore.play(recording);

    expect(getAudibleOutputs(device)).toEqual([output]);
  });
});

it('streams a loop that cannot be decoded', async () => {
  const {device} = await startLoop({
    prepareDevice(libraries) {
      libraries.decodeAudioData = () => Promise.reject(new Error('no decoder'));
    },
  });

  expect(getAudibleOutputs(device)).toEqual(['stream']);
});

it('turns the loop off for a seek past its end', async () => {
  const {playbackStore, recording} = await startLoop();

  await playbackStore.seek(recording, 8000);
  await jest.advanceTimersByTimeAsync(500);

  expect(playbackStore.loop).toBe(false);
  expect(playbackStore.positionMs).toBeCloseTo(8500);
});

it('releases the decoded audio on stop', async () => {
  const {playbackStore, device} = await startLoop();
  const {player} = playbackStore.transport;

  await playbackStore.stop();

  expect(player.decodedBuffer).toBeNull();
  expect(countHeldBuffers(device)).toBe(0);
});

it('releases the audio of a region that was replaced', async () => {
  const {recordingStore, recording, device} = await startLoop();

  await recordingStore.setRegion(recording, {startMs: 2000, endMs: 3000});
  await jest.advanceTimersByTimeAsync(200);

  expect(countHeldBuffers(device)).toBe(1);
});

it('sounds in the order loop, record, loop', async () => {
  const {playbackStore, recorderStore, recording, device} = await startLoop();

  await recorderStore.startRecording({directoryPath: ''});
  expect(getAudibleOutputs(device)).toEqual([]);
  await jest.advanceTimersByTimeAsync(1000);
  await recorderStore.stopRecording();
  await playbackStore.play(recording);

  expect(getAudibleOutputs(device)).toEqual(['buffer']);
});

it('stops when the recording is deleted', async () => {
  const {playbackStore, noteStore, mediaStore, device} = await startLoop();
  await noteStore.waitForIndex();
  const tokens = await noteStore.deleteNote(noteStore.notes[0]);

  await mediaStore.deleteUnreferencedMedia(tokens);

  expect(playbackStore.status).toBe('idle');
  expect(getAudibleOutputs(device)).toEqual([]);
});

it('stops when another app removes the file', async () => {
  const {playbackStore, noteStore, files} = await startLoop();

  files.remove(AUDIO_PATH);
  await noteStore.rescan();

  expect(playbackStore.status).toBe('idle');
});

it('plays on through a rescan that finds no change', async () => {
  const {noteStore, device} = await startLoop();

  await noteStore.rescan();
  await jest.advanceTimersByTimeAsync(100);

  expect(device.AudioContext.instances[0].sources).toHaveLength(1);
  expect(getAudibleOutputs(device)).toEqual(['buffer']);
});

it('returns to idle with a message when the player cannot start', async () => {
  const {playbackStore, messageStore} = await startPlayback({
    prepareDevice({Sound}) {
      Sound.startPlayer = () => Promise.reject(new Error('Playback error'));
    },
  });

  expect(playbackStore.status).toBe('idle');
  expect(messageStore.toast.text).toBe('Couldn’t play this recording.');
});
