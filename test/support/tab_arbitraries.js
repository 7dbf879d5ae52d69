import fc from 'fast-check';
import {MAX_FRET, TECHNIQUES} from '../../src/formats/tabs/tab';

export const PROPERTY_OPTIONS = {seed: 20270110, numRuns: 100};

const pitchArbitrary = fc.stringMatching(/^[A-G][#b]?[0-8]$/);

export const tuningArbitrary = fc.array(pitchArbitrary, {
  minLength: 4,
  maxLength: 8,
});

export const techniqueArbitrary = fc.constantFrom(...Object.keys(TECHNIQUES));

function createColumnArbitrary(stringCount) {
  const fret = fc.oneof(fc.constantFrom(null, null, 'x'), fc.nat(MAX_FRET));
  return fc
    .tuple(
      fc.array(fret, {minLength: stringCount, maxLength: stringCount}),
      fc.option(techniqueArbitrary, {freq: 2}),
      fc.nat(9),
    )
    .map(([frets, technique, roll]) => ({
      frets,
      technique,
      barLine: roll === 0,
    }));
}

export const tabArbitrary = tuningArbitrary.chain(tuning =>
  fc.record(
    {
      name: fc.string({unit: 'binary'}),
      tuning: fc.constant(tuning),
      tempoBpm: fc.integer({min: 20, max: 300}),
      capo: fc.nat(12),
      columns: fc.array(createColumnArbitrary(tuning.length), {
        minLength: 1,
        maxLength: 60,
        size: 'max',
      }),
    },
    {noNullPrototype: true},
  ),
);
