import {
  checklistKind,
  serviceKey,
  type CheckedInput,
  type Checklist,
  type Job,
} from '@sbm/contract';
import { invalid } from '../core/refusal.ts';
import { entityTable, isOneOf } from '../database/entity-table.ts';
import { violates } from '../database/errors.ts';
import type { EntityColumns } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';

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

export function checklistsFor(tx: Tx, jobs: Pick<Job, 'service'>[]): Promise<Checklist[]> {
  const keys = jobs.map(({ service }) => serviceKey(service));
  return checklists.select(tx).where(isOneOf('serviceKey', keys)).execute();
}

export function createChecklist(
  tx: Tx,
  _actor: Actor,
  checklist: CheckedInput<'createChecklist'>,
): Promise<Checklist> {
  return checklists
    .insert(tx, { ...checklist, serviceKey: serviceKey(checklist.service), createdAt: tx.now })
    .catch(refuseSecondChecklist);
}
