import {
  createLoopBuffer,
  sliceBuffer,
  toFrameCount,
  trimEncoderDelay,
} from './loop_buffer';
import {wrapPosition} from './loop_region';

const PROGRESS_INTERVAL_MS = 50;
// The time that the audio thread gets to receive the sources of a new region.
const REGION_CHANGE_DELAY_SECONDS = 0.05;

// audio-api gives each source its own copy of the buffer.
function releaseSource(source) {
  source.disconnect();
  source.buffer = null;
}

/**
 * A LoopPlayer that repeats decoded audio on the audio thread, exact to the
 * frame. Its timer only reports progress.
 */
export class BufferLoopPlayer {
  sources = [];
  /** The previous sources, which play until `startTime`. */
  replacedSources = [];
  region = null;
  startPositionMs = 0;
  /** The context time at `startPositionMs`, or null while paused. */
  startTime = null;
  progressTimer = null;

  constructor({getContext, decodedBuffer, header, listener}) {
    this.getContext = getContext;
    this.decodedBuffer = header.hasUndeclaredDelay
      ? trimEncoderDelay(this.context, decodedBuffer, header.sampleRate)
      : decodedBuffer;
    this.listener = listener;
    // Frames past the declared duration are the encoder's padding.
    this.durationMs = Math.min(
      header.durationMs,
      this.decodedBuffer.duration * 1000,
    );
  }

  /** The audio engine can replace its context while this player is paused. */
  get context() {
    return this.getContext();
  }

  getPositionMs(time = this.context.currentTime) {
    const elapsedMs = Math.max(time - (this.startTime ?? time), 0) * 1000;
    return wrapPosition(this.startPositionMs + elapsedMs, this.region);
  }

  play(positionMs, region) {
    this.replaceSources(region, () => ({
      positionMs,
      time: this.context.currentTime,
    }));
    clearInterval(this.progressTimer);
    this.progressTimer = setInterval(
      () => this.reportProgress(),
      PROGRESS_INTERVAL_MS,
    );
  }

  setRegion(region) {
    this.replaceSources(region, () => {
      const time = this.context.currentTime + REGION_CHANGE_DELAY_SECONDS;
      return {positionMs: this.getPositionMs(time), time};
    });
  }

  pause() {
    clearInterval(this.progressTimer);
    this.startPositionMs = this.getPositionMs();
    this.startTime = null;
    this.stopSources(0);
    this.releaseReplacedSources();
  }

  stop() {
    this.pause();
    this.decodedBuffer = null;
  }

  toFrame(positionMs) {
    const {sampleRate} = this.context;
    return toFrameCount(Math.min(positionMs, this.durationMs), sampleRate);
  }

  /**
   * `getStart` returns {positionMs, time}. It runs after the buffers have been
   * copied, which takes tens of milliseconds for a long region.
   */
  replaceSources(region, getStart) {
    const {context, decodedBuffer} = this;
    const startFrame = this.toFrame(region?.startMs ?? Infinity);
    const endFrame = this.toFrame(region?.endMs ?? Infinity);
    const hasLoop = endFrame > startFrame;
    const loopSource =
      hasLoop &&
      this.createSource(
        createLoopBuffer(context, decodedBuffer, startFrame, endFrame),
      );
    // The audio before the region plays once, from a source of its own.
    const leadInSource =
      startFrame > 0 &&
      this.createSource(sliceBuffer(context, decodedBuffer, 0, startFrame));

    const {positionMs, time} = getStart();
    const toSeconds = frameCount => frameCount / context.sampleRate;
    const frame = this.toFrame(wrapPosition(positionMs, region));
    const leadInFrameCount = Math.max(startFrame - frame, 0);
    this.stopSources(time);
    if (leadInFrameCount > 0) {
      this.startSource(leadInSource, time, toSeconds(frame));
    } else if (leadInSource) {
      releaseSource(leadInSource);
    }
    if (hasLoop) {
      loopSource.loop = true;
      // The default is the buffer's duration, which audio-api can truncate to
      // one frame less. A later time is clamped to the exact length.
      loopSource.loopEnd = loopSource.buffer.duration + 1;
      this.startSource(
        loopSource,
        time + toSeconds(leadInFrameCount),
        toSeconds(Math.max(frame - startFrame, 0)),
      );
    }
    this.region = hasLoop
      ? {
          startMs: toSeconds(startFrame) * 1000,
          endMs: toSeconds(endFrame) * 1000,
        }
      : null;
    this.startPositionMs = positionMs;
    this.startTime = time;
  }

  createSource(buffer) {
    const source = this.context.createBufferSource();
    source.buffer = buffer;
    return source;
  }

  startSource(source, time, offsetSeconds) {
    source.connect(this.context.destination);
    source.start(time, offsetSeconds);
    this.sources.push(source);
  }

  stopSources(time) {
    this.sources.forEach(source => source.stop(time));
    this.replacedSources.push(...this.sources.splice(0));
  }

  releaseReplacedSources() {
    this.replacedSources.splice(0).forEach(releaseSource);
  }

  reportProgress() {
    if (this.context.currentTime > this.startTime) {
      this.releaseReplacedSources();
    }
    const positionMs = this.getPositionMs();
    if (!this.region && positionMs >= this.durationMs) {
      this.pause();
      this.listener.onEnd();
    } else {
      this.listener.onProgress(positionMs);
    }
  }
}
