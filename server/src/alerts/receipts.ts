import { addTime, MINUTE } from '@sbm/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Logger } from '../core/logger.ts';
import type { Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { Task, type TaskHandler } from '../tasks/task.ts';
import { dropDevices } from './devices.ts';
import type { PushGateway, PushOutcome } from './gateway.ts';

declare module '../database/tables.ts' {
  interface Tables {
    pushTickets: Owned & { alertId: string; pushToken: string; ticket: string };
  }
}

const RECEIPTS_AFTER = 15 * MINUTE;

const readReceipts = new Task('read-push-receipts', z.object({ alertId: z.guid() }));

export async function awaitReceipts(
  tx: Tx,
  alertId: string,
  outcomes: Map<string, PushOutcome>,
): Promise<void> {
  const tickets = [...outcomes].flatMap(([token, outcome]) =>
    outcome.status === 'accepted' && outcome.ticket ? [{ token, ticket: outcome.ticket }] : [],
  );
  if (tickets.length === 0) return;
  await sql`
    insert into push_tickets (alert_id, push_token, ticket)
    select ${alertId}, token, ticket
    from json_to_recordset(${JSON.stringify(tickets)}) as sent (token text, ticket text)
    join devices on push_token = token for key share of devices
    on conflict do nothing`.execute(tx.db);
  await readReceipts.enqueue(tx, { alertId }, addTime(tx.now, RECEIPTS_AFTER));
}

export function checkReceipts(gateway: PushGateway, logger: Logger): TaskHandler {
  return readReceipts.handledBy(async ({ alertId }, inBusiness) => {
    const sent = await inBusiness(({ db }) =>
      db.selectFrom('pushTickets').selectAll().where('alertId', '=', alertId).execute(),
    );
    const receipts = await gateway.readReceipts(sent.map(({ ticket }) => ticket));
    const deadTokens: string[] = [];
    for (const { ticket, pushToken, businessId } of sent) {
      const receipt = receipts.get(ticket);
      if (receipt?.status === 'dead') deadTokens.push(pushToken);
      // By now the alert is no longer news, so it is not sent again.
      if (receipt?.status === 'failed')
        logger.error({ err: receipt.error, businessId }, 'A push did not arrive');
    }
    await inBusiness(async (tx) => {
      await dropDevices(tx, deadTokens);
      await tx.db.deleteFrom('pushTickets').where('alertId', '=', alertId).execute();
    });
  });
}
