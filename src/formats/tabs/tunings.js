// A tuning lists one pitch per string, from the highest string to the lowest.
// A pitch is written as in "F#3"; a MIDI note number counts semitones.

export const MIN_STRING_COUNT = 4;
export const MAX_STRING_COUNT = 8;
export const STANDARD_TUNING = ['E4', 'B3', 'G3', 'D3', 'A2', 'E2'];

export const TUNING_PRESETS = [
  {name: 'Standard', tuning: STANDARD_TUNING},
  {name: 'Drop D', tuning: ['E4', 'B3', 'G3', 'D3', 'A2', 'D2']},
  {name: 'Half step down', tuning: ['Eb4', 'Bb3', 'Gb3', 'Db3', 'Ab2', 'Eb2']},
  {name: 'DADGAD', tuning: ['D4', 'A3', 'G3', 'D3', 'A2', 'D2']},
  {name: 'Open G', tuning: ['D4', 'B3', 'G3', 'D3', 'G2', 'D2']},
  {name: 'Open D', tuning: ['D4', 'A3', 'F#3', 'D3', 'A2', 'D2']},
  {name: 'Seven strings', tuning: [...STANDARD_TUNING, 'B1']},
  {name: 'Eight strings', tuning: [...STANDARD_TUNING, 'B1', 'F#1']},
  {name: 'Bass', tuning: ['G2', 'D2', 'A1', 'E1']},
  {name: 'Ukulele', tuning: ['A4', 'E4', 'C4', 'G4']},
];

const PITCH_PATTERN = /^([A-G])([#b]?)([0-8])$/;
const NOTE_NAMES = 'C C# D Eb E F F# G Ab A Bb B'.split(' ');
const ACCIDENTAL_SEMITONES = {'': 0, '#': 1, b: -1};

function isValidPitch(pitch) {
  return typeof pitch === 'string' && PITCH_PATTERN.test(pitch);
}

export function isValidTuning(tuning) {
  return (
    Array.isArray(tuning) &&
    tuning.length >= MIN_STRING_COUNT &&
    tuning.length <= MAX_STRING_COUNT &&
    tuning.every(isValidPitch)
  );
}

export function toMidiNote(pitch) {
  const [, letter, accidental, octave] = PITCH_PATTERN.exec(pitch);
  return (
    (Number(octave) + 1) * 12 +
    NOTE_NAMES.indexOf(letter) +
    ACCIDENTAL_SEMITONES[accidental]
  );
}

/** Returns null if the result is outside octaves 0 to 8. */
export function transposePitch(pitch, semitones) {
  const midiNote = toMidiNote(pitch) + semitones;
  const result = `${NOTE_NAMES[midiNote % 12]}${Math.floor(midiNote / 12) - 1}`;
  return isValidPitch(result) ? result : null;
}

/** Compares by sound, so that D#4 equals Eb4. */
export function areTuningsEqual(first, second) {
  return first.map(toMidiNote).join() === second.map(toMidiNote).join();
}

export function findTuningPreset(tuning) {
  return TUNING_PRESETS.find(preset => areTuningsEqual(preset.tuning, tuning));
}

export function getTuningName(tuning) {
  return findTuningPreset(tuning)?.name ?? 'Custom';
}

function getNoteNames(tuning) {
  return tuning.map(pitch => pitch.slice(0, -1));
}

/** Lists the note names from the lowest string up, as in "E A D G B E". */
export function formatTuning(tuning, separator = ' ') {
  return getNoteNames(tuning).reverse().join(separator);
}

/** The highest string is in lower case if another string has its name. */
export function getStringLabels(tuning) {
  const [highest, ...others] = getNoteNames(tuning);
  return [
    others.includes(highest) ? highest.toLowerCase() : highest,
    ...others,
  ];
}
