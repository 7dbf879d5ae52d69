import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {after, test} from 'node:test';
import {launchBrowser} from './support/browser.mjs';
import {openModulePage} from './support/module_page.mjs';
import {TONE_PATH} from './support/tone.mjs';

const browser = await launchBrowser();
after(() => browser.close());
const page = await openModulePage(
  browser,
  path.join(import.meta.dirname, 'support/loop_renderer.js'),
);

function renderLoop(options) {
  return page.evaluate(input => window.pageModule.renderLoop(input), options);
}

/** A click is a step between two frames that the signal itself does not have. */
function assertSeamless(result) {
  assert.equal(result.wrongFrameCount, 0);
  assert.ok(
    result.plainWrapStep > 5 * result.maxSignalStep,
    JSON.stringify(result),
  );
  assert.ok(
    result.maxOutputStep < 1.5 * result.maxSignalStep,
    JSON.stringify(result),
  );
}

test('1,000 repeats have no inserted or dropped frame, and no click', async () => {
  const region = {startMs: 310, endMs: 511};

  assertSeamless(await renderLoop({toneMs: 1000, region, repeatCount: 1000}));
});

test('1,000 repeats of a whole AAC recording leave out its encoder padding', async () => {
  const result = await renderLoop({
    fileBytes: [...readFileSync(TONE_PATH)],
    delayFrameCount: 1024,
    region: {startMs: 0, endMs: 750},
    repeatCount: 1000,
  });

  assert.deepEqual(
    [result.decodedFrameCount, result.loopFrameCount],
    [37888, 36000],
  );
  assertSeamless(result);
});

test('an encoder delay of 2,112 frames is left out of a whole-recording loop', async () => {
  const result = await renderLoop({
    toneMs: 752,
    delayFrameCount: 2112,
    region: {startMs: 0, endMs: 752},
    repeatCount: 20,
  });

  assertSeamless(result);
});

test('a loop from 0.5 s to 2.5 s has 96,000 frames per repeat', async () => {
  const region = {startMs: 500, endMs: 2500};

  const result = await renderLoop({toneMs: 3000, region, repeatCount: 20});

  assert.equal(result.loopFrameCount, 96000);
  assertSeamless(result);
});

test('audio before the region runs into the loop with no gap', async () => {
  const region = {startMs: 310, endMs: 511};

  assertSeamless(
    await renderLoop({toneMs: 1000, region, positionMs: 100, repeatCount: 10}),
  );
});

test('setting the region during playback drops no frame', async () => {
  const region = {startMs: 310, endMs: 511};

  assertSeamless(
    await renderLoop({
      toneMs: 1000,
      region,
      regionSetAtMs: 480,
      repeatCount: 10,
    }),
  );
});
