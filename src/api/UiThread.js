import {Emitter} from '../utils/emitter';

const REQUEST_TIMEOUT_MS = 3000;

/**
 * Requests to a native view, which may never be answered: Android stops running
 * view commands in the background, and its timers with them.
 */
export class UiThread {
  isPaused = false;
  pauseEmitter = new Emitter();

  constructor({platform, lifecycle}) {
    if (platform === 'android') {
      lifecycle.onLeaveForeground(() => {
        this.isPaused = true;
        this.pauseEmitter.emit();
      });
      lifecycle.onForeground(() => {
        this.isPaused = false;
      });
    }
  }

  /** Resolves to the result of `sendRequest()`, or to null without an answer. */
  request(sendRequest) {
    if (this.isPaused) {
      return Promise.resolve(null);
    }
    return new Promise(resolve => {
      const resolveWithNull = () => finish(null);
      const timer = setTimeout(resolveWithNull, REQUEST_TIMEOUT_MS);
      const unsubscribe = this.pauseEmitter.subscribe(resolveWithNull);
      function finish(result) {
        clearTimeout(timer);
        unsubscribe();
        resolve(result);
      }
      sendRequest().then(finish, resolveWithNull);
    });
  }
}
