// Each export takes a platform, and rejects if a result is not the expected one.
import {Buffer} from 'buffer';
import {when} from 'mobx';
import {PDFDocument} from 'pdf-lib';
import {replaceBlockLines} from '../../src/formats/editing/block_edits';
import {parseInputHtml} from '../../src/formats/html/html_reader';
import {formatInputHtml} from '../../src/formats/html/html_writer';
import {splitBlocks} from '../../src/formats/markdown/blocks';
import {
  parseNoteLines,
  serializeNoteLines,
} from '../../src/formats/markdown/note_lines';
import {parseNoteText} from '../../src/formats/notes/front_matter';
import {ProgressTask} from '../../src/stores/models/ProgressTask';
import {TabEditor} from '../../src/stores/tabs/TabEditor';
import {formatNativeHtml, parseNativeHtml} from '../fakes/enriched/native_html';
import {BUNDLE_PATH} from '../fakes/share_libraries';
import {createTestApp} from '../support/create_test_app';
import {RECORDING_ID, TAB_ID} from '../support/sample_ids';
import {
  exportZip,
  formatSongFile,
  importContent,
  NOTE_PATH,
  readFilesAsBase64,
  readFirstNote,
  SONG_FILES,
} from '../support/shared_song';
import {TestFiles} from '../support/test_files';

const STYLED_BODY = '# Тихая река\n**Café** *noir* 🎸\n  F♯m   B♭\n- [x] 雨\n';

function assertEqual(name, actual, expected) {
  const [actualJson, expectedJson] = [actual, expected].map(value =>
    JSON.stringify(value),
  );
  if (actualJson !== expectedJson) {
    throw new Error(`${name} must be ${expectedJson}, received ${actualJson}`);
  }
}

/** Returns `body` after `editHtml` has changed it in the platform's input. */
function editInInput(body, platform, editHtml) {
  const lines = parseNoteLines(body);
  const blocks = splitBlocks(lines);
  const paragraphs = parseNativeHtml(
    formatInputHtml(blocks[0].lines),
    platform,
  );
  const html = editHtml(formatNativeHtml(paragraphs, platform));
  return serializeNoteLines(
    replaceBlockLines(lines, blocks, 0, parseInputHtml(html).lines),
  );
}

export async function checkNoteEditing(platform) {
  const app = await createTestApp({platform});
  const note = await app.noteStore.createNote({
    title: 'Idée 6/8',
    body: STYLED_BODY,
  });

  await app.noteStore.withDocument(note, noteDocument =>
    noteDocument.setBody(
      editInInput(noteDocument.body, platform, html =>
        html.replace('noir', 'crème'),
      ),
    ),
  );

  const {title, body} = await readFirstNote(await app.restart());
  assertEqual('paths', app.files.listPaths(), ['idée-6-8.md']);
  assertEqual('title', title, 'Idée 6/8');
  assertEqual('body', body, STYLED_BODY.replace('noir', 'crème'));
}

export async function checkFrontMatter(platform) {
  const foreignLines = "\uFEFF---\r\nkey: 'F#'\r\ntake: 007\r\n";
  const {noteStore, files} = await createTestApp({
    platform,
    files: {'a.md': `${foreignLines}title: Low Tide\r\n---\r\nline`},
  });

  await noteStore.renameNote(noteStore.notes[0], '1979');

  const {header, fields} = parseNoteText(files.readText('1979.md'));
  assertEqual('title', fields.title, '1979');
  assertEqual('header', header.slice(0, foreignLines.length), foreignLines);
}

export async function checkSearch(platform) {
  const {noteListStore, searchStore} = await createTestApp({
    platform,
    files: {'a.md': 'Don’t close the **cafe\u0301**', 'b.md': "Don't go"},
  });
  await when(() => searchStore.isComplete);

  noteListStore.setQuery("don't CAFÉ");

  const paths = noteListStore.visibleNotes.map(note => note.path);
  assertEqual('paths', paths, ['a.md']);
}

export async function checkTabExport(platform) {
  const app = await createTestApp({platform, files: SONG_FILES});
  const {draft} = await app.tabStore.openTab(TAB_ID);
  const editor = new TabEditor({...app, draft, onFretEntered() {}});

  editor.enterDigit(1);
  editor.enterDigit(2);

  const {text} = await app.exporter.exportTabText(TAB_ID);
  assertEqual('staff', text.match(/^.\|.{4}/gm), [
    'e|-12-',
    'B|----',
    'G|----',
    'D|----',
    'A|----',
    'E|-3--',
  ]);
}

export async function checkM4aHeader(platform) {
  const {recordingStore} = await createTestApp({platform, files: SONG_FILES});

  const {durationMs} = await recordingStore.loadRecording(RECORDING_ID);

  assertEqual('durationMs', durationMs, 18000);
}

export async function checkZipRoundTrip(platform) {
  const sender = await createTestApp({platform, files: SONG_FILES});
  const recipient = await createTestApp({platform});

  await importContent(recipient, await exportZip(sender));

  assertEqual('files', readFilesAsBase64(recipient), readFilesAsBase64(sender));
}

export async function checkPdf(platform) {
  const body = `{{tab:${TAB_ID}}}\n${'**Café** F♯m река\n'.repeat(40)}`;
  const app = await createTestApp({
    platform,
    files: {...SONG_FILES, [NOTE_PATH]: formatSongFile(body)},
  });
  // The VM cannot read files, so scripts/run_on_hermes.mjs defines FONT_FILES.
  const bundle = new TestFiles(app.volume, BUNDLE_PATH);
  for (const [fileName, base64] of Object.entries(global.FONT_FILES)) {
    bundle.write(fileName, Buffer.from(base64, 'base64'));
  }

  const content = await readFirstNote(app);
  const {path} = await app.exporter.exportPdf(content, new ProgressTask());

  const pdf = await PDFDocument.load(new Uint8Array(app.volume.readFile(path)));
  assertEqual('title', pdf.getTitle(), 'Café song');
  assertEqual('pageCount', pdf.getPageCount(), 2);
}
