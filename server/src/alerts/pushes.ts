import { lockScreenWording, type Alert } from '@sbm/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { Task, type TaskHandler } from '../tasks/task.ts';
import { dropDevices } from './devices.ts';
import type { Push, PushGateway, PushOutcome } from './gateway.ts';
import { awaitReceipts } from './receipts.ts';

declare module '../database/tables.ts' {
  interface Tables {
    unpushedAlerts: Owned & { id: string; alert: Alert; failedTokens: string[] | null };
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
    .select(['alert', 'failedTokens'])
    .where('id', '=', alertId)
    .executeTakeFirst();
  if (!row) return [];
  const { alert, failedTokens } = row;
  const devices = await tx.db
    .selectFrom('devices')
    .innerJoin('members', 'members.id', 'devices.memberId')
    .select(['pushToken', 'memberId', 'hideAlertText'])
    .where('memberId', 'in', alert.memberIds)
    .execute();
  const waiting = devices.filter(({ pushToken }) => failedTokens?.includes(pushToken) ?? true);
  return waiting.map(({ pushToken, memberId, hideAlertText }) => ({
    to: pushToken,
    ...lockScreenWording(alert, { hideAlertText }),
    data: { alertId, memberId, path: alert.path, conversationId: alert.conversationId },
  }));
}

async function recordOutcomes(
  tx: Tx,
  alertId: string,
  outcomes: Map<string, PushOutcome>,
): Promise<void> {
  const tokensThatAre = (wanted: PushOutcome['status']): string[] =>
    [...outcomes].filter(([, { status }]) => status === wanted).map(([token]) => token);
  await dropDevices(tx, tokensThatAre('dead'));
  await awaitReceipts(tx, alertId, outcomes);
  const failedTokens = tokensThatAre('failed');
  await (failedTokens.length > 0
    ? tx.db.updateTable('unpushedAlerts').set({ failedTokens }).where('id', '=', alertId).execute()
    : tx.db.deleteFrom('unpushedAlerts').where('id', '=', alertId).execute());
}

export function deliverPushes(gateway: PushGateway): TaskHandler {
  return pushAlert.handledBy(async ({ alertId }, inBusiness) => {
    const pushes = await inBusiness((tx) => pushesFor(tx, alertId));
    const outcomes = await gateway.send(pushes);
    await inBusiness((tx) => recordOutcomes(tx, alertId, outcomes));
    // The task is then run again, for the devices that it has not reached.
    for (const outcome of outcomes.values()) if (outcome.status === 'failed') throw outcome.error;
  });
}
