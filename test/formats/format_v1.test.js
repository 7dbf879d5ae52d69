// The sample root is frozen: every later version of the app must still open it.
import fs from 'fs';
import path from 'path';
import {formatAsciiTab} from '../../src/formats/tabs/tab_ascii';
import {createTestApp} from '../support/create_test_app';
import {recordPaths} from '../support/fs_interception';
import {findNote, RECORDING, TAB} from '../support/note_helpers';

const ROOT_PATH = path.join(__dirname, '../fixtures/format_v1');

function openSampleRoot() {
  const files = fs
    .readdirSync(ROOT_PATH, {recursive: true})
    .filter(name => fs.statSync(path.join(ROOT_PATH, name)).isFile())
    .map(name => [name, fs.readFileSync(path.join(ROOT_PATH, name))]);
  return createTestApp({files: Object.fromEntries(files)});
}

it.each([
  [
    'verse-idea.md',
    {
      title: 'Verse idea',
      tokens: [RECORDING],
      createdAt: Date.UTC(2027, 0, 10, 9, 41),
    },
  ],
  [
    'Winter record/harbour-lights-take-2.md',
    {title: 'Harbour lights: take 2', tokens: [TAB]},
  ],
  [
    'Shopping list.md',
    {title: 'Shopping list', id: null, body: '- [x] strings\n- [ ] capo\n'},
  ],
])('lists %s', async (notePath, expected) => {
  expect(findNote(await openSampleRoot(), notePath)).toMatchObject(expected);
});

it('opens every note without writing', async () => {
  const {noteStore, device} = await openSampleRoot();
  const writtenPaths = recordPaths(device, 'writeFile');

  const openedNotes = await Promise.all(
    noteStore.notes.map(note => noteStore.readNote(note)),
  );

  expect(openedNotes).toHaveLength(3);
  expect(writtenPaths).toEqual([]);
});

it('opens the recording', async () => {
  const {recordingStore} = await openSampleRoot();

  expect(await recordingStore.loadRecording(RECORDING.id)).toMatchObject({
    status: 'ready',
    label: 'Hummed verse',
    durationMs: 1000,
    region: {startMs: 200, endMs: 800},
  });
});

it('opens the tab', async () => {
  const {tabStore} = await openSampleRoot();

  const tab = await tabStore.readTab(TAB.id);

  expect(tab).toMatchObject({name: 'Intro riff', tempoBpm: 92, capo: 2});
  expect(formatAsciiTab(tab)).toContain('G|---0h2-|');
});
