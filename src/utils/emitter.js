/** A list of listeners for one event. */
export class Emitter {
  listeners = new Set();

  /** Adds `listener` and returns the function that removes it. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Calls every listener and resolves when all of them have finished. */
  emit(...args) {
    return Promise.all([...this.listeners].map(listener => listener(...args)));
  }
}
