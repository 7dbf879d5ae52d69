import assert from 'node:assert/strict';
import {after} from 'node:test';
import {launchBrowser} from './browser.mjs';
import {openPreview} from './preview.mjs';

const browser = await launchBrowser();
after(() => browser.close());

/**
 * Opens the preview for one test, which fails on an uncaught page error. Motion
 * is reduced, so that a sheet never moves under the pointer.
 */
export async function openApp(testContext, options) {
  const app = await openPreview(browser, {reducedMotion: 'reduce', ...options});
  testContext.after(async () => {
    await app.close();
    assert.deepEqual(app.pageErrors, []);
  });
  return app;
}
