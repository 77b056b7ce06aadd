import {
  MINUTE,
  type Business,
  type Member,
  type TimeView,
  type WaitingInvite,
} from '@sbm/contract';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import type { Sync } from './create-sync';
import type { State, Write } from './store';
import { selectBusiness, selectMe, selectStage, type Stage } from './views';

export const SyncContext = createContext<Sync | null>(null);

export const useSelect = useSelector.withTypes<State>();

export function useSync(): Sync {
  const sync = useContext(SyncContext);
  if (!sync) throw new Error('useSync needs a SyncProvider above it.');
  return sync;
}

export interface SessionView {
  stage: Stage;
  email: string | null;
  invites: WaitingInvite[];
  mayCreateBusiness: boolean;
}

export function useSession(): SessionView {
  const stage = useSelect(selectStage);
  const account = useSelect((state) => state.client.account);
  return useMemo(
    () => ({
      stage,
      email: account?.email ?? null,
      invites: account?.invites ?? [],
      mayCreateBusiness: account?.mayCreateBusiness ?? true,
    }),
    [stage, account],
  );
}

/** A screen may draw once more after sign-out, before the router takes it away. */
function useLastKnown<Value>(select: (state: State) => Value | null): Value {
  const value = useSelect(select);
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const known = value ?? last;
  if (!known) throw new Error('This screen is for members of a business.');
  return known;
}

export function useMe(): Member {
  return useLastKnown(selectMe);
}

export function useBusiness(): Business {
  return useLastKnown(selectBusiness);
}

/** The business's zone and the server's time, renewed as each minute begins. */
export function useTimeView(): TimeView {
  const { timeZone } = useBusiness();
  const offset = useSelect((state) => state.client.clockOffset);
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(
      () => setDeviceNow(Date.now()),
      MINUTE - ((Date.now() + offset) % MINUTE),
    );
    return () => clearTimeout(timer);
  }, [deviceNow, offset]);
  return useMemo(() => ({ timeZone, now: deviceNow + offset }), [timeZone, deviceNow, offset]);
}

/** The writes that the server has not accepted yet, oldest first. */
export function useOutbox(): Write[] {
  return useSelect((state) => state.client.writes);
}

/** Why the server would not take the write with this id, while it waits for the member. */
export function useRefusal(writeId: string): Write['refusal'] {
  return useSelect((state) => state.client.writes.find(({ id }) => id === writeId)?.refusal);
}

export function useConnection(): 'online' | 'offline' {
  return useSelect((state) => (state.client.isOnline ? 'online' : 'offline'));
}

export function useDraft(key: string): [text: string, setText: (text: string) => void] {
  const { setDraft } = useSync();
  const text = useSelect((state) => state.client.drafts[key] ?? '');
  return [text, useCallback((typed: string) => setDraft(key, typed), [setDraft, key])];
}
