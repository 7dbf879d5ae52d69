import assert from 'node:assert/strict';
import {test} from 'node:test';
import {pressButtons} from './support/actions.mjs';
import {openApp} from './support/harness.mjs';
import {waitUntil} from './support/wait_until.mjs';

const TAB_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

function buildFiles(columnCount) {
  const tab = {
    name: 'Intro riff',
    tuning: ['E4', 'B3', 'G3', 'D3', 'A2', 'E2'],
    tempoBpm: 300,
    columns: Array.from({length: columnCount}, (_, index) => ({
      frets: [5, null, null, null, null, index % 8],
      barLine: index % 8 === 7,
    })),
  };
  return {
    'ferry.md': `{{tab:${TAB_ID}}}\n`,
    [`media/${TAB_ID}.tab.json`]: JSON.stringify(tab),
  };
}

/** Polls in the page on every frame, so that it cannot miss a toast. */
function waitForToast(page, text) {
  return page.waitForFunction(
    expectedText => window.document.body.textContent.includes(expectedText),
    text,
  );
}

async function openSavedTab(testContext, columnCount = 8) {
  const app = await openApp(testContext, {files: buildFiles(columnCount)});
  await pressButtons(app.page, /^ferry/, /^Open tab Intro riff/);
  return app;
}

function readTab(documents) {
  const path = documents.listPaths().find(each => each.endsWith('.tab.json'));
  return JSON.parse(documents.readText(path));
}

/** Waits until the grid's viewport contains the whole of `locator`. */
function waitUntilInGrid(page, locator) {
  return waitUntil(async () => {
    const grid = await page.getByTestId('tab-grid').boundingBox();
    const box = await locator.boundingBox();
    assert.ok(box.y >= grid.y && box.y + box.height <= grid.y + grid.height);
  });
}

test('acceptance 8: fret 3 is saved and 25 is rejected', async testContext => {
  const {page, documents} = await openApp(testContext, {
    files: {'ferry.md': 'line one\n'},
  });
  await pressButtons(
    page,
    /^ferry/,
    'Insert tab',
    /^String 6, column 1,/,
    'Digit 3',
  );

  // A stopped clock keeps both digits within their timeout on a busy machine.
  await page.clock.setFixedTime(Date.now());
  await Promise.all([
    waitForToast(page, 'Frets go from 0 to 24.'),
    pressButtons(page, 'Digit 2', 'Digit 5'),
  ]);
  await pressButtons(page, 'Done');

  await waitUntil(() => {
    const {id, columns} = readTab(documents);
    assert.deepEqual(columns[0].frets, [null, null, null, null, null, 3]);
    assert.equal(documents.readText('ferry.md'), `line one\n{{tab:${id}}}\n`);
  });
});

test('acceptance 9: the share sheet receives six string lines', async testContext => {
  const {page, shareSheet} = await openSavedTab(testContext);

  await pressButtons(page, /^String 2, column 1,/, 'Digit 7', 'Share');

  const text = await waitUntil(() => shareSheet.readText('message.txt'));
  assert.deepEqual(text.match(/^.\|.*/gm), [
    'e|-5-5-5-5-5-5-5-5-|',
    'B|-7---------------|',
    'G|-----------------|',
    'D|-----------------|',
    'A|-----------------|',
    'E|-0-1-2-3-4-5-6-7-|',
  ]);
});

test('the grid scrolls to a selection in a new row', async testContext => {
  const {page} = await openSavedTab(testContext, 16);

  await pressButtons(page, /^String 6, column 16,/, 'Copy bar', 'Next column');

  await waitUntilInGrid(page, page.getByLabel(/^String 6, column 25,/));
});

test('the grid follows the playhead', async testContext => {
  const {page} = await openSavedTab(testContext, 32);

  await page.getByRole('switch', {name: 'Repeat'}).click();
  await pressButtons(page, 'Play tab');

  await waitUntilInGrid(page, page.getByLabel(/^String 1, column 17,/));
});

test('read mode mounts only the rows of a long tab near the viewport', async testContext => {
  const {page} = await openApp(testContext, {files: buildFiles(2000)});
  await pressButtons(page, /^ferry/, 'Read mode');
  const rowLabels = page.getByText('e', {exact: true});
  const chip = page.getByLabel(/^Open tab/);
  await waitUntil(async () => assert.equal(await rowLabels.count(), 24));

  await chip.evaluate(element => element.scrollIntoView({block: 'end'}));

  await waitUntil(async () => {
    assert.ok((await rowLabels.last().boundingBox()).y > 0);
    assert.equal(await rowLabels.count(), 24);
  });
});
