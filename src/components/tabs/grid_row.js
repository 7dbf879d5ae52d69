import {compareShallow, computed} from 'mobx';
import {observer} from 'mobx-react';
import {useMemo} from 'react';
import {View} from 'react-native';
import {getStringLabels} from '../../formats/tunings';
import {GridColumn} from './grid_column';
import {TabStaff} from './tab_staff';

/** Derives the parts of the state inside one row, so other rows do not redraw. */
function deriveRowState({draft, player, start, end}) {
  const isInRow = index => index !== null && index >= start && index < end;
  return {
    tuning: computed(() => draft.fields.tuning),
    columns: computed(() => draft.columns.slice(start, end), {
      equals: compareShallow,
    }),
    selection: computed(() =>
      isInRow(draft.selection.columnIndex) ? draft.selection : null,
    ),
    playheadIndex: computed(() =>
      isInRow(player.playheadIndex) ? player.playheadIndex : null,
    ),
  };
}

/** The columns of `draft` from `start` up to `end`, as one row of the grid. */
export const GridRow = observer(function GridRow({
  draft,
  player,
  start,
  end,
  metrics,
}) {
  const state = useMemo(
    () => deriveRowState({draft, player, start, end}),
    [draft, player, start, end],
  );
  const selection = state.selection.get();
  const playheadIndex = state.playheadIndex.get();
  return (
    <View style={{height: metrics.rowHeight, paddingTop: metrics.rowPadding}}>
      <TabStaff
        labels={getStringLabels(state.tuning.get())}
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
