import {fireEvent, screen} from '@testing-library/react-native';
import {getNativeViews} from '../../fakes/enriched_text_input';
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

describe('exact text', () => {
  it.each([
    'Kettle on at five\nFrost along the gate\n\n\nNobody is driving',
    '[Chorus] F#m, slide 9\\7, https://example.com/slow_take_2',
    '  G   D  é🎸',
  ])('saves the typed text %j as the same bytes', async text => {
    const {readAutosavedText} = await renderEditorScreen('');

    await actOnInput(0, view => view.select());
    await typeText(text);

    expect(await readAutosavedText()).toBe(text);
  });

  it('shows typed HTML and Markdown as the same text after reopening', async () => {
    const text = '<b>loud</b> & <script>x</script>\n# one *two*\n- three';
    const {openNote} = await renderEditorScreen('');
    await actOnInput(0, view => view.select());
    await typeText(text);

    await press('Back');
    await openNote();

    expect(getInputTexts()).toEqual([text]);
  });

  it('keeps a chord line byte-identical while another line is edited three times', async () => {
    const chordLine =
      '[Chorus] F#m, slide 9\\7, https://example.com/slow_take_2';
    const {readAutosavedText} = await renderEditorScreen(`${chordLine}\nla`);
    await actOnInput(0, view => view.select());

    for (const expectedLine of ['la!', 'la!!', 'la!!!']) {
      await typeText('!');
      expect(await readAutosavedText()).toBe(`${chordLine}\n${expectedLine}`);
    }
  });

  it('saves every space of an edited, indented line as U+0020', async () => {
    const body = 'Dm        Bb\n    Salt on the window';
    const {readAutosavedText} = await renderEditorScreen(body);

    await actOnInput(0, view => view.select());
    await typeText('s');

    expect(await readAutosavedText()).toBe(`${body}s`);
  });

  it('edits the body below a BOM and front matter', async () => {
    const header = '\uFEFF---\ntitle: Song\n# rehearsal copy\ntake: 007\n---\n';
    const {readAutosavedText} = await renderEditorScreen(`${header}# Verse\n`);

    await actOnInput(0, view => view.select());
    await typeText(' 1');

    expect(await readAutosavedText()).toBe(`${header}# Verse 1\n`);
  });

  it('writes nothing when a note is opened, tapped and closed', async () => {
    const {device} = await renderEditorScreen(
      '# __Big__\n\t* a  \n> _q_\n\n\n',
    );
    const writeFile = jest.spyOn(device.fs, 'writeFile');

    await actOnInput(0, view => view.select(3));
    await press('Back');

    expect(writeFile).not.toHaveBeenCalled();
  });
});

describe('styles', () => {
  it('saves overlapping bold and italic so that they reopen unchanged', async () => {
    const {openNote} = await renderEditorScreen('abc');
    await actOnInput(0, view => view.select(0, 2));
    await press('Bold');
    await actOnInput(0, view => view.select(1, 3));
    await press('Italic');
    const {html} = getFocusedView();

    await press('Back');
    await openNote();

    expect(html).toMatch(/<b>a.*<i>b.*<i>c/);
    expect(getNativeViews()[0].html).toBe(html);
  });

  it('marks the toolbar button of the style at the caret', async () => {
    await renderEditorScreen('## Chorus\nline');

    await actOnInput(0, view => view.select(2));

    expect(screen.getByRole('button', {selected: true})).toHaveAccessibleName(
      'Heading 2',
    );
  });

  it('steps through both headings with one button on a narrow screen', async () => {
    const {readAutosavedText} = await renderEditorScreen('Verse');
    fireEvent(screen.getByTestId('format-toolbar'), 'layout', {
      nativeEvent: {layout: {width: 320}},
    });
    await actOnInput(0, view => view.select());

    for (const expectedBody of ['# Verse', '## Verse', 'Verse']) {
      await press('Heading');
      expect(await readAutosavedText()).toBe(expectedBody);
    }
  });

  it('starts a new line for a line style chosen without a caret', async () => {
    const {readAutosavedText} = await renderEditorScreen('Shop');

    await press('Checklist');
    await typeText('milk');

    expect(await readAutosavedText()).toBe('Shop\n- [ ] milk');
  });

  it('removes pasted fonts and colors, and keeps the caret after the paste', async () => {
    const {readAutosavedText} = await renderEditorScreen('()');
    await actOnInput(0, view => view.select(1));

    await actOnInput(0, view =>
      view.paste('<p><span style="color: #f00">red <b>wine</b></span></p>'),
    );

    expect(getFocusedView().html).not.toContain('span');
    expect(getFocusedView().storage.start).toBe(9);
    expect(await readAutosavedText()).toBe('(red **wine**)');
  });
});

describe('checklists', () => {
  it('keeps CRLF line endings when an item is checked', async () => {
    const {readAutosavedText} = await renderEditorScreen(
      '## Bridge\r\n- [ ] find a rhyme\r\n',
    );

    await actOnInput(0, view => view.tapCheckbox(1));

    expect(await readAutosavedText()).toBe(
      '## Bridge\r\n- [x] find a rhyme\r\n',
    );
  });

  it('toggles the tapped one of two equal items, and keeps each bullet', async () => {
    const {readAutosavedText} = await renderEditorScreen(
      '- [ ] strings\n- [ ] strings\n* [X] capo',
    );

    await actOnInput(0, view => view.tapCheckbox(1));
    await actOnInput(0, view => view.tapCheckbox(2));

    expect(await readAutosavedText()).toBe(
      '- [ ] strings\n- [x] strings\n* [ ] capo',
    );
  });

  it('leaves the list on Return in an empty item', async () => {
    const {readAutosavedText} = await renderEditorScreen('- [ ] milk');
    await actOnInput(0, view => view.select());

    await typeText('\n');
    await typeText('\n');
    await typeText('Later');

    expect(await readAutosavedText()).toBe('- [ ] milk\nLater');
  });

  it('clears every checkbox with Uncheck all', async () => {
    const {readAutosavedText} = await renderEditorScreen(
      '- [x] _milk_\n* [X] eggs',
    );

    await chooseMenuItem('More', 'Uncheck all');

    expect(await readAutosavedText()).toBe('- [ ] _milk_\n* [ ] eggs');
    expect(getNativeViews()[0].html).not.toContain('checked');
  });

  it('offers no Uncheck all in a note without a checklist', async () => {
    await renderEditorScreen('verse');

    await press('More');

    expect(screen.queryByText('Uncheck all')).toBeNull();
  });
});

describe('title', () => {
  it('moves the caret to the body on Return', async () => {
    await renderEditorScreen('verse');

    fireEvent(screen.getByLabelText('Title'), 'submitEditing');
    await settleEditor();

    expect(getFocusedView().storage.start).toBe(0);
  });

  it('takes 120 characters, counting an emoji as one', async () => {
    await renderEditorScreen('verse');

    fireEvent.changeText(screen.getByLabelText('Title'), '🎸'.repeat(121));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('🎸'.repeat(120));
  });

  it('renames the file when the field loses the focus', async () => {
    const {files} = await renderEditorScreen('verse');

    fireEvent.changeText(screen.getByLabelText('Title'), 'Low Tide');
    fireEvent(screen.getByLabelText('Title'), 'blur');
    await settleEditor();

    expect(files.listPaths()).toEqual(['low-tide.md']);
    expect(files.exists(NOTE_PATH)).toBe(false);
  });
});

it('copies all text with list marks and URLs', async () => {
  const {device} = await renderEditorScreen(
    '# Shop\n- [x] **milk**\n- [ ] [strings](https://example.com)\n',
  );

  await chooseMenuItem('More', 'Copy all text');

  expect(device.Clipboard.text).toBe(
    'Shop\n☑ milk\n☐ strings (https://example.com)',
  );
});
