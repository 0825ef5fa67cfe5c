/** Runs tasks one at a time, in order. A task that rejects does not stop the next. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const promise = this.lastTask.then(task, task);
    this.lastTask = promise;
    return promise;
  }

  /**
   * Returns a function that enqueues `task`. A call that repeats the last
   * pending one, as a double tap does, shares its promise instead.
   */
  createAction<Args extends unknown[], Result>(
    task: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    let pendingCall: {key: string; promise: Promise<Result>} | null = null;

    return (...args) => {
      const key = JSON.stringify(args);
      if (pendingCall?.key === key && pendingCall.promise === this.lastTask) {
        return pendingCall.promise;
      }
      const promise: Promise<Result> = this.enqueue(async () => {
        try {
          return await task(...args);
        } finally {
          if (pendingCall?.promise === promise) {
            pendingCall = null;
          }
        }
      });
      pendingCall = {key, promise};
      return promise;
    };
  }
}
