import {STANDARD_TUNING} from '../../src/formats/tabs/tunings';
import {formatTokenMarker} from '../../src/formats/tokens';
import {createTestApp} from './create_test_app';
import {NOTE_ID, RECORDING_ID, TAB_ID} from './sample_ids';

export const RECORDING = {type: 'audio', id: RECORDING_ID};
export const RECORDING_MARKER = formatTokenMarker(RECORDING);

export const TAB = {type: 'tab', id: TAB_ID};
export const TAB_MARKER = formatTokenMarker(TAB);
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

/** Does what "Delete note and files" does. Resolves to the count of kept media. */
export async function deleteNoteAndMedia({noteStore, mediaStore}, note) {
  return mediaStore.deleteUnreferencedMedia(await noteStore.deleteNote(note));
}
