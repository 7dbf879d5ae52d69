import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  chooseMenuItem,
  createNote,
  getButton,
  openNote,
  pressButtons,
  typeAtEnd,
  waitForCaret,
} from './support/actions.mjs';
import {openApp} from './support/harness.mjs';
import {TONE_ID, TONE_MEDIA} from './support/tone.mjs';
import {waitUntil} from './support/wait_until.mjs';

async function pressToolbarButton(page, name) {
  await pressButtons(page, name);
  await waitForCaret(page);
}

async function openSong(testContext, body, files) {
  const app = await openApp(testContext, {files: {'Song.md': body, ...files}});
  await openNote(app.page, 'Song');
  await typeAtEnd(app.page, '');
  return app;
}

function waitForSongText(documents, expectedText) {
  return waitUntil(() =>
    assert.equal(documents.readText('Song.md'), expectedText),
  );
}

test('acceptance 2: a new note is listed and saved under its title', async testContext => {
  const {page, documents} = await openApp(testContext);

  await createNote(page, 'Verse idea');
  await page.keyboard.type('line one');
  await pressButtons(page, 'Back');

  await getButton(page, /^Verse idea,/).waitFor();
  await waitUntil(() => {
    assert.deepEqual(documents.listPaths(), ['verse-idea.md']);
    assert.match(documents.readText('verse-idea.md'), /\n---\nline one$/);
  });
});

test('acceptance 3: formatting persists after closing and reopening', async testContext => {
  const {page, documents} = await openSong(testContext, '');

  for (const [buttonName, text] of [
    ['Heading 1', 'Verse\n'],
    ['Bold', 'loud '],
    ['Bold', 'and '],
    ['Italic', 'soft'],
    ['Italic', '\n'],
    ['Checklist', 'find a rhyme'],
  ]) {
    await pressToolbarButton(page, buttonName);
    await page.keyboard.type(text);
  }
  await pressButtons(page, 'Back');
  await waitForSongText(
    documents,
    '# Verse\n**loud** and *soft*\n- [ ] find a rhyme',
  );
  await openNote(page, 'Song');

  const texts = await Promise.all(
    ['h1', 'b', 'i', 'li:has([type=checkbox]) p'].map(selector =>
      page.getByLabel('Note text').locator(selector).textContent(),
    ),
  );
  assert.deepEqual(texts, ['Verse', 'loud', 'soft', 'find a rhyme']);
});

test('acceptance 4: an invalid link shows an error and inserts nothing', async testContext => {
  const {page, documents} = await openSong(testContext, 'line one');

  await pressButtons(page, 'Link');
  await page.getByLabel('URL').fill('abc');
  await pressButtons(page, 'Insert');
  await page.getByText('Enter a link that starts with http://').waitFor();
  await pressButtons(page, 'Cancel');
  await waitForCaret(page);
  await page.keyboard.type('!');

  await waitForSongText(documents, 'line one!');
});

test('acceptance 10: Delete removes both the marker and the M4A file', async testContext => {
  const {page, documents} = await openSong(
    testContext,
    `line one\n{{audio:${TONE_ID}}}\nline two`,
    TONE_MEDIA,
  );

  await getButton(page, /^Play /).waitFor();
  await chooseMenuItem(page, 'Recording options', 'Remove');
  await page.getByText('Also delete the audio file?').waitFor();
  await pressButtons(page, 'Delete');

  await waitForSongText(documents, 'line one\nline two');
  await waitUntil(() => assert.deepEqual(documents.listPaths(), ['Song.md']));
});

test('Return on an empty checklist item leaves the list', async testContext => {
  const {page, documents} = await openSong(testContext, '- [ ] milk');

  await page.keyboard.type('\neggs\n\n');
  await page.locator('[contenteditable] > p').waitFor();
  await page.keyboard.type('Later');

  await waitForSongText(documents, '- [ ] milk\n- [ ] eggs\nLater');
});

test('an edit leaves the other lines of a foreign file byte-identical', async testContext => {
  const body =
    '# __Big__\r\n\tDm    Bb  \r\n* [X] _capo_\r\n>\r\n> [a](https://a.example/?b=1&reg_id=2)\r\n\r\n+ \r\n<u>x</u>\u00a0\r\nend';
  const {page, documents} = await openSong(testContext, body);

  await page.keyboard.type('s');

  await waitForSongText(documents, `${body}s`);
});

test('pasted lyrics keep their spaces and blank lines', async testContext => {
  const lyrics = 'Dm    Bb\n  Salt on the window\n\n\nKettle on at five';
  const {page, documents} = await openSong(testContext, '');

  await page.evaluate(text => {
    const clipboardData = new window.DataTransfer();
    clipboardData.setData('text/plain', text);
    window.document.activeElement.dispatchEvent(
      new window.ClipboardEvent('paste', {
        clipboardData,
        bubbles: true,
        cancelable: true,
      }),
    );
  }, lyrics);

  await waitForSongText(documents, lyrics);
});
