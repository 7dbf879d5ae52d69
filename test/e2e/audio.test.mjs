import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  chooseMenuItem,
  getButton,
  openNote,
  pressButtons,
  readElapsedSeconds,
  startRecording,
  waitForCaret,
  waitForElapsedSeconds,
} from './support/actions.mjs';
import {openApp} from './support/harness.mjs';
import {createOutputCapture} from './support/output_capture.mjs';
import {TONE_ID, TONE_MEDIA} from './support/tone.mjs';
import {waitUntil} from './support/wait_until.mjs';

const TONE_FRAME_COUNT = 36000;
const TONE_FILES = {
  'song.md': `line one\n{{audio:${TONE_ID}}}\n`,
  ...TONE_MEDIA,
};

async function openSong(testContext, options) {
  const app = await openApp(testContext, options);
  await openNote(app.page, 'song');
  return app;
}

async function focusFirstLine(page) {
  const input = page
    .getByLabel('Note text')
    .locator('[contenteditable]')
    .first();
  await input.getByText('line one').click();
  await waitForCaret(page);
  await page.keyboard.press('End');
}

/** Runs in the page. Compares each captured repeat with the first one. */
function compareRepeats(loopFrameCount) {
  const {capturedFrames} = window;
  const frames = capturedFrames.slice(
    capturedFrames.findIndex(sample => sample !== 0),
  );
  return {
    repeatCount: frames.length / loopFrameCount,
    isAudible: frames.some(sample => sample > 0.4),
    firstDifferentIndex: frames.findIndex(
      (sample, index) =>
        Math.abs(sample - frames[index % loopFrameCount]) > 1e-4,
    ),
  };
}

/** Copies what the app sends to the speakers into `window.capturedFrames`. */
function captureOutput(page) {
  return page.evaluate(`{
    const {connect} = AudioNode.prototype;
    const {resume} = AudioContext.prototype;
    let capture;
    AudioContext.prototype.resume = async function () {
      await resume.call(this);
      capture ??= await (${createOutputCapture})(this);
      window.capturedFrames = capture.frames;
    };
    AudioBufferSourceNode.prototype.connect = function () {
      return connect.call(this, capture.input);
    };
  }`);
}

// These tests mostly wait for audio in real time, so two run at once.
describe('audio', {concurrency: 2}, () => {
  test('acceptance 5: a 5 s recording becomes a chip at the cursor and an M4A file', async testContext => {
    const {page, documents} = await openSong(testContext, {
      files: {'song.md': 'line one\nline two\n'},
    });
    await focusFirstLine(page);

    await startRecording(page, 5);
    await pressButtons(page, 'Stop');

    const [, id] = await waitUntil(() => {
      const match = documents
        .readText('song.md')
        .match(/^line one\n{{audio:(.+)}}\nline two\n$/);
      assert.ok(match, documents.readText('song.md'));
      return match;
    });
    const {durationMs} = JSON.parse(
      documents.readText(`media/${id}.audio.json`),
    );
    assert.ok(durationMs >= 4950, `durationMs is ${durationMs}`);
    assert.equal(
      documents.readBytes(`media/${id}.m4a`).toString('latin1', 4, 11),
      'ftypM4A',
    );
    const length = new Date(durationMs + 500).toISOString().slice(15, 19);
    await getButton(page, `Recording, ${length}`).waitFor();
  });

  test('acceptance 6: a denied microphone shows the explanation and creates no file', async testContext => {
    const {page, documents} = await openSong(testContext, {
      files: {'song.md': 'line one\n'},
      query: '?microphone=blocked',
    });

    await pressButtons(page, 'Record');

    await page.getByText('Riffleaf needs the microphone').waitFor();
    await getButton(page, 'Open Settings').waitFor();
    assert.deepEqual(documents.listPaths(), ['song.md']);
    assert.throws(() => documents.readBytes('.recordings'), {code: 'ENOENT'});
  });

  test('acceptance 7: a loop repeats with no gap while the typed text saves', async testContext => {
    const {page, documents} = await openSong(testContext, {files: TONE_FILES});
    await captureOutput(page);

    await pressButtons(page, 'Loop');
    await pressButtons(page, 'Play Recording');
    await focusFirstLine(page);
    await page.keyboard.type(' and a second half', {delay: 80});

    await waitUntil(() =>
      assert.match(
        documents.readText('song.md'),
        /^line one and a second half\n/,
      ),
    );
    const result = await waitUntil(async () => {
      const comparison = await page.evaluate(compareRepeats, TONE_FRAME_COUNT);
      assert.ok(comparison.repeatCount > 4);
      return comparison;
    });
    assert.equal(result.firstDifferentIndex, -1);
    assert.ok(result.isAudible);
  });

  test('a dragged loop marker is saved, and the player bar follows the loop to the list', async testContext => {
    const {page, documents} = await openSong(testContext, {files: TONE_FILES});
    await getButton(page, 'Play Recording').waitFor();
    await chooseMenuItem(page, 'Recording options', 'Loop start and end');
    const waveform = page.getByRole('img', {name: 'Waveform'});

    await waveform.hover({position: {x: 6, y: 50}});
    const {x, y, width} = await waveform.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width, y + 50, {steps: 5});
    await page.mouse.up();

    await waitUntil(() => {
      const metadata = JSON.parse(
        documents.readText(`media/${TONE_ID}.audio.json`),
      );
      assert.deepEqual([metadata.loopStartMs, metadata.loopEndMs], [550, null]);
    });
    await getButton(page.getByRole('dialog'), 'Play Recording').click();
    await pressButtons(page, 'Done');
    await pressButtons(page, 'Back');
    await getButton(
      page.getByRole('toolbar', {name: 'Player'}),
      'Pause Recording',
    ).waitFor();
  });

  test('a backdrop tap and a swipe do not end a recording', async testContext => {
    const {page} = await openApp(testContext);
    await pressButtons(page, 'Record an idea');
    await page.getByRole('timer').hover();

    await page.mouse.down();
    await page.mouse.move(195, 840, {steps: 5});
    await page.mouse.up();
    await page.mouse.click(195, 200);

    await waitForElapsedSeconds(page, (await readElapsedSeconds(page)) + 1);
    await pressButtons(page, 'Stop');
    await getButton(page, 'Play Recording').waitFor();
  });

  test('a new recording plays', async testContext => {
    const {page} = await openApp(testContext);
    await page.evaluate(() => {
      const {prototype} = window.HTMLMediaElement;
      const {play} = prototype;
      prototype.play = function () {
        window.playedElement = this;
        return play.call(this);
      };
    });
    await pressButtons(page, 'Record an idea');
    await waitForElapsedSeconds(page, 1);
    await pressButtons(page, 'Stop');

    await pressButtons(page, 'Play Recording');

    await waitUntil(async () =>
      assert.ok(
        await page.evaluate(() => window.playedElement.played.end(0) > 0),
      ),
    );
  });
});
