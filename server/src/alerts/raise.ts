import { randomUUID } from 'node:crypto';
import { ALERT_EVENT, type Alert } from '@sbm/contract';
import { sql } from 'kysely';
import { allAsJson } from '../database/json.ts';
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

export const listeners = sql<Listener[]>`(
  select ${allAsJson<Listener>(['id', 'leadAlerts', 'unassignedAlerts', 'ownerAlerts', 'hasDevice'])}
  from (
    select *, role = 'owner' as owner_alerts,
      exists (select from devices where member_id = members.id) as has_device
    from members) team)`;

const findListeners = prepared<object, { team: Listener[] }>((db) =>
  db.selectNoFrom(listeners.as('team')),
);

async function readListeners(tx: Tx): Promise<Listener[]> {
  return (await findListeners(tx, {})).flatMap(({ team }) => team);
}

/** Reaches running apps through the log, and the audience's devices by push. */
export async function raiseAlert(
  tx: Tx,
  { memberIds, wanting, among }: Audience,
  content: Omit<Alert, 'id' | 'memberIds' | 'createdAt'>,
): Promise<void> {
  const alerted = (among ?? (await readListeners(tx))).filter(
    (listener) => memberIds?.includes(listener.id) || (wanting && listener[wanting]),
  );
  if (alerted.length === 0) return;
  const alert: Alert = {
    id: randomUUID(),
    memberIds: alerted.map(({ id }) => id),
    createdAt: tx.now,
    ...content,
  };
  tx.emit(ALERT_EVENT, alert);
  if (alerted.some(({ hasDevice }) => hasDevice)) queuePushes(tx, alert);
}
