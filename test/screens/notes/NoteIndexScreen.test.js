import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {MAX_NOTE_BYTES} from '../../../src/formats/notes/note_content';
import {failWrites} from '../../fakes/fs';
import {
  chooseRowAction,
  pressAlertButton,
  pressByRole,
  submitPrompt,
} from '../../support/browse_actions';
import {failOperation} from '../../support/fs_interception';
import {createICloudApp} from '../../support/icloud_app';
import {advanceTime, renderApp} from '../../support/render_app';
import {AUDIO_PATH} from '../../support/sample_ids';
import {NOTE_PATH, SONG_FILES} from '../../support/shared_song';

const DAY_MS = 24 * 60 * 60 * 1000;
const FERRY_FILES = {'Ferry.md': 'first line\nSalt on the window'};

function queryRow(name) {
  return screen.queryByRole('button', {name});
}

async function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search notes'), query);
  await advanceTime();
}

async function renderDirectory(directoryPath, files) {
  const app = await renderApp({files});
  act(() => app.noteListStore.selectDirectory(directoryPath));
  return app;
}

describe('rows', () => {
  it('announce the title, first line, date and media counts', async () => {
    await renderApp({files: SONG_FILES});

    expect(
      queryRow(/^Café song, Frost along the gate, .+, 1 recording, 1 tab$/),
    ).toBeOnTheScreen();
  });

  it('share one heading per date period', async () => {
    const app = await renderApp({files: {'a.md': '', 'b.md': '', 'c.md': ''}});

    app.volume.setModifiedAt(
      app.files.resolve('a.md'),
      Date.now() - 3 * DAY_MS,
    );
    await act(() => app.noteStore.rescan());

    expect(screen.getAllByText('Today')).toHaveLength(1);
    expect(screen.getAllByText('Previous 7 days')).toHaveLength(1);
  });

  it('move under "Yesterday" when the app returns the next day', async () => {
    const {device} = await renderApp({files: FERRY_FILES});

    jest.setSystemTime(Date.now() + DAY_MS);
    await act(() => device.AppState.setState('active'));

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('say when a note is unreadable', async () => {
    await renderApp({
      files: FERRY_FILES,
      prepareDevice: device => failOperation(device, 'readFile', 'Ferry.md'),
    });

    expect(queryRow(/^Ferry, Couldn’t read this note/)).toBeOnTheScreen();
  });

  it('say when a note is over the size limit', async () => {
    await renderApp({files: {'Ferry.md': 'a'.repeat(MAX_NOTE_BYTES + 1)}});

    expect(queryRow(/^Ferry, Over the 2 MB limit,/)).toBeOnTheScreen();
  });

  it('say when a note is only in iCloud', async () => {
    await createICloudApp({
      createApp: renderApp,
      iCloudFiles: FERRY_FILES,
      evictedPaths: ['Ferry.md'],
    });

    expect(queryRow(/^Ferry, In iCloud/)).toBeOnTheScreen();
  });
});

describe('"New note"', () => {
  it('creates one note in the listed directory for a double tap', async () => {
    const {files} = await renderDirectory('Songs', {'Songs/a.md': ''});

    fireEvent.press(queryRow('New note'));
    await pressByRole('button', 'New note');

    expect(files.listPaths()).toEqual([
      'Songs/a.md',
      expect.stringMatching(/^Songs\/untitled/),
    ]);
  });

  it('shows a message when the write fails', async () => {
    const {device, messageStore} = await renderApp();
    device.fs.intercept = failWrites;

    await pressByRole('button', 'New note');

    expect(messageStore.toast.text).toMatch(/^Couldn’t create/);
  });
});

it('records an idea into the listed directory', async () => {
  const {noteStore} = await renderDirectory('Songs', {'Songs/Ferry.md': ''});

  await pressByRole('button', 'Record an idea');
  await pressByRole('button', 'Stop');

  expect(noteStore.notes[0]).toMatchObject({
    directoryPath: 'Songs',
    recordingIds: [expect.any(String)],
  });
});

it('goes to an ancestor directory from the breadcrumb', async () => {
  await renderDirectory('Songs/Demos', {
    'Songs/Demos/Nested.md': '',
    'Songs/Top.md': '',
    'Root.md': '',
  });

  await pressByRole('button', 'Songs');

  expect(queryRow(/^Top,/)).toBeOnTheScreen();
  expect(queryRow(/^Root,/)).toBeNull();
});

it('goes to the parent directory on the system’s Back', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderDirectory('Songs/Demos', {
    'Songs/Demos/Nested.md': '',
    'Songs/Top.md': '',
  });
  const [, pressBack] = addListener.mock.lastCall;

  await act(async () => pressBack());

  expect(queryRow(/^Top,/)).toBeOnTheScreen();
});

it('recovers from an unreadable root with "Try again"', async () => {
  const {device} = await renderApp({
    files: FERRY_FILES,
    prepareDevice: each => failOperation(each, 'readDir'),
  });
  expect(screen.getByText('Couldn’t read your notes')).toBeOnTheScreen();

  device.fs.intercept = null;
  await pressByRole('button', 'Try again');

  expect(queryRow(/^Ferry,/)).toBeOnTheScreen();
});

describe('search', () => {
  it('shows the matching line with the match highlighted', async () => {
    await renderApp({files: FERRY_FILES});

    await typeQuery('SALT');

    expect(queryRow(/^Ferry, Salt on the window,/)).toBeOnTheScreen();
    expect(screen.getByText('Salt')).toHaveStyle({fontWeight: '600'});
  });

  it('offers all notes when a directory has no results', async () => {
    await renderDirectory('Lists', {...FERRY_FILES, 'Lists/Shop.md': 'milk'});
    await typeQuery('salt');

    await pressByRole('button', 'Search all notes');

    expect(queryRow(/^Ferry,/)).toBeOnTheScreen();
  });

  it('says that it is incomplete while notes are unread', async () => {
    const files = Object.fromEntries(
      Array.from({length: 40}, (_, index) => [`${index}.md`, 'salt']),
    );
    await renderApp({
      files,
      prepareDevice(device) {
        device.fs.intercept = (operation, path) =>
          path.endsWith('/0.md') ? new Promise(() => {}) : undefined;
      },
    });

    await typeQuery('salt');

    expect(screen.getByText(/Still searching…/)).toBeOnTheScreen();
  });
});

describe('the row menu', () => {
  it('renames a note', async () => {
    const {files} = await renderApp({files: FERRY_FILES});

    await chooseRowAction(/^Ferry,/, 'Rename');
    await submitPrompt('Title', 'Night boat');

    expect(files.listPaths()).toEqual(['night-boat.md']);
    expect(queryRow(/^Night boat,/)).toBeOnTheScreen();
  });

  it('moves a note to the root', async () => {
    const {files} = await renderApp({files: {'Songs/Ferry.md': ''}});

    await chooseRowAction(/^Ferry,/, 'Move to folder');
    await pressByRole('radio', 'Notes');

    expect(files.listPaths()).toEqual(['Ferry.md']);
  });

  it('moves a note to a new directory', async () => {
    const {files} = await renderApp({files: FERRY_FILES});

    await chooseRowAction(/^Ferry,/, 'Move to folder');
    await pressByRole('button', 'New folder');
    await submitPrompt('Folder name', 'Demos');

    expect(files.listPaths()).toEqual(['Demos/Ferry.md']);
  });

  it.each([
    ['Cancel', {hasNote: true, hasMedia: true}],
    ['Delete note only', {hasNote: false, hasMedia: true}],
    ['Delete note and files', {hasNote: false, hasMedia: false}],
  ])('deletes according to the answer "%s"', async (answer, expected) => {
    const app = await renderApp({files: SONG_FILES});

    await chooseRowAction(/^Café song,/, 'Delete');
    await pressAlertButton(app, answer);

    expect({
      hasNote: app.files.exists(NOTE_PATH),
      hasMedia: app.files.exists(AUDIO_PATH),
    }).toEqual(expected);
  });

  it('reports the media that it kept for another note', async () => {
    const app = await renderApp({
      files: {
        ...SONG_FILES,
        'Copy.md': SONG_FILES[NOTE_PATH].split('---\n')[2],
      },
    });

    await chooseRowAction(/^Copy,/, 'Delete');
    await pressAlertButton(app, 'Delete note and files');

    expect(app.messageStore.toast.text).toBe(
      'Kept 2 files used in another note.',
    );
  });

  it('is also a list of accessibility actions', async () => {
    await renderApp({files: FERRY_FILES});

    const {accessibilityActions} = queryRow(/^Ferry,/).props;

    expect(accessibilityActions.map(({label}) => label)).toEqual([
      'Rename',
      'Move to folder',
      'Share: Markdown text',
      'Share: Zip with media',
      'Share: PDF',
      'Share: Recording or tab',
      'Delete',
    ]);
  });

  it('deletes through its accessibility action', async () => {
    const app = await renderApp({files: FERRY_FILES});

    fireEvent(queryRow(/^Ferry,/), 'accessibilityAction', {
      nativeEvent: {actionName: 'Delete'},
    });
    await pressAlertButton(app, 'Delete');

    expect(app.files.listPaths()).toEqual([]);
  });
});
