import type { Alert } from '@sbm/contract';
import { sql, type Generated } from 'kysely';
import { prepared } from '../database/prepared.ts';
import type { Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';

declare module '../database/tables.ts' {
  interface Tables {
    /** One alert on its way to one device. Once it is sent, a ticket takes the alert's place. */
    pushes: Owned & {
      id: Generated<number>;
      pushToken: string;
      memberId: string;
      alert: Alert | null;
      ticket: string | null;
      attempts: Generated<number>;
      dueAt: Generated<string>;
    };
  }
}

const addPushes = prepared<{ alert: Alert; memberIds: string[] }, object>((db, param) =>
  db
    .insertInto('pushes')
    .columns(['pushToken', 'memberId', 'alert'])
    .expression(
      sql`select push_token, member_id, ${param('alert')} from devices
          where member_id = any(${param('memberIds')})`,
    ),
);

export function queuePushes(tx: Tx, alert: Alert): void {
  tx.withCommit(() => addPushes(tx, { alert, memberIds: alert.memberIds }));
  tx.wakeAfterCommit('pushes');
}

export async function dropAlertsAbout(tx: Tx, conversationIds: string[]): Promise<void> {
  await tx.db
    .deleteFrom('pushes')
    .where(sql<boolean>`alert ->> 'conversationId' = any(${conversationIds})`)
    .execute();
}
