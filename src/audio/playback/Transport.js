/**
 * Plays one recording, from its first play to its stop. It holds the audio
 * engine while it sounds, and moves to the gapless player once a region is set.
 *
 * Commands return at once, and the players follow the latest of them. `listener`
 * is a LoopPlayer's listener, with onError(error).
 */
export class Transport {
  /** 'playing', 'paused' or 'stopped'. */
  targetState = 'paused';
  region = null;
  /** A position that the player has not moved to yet, or null. */
  pendingPositionMs = 0;
  player = null;
  lease = null;
  isRevoked = false;
  isSounding = false;
  appliedRegion = null;
  hasTriedGapless = false;

  /** Transports share `queue`, because they share the native player. */
  constructor({audioEngine, playerFactory, queue, file, listener}) {
    this.audioEngine = audioEngine;
    this.playerFactory = playerFactory;
    this.queue = queue;
    this.listener = listener;
    this.playerOptions = {
      ...file,
      listener: {
        onProgress: positionMs => this.forwardEvent('onProgress', positionMs),
        onEnd: () => this.forwardEvent('onEnd'),
        onInterrupted: () => this.forwardEvent('onInterrupted'),
      },
    };
  }

  getPositionMs() {
    return this.pendingPositionMs ?? this.player.getPositionMs();
  }

  play() {
    this.targetState = 'playing';
    return this.scheduleSync();
  }

  pause() {
    this.targetState = 'paused';
    return this.scheduleSync();
  }

  stop() {
    this.targetState = 'stopped';
    return this.scheduleSync();
  }

  seek(positionMs) {
    this.pendingPositionMs = positionMs;
    return this.scheduleSync();
  }

  setRegion(region) {
    this.region = region;
    return this.scheduleSync();
  }

  // Events from before a pause or seek can still be on their way.
  forwardEvent(eventName, ...args) {
    if (this.targetState === 'playing' && this.pendingPositionMs === null) {
      this.listener[eventName](...args);
    }
  }

  scheduleSync() {
    return this.queue
      .run('transport', () => this.sync())
      .catch(error => this.listener.onError(error));
  }

  async sync() {
    if (this.targetState === 'playing') {
      await this.selectPlayer();
    }
    // The target can have changed while the file was decoded.
    if (this.targetState === 'playing') {
      await this.syncPlaying();
    } else {
      await this.syncSilent();
    }
  }

  async selectPlayer() {
    if (this.region && !this.hasTriedGapless) {
      this.hasTriedGapless = true;
      // A streaming player goes on playing until the decoded one takes over.
      const player = await this.playerFactory.createGaplessPlayer(
        this.playerOptions,
      );
      if (player) {
        this.pendingPositionMs = this.getPositionMs();
        await this.player?.stop();
        this.player = player;
        this.isSounding = false;
      }
    }
    this.player ??= this.playerFactory.createStreamingPlayer(
      this.playerOptions,
    );
  }

  async syncPlaying() {
    if (!this.lease || this.isRevoked) {
      this.pendingPositionMs = this.getPositionMs();
      this.isRevoked = false;
      this.lease = await this.audioEngine.acquire(() => {
        this.isRevoked = true;
        this.listener.onInterrupted();
      });
    }
    const {region, pendingPositionMs} = this;
    if (this.targetState !== 'playing') {
      return;
    }
    if (pendingPositionMs !== null) {
      await this.player.play(pendingPositionMs, region);
      if (this.pendingPositionMs === pendingPositionMs) {
        this.pendingPositionMs = null;
      }
    } else if (region !== this.appliedRegion) {
      this.player.setRegion(region);
    }
    this.appliedRegion = region;
    this.isSounding = true;
  }

  async syncSilent() {
    const {lease, isSounding} = this;
    this.lease = null;
    this.isSounding = false;
    try {
      if (this.targetState === 'stopped') {
        const {player} = this;
        this.pendingPositionMs = 0;
        this.player = null;
        await player?.stop();
      } else if (isSounding) {
        await this.player.pause();
      }
    } finally {
      lease?.release();
    }
  }
}
