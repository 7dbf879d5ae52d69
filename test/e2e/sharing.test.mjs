import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  chooseMenuItem,
  getButton,
  openBottomTab,
  openNote,
  pressButtons,
  typeAtEnd,
} from './support/actions.mjs';
import {openApp} from './support/harness.mjs';
import {TONE_ID, TONE_MEDIA, TONE_PATH} from './support/tone.mjs';
import {waitUntil} from './support/wait_until.mjs';

const SONG_FILES = {
  'ferry.md': `---\ntitle: Ferry\n---\nSalt on the window\n{{audio:${TONE_ID}}}\n`,
  ...TONE_MEDIA,
};

async function openFerry(testContext, files) {
  const app = await openApp(testContext, {files});
  await openNote(app.page, 'Ferry');
  return app;
}

async function waitForSharedFile({shareSheet}, fileName) {
  await waitUntil(() => assert.deepEqual(shareSheet.listPaths(), [fileName]));
}

async function pickFile(page, openPicker, filePath) {
  const chooser = page.waitForEvent('filechooser');
  await openPicker();
  await (await chooser).setFiles(filePath);
}

test('the shared text has what was typed a moment ago', async testContext => {
  const app = await openFerry(testContext, {'Ferry.md': ''});

  await typeAtEnd(app.page, 'Salt on the window');
  await chooseMenuItem(app.page, 'Share', 'Markdown text');

  await waitForSharedFile(app, 'message.txt');
  assert.equal(
    app.shareSheet.readText('message.txt'),
    '# Ferry\n\nSalt on the window\n',
  );
});

test('a shared zip arrives byte for byte on another phone', async testContext => {
  const sender = await openFerry(testContext, SONG_FILES);
  await chooseMenuItem(sender.page, 'Share', 'Zip with media');
  await waitForSharedFile(sender, 'Ferry.zip');
  const {page, documents} = await openApp(testContext);

  await openBottomTab(page, 'Settings');
  await pickFile(
    page,
    () => pressButtons(page, 'Import a file'),
    sender.shareSheet.resolve('Ferry.zip'),
  );

  await getButton(page, 'Play Recording').waitFor();
  assert.deepEqual(documents.listPaths(), Object.keys(SONG_FILES));
  for (const [filePath, content] of Object.entries(SONG_FILES)) {
    assert.deepEqual(documents.readBytes(filePath), Buffer.from(content));
  }
});

test('the share sheet receives a PDF', async testContext => {
  const app = await openFerry(testContext, SONG_FILES);

  await chooseMenuItem(app.page, 'Share', 'PDF');

  await waitForSharedFile(app, 'Ferry.pdf');
  assert.match(app.shareSheet.readText('Ferry.pdf'), /^%PDF-[^]+%%EOF$/);
});

test('a picked M4A file becomes a chip at the cursor', async testContext => {
  const {page, documents} = await openFerry(testContext, {'Ferry.md': ''});
  await typeAtEnd(page, 'one\ntwo');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('End');

  await pickFile(
    page,
    () => chooseMenuItem(page, 'More', /recording/i),
    TONE_PATH,
  );

  await waitUntil(() =>
    assert.match(
      documents.readText('Ferry.md'),
      /^one\n\{\{audio:[\w-]+\}\}\ntwo$/,
    ),
  );
});
