import {createEmptyTab} from '../../src/formats/tabs/tab';
import {serializeTabJson} from '../../src/formats/tabs/tab_json';
import {STANDARD_TUNING} from '../../src/formats/tabs/tunings';
import {TAB_ID} from './sample_ids';

/** `fretsByString` is keyed by string number; string 1 is the highest. */
export function buildColumn(fretsByString = {}, overrides = {}) {
  const frets = STANDARD_TUNING.map(
    (_, index) => fretsByString[index + 1] ?? null,
  );
  return {frets, technique: null, barLine: false, ...overrides};
}

/** Returns a new tab in standard tuning, named "Intro riff". */
export function buildTab(overrides = {}) {
  return {...createEmptyTab(STANDARD_TUNING), name: 'Intro riff', ...overrides};
}

export function buildTabText(overrides = {}) {
  return serializeTabJson(buildTab({id: TAB_ID, ...overrides}));
}

/** Returns bars of eight columns, each column with a fret on string 3. */
export function buildColumns(count) {
  return Array.from({length: count}, (_, index) =>
    buildColumn({3: index % 10}, {barLine: index % 8 === 7}),
  );
}
