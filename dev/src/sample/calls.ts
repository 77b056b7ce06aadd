import { MISSED_CALL_TOPIC } from '@sbm/contract';
import { endTalk, lockCall, type Call } from '@sbm/server/calls/entries.ts';
import {
  answerCall,
  keepVoicemail,
  logIncomingCall,
  markMissed,
} from '@sbm/server/calls/incoming.ts';
import type { Tx } from '@sbm/server/database/tx.ts';
import { messages } from '@sbm/server/inbox/tables.ts';
import { members } from '@sbm/server/team/members.ts';
import { handOutNumbers } from '../page-server/member-phones.ts';
import { recordingOf } from '../stand-ins/calls/recording.ts';
import { newCarrierId } from '../stand-ins/carrier.ts';
import { actAs } from './hiring.ts';
import { settleText } from './past-texts.ts';
import { phoneOf } from './phones.ts';
import { readThread } from './threads.ts';
import type { SampleWeek } from './week.ts';

// Not `receiveCall`, which would alert the team of what is long past.
async function ring(tx: Tx, phone: string): Promise<Call> {
  const { message } = await logIncomingCall(tx, newCarrierId(), phone);
  return lockCall(tx, 'id', message.id);
}

async function leaveVoicemail(
  week: SampleWeek,
  tx: Tx,
  phone: string,
  seconds: number,
): Promise<void> {
  const call = await ring(tx, phone);
  await markMissed(tx, call);
  await keepVoicemail(tx, await lockCall(tx, 'id', call.id), recordingOf(seconds));
  const textBack = await messages
    .select(tx)
    .where((eb) => eb.and({ conversationId: call.conversation.id, topic: MISSED_CALL_TOPIC }))
    .executeTakeFirst();
  if (textBack) await settleText(week, tx, textBack.id);
}

/** The team's numbers, a caller who got through at the second try, and a voicemail that waits. */
export async function addCalls(week: SampleWeek): Promise<void> {
  await handOutNumbers(week.tools, week.business.id);
  const early = await phoneOf(week, 'early caller');
  const waiting = await phoneOf(week, 'waiting caller');

  await week.step('call before opening', week.daysAgo(1, '07:12'), (tx) =>
    leaveVoicemail(week, tx, early, 9),
  );
  await week.step('call answered', week.daysAgo(1, '09:40'), async (tx) => {
    const priya = await actAs(tx, week.idOf('Priya Nair'));
    const call = await ring(tx, early);
    await answerCall(tx, call, priya.id);
    await endTalk(tx, call, 204);
    await readThread(tx, priya, early);
    await members.update(tx, priya.id, { ringMe: true });
  });
  await week.step('call missed', week.minutesAgo(52), (tx) =>
    leaveVoicemail(week, tx, waiting, 15),
  );
}
