const TIMEOUT_MS = 15_000;

/** Rejects when `promise` has not settled within 15 s. Some native calls never settle without a signal. */
export function rejectAfterTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No result within ${TIMEOUT_MS} ms.`)), TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
