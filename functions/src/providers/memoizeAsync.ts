/** Shares one result among all calls. A rejection is not kept, so the next call tries again. */
export function memoizeAsync<Value>(
  load: () => Promise<Value>,
): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () => {
    result ??= load().catch(error => {
      result = undefined;
      throw error;
    });
    return result;
  };
}
