import {wrapPosition} from '../../../src/audio/playback/loop_region';

/** A LoopPlayer whose clock moves only when a test calls `advance`. */
export class FakeLoopPlayer {
  state = 'paused';
  positionMs = 0;
  region = null;

  constructor({header, listener}) {
    this.durationMs = header.durationMs;
    this.listener = listener;
  }

  getPositionMs() {
    return this.positionMs;
  }

  play(positionMs, region) {
    Object.assign(this, {state: 'playing', positionMs, region});
  }

  setRegion(region) {
    this.region = region;
  }

  pause() {
    this.state = 'paused';
  }

  stop() {
    this.state = 'stopped';
  }

  advance(durationMs) {
    this.positionMs = wrapPosition(this.positionMs + durationMs, this.region);
    if (this.positionMs >= this.durationMs) {
      this.listener.onEnd();
    } else {
      this.listener.onProgress(this.positionMs);
    }
  }
}
