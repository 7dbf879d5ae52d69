import {act, fireEvent, screen} from '@testing-library/react-native';
import {spy} from 'mobx';
import {advanceTime} from '../../support/render_app';
import {
  pressLabel,
  renderTabChip,
  renderTabEditor,
} from '../../support/render_tab_editor';
import {TAB_PATH} from '../../support/sample_ids';
import {
  buildColumn,
  buildColumns,
  buildTab,
  buildTabText,
} from '../../support/tab_fixtures';

const SHORT_TAB_TEXT = buildTabText({columns: [buildColumn(), buildColumn()]});
const HIGH_CHORD_TAB_TEXT = buildTabText({
  columns: [buildColumn({1: 5, 2: 5, 3: 7})],
});
const SHEET_CLOSE_MS = 1000;

async function pickBassTuning() {
  await pressLabel(/^Tuning/);
  await pressLabel(/^Bass/);
  await advanceTime(SHEET_CLOSE_MS);
}

async function readSavedTab(files) {
  await advanceTime(1000);
  return JSON.parse(files.readText(TAB_PATH));
}

describe('the tab editor', () => {
  it('labels a cell with its string, column, fret and technique', async () => {
    await renderTabEditor(SHORT_TAB_TEXT);

    for (const label of [
      /^String 6, column 2/,
      'Digit 1',
      'Digit 2',
      'Hammer-on',
    ]) {
      await pressLabel(label);
    }

    expect(
      screen.getByLabelText('String 6, column 2, fret 12, hammer-on'),
    ).toBeSelected();
  });

  it('shows an inline error for a tempo of 301 and keeps the old tempo', async () => {
    const {files} = await renderTabEditor(SHORT_TAB_TEXT);

    for (const text of ['3', '30', '301']) {
      fireEvent.changeText(screen.getByLabelText(/^Tempo/), text);
    }

    expect(screen.getByText('Tempo goes from 20 to 300 bpm.')).toBeVisible();
    expect((await readSavedTab(files)).tempoBpm).toBe(100);
  });

  it('shows the error for a low tempo only once the field is left', async () => {
    await renderTabEditor(SHORT_TAB_TEXT);

    fireEvent.changeText(screen.getByLabelText(/^Tempo/), '12');
    expect(screen.queryByText(/^Tempo goes/)).toBeNull();
    fireEvent(screen.getByLabelText(/^Tempo/), 'blur');

    expect(screen.getByText(/^Tempo goes/)).toBeVisible();
  });

  it('saves the capo chosen from its menu', async () => {
    const {files} = await renderTabEditor(SHORT_TAB_TEXT);

    await pressLabel('No capo');
    fireEvent.press(screen.getByText('Capo 2'));

    expect((await readSavedTab(files)).capo).toBe(2);
  });

  it('asks before a tuning with fewer strings drops frets', async () => {
    const {device, files} = await renderTabEditor(HIGH_CHORD_TAB_TEXT);

    await pickBassTuning();
    expect(device.Alert.current.message).toMatch(/removes 2 frets/);
    await act(async () => device.Alert.pressButton('Change tuning'));

    expect((await readSavedTab(files)).columns[0].frets).toEqual([
      7,
      null,
      null,
      null,
    ]);
  });

  it('keeps the tab when that question is cancelled', async () => {
    const {device, files} = await renderTabEditor(HIGH_CHORD_TAB_TEXT);

    await pickBassTuning();
    await act(async () => device.Alert.pressButton('Cancel'));

    expect(await readSavedTab(files)).toEqual(JSON.parse(HIGH_CHORD_TAB_TEXT));
  });

  it('saves a custom tuning', async () => {
    const {files} = await renderTabEditor(SHORT_TAB_TEXT);

    for (const label of [
      /^Tuning/,
      /^Custom/,
      /^Lower string 1/,
      'Add low string',
      'Save',
    ]) {
      await pressLabel(label);
    }
    await advanceTime(SHEET_CLOSE_MS);

    expect((await readSavedTab(files)).tuning.join(' ')).toBe(
      'Eb4 B3 G3 D3 A2 E2 B1',
    );
  });

  it('stops playback on Done', async () => {
    const {audioEngine} = await renderTabEditor(
      buildTabText({columns: buildColumns(2)}),
    );
    await pressLabel('Play tab');
    expect(screen.getByTestId('playhead')).toBeVisible();

    await pressLabel('Done');

    expect(audioEngine.isHeld).toBe(false);
  });

  it('says when its file was damaged from outside', async () => {
    const {files, noteStore} = await renderTabEditor(SHORT_TAB_TEXT);

    files.write(TAB_PATH, '{');
    await act(() => noteStore.rescan());

    expect(
      screen.getByText(/isn’t valid JSON.*saved as a new tab/),
    ).toBeVisible();
  });

  it('names the cause instead of opening a damaged file', async () => {
    await renderTabChip(buildTabText({tempoBpm: 0}), 'TabEditor');

    expect(screen.getByText(/"tempoBpm" is 0/)).toBeVisible();
  });

  it('redraws one row for a key press in 2,000 columns', async () => {
    await renderTabEditor(buildTabText({columns: buildColumns(2000)}));
    await pressLabel('Digit 3');
    const reactionNames = [];
    const stopSpying = spy(
      event => event.type === 'reaction' && reactionNames.push(event.name),
    );

    await pressLabel('Digit 4');
    stopSpying();

    expect(reactionNames.filter(name => name.startsWith('observer'))).toEqual([
      'observerGridRow',
    ]);
    expect(screen.getAllByLabelText(/^String 1,/).length).toBeLessThan(100);
  });
});

describe('the tab chip', () => {
  it('invites the user to write an empty tab', async () => {
    await renderTabChip(buildTabText());

    expect(
      screen.getByText(/Tap to write the riff/, {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('starts its preview at the first bar with a fret', async () => {
    const columns = [...buildTab().columns, buildColumn({1: 17})];

    await renderTabChip(buildTabText({columns}));

    expect(
      screen.getByText('17', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('shows an edit after Done', async () => {
    await renderTabEditor(SHORT_TAB_TEXT);

    for (const label of ['Digit 1', 'Digit 7', 'Done']) {
      await pressLabel(label);
    }

    expect(
      screen.getByText('17', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Missing file', null],
    [/newer version of Riffleaf/, buildTabText({version: 2})],
  ])('shows %s in place of the preview', async (expected, tabText) => {
    await renderTabChip(tabText);

    expect(screen.getByText(expected)).toBeVisible();
  });
});
