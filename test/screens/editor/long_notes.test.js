import {fireEvent, screen} from '@testing-library/react-native';
import {getNativeViews} from '../../fakes/enriched_text_input';
import {
  actOnInput,
  chooseMenuItem,
  getInputTexts,
  press,
  pressBackspace,
  settleEditor,
  typeText,
} from '../../support/editor_actions';
import {MARKER} from '../../support/line_arbitraries';
import {renderEditorScreen} from '../../support/render_editor_screen';

// Each is long enough to be a part of its own.
const [FIRST, SECOND, THIRD] = ['a', 'b', 'c'].map(letter =>
  letter.repeat(3000),
);
const BODY = [FIRST, SECOND, THIRD].join('\n');

/** Renders BODY with every part laid out near the screen, and so mounted. */
async function renderAllParts() {
  const app = await renderEditorScreen(BODY);
  for (const section of screen.getAllByTestId('distant-section')) {
    fireEvent(section, 'layout', {nativeEvent: {layout: {y: 0, height: 100}}});
  }
  await settleEditor();
  return app;
}

describe('a note divided among inputs', () => {
  it('saves typing on both sides of a break', async () => {
    const {readAutosavedText} = await renderAllParts();

    await actOnInput(0, view => view.select());
    await typeText('1');
    await actOnInput(1, view => view.select(0));
    await typeText('2');

    expect(await readAutosavedText()).toBe(`${FIRST}1\n2${SECOND}\n${THIRD}`);
  });

  it('joins two lines on Backspace below a break, with the caret between them', async () => {
    const {readAutosavedText} = await renderAllParts();
    await actOnInput(1, view => view.select(0));

    await pressBackspace();
    await typeText('-');

    expect(await readAutosavedText()).toBe(`${FIRST}-${SECOND}\n${THIRD}`);
  });

  it('restores the break when the join is undone', async () => {
    await renderAllParts();
    await actOnInput(1, view => view.select(0));
    await pressBackspace();

    await chooseMenuItem('More', 'Undo');

    expect(getInputTexts()).toEqual([FIRST, SECOND, THIRD]);
  });

  it('saves the blank lines typed above a break', async () => {
    const {readAutosavedText} = await renderAllParts();
    await actOnInput(0, view => view.select());

    await typeText('\n\n');
    await press('Back');

    expect(await readAutosavedText()).toBe(BODY.replace('\n', '\n\n\n'));
  });

  it('types at the end of a part that was not mounted', async () => {
    const {readAutosavedText} = await renderEditorScreen(BODY);

    await press('Continue writing');
    await typeText('!');

    expect(await readAutosavedText()).toBe(`${BODY}!`);
  });
});

describe('a note with many tokens', () => {
  const body = `line\n${MARKER}\n`.repeat(50);

  it('mounts only its first inputs and chips', async () => {
    await renderEditorScreen(body);

    expect(getNativeViews()).toHaveLength(3);
    expect(screen.getAllByText('Missing file')).toHaveLength(3);
  });

  it('mounts a section when it scrolls near', async () => {
    await renderEditorScreen(body);
    const [section] = screen.getAllByTestId('distant-section');
    fireEvent(section, 'layout', {
      nativeEvent: {layout: {y: 5000, height: 100}},
    });

    fireEvent(section, 'scroll', {nativeEvent: {contentOffset: {y: 5050}}});
    await settleEditor();

    expect(getNativeViews()).toHaveLength(4);
  });
});
