/**
 * Runs shared tasks concurrently, and an exclusive task alone. An exclusive
 * task that is only waiting blocks nothing, so shared tasks can be nested.
 */
export class ReadWriteLock {
  sharedTasks = new Set();
  exclusiveTask = null;

  async runShared(task) {
    while (this.exclusiveTask) {
      await this.exclusiveTask;
    }
    const result = Promise.resolve().then(task);
    const release = () => this.sharedTasks.delete(completion);
    const completion = result.then(release, release);
    this.sharedTasks.add(completion);
    return result;
  }

  async runExclusive(task) {
    while (this.exclusiveTask || this.sharedTasks.size > 0) {
      await Promise.all([this.exclusiveTask, ...this.sharedTasks]);
    }
    const result = Promise.resolve().then(task);
    const release = () => {
      this.exclusiveTask = null;
    };
    this.exclusiveTask = result.then(release, release);
    return result;
  }
}
