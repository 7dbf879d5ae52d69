import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp, waitUntil} from './support/harness.mjs';

const getOption = (page, name) => page.getByRole('radio', {name, exact: true});
const getNoteRow = (page, title) =>
  page.getByRole('button', {name: new RegExp(`^${title}`)});
const pressButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).click();
const openScreen = (page, name) => page.getByRole('tab', {name}).click();

async function openAppOnICloud(testContext, files) {
  const app = await openApp(testContext, {files, query: '?icloud=available'});
  await openScreen(app.page, 'Settings');
  await getOption(app.page, 'iCloud').click();
  await pressButton(app.page, 'Move files');
  await app.page.getByText('Moved to iCloud.').waitFor();
  return app;
}

test('acceptance 11: signed out of iCloud, its option is disabled and storage stays local', async t => {
  const {page, documents} = await openApp(t, {files: {'ferry.md': 'line one'}});

  await openScreen(page, 'Settings');
  await getOption(page, 'iCloud').click({force: true});

  assert.equal(await getOption(page, 'iCloud').isDisabled(), true);
  assert.equal(await getOption(page, 'This iPhone').isChecked(), true);
  assert.deepEqual(documents.listPaths(), ['ferry.md']);
});

test('moves the files to iCloud and back', async t => {
  const {page, documents, iCloud} = await openAppOnICloud(t, {
    'Demos/ferry.md': 'line one',
  });
  assert.deepEqual(iCloud.listPaths(), ['Demos/ferry.md']);

  await getOption(page, 'This iPhone').click();
  await pressButton(page, 'Move files');

  await page.getByText('Moved to this iPhone.').waitFor();
  assert.equal(documents.readText('Demos/ferry.md'), 'line one');
  assert.deepEqual(iCloud.listPaths(), []);
});

test('offers to move a note that was written while iCloud was unavailable', async t => {
  const {page, documents, iCloud, pressControl} = await openAppOnICloud(t, {
    'ferry.md': 'line one',
  });
  await openScreen(page, 'Notes');
  await pressControl('iCloud available');
  await page.getByRole('alert').getByText('iCloud isn’t available').waitFor();
  documents.write('harbour.md', 'line two');

  await pressControl('iCloud available');
  await pressButton(page, 'Move to iCloud');

  await getNoteRow(page, 'ferry').waitFor();
  await waitUntil(() =>
    assert.deepEqual(iCloud.listPaths(), ['ferry.md', 'harbour.md']),
  );
});

test('opens an undownloaded note once the phone is online again', async t => {
  const {page, iCloud, pressControl} = await openAppOnICloud(t, {'a.md': 'a'});
  iCloud.write('.ferry.md.icloud', 'Salt on the window');
  await pressControl('Return to the foreground');
  await pressControl('iCloud offline');
  await openScreen(page, 'Notes');
  await getNoteRow(page, 'ferry').click();
  await page.getByText('Check your connection').waitFor();

  await pressControl('iCloud offline');
  await pressButton(page, 'Try again');

  await waitUntil(async () =>
    assert.match(
      await page.getByLabel('Note text').innerText(),
      /Salt on the window/,
    ),
  );
});

test('saves the open note locally when iCloud is lost', async t => {
  const {page, documents, pressControl} = await openAppOnICloud(t, {
    'ferry.md': 'line one',
  });
  await openScreen(page, 'Notes');
  await getNoteRow(page, 'ferry').click();
  await page.getByLabel('Note text').locator('[contenteditable]').click();
  await page.keyboard.press('End');

  await pressControl('iCloud available');
  await page.keyboard.type(' and two');

  await waitUntil(() =>
    assert.equal(documents.readText('ferry.md'), 'line one and two'),
  );
});
