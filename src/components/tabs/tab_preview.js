import {memo, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  COLUMNS_PER_BAR,
  findFirstUsedBarStart,
  getCellTechnique,
  trimEmptyBars,
  wrapColumns,
} from '../../formats/tabs/tab';
import {AppText} from '../controls/app_text';
import {FretText} from './fret_text';
import {BarLine, TabStaff} from './tab_staff';
import {useNearbyRows} from './use_nearby_rows';

const LABEL_WIDTH = 22;
const STRING_HEIGHT = 14;
const MIN_COLUMN_WIDTH = 26;
const ROW_GAP = 16;
// One bar, which fits any phone, until the first layout.
const INITIAL_WIDTH = LABEL_WIDTH + COLUMNS_PER_BAR * MIN_COLUMN_WIDTH;

function PreviewColumn({column, width}) {
  return (
    <View style={{width}}>
      {column.frets.map(
        (fret, index) =>
          fret !== null && (
            <View
              key={index}
              style={[styles.cell, {top: index * STRING_HEIGHT}]}>
              <FretText
                variant="previewFret"
                fret={fret}
                technique={getCellTechnique(column, index)}
                style={styles.fret}
              />
            </View>
          ),
      )}
      {column.barLine && <BarLine stringHeight={STRING_HEIGHT} />}
    </View>
  );
}

const PreviewRow = memo(function PreviewRow({
  tuning,
  columns,
  columnWidth,
  top,
}) {
  return (
    <View style={[styles.row, {top}]}>
      <TabStaff
        tuning={tuning}
        labelWidth={LABEL_WIDTH}
        stringHeight={STRING_HEIGHT}>
        {columns.map((column, index) => (
          <PreviewColumn key={index} column={column} width={columnWidth} />
        ))}
      </TabStaff>
    </View>
  );
});

/** Returns the columns of each row, and no rows for a tab without frets. */
function getRows(allColumns, maxRowLength, isExpanded) {
  const columns = trimEmptyBars(allColumns);
  if (isExpanded || columns.length === 0) {
    return wrapColumns(columns, maxRowLength).map(({start, end}) =>
      columns.slice(start, end),
    );
  }
  const start = findFirstUsedBarStart(columns);
  return [columns.slice(start, start + maxRowLength)];
}

/** Draws one row from the first bar with a fret, or all of `tab` if `isExpanded`. */
export const TabPreview = memo(function TabPreview({tab, isExpanded}) {
  const [width, setWidth] = useState(0);
  const staffWidth = Math.max(width, INITIAL_WIDTH) - LABEL_WIDTH;
  const maxRowLength = Math.floor(staffWidth / MIN_COLUMN_WIDTH);
  const rows = useMemo(
    () => getRows(tab.columns, maxRowLength, isExpanded),
    [isExpanded, maxRowLength, tab],
  );
  const rowHeight = tab.tuning.length * STRING_HEIGHT + ROW_GAP;
  const {rowsRef, start, end} = useNearbyRows({
    rowCount: rows.length,
    rowHeight,
  });

  if (rows.length === 0) {
    return (
      <AppText variant="secondary" color="textSecondary">
        Nothing here yet. Tap to write the riff.
      </AppText>
    );
  }
  const columnWidth = staffWidth / Math.max(...rows.map(row => row.length));
  return (
    <View
      ref={rowsRef}
      collapsable={false}
      style={{height: rows.length * rowHeight - ROW_GAP}}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {rows.slice(start, end).map((columns, offset) => (
        <PreviewRow
          key={start + offset}
          tuning={tab.tuning}
          columns={columns}
          columnWidth={columnWidth}
          top={(start + offset) * rowHeight}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {position: 'absolute'},
  cell: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: STRING_HEIGHT,
    alignItems: 'center',
  },
  fret: {paddingHorizontal: 1, lineHeight: STRING_HEIGHT},
});
