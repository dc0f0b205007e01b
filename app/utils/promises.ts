/** The rejection handler of an operation whose failure is reported elsewhere, or has no consequence. */
export function ignoreError(): void {}

/** Resolves when `operation` settles or after `timeoutMs`, whichever is first. Never rejects. */
export function waitAtMost(
  operation: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  return new Promise(resolve => {
    const handle = setTimeout(resolve, timeoutMs);
    operation.catch(ignoreError).then(() => {
      clearTimeout(handle);
      resolve();
    });
  });
}

export interface Deferred {
  promise: Promise<void>;
  resolve(): void;
}

export function createDeferred(): Deferred {
  let resolve!: () => void;
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return {promise, resolve};
}

/** Runs tasks one at a time, in call order. A failed task does not affect the next one. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(ignoreError);
    return result;
  }

  /** Resolves when every task that has been queued so far has settled. */
  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
