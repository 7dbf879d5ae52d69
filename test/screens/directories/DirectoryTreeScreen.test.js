import {screen} from '@testing-library/react-native';
import {
  chooseRowAction,
  pressByRole,
  submitPrompt,
} from '../../support/browse_actions';
import {renderApp} from '../../support/render_app';

async function renderDirectoryTree() {
  const app = await renderApp({
    files: {'Root.md': '', 'Songs/Top.md': '', 'Songs/Demos/Nested.md': ''},
  });
  await pressByRole('tab', 'Folders');
  return app;
}

async function createDirectory(name) {
  await pressByRole('button', 'New folder');
  await submitPrompt('Folder name', name);
}

it('counts the notes in and below each directory', async () => {
  await renderDirectoryTree();

  const rows = screen.getAllByRole('button', {name: /notes?$/});

  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Notes, 3 notes',
    'Songs, 2 notes',
    'Demos, 1 note',
  ]);
});

it('filters the notes list to the tapped directory', async () => {
  await renderDirectoryTree();

  await pressByRole('button', /^Demos,/);

  expect(screen.getByRole('button', {name: /^Nested,/})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Top,/})).toBeNull();
});

it('creates a nested directory', async () => {
  const {files} = await renderDirectoryTree();

  await chooseRowAction(/^Songs,/, 'New folder inside');
  await submitPrompt('Folder name', 'Live');

  expect(files.exists('Songs/Live')).toBe(true);
});

it('shows why a name is refused, and keeps the typed text', async () => {
  await renderDirectoryTree();

  await createDirectory('songs');

  expect(screen.getByRole('alert')).toHaveTextContent(/already exists/);
  expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('songs');
});

it('keeps the list on a directory whose parent is renamed', async () => {
  const {noteListStore} = await renderDirectoryTree();
  await pressByRole('button', /^Demos,/);
  await pressByRole('tab', 'Folders');

  await chooseRowAction(/^Songs,/, 'Rename');
  await submitPrompt('Folder name', 'Tunes');

  expect(noteListStore.directoryPath).toBe('Tunes/Demos');
});

it('deletes an empty directory', async () => {
  const {files} = await renderDirectoryTree();
  await createDirectory('Live');
  expect(files.exists('Live')).toBe(true);

  await chooseRowAction(/^Live,/, 'Delete');

  expect(files.exists('Live')).toBe(false);
});

it('refuses to delete a directory with content', async () => {
  const {device, files} = await renderDirectoryTree();

  await chooseRowAction(/^Demos,/, 'Delete');

  expect(device.Alert.current.title).toBe('Folder not empty');
  expect(files.exists('Songs/Demos/Nested.md')).toBe(true);
});
