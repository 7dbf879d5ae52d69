import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  chooseMenuItem,
  createNote,
  getButton,
  loadSampleNotes,
  pressButtons,
  startRecording,
  typeAtEnd,
} from './support/actions.mjs';
import {openApp} from './support/harness.mjs';
import {waitUntil} from './support/wait_until.mjs';

test('a verse with a recording and a tab is whole after a restart', async testContext => {
  const {page, documents} = await openApp(testContext);
  await createNote(page, 'Ferry');
  await page.keyboard.type('Salt on the window');
  await startRecording(page, 1);
  await pressButtons(page, 'Stop', 'Loop', /^Play /);
  await typeAtEnd(page, 'The ferry running late');
  await pressButtons(page, 'Insert tab', 'Digit 7', 'Done', 'Back');
  await waitUntil(() =>
    assert.match(
      documents.readText('ferry.md'),
      /\nSalt on the window\n{{audio:.+}}\nThe ferry running late\n{{tab:.+}}\n?$/,
    ),
  );

  await page.reload();
  await pressButtons(page, /^Ferry,/);

  await getButton(page, /^Play /).waitFor();
  await getButton(page, /^Open tab/)
    .getByText('7')
    .waitFor();
});

test('no request leaves the origin of the preview', async testContext => {
  const app = await openApp(testContext);
  const {page, shareSheet, requestUrls, url} = app;
  await loadSampleNotes(app);

  await pressButtons(page, /^Kettle on at Five,/, 'Loop', 'Play Verse melody');
  await typeAtEnd(page, 'https://example.com/chords');
  await chooseMenuItem(page, 'Share', 'PDF');
  await waitUntil(() => assert.equal(shareSheet.listPaths().length, 1));

  const origins = new Set(requestUrls.map(each => new URL(each).origin));
  assert.deepEqual([...origins], [new URL(url).origin]);
});
