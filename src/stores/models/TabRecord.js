import {action, makeObservable, observableRef} from 'mobx';
import {AppError} from '../../utils/errors';

const MISSING_MESSAGE = 'This tab’s file is missing.';

/** What is known about one tab file, for its chip. */
export class TabRecord {
  /** 'ready', or a status of UnavailableChip. */
  status = 'loading';
  /** The cause of the status 'damaged' or 'offline'. */
  message = null;
  /** The content while the status is 'ready'. */
  tab = null;
  /** The file text that `tab` was read from or saved as, if any. */
  text = null;

  constructor(id) {
    this.id = id;
    makeObservable(this, {
      status: observableRef,
      message: observableRef,
      tab: observableRef,
      setState: action,
    });
  }

  setState({status, message = null, tab = null, text = null}) {
    // The same text keeps the same `tab`, so that a rescan redraws no preview.
    if (text === null || text !== this.text) {
      Object.assign(this, {status, message, tab, text});
    }
  }

  assertReady() {
    if (this.status !== 'ready') {
      throw new AppError(
        `status of tab ${this.id} must be ready, received ${this.status}`,
        this.message ?? MISSING_MESSAGE,
      );
    }
  }
}
