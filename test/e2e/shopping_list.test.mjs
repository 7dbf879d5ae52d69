import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openNote} from './support/actions.mjs';
import {openApp} from './support/harness.mjs';
import {waitUntil} from './support/wait_until.mjs';

test('the first item checked in an opened list is autosaved', async testContext => {
  const {page, documents} = await openApp(testContext, {
    files: {'Groceries.md': '- [ ] milk\n- [ ] eggs\n'},
  });
  await openNote(page, 'Groceries');

  await page.getByRole('checkbox').last().click();

  await waitUntil(() =>
    assert.equal(
      documents.readText('Groceries.md'),
      '- [ ] milk\n- [x] eggs\n',
    ),
  );
});
