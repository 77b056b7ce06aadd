import { liveDocKind, startingBlocks, unwrittenDoc, type Job, type LiveDoc } from '@sbm/contract';
import { useMemo, useState } from 'react';
import { useAllStored, useEntity, useList, type EntityView } from '@/sync';

/** A job's doc. A visit that has no row yet shows the checklist that it will get. */
export function useLiveDoc({ id, version, service }: Job): EntityView<LiveDoc> {
  // The first edit gives the job its row a moment before the doc's arrives.
  const [wasUnmade] = useState(version === 0);
  const checklists = useList('listChecklists', wasUnmade ? {} : null);
  const stored = useEntity('getLiveDoc', version > 0 ? { jobId: id } : null);
  const isForeseen = wasUnmade && checklists.status !== 'loading';
  const foreseen = useMemo(
    () => (isForeseen ? [unwrittenDoc(id, 0, startingBlocks(checklists.items, service))] : []),
    [isForeseen, id, checklists.items, service],
  );
  const entity = useAllStored(liveDocKind, foreseen).find((doc) => doc.id === id);
  return entity ? { ...stored, entity, status: 'ready', error: undefined } : stored;
}
