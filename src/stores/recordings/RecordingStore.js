import {runInAction} from 'mobx';
import {computePeaks} from '../../formats/recordings/peaks';
import {normalizeLabel} from '../../formats/recordings/recording_json';
import {getUserMessage} from '../../utils/errors';
import {KeyedQueue} from '../../utils/keyed_queue';
import {Recording} from '../models/Recording';

// At this rate, an hour decodes to the size of a 5 minute loop.
const WAVEFORM_SAMPLE_RATE = 4000;
const MAX_WAVEFORM_DURATION_MS = 60 * 60 * 1000;

/** The recordings that have been shown, kept in step with their files. */
export class RecordingStore {
  recordings = new Map();
  queue = new KeyedQueue();

  constructor({
    recordingFiles,
    audioEngine,
    noteStore,
    mediaStore,
    messageStore,
  }) {
    this.files = recordingFiles;
    this.audioEngine = audioEngine;
    this.mediaStore = mediaStore;
    this.messageStore = messageStore;
    noteStore.onRescan(() => this.refreshAll());
    // A save that is still queued would recreate the metadata file.
    mediaStore.onBeforeDelete(({id}) => this.queue.run(id, () => {}));
    mediaStore.onDelete(({type, id}) => {
      if (type === 'audio' && this.recordings.has(id)) {
        this.recordings.get(id).update({status: 'missing'});
      }
    });
  }

  /** Returns the recording at once, and loads it on first use. */
  getRecording(id) {
    if (!this.recordings.has(id)) {
      this.recordings.set(id, new Recording(id));
      this.refresh(this.recordings.get(id));
    }
    return this.recordings.get(id);
  }

  /** Downloads and reads the recording. Its `status` tells the result. */
  async loadRecording(id) {
    const recording = this.getRecording(id);
    await this.refresh(recording, {shouldDownload: true});
    return recording;
  }

  /** A blank `text` removes the label. Rejects if it cannot be saved. */
  async renameRecording(recording, text) {
    const label = normalizeLabel(text);
    await this.queue.run(recording.id, () => this.save(recording, {label}));
    this.mediaStore.setMediaName(
      {type: 'audio', id: recording.id},
      label ?? '',
    );
  }

  /** Applies `region` at once. After a failed save, the next rescan retries. */
  async setRegion(recording, {startMs, endMs}) {
    const unsavedMarkers = {
      loopStartMs: startMs > 0 ? startMs : null,
      loopEndMs: endMs < recording.durationMs ? endMs : null,
    };
    recording.update({unsavedMarkers});
    try {
      await this.queue.run(recording.id, () => this.saveMarkers(recording));
    } catch (error) {
      this.messageStore.showError(error, 'Couldn’t save the loop markers.');
    }
  }

  /** Sets `region` and turns the loop on, so that the change is heard. */
  setLoop(recording, region) {
    return runInAction(() => {
      recording.update({isLoopEnabled: true});
      return this.setRegion(recording, region);
    });
  }

  /** Computes the waveform of a recording that has none, one file at a time. */
  loadPeaks(recording) {
    return this.queue.run('decode', async () => {
      if (recording.peaks || recording.durationMs > MAX_WAVEFORM_DURATION_MS) {
        return;
      }
      const decodedPeaks = await this.audioEngine
        .decodeFile(
          this.files.getAbsolutePath(recording.id),
          WAVEFORM_SAMPLE_RATE,
        )
        .then(buffer => computePeaks(buffer.getChannelData(0)))
        .catch(() => []);
      recording.update({decodedPeaks});
    });
  }

  refreshAll() {
    return Promise.all(
      [...this.recordings.values()]
        .filter(recording => recording.status !== 'downloading')
        .map(recording => this.refresh(recording)),
    );
  }

  refresh(recording, {shouldDownload = false} = {}) {
    return this.queue.run(recording.id, async () => {
      try {
        let status = await this.files.getAudioStatus(recording.id);
        if (status === 'not-downloaded' && shouldDownload) {
          recording.update({status: 'downloading', errorMessage: null});
          await this.files.downloadAudio(recording.id);
          status = 'available';
        }
        if (status === 'available') {
          await this.readFiles(recording);
        } else {
          recording.update({status, header: null, errorMessage: null});
        }
      } catch (error) {
        recording.update({
          status: recording.status === 'downloading' ? 'offline' : 'damaged',
          errorMessage: getUserMessage(
            error,
            'The recording couldn’t be read.',
          ),
        });
      }
    });
  }

  async readFiles(recording) {
    const {id} = recording;
    if (recording.status === 'downloading') {
      recording.update({status: 'loading'});
    }
    const version = await this.files.getAudioVersion(id);
    if (version !== recording.header?.version) {
      const header = {...(await this.files.readHeader(id)), version};
      recording.update({header, decodedPeaks: null});
    }
    // The audio plays without its metadata, so neither a download nor a damaged
    // file may hold it up.
    const isMetadataRemote =
      (await this.files.getMetadataStatus(id)) === 'not-downloaded';
    const metadataRead = this.files.readMetadata(id).then(
      metadata => recording.update({metadata}),
      () => {},
    );
    if (!isMetadataRemote) {
      await metadataRead;
    }
    recording.update({status: 'ready', errorMessage: null});
    await this.saveMarkers(recording).catch(() => {});
  }

  async saveMarkers(recording) {
    const markers = recording.unsavedMarkers;
    if (markers) {
      await this.save(recording, markers);
      if (recording.unsavedMarkers === markers) {
        recording.update({unsavedMarkers: null});
      }
    }
  }

  async save(recording, changes) {
    const metadata = await this.files.updateMetadata(recording.id, {
      changes,
      header: recording.header,
      defaults: {peaks: recording.peaks},
    });
    recording.update({metadata});
  }
}
