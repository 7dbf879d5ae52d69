import {COLUMNS_PER_BAR} from '../../formats/tabs/tab';

const LABEL_WIDTH = 34;
const RIGHT_MARGIN = 14;
const ROW_PADDING = 5;
const MIN_STRING_HEIGHT = 24;
const MAX_STRING_HEIGHT = 32;

/** Sizes the cells so that one row fits a viewport of `width` by `height`. */
export function getGridMetrics({width, height, stringCount}) {
  const fittingHeight = Math.floor((height - 2 * ROW_PADDING) / stringCount);
  const stringHeight = Math.max(
    MIN_STRING_HEIGHT,
    Math.min(MAX_STRING_HEIGHT, fittingHeight),
  );
  return {
    viewportHeight: height,
    labelWidth: LABEL_WIDTH,
    columnWidth: (width - LABEL_WIDTH - RIGHT_MARGIN) / COLUMNS_PER_BAR,
    stringHeight,
    rowPadding: ROW_PADDING,
    rowHeight: stringCount * stringHeight + 2 * ROW_PADDING,
  };
}

/**
 * Returns the scroll offset nearest to `offset` that shows the row, or only the
 * string at `stringIndex` if the row is taller than the viewport.
 */
export function getRevealOffset({metrics, offset, rowIndex, stringIndex}) {
  const {rowHeight, rowPadding, stringHeight, viewportHeight} = metrics;
  const isRowFitting = rowHeight <= viewportHeight;
  const top =
    rowIndex * rowHeight + (isRowFitting ? 0 : stringIndex * stringHeight);
  const bottom =
    top + (isRowFitting ? rowHeight : stringHeight + 2 * rowPadding);
  return Math.min(top, Math.max(offset, bottom - viewportHeight));
}
