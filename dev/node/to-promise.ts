/**
 * Runs a synchronous Node call as a port method. Errors from `node:fs` and addons come from
 * another realm under Jest and fail `instanceof Error`, so they are wrapped.
 */
export function toPromise<Result>(operation: () => Result): Promise<Result> {
  try {
    return Promise.resolve(operation());
  } catch (cause) {
    return Promise.reject(new Error(String(cause), { cause }));
  }
}
