// A song with a recording and a tab, and the steps that share and import it.
import {Buffer} from 'buffer';
import {serializeRecordingJson} from '../../src/formats/recordings/recording_json';
import {createEmptyBar, createEmptyTab} from '../../src/formats/tabs/tab';
import {serializeTabJson} from '../../src/formats/tabs/tab_json';
import {STANDARD_TUNING} from '../../src/formats/tabs/tunings';
import {ProgressTask} from '../../src/stores/models/ProgressTask';
import {buildM4a} from '../fakes/audio/m4a_file';
import {
  AUDIO_PATH,
  METADATA_PATH,
  NOTE_ID,
  RECORDING_ID,
  TAB_ID,
  TAB_PATH,
} from './sample_ids';

export const NOTE_PATH = 'café-song.md';

export function formatSongFile(body, title = 'Café song') {
  return `---\nid: ${NOTE_ID}\ntitle: ${title}\n---\n${body}`;
}

/** Returns a tab with fret 3 on the lowest string at the start of each bar. */
export function createTab(barCount = 1) {
  const columns = Array.from({length: barCount}, () => {
    const bar = createEmptyBar(STANDARD_TUNING.length);
    bar[0].frets[5] = 3;
    return bar;
  }).flat();
  return {...createEmptyTab(STANDARD_TUNING), name: 'Intro riff', columns};
}

export const SONG_FILES = {
  [NOTE_PATH]: formatSongFile(
    `Frost along the gate\n{{audio:${RECORDING_ID}}}\n{{tab:${TAB_ID}}}\n- [ ] find a rhyme\n`,
  ),
  [AUDIO_PATH]: buildM4a({durationMs: 18000}),
  [METADATA_PATH]: serializeRecordingJson({
    id: RECORDING_ID,
    noteId: NOTE_ID,
    label: 'Verse melody',
  }),
  [TAB_PATH]: serializeTabJson({id: TAB_ID, noteId: NOTE_ID, ...createTab()}),
};

/** Returns the content of every file under the root, in base64 by path. */
export function readFilesAsBase64({files}) {
  return Object.fromEntries(
    files
      .listPaths()
      .map(path => [
        path,
        Buffer.from(files.readBytes(path)).toString('base64'),
      ]),
  );
}

export function readFirstNote({exportReader, noteStore}) {
  return exportReader.readNote(noteStore.notes[0]);
}

/** Resolves to the bytes of the zip of the app's first note. */
export async function exportZip(app, task = new ProgressTask()) {
  const {path} = await app.exporter.exportZip(await readFirstNote(app), task);
  return app.volume.readFile(path);
}

export function pickContent({device, incomingFiles}, content) {
  device.filePicker.content = content;
  return incomingFiles.pickFile();
}

/** Imports `content` as a picked file, which has no name. */
export async function importContent(app, content, task = new ProgressTask()) {
  return app.importer.importFile(await pickContent(app, content), task);
}
