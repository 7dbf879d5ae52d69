import {action, makeObservable, observableRef} from 'mobx';
import {PLUCK_SECONDS} from '../../audio/tabs/plucked_string';
import {getCellNote} from '../../audio/tabs/tab_notes';
import {TabSequencer} from '../../audio/tabs/TabSequencer';
import {TabSynthesizer} from '../../audio/tabs/TabSynthesizer';
import {countUsedColumns} from '../../formats/tabs/tab';

const TICK_INTERVAL_MS = 25;
const LOOK_AHEAD_SECONDS = 0.6;
const RING_OUT_MS = PLUCK_SECONDS * 1000;

/** Plays `draft`, and sounds single cells as they are entered. */
export class TabPlayer {
  isPlaying = false;
  isRepeating = false;
  /** The column that is sounding, or null. */
  playheadIndex = null;

  /** A promise of the audio engine's lease, while this player holds or awaits it. */
  leasePromise = null;
  synthesizer = null;
  tickTimer = null;
  releaseTimer = null;

  constructor({draft, audioEngine, messageStore}) {
    this.draft = draft;
    this.audioEngine = audioEngine;
    this.messageStore = messageStore;
    makeObservable(this, {
      isPlaying: observableRef,
      isRepeating: observableRef,
      playheadIndex: observableRef,
      play: action,
      toggleRepeat: action,
      tick: action,
      stop: action,
    });
  }

  async play(startIndex = 0) {
    const columnCount = countUsedColumns(this.draft.columns);
    if (columnCount === 0) {
      this.messageStore.showToast('Enter a fret first, then play it back.');
      return;
    }
    this.isPlaying = true;
    try {
      await this.runWithAudio(() =>
        this.startSequencer(startIndex < columnCount ? startIndex : 0),
      );
    } catch (error) {
      this.stop();
      this.messageStore.showError(error, 'Couldn’t play this tab. Try again.');
    }
  }

  toggleRepeat() {
    this.isRepeating = !this.isRepeating;
  }

  /** Sounds the note in `cell`, unless the tab or a recording is playing. */
  async playCell(cell) {
    const isOtherAudioPlaying = this.audioEngine.isHeld && !this.leasePromise;
    if (this.isPlaying || isOtherAudioPlaying) {
      return;
    }
    const note = {...getCellNote(this.draft, cell), isLegato: false};
    try {
      await this.runWithAudio(synthesizer => {
        synthesizer.prepareNotes([note]);
        synthesizer.playNotes([note], synthesizer.context.currentTime);
        this.releaseAfterRingOut();
      });
    } catch {
      // The fret is entered either way. Play reports the cause when asked.
      this.stop();
    }
  }

  /** Silences the player and gives up the audio engine. */
  stop() {
    clearInterval(this.tickTimer);
    clearTimeout(this.releaseTimer);
    this.isPlaying = false;
    this.playheadIndex = null;
    this.synthesizer?.stop();
    // runWithAudio reports a lease that was never granted.
    this.leasePromise?.then(
      lease => lease.release(),
      () => {},
    );
    this.leasePromise = null;
  }

  /** Calls `task` once the engine is held, unless the player stops first. */
  async runWithAudio(task) {
    clearTimeout(this.releaseTimer);
    this.leasePromise ??= this.audioEngine.acquire(() => {
      if (this.leasePromise === leasePromise) {
        this.stop();
      }
    });
    const {leasePromise} = this;
    const {context} = await leasePromise;
    if (this.leasePromise === leasePromise) {
      if (this.synthesizer?.context !== context) {
        this.synthesizer = new TabSynthesizer(context);
      }
      task(this.synthesizer);
    }
  }

  startSequencer(startIndex) {
    const {draft, synthesizer} = this;
    clearInterval(this.tickTimer);
    clearTimeout(this.releaseTimer);
    synthesizer.stop();
    const sequencer = new TabSequencer({draft, synthesizer, startIndex});
    this.tickTimer = setInterval(() => this.tick(sequencer), TICK_INTERVAL_MS);
    this.tick(sequencer);
  }

  tick(sequencer) {
    const {currentTime} = this.synthesizer.context;
    sequencer.scheduleUntil(currentTime + LOOK_AHEAD_SECONDS, {
      isRepeating: this.isRepeating,
    });
    this.playheadIndex = sequencer.advancePlayhead(currentTime);
    if (this.playheadIndex === null) {
      clearInterval(this.tickTimer);
      this.isPlaying = false;
      this.releaseAfterRingOut();
    }
  }

  releaseAfterRingOut() {
    clearTimeout(this.releaseTimer);
    this.releaseTimer = setTimeout(() => this.stop(), RING_OUT_MS);
  }
}
