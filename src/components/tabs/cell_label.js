import {getCellTechnique, MUTED_FRET} from '../../formats/tabs/tab';

function describeFret(fret) {
  if (fret === null) {
    return 'empty';
  }
  return fret === MUTED_FRET ? 'muted' : `fret ${fret}`;
}

/** Returns what a screen reader says for one cell of `column`. */
export function getCellLabel(column, {columnIndex, stringIndex}) {
  return [
    `String ${stringIndex + 1}`,
    `column ${columnIndex + 1}`,
    describeFret(column.frets[stringIndex]),
    getCellTechnique(column, stringIndex)?.label.toLowerCase(),
    column.barLine && 'end of bar',
  ]
    .filter(Boolean)
    .join(', ');
}
