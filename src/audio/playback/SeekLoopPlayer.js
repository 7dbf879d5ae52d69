// Half of the progress interval, so that the seek is as often early as late.
const LOOK_AHEAD_MS = 25;

/**
 * A LoopPlayer that streams the file, and seeks back when a progress event nears
 * the end of the region. The boundary is as late as the JavaScript thread is.
 */
export class SeekLoopPlayer {
  isOpen = false;
  region = null;
  pendingSeek = null;

  constructor({soundPlayer, absolutePath, listener}) {
    this.soundPlayer = soundPlayer;
    this.absolutePath = absolutePath;
    this.listener = listener;
  }

  getPositionMs() {
    return this.soundPlayer.getPositionMs();
  }

  async play(positionMs, region) {
    await this.pendingSeek;
    this.region = region;
    if (this.isOpen) {
      await this.soundPlayer.playFrom(positionMs);
      return;
    }
    this.isOpen = true;
    await this.soundPlayer.start(this.absolutePath, positionMs, {
      onProgress: currentMs => this.handleProgress(currentMs),
      onEnd: () => (this.region ? this.seekToStart() : this.listener.onEnd()),
      onInterrupted: () => this.listener.onInterrupted(),
    });
  }

  setRegion(region) {
    this.region = region;
  }

  async pause() {
    await this.pendingSeek;
    await this.soundPlayer.pause();
  }

  async stop() {
    await this.pendingSeek;
    if (this.isOpen) {
      this.isOpen = false;
      await this.soundPlayer.stop();
    }
  }

  handleProgress(positionMs) {
    if (this.region && positionMs + LOOK_AHEAD_MS >= this.region.endMs) {
      this.seekToStart();
    } else {
      this.listener.onProgress(positionMs);
    }
  }

  seekToStart() {
    this.pendingSeek ??= this.soundPlayer
      .playFrom(this.region.startMs)
      .catch(() => this.listener.onInterrupted())
      .then(() => {
        this.pendingSeek = null;
      });
  }
}
