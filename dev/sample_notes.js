import {Buffer} from 'buffer';
import {
  getAudioMetadataPath,
  getAudioPath,
  getTabPath,
} from '../src/formats/media_paths';
import {setHeaderFields} from '../src/formats/notes/front_matter';
import {createSlug} from '../src/formats/notes/note_names';
import {computePeaks} from '../src/formats/recordings/peaks';
import {serializeRecordingJson} from '../src/formats/recordings/recording_json';
import {serializeTabJson} from '../src/formats/tabs/tab_json';
import {createId} from '../src/utils/ids';
import {getParentPath, joinPath} from '../src/utils/paths';
import {DOCUMENTS_PATH} from '../test/fakes/fs';
import {SAMPLE_MEDIA} from './samples/media';
import {SAMPLE_NOTES} from './samples/notes';

const HOUR_MS = 60 * 60 * 1000;
const SAMPLE_RATE = 44100;

function createNoteFile({title, directoryPath, ageInHours, body}) {
  const modifiedAt = Date.now() - ageInHours * HOUR_MS;
  const header = setHeaderFields(
    {header: '', body},
    {id: createId(), title, createdAt: new Date(modifiedAt).toISOString()},
  );
  const path = joinPath(directoryPath, `${createSlug(title)}.md`);
  return {path, content: header + body, modifiedAt};
}

function createTabFile({id, tab}) {
  const path = getTabPath(id);
  const modifiedAt = new Date().toISOString();
  const fields = {id, noteId: null, fileName: path, modifiedAt, ...tab};
  return {path, content: serializeTabJson(fields)};
}

async function createRecordingFiles({id, label, url}) {
  const bytes = await (await fetch(url)).arrayBuffer();
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  // Decoding detaches its argument.
  const audioBuffer = await context.decodeAudioData(bytes.slice(0));
  const metadata = {
    id,
    noteId: null,
    fileName: getAudioPath(id),
    durationMs: Math.round(audioBuffer.duration * 1000),
    sampleRate: SAMPLE_RATE,
    quality: 'standard',
    createdAt: new Date().toISOString(),
    label,
    peaks: computePeaks(audioBuffer.getChannelData(0)),
  };
  return [
    {path: getAudioPath(id), content: bytes},
    {path: getAudioMetadataPath(id), content: serializeRecordingJson(metadata)},
  ];
}

/** Writes the samples to the local root of `volume`, and replaces no file. */
export async function loadSampleNotes(volume) {
  const mediaFiles = await Promise.all(
    Object.values(SAMPLE_MEDIA).map(media =>
      media.type === 'audio'
        ? createRecordingFiles(media)
        : createTabFile(media),
    ),
  );
  const files = [...mediaFiles.flat(), ...SAMPLE_NOTES.map(createNoteFile)];
  for (const {path, content, modifiedAt = Date.now()} of files) {
    const absolutePath = joinPath(DOCUMENTS_PATH, path);
    if (!(await volume.getStat(absolutePath))) {
      await volume.makeDirectory(getParentPath(absolutePath));
      await volume.writeFile(absolutePath, Buffer.from(content));
      await volume.setModifiedAt(absolutePath, modifiedAt);
    }
  }
}
