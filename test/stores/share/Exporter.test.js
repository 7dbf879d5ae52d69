import {PDFDocument} from 'pdf-lib';
import {ICLOUD_PATH} from '../../../dev/fakes/icloud_container';
import {ProgressTask} from '../../../src/stores/models/ProgressTask';
import {failWrites} from '../../fakes/fs';
import {MemoryVolume} from '../../fakes/memory_volume';
import {installFonts} from '../../support/bundled_fonts';
import {createTestApp} from '../../support/create_test_app';
import {
  AUDIO_PATH,
  METADATA_PATH,
  RECORDING_ID,
  TAB_ID,
  TAB_PATH,
} from '../../support/sample_ids';
import {
  exportZip,
  formatSongFile,
  NOTE_PATH,
  readFirstNote,
  SONG_FILES,
} from '../../support/shared_song';
import {TestFiles} from '../../support/test_files';
import {testWithInfoZip, unzipWithPython} from '../../support/zip_tools';

const AUDIO_ENTRY_NAME = `media/Verse melody.${RECORDING_ID}.m4a`;

function createSongApp(files) {
  return createTestApp({files: {...SONG_FILES, ...files}});
}

async function exportText(app) {
  return app.exporter.exportMarkdown(await readFirstNote(app)).text;
}

async function createEvictedSongApp() {
  const volume = new MemoryVolume();
  const iCloudFiles = new TestFiles(volume, ICLOUD_PATH);
  for (const [path, content] of Object.entries(SONG_FILES)) {
    iCloudFiles.write(path, content);
  }
  const app = await createTestApp({
    platform: 'ios',
    volume,
    isICloudAvailable: true,
    settings: {storageLocation: 'icloud'},
  });
  for (const path of [AUDIO_PATH, METADATA_PATH, TAB_PATH]) {
    await app.device.ICloudContainer.evict(path, {isDataless: true});
  }
  return app;
}

describe('Markdown text', () => {
  it('has the title once when the body opens with it as a heading', async () => {
    const app = await createTestApp({
      files: {'Low Tide.md': '# Low Tide\r\n\r\n  G   D'},
    });

    expect(await exportText(app)).toBe('# Low Tide\n\n  G   D\n');
  });

  it('has the title, a line per recording and a fence per tab, and no front matter', async () => {
    const app = await createSongApp();

    expect(await exportText(app)).toBe(
      [
        '# Café song',
        '',
        'Frost along the gate',
        'Recording: Verse melody (0:18)',
        '```',
        'Intro riff',
        'Tuning: E A D G B E | 100 bpm',
        '',
        'e|-----------------|',
        'B|-----------------|',
        'G|-----------------|',
        'D|-----------------|',
        'A|-----------------|',
        'E|-3---------------|',
        '```',
        '- [ ] find a rhyme\n',
      ].join('\n'),
    );
  });

  it('gives a token in the middle of a line its own line', async () => {
    const app = await createSongApp({
      [NOTE_PATH]: formatSongFile(`before{{audio:${RECORDING_ID}}}after`),
    });

    expect(await exportText(app)).toContain(
      'before\nRecording: Verse melody (0:18)\nafter',
    );
  });

  it('escapes a title that would read as markup', async () => {
    const app = await createSongApp({
      [NOTE_PATH]: formatSongFile('', 'A *loud* one'),
    });

    expect(await exportText(app)).toMatch(/^# A \\\*loud\\?\* one\n$/);
  });

  it('marks missing and damaged media', async () => {
    const app = await createSongApp({[TAB_PATH]: '{'});
    app.files.remove(AUDIO_PATH);

    expect(await exportText(app)).toMatch(
      /Recording \(missing file\)\n.+ \(damaged file\)\n/,
    );
  });

  it('includes edits that could not be saved', async () => {
    const app = await createSongApp();
    const noteDocument = await app.noteStore.openNote(app.noteStore.notes[0]);
    app.device.fs.intercept = failWrites;
    noteDocument.setBody('only in memory');

    expect(await exportText(app)).toBe('# Café song\n\nonly in memory\n');
  });
});

describe('zip', () => {
  it('holds the files byte for byte, and the readable text', async () => {
    const app = await createSongApp();

    const entries = unzipWithPython(await exportZip(app));

    expect(entries).toEqual({
      [NOTE_PATH]: Buffer.from(SONG_FILES[NOTE_PATH]),
      'Café song.txt': Buffer.from(await exportText(app)),
      [AUDIO_ENTRY_NAME]: Buffer.from(SONG_FILES[AUDIO_PATH]),
      [METADATA_PATH]: Buffer.from(SONG_FILES[METADATA_PATH]),
      [TAB_PATH]: Buffer.from(SONG_FILES[TAB_PATH]),
      'media/riffleaf.json': expect.any(Buffer),
    });
  });

  it('passes unzip -t', async () => {
    const zip = await exportZip(await createSongApp());

    expect(testWithInfoZip(zip)).toContain('No errors detected');
  });

  it('keeps the bytes of a note that is not UTF-8', async () => {
    const bytes = Buffer.from('caf\xe9', 'latin1');
    const app = await createTestApp({files: {'old.md': bytes}});

    expect(unzipWithPython(await exportZip(app))['old.md']).toEqual(bytes);
  });

  it('saves pending edits first', async () => {
    const app = await createSongApp();
    const noteDocument = await app.noteStore.openNote(app.noteStore.notes[0]);
    noteDocument.setBody('new line');

    const entries = unzipWithPython(await exportZip(app));

    expect(app.files.readText(NOTE_PATH)).toBe(formatSongFile('new line'));
    expect(entries[NOTE_PATH].toString()).toBe(formatSongFile('new line'));
  });

  it('keeps a label with path characters inside the media directory', async () => {
    const app = await createSongApp({
      [METADATA_PATH]: JSON.stringify({label: '../D/F#: take?'}),
    });

    expect(Object.keys(unzipWithPython(await exportZip(app)))).toContain(
      `media/-D-F#- take-.${RECORDING_ID}.m4a`,
    );
  });

  it('downloads media that is only in iCloud', async () => {
    jest.useFakeTimers({advanceTimers: true});
    const app = await createEvictedSongApp();

    const entries = unzipWithPython(await exportZip(app));

    expect(entries[AUDIO_ENTRY_NAME]).toEqual(SONG_FILES[AUDIO_PATH]);
    expect(entries[TAB_PATH].toString()).toBe(SONG_FILES[TAB_PATH]);
  });

  it('reports media that cannot be downloaded', async () => {
    jest.useFakeTimers({advanceTimers: true});
    const app = await createEvictedSongApp();
    app.device.ICloudContainer.setOffline(true);

    const {mediaItems} = await readFirstNote(app);

    const expected = {
      isAvailable: false,
      problem: 'not downloaded from iCloud',
    };
    expect(mediaItems).toMatchObject([expected, expected]);
  });

  it('leaves no file in the cache after a cancel', async () => {
    const app = await createSongApp();
    const task = new ProgressTask();
    app.device.fs.intercept = operation =>
      operation === 'appendFile' && task.cancel();

    await expect(exportZip(app, task)).rejects.toThrow('canceled');

    expect(app.volume.listDirectory('/cache/share')).toEqual([]);
  });
});

describe('one recording or tab', () => {
  it('names a recording after its note and label', async () => {
    const app = await createSongApp();
    const token = {type: 'audio', id: RECORDING_ID};

    const {path} = await app.exporter.exportMediaFile(
      token,
      app.noteStore.notes[0],
    );

    expect(path).toMatch(/\/Café song - Verse melody\.m4a$/);
    expect(app.volume.readFile(path)).toEqual(SONG_FILES[AUDIO_PATH]);
  });

  it('exports a tab file unchanged', async () => {
    const app = await createSongApp();

    const {path} = await app.exporter.exportMediaFile({
      type: 'tab',
      id: TAB_ID,
    });

    expect(path).toMatch(/\/Intro riff\.tab\.json$/);
    expect(app.volume.readFile(path).toString()).toBe(SONG_FILES[TAB_PATH]);
  });

  it('rejects a missing recording with the cause', async () => {
    const {exporter} = await createTestApp();

    await expect(
      exporter.exportMediaFile({type: 'audio', id: RECORDING_ID}),
    ).rejects.toMatchObject({
      userMessage: 'Couldn’t share “Recording”: missing file.',
    });
  });
});

describe('PDF', () => {
  async function exportPdf(files) {
    jest.useRealTimers();
    const app = await createSongApp(files);
    installFonts(app.volume);
    const content = await readFirstNote(app);
    const {path} = await app.exporter.exportPdf(content, new ProgressTask());
    return PDFDocument.load(new Uint8Array(app.volume.readFile(path)));
  }

  it('has the title, and as many pages as the song needs', async () => {
    const body = `{{tab:${TAB_ID}}}\n${'Frost along the gate\n'.repeat(70)}`;

    const pdf = await exportPdf({[NOTE_PATH]: formatSongFile(body)});

    expect(pdf.getTitle()).toBe('Café song');
    expect(pdf.getPageCount()).toBe(3);
  });

  it('makes a web link tappable, and no other link', async () => {
    const body = '[demo](https://example.com/a) [x](tel:123)';

    const pdf = await exportPdf({[NOTE_PATH]: formatSongFile(body)});

    expect(pdf.getPage(0).node.Annots().size()).toBe(1);
  });

  it('accepts the sharp, flat and natural signs', async () => {
    const pdf = await exportPdf({
      [NOTE_PATH]: formatSongFile('F♯m B♭ A♮', 'Waltz in E♭'),
    });

    expect(pdf.getTitle()).toBe('Waltz in E♭');
  });

  it('names each character that the fonts lack', async () => {
    await expect(
      exportPdf({[NOTE_PATH]: formatSongFile('雨 雨 é Я', 'Rain 🎸')}),
    ).rejects.toMatchObject({missingCharacters: ['🎸', '雨']});
  });
});
