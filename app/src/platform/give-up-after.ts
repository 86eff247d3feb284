/** Neither a phone's search for a fix nor a browser's permission prompt ends by itself. */
export function giveUpAfter<T>(limitMs: number, work: Promise<T>): Promise<T | 'unavailable'> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('unavailable'), limitMs);
    work.then(resolve, () => resolve('unavailable')).finally(() => clearTimeout(timer));
  });
}
