import {action, makeObservable, observableRef} from 'mobx';
import {computePeaks} from '../../formats/recordings/peaks';
import {Emitter} from '../../utils/emitter';
import {AppError} from '../../utils/errors';

export const MAX_RECORDING_MS = 30 * 60 * 1000;

// Finalizing the file and saving the note need space too.
const MIN_FREE_BYTES = 20 * 1024 * 1024;
const FREE_SPACE_CHECK_INTERVAL_MS = 5000;

const STOP_NOTICES = {
  interruption: 'Recording was interrupted. What you had so far is saved.',
  limit: 'Recordings stop at 30 minutes. This one is saved.',
  storage:
    'Your phone is almost out of space, so the recording was stopped and saved.',
  background: 'Recording stopped when you left Riffleaf, and is saved.',
};

/** The recording in progress: idle, requesting-permission, recording, saving. */
export class RecorderStore {
  status = 'idle';
  quality = 'standard';
  elapsedMs = 0;
  /** One meter reading per progress event. It grows whenever `elapsedMs` does. */
  amplitudes = [];
  /** Resolves to {pending, lease} once the recorder runs, or to null. */
  startup = null;
  lastSpaceCheckMs = 0;
  permissionDeniedEmitter = new Emitter();

  constructor(collaborators) {
    this.recorder = collaborators.soundRecorder;
    this.permission = collaborators.microphonePermission;
    this.audioEngine = collaborators.audioEngine;
    this.fileSystem = collaborators.fileSystem;
    this.playbackStore = collaborators.playbackStore;
    this.pendingStore = collaborators.pendingRecordingStore;
    this.settingsStore = collaborators.settingsStore;
    this.messageStore = collaborators.messageStore;
    makeObservable(this, {
      status: observableRef,
      quality: observableRef,
      elapsedMs: observableRef,
      setStatus: action,
      reset: action,
      handleProgress: action,
    });
    collaborators.lifecycle.onLeaveForeground(() =>
      this.recorder.canRecordInBackground
        ? undefined
        : this.stopRecording('background'),
    );
  }

  onPermissionDenied(listener) {
    return this.permissionDeniedEmitter.subscribe(listener);
  }

  /**
   * Starts recording, and resolves once it runs or has failed. The result goes
   * into `note`, or else into a new note in `directoryPath`.
   */
  async startRecording({note = null, directoryPath = note?.directoryPath}) {
    if (this.status !== 'idle') {
      return;
    }
    this.reset();
    this.setStatus('requesting-permission');
    try {
      if (!(await this.permission.request())) {
        this.setStatus('idle');
        this.permissionDeniedEmitter.emit();
        return;
      }
      this.setStatus('recording');
      const startup = this.startRecorder({note, directoryPath});
      this.startup = startup.catch(() => null);
      await startup;
    } catch (error) {
      this.setStatus('idle');
      this.messageStore.showError(
        error,
        'Couldn’t start recording. Another app may be using the microphone.',
      );
    }
  }

  /** Stops and saves. `cause` is a key of STOP_NOTICES if the user did not ask. */
  stopRecording(cause) {
    return this.finishRecording(async pending => {
      const isSaved = await this.pendingStore.save({
        ...pending,
        elapsedMs: this.elapsedMs,
        peaks: computePeaks(this.amplitudes),
      });
      if (isSaved && cause) {
        this.messageStore.showToast(STOP_NOTICES[cause]);
      }
    });
  }

  cancelRecording() {
    return this.finishRecording(pending => this.pendingStore.discard(pending));
  }

  setStatus(status) {
    this.status = status;
  }

  reset() {
    this.quality = this.settingsStore.values.recordingQuality;
    this.elapsedMs = 0;
    this.amplitudes = [];
    this.lastSpaceCheckMs = 0;
  }

  async isStorageLow() {
    const freeBytes = await this.fileSystem
      .getFreeBytes()
      .catch(() => Infinity);
    return freeBytes < MIN_FREE_BYTES;
  }

  async startRecorder(destination) {
    if (await this.isStorageLow()) {
      throw new AppError(
        `free space is under ${MIN_FREE_BYTES} bytes`,
        'There isn’t enough free space to record.',
      );
    }
    await this.playbackStore.stop();
    const {quality} = this;
    const stopOnInterruption = () => this.stopRecording('interruption');
    const pending = await this.pendingStore.create({...destination, quality});
    let lease;
    try {
      lease = await this.audioEngine.acquireForRecording(stopOnInterruption);
      await this.recorder.start({
        absolutePath: pending.absolutePath,
        quality,
        onProgress: progress => this.handleProgress(progress),
        onStalled: stopOnInterruption,
      });
      return {pending, lease};
    } catch (error) {
      lease?.release();
      await this.pendingStore.discard(pending);
      throw error;
    }
  }

  // Only the first caller gets past the status check, so a Stop that races an
  // interruption produces one recording.
  async finishRecording(handleFile) {
    if (this.status !== 'recording') {
      return;
    }
    this.setStatus('saving');
    const started = await this.startup;
    if (started) {
      await this.recorder.stop();
      started.lease.release();
      await handleFile(started.pending);
      this.setStatus('idle');
    }
  }

  handleProgress({elapsedMs, amplitude}) {
    this.amplitudes.push(amplitude);
    this.elapsedMs = elapsedMs;
    if (elapsedMs >= MAX_RECORDING_MS) {
      this.stopRecording('limit');
    } else if (
      elapsedMs - this.lastSpaceCheckMs >=
      FREE_SPACE_CHECK_INTERVAL_MS
    ) {
      this.lastSpaceCheckMs = elapsedMs;
      this.isStorageLow().then(isLow => isLow && this.stopRecording('storage'));
    }
  }
}
