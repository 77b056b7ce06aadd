import type { ContactSelection } from '@sbm/contract';
import { useState } from 'react';

export type ContactFilter = NonNullable<ContactSelection['matching']>;

interface Ticks {
  /** Set once all that match this filter were selected. `ids` are then the exceptions. */
  allOf?: string;
  ids: string[];
}

export interface Selection {
  isActive: boolean;
  count: number;
  isAll: boolean;
  /** As the routes take it. */
  input: ContactSelection;
  has: (id: string) => boolean;
  toggle: (id: string) => void;
  selectAll: () => void;
  selectNone: () => void;
  end: () => void;
}

const NONE: Ticks = { ids: [] };

/** Single ticks last from one search to the next. "All that match" ends with its search. */
export function useSelection(matching: ContactFilter, matchCount: number = 0): Selection {
  const [ticks, setTicks] = useState<Ticks>();
  const filterKey = JSON.stringify(matching);
  if (ticks?.allOf && ticks.allOf !== filterKey) setTicks(NONE);
  const { allOf, ids } = ticks ?? NONE;
  return {
    isActive: !!ticks,
    count: allOf ? Math.max(0, matchCount - ids.length) : ids.length,
    isAll: !!allOf && ids.length === 0,
    input: allOf ? { matching, except: ids } : { contactIds: ids },
    has: (id) => ids.includes(id) === !allOf,
    toggle: (id) =>
      setTicks({
        allOf,
        ids: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      }),
    selectAll: () => setTicks({ allOf: filterKey, ids: [] }),
    selectNone: () => setTicks(NONE),
    end: () => setTicks(undefined),
  };
}
