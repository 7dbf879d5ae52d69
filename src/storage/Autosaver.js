const IDLE_DELAY_MS = 1000;
const MAX_DELAY_MS = 5000;
const RETRY_DELAY_MS = 5000;

/**
 * Calls `save` 1 s after the last edit, and at least every 5 s during
 * continuous editing. Saves never overlap, and a failed one is retried.
 * `onSettled` receives the error of each attempt, or null on success.
 */
export class Autosaver {
  hasUnsavedEdits = false;
  idleTimer = null;
  deadlineTimer = null;
  lastAttempt = Promise.resolve(true);

  constructor({save, onSettled}) {
    this.save = save;
    this.onSettled = onSettled;
  }

  markEdited() {
    this.hasUnsavedEdits = true;
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => this.flush(), IDLE_DELAY_MS);
    this.deadlineTimer ??= setTimeout(() => this.flush(), MAX_DELAY_MS);
  }

  /** Saves now. Resolves to whether the edits so far were saved; never rejects. */
  flush() {
    this.lastAttempt = this.lastAttempt.then(() => this.attemptSave());
    return this.lastAttempt;
  }

  /** Drops the unsaved edits, and resolves when no save is running. */
  async discard() {
    this.reset();
    await this.lastAttempt;
    // A running save that failed has scheduled its retry.
    this.reset();
  }

  async attemptSave() {
    if (!this.hasUnsavedEdits) {
      return true;
    }
    this.reset();
    try {
      await this.save();
    } catch (error) {
      this.hasUnsavedEdits = true;
      this.deadlineTimer ??= setTimeout(() => this.flush(), RETRY_DELAY_MS);
      this.onSettled(error);
      return false;
    }
    this.onSettled(null);
    return true;
  }

  reset() {
    this.hasUnsavedEdits = false;
    clearTimeout(this.idleTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = null;
  }
}
