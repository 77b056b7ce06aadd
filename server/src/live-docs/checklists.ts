import { checklistKind, serviceKey, type Checklist, type Job } from '@sbm/contract';
import { invalid } from '../core/refusal.ts';
import { entityTable, isOneOf } from '../database/entity-table.ts';
import { violates } from '../database/errors.ts';
import type { EntityColumns } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';

declare module '../database/tables.ts' {
  interface Tables {
    checklists: EntityColumns<Checklist> & { serviceKey: string };
  }
}

export const checklists = entityTable('checklists', checklistKind);

export function refuseSecondChecklist(error: unknown): never {
  throw violates(error, 'one_checklist_per_service')
    ? invalid('This service already has a checklist.', 'service')
    : error;
}

export function checklistsFor(tx: Tx, jobs: Job[]): Promise<Checklist[]> {
  const keys = jobs.map(({ service }) => serviceKey(service));
  return checklists.select(tx).where(isOneOf('serviceKey', keys)).execute();
}
