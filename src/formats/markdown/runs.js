// A run is a piece of a line in one style: {text, isBold, isItalic, url}.
import {UUID_SOURCE} from '../../utils/ids';

// Whitespace and token markers, on which bold and italic are invisible.
const GAP_PATTERN = new RegExp(`((?:\\s|\\{\\{\\w+:${UUID_SOURCE}\\}\\})+)`);

export function createRun(text, style) {
  return {
    text,
    isBold: style?.isBold ?? false,
    isItalic: style?.isItalic ?? false,
    url: style?.url ?? null,
  };
}

export function isPlainRun(run) {
  return !run.isBold && !run.isItalic && run.url === null;
}

/** Returns the runs that cover the text from offset `start` to `end`. */
export function sliceRuns(runs, start, end = Infinity) {
  const slicedRuns = [];
  let offset = 0;
  for (const run of runs) {
    const text = run.text.slice(
      Math.max(start - offset, 0),
      Math.max(end - offset, 0),
    );
    if (text !== '') {
      slicedRuns.push(createRun(text, run));
    }
    offset += run.text.length;
  }
  return slicedRuns;
}

function mergeRuns(runs) {
  const mergedRuns = [];
  let last = null;
  for (const run of runs) {
    if (
      last?.isBold === run.isBold &&
      last.isItalic === run.isItalic &&
      last.url === run.url
    ) {
      last.text += run.text;
    } else if (run.text !== '') {
      last = createRun(run.text, run);
      mergedRuns.push(last);
    }
  }
  return mergedRuns;
}

/** Returns whether the emphasis of a gap in `run` depends on another run. */
function hasUndecidedGap({text, isBold, isItalic}) {
  return isBold || isItalic
    ? /^[\s{]|[\s}]$/.test(text)
    : /^\s*(?:\{\{|$)/.test(text);
}

/** Splits `run` into its leading gap, its content and its trailing gap. */
function splitEdgeGaps(run) {
  const parts = run.text.split(GAP_PATTERN);
  const leading = parts[0] === '' ? parts[1] : '';
  const hasTrailingGap = parts.at(-1) === '' && leading !== run.text;
  const trailing = hasTrailingGap ? parts.at(-2) : '';
  const contentEnd = run.text.length - trailing.length;
  return [leading, run.text.slice(leading.length, contentEnd), trailing];
}

/**
 * Returns the one canonical form of `runs`. Markdown cannot start or end
 * emphasis at a space, so a gap takes the emphasis that both its neighbors have.
 */
export function normalizeRuns(runs) {
  if (runs.length === 1 && isPlainRun(runs[0])) {
    return runs[0].text === '' ? [] : runs;
  }
  const mergedRuns = mergeRuns(runs);
  if (!mergedRuns.some(hasUndecidedGap)) {
    return mergedRuns;
  }
  const pieces = [];
  let openGaps = [];
  let previous = null;
  for (const run of mergedRuns) {
    const [leading, content, trailing] = splitEdgeGaps(run);
    const leadingGap = createRun(leading, {url: run.url});
    const trailingGap = createRun(trailing, {url: run.url});
    pieces.push(leadingGap, createRun(content, run), trailingGap);
    openGaps.push(leadingGap);
    if (content !== '') {
      for (const gap of openGaps) {
        gap.isBold = run.isBold && previous?.isBold === true;
        gap.isItalic = run.isItalic && previous?.isItalic === true;
      }
      openGaps = [trailingGap];
      previous = run;
    }
  }
  return mergeRuns(pieces);
}
