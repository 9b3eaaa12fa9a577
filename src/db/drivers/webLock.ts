/** Resolves once the Web Lock `name` is held. It is released when the calling page or worker ends. */
export function acquireWebLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}
