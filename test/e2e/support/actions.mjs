// What a user does in the preview. A name is an accessibility label or a RegExp.
import assert from 'node:assert/strict';
import {waitUntil} from './wait_until.mjs';

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export async function pressButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).first().click();
  }
}

export async function chooseMenuItem(page, menuName, ...titles) {
  await pressButtons(page, menuName);
  for (const title of titles) {
    await page.getByRole('menuitem', {name: title, exact: true}).click();
  }
}

export function openBottomTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

/** The browser's input takes the focus one frame after it is asked to. */
export function waitForCaret(page) {
  return page.locator('[contenteditable]:focus').waitFor();
}

export async function typeAtEnd(page, text) {
  await pressButtons(page, 'Continue writing');
  await waitForCaret(page);
  await page.keyboard.type(text);
}

export async function createNote(page, title) {
  await pressButtons(page, 'New note');
  await page.locator('[aria-label=Title]:focus').waitFor();
  await page.keyboard.type(`${title}\n`);
  await waitForCaret(page);
}

export function openNote(page, title) {
  return pressButtons(page, new RegExp(`^${title},`));
}

export async function swipeRowLeft(page, name) {
  await getButton(page, name).hover();
  const {x, y, width, height} = await getButton(page, name).boundingBox();
  // Sent together, since a pause after the press would make it a long press.
  await Promise.all([
    page.mouse.down(),
    page.mouse.move(x + width / 8, y + height / 2, {steps: 8}),
  ]);
  await page.mouse.up();
}

export function getOption(page, name) {
  return page.getByRole('radio', {name, exact: true});
}

/** Waits for a move to end: its option is then checked and enabled again. */
export function waitForLocation(page, name) {
  return page
    .getByRole('radio', {name, checked: true, disabled: false})
    .waitFor();
}

/** Switches to iCloud from any bottom tab, and ends in Settings. */
export async function moveToICloud(page) {
  await openBottomTab(page, 'Settings');
  await getOption(page, 'iCloud').click();
  await pressButtons(page, 'Move files');
  await waitForLocation(page, 'iCloud');
}

export async function loadSampleNotes({page, pressControl}) {
  await page.getByText('No notes yet').waitFor();
  await pressControl('Load sample notes');
  await getButton(page, /^Kettle on at Five,/).waitFor();
}

export async function readElapsedSeconds(page) {
  const text = await page.getByRole('timer').textContent();
  const [minutes, seconds] = text.split(':').map(Number);
  return minutes * 60 + seconds;
}

export function waitForElapsedSeconds(page, seconds) {
  return waitUntil(async () =>
    assert.ok((await readElapsedSeconds(page)) >= seconds),
  );
}

/** Starts to record into the open note, and waits until the timer reaches `seconds`. */
export async function startRecording(page, seconds) {
  await pressButtons(page, 'Record');
  await waitForElapsedSeconds(page, seconds);
}
