const PROGRESS_INTERVAL_SECONDS = 0.05;
// iOS follows a progress event this near to the end with its end event.
const IOS_EARLY_END_MS = 100;
// An end event further than this from the end is an iOS interruption.
const END_TOLERANCE_MS = 400;

/**
 * nitro-sound's one player, with the same events on both platforms. Calls must
 * not overlap. `listener` has onProgress(positionMs), onEnd and onInterrupted.
 */
export class SoundPlayer {
  listener = null;
  isRunning = false;
  lastPosition = {positionMs: 0, time: 0};
  endTimer = null;

  constructor({Sound, platform}) {
    this.Sound = Sound;
    this.earlyEndMs = platform === 'ios' ? IOS_EARLY_END_MS : 0;
  }

  /** Extrapolates from the last progress event. */
  getPositionMs() {
    const {positionMs, time} = this.lastPosition;
    return positionMs + (this.isRunning ? Date.now() - time : 0);
  }

  async start(absolutePath, positionMs, listener) {
    this.Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    this.Sound.addPlayBackListener(event => this.handleProgress(event));
    this.Sound.addPlaybackEndListener(event => this.handleEnd(event));
    await this.Sound.startPlayer(absolutePath);
    if (positionMs > 0) {
      await this.Sound.seekToPlayer(positionMs);
    }
    this.listener = listener;
    this.setPosition(positionMs, {isRunning: true});
  }

  /** Plays from `positionMs`, also after a pause or the end of the file. */
  async playFrom(positionMs) {
    clearTimeout(this.endTimer);
    await this.Sound.seekToPlayer(positionMs);
    // On iOS, resuming a running player leaks a second progress timer.
    if (!this.isRunning) {
      await this.Sound.resumePlayer();
    }
    this.setPosition(positionMs, {isRunning: true});
  }

  async pause() {
    clearTimeout(this.endTimer);
    this.setPosition(this.getPositionMs(), {isRunning: false});
    await this.Sound.pausePlayer();
  }

  async stop() {
    clearTimeout(this.endTimer);
    this.listener = null;
    this.isRunning = false;
    await this.Sound.stopPlayer();
  }

  setPosition(positionMs, {isRunning}) {
    this.lastPosition = {positionMs, time: Date.now()};
    this.isRunning = isRunning;
  }

  handleProgress({currentPosition, duration}) {
    // The event before an end event reports `duration`, wherever playback was.
    if (!this.isRunning || currentPosition >= duration) {
      return;
    }
    this.setPosition(currentPosition, {isRunning: true});
    if (currentPosition < duration - this.earlyEndMs) {
      this.listener.onProgress(currentPosition);
    }
  }

  handleEnd({duration}) {
    if (!this.isRunning) {
      return;
    }
    const positionMs = Math.min(this.getPositionMs(), duration);
    const remainingMs = duration - positionMs;
    this.setPosition(positionMs, {isRunning: false});
    if (this.earlyEndMs === 0 || remainingMs === 0) {
      this.listener.onEnd();
    } else if (remainingMs > END_TOLERANCE_MS) {
      this.listener.onInterrupted();
    } else {
      this.endTimer = setTimeout(() => this.listener.onEnd(), remainingMs);
    }
  }
}
