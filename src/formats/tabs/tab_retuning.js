import {replaceFrets} from './tab';
import {MIN_STRING_COUNT, toMidiNote} from './tunings';

const MAX_BASS_STRING_COUNT = 5;
const HIGHEST_BASS_MIDI_NOTE = toMidiNote('C3');
// A bass lacks the guitar's high E and B strings.
const MAX_BASS_OFFSET = 2;

function isBass(tuning) {
  return (
    tuning.length <= MAX_BASS_STRING_COUNT &&
    toMidiNote(tuning[0]) <= HIGHEST_BASS_MIDI_NOTE
  );
}

/** Returns the index in `oldTuning` of the first string of `newTuning`. */
function getStringOffset(oldTuning, newTuning) {
  if (
    oldTuning.length === newTuning.length ||
    isBass(oldTuning) === isBass(newTuning)
  ) {
    return 0;
  }
  const guitar = isBass(newTuning) ? oldTuning : newTuning;
  const offset = Math.min(guitar.length - MIN_STRING_COUNT, MAX_BASS_OFFSET);
  return isBass(newTuning) ? offset : -offset;
}

/**
 * Fits `columns` to the strings of `newTuning`. Strings are added and removed
 * at the low end, except that a bass takes the guitar's G, D, A and E strings.
 */
export function retuneColumns(columns, oldTuning, newTuning) {
  const offset = getStringOffset(oldTuning, newTuning);
  return columns.map(column =>
    replaceFrets(
      column,
      newTuning.map((_, index) => column.frets[index + offset] ?? null),
    ),
  );
}

function countFrets(columns) {
  return columns.flatMap(({frets}) => frets.filter(fret => fret !== null))
    .length;
}

/** Counts the frets and mutes that retuneColumns would drop. */
export function countDroppedFrets(columns, oldTuning, newTuning) {
  return (
    countFrets(columns) -
    countFrets(retuneColumns(columns, oldTuning, newTuning))
  );
}
