// What storage events do to the note that is open in the editor.
import {act, screen} from '@testing-library/react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import {pressByRole} from '../support/browse_actions';
import {
  actOnInput,
  chooseMenuItem,
  NOTE_PATH,
  press,
  typeText,
} from '../support/editor_actions';
import {failOperation, holdOperation} from '../support/fs_interception';
import {createICloudApp} from '../support/icloud_app';
import {findNote, TAB_MARKER, TAB_TEXT} from '../support/note_helpers';
import {advanceTime} from '../support/render_app';
import {renderEditor} from '../support/render_editor';
import {TAB_PATH} from '../support/sample_ids';

async function focusAndType(text) {
  await actOnInput(0, view => view.focus());
  await typeText(text);
}

it('puts a recording that started before a conflict into the copy', async () => {
  const app = await renderEditor('line one');
  await focusAndType('inside');
  await press('Record');
  app.files.write(NOTE_PATH, 'outside');
  await advanceTime(2000);

  await pressByRole('button', 'Stop');

  expect(app.files.readText(NOTE_PATH)).toBe('outside');
  expect(findNote(app, 'song-conflict.md').recordingIds).toHaveLength(1);
});

it('closes the editor of a deleted note whose media cannot be deleted', async () => {
  const {device, pressAlertButton} = await renderEditor(TAB_MARKER, {
    files: {[TAB_PATH]: TAB_TEXT},
  });
  failOperation(device, 'unlink', TAB_PATH);

  await chooseMenuItem('More', /^Delete/);
  await pressAlertButton('Delete note and files');

  expect(screen.queryByLabelText('Title')).toBeNull();
});

describe('a move between locations', () => {
  /** Resolves to the app and `finishMove`, with the first file about to move. */
  async function startMoveWhileTyping() {
    const app = await createICloudApp({
      location: 'local',
      createApp: options => renderEditor('', options),
    });
    await focusAndType('just typed');
    KeyboardController.dismiss.mockClear();
    const heldMove = holdOperation(app.device.fs, 'moveFile');
    act(() => {
      app.locationStore.switchLocation('icloud', {shouldMoveFiles: true});
    });
    await advanceTime(100);
    return {...app, finishMove: await heldMove};
  }

  it('saves the typed text before the first file moves', async () => {
    const {files} = await startMoveWhileTyping();

    expect(files.readText(NOTE_PATH)).toBe('just typed');
  });

  it('blocks input behind its progress', async () => {
    await startMoveWhileTyping();

    expect(KeyboardController.dismiss).toHaveBeenCalled();
    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  it('returns to the editor when it ends', async () => {
    const {finishMove} = await startMoveWhileTyping();

    await act(async () => finishMove());
    await advanceTime(1000);
    await advanceTime(1000);

    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });
});
