import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp, waitUntil} from './support/harness.mjs';

const DARK_BACKGROUNDS = ['rgb(21, 26, 34)', 'rgb(31, 38, 49)'];
const DARK_TEXT = 'rgb(237, 239, 242)';

function getButton(page, name) {
  return page.getByRole('button', {name});
}

/** Waits until the text of `locator` is light, on a dark background. */
function waitUntilDark(locator) {
  return waitUntil(async () => {
    const {text, background} = await locator.evaluate(element => {
      const getBackground = each => getComputedStyle(each).backgroundColor;
      let ancestor = element;
      while (getBackground(ancestor) === 'rgba(0, 0, 0, 0)') {
        ancestor = ancestor.parentElement;
      }
      return {
        text: getComputedStyle(element).color,
        background: getBackground(ancestor),
      };
    });
    assert.equal(text, DARK_TEXT);
    assert.ok(DARK_BACKGROUNDS.includes(background), background);
  });
}

async function loadSamples({page, pressControl}) {
  await page.getByText('No notes yet').waitFor();
  await pressControl('Load sample notes');
  await getButton(page, /^Kettle on at Five,/).waitFor();
}

test('acceptance 1: a fresh install shows the empty state and has no files', async t => {
  const {page, documents} = await openApp(t);

  await page.getByText('No notes yet. Tap + to start writing.').waitFor();

  assert.deepEqual(documents.listPaths(), []);
});

test('acceptance 12: every screen follows the system into dark mode', async t => {
  const app = await openApp(t, {colorScheme: 'light'});
  const {page} = app;
  const getHeading = name => page.getByRole('heading', {name, exact: true});
  await loadSamples(app);

  await page.emulateMedia({colorScheme: 'dark'});

  await waitUntilDark(getHeading('Notes'));
  await getButton(page, /^Kettle on at Five,/).click();
  await waitUntilDark(page.getByText('I was never good at quiet'));
  await getButton(page, 'Back').click();
  for (const name of ['Folders', 'Settings']) {
    await page.getByRole('tab', {name}).click();
    await waitUntilDark(getHeading(name));
  }
  await getButton(page, /^Unused recordings and tabs/).click();
  await waitUntilDark(getHeading('Unused recordings and tabs'));
  await page.getByText('Blues ending').click();
  await waitUntilDark(page.getByRole('textbox', {name: /name/i}));
});

test('a swipe reveals Delete, which removes the file after a confirmation', async t => {
  const {page, documents} = await openApp(t, {
    files: {'Ferry.md': 'one', 'Tide.md': 'two'},
  });
  await getButton(page, /^Ferry,/).hover();
  const {x, y, width, height} = await getButton(page, /^Ferry,/).boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width / 8, y + height / 2, {steps: 8});
  await page.mouse.up();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await waitUntil(() => assert.deepEqual(documents.listPaths(), ['Tide.md']));
});

test('a long press moves a note, which search then finds in its folder', async t => {
  const app = await openApp(t);
  const {page, documents} = app;
  await loadSamples(app);

  await getButton(page, /^Harbour Lights,/).hover();
  await page.mouse.down();
  await page.getByRole('menu').waitFor();
  await page.mouse.up();
  await page.getByRole('menuitem', {name: 'Move to folder'}).click();
  await page.getByRole('radio', {name: 'Co-writes'}).click();
  await page.getByRole('tab', {name: 'Folders'}).click();
  await getButton(page, 'Co-writes, 3 notes').click();
  await page.getByLabel('Search notes').pressSequentially("don't cafe");

  await getButton(page, /^Harbour Lights, Don’t close the café/).waitFor();
  assert.ok(documents.listPaths().includes('Co-writes/harbour-lights.md'));
});
