import {getCellTechnique, isFretted, MUTED_FRET} from '../../formats/tabs/tab';
import {toMidiNote} from '../../formats/tabs/tunings';
import {PLUCK_SECONDS} from './plucked_string';

const BEND_SEMITONES = 2;
const UNTARGETED_SLIDE_SEMITONES = 3;
const MAX_GLIDE_SECONDS = 0.12;
const VIBRATO_SEMITONES = 0.35;
const VIBRATO_HALF_PERIOD_SECONDS = 0.09;

/** A column lasts one eighth note. */
export function getColumnSeconds(tempoBpm) {
  return 60 / tempoBpm / 2;
}

// The audio library queues at most 64 events per parameter; this has 17.
const VIBRATO_CURVE = Array.from(
  {length: Math.floor(PLUCK_SECONDS / VIBRATO_HALF_PERIOD_SECONDS)},
  (_, index) => ({
    seconds: (index + 1) * VIBRATO_HALF_PERIOD_SECONDS,
    semitones: index % 2 === 0 ? VIBRATO_SEMITONES : -VIBRATO_SEMITONES,
  }),
);

function createGlide(startSeconds, endSeconds, semitones) {
  return [
    {seconds: startSeconds, semitones: 0},
    {seconds: endSeconds, semitones},
  ];
}

function getPitchCurve({technique, fret, nextFret, columnSeconds}) {
  const glideSeconds = Math.min(columnSeconds / 2, MAX_GLIDE_SECONDS);
  const createSlide = direction =>
    createGlide(
      columnSeconds - glideSeconds,
      columnSeconds,
      isFretted(nextFret)
        ? nextFret - fret
        : direction * UNTARGETED_SLIDE_SEMITONES,
    );
  switch (technique) {
    case 'slide-up':
      return createSlide(1);
    case 'slide-down':
      return createSlide(-1);
    case 'bend':
      return createGlide(glideSeconds / 2, glideSeconds * 1.5, BEND_SEMITONES);
    case 'vibrato':
      return VIBRATO_CURVE;
    default:
      return [];
  }
}

/**
 * Returns what one cell sounds like, or null if it is empty. A note is
 * {stringIndex, midiNote, isLegato, pitchCurve}: `midiNote` is null for a mute,
 * and `pitchCurve` lists {seconds, semitones} relative to the note.
 */
export function getCellNote({fields, columns}, {columnIndex, stringIndex}) {
  const {frets, technique} = columns.at(columnIndex);
  const fret = frets[stringIndex];
  if (fret === null) {
    return null;
  }
  if (fret === MUTED_FRET) {
    return {stringIndex, midiNote: null, isLegato: false, pitchCurve: []};
  }
  const previousTechnique =
    columnIndex > 0
      ? getCellTechnique(columns.at(columnIndex - 1), stringIndex)
      : undefined;
  const isLast = columnIndex === columns.length - 1;
  return {
    stringIndex,
    midiNote: toMidiNote(fields.tuning[stringIndex]) + fields.capo + fret,
    isLegato: Boolean(previousTechnique?.isConnecting),
    pitchCurve: getPitchCurve({
      technique,
      fret,
      nextFret: isLast ? null : columns.at(columnIndex + 1).frets[stringIndex],
      columnSeconds: getColumnSeconds(fields.tempoBpm),
    }),
  };
}

export function getColumnNotes(draft, columnIndex) {
  return draft.fields.tuning
    .map((_, stringIndex) => getCellNote(draft, {columnIndex, stringIndex}))
    .filter(Boolean);
}
