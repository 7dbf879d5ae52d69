import {PLUCK_SECONDS, synthesizeMute, synthesizePluck} from './plucked_string';

const A4_MIDI_NOTE = 69;
const A4_HZ = 440;
// Shared among the notes that start together, so that a chord does not clip.
const NOTE_GAIN = 0.36;
const FULL_GAIN_NOTE_COUNT = 2;
// A legato note skips the attack of the pick, and is quieter.
const LEGATO_OFFSET_SECONDS = 0.06;
const LEGATO_GAIN = 0.8;
const DAMPING_SECONDS = 0.012;

function toFrequencyRatio(semitones) {
  return 2 ** (semitones / 12);
}

/** Sounds the notes of tab_notes.js on an audio context, one per string. */
export class TabSynthesizer {
  buffersByMidiNote = new Map();
  /** The notes that are scheduled or may still ring, in order of start. */
  voices = [];

  constructor(context) {
    this.context = context;
  }

  /** Synthesizes `notes` ahead of their use. Each new pitch takes milliseconds. */
  prepareNotes(notes) {
    notes.forEach(note => this.getBuffer(note.midiNote));
  }

  /** Starts `notes` together at `time`, in seconds on the context's clock. */
  playNotes(notes, time) {
    const {currentTime} = this.context;
    this.voices = this.voices.filter(voice => voice.endTime > currentTime);
    const gain = NOTE_GAIN * Math.min(1, FULL_GAIN_NOTE_COUNT / notes.length);
    for (const note of notes) {
      this.dampString(note.stringIndex, time);
      this.voices.push(this.startVoice(note, time, gain));
    }
  }

  /** Silences every note at once, the scheduled ones too. */
  stop() {
    for (const {source, gainNode} of this.voices) {
      source.stop();
      gainNode.disconnect();
    }
    this.voices = [];
  }

  startVoice({stringIndex, midiNote, isLegato, pitchCurve}, time, noteGain) {
    const gain = isLegato ? noteGain * LEGATO_GAIN : noteGain;
    const gainNode = this.context.createGain();
    gainNode.gain.value = gain;
    gainNode.connect(this.context.destination);

    const source = this.context.createBufferSource();
    source.buffer = this.getBuffer(midiNote);
    source.playbackRate.setValueAtTime(1, time);
    for (const {seconds, semitones} of pitchCurve) {
      source.playbackRate.linearRampToValueAtTime(
        toFrequencyRatio(semitones),
        time + seconds,
      );
    }
    source.connect(gainNode);
    source.start(time, isLegato ? LEGATO_OFFSET_SECONDS : 0);

    // A slide down lowers the playback rate, which lengthens the note.
    const lowestRate = toFrequencyRatio(
      Math.min(0, ...pitchCurve.map(point => point.semitones)),
    );
    const endTime = time + PLUCK_SECONDS / lowestRate;
    return {stringIndex, source, gainNode, gain, endTime, isDamped: false};
  }

  dampString(stringIndex, time) {
    const voice = this.voices.find(
      each => each.stringIndex === stringIndex && !each.isDamped,
    );
    if (voice) {
      voice.isDamped = true;
      voice.gainNode.gain.setValueAtTime(voice.gain, time);
      voice.gainNode.gain.linearRampToValueAtTime(0, time + DAMPING_SECONDS);
      voice.source.stop(time + DAMPING_SECONDS);
    }
  }

  // The audio library does not resample, so buffers use the context's rate.
  getBuffer(midiNote) {
    if (!this.buffersByMidiNote.has(midiNote)) {
      const {sampleRate} = this.context;
      const samples =
        midiNote === null
          ? synthesizeMute(sampleRate)
          : synthesizePluck(
              A4_HZ * toFrequencyRatio(midiNote - A4_MIDI_NOTE),
              sampleRate,
            );
      const buffer = this.context.createBuffer(1, samples.length, sampleRate);
      buffer.getChannelData(0).set(samples);
      this.buffersByMidiNote.set(midiNote, buffer);
    }
    return this.buffersByMidiNote.get(midiNote);
  }
}
