import {action, makeObservable, observableRef} from 'mobx';
import {KeyedQueue} from '../../utils/keyed_queue';
import {describeFinishedMove} from './location_messages';

/**
 * The storage location in effect, and the changes between the two. `status` is:
 *
 * - 'normal'
 * - 'fallback': iCloud is chosen but unavailable, so the local root is in effect
 * - 'icloud-returned': it is available again, and files were written meanwhile
 * - 'move-incomplete': the other location still has files of an unfinished move
 * - 'resuming': that move is running again
 */
export class LocationStore {
  location = 'local';
  status = 'normal';
  isICloudAvailable = false;
  /** {destination, phase, doneCount, totalCount} during a move, else null. */
  progress = null;
  mover = null;
  queue = new KeyedQueue();

  constructor({
    storageRoot,
    locations,
    journal,
    resolver,
    settingsStore,
    messageStore,
  }) {
    this.storageRoot = storageRoot;
    this.locations = locations;
    this.journal = journal;
    this.resolver = resolver;
    this.settingsStore = settingsStore;
    this.messageStore = messageStore;
    this.isICloudSupported = locations.isICloudSupported;
    makeObservable(this, {
      location: observableRef,
      status: observableRef,
      isICloudAvailable: observableRef,
      progress: observableRef,
      setState: action,
    });
  }

  get label() {
    if (this.location === 'icloud') {
      return 'iCloud';
    }
    return this.isICloudSupported ? 'On this iPhone' : 'On this phone';
  }

  /** Differs from `location` while the local root replaces iCloud. */
  get chosenLocation() {
    return this.isICloudSupported
      ? (this.journal.entry.moveDestination ??
          this.settingsStore.values.storageLocation)
      : 'local';
  }

  /** Whether files are moving, during which nothing can be read or saved. */
  get isAccessPaused() {
    return this.progress?.phase === 'move';
  }

  /** Opens the storage root. An unfinished move resumes in the background. */
  async start() {
    await this.journal.load();
    const {driver, ...state} = await this.resolver.resolveLocation(
      this.chosenLocation,
    );
    this.storageRoot.open(driver);
    this.setState({...state, location: driver.location});
    // Without the marker file, only an empty root is hidden from Files.
    await this.locations.writeMarkerFile().catch(() => {});
    if (this.canResumeMove()) {
      this.resumeMove();
    }
  }

  /** Follows iCloud's availability. Resolves after every earlier change. */
  refresh() {
    return this.enqueueChange(async () => {
      const wasAvailable = this.isICloudAvailable;
      await this.applyLocation();
      if (!wasAvailable && this.canResumeMove()) {
        await this.runResumedMove(this.chosenLocation);
      }
    });
  }

  /** A failed file operation can be the first sign that iCloud has gone. */
  async checkForLostICloud() {
    if (this.location === 'icloud') {
      await this.refresh();
    }
  }

  /** Resolves to the number of files that a switch would move. */
  async countFiles() {
    return (await this.locations.listFiles(this.location)).length;
  }

  switchLocation(location, {shouldMoveFiles}) {
    return this.enqueueChange(() =>
      shouldMoveFiles ? this.runMove(location) : this.runSwitch(location),
    );
  }

  /** Moves what the other location still has to the chosen one. */
  resumeMove() {
    return this.enqueueChange(() => this.runResumedMove(this.chosenLocation));
  }

  /** Ends a move that is still in its 'download' phase. */
  cancelMove() {
    this.mover?.cancelDownloads();
  }

  async enqueueChange(task) {
    await this.storageRoot.ready;
    try {
      await this.queue.run('location', task);
    } catch (error) {
      this.messageStore.showError(
        error,
        'Couldn’t finish changing the storage location. No file was lost.',
      );
    }
  }

  canResumeMove() {
    return this.status === 'move-incomplete' && this.isICloudAvailable;
  }

  async applyLocation() {
    if (
      this.status === 'fallback' &&
      (await this.locations.isICloudAvailable())
    ) {
      // Edits that are still pending count as written during the fallback.
      await this.storageRoot.savePendingEdits();
    }
    const {driver, ...state} = await this.resolver.resolveLocation(
      this.chosenLocation,
    );
    const hasChanged = driver.location !== this.storageRoot.location;
    this.setState({...state, location: driver.location});
    if (hasChanged) {
      await (state.status === 'fallback'
        ? this.storageRoot.replaceLostDriver(driver)
        : this.storageRoot.changeDriver(driver));
    }
  }

  async runSwitch(location) {
    // Rejects before any change if the location is unavailable.
    await this.locations.getDriver(location);
    await this.journal.write({});
    await this.settingsStore.update({storageLocation: location});
    await this.applyLocation();
  }

  runResumedMove(location) {
    this.setState({status: 'resuming'});
    return this.runMove(location);
  }

  async runMove(destination) {
    const setProgress = step =>
      this.setState({progress: {destination, ...step}});
    setProgress({phase: 'prepare', doneCount: 0, totalCount: 0});
    // When a move resumes, an open file is already the destination's, and stays.
    const isRootChanging = this.storageRoot.location !== destination;
    try {
      const mover = await this.locations.createMover(destination, {
        onProgress: setProgress,
        onRename: (...paths) =>
          isRootChanging && this.storageRoot.reportRename(...paths),
      });
      this.mover = mover;
      if (!(await mover.downloadFiles())) {
        return;
      }
      // Input stops here, before changeDriver saves the pending edits.
      setProgress({phase: 'move', doneCount: 0, totalCount: 0});
      await this.journal.write({moveDestination: destination});
      const isStored = await this.settingsStore.update({
        storageLocation: destination,
      });
      this.setState({location: destination});
      await this.storageRoot.changeDriver(mover.destination, () =>
        mover.moveFiles(),
      );
      // Until the setting is stored, only the journal names the new location.
      if (isStored) {
        await this.journal.write({});
      }
      this.messageStore.showToast(
        describeFinishedMove(destination, mover.collisionCounts),
      );
    } finally {
      this.setState({progress: null, mover: null});
      await this.applyLocation();
    }
  }

  setState(fields) {
    Object.assign(this, fields);
  }
}
