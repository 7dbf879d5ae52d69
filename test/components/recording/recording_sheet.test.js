import {screen} from '@testing-library/react-native';
import {failWrites} from '../../fakes/fs';
import {NOTE_PATH, press} from '../../support/editor_actions';
import {advanceTime, renderApp} from '../../support/render_app';
import {renderEditor} from '../../support/render_editor';
import {RECORDING_ID} from '../../support/sample_ids';

const SHEET_CLOSE_MS = 1000;

async function recordFor(durationMs) {
  const app = await renderEditor('line one\n');
  await press('Record');
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(50);
  return app;
}

it('shows the elapsed time, and closes after Stop with the chip inserted', async () => {
  await recordFor(12300);
  expect(screen.getByRole('timer')).toHaveTextContent('0:12.4');

  await press('Stop');
  await advanceTime(SHEET_CLOSE_MS);

  expect(screen.queryByRole('timer')).toBeNull();
  expect(screen.getByRole('button', {name: 'Recording, 0:12'})).toBeTruthy();
});

it('cancels a short recording without a question', async () => {
  const {device} = await recordFor(29000);

  await press('Cancel');

  expect([device.Alert.current, device.isRecording()]).toEqual([null, false]);
});

it.each([
  ['Keep recording', true],
  ['Discard', false],
])(
  'asks before it cancels more than 30 s, and obeys %s',
  async (choice, isRecording) => {
    const {device, pressAlertButton} = await recordFor(31000);

    await press('Cancel');
    await pressAlertButton(choice);

    expect(device.isRecording()).toBe(isRecording);
  },
);

it('counts down the last minute', async () => {
  await recordFor(29 * 60 * 1000 + 20000);

  expect(screen.getByText('0:39 left')).toBeTruthy();
});

it('opens the system settings from the microphone explanation', async () => {
  const {device} = await renderEditor('', {isMicrophoneBlocked: true});

  await press('Record');
  await press('Open Settings');

  expect(device.Linking.openSettingsCount).toBe(1);
});

it('offers "Try again" after a failed save', async () => {
  const {device, files} = await recordFor(2000);
  device.fs.intercept = failWrites;
  await press('Stop');
  await advanceTime(SHEET_CLOSE_MS);

  device.fs.intercept = null;
  await press('Try again');
  await advanceTime(SHEET_CLOSE_MS);

  expect(files.readText(NOTE_PATH)).toMatch('{{audio:');
  expect(screen.queryByRole('button', {name: 'Try again'})).toBeNull();
});

it('opens the new note of a recorded idea', async () => {
  await renderApp();
  await press('Record an idea');
  await advanceTime(1000);

  await press('Stop');
  await advanceTime(SHEET_CLOSE_MS);

  expect(screen.getByRole('button', {name: 'Play Recording'})).toBeTruthy();
});

it('shares the file of a recording that was cut off', async () => {
  const {device} = await renderApp({
    files: {[`.recordings/${RECORDING_ID}.m4a`]: 'partial audio'},
  });

  await press('Share file');

  expect(device.Share.received.map(({bytes}) => String(bytes))).toEqual([
    'partial audio',
  ]);
});
