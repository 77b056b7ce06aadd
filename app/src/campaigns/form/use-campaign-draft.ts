import { useMemo } from 'react';
import type { WallClock } from '@sbm/contract';
import { newId } from '@/device';
import { useDraft } from '@/sync';

export interface Audience {
  tags: string[];
  pastCustomers: boolean;
  everyone: boolean;
}

export interface Draft extends Audience {
  /** The campaign's id, made with the first change, so that no repeat of Send makes a second one. */
  id?: string;
  template: string;
  /** Null sends it now. */
  later: WallClock | null;
}

export interface KeptDraft {
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
  clear: () => void;
}

export const BULK_DRAFT_KEY = 'bulk-message';

const BLANK: Draft = { template: '', tags: [], pastCustomers: false, everyone: false, later: null };

/** A campaign being written, which stays on this device until it is sent or cleared. */
export function useCampaignDraft(key: string, initial?: Partial<Draft>): KeptDraft {
  const [stored, store] = useDraft(key);
  const kept = useMemo(() => JSON.parse(stored || '{}') as Partial<Draft>, [stored]);
  return {
    draft: { ...BLANK, ...initial, ...kept },
    change: (changes) => store(JSON.stringify({ id: newId(), ...kept, ...changes })),
    clear: () => store(''),
  };
}
