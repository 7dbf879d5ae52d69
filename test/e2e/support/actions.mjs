// What a user does in the preview. A name is an accessibility label or a RegExp.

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

export async function loadSampleNotes({page, pressControl}) {
  await page.getByText('No notes yet').waitFor();
  await pressControl('Load sample notes');
  await getButton(page, /^Kettle on at Five,/).waitFor();
}

/** Records into the open note until the sheet's timer reaches `seconds` (1 to 9). */
export async function startRecording(page, seconds) {
  await pressButtons(page, 'Record');
  await page
    .getByRole('timer')
    .filter({hasText: new RegExp(`0:0[${seconds}-9]|0:[1-5]`)})
    .waitFor();
}
