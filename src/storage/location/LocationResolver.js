/** Decides which root is in effect, and keeps the journal's fallback time. */
export class LocationResolver {
  constructor({locations, journal}) {
    this.locations = locations;
    this.journal = journal;
  }

  /** Resolves to {driver, status, isICloudAvailable}. LocationStore lists the statuses. */
  async resolveLocation(chosenLocation) {
    const {localDriver} = this.locations;
    const {moveDestination} = this.journal.entry;
    const status = moveDestination ? 'move-incomplete' : 'normal';
    if (chosenLocation === 'local') {
      const isICloudAvailable = await this.locations.isICloudAvailable();
      return {driver: localDriver, status, isICloudAvailable};
    }
    const driver = await this.locations.getDriver('icloud').catch(() => null);
    if (!driver) {
      await this.recordFallback();
      return {
        driver: localDriver,
        status: 'fallback',
        isICloudAvailable: false,
      };
    }
    // Returning at once would hide those files, so the user decides first.
    if (!moveDestination && (await this.hasFallbackFiles())) {
      return {
        driver: localDriver,
        status: 'icloud-returned',
        isICloudAvailable: true,
      };
    }
    await this.clearFallback();
    return {driver, status, isICloudAvailable: true};
  }

  async recordFallback() {
    const {entry} = this.journal;
    if (entry.fallbackStartedAt === null) {
      await this.journal.writeBestEffort({
        ...entry,
        fallbackStartedAt: Date.now(),
      });
    }
  }

  async clearFallback() {
    const {entry} = this.journal;
    if (entry.fallbackStartedAt !== null) {
      await this.journal.writeBestEffort({...entry, fallbackStartedAt: null});
    }
  }

  async hasFallbackFiles() {
    const {fallbackStartedAt} = this.journal.entry;
    if (fallbackStartedAt === null) {
      return false;
    }
    try {
      const files = await this.locations.listFiles('local');
      return files.some(file => file.modifiedAt >= fallbackStartedAt);
    } catch {
      // A root that cannot be listed may hold new files.
      return true;
    }
  }
}
