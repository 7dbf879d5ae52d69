import {BufferLoopPlayer} from './BufferLoopPlayer';
import {SeekLoopPlayer} from './SeekLoopPlayer';

/**
 * A LoopPlayer plays one recording. Its calls must not overlap.
 *
 *   play(positionMs, region)  Starts, resumes or seeks. It plays up to `region`
 *                             and then repeats it; with null it plays to the end.
 *   setRegion(region)         Changes the region without moving the position.
 *   pause()
 *   stop()                    Also frees the file and the decoded audio.
 *   getPositionMs()
 *
 * It calls its listener's onProgress(positionMs), onEnd() and onInterrupted().
 */

// Decoded audio takes 11.5 MB per minute and channel.
const MAX_DECODED_DURATION_MS = 5 * 60 * 1000;

export class LoopPlayerFactory {
  constructor({audioEngine, soundPlayer}) {
    this.audioEngine = audioEngine;
    this.soundPlayer = soundPlayer;
  }

  createStreamingPlayer({absolutePath, listener}) {
    const {soundPlayer} = this;
    return new SeekLoopPlayer({soundPlayer, absolutePath, listener});
  }

  /** Resolves to null if the recording is too long or cannot be decoded. */
  async createGaplessPlayer({absolutePath, header, listener}) {
    if (header.durationMs > MAX_DECODED_DURATION_MS) {
      return null;
    }
    const decodedBuffer = await this.audioEngine
      .decodeFile(absolutePath)
      .catch(() => null);
    const getContext = () => this.audioEngine.getContext();
    return (
      decodedBuffer &&
      new BufferLoopPlayer({getContext, decodedBuffer, header, listener})
    );
  }
}
