import fc from 'fast-check';
import {
  parseTabJson,
  serializeTabJson,
} from '../../../src/formats/tabs/tab_json';
import {MessageStore} from '../../../src/stores/MessageStore';
import {TabDraft} from '../../../src/stores/models/TabDraft';
import {TabEditor} from '../../../src/stores/tabs/TabEditor';
import {
  PROPERTY_OPTIONS,
  tabArbitrary,
  techniqueArbitrary,
  tuningArbitrary,
} from '../../support/tab_arbitraries';
import {buildColumn, buildColumns, buildTab} from '../../support/tab_fixtures';

function createEditor(overrides) {
  const draft = new TabDraft(buildTab(overrides), () => {});
  const messageStore = new MessageStore();
  const editor = new TabEditor({draft, messageStore, onFretEntered() {}});
  const enterDigits = (...digits) =>
    digits.forEach(digit => editor.enterDigit(digit));
  const selectColumn = columnIndex =>
    draft.select({columnIndex, stringIndex: 2});
  return {draft, editor, messageStore, enterDigits, selectColumn};
}

function getRowLengths(draft) {
  return draft.columns.rows.map(row => row.columns.length);
}

describe('fret entry', () => {
  it.each([
    [[1], 1],
    [[1, 2], 12],
    [[2, 4], 24],
    [[3, 5], 5],
    [[0, 7], 7],
    [[1, 2, 3], 3],
  ])('turns the digits %j into fret %i', (digits, expected) => {
    const {editor, enterDigits} = createEditor();

    enterDigits(...digits);

    expect(editor.getSelectedFret()).toBe(expected);
  });

  it('rejects 25 and restores the previous fret', () => {
    const {editor, messageStore, enterDigits} = createEditor();

    enterDigits(3, 2, 5);

    expect(editor.getSelectedFret()).toBe(3);
    expect(messageStore.toast.text).toBe('Frets go from 0 to 24.');
  });

  it('keeps the redo history through a rejected fret', () => {
    const {draft, editor, enterDigits} = createEditor();
    enterDigits(7);
    draft.undo();

    enterDigits(2, 5);
    draft.redo();

    expect(editor.getSelectedFret()).toBe(7);
  });

  it.each([
    ['1.5 s', () => jest.advanceTimersByTime(1500)],
    ['a tap on the same cell', ({draft}) => draft.select(draft.selection)],
    ['a technique', ({editor}) => editor.toggleTechnique('h')],
  ])('starts a new fret after %s', (_, interrupt) => {
    const context = createEditor();

    context.enterDigits(1);
    interrupt(context);
    context.enterDigits(2);

    expect(context.editor.getSelectedFret()).toBe(2);
  });

  it('undoes a two-digit fret in one step', () => {
    const {draft, editor, enterDigits} = createEditor();
    enterDigits(5, 1, 2);

    draft.undo();

    expect(editor.getSelectedFret()).toBe(5);
  });

  it('toggles a technique off with its own key', () => {
    const {draft, editor} = createEditor({
      columns: [buildColumn({1: 5}, {technique: 'bend'})],
    });

    editor.toggleTechnique('bend');

    expect(draft.selectedColumn.technique).toBeNull();
  });

  it('clears the technique with the last fret of its column', () => {
    const {draft, editor} = createEditor({
      columns: [buildColumn({1: 5}, {technique: 'bend'})],
    });

    editor.clearCell();

    expect(draft.selectedColumn).toEqual(buildColumn());
  });

  it('moves back a column when Clear is pressed on an empty cell', () => {
    const {draft, editor, selectColumn} = createEditor();
    selectColumn(3);

    editor.clearCell();

    expect(draft.selection.columnIndex).toBe(2);
  });
});

describe('columns and bars', () => {
  it('appends a bar when Next column passes the end', () => {
    const {draft, editor, selectColumn} = createEditor({
      columns: buildColumns(8),
    });
    selectColumn(7);

    editor.selectNextColumn();

    expect(getRowLengths(draft)).toEqual([8, 8]);
    expect(draft.selection).toEqual({columnIndex: 8, stringIndex: 2});
  });

  it('inserts an empty column at the selection', () => {
    const {draft, editor, selectColumn} = createEditor({
      columns: buildColumns(2),
    });
    selectColumn(1);

    editor.addColumn();

    expect(draft.columns.slice().map(column => column.frets[2])).toEqual([
      0,
      null,
      1,
    ]);
  });

  it('keeps the bar line of a removed column', () => {
    const {draft, editor, selectColumn} = createEditor({
      columns: buildColumns(16),
    });
    selectColumn(7);

    editor.removeColumn();

    expect(getRowLengths(draft)).toEqual([7, 8]);
  });

  it('does not remove the only column', () => {
    const {draft, editor} = createEditor({columns: buildColumns(1)});

    editor.removeColumn();

    expect(draft.columns).toHaveLength(1);
  });

  it('copies the selected bar after itself and selects the copy', () => {
    const columns = buildColumns(16);
    const {draft, editor, selectColumn} = createEditor({columns});
    selectColumn(2);

    editor.copyBar();

    expect(draft.toTab().columns).toEqual([...columns.slice(0, 8), ...columns]);
    expect(draft.selection.columnIndex).toBe(10);
  });

  it.each(['addColumn', 'copyBar', 'selectNextColumn'])(
    'refuses %s at 2,000 columns',
    command => {
      const {draft, editor, messageStore, selectColumn} = createEditor({
        columns: buildColumns(2000),
      });
      selectColumn(1999);

      editor[command]();

      expect(draft.columns).toHaveLength(2000);
      expect(messageStore.toast.text).toBe(
        'A tab can hold up to 2,000 columns.',
      );
    },
  );
});

describe('name and tempo', () => {
  it('undoes a typed name in one step', () => {
    const {draft, editor} = createEditor({name: ''});
    ['R', 'Ri', 'Riff'].forEach(name => editor.setName(name));

    draft.undo();

    expect(draft.fields.name).toBe('');
  });

  it.each([
    ['20', 20],
    ['300', 300],
    ['19', 92],
    ['301', 92],
    ['90.5', 92],
    ['fast', 92],
  ])('leaves the tempo typed as "%s" at %i', (text, expected) => {
    const {draft, editor} = createEditor({tempoBpm: 92});

    [...text].forEach((_, index) =>
      editor.enterTempo(text.slice(0, index + 1)),
    );

    expect(draft.fields.tempoBpm).toBe(expected);
  });
});

describe('any sequence of commands', () => {
  const commandArbitrary = fc.oneof(
    fc.tuple(fc.constantFrom('enterDigit', 'setCapo'), fc.nat(9)),
    fc.tuple(fc.constant('enterDigit'), fc.constantFrom(1, 2)),
    fc.tuple(fc.constant('toggleTechnique'), techniqueArbitrary),
    fc.tuple(fc.constant('setTuning'), tuningArbitrary),
    fc.tuple(fc.constant('setName'), fc.string()),
    fc.tuple(fc.constant('enterTempo'), fc.nat(400).map(String)),
    fc.tuple(
      fc.constant('select'),
      fc.record({columnIndex: fc.nat(70), stringIndex: fc.nat(7)}),
    ),
    fc.tuple(fc.constantFrom('undo', 'redo')),
    fc.tuple(fc.constantFrom('addColumn', 'removeColumn', 'copyBar')),
    fc.tuple(
      fc.constantFrom(
        'toggleMute',
        'clearCell',
        'toggleBarLine',
        'selectNextColumn',
      ),
    ),
  );

  function assertAfterCommands(assertDraft) {
    const commandsArbitrary = fc.array(commandArbitrary, {
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(tabArbitrary, commandsArbitrary, (tab, commands) => {
        const {draft, editor} = createEditor(tab);
        for (const [name, argument] of commands) {
          (name in editor ? editor : draft)[name](argument);
        }
        assertDraft(draft, tab);
      }),
      PROPERTY_OPTIONS,
    );
  }

  it('is reverted by undoing everything', () => {
    assertAfterCommands((draft, initialTab) => {
      draft.undoStack.slice().forEach(() => draft.undo());

      expect(draft.toTab()).toEqual(initialTab);
    });
  });

  it('is restored by redoing what was undone', () => {
    assertAfterCommands(draft => {
      const editedTab = draft.toTab();
      const changes = draft.undoStack.slice();

      changes.forEach(() => draft.undo());
      changes.forEach(() => draft.redo());

      expect(draft.toTab()).toEqual(editedTab);
    });
  });

  it('leaves a tab that can be saved and loaded', () => {
    assertAfterCommands(draft => {
      expect(parseTabJson(serializeTabJson(draft.toTab()))).toEqual({
        version: 1,
        ...draft.toTab(),
      });
    });
  });
});
