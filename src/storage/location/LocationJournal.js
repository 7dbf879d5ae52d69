const STORAGE_KEY = 'locationJournal';

const EMPTY_ENTRY = {moveDestination: null, fallbackStartedAt: null};

/**
 * What the next launch must know about the storage location: the destination of
 * an unfinished move, and since when the local root has replaced iCloud.
 */
export class LocationJournal {
  entry = EMPTY_ENTRY;

  constructor({keyValueStorage}) {
    this.keyValueStorage = keyValueStorage;
  }

  async load() {
    const storedEntry = await this.keyValueStorage
      .getItem(STORAGE_KEY)
      .then(JSON.parse)
      .catch(() => null);
    this.entry = {...EMPTY_ENTRY, ...storedEntry};
  }

  /** Replaces the entry. It stays as it was if the write rejects. */
  async write(fields) {
    const entry = {...EMPTY_ENTRY, ...fields};
    await this.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(entry));
    this.entry = entry;
  }

  /** Replaces the entry, in memory only if the write fails. Never rejects. */
  async writeBestEffort(fields) {
    await this.write(fields).catch(() => {
      this.entry = {...EMPTY_ENTRY, ...fields};
    });
  }
}
