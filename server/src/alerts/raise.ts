import { randomUUID } from 'node:crypto';
import { ALERT_EVENT, type Alert } from '@sbm/contract';
import { sql } from 'kysely';
import { prepared } from '../database/prepared.ts';
import type { Tx } from '../database/tx.ts';
import { queuePushes } from './pushes.ts';

type Wish = 'leadAlerts' | 'unassignedAlerts' | 'ownerAlerts';

/** These members, and also everyone who has a preference switched on or is an owner. */
export interface Audience {
  memberIds?: string[];
  wanting?: Wish;
  /** The team, where the caller has already read it. */
  among?: Listener[];
}

export type Listener = Record<Wish | 'hasDevice', boolean> & { id: string };

const findListeners = prepared<object, Listener>('find listeners', (db) =>
  db
    .selectFrom('members')
    .select([
      'id',
      'leadAlerts',
      'unassignedAlerts',
      sql<boolean>`role = 'owner'`.as('ownerAlerts'),
      sql<boolean>`exists (select from devices where member_id = members.id)`.as('hasDevice'),
    ]),
);

export function readListeners(tx: Tx): Promise<Listener[]> {
  return findListeners(tx, {});
}

/** Reaches running apps through the log, and the audience's devices by push. */
export async function raiseAlert(
  tx: Tx,
  { memberIds, wanting, among }: Audience,
  content: Omit<Alert, 'id' | 'memberIds' | 'createdAt'>,
): Promise<void> {
  const listeners = (among ?? (await readListeners(tx))).filter(
    (listener) => memberIds?.includes(listener.id) || (wanting && listener[wanting]),
  );
  if (listeners.length === 0) return;
  const alert: Alert = {
    id: randomUUID(),
    memberIds: listeners.map(({ id }) => id),
    createdAt: tx.now,
    ...content,
  };
  tx.emit(ALERT_EVENT, alert);
  if (listeners.some(({ hasDevice }) => hasDevice)) queuePushes(tx, alert);
}
