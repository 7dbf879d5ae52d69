import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {getButton, waitForCaret} from './support/actions.mjs';
import {openApp, waitUntil} from './support/harness.mjs';

const RECORDING_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const TONE_PATH = new URL('../fixtures/audio/tone_aac.m4a', import.meta.url);

async function pressToolbarButton(page, name) {
  await getButton(page, name).click();
  await waitForCaret(page);
}

async function openSong(testContext, body, files) {
  const app = await openApp(testContext, {files: {'Song.md': body, ...files}});
  await getButton(app.page, /^Song,/).click();
  await getButton(app.page, 'Continue writing').click();
  await waitForCaret(app.page);
  return app;
}

function waitForSongText(documents, expectedText) {
  return waitUntil(() =>
    assert.equal(documents.readText('Song.md'), expectedText),
  );
}

test('acceptance 2: a new note is listed and saved under its title', async t => {
  const {page, documents} = await openApp(t);

  await getButton(page, 'New note').click();
  await page.locator('[aria-label=Title]:focus').waitFor();
  await page.keyboard.type('Verse idea\n');
  await waitForCaret(page);
  await page.keyboard.type('line one');
  await getButton(page, 'Back').click();

  await getButton(page, /^Verse idea,/).waitFor();
  await waitUntil(() => {
    assert.deepEqual(documents.listPaths(), ['verse-idea.md']);
    assert.match(documents.readText('verse-idea.md'), /\n---\nline one$/);
  });
});

test('acceptance 3: formatting persists after closing and reopening', async t => {
  const {page, documents} = await openSong(t, '');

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
  await getButton(page, 'Back').click();
  await waitForSongText(
    documents,
    '# Verse\n**loud** and *soft*\n- [ ] find a rhyme',
  );
  await getButton(page, /^Song,/).click();

  const texts = await Promise.all(
    ['h1', 'b', 'i', 'li:has([type=checkbox]) p'].map(selector =>
      page.getByLabel('Note text').locator(selector).textContent(),
    ),
  );
  assert.deepEqual(texts, ['Verse', 'loud', 'soft', 'find a rhyme']);
});

test('acceptance 4: an invalid link shows an error and inserts nothing', async t => {
  const {page, documents} = await openSong(t, 'line one');

  await getButton(page, 'Link').click();
  await page.getByLabel('URL').fill('abc');
  await getButton(page, 'Insert').click();
  await page.getByText('Enter a link that starts with http://').waitFor();
  await getButton(page, 'Cancel').click();
  await waitForCaret(page);
  await page.keyboard.type('!');

  await waitForSongText(documents, 'line one!');
});

test('acceptance 10: Delete removes both the marker and the M4A file', async t => {
  const {page, documents} = await openSong(
    t,
    `line one\n{{audio:${RECORDING_ID}}}\nline two`,
    {[`media/${RECORDING_ID}.m4a`]: readFileSync(TONE_PATH)},
  );

  await getButton(page, /^Play /).waitFor();
  await getButton(page, 'Recording options').click();
  await page.getByRole('menuitem', {name: 'Remove'}).click();
  await page.getByText('Also delete the audio file?').waitFor();
  await getButton(page, 'Delete').click();

  await waitForSongText(documents, 'line one\nline two');
  await waitUntil(() => assert.deepEqual(documents.listPaths(), ['Song.md']));
});

test('Return on an empty checklist item leaves the list', async t => {
  const {page, documents} = await openSong(t, '- [ ] milk');

  await page.keyboard.type('\neggs\n\n');
  await page.locator('[contenteditable] > p').waitFor();
  await page.keyboard.type('Later');

  await waitForSongText(documents, '- [ ] milk\n- [ ] eggs\nLater');
});

test('an edit leaves the other lines of a foreign file byte-identical', async t => {
  const body =
    '# __Big__\r\n\tDm    Bb  \r\n* [X] _capo_\r\n>\r\n> [a](https://a.example/?b=1&reg_id=2)\r\n\r\n+ \r\n<u>x</u>\u00a0\r\nend';
  const {page, documents} = await openSong(t, body);

  await page.keyboard.type('s');

  await waitForSongText(documents, `${body}s`);
});

test('pasted lyrics keep their spaces and blank lines', async t => {
  const lyrics = 'Dm    Bb\n  Salt on the window\n\n\nKettle on at five';
  const {page, documents} = await openSong(t, '');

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
