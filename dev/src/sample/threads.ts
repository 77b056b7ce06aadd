import { MINUTE, type Conversation } from '@sbm/contract';
import { countAnswer } from '@sbm/server/campaigns/progress.ts';
import type { Tx } from '@sbm/server/database/tx.ts';
import type { Actor } from '@sbm/server/http/handler.ts';
import { markRead, openConversation, updateConversation } from '@sbm/server/inbox/conversations.ts';
import { addInboundMessage } from '@sbm/server/inbox/incoming.ts';
import { sendMessage } from '@sbm/server/inbox/replies.ts';
import { lastSentTo } from '@sbm/server/texting/sent-texts.ts';
import { sql } from 'kysely';
import { newCarrierId } from '../stand-ins/carrier.ts';
import { actAs } from './hiring.ts';
import { settleText } from './past-texts.ts';
import { phoneOf } from './phones.ts';
import { PLOTS, type Plot } from './plots.ts';
import { tradeOf } from './trades/index.ts';
import type { Turn } from './trades/trade.ts';
import type { SampleWeek } from './week.ts';

const MINUTES_BETWEEN_TEXTS = [3, 6, 2, 9, 4];
const LANDLINE = 'This number is a landline, and cannot receive texts.';

export async function readThread(tx: Tx, actor: Actor, phone: string): Promise<Conversation> {
  const conversation = await openConversation(tx, actor, { phone });
  const { id: conversationId, lastInboundId: messageId } = conversation;
  return messageId ? markRead(tx, actor, { conversationId, messageId }) : conversation;
}

async function playThread(
  week: SampleWeek,
  name: string,
  plot: Plot,
  turns: Turn[],
): Promise<void> {
  const phone = await phoneOf(week, plot.customer ?? name);
  const handlerId = plot.handler && week.idOf(plot.handler);

  // Not `receiveText`, which would alert the team of what is long past.
  async function receive(tx: Tx, body: string): Promise<unknown> {
    const last = tx.db.selectNoFrom(lastSentTo(sql.val(phone)).as('text'));
    await countAnswer(tx, (await last.executeTakeFirstOrThrow()).text, 'replied');
    return addInboundMessage(
      tx,
      { providerId: newCarrierId(), from: phone, body, at: tx.now },
      { mayBeLead: true, needsAnswer: true },
    );
  }

  async function reply(tx: Tx, body: string): Promise<void> {
    const actor = await actAs(tx, handlerId);
    const { id: conversationId, assigneeId, isLead } = await readThread(tx, actor, phone);
    if (!assigneeId) {
      const changes = { assigneeId: actor.id, isLead: plot.isLead ?? isLead };
      await updateConversation(tx, actor, { conversationId, ...changes });
    }
    const { id } = await sendMessage(tx, actor, { conversationId, body });
    await settleText(week, tx, id, plot.ends === 'failed' ? LANDLINE : undefined);
  }

  async function finish(tx: Tx): Promise<void> {
    const actor = await actAs(tx, handlerId);
    const { id: conversationId } = await readThread(tx, actor, phone);
    if (plot.ends === 'closed')
      await updateConversation(tx, actor, { conversationId, status: 'closed' });
  }

  const { starts } = plot;
  let at = Array.isArray(starts) ? week.daysAgo(...starts) : week.minutesAgo(starts.minutesAgo);
  const texts = turns.flatMap((turn, index) => {
    const write = index % 2 === (plot.businessWritesFirst ? 0 : 1) ? reply : receive;
    return [turn].flat().map((body) => ({ write, body }));
  });
  for (const [index, { write, body }] of texts.entries()) {
    await week.step(`thread ${name} ${index}`, at, (tx) => write(tx, body));
    at = new Date(at.getTime() + (MINUTES_BETWEEN_TEXTS[index] ?? 5) * MINUTE);
  }
  if (plot.ends !== 'unread') await week.step(`thread ${name} end`, at, finish);
}

export async function addThreads(week: SampleWeek): Promise<void> {
  const { threads } = tradeOf(week.business.industry);
  for (const name of Object.keys(PLOTS) as (keyof typeof PLOTS)[]) {
    await playThread(week, name, PLOTS[name], threads[name]);
  }
}
