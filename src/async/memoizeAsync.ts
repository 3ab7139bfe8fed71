/** Shares one call of `task` between all callers. After a rejection, the next call retries. */
export function memoizeAsync<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () => {
    result ??= task().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
