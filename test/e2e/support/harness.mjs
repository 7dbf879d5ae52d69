import assert from 'node:assert/strict';
import {after} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {launchBrowser} from './browser.mjs';
import {openPreview} from './preview.mjs';

const TIMEOUT_MS = 20000;
const POLL_INTERVAL_MS = 50;

const browser = await launchBrowser();
after(() => browser.close());

/** Opens the preview for one test, which fails on an uncaught page error. */
export async function openApp(testContext, options) {
  const app = await openPreview(browser, options);
  testContext.after(async () => {
    await app.close();
    assert.deepEqual(app.pageErrors, []);
  });
  return app;
}

/** Retries `assertCondition` until it stops throwing, and returns its result. */
export async function waitUntil(assertCondition) {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
