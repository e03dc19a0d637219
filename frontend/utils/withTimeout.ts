/** Rejects after `timeoutMs`, for native calls that can stay pending forever. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  name: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`${name} timed out after ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
