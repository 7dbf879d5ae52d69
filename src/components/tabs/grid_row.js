import {compareShallow, computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {View} from 'react-native';
import {GridColumn} from './grid_column';
import {TabStaff} from './tab_staff';

/** Derives the parts of the state inside one row, so other rows do not redraw. */
function deriveRowState({draft, player, rowIndex}) {
  // A row that an edit removed is evaluated once more before it unmounts.
  const getRow = () => draft.columns.rows[rowIndex];
  const isInRow = columnIndex =>
    columnIndex !== null &&
    draft.columns.findRowIndex(columnIndex) === rowIndex;
  return {
    tuning: computed(() => draft.fields.tuning),
    start: computed(() => getRow()?.start),
    columns: computed(() => getRow()?.columns ?? [], {equals: compareShallow}),
    selection: computed(() =>
      isInRow(draft.selection.columnIndex) ? draft.selection : null,
    ),
    playheadIndex: computed(() =>
      isInRow(player.playheadIndex) ? player.playheadIndex : null,
    ),
  };
}

/** One row of the editor's grid. */
export const GridRow = observer(function GridRow({
  draft,
  player,
  rowIndex,
  metrics,
}) {
  const state = useMemo(
    () => deriveRowState({draft, player, rowIndex}),
    [draft, player, rowIndex],
  );
  const start = state.start.get();
  const selection = state.selection.get();
  const playheadIndex = state.playheadIndex.get();
  return (
    <View style={{height: metrics.rowHeight, paddingTop: metrics.rowPadding}}>
      <TabStaff
        tuning={state.tuning.get()}
        labelWidth={metrics.labelWidth}
        stringHeight={metrics.stringHeight}>
        {state.columns.get().map((column, offset) => (
          <GridColumn
            key={offset}
            draft={draft}
            column={column}
            columnIndex={start + offset}
            selectedStringIndex={
              selection?.columnIndex === start + offset
                ? selection.stringIndex
                : null
            }
            isSounding={playheadIndex === start + offset}
            metrics={metrics}
          />
        ))}
      </TabStaff>
    </View>
  );
});
