import {
  action,
  compareStructural,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';
import {Transport} from '../../audio/playback/Transport';
import {KeyedQueue} from '../../utils/keyed_queue';
import {clamp} from '../../utils/numbers';

/** The one recording that is playing or paused. */
export class PlaybackStore {
  activeRecording = null;
  /** 'idle', 'playing' or 'paused'. */
  status = 'idle';
  positionMs = 0;
  /** One entry for each chip of the active recording that is on screen. */
  visibleChips = observable.set([], {deep: false});
  transport = null;
  disposers = [];
  queue = new KeyedQueue();

  constructor({audioEngine, playerFactory, recordingFiles, messageStore}) {
    this.audioEngine = audioEngine;
    this.playerFactory = playerFactory;
    this.recordingFiles = recordingFiles;
    this.messageStore = messageStore;
    makeObservable(this, {
      activeRecording: observableRef,
      status: observableRef,
      positionMs: observableRef,
      play: action,
      pause: action,
      stop: action,
      seek: action,
      setPosition: action,
      setChipVisible: action,
    });
  }

  get activeRecordingId() {
    return this.activeRecording?.id ?? null;
  }

  get loop() {
    return this.activeRecording?.isLoopEnabled ?? false;
  }

  get loopRegion() {
    return this.loop ? this.activeRecording.region : null;
  }

  isPlaying(recording) {
    return this.activeRecording === recording && this.status === 'playing';
  }

  play(recording) {
    this.activate(recording);
    this.status = 'playing';
    return this.transport.play();
  }

  pause() {
    if (this.status !== 'playing') {
      return Promise.resolve();
    }
    this.status = 'paused';
    this.setPosition(this.transport.getPositionMs());
    return this.transport.pause();
  }

  togglePlayback(recording) {
    return this.isPlaying(recording) ? this.pause() : this.play(recording);
  }

  toggleLoop(recording) {
    recording.update({isLoopEnabled: !recording.isLoopEnabled});
  }

  /** Seeking past the loop's end turns the loop off, so that part can be heard. */
  seek(recording, positionMs) {
    this.activate(recording);
    if (positionMs >= recording.region.endMs && recording.hasLoopMarkers) {
      recording.update({isLoopEnabled: false});
    }
    this.setPosition(positionMs);
    return this.transport.seek(this.positionMs);
  }

  /** Resolves once nothing sounds and the decoded audio is released. */
  stop() {
    this.disposers.forEach(dispose => dispose());
    this.transport?.stop();
    this.transport = null;
    this.activeRecording = null;
    this.status = 'idle';
    this.positionMs = 0;
    return this.queue.waitUntilIdle();
  }

  /** Reads the player, since `positionMs` is up to one progress event old. */
  getExactPositionMs() {
    return this.transport?.getPositionMs() ?? 0;
  }

  setPosition(positionMs) {
    this.positionMs = clamp(positionMs, 0, this.activeRecording.durationMs);
  }

  setChipVisible(chipKey, isVisible) {
    if (isVisible) {
      this.visibleChips.add(chipKey);
    } else {
      this.visibleChips.delete(chipKey);
    }
  }

  activate(recording) {
    if (this.activeRecording === recording) {
      return;
    }
    this.stop();
    this.activeRecording = recording;
    this.status = 'paused';
    this.transport = this.createTransport(recording);
    this.positionMs = this.loopRegion?.startMs ?? 0;
    this.transport.seek(this.positionMs);
    this.transport.setRegion(this.loopRegion);
    const {header} = recording;
    this.disposers = [
      reaction(
        () => this.loopRegion,
        (region, previousRegion) => this.applyRegion(region, previousRegion),
        {equals: compareStructural},
      ),
      // The file was deleted, replaced or evicted.
      reaction(
        () => recording.status !== 'ready' || recording.header !== header,
        () => this.stop(),
      ),
    ];
  }

  applyRegion(region, previousRegion) {
    const positionMs = this.transport.getPositionMs();
    this.transport.setRegion(region);
    // Turning the loop on plays up to its start. Moving the start jumps there.
    const isOutside =
      region &&
      (positionMs >= region.endMs ||
        (previousRegion && positionMs < region.startMs));
    if (isOutside) {
      this.seek(this.activeRecording, region.startMs);
    }
  }

  createTransport(recording) {
    const guardHandler =
      handleEvent =>
      (...args) =>
        this.transport === transport && handleEvent(...args);
    const transport = new Transport({
      audioEngine: this.audioEngine,
      playerFactory: this.playerFactory,
      queue: this.queue,
      file: {
        absolutePath: this.recordingFiles.getAbsolutePath(recording.id),
        header: recording.header,
      },
      listener: {
        onProgress: guardHandler(positionMs => this.setPosition(positionMs)),
        onEnd: guardHandler(() => this.stop()),
        onInterrupted: guardHandler(() => this.pause()),
        onError: guardHandler(error => {
          this.stop();
          this.messageStore.showError(error, 'Couldn’t play this recording.');
        }),
      },
    });
    return transport;
  }
}
