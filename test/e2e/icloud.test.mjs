import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  getButton,
  getOption,
  moveToICloud,
  openBottomTab,
  openNote,
  pressButtons,
  typeAtEnd,
  waitForLocation,
} from './support/actions.mjs';
import {openApp} from './support/harness.mjs';
import {waitUntil} from './support/wait_until.mjs';

async function openAppOnICloud(testContext, files) {
  const app = await openApp(testContext, {files, query: '?icloud=available'});
  await moveToICloud(app.page);
  return app;
}

test('acceptance 11: signed out of iCloud, its option is disabled and storage stays local', async testContext => {
  const {page, documents} = await openApp(testContext, {
    files: {'ferry.md': 'line one'},
  });

  await openBottomTab(page, 'Settings');
  await getOption(page, 'iCloud').click({force: true});

  assert.equal(await getOption(page, 'iCloud').isDisabled(), true);
  assert.equal(await getOption(page, 'This iPhone').isChecked(), true);
  assert.deepEqual(documents.listPaths(), ['ferry.md']);
});

test('moves the files to iCloud and back', async testContext => {
  const {page, documents, iCloud} = await openAppOnICloud(testContext, {
    'Demos/ferry.md': 'line one',
  });
  assert.deepEqual(iCloud.listPaths(), ['Demos/ferry.md']);

  await getOption(page, 'This iPhone').click();
  await pressButtons(page, 'Move files');

  await waitForLocation(page, 'This iPhone');
  assert.equal(documents.readText('Demos/ferry.md'), 'line one');
  assert.deepEqual(iCloud.listPaths(), []);
});

test('offers to move a note that was written while iCloud was unavailable', async testContext => {
  const {page, documents, iCloud, pressControl} = await openAppOnICloud(
    testContext,
    {
      'ferry.md': 'line one',
    },
  );
  await openBottomTab(page, 'Notes');
  await pressControl('iCloud available');
  await page.getByRole('alert').getByText('iCloud isn’t available').waitFor();
  documents.write('harbour.md', 'line two');

  await pressControl('iCloud available');
  await pressButtons(page, 'Move to iCloud');

  await getButton(page, /^ferry,/).waitFor();
  await waitUntil(() =>
    assert.deepEqual(iCloud.listPaths(), ['ferry.md', 'harbour.md']),
  );
});

test('opens an undownloaded note once the phone is online again', async testContext => {
  const {page, iCloud, pressControl} = await openAppOnICloud(testContext, {
    'a.md': 'a',
  });
  iCloud.write('.ferry.md.icloud', 'Salt on the window');
  await pressControl('Return to the foreground');
  await pressControl('iCloud offline');
  await openBottomTab(page, 'Notes');
  await openNote(page, 'ferry');
  await page.getByText('Check your connection').waitFor();

  await pressControl('iCloud offline');
  await pressButtons(page, 'Try again');

  await waitUntil(async () =>
    assert.match(
      await page.getByLabel('Note text').innerText(),
      /Salt on the window/,
    ),
  );
});

test('saves the open note locally when iCloud is lost', async testContext => {
  const {page, documents, pressControl} = await openAppOnICloud(testContext, {
    'ferry.md': 'line one',
  });
  await openBottomTab(page, 'Notes');
  await openNote(page, 'ferry');
  await typeAtEnd(page, '');

  await pressControl('iCloud available');
  await page.keyboard.type(' and two');

  await waitUntil(() =>
    assert.equal(documents.readText('ferry.md'), 'line one and two'),
  );
});
