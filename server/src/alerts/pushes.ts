import { lockScreenWording, type Alert } from '@sbm/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { Task, type TaskHandler } from '../tasks/task.ts';
import type { Push, PushGateway } from './gateway.ts';

declare module '../database/tables.ts' {
  interface Tables {
    unpushedAlerts: Owned & { id: string; alert: Alert };
  }
}

const pushAlert = new Task('push-alert', z.object({ alertId: z.guid() }));

export async function queuePush(tx: Tx, alert: Alert): Promise<void> {
  await tx.db.insertInto('unpushedAlerts').values({ id: alert.id, alert }).execute();
  await pushAlert.enqueue(tx, { alertId: alert.id });
}

export async function dropAlertsAbout(tx: Tx, conversationIds: string[]): Promise<void> {
  await tx.db
    .deleteFrom('unpushedAlerts')
    .where(sql<boolean>`alert ->> 'conversationId' = any(${conversationIds})`)
    .execute();
}

async function pushesFor(tx: Tx, alertId: string): Promise<Push[]> {
  const row = await tx.db
    .selectFrom('unpushedAlerts')
    .select('alert')
    .where('id', '=', alertId)
    .executeTakeFirst();
  if (!row) return [];
  const { alert } = row;
  const devices = await tx.db
    .selectFrom('devices')
    .innerJoin('members', 'members.id', 'devices.memberId')
    .select(['pushToken', 'memberId', 'hideAlertText'])
    .where('memberId', 'in', alert.memberIds)
    .execute();
  return devices.map(({ pushToken, memberId, hideAlertText }) => ({
    to: pushToken,
    ...lockScreenWording(alert, { hideAlertText }),
    data: { alertId, memberId, path: alert.path, conversationId: alert.conversationId },
  }));
}

export function deliverPushes(gateway: PushGateway): TaskHandler {
  return pushAlert.handledBy(async ({ alertId }, inBusiness) => {
    const pushes = await inBusiness((tx) => pushesFor(tx, alertId));
    const deadTokens = pushes.length > 0 ? (await gateway.send(pushes)).deadTokens : [];
    await inBusiness(async ({ db }) => {
      await db.deleteFrom('unpushedAlerts').where('id', '=', alertId).execute();
      if (deadTokens.length > 0)
        await db.deleteFrom('devices').where('pushToken', 'in', deadTokens).execute();
    });
  });
}
