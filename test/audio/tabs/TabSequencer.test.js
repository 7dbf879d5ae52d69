import {OfflineAudioContext} from 'node-web-audio-api';
import {TabSequencer} from '../../../src/audio/tabs/TabSequencer';
import {TabSynthesizer} from '../../../src/audio/tabs/TabSynthesizer';
import {TabDraft} from '../../../src/stores/models/TabDraft';
import {
  findOnsetSeconds,
  measureCents,
  measurePeak,
} from '../../support/audio_analysis';
import {buildColumn, buildTab} from '../../support/tab_fixtures';

const SAMPLE_RATE = 48000;
const OPEN_G_STRING = 55;

/** Renders a tab at 60 bpm by default. Time 0 of the result is its first column. */
async function renderTab(overrides, {seconds = 1.2, isRepeating = false} = {}) {
  const length = (seconds + 0.1) * SAMPLE_RATE;
  const context = new OfflineAudioContext(1, Math.round(length), SAMPLE_RATE);
  const sequencer = new TabSequencer({
    draft: new TabDraft(buildTab({tempoBpm: 60, ...overrides}), () => {}),
    synthesizer: new TabSynthesizer(context),
  });
  const startFrame = Math.round(sequencer.nextTime * SAMPLE_RATE);
  sequencer.scheduleUntil(seconds, {isRepeating});
  const buffer = await context.startRendering();
  return {
    samples: buffer.getChannelData(0).slice(startFrame),
    sampleRate: SAMPLE_RATE,
  };
}

function expectPitch(signal, midiNote, startSeconds, durationSeconds = 0.3) {
  const cents = measureCents(signal, midiNote, startSeconds, durationSeconds);
  expect(Math.abs(cents)).toBeLessThan(5);
}

beforeEach(() => {
  jest.useRealTimers();
});

describe('an offline render', () => {
  it.each([
    ['E1', 0, 28],
    ['E2', 0, 40],
    ['F#3', 0, 54],
    ['E4', 12, 76],
  ])(
    'has every fret of %s with capo %i within 5 cents',
    async (pitch, capo, openMidiNote) => {
      const frets = Array.from({length: 25}, (_, fret) => fret);
      const tuning = Array(6).fill(pitch);
      const columns = frets.map(fret => buildColumn({1: fret}));

      const signal = await renderTab({tuning, capo, columns}, {seconds: 12.6});

      frets.forEach(fret =>
        expectPitch(signal, openMidiNote + fret, fret * 0.5 + 0.03),
      );
    },
  );

  it.each([37, 92, 300])(
    'starts each note within 1 ms at %i bpm, across repeats',
    async tempoBpm => {
      // The rests outlast a note, so that each onset follows silence.
      const columnCount = Math.ceil(1.7 / (30 / tempoBpm));
      const columns = [
        buildColumn({6: 3}),
        ...Array(columnCount - 1).fill(buildColumn()),
      ];
      const periodSeconds = (columnCount * 30) / tempoBpm;

      const signal = await renderTab(
        {tempoBpm, columns},
        {seconds: 6 * periodSeconds, isRepeating: true},
      );

      for (const expected of [1, 2, 3, 4, 5].map(
        count => count * periodSeconds,
      )) {
        expect(
          Math.abs(findOnsetSeconds(signal, expected - 0.05) - expected),
        ).toBeLessThan(0.001);
      }
    },
  );

  it('raises a bend by a whole tone', async () => {
    const columns = [buildColumn({3: 7}, {technique: 'bend'})];

    expectPitch(await renderTab({columns}), OPEN_G_STRING + 9, 0.25);
  });

  it.each([
    ['slide-up', 12],
    ['slide-down', 2],
  ])('glides %s toward the next fret', async (technique, nextFret) => {
    const columns = [
      buildColumn({3: 7}, {technique}),
      buildColumn({3: nextFret}),
    ];

    const signal = await renderTab({columns});

    const midpoint = OPEN_G_STRING + (7 + nextFret) / 2;
    expect(Math.abs(measureCents(signal, midpoint, 0.42, 0.04))).toBeLessThan(
      50,
    );
  });

  it('moves the pitch of a vibrato above and below the note', async () => {
    const columns = [buildColumn({3: 12}, {technique: 'vibrato'})];

    const signal = await renderTab({columns});

    expect(
      measureCents(signal, OPEN_G_STRING + 12, 0.07, 0.04),
    ).toBeGreaterThan(15);
    expect(measureCents(signal, OPEN_G_STRING + 12, 0.16, 0.04)).toBeLessThan(
      -15,
    );
  });

  it.each(['h', 'p'])(
    'plays the note after %s at pitch, softer than a picked one',
    async technique => {
      const renderPair = overrides =>
        renderTab({
          columns: [buildColumn({3: 5}, overrides), buildColumn({3: 7})],
        });

      const legato = await renderPair({technique});
      const picked = await renderPair({});

      expectPitch(legato, OPEN_G_STRING + 7, 0.53);
      expect(measurePeak(legato, 0.52, 0.05)).toBeLessThan(
        0.8 * measurePeak(picked, 0.52, 0.05),
      );
    },
  );

  it('ends a ringing note with the thud of a mute', async () => {
    const signal = await renderTab({
      columns: [buildColumn({3: 0}), buildColumn({3: 'x'})],
    });

    expect(measurePeak(signal, 0.515, 0.02)).toBeGreaterThan(0.01);
    expect(measurePeak(signal, 0.56, 0.3)).toBe(0);
  });

  it('does not clip on fast six-string chords', async () => {
    const chord = buildColumn({1: 0, 2: 0, 3: 1, 4: 2, 5: 2, 6: 0});

    const signal = await renderTab({
      tempoBpm: 300,
      columns: Array(8).fill(chord),
    });

    expect(measurePeak(signal, 0, 1)).toBeLessThan(1);
  });

  it('does not clip on a fast arpeggio that rings on six strings', async () => {
    const columns = [6, 5, 4, 3, 2, 1].map(string =>
      buildColumn({[string]: 0}),
    );

    const signal = await renderTab(
      {tempoBpm: 300, columns},
      {isRepeating: true},
    );

    expect(measurePeak(signal, 0, 1.2)).toBeLessThan(1);
  });
});
