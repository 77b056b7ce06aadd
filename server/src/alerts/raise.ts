import { randomUUID } from 'node:crypto';
import { ALERT_EVENT, type Alert } from '@sbm/contract';
import { sql } from 'kysely';
import { prepared } from '../database/prepared.ts';
import type { Tx } from '../database/tx.ts';
import { queuePush } from './pushes.ts';

/** These members, and also everyone who has a preference switched on or is an owner. */
export interface Audience {
  memberIds?: string[];
  wanting?: 'leadAlerts' | 'unassignedAlerts' | 'ownerAlerts';
}

const findAudience = prepared<Audience, { memberIds: string[] | null; hasDevice: boolean }>(
  'find audience',
  (db, param) =>
    db
      .selectFrom('members')
      .select([
        sql<string[] | null>`json_agg(id)`.as('memberIds'),
        sql<boolean>`bool_or(exists (select from devices where member_id = members.id))`.as(
          'hasDevice',
        ),
      ])
      .where(
        sql<boolean>`id = any(${param('memberIds')}) or case ${param('wanting')}::text
          when 'leadAlerts' then lead_alerts
          when 'unassignedAlerts' then unassigned_alerts
          when 'ownerAlerts' then role = 'owner' end`,
      ),
);

/** Reaches running apps through the log, and the audience's devices by push. */
export async function raiseAlert(
  tx: Tx,
  audience: Audience,
  content: Omit<Alert, 'id' | 'memberIds' | 'createdAt'>,
): Promise<void> {
  const [found] = await findAudience(tx, audience);
  if (!found?.memberIds) return;
  const alert: Alert = {
    id: randomUUID(),
    memberIds: found.memberIds,
    createdAt: tx.now,
    ...content,
  };
  tx.emit(ALERT_EVENT, alert);
  if (found.hasDevice) await queuePush(tx, alert);
}
