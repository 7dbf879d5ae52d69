import {fireEvent, screen} from '@testing-library/react-native';
import {getNativeViews} from '../../fakes/enriched_text_input';
import {advanceTime} from '../../support/advance_time';
import {actOnInput, press} from '../../support/editor_actions';
import {renderEditorScreen} from '../../support/render_editor_screen';

const SHEET_ANIMATION_MS = 1000;

async function submitSheet(buttonLabel) {
  await press(buttonLabel);
  await advanceTime(SHEET_ANIMATION_MS);
}

async function openLinkSheet(body, start, end) {
  const app = await renderEditorScreen(body);
  await actOnInput(0, view => view.select(start, end));
  await press('Link');
  return app;
}

describe('the link sheet', () => {
  const linkBody = 'see [the **tab**](https://a.example) now';

  it('links the selected text', async () => {
    const {readAutosavedText} = await openLinkSheet('see the tab', 4, 7);
    expect(screen.getByLabelText('Display text')).toHaveDisplayValue('the');

    fireEvent.changeText(screen.getByLabelText('URL'), ' https://a.example ');
    await submitSheet('Insert');

    expect(await readAutosavedText()).toBe('see [the](https://a.example) tab');
  });

  it('uses the URL as the text when that is left empty', async () => {
    const {readAutosavedText} = await openLinkSheet('', 0);

    fireEvent.changeText(screen.getByLabelText('URL'), 'http://a.example');
    await submitSheet('Insert');

    expect(await readAutosavedText()).toBe(
      '[http://a.example](http://a.example)',
    );
  });

  it('shows an error and inserts nothing for a URL that is not http or https', async () => {
    const {readAutosavedText} = await openLinkSheet('see', 3);

    fireEvent.changeText(screen.getByLabelText('URL'), 'ftp://a.example');
    await submitSheet('Insert');

    expect(screen.getByText(/starts with http:\/\/ or/)).toBeOnTheScreen();
    expect(await readAutosavedText()).toBe('see');
  });

  it('changes the URL of the link at the caret, and keeps its styles', async () => {
    const {readAutosavedText} = await openLinkSheet(linkBody, 5);

    fireEvent.changeText(screen.getByLabelText('URL'), 'https://b.example');
    await submitSheet('Save');

    expect(await readAutosavedText()).toBe(linkBody.replace('//a', '//b'));
  });

  it('removes the link at the caret', async () => {
    const {readAutosavedText} = await openLinkSheet(linkBody, 5);

    await submitSheet('Remove link');

    expect(await readAutosavedText()).toBe('see the **tab** now');
  });

  it('opens the link at the caret', async () => {
    const {device} = await openLinkSheet(linkBody, 5);

    await press('Open link');

    expect(device.Linking.openedUrls).toEqual(['https://a.example']);
  });
});

describe('read mode', () => {
  it('opens links and bare URLs', async () => {
    const {device} = await renderEditorScreen(
      '[tab](https://a.example), https://b.example/take_2.',
    );
    await press('Read mode');

    screen.getAllByRole('link').forEach(link => fireEvent.press(link));

    expect(device.Linking.openedUrls).toEqual([
      'https://a.example',
      'https://b.example/take_2',
    ]);
  });

  it('opens the link of a checklist item through an accessibility action', async () => {
    const {device} = await renderEditorScreen(
      '- [ ] [capo](https://a.example)',
    );
    await press('Read mode');
    const item = screen.getByRole('checkbox');
    const [{name: actionName}] = item.props.accessibilityActions;

    fireEvent(item, 'accessibilityAction', {nativeEvent: {actionName}});

    expect(device.Linking.openedUrls).toEqual(['https://a.example']);
  });

  it('opens nothing for a javascript: link', async () => {
    const {device} = await renderEditorScreen('[x](javascript:alert(1))');
    await press('Read mode');

    fireEvent.press(screen.getByText('[x](javascript:alert(1))'));

    expect(device.Linking.openedUrls).toEqual([]);
  });

  it('toggles a checkbox without an input that could raise the keyboard', async () => {
    const {readAutosavedText} = await renderEditorScreen(
      '- [ ] milk\n- [ ] eggs\n',
    );
    await press('Read mode');

    await press('eggs', 'checkbox');

    expect(getNativeViews()).toEqual([]);
    expect(await readAutosavedText()).toBe('- [ ] milk\n- [x] eggs\n');
  });

  it('shows a toggled checkbox in the input afterwards', async () => {
    await renderEditorScreen('- [ ] milk');
    await press('Read mode');
    await press('milk', 'checkbox');

    await press('Read mode');

    expect(getNativeViews()[0].html).toContain('<li checked>milk');
  });
});
