import {act, fireEvent, screen} from '@testing-library/react-native';
import {failWrites} from '../../fakes/fs';
import {MemoryVolume} from '../../fakes/memory_volume';
import {installFonts} from '../../support/bundled_fonts';
import {advanceTime, renderApp} from '../../support/render_app';
import {AUDIO_PATH} from '../../support/sample_ids';
import {formatSongFile, NOTE_PATH, SONG_FILES} from '../../support/shared_song';
import {TestFiles} from '../../support/test_files';
import {zipWithPython} from '../../support/zip_tools';

async function pressElement(role, name) {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(1000);
}

async function pressAlertButton({device}, text) {
  act(() => device.Alert.pressButton(text));
  await advanceTime();
}

async function shareSongAs(title) {
  fireEvent(
    screen.getByRole('button', {name: /^Café song/}),
    'accessibilityAction',
    {nativeEvent: {actionName: `Share: ${title}`}},
  );
  await advanceTime(1000);
}

describe('sharing from the notes list', () => {
  it('sends the Markdown text', async () => {
    const {device} = await renderApp({files: SONG_FILES});

    await shareSongAs('Markdown text');

    expect(device.Share.received).toEqual([
      {subject: 'Café song', message: expect.stringMatching(/^# Café song\n/)},
    ]);
  });

  it('asks before it sends a zip without a missing recording', async () => {
    const app = await renderApp({files: SONG_FILES});
    app.files.remove(AUDIO_PATH);

    await shareSongAs('Zip with media');
    expect(app.device.Alert.current.message).toMatch(/: missing file$/);
    expect(app.device.Share.received).toEqual([]);
    await pressAlertButton(app, 'Share without them');

    expect(app.device.Share.received).toMatchObject([
      {fileName: 'Café song.zip', type: 'application/zip'},
    ]);
  });

  it('sends nothing and shows no error after Cancel', async () => {
    const {device, messageStore} = await renderApp({files: SONG_FILES});
    let resumeWrite;
    const pendingWrite = new Promise(resolve => {
      resumeWrite = resolve;
    });
    device.fs.intercept = operation =>
      operation === 'appendFile' && pendingWrite;

    await shareSongAs('Zip with media');
    await advanceTime(1000);
    await pressElement('button', 'Cancel');
    resumeWrite();
    await advanceTime(1000);
    await advanceTime(1000);

    expect(screen.queryByText('Making the zip')).toBeNull();
    expect(device.Share.received).toEqual([]);
    expect(messageStore.toast).toBeNull();
  });

  it('shows a message when the zip cannot be written', async () => {
    const {device} = await renderApp({files: SONG_FILES});
    device.fs.intercept = failWrites;

    await shareSongAs('Zip with media');

    expect(screen.getByText(/Couldn’t make the file/)).toBeOnTheScreen();
  });

  it('offers the text when the PDF would lose a character', async () => {
    const app = await renderApp({files: {[NOTE_PATH]: formatSongFile('雨')}});
    installFonts(app.volume);

    await shareSongAs('PDF');
    expect(app.device.Alert.current.message).toMatch(/^雨\n/);
    await pressAlertButton(app, 'Share as text');

    expect(app.device.Share.received[0].message).toBe('# Café song\n\n雨\n');
  });

  it('sends the tab that the user picks as text', async () => {
    const {device} = await renderApp({files: SONG_FILES});

    await shareSongAs('Recording or tab');
    await pressElement('button', 'Intro riff, Tab as text');
    await advanceTime(1000);

    expect(device.Share.received[0].message).toMatch(/^Intro riff\nTuning/);
  });
});

describe('Open in Riffleaf', () => {
  it('imports the file that launched the app once', async () => {
    const initialUrl = 'file:///other/Low%20Tide.md';
    const volume = new MemoryVolume();
    new TestFiles(volume, '/other').write('Low Tide.md', 'lyric');

    const {files} = await renderApp({volume, initialUrl});
    await advanceTime(1000);

    expect(files.listPaths()).toEqual(['Low Tide.md']);
  });

  it('names the files that it left out', async () => {
    const {device, volume} = await renderApp();
    const zip = zipWithPython({'a.md': 'a', 'cover.png': 'b'}, 'ZIP_STORED');
    new TestFiles(volume, '/other').write('a.zip', zip);

    await act(() => device.Linking.receiveUrl('file:///other/a.zip'));
    await advanceTime(1000);

    expect(device.Alert.current).toMatchObject({
      title: 'Imported, except for 1 file',
      message: expect.stringMatching(/^cover\.png: /),
    });
  });
});
