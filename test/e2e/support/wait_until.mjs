import {setTimeout as sleep} from 'node:timers/promises';

const TIMEOUT_MS = 30000;
const POLL_INTERVAL_MS = 50;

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
