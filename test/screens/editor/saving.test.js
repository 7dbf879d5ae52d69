import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime} from '../../support/advance_time';
import {
  actOnInput,
  chooseMenuItem,
  getFocusedView,
  getInputTexts,
  NOTE_PATH,
  press,
  settleEditor,
  typeText,
} from '../../support/editor_actions';
import {renderEditorScreen} from '../../support/render_editor_screen';

const LONG_TEXT = 'Salt on the window\n'.repeat(100);

async function setAppState(device, state) {
  act(() => {
    device.AppState.setState(state);
  });
  await settleEditor();
}

describe.each([
  ['short', '**end**'],
  ['long', `${LONG_TEXT}**end**`],
])('the last keystroke in a %s block', (name, body) => {
  const expectedBody = body.replace('end', 'ends');

  it('reaches the file on Back', async () => {
    const {files} = await renderEditorScreen(body);
    await actOnInput(0, view => view.select());

    getFocusedView().type('s');
    await press('Back');

    expect(files.readText(NOTE_PATH)).toBe(expectedBody);
  });

  it('reaches the file when the app leaves the foreground', async () => {
    const {device, files} = await renderEditorScreen(body);
    await actOnInput(0, view => view.select());

    await typeText('s');
    await setAppState(device, 'background');

    expect(files.readText(NOTE_PATH)).toBe(expectedBody);
  });

  it('reaches the file when the input unmounts without notice', async () => {
    const {files} = await renderEditorScreen(body);
    await actOnInput(0, view => view.select());

    await typeText('s');
    screen.unmount();
    await jest.advanceTimersByTimeAsync(100);

    expect(files.readText(NOTE_PATH)).toBe(expectedBody);
  });
});

it('saves at once when two saves ask the input for its HTML in one frame', async () => {
  const {files} = await renderEditorScreen('one');
  await actOnInput(0, view => view.select());
  await typeText('!');

  fireEvent(screen.getByLabelText('Title'), 'blur');
  await press('Done');

  expect(files.readText(NOTE_PATH)).toBe('one!');
  expect(getFocusedView()).toBeUndefined();
});

describe('a long block', () => {
  it('saves unstyled typing without building HTML', async () => {
    const {readAutosavedText} = await renderEditorScreen(
      `# Verse\n${LONG_TEXT}end`,
    );
    await actOnInput(0, view => view.select());

    await typeText('s\nmore');

    expect(await readAutosavedText()).toBe(`# Verse\n${LONG_TEXT}ends\nmore`);
    expect(getFocusedView().htmlRequestCount).toBe(0);
  });

  it('saves a change of style', async () => {
    const {readAutosavedText} = await renderEditorScreen(LONG_TEXT);
    await actOnInput(0, view => view.select(0, 4));

    await press('Italic');

    expect(await readAutosavedText()).toBe(LONG_TEXT.replace('Salt', '*Salt*'));
  });

  it('saves a tap on a checkbox', async () => {
    const {readAutosavedText} = await renderEditorScreen(
      `- [ ] milk\n${LONG_TEXT}`,
    );

    await actOnInput(0, view => view.tapCheckbox(0));

    expect(await readAutosavedText()).toBe(`- [x] milk\n${LONG_TEXT}`);
  });

  it('saves a Backspace that removes only the style of a line', async () => {
    const {readAutosavedText} = await renderEditorScreen(
      `- [ ] milk\n${LONG_TEXT}`,
    );
    await actOnInput(0, view => view.select(0));
    await readAutosavedText();

    await actOnInput(0, view => view.pressBackspace());

    expect(await readAutosavedText()).toBe(`milk\n${LONG_TEXT}`);
  });

  it('undoes typing that has not been saved yet', async () => {
    await renderEditorScreen(`${LONG_TEXT}end`);
    await actOnInput(0, view => view.select());
    await typeText('s');

    await chooseMenuItem('More', 'Undo');

    expect(getInputTexts()).toEqual([`${LONG_TEXT}end`]);
  });
});

describe('undo and redo', () => {
  async function renderWithTwoEdits() {
    const app = await renderEditorScreen('_a_ z');
    await actOnInput(0, view => view.select(2));
    await typeText('one');
    await advanceTime(1000);
    await typeText('two');
    return app;
  }

  it('undoes the typing since the last pause, and puts the caret there', async () => {
    await renderWithTwoEdits();

    await chooseMenuItem('More', 'Undo');
    await typeText('!');

    expect(getInputTexts()).toEqual(['a one!z']);
  });

  it('redoes what was undone', async () => {
    const {readAutosavedText} = await renderWithTwoEdits();
    await chooseMenuItem('More', 'Undo');

    await chooseMenuItem('More', 'Redo');

    expect(await readAutosavedText()).toBe('_a_ onetwoz');
  });
});

it('shows a change made outside the app, and clears the undo history', async () => {
  const {device, files} = await renderEditorScreen('one');
  await actOnInput(0, view => view.select());
  await typeText('!');
  await setAppState(device, 'background');

  files.write(NOTE_PATH, '# two');
  await setAppState(device, 'active');
  await press('More');

  expect(getInputTexts()).toEqual(['two']);
  expect(screen.getByRole('menuitem', {name: 'Undo'})).toBeDisabled();
  expect(files.readText(NOTE_PATH)).toBe('# two');
});
