import {AppError} from '../utils/errors';
import {KeyedQueue} from '../utils/keyed_queue';
import {toFileUrl} from '../utils/paths';

// The default is the hardware rate at creation, which is 16 kHz during a call.
const SAMPLE_RATE = 48000;
// The library frees the buffers of stopped sources only while it renders.
const SUSPEND_DELAY_MS = 200;

/**
 * The shared audio context and the system's audio session. One holder at a
 * time may use them: a recording, its playback or a tab.
 */
export class AudioEngine {
  context = null;
  holder = null;
  suspendTimer = null;
  sessionQueue = new KeyedQueue();

  constructor({AudioContext, AudioManager, decodeAudioData}) {
    this.AudioContext = AudioContext;
    this.AudioManager = AudioManager;
    this.decodeAudioData = decodeAudioData;
    AudioManager.addSystemEventListener('interruption', ({type}) => {
      if (type === 'began') {
        this.revokeHolder();
      }
    });
    AudioManager.addSystemEventListener('routeChange', ({reason}) => {
      // A recording continues on the built-in microphone.
      if (reason === 'OldDeviceUnavailable' && !this.holder?.isRecording) {
        this.revokeHolder();
      }
    });
  }

  get isHeld() {
    return this.holder !== null;
  }

  /**
   * Makes the caller the only source of sound, and resolves to {context,
   * release}. `onRevoked` runs on the next acquire, on an interruption and when
   * headphones are unplugged, possibly before this promise resolves.
   */
  async acquire(onRevoked) {
    const release = await this.replaceHolder({onRevoked}, () =>
      this.resumeContext(),
    );
    return {context: this.context, release};
  }

  /** Frees the session for the recorder, and resolves to {release}. */
  async acquireForRecording(onRevoked) {
    const release = await this.replaceHolder(
      {onRevoked, isRecording: true},
      () => this.deactivateSession(),
    );
    return {release};
  }

  /** Resolves to the whole file as an AudioBuffer, by default at the context's rate. */
  decodeFile(absolutePath, sampleRate = SAMPLE_RATE) {
    // Android release builds read a plain path as a bundled asset.
    return this.decodeAudioData(toFileUrl(absolutePath), sampleRate);
  }

  getContext() {
    this.context ??= new this.AudioContext({sampleRate: SAMPLE_RATE});
    return this.context;
  }

  // On Android, a suspended context never resumes once the output device has
  // changed: the library reopens only a stream that was running at the time.
  async resumeContext() {
    const context = this.getContext();
    try {
      await context.resume();
    } catch {
      this.context = null;
      await context.close();
      await this.getContext().resume();
    }
  }

  async replaceHolder(holder, prepareSession) {
    const previousHolder = this.holder;
    if (previousHolder?.isRecording) {
      throw new AppError(
        'the audio session is held by a recording',
        'Stop recording first.',
      );
    }
    this.holder = holder;
    previousHolder?.onRevoked();
    try {
      await this.sessionQueue.run('session', async () => {
        await prepareSession();
        // On Android this also takes the audio focus from other apps.
        this.AudioManager.observeAudioInterruptions(true);
      });
    } catch (error) {
      this.releaseHolder(holder);
      throw error;
    }
    return () => this.releaseHolder(holder, SUSPEND_DELAY_MS);
  }

  revokeHolder() {
    const {holder} = this;
    holder?.onRevoked();
    // A recording releases the session itself, once its file is finalized.
    if (holder && !holder.isRecording) {
      this.releaseHolder(holder);
    }
  }

  releaseHolder(holder, delayMs = 0) {
    if (this.holder !== holder) {
      return;
    }
    this.holder = null;
    clearTimeout(this.suspendTimer);
    // Android runs no timer in the background, where most interruptions happen.
    if (delayMs === 0) {
      this.suspendIfIdle();
    } else {
      this.suspendTimer = setTimeout(() => this.suspendIfIdle(), delayMs);
    }
  }

  suspendIfIdle() {
    this.sessionQueue.run('session', async () => {
      if (!this.isHeld) {
        this.AudioManager.observeAudioInterruptions(false);
        await this.deactivateSession();
      }
    });
  }

  // The library configures the iOS session only while it believes that the
  // session is inactive, and the recorder changes it without telling the library.
  async deactivateSession() {
    try {
      await this.context?.suspend();
      await this.AudioManager.setAudioSessionActivity(false);
    } catch {
      // iOS refuses while audio is draining. The next holder activates it anyway.
    }
  }
}
