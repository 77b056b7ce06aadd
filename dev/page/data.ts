import { SECOND, type RefusalBody } from '@sbm/contract';
import { useState } from 'react';
import useSWR, { mutate, type SWRConfiguration, type SWRResponse } from 'swr';

const LIVE: SWRConfiguration = {
  refreshInterval: SECOND,
  dedupingInterval: 0,
  focusThrottleInterval: 0,
  // The server is on this computer, so it answers with no network too.
  refreshWhenOffline: true,
  isOnline: () => true,
  onErrorRetry: (_error, _key, _config, retry) => void setTimeout(() => void retry(), SECOND),
};

async function request<Answer>(path: string, init?: RequestInit): Promise<Answer> {
  const response = await fetch(`/dev${path}`, init).catch(() => {
    throw new Error('The server is not answering.');
  });
  const body: unknown = await response.json();
  if (!response.ok) throw new Error((body as RefusalBody).message);
  return body as Answer;
}

/** Reads a route under `/dev`, and again every second while the page is in view. */
export function useLive<Answer>(path: string | undefined): SWRResponse<Answer, Error> {
  return useSWR<Answer, Error>(path, (key: string) => request<Answer>(key), LIVE);
}

export interface Post {
  /** True if it went through, by which time the page shows what changed. */
  send: (body: object) => Promise<boolean>;
  isBusy: boolean;
  problem?: string;
}

export function usePost(path: string): Post {
  const [state, setState] = useState<Omit<Post, 'send'>>({ isBusy: false });

  async function send(body: object): Promise<boolean> {
    setState({ isBusy: true });
    try {
      const headers = { 'content-type': 'application/json' };
      await request(path, { method: 'POST', headers, body: JSON.stringify(body) });
      await mutate(() => true);
      setState({ isBusy: false });
      return true;
    } catch (error) {
      setState({ isBusy: false, problem: (error as Error).message });
      return false;
    }
  }

  return { send, ...state };
}

/** A choice that survives a reload. Each tab has its own, so two tabs can be two customers. */
export function useRemembered(key: string, initial: string): [string, (value: string) => void] {
  const [value, setValue] = useState(() => sessionStorage.getItem(key) ?? initial);
  function remember(next: string): void {
    sessionStorage.setItem(key, next);
    setValue(next);
  }
  return [value, remember];
}
