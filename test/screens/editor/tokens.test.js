import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildM4a} from '../../fakes/audio/m4a_file';
import {getNativeViews} from '../../fakes/enriched_text_input';
import {MARKER, TOKEN} from '../../support/line_arbitraries';
import {
  actOnInput,
  chooseMenuItem,
  getFocusedView,
  getInputTexts,
  press,
  pressBackspace,
  settleEditor,
  typeText,
} from '../../support/editor_actions';
import {renderEditorScreen} from '../../support/render_editor_screen';

const AUDIO_PATH = `media/${TOKEN.id}.m4a`;
const AUDIO_FILES = {[AUDIO_PATH]: buildM4a({durationMs: 500})};

function renderWithRecording(body, files) {
  return renderEditorScreen(body, {files: {...AUDIO_FILES, ...files}});
}

async function addRecording({noteStore, note}) {
  act(() => {
    noteStore.addToken(note, TOKEN);
  });
  await settleEditor();
}

describe('inserting a token', () => {
  it('splits a styled line at the caret, and the same input keeps the focus', async () => {
    const app = await renderWithRecording('**one two**');
    await actOnInput(0, view => view.select(4));
    const focusedView = getFocusedView();

    await addRecording(app);
    await typeText('X');

    expect(getFocusedView()).toBe(focusedView);
    expect(getInputTexts()).toEqual(['one ', 'Xtwo']);
    expect((await app.readAutosavedText()).replaceAll('*', '')).toBe(
      `one ${MARKER}Xtwo`,
    );
  });

  it('finds the caret below empty checklist items', async () => {
    const app = await renderWithRecording('- [ ] \n- [ ] \n- [ ] abcd');
    await actOnInput(0, view => view.select(4));

    await addRecording(app);

    expect(await app.readAutosavedText()).toBe(
      `- [ ] \n- [ ] \n- [ ] ab${MARKER}cd`,
    );
  });

  it('appends the token after Done has removed the caret', async () => {
    const app = await renderWithRecording('one\ntwo\n');
    await actOnInput(0, view => view.select(1));
    await press('Done');

    await addRecording(app);

    expect(await app.readAutosavedText()).toBe(`one\ntwo\n${MARKER}\n`);
    expect(getFocusedView()).toBeUndefined();
  });

  it('turns a pasted marker into a chip', async () => {
    await renderWithRecording('ab');
    await actOnInput(0, view => view.select(1));

    await actOnInput(0, view => view.paste(`<p>${MARKER}</p>`));

    expect(getInputTexts()).toEqual(['a', 'b']);
  });
});

describe('typing around chips', () => {
  it('opens the gap before a chip', async () => {
    const app = await renderWithRecording(`${MARKER}\nafter`);

    await press('Add text here');
    await typeText('before');

    expect(await app.readAutosavedText()).toBe(`before\n${MARKER}\nafter`);
  });

  it('opens the gap between two chips from the menu of the lower one', async () => {
    const app = await renderWithRecording(`a\n${MARKER}\n${MARKER}`);

    fireEvent.press(screen.getAllByLabelText('Recording options')[1]);
    await press('Add text above', 'menuitem');
    await typeText('b');

    expect(await app.readAutosavedText()).toBe(`a\n${MARKER}\nb\n${MARKER}`);
  });

  it('puts the caret after the last chip on a tap below the note', async () => {
    const app = await renderWithRecording(`before\n${MARKER}`);

    await press('Continue writing');
    await typeText('after');

    expect(await app.readAutosavedText()).toBe(`before\n${MARKER}\nafter`);
  });
});

describe('removing a token', () => {
  const body = `one${MARKER}two`;

  it.each([
    ['Delete', 'onetwo', false],
    ['Keep file', 'onetwo', true],
    ['Cancel', body, true],
  ])('applies the choice %s', async (choice, expectedBody, isFileKept) => {
    const app = await renderWithRecording(body);

    await chooseMenuItem('Recording options', 'Remove');
    await app.pressAlertButton(choice);

    expect(await app.readAutosavedText()).toBe(expectedBody);
    expect(app.files.exists(AUDIO_PATH)).toBe(isFileKept);
  });

  it('asks on the second Backspace below the chip, then joins the text at the caret', async () => {
    const app = await renderWithRecording(body);
    await actOnInput(1, view => view.select(0));

    await pressBackspace();
    expect(app.device.Alert.current).toBeNull();
    await pressBackspace();
    expect(app.device.Alert.current.title).toBe('Also delete the audio file?');
    await app.pressAlertButton('Keep file');
    await typeText('-');

    expect(await app.readAutosavedText()).toBe('one-two');
  });

  it.each([
    ['a character', `${MARKER}\na`, 1],
    ['a checkbox', `${MARKER}\n- [ ] a`, 0],
  ])(
    'does not count a Backspace that deletes %s',
    async (name, text, offset) => {
      const {device} = await renderWithRecording(text);
      await actOnInput(0, view => view.select(offset));

      await pressBackspace();
      await pressBackspace();

      expect(device.Alert.current).toBeNull();
    },
  );

  it('keeps a file that another note uses, and says so', async () => {
    const app = await renderWithRecording(body, {'Ferry.md': MARKER});

    await chooseMenuItem('Recording options', 'Remove');
    await app.pressAlertButton('Delete');

    expect(app.files.exists(AUDIO_PATH)).toBe(true);
    expect(app.messageStore.toast.text).toMatch(/“Ferry” still uses it/);
  });

  it('removes a "Missing file" chip without a question', async () => {
    const app = await renderEditorScreen(body);
    expect(screen.getByText('Missing file')).toBeOnTheScreen();

    await chooseMenuItem('Recording options', 'Remove');

    expect(await app.readAutosavedText()).toBe('onetwo');
  });

  it('is undone when the file was kept', async () => {
    const app = await renderWithRecording(body);
    await chooseMenuItem('Recording options', 'Remove');
    await app.pressAlertButton('Keep file');

    await chooseMenuItem('More', 'Undo');

    expect(getInputTexts()).toEqual(['one', 'two']);
  });

  it('cannot be undone when the file was deleted', async () => {
    const app = await renderWithRecording(body);
    await chooseMenuItem('Recording options', 'Remove');
    await app.pressAlertButton('Delete');

    await press('More');

    expect(screen.getByRole('menuitem', {name: 'Undo'})).toBeDisabled();
  });
});

it('moves a chip up past one line', async () => {
  const app = await renderWithRecording(`one\ntwo\n${MARKER}\n`);

  await chooseMenuItem('Recording options', 'Move up');

  expect(getInputTexts()).toEqual(['one', 'two']);
  expect(await app.readAutosavedText()).toBe(`one\n${MARKER}\ntwo\n`);
});

it('renders no input again for a keystroke', async () => {
  await renderWithRecording(`one\n${MARKER}\ntwo`);
  await actOnInput(0, view => view.select());
  const getRenderCounts = () => getNativeViews().map(view => view.renderCount);
  const renderCounts = getRenderCounts();

  await typeText('x');

  expect(getRenderCounts()).toEqual(renderCounts);
});

it('invites writing below a note that has only a recording', async () => {
  await renderWithRecording(MARKER);

  expect(screen.getByText('Start writing')).toBeOnTheScreen();
});
