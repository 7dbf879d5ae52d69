import {action, computed, makeObservable, observableRef} from 'mobx';
import {resolveRegion} from '../../audio/playback/loop_region';

const DEFAULT_LABEL = 'Recording';

/** What is known about one recording's files. */
export class Recording {
  /** 'ready', or a status of UnavailableChip. */
  status = 'loading';
  errorMessage = null;
  /** The result of readM4aHeader, with the audio file's `version`. */
  header = null;
  metadata = null;
  /** Loop markers that are in effect and not yet in `metadata`. */
  unsavedMarkers = null;
  /** The waveform of a recording whose metadata has none. */
  decodedPeaks = null;
  isLoopEnabled = false;

  constructor(id) {
    this.id = id;
    makeObservable(this, {
      status: observableRef,
      errorMessage: observableRef,
      header: observableRef,
      metadata: observableRef,
      unsavedMarkers: observableRef,
      decodedPeaks: observableRef,
      isLoopEnabled: observableRef,
      region: computed,
      update: action,
    });
  }

  get durationMs() {
    return this.header?.durationMs ?? 0;
  }

  get label() {
    return this.metadata?.label ?? null;
  }

  get displayLabel() {
    return this.label || DEFAULT_LABEL;
  }

  get peaks() {
    return this.metadata?.peaks?.length
      ? this.metadata.peaks
      : this.decodedPeaks;
  }

  get region() {
    const markers = this.unsavedMarkers ?? this.metadata ?? {};
    return resolveRegion(markers, this.durationMs);
  }

  get hasLoopMarkers() {
    return this.region.startMs > 0 || this.region.endMs < this.durationMs;
  }

  update(fields) {
    Object.assign(this, fields);
  }
}
