import { MINUTE } from '@sbm/contract';
import { isInFront } from './front';

const CLAIM_LASTS = 10 * MINUTE;
const HEAD_START = 400;
const CLAIMS_KEY = 'claims';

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

/** True in just one of the tabs that ask about the same deed: the one in front, if any is. */
export async function isFirstTabTo(deed: string): Promise<boolean> {
  if (!isInFront()) await wait(HEAD_START * (1 + Math.random()));
  if ('locks' in navigator) {
    return new Promise((answer) => {
      void navigator.locks.request(deed, { ifAvailable: true }, async (lock) => {
        answer(lock !== null);
        if (lock) await wait(CLAIM_LASTS);
      });
    });
  }
  const claims = localStorage.getItem(CLAIMS_KEY)?.split('\n') ?? [];
  if (claims.includes(deed)) return false;
  localStorage.setItem(CLAIMS_KEY, [...claims.slice(-50), deed].join('\n'));
  return true;
}

function wait(milliseconds: number): Promise<void> {
  return new Promise((resume) => setTimeout(resume, milliseconds));
}
