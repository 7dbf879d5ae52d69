import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  getButton,
  getOption,
  loadSampleNotes,
  openBottomTab,
  pressButtons,
  swipeRowLeft,
} from './support/actions.mjs';
import {openApp} from './support/harness.mjs';
import {waitUntil} from './support/wait_until.mjs';

const DARK_BACKGROUNDS = ['rgb(21, 26, 34)', 'rgb(31, 38, 49)'];
const DARK_TEXT = 'rgb(237, 239, 242)';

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

test('acceptance 1: a fresh install shows the empty state and has no files', async testContext => {
  const {page, documents} = await openApp(testContext);

  await page.getByText('No notes yet. Tap + to start writing.').waitFor();

  assert.deepEqual(documents.listPaths(), []);
});

test('acceptance 12: every screen follows the system into dark mode', async testContext => {
  const app = await openApp(testContext, {colorScheme: 'light'});
  const {page} = app;
  const getHeading = name => page.getByRole('heading', {name, exact: true});
  await loadSampleNotes(app);

  await page.emulateMedia({colorScheme: 'dark'});

  await waitUntilDark(getHeading('Notes'));
  await pressButtons(page, /^Kettle on at Five,/);
  await waitUntilDark(page.getByText('I was never good at quiet'));
  await pressButtons(page, 'Back');
  for (const name of ['Folders', 'Settings']) {
    await openBottomTab(page, name);
    await waitUntilDark(getHeading(name));
  }
  await pressButtons(page, /^Unused recordings and tabs/);
  await waitUntilDark(getHeading('Unused recordings and tabs'));
  await page.getByText('Blues ending').click();
  await waitUntilDark(page.getByRole('textbox', {name: /name/i}));
});

test('a swipe reveals Delete, which removes the file after a confirmation', async testContext => {
  const {page, documents} = await openApp(testContext, {
    files: {'Ferry.md': 'one', 'Tide.md': 'two'},
  });

  await swipeRowLeft(page, /^Ferry,/);
  await pressButtons(page, 'Delete');
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await waitUntil(() => assert.deepEqual(documents.listPaths(), ['Tide.md']));
});

test('a long press moves a note, which search then finds in its folder', async testContext => {
  const app = await openApp(testContext);
  const {page, documents} = app;
  await loadSampleNotes(app);

  await getButton(page, /^Harbour Lights,/).hover();
  await page.mouse.down();
  await page.getByRole('menu').waitFor();
  await page.mouse.up();
  await page.getByRole('menuitem', {name: 'Move to folder'}).click();
  await getOption(page, 'Co-writes').click();
  await openBottomTab(page, 'Folders');
  await pressButtons(page, 'Co-writes, 3 notes');
  await page.getByLabel('Search notes').pressSequentially("don't cafe");

  await getButton(page, /^Harbour Lights, Don’t close the café/).waitFor();
  assert.ok(documents.listPaths().includes('Co-writes/harbour-lights.md'));
});
