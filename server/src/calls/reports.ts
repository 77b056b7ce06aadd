import { addTime, isTextable, toStorable, WITHHELD } from '@sbm/contract';
import { unlessDeleted } from '../core/refusal.ts';
import type { Transact, Tx } from '../database/tx.ts';
import { readAddress } from '../texting/addresses.ts';
import type { CallReport, CallStep } from '../texting/call-gateway.ts';
import { askBeforeJoining, endBridgedCall, joinCustomer, markNotPlaced } from './bridged.ts';
import {
  closeCall,
  HANG_UP,
  lockCall,
  LONGEST_CALL,
  readCallReference,
  type Call,
} from './entries.ts';
import {
  answerCall,
  endRinging,
  keepVoicemail,
  markMissed,
  receiveCall,
  screenPickUp,
} from './incoming.ts';

/** Carriers spell ANONYMOUS, RESTRICTED, UNAVAILABLE and BLOCKED on a keypad. */
const WITHHELD_NUMBERS = ['+266696687', '+7378742833', '+86282452253', '+2562533'];

function readCaller(given: string): string {
  const from = readAddress(given);
  return isTextable(from) && !WITHHELD_NUMBERS.includes(from) ? from : WITHHELD;
}

async function endUnanswered(tx: Tx, call: Call): Promise<CallStep[]> {
  await (call.entry.direction === 'in' ? markMissed(tx, call) : markNotPlaced(tx, call));
  return [];
}

async function advance(tx: Tx, call: Call, report: CallReport, part?: string): Promise<CallStep[]> {
  switch (report.event) {
    case 'picked-up':
      return part ? screenPickUp(tx, call, part) : askBeforeJoining(tx, call);
    case 'key-pressed':
      return part ? answerCall(tx, call, part) : joinCustomer(tx, call);
    case 'dial-ended':
      return call.entry.direction === 'in'
        ? endRinging(tx, call, report.seconds, Number(part))
        : endBridgedCall(tx, call, report);
    case 'recorded':
      await keepVoicemail(tx, call, report);
      return [];
    default:
      return endUnanswered(tx, call);
  }
}

async function route(transact: Transact, report: CallReport): Promise<CallStep[]> {
  if ('reference' in report) {
    const [businessId, callId, part] = readCallReference(report.reference);
    return transact({ businessId }, async (tx) =>
      advance(tx, await lockCall(tx, 'id', callId), report, part),
    );
  }
  const [id, businessNumber] = [toStorable(report.id), readAddress(report.to)];
  return report.event === 'incoming'
    ? transact({ businessNumber, key: `call ${id}` }, (tx) =>
        receiveCall(tx, id, readCaller(report.from)),
      )
    : transact({ businessNumber }, async (tx) =>
        endUnanswered(tx, await lockCall(tx, 'providerId', id)),
      );
}

/** The single handler for all that happens in a call. One that we no longer know is hung up. */
export function receiveCallReport(transact: Transact, report: CallReport): Promise<CallStep[]> {
  return route(transact, report).catch((error: unknown) => {
    unlessDeleted(error);
    return [HANG_UP];
  });
}

export const closeForgottenCall = closeCall.runs(async (tx, { callId }) => {
  const call = await lockCall(tx, 'id', callId);
  await endUnanswered(tx, call);
  const surelyOverAt = addTime(call.entry.createdAt, LONGEST_CALL);
  if (surelyOverAt > tx.now) closeCall.enqueue(tx, { callId }, surelyOverAt);
  else await tx.db.deleteFrom('calls').where('id', '=', callId).execute();
});
