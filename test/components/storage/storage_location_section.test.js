import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {ServicesContext} from '../../../src/components/services_context';
import {StorageLocationSection} from '../../../src/components/storage/storage_location_section';
import {holdOperation} from '../../support/fs_interception';
import {createICloudApp} from '../../support/icloud_app';

async function renderSection(options) {
  const app = await createICloudApp({location: 'local', ...options});
  render(
    <ServicesContext.Provider value={app.services}>
      <StorageLocationSection />
    </ServicesContext.Provider>,
  );
  return app;
}

const getOption = name => screen.getByRole('radio', {name});

function runUntilIdle(action) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

const pressOption = name =>
  runUntilIdle(() => fireEvent.press(getOption(name)));

it('disables iCloud while it is unavailable', async () => {
  await renderSection({isICloudAvailable: false});

  expect(getOption('iCloud')).toBeDisabled();
  expect(getOption('This iPhone')).toBeChecked();
});

it('has no iCloud option on Android', async () => {
  await renderSection({platform: 'android'});

  expect(screen.getByRole('radio')).toHaveAccessibleName('On this phone');
});

it('switches without a prompt when there are no files', async () => {
  const {device} = await renderSection();

  await pressOption('iCloud');

  expect(device.Alert.current).toBeNull();
  expect(getOption('iCloud')).toBeChecked();
});

it.each([
  ['Cancel', 'This iPhone', []],
  ['Switch without moving', 'iCloud', []],
  ['Move files', 'iCloud', ['a.md']],
])('follows the answer %s', async (answer, checkedOption, iCloudPaths) => {
  const {device, iCloudFiles} = await renderSection({files: {'a.md': 'a'}});
  await pressOption('iCloud');

  await runUntilIdle(() => device.Alert.pressButton(answer));

  expect(getOption(checkedOption)).toBeChecked();
  expect(iCloudFiles.listPaths()).toEqual(iCloudPaths);
});

it('warns that other devices lose the files when leaving iCloud', async () => {
  const {device} = await renderSection({
    location: 'icloud',
    iCloudFiles: {'a.md': 'a'},
  });

  await pressOption('This iPhone');

  expect(device.Alert.current.message).toContain('other devices will lose');
});

it('disables both options, during a move', async () => {
  const {device} = await renderSection({files: {'a.md': 'a', 'b.md': 'b'}});
  holdOperation(device.fs, 'moveFile');
  await pressOption('iCloud');

  await runUntilIdle(() => device.Alert.pressButton('Move files'));

  expect(screen.getAllByRole('radio', {disabled: true})).toHaveLength(2);
});

it('stays on iCloud when the user cancels during the download', async () => {
  const {device, files} = await renderSection({
    location: 'icloud',
    iCloudFiles: {'a.md': 'a', 'b.md': 'b'},
    evictedPaths: ['a.md'],
  });
  holdOperation(device.fs, 'download');
  await pressOption('This iPhone');
  await runUntilIdle(() => device.Alert.pressButton('Move files'));

  await runUntilIdle(() => fireEvent.press(screen.getByText('Cancel')));

  expect(getOption('iCloud')).toBeChecked();
  expect(getOption('iCloud')).toBeEnabled();
  expect(files.listPaths()).toEqual([]);
});
