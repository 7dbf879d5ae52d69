import {
  createEmptyBar,
  getCellTechnique,
  getTabDisplayName,
  trimEmptyBars,
  wrapColumns,
} from './tab';
import {formatTuning, getStringLabels} from './tunings';

const DEFAULT_MAX_LINE_LENGTH = 80;

// A dash follows a bend or vibrato, since "7b9" would read as a bend to fret 9.
function formatCell(column, stringIndex) {
  const technique = getCellTechnique(column, stringIndex);
  return [
    column.frets[stringIndex] ?? '-',
    technique?.symbol ?? '',
    technique?.isConnecting ? '' : '-',
  ].join('');
}

/** Returns {cells, barLine}, with one equally wide cell per string. */
function layOutColumn(column) {
  const cells = column.frets.map((_, index) => formatCell(column, index));
  const width = Math.max(...cells.map(cell => cell.length));
  return {
    cells: cells.map(cell => cell.padEnd(width, '-')),
    barLine: column.barLine,
  };
}

function getColumnWidth({cells, barLine}) {
  return cells[0].length + (barLine ? '|-'.length : 0);
}

function formatBlock(columns, labels) {
  const lines = labels.map((label, stringIndex) => {
    const cells = columns.map(({cells: columnCells, barLine}, index) =>
      barLine && index < columns.length - 1
        ? `${columnCells[stringIndex]}|-`
        : columnCells[stringIndex],
    );
    return `${label}|-${cells.join('')}|`;
  });
  return lines.join('\n');
}

function formatHeader(tab) {
  const details = [
    `Tuning: ${formatTuning(tab.tuning)}`,
    tab.capo > 0 && `Capo ${tab.capo}`,
    `${tab.tempoBpm} bpm`,
  ];
  return `${getTabDisplayName(tab)}\n${details.filter(Boolean).join(' | ')}`;
}

/** Returns `tab` as monospaced text, without its trailing empty bars. */
export function formatAsciiTab(
  tab,
  {maxLineLength = DEFAULT_MAX_LINE_LENGTH} = {},
) {
  const names = getStringLabels(tab.tuning);
  const labelWidth = Math.max(...names.map(name => name.length));
  const labels = names.map(name => name.padEnd(labelWidth));
  const usedColumns = trimEmptyBars(tab.columns);
  const columns = (
    usedColumns.length > 0 ? usedColumns : createEmptyBar(labels.length)
  ).map(layOutColumn);
  const maxWidth = maxLineLength - labelWidth - '|-|'.length;
  const blocks = wrapColumns(columns, maxWidth, getColumnWidth).map(
    ({start, end}) => formatBlock(columns.slice(start, end), labels),
  );
  return `${[formatHeader(tab), ...blocks].join('\n\n')}\n`;
}
