import { checklistKind, foldText, type Block, type Checklist } from '@sbm/contract';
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

/** `AC tune-up` and `ac Tune up` are one service. */
export function serviceKey(service: string): string {
  return foldText(service) || service;
}

export function refuseSecondChecklist(error: unknown): never {
  throw violates(error, 'one_checklist_per_service')
    ? invalid('This service already has a checklist.', 'service')
    : error;
}

/** Answers with the function that gives a service's starting blocks. */
export async function startingBlocks(
  tx: Tx,
  services: string[],
): Promise<(service: string) => Block[]> {
  const found = await checklists
    .select(tx)
    .where(isOneOf('serviceKey', services.map(serviceKey)))
    .execute();
  return (service) => {
    const checklist = found.find(
      (candidate) => serviceKey(candidate.service) === serviceKey(service),
    );
    const item = (text: string, index: number): Block => ({
      id: `item-${index}`,
      kind: 'item',
      text,
      checked: false,
    });
    return checklist?.items.map(item) ?? [];
  };
}
