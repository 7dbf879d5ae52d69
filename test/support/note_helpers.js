import {getAudioPath, getTabPath} from '../../src/formats/media_paths';
import {STANDARD_TUNING} from '../../src/formats/tabs/tunings';
import {formatTokenMarker} from '../../src/formats/tokens';
import {createTestApp} from './create_test_app';

export const NOTE_ID = '0b0e7a52-3c1d-4f6e-9a55-1f2d3c4b5a69';

export const RECORDING = {
  type: 'audio',
  id: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
};
export const RECORDING_MARKER = formatTokenMarker(RECORDING);
export const RECORDING_PATH = getAudioPath(RECORDING.id);

export const TAB = {type: 'tab', id: '3f2b8c1e-5d4a-4b7c-8e9f-0a1b2c3d4e5f'};
export const TAB_MARKER = formatTokenMarker(TAB);
export const TAB_PATH = getTabPath(TAB.id);
export const TAB_TEXT = JSON.stringify({
  version: 1,
  id: TAB.id,
  noteId: NOTE_ID,
  name: 'Intro riff',
  tuning: STANDARD_TUNING,
  columns: [{frets: [null, null, null, null, null, 3]}],
});

/** Returns the text of a note file as the app writes it. */
export function formatNoteFile(title, body, id = NOTE_ID) {
  return `---\nid: ${id}\ntitle: ${title}\ncreatedAt: 2027-01-10T09:41:00.000Z\n---\n${body}`;
}

export function findNote({noteStore}, path) {
  const note = noteStore.notes.find(each => each.path === path);
  if (!note) {
    throw new Error(`no note at path ${path}`);
  }
  return note;
}

export function openNoteAt(app, path) {
  return app.noteStore.openNote(findNote(app, path));
}

/** Starts an app whose `ferry.md` has `body` and is open as `noteDocument`. */
export async function createAppWithOpenNote(body = 'line one', files = {}) {
  const app = await createTestApp({
    files: {'ferry.md': formatNoteFile('Ferry', body), ...files},
  });
  return {...app, noteDocument: await openNoteAt(app, 'ferry.md')};
}

/** Returns an array that collects the first argument of each later `operation`. */
export function recordPaths(device, operation) {
  const paths = [];
  device.fs.intercept = (name, path) => {
    if (name === operation) {
      paths.push(path);
    }
  };
  return paths;
}

/** Makes `operation` fail for the paths that end in `pathSuffix`. */
export function failOperation(device, operation, pathSuffix = '') {
  device.fs.intercept = (name, path) => {
    if (name === operation && path.endsWith(pathSuffix)) {
      throw new Error(`injected failure of ${name} at path ${path}`);
    }
  };
}

/** Does what "Delete note and files" does. Resolves to the count of kept media. */
export async function deleteNoteAndMedia({noteStore, mediaStore}, note) {
  return mediaStore.deleteUnreferencedMedia(await noteStore.deleteNote(note));
}
