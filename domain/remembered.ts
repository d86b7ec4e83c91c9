import QuickLRU from 'quick-lru';

/** A pure function of a short text that keeps its latest `maxSize` results. */
export function remembered<Result>(compute: (text: string) => Result, maxSize: number): (text: string) => Result {
  const results = new QuickLRU<string, Result>({ maxSize });
  return (text) => {
    let result = results.get(text);
    if (result === undefined) results.set(text, (result = compute(text)));
    return result;
  };
}
