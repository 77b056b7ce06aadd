/** Reports the keys that another tab changes. */
export function onStorageChange(listener: (key: string) => void): () => void {
  const report = ({ key }: StorageEvent): void => void (key && listener(key));
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
}

export const locks = {
  // Plain-http addresses have no Web Locks. Tabs may then both send the outbox's oldest write,
  // and its idempotency key makes that one write.
  hold: async <Result>(name: string, work: () => Promise<Result>): Promise<Result> =>
    'locks' in navigator ? navigator.locks.request(name, work) : work(),
};
