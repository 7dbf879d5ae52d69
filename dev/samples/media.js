import {createEmptyColumn} from '../../src/formats/tabs/tab';
import {STANDARD_TUNING} from '../../src/formats/tabs/tunings';
import introRiffUrl from './intro_riff.m4a';
import verseMelodyUrl from './verse_melody.m4a';

function createSampleId(number) {
  return `5a3b1e00-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

function defineRecording(number, label, url) {
  return {type: 'audio', id: createSampleId(number), label, url};
}

/** A bar lists its columns as [stringNumber, fret, technique], or [] for a rest. */
function defineTab(number, fields, bars) {
  const columns = bars.flatMap(bar =>
    bar.map(([stringNumber, fret, technique = null], index) => {
      const column = createEmptyColumn(6, index === bar.length - 1);
      const frets = column.frets.map((_, stringIndex) =>
        stringIndex + 1 === stringNumber ? fret : null,
      );
      return {...column, frets, technique};
    }),
  );
  const tab = {tuning: STANDARD_TUNING, capo: 0, ...fields, columns};
  return {type: 'tab', id: createSampleId(number), tab};
}

// prettier-ignore
export const SAMPLE_MEDIA = {
  verseMelody: defineRecording(1, 'Verse melody', verseMelodyUrl),
  riffTake: defineRecording(2, 'Riff, first take', introRiffUrl),
  boatsChorus: defineRecording(3, 'Chorus idea', verseMelodyUrl),
  harbourPicking: defineRecording(4, 'Picking pattern', introRiffUrl),
  tideDemo: defineRecording(5, 'Kitchen demo', verseMelodyUrl),
  unusedRecording: defineRecording(6, 'Soundcheck noodle', introRiffUrl),
  introRiff: defineTab(7, {name: 'Intro riff', tempoBpm: 92, capo: 2}, [
    [[6, 3], [4, 0], [3, 0, 'h'], [3, 2], [2, 3], [4, 0], [5, 2], [4, 0]],
    [[3, 7, 'slide-up'], [3, 9], [2, 10, 'vibrato'], [], [6, 0], [5, 'x'], [4, 2], []],
  ]),
  harbourTurnaround: defineTab(8, {name: 'Turnaround', tempoBpm: 76}, [
    [[4, 0], [3, 2], [2, 3], [1, 1, 'p'], [1, 0], [2, 3], [3, 2], []],
    [[5, 1], [4, 3], [3, 3], [2, 3], [5, 3], [4, 2], [3, 0], [2, 1]],
  ]),
  waltzFigure: defineTab(9, {name: 'Waltz figure', tempoBpm: 66}, [
    [[5, 0], [4, 2], [3, 2], [2, 1], [3, 2], [4, 2]],
    [[6, 1], [4, 3], [3, 2], [2, 0, 'h'], [2, 1], [3, 2]],
  ]),
  unusedTab: defineTab(10, {name: 'Blues ending', tempoBpm: 100}, [
    [[1, 3], [2, 3], [3, 4, 'slide-down'], [3, 2], [3, 0], [4, 2], [3, 0, 'h'], [3, 1]],
  ]),
};
