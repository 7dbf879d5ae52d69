import {
  countDroppedFrets,
  retuneColumns,
} from '../../../src/formats/tabs/tab_retuning';
import {
  getStringLabels,
  getTuningName,
  toMidiNote,
  transposePitch,
  TUNING_PRESETS,
} from '../../../src/formats/tabs/tunings';

function getPreset(name) {
  return TUNING_PRESETS.find(preset => preset.name === name).tuning;
}

describe('tunings', () => {
  it.each([
    ['E2', 40],
    ['A4', 69],
    ['F#3', 54],
    ['Cb4', 59],
  ])('converts %s to MIDI note %i', (pitch, expected) => {
    expect(toMidiNote(pitch)).toBe(expected);
  });

  it.each([
    ['C4', -1, 'B3'],
    ['C0', -1, null],
    ['B8', 1, null],
  ])('transposes %s by %i to %s', (pitch, semitones, expected) => {
    expect(transposePitch(pitch, semitones)).toBe(expected);
  });

  it('recognizes a preset that is spelled with sharps', () => {
    expect(getTuningName(['D#4', 'A#3', 'F#3', 'C#3', 'G#2', 'D#2'])).toBe(
      'Half step down',
    );
  });

  it('names any other tuning "Custom"', () => {
    expect(getTuningName(['E4', 'B3', 'G3', 'D3'])).toBe('Custom');
  });

  it.each([
    ['Standard', 'eBGDAE'],
    ['Bass', 'GDAE'],
  ])('labels the strings of %s as %s', (name, expected) => {
    expect(getStringLabels(getPreset(name)).join('')).toBe(expected);
  });
});

describe('retuneColumns', () => {
  it.each([
    ['Standard', 'Drop D', [1, 2, 3, 4, 5, 6]],
    ['Standard', 'Seven strings', [1, 2, 3, 4, 5, 6, null]],
    ['Standard', 'Ukulele', [1, 2, 3, 4]],
    ['Standard', 'Bass', [3, 4, 5, 6]],
    ['Seven strings', 'Bass', [3, 4, 5, 6]],
    ['Bass', 'Standard', [null, null, 1, 2, 3, 4]],
    ['Ukulele', 'Bass', [1, 2, 3, 4]],
  ])('maps the strings of %s to %s as %j', (oldName, newName, expected) => {
    const oldTuning = getPreset(oldName);
    const columns = [{frets: oldTuning.map((_, index) => index + 1)}];

    const [column] = retuneColumns(columns, oldTuning, getPreset(newName));

    expect(column.frets).toEqual(expected);
  });

  it('drops a technique along with the only fret of its column', () => {
    const columns = [
      {frets: [7, null, null, null, null, null], technique: 'bend'},
    ];

    const [column] = retuneColumns(
      columns,
      getPreset('Standard'),
      getPreset('Bass'),
    );

    expect(column.technique).toBeNull();
  });

  it('counts open strings and mutes among the dropped frets', () => {
    const columns = [{frets: [0, 'x', 5, null, null, null]}];

    expect(
      countDroppedFrets(columns, getPreset('Standard'), getPreset('Bass')),
    ).toBe(2);
  });
});
