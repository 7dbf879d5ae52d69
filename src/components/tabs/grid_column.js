import {memo} from 'react';
import {View} from 'react-native';
import {getCellTechnique, isFretted, TECHNIQUES} from '../../formats/tabs/tab';
import {createStyleHook} from '../../theme/theme_context';
import {TEXT_STYLES} from '../../theme/typography';
import {Touchable} from '../controls/touchable';
import {getCellLabel} from './cell_label';
import {FretText} from './fret_text';
import {BarLine} from './tab_staff';

const CHARACTER_WIDTH_EMS = 0.6;
const FRET_PADDING = 2;

/** Shrinks a long cell such as "10~" to fit a narrow column. */
function getFontSize(fret, technique, columnWidth) {
  const characterCount = String(fret ?? 0).length + (technique ? 1 : 0);
  const fittingSize =
    (columnWidth - 2 * FRET_PADDING) / (characterCount * CHARACTER_WIDTH_EMS);
  return Math.min(TEXT_STYLES.fret.fontSize, Math.floor(fittingSize));
}

// Memoized, since an added or removed column changes only the later cells' labels.
const CellContent = memo(function CellContent({
  column,
  stringIndex,
  isSelected,
  isSounding,
  metrics,
}) {
  const styles = useStyles();
  const fret = column.frets[stringIndex];
  // A technique pressed before any fret shows in the selection.
  const technique =
    isSelected && !column.frets.some(isFretted)
      ? TECHNIQUES[column.technique]
      : getCellTechnique(column, stringIndex);
  const fontSize = getFontSize(fret, technique, metrics.columnWidth);
  const textProps = {
    fret,
    technique,
    variant: 'fret',
    style: [styles.fret, {fontSize}],
  };
  if (!isSelected) {
    return (
      <FretText
        {...textProps}
        background={isSounding ? 'accentTint' : 'surface'}
      />
    );
  }
  const size = metrics.stringHeight - 2;
  return (
    <View style={[styles.selection, {minWidth: size, height: size}]}>
      <FretText
        {...textProps}
        color="onAccent"
        techniqueColor="onAccent"
        background={null}
      />
    </View>
  );
});

/** One column of the editor's grid. `selectedStringIndex` is null if it has no selection. */
export const GridColumn = memo(function GridColumn({
  draft,
  column,
  columnIndex,
  selectedStringIndex,
  isSounding,
  metrics,
}) {
  const styles = useStyles();
  return (
    <View style={{width: metrics.columnWidth}}>
      {isSounding && <View testID="playhead" style={styles.playhead} />}
      {column.frets.map((fret, stringIndex) => (
        <Touchable
          key={stringIndex}
          label={getCellLabel(column, {columnIndex, stringIndex})}
          aria-selected={stringIndex === selectedStringIndex}
          style={[styles.cell, {height: metrics.stringHeight}]}
          onPress={() => draft.select({columnIndex, stringIndex})}>
          {(fret !== null || stringIndex === selectedStringIndex) && (
            <CellContent
              column={column}
              stringIndex={stringIndex}
              isSelected={stringIndex === selectedStringIndex}
              isSounding={isSounding}
              metrics={metrics}
            />
          )}
        </Touchable>
      ))}
      {column.barLine && <BarLine stringHeight={metrics.stringHeight} />}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  cell: {alignItems: 'center', justifyContent: 'center'},
  fret: {paddingHorizontal: FRET_PADDING},
  selection: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    backgroundColor: colors.accent,
  },
  playhead: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    left: 1,
    right: 1,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
