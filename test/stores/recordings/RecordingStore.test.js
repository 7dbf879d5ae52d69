import {ICLOUD_PATH} from '../../../dev/fakes/icloud_container';
import {buildM4a, UNFINALIZED_M4A} from '../../fakes/audio/m4a_file';
import {failWrites} from '../../fakes/fs';
import {MemoryVolume} from '../../fakes/memory_volume';
import {createTestApp} from '../../support/create_test_app';
import {createRecordingFiles} from '../../support/recordings';
import {
  AUDIO_PATH,
  METADATA_PATH,
  RECORDING_ID,
} from '../../support/sample_ids';
import {TestFiles} from '../../support/test_files';

const REGION = {startMs: 500, endMs: 2500};

async function loadRecording(extraFiles = {}) {
  const app = await createTestApp({
    files: {...createRecordingFiles(), ...extraFiles},
  });
  return {
    ...app,
    recording: await app.recordingStore.loadRecording(RECORDING_ID),
  };
}

it('reads the duration and waveform of a file with no metadata, and writes nothing', async () => {
  const {recordingStore, recording, files} = await loadRecording();

  await recordingStore.loadPeaks(recording);

  expect(recording).toMatchObject({
    status: 'ready',
    durationMs: 10000,
    displayLabel: 'Recording',
  });
  expect([recording.peaks[0], recording.peaks.at(-1)]).toEqual([100, 0]);
  expect(files.exists(METADATA_PATH)).toBe(false);
});

it('computes the waveform of an imported recording of 45 minutes', async () => {
  const {recordingStore, recording} = await loadRecording({
    [AUDIO_PATH]: buildM4a({durationMs: 45 * 60 * 1000}),
  });

  await recordingStore.loadPeaks(recording);

  expect([recording.peaks[0], recording.peaks.at(-1)]).toEqual([100, 0]);
});

it('reports the cause for a file that is no M4A', async () => {
  const {recording} = await loadRecording({[AUDIO_PATH]: UNFINALIZED_M4A});

  expect(recording).toMatchObject({
    status: 'damaged',
    errorMessage: 'This isn’t a playable M4A recording.',
  });
});

it('keeps the label and the markers across a restart', async () => {
  const {recordingStore, recording, restart} = await loadRecording();

  recordingStore.setRegion(recording, REGION);
  await recordingStore.renameRecording(recording, ' "Bridge" 🎸 ');
  const app = await restart();

  const {label, region} = await app.recordingStore.loadRecording(RECORDING_ID);
  expect({label, region}).toEqual({label: '"Bridge" 🎸', region: REGION});
});

it('refuses a label of 61 characters', async () => {
  const {recordingStore, recording} = await loadRecording();

  await expect(
    recordingStore.renameRecording(recording, 'a'.repeat(61)),
  ).rejects.toMatchObject({
    userMessage: 'A name can have up to 60 characters.',
  });
});

it('keeps unknown keys and outside changes in a save', async () => {
  const {recordingStore, recording, files} = await loadRecording();
  files.write(
    METADATA_PATH,
    '\uFEFF{"version": 1, "label": "Outside", "key": "F#"}',
  );

  await recordingStore.setRegion(recording, REGION);

  expect(JSON.parse(files.readText(METADATA_PATH))).toMatchObject({
    label: 'Outside',
    key: 'F#',
    loopStartMs: 500,
  });
});

it.each(['{"label": ', '[]', '{"version": 2}'])(
  'plays with the metadata %s and never overwrites it',
  async text => {
    const {recordingStore, recording, files} = await loadRecording({
      [METADATA_PATH]: text,
    });

    await expect(
      recordingStore.renameRecording(recording, 'Verse'),
    ).rejects.toThrow();

    expect(recording.status).toBe('ready');
    expect(files.readText(METADATA_PATH)).toBe(text);
  },
);

it('ignores metadata values of the wrong type', async () => {
  const {recording} = await loadRecording({
    [METADATA_PATH]: '{"label": 7, "loopStartMs": "1", "peaks": [null]}',
  });

  expect([recording.label, recording.hasLoopMarkers, recording.peaks]).toEqual([
    null,
    false,
    null,
  ]);
});

it('keeps markers that could not be saved, and saves them at the next rescan', async () => {
  const {recordingStore, noteStore, messageStore, recording, device, files} =
    await loadRecording();
  device.fs.intercept = failWrites;

  await recordingStore.setRegion(recording, REGION);
  expect(messageStore.toast.text).toBe('Couldn’t save the loop markers.');
  expect(recording.region).toEqual(REGION);

  device.fs.intercept = null;
  await noteStore.rescan();
  expect(JSON.parse(files.readText(METADATA_PATH)).loopEndMs).toBe(2500);
});

it('follows files that another app removes and replaces', async () => {
  const {noteStore, recording, files} = await loadRecording();

  files.remove(AUDIO_PATH);
  await noteStore.rescan();
  expect(recording.status).toBe('missing');

  files.write(AUDIO_PATH, buildM4a({durationMs: 3000}));
  files.write(METADATA_PATH, '{"label": "Outside"}');
  await noteStore.rescan();
  expect(recording).toMatchObject({
    status: 'ready',
    durationMs: 3000,
    label: 'Outside',
  });
});

describe('in iCloud', () => {
  async function evictFile(path) {
    const volume = new MemoryVolume();
    const files = new TestFiles(volume, ICLOUD_PATH);
    const contents = createRecordingFiles({metadata: {label: 'Verse'}});
    Object.entries(contents).forEach(entry => files.write(...entry));
    const app = await createTestApp({
      platform: 'ios',
      volume,
      isICloudAvailable: true,
      settings: {storageLocation: 'icloud'},
    });
    await app.device.ICloudContainer.evict(path);
    const recording = app.recordingStore.getRecording(RECORDING_ID);
    return {...app, recording};
  }

  it('downloads the audio only on request', async () => {
    const {recordingStore, recording} = await evictFile(AUDIO_PATH);
    await jest.advanceTimersByTimeAsync(5000);
    expect(recording.status).toBe('not-downloaded');

    recordingStore.loadRecording(RECORDING_ID);
    await jest.advanceTimersByTimeAsync(5000);

    expect(recording).toMatchObject({status: 'ready', durationMs: 10000});
  });

  it('says so when the audio cannot be downloaded', async () => {
    const {recordingStore, recording, device} = await evictFile(AUDIO_PATH);
    device.ICloudContainer.setOffline(true);

    recordingStore.loadRecording(RECORDING_ID);
    await jest.advanceTimersByTimeAsync(120000);

    expect(recording.status).toBe('offline');
  });

  it('downloads the metadata by itself', async () => {
    const {recording} = await evictFile(METADATA_PATH);

    await jest.advanceTimersByTimeAsync(5000);

    expect(recording.label).toBe('Verse');
  });
});
