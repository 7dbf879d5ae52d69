import {screen} from '@testing-library/react-native';
import {Buffer} from 'buffer';
import {getNativeViews} from '../../fakes/enriched_text_input';
import {createICloudApp} from '../../support/icloud_app';
import {advanceTime, renderApp} from '../../support/render_app';
import {
  actOnInput,
  chooseMenuItem,
  getInputTexts,
  NOTE_PATH,
  openSong,
  press,
  settleEditor,
} from '../../support/editor_actions';
import {renderEditor} from '../../support/render_editor';

const SETTLE_MS = 2000;

describe.each([
  ['Latin-1', Buffer.from('café\n- [ ] milk', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFcafé', 'utf16le')],
])('a %s file', (name, bytes) => {
  it('opens in read mode with the cause, and stays unchanged', async () => {
    const {files} = await renderEditor(bytes);

    expect(
      screen.getByText('This file isn’t saved as UTF-8'),
    ).toBeOnTheScreen();
    expect(getNativeViews()).toEqual([]);
    expect(screen.queryByRole('checkbox')).toBeNull();
    await press('Back');
    expect(files.readBytes(NOTE_PATH)).toEqual(bytes);
  });
});

it('opens an editable copy of a read-only note', async () => {
  const {files} = await renderEditor(Buffer.from('café', 'latin1'));

  await press('Edit a copy');

  expect(getInputTexts()).toEqual(['caf\uFFFD']);
  expect(files.listPaths()).toHaveLength(2);
});

it('offers to try again when the file cannot be read', async () => {
  const {device} = await renderEditor('verse');
  await press('Back');
  const readFile = jest.spyOn(device.fs, 'readFile');
  readFile.mockRejectedValue(new Error('EIO'));

  await openSong();
  expect(screen.getByText('Can’t open this note')).toBeOnTheScreen();
  readFile.mockRestore();
  await press('Try again');

  expect(getInputTexts()).toEqual(['verse']);
});

describe('a note that is only in iCloud', () => {
  async function renderEvictedNote() {
    const app = await createICloudApp({
      createApp: renderApp,
      iCloudFiles: {[NOTE_PATH]: 'verse'},
      evictedPaths: [NOTE_PATH],
    });
    await settleEditor();
    return app;
  }

  it('says that it is downloading', async () => {
    const {storageRoot} = await renderEvictedNote();
    jest.spyOn(storageRoot, 'download').mockReturnValue(new Promise(() => {}));

    await openSong();

    expect(screen.getByText('Downloading from iCloud…')).toBeOnTheScreen();
  });

  it('opens with Try again after the phone was offline', async () => {
    const {iCloud} = await renderEvictedNote();
    iCloud.setOffline(true);
    await openSong();
    await advanceTime(SETTLE_MS);
    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();

    iCloud.setOffline(false);
    await press('Try again');
    await advanceTime(SETTLE_MS);

    expect(getInputTexts()).toEqual(['verse']);
  });
});

it('returns to the list, and writes no file again, after Delete note', async () => {
  const {files, pressAlertButton} = await renderEditor('verse');

  await chooseMenuItem('More', 'Delete note');
  await pressAlertButton('Delete');
  await advanceTime(SETTLE_MS);

  expect(getNativeViews()).toEqual([]);
  expect(files.listPaths()).toEqual([]);
});

it('puts a new tab at the caret and opens the tab editor', async () => {
  const app = await renderEditor('one\ntwo');
  await actOnInput(0, view => view.select(3));

  await press('Insert tab');

  expect(await app.readAutosavedText()).toMatch(
    /^one\n\{\{tab:.{36}\}\}\ntwo$/,
  );
  expect(screen.getByLabelText('Digit 0')).toBeOnTheScreen();
});
