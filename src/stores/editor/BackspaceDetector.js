const QUIET_PERIOD_MS = 100;

/**
 * Detects a Backspace that deleted nothing, for which the inputs have no event.
 * iOS reports the key before the edit and Android sometimes after it, so the
 * text must stay unchanged for a moment on both sides of the key.
 */
export class BackspaceDetector {
  changedAt = -Infinity;
  timer = null;

  constructor(onDetected) {
    this.onDetected = onDetected;
  }

  handleBackspace() {
    if (Date.now() - this.changedAt >= QUIET_PERIOD_MS) {
      // A held key repeats faster than the period, so it never gets this far.
      clearTimeout(this.timer);
      this.timer = setTimeout(this.onDetected, QUIET_PERIOD_MS);
    }
  }

  handleChange() {
    this.changedAt = Date.now();
    clearTimeout(this.timer);
  }
}
