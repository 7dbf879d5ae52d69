import {buildM4a} from '../../fakes/audio/m4a_file';
import {createTestApp} from '../../support/create_test_app';
import {
  AUDIO_PATH,
  NOTE_ID,
  RECORDING_ID,
  TAB_ID,
  TAB_PATH,
} from '../../support/sample_ids';
import {
  exportZip,
  importContent,
  NOTE_PATH,
  readFilesAsBase64,
  SONG_FILES,
} from '../../support/shared_song';
import {
  unzipWithPython,
  zipWithInfoZip,
  zipWithPython,
} from '../../support/zip_tools';

const TEXT_ENTRY_NAME = 'Café song.txt';
const OTHER_AUDIO = buildM4a({durationMs: 7000});

let songZip;
let songEntries;
let expectedFiles;

beforeAll(async () => {
  const sender = await createTestApp({files: SONG_FILES});
  songZip = await exportZip(sender);
  songEntries = unzipWithPython(songZip);
  expectedFiles = readFilesAsBase64(sender);
});

function renameEntries(getName) {
  return Object.fromEntries(
    Object.entries(songEntries).map(([name, bytes]) => [getName(name), bytes]),
  );
}

async function importZip(zip, files) {
  const app = await createTestApp({files});
  return {...app, ...(await importContent(app, zip))};
}

function importEditedZip(entries) {
  return importZip(zipWithPython({...songEntries, ...entries}));
}

describe('into an empty root', () => {
  it.each([
    ['Riffleaf', () => songZip],
    ['Python, deflated', () => zipWithPython(songEntries)],
    ['Python, stored', () => zipWithPython(songEntries, 'ZIP_STORED')],
    ['zip', () => zipWithInfoZip(songEntries)],
    ['zip, with data descriptors', () => zipWithInfoZip(songEntries, ['-fd'])],
    ['zip, as ZIP64', () => zipWithInfoZip(songEntries, ['-fz'])],
    [
      'macOS, with a directory, decomposed names and its own files',
      () =>
        zipWithInfoZip({
          ...renameEntries(name => `Song/${name.normalize('NFD')}`),
          'Song/.DS_Store': '\0',
          [`__MACOSX/Song/._${NOTE_PATH}`]: '\0',
        }),
    ],
    [
      'Windows, with backslashes and its own files',
      () =>
        zipWithPython({
          ...renameEntries(name => `Song\\${name.replace('/', '\\')}`),
          'Song\\desktop.ini': '',
        }),
    ],
  ])('restores every file byte for byte from %s', async (writer, createZip) => {
    const app = await importZip(createZip());

    expect(readFilesAsBase64(app)).toEqual(expectedFiles);
    expect(app.skippedFiles).toEqual([]);
  });

  it('reads a name in the code page of Windows', async () => {
    const zip = zipWithPython({'caf_.md': 'a'})
      .toString('latin1')
      .replace(/caf_/g, 'caf\x82')
      .replace('PK\x01\x02\x14\x03', 'PK\x01\x02\x14\x00');

    const {files} = await importZip(Buffer.from(zip, 'latin1'));

    expect(files.listPaths()).toEqual(['café.md']);
  });

  it('inflates a recording that spans several chunks', async () => {
    const samples = Array.from({length: 200000}, (_, index) =>
      Math.sin(index ** 2),
    );
    const audio = buildM4a({samples});

    const {files, notes} = await importZip(zipWithPython({'Take.m4a': audio}));

    const bytes = files.readBytes(`media/${notes[0].recordingIds[0]}.m4a`);
    expect(bytes.equals(audio)).toBe(true);
  });

  it('inflates a chunk whose output fills many buffers', async () => {
    const text = 'la la la la la la la la la la la la\n'.repeat(12000);

    const {files} = await importZip(zipWithPython({'la.md': text}));

    expect(files.readText('la.md') === text).toBe(true);
  });

  it('keeps a damaged tab that the note references', async () => {
    const {files} = await importEditedZip({[TAB_PATH]: '{'});

    expect(files.readText(TAB_PATH)).toBe('{');
  });

  it('leaves nothing in the cache', async () => {
    const {volume} = await importZip(songZip);

    expect(volume.listDirectory('/cache/import')).toEqual([]);
  });
});

describe('after someone has edited it', () => {
  it('appends extra audio as a chip, labelled with its file name', async () => {
    const {notes, recordingStore} = await importEditedZip({
      'media/Bass idée.m4a': OTHER_AUDIO,
    });

    const [, id] = notes[0].recordingIds;
    expect(notes[0].body.endsWith(`rhyme\n{{audio:${id}}}\n`)).toBe(true);
    expect(await recordingStore.loadRecording(id)).toMatchObject({
      label: 'Bass idée',
      durationMs: 7000,
    });
  });

  it('appends a second recording that has the same id', async () => {
    const {notes} = await importEditedZip({
      [`media/Take 2.${RECORDING_ID}.m4a`]: OTHER_AUDIO,
    });

    expect(notes[0].recordingIds).toHaveLength(2);
  });

  it('appends an extra tab as a chip', async () => {
    const {notes} = await importEditedZip({
      'Solo.tab.json': SONG_FILES[TAB_PATH],
    });

    expect(notes[0].tabIds).toEqual([TAB_ID, expect.any(String)]);
  });

  it('makes an edited text file a note of its own', async () => {
    const text = `${songEntries[TEXT_ENTRY_NAME]}A second verse\n`;

    const {notes} = await importEditedZip({[TEXT_ENTRY_NAME]: text});

    expect(notes).toMatchObject([
      {title: 'Café song'},
      {title: 'Café song (edited)', body: text},
    ]);
  });

  it('does not count a BOM and Windows line endings as an edit', async () => {
    const text = String(songEntries[TEXT_ENTRY_NAME]).replace(/\n/g, '\r\n');

    const {notes} = await importEditedZip({[TEXT_ENTRY_NAME]: `\uFEFF${text}`});

    expect(notes).toHaveLength(1);
  });

  it('imports only the note when only its Markdown file was edited', async () => {
    const {notes} = await importEditedZip({
      [NOTE_PATH]: `${SONG_FILES[NOTE_PATH]}A second verse`,
    });

    expect(notes).toMatchObject([
      {body: expect.stringMatching(/second verse$/)},
    ]);
  });

  it('makes an added ChordPro file a note of its own', async () => {
    const {notes} = await importEditedZip({'Carol.cho': '[G]Stille Nacht'});

    expect(notes[1]).toMatchObject({title: 'Carol', body: '[G]Stille Nacht'});
  });

  it('keeps the readable text when the Markdown file was removed', async () => {
    const entries = {...songEntries};
    delete entries[NOTE_PATH];

    const {notes} = await importZip(zipWithPython(entries));

    expect(notes[0].body).toContain('Frost along the gate');
  });

  it('names each file that it cannot use, with the reason', async () => {
    const {skippedFiles} = await importEditedZip({
      'cover.png': 'x',
      'latin.txt': Buffer.from('caf\xe9', 'latin1'),
      'broken.m4a': 'x',
    });

    expect(skippedFiles).toEqual([
      {name: 'cover.png', reason: 'Riffleaf can’t open this kind of file.'},
      {name: 'latin.txt', reason: 'This file isn’t saved as UTF-8.'},
      {name: 'broken.m4a', reason: 'This isn’t a playable M4A recording.'},
    ]);
  });
});

describe('into a root that has the song', () => {
  it('changes no existing file', async () => {
    const app = await importZip(songZip, SONG_FILES);

    expect(readFilesAsBase64(app)).toMatchObject(expectedFiles);
  });

  it('adds a copy with a numbered title and a new id', async () => {
    const {notes} = await importZip(songZip, SONG_FILES);

    expect(notes[0].title).toBe('Café song 2');
    expect(notes[0].id).not.toBe(NOTE_ID);
  });

  it('reuses an identical recording', async () => {
    const {notes, files} = await importZip(songZip, SONG_FILES);

    expect(notes[0].recordingIds).toEqual([RECORDING_ID]);
    expect(files.listPaths().filter(path => path.endsWith('.m4a'))).toEqual([
      AUDIO_PATH,
    ]);
  });

  it('gives the copy one tab of its own', async () => {
    const {notes, tabStore, mediaStore} = await importZip(songZip, SONG_FILES);

    const [id] = notes[0].tabIds;
    expect(id).not.toBe(TAB_ID);
    expect(await tabStore.readTab(id)).toMatchObject({
      id,
      noteId: notes[0].id,
      name: 'Intro riff',
    });
    expect(mediaStore.orphanTokens).toEqual([]);
  });

  it('gives a different recording a new id, which its marker and metadata follow', async () => {
    const {notes, files} = await importZip(songZip, {
      ...SONG_FILES,
      [AUDIO_PATH]: OTHER_AUDIO,
    });

    const [id] = notes[0].recordingIds;
    expect(files.readBytes(AUDIO_PATH)).toEqual(OTHER_AUDIO);
    expect(files.readBytes(`media/${id}.m4a`)).toEqual(SONG_FILES[AUDIO_PATH]);
    expect(JSON.parse(files.readText(`media/${id}.audio.json`))).toMatchObject({
      id,
      label: 'Verse melody',
    });
  });

  it('restores a recording that was missing', async () => {
    const app = await createTestApp({files: SONG_FILES});
    app.files.remove(AUDIO_PATH);
    const recording = await app.recordingStore.loadRecording(RECORDING_ID);

    await importContent(app, songZip);

    expect(recording.status).toBe('ready');
  });
});
