import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {getCellTechnique, trimEmptyBars, wrapColumns} from '../../formats/tab';
import {getStringLabels} from '../../formats/tunings';
import {AppText} from '../controls/app_text';
import {FretText} from './fret_text';
import {BarLine, TabStaff} from './tab_staff';

const LABEL_WIDTH = 22;
const STRING_HEIGHT = 14;
const MIN_COLUMN_WIDTH = 26;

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

/** Draws the first columns of `tab` that fit, or all of them if `isExpanded`. */
export const TabPreview = memo(function TabPreview({tab, isExpanded}) {
  const [width, setWidth] = useState(0);
  const columns = trimEmptyBars(tab.columns);
  if (columns.length === 0) {
    return (
      <AppText variant="secondary" color="textSecondary">
        Nothing here yet. Tap to write the riff.
      </AppText>
    );
  }

  const staffWidth = Math.max(width - LABEL_WIDTH, MIN_COLUMN_WIDTH);
  const columnsPerRow = Math.floor(staffWidth / MIN_COLUMN_WIDTH);
  const rows =
    isExpanded && width > 0
      ? wrapColumns(columns, columnsPerRow)
      : [{start: 0, end: Math.min(columnsPerRow, columns.length)}];
  const widestRowLength = Math.max(...rows.map(({start, end}) => end - start));
  const labels = getStringLabels(tab.tuning);
  return (
    <View
      style={styles.rows}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {rows.map(({start, end}) => (
        <TabStaff
          key={start}
          labels={labels}
          labelWidth={LABEL_WIDTH}
          stringHeight={STRING_HEIGHT}>
          {columns.slice(start, end).map((column, index) => (
            <PreviewColumn
              key={index}
              column={column}
              width={staffWidth / widestRowLength}
            />
          ))}
        </TabStaff>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  rows: {gap: 16},
  cell: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: STRING_HEIGHT,
    alignItems: 'center',
  },
  fret: {paddingHorizontal: 1, lineHeight: STRING_HEIGHT},
});
