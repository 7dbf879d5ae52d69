import {Emitter} from '../utils/emitter';

/** Reports when the app enters and leaves the foreground. */
export class AppLifecycle {
  foregroundEmitter = new Emitter();
  leaveEmitter = new Emitter();

  constructor({AppState}) {
    // iOS can terminate an app from the switcher while it is only 'inactive',
    // so that state already counts as leaving.
    AppState.addEventListener('change', state =>
      state === 'active'
        ? this.foregroundEmitter.emit()
        : this.leaveEmitter.emit(),
    );
  }

  onForeground(listener) {
    return this.foregroundEmitter.subscribe(listener);
  }

  /** On iOS, `listener` runs for both 'inactive' and 'background'. */
  onLeaveForeground(listener) {
    return this.leaveEmitter.subscribe(listener);
  }

  /** Runs the leave listeners, which save all pending edits. */
  savePendingEdits() {
    return this.leaveEmitter.emit();
  }
}
