/** Runs the tasks of one key in order, and different keys concurrently. */
export class KeyedQueue {
  tails = new Map();

  /** Runs `task` after the earlier tasks of `key`, and returns its result. */
  run(key, task) {
    const result = (this.tails.get(key) ?? Promise.resolve()).then(task);
    const release = () => {
      if (this.tails.get(key) === tail) {
        this.tails.delete(key);
      }
    };
    const tail = result.then(release, release);
    this.tails.set(key, tail);
    return result;
  }

  async waitUntilIdle() {
    while (this.tails.size > 0) {
      await Promise.all(this.tails.values());
    }
  }
}
