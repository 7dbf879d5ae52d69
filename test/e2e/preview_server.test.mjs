import assert from 'node:assert/strict';
import {test} from 'node:test';
import {openApp} from './support/harness.mjs';

function requestWrite(app, path, origin) {
  const query = new URLSearchParams({
    method: 'writeFile',
    args: JSON.stringify([path]),
  });
  return fetch(`${app.url}volume?${query}`, {
    method: 'POST',
    headers: {origin},
    body: 'text',
  });
}

test('the volume rejects a request from another origin', async testContext => {
  const app = await openApp(testContext);

  const response = await requestWrite(app, '/documents/a.md', 'null');

  assert.equal(response.status, 403);
  assert.deepEqual(app.documents.listPaths(), []);
});

test('the volume rejects a path outside its subdirectories', async testContext => {
  const app = await openApp(testContext);

  const response = await requestWrite(
    app,
    '/documents/../a.md',
    new URL(app.url).origin,
  );

  assert.match(await response.text(), /outside the storage directory/);
});
