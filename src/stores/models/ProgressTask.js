import {action, makeObservable, observable} from 'mobx';

/** The progress and cancellation of one long operation. */
export class ProgressTask {
  /** From 0 to 1, or null while the amount of work is unknown. */
  fraction = null;
  isCanceled = false;
  isCancelable = true;
  isFinished = false;

  constructor() {
    makeObservable(this, {
      fraction: observable,
      isCanceled: observable,
      isCancelable: observable,
      isFinished: observable,
      reportProgress: action,
      disableCancel: action,
      cancel: action,
      finish: action,
    });
    this.cancellation = new Promise(resolve => {
      this.resolveCancellation = resolve;
    });
  }

  /** Throws if the task was canceled, which ends the work between two steps. */
  reportProgress(fraction) {
    this.assertNotCanceled();
    this.fraction = fraction;
  }

  /** Awaits `promise`, which must be safe to abandon, or throws on cancel. */
  async waitFor(promise) {
    const result = await Promise.race([promise, this.cancellation]);
    this.assertNotCanceled();
    return result;
  }

  /** Marks the point after which the work runs to its end. */
  disableCancel() {
    this.assertNotCanceled();
    this.isCancelable = false;
  }

  cancel() {
    if (this.isCancelable) {
      this.isCanceled = true;
      this.resolveCancellation();
    }
  }

  finish() {
    this.isFinished = true;
  }

  assertNotCanceled() {
    if (this.isCanceled) {
      throw new Error('task was canceled');
    }
  }
}
