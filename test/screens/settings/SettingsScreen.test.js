import {screen} from '@testing-library/react-native';
import {pressAlertButton, pressByRole} from '../../support/browse_actions';
import {createICloudApp} from '../../support/icloud_app';
import {TAB_MARKER, TAB_TEXT} from '../../support/note_helpers';
import {renderApp} from '../../support/render_app';
import {TAB_PATH} from '../../support/sample_ids';

async function renderSettings(options) {
  const app = await renderApp(options);
  await pressByRole('tab', 'Settings');
  return app;
}

it('applies the chosen theme to native views', async () => {
  const {device} = await renderSettings();

  await pressByRole('radio', 'Dark');

  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
  expect(device.Appearance.getColorScheme()).toBe('dark');
});

it.each([
  ['Default tuning', 'Bass', {defaultTuning: ['G2', 'D2', 'A1', 'E1']}],
  ['Recording quality', 'High', {recordingQuality: 'high'}],
])('stores and shows the %s "%s"', async (title, option, expected) => {
  const {device} = await renderSettings();

  await pressByRole('button', `${title}, Standard`);
  await pressByRole('radio', new RegExp(`^${option},`));

  const storedJson = await device.AsyncStorage.getItem('settings');
  expect(JSON.parse(storedJson)).toMatchObject(expected);
  expect(screen.getByLabelText(`${title}, ${option}`)).toBeOnTheScreen();
});

it('imports the file that the user picks', async () => {
  const {device, noteStore} = await renderSettings();
  device.filePicker.content = 'Salt on the window';

  await pressByRole('button', 'Import a file');

  expect(noteStore.notes.map(note => note.body)).toEqual([
    'Salt on the window',
  ]);
});

describe('orphan media', () => {
  async function chooseOrphanAction(title) {
    const app = await renderSettings({
      files: {'Ferry.md': 'line one\n', [TAB_PATH]: TAB_TEXT},
    });
    await pressByRole('button', 'Unused recordings and tabs, 1');
    await pressByRole('button', 'Tab options');
    await pressByRole('menuitem', title);
    return app;
  }

  it('leaves the list once it is added to a note', async () => {
    const {files} = await chooseOrphanAction('Add to a note');

    await pressByRole('button', /^Ferry,/);

    expect(files.readText('Ferry.md')).toContain(`line one\n${TAB_MARKER}`);
    expect(screen.getByText('Nothing unused')).toBeOnTheScreen();
  });

  it('gives its name to a new note', async () => {
    const {files} = await chooseOrphanAction('Add to a note');

    await pressByRole('button', 'New note');

    expect(files.readText('intro-riff.md')).toContain(TAB_MARKER);
  });

  it.each([
    ['Delete', false],
    ['Cancel', true],
  ])('obeys the answer "%s" to the confirmation', async (answer, isKept) => {
    const app = await chooseOrphanAction('Delete');

    await pressAlertButton(app, answer);

    expect(app.files.exists(TAB_PATH)).toBe(isKept);
  });

  it('is not listed while a note is undownloaded', async () => {
    await createICloudApp({
      createApp: renderSettings,
      iCloudFiles: {'Ferry.md': TAB_MARKER, [TAB_PATH]: TAB_TEXT},
      evictedPaths: ['Ferry.md'],
    });

    await pressByRole('button', 'Unused recordings and tabs');

    expect(screen.getByText('Can’t tell yet')).toBeOnTheScreen();
  });
});
