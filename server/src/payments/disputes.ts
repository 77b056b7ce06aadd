import type { DisputeStatus } from '@sbm/contract';
import { movesForward } from '../core/progress.ts';
import type { Tx } from '../database/tx.ts';
import { warnOwners } from './alerts.ts';
import type { ProviderDispute } from './gateway.ts';
import { enter } from './ledger.ts';
import { payments } from './tables.ts';

/** A dispute only moves forward. One that was lost can still be won on appeal. */
const PROGRESS: (DisputeStatus | null)[] = [null, 'open', 'lost', 'won'];

const NEWS: Record<DisputeStatus, string> = {
  open: 'They dispute this payment with their bank. Answer soon in your payment provider’s dashboard.',
  lost: 'The dispute was lost, and their bank took the money back.',
  won: 'The dispute is over, and you keep the money.',
};

/** The money stays in the books until a dispute is lost. */
export async function recordDispute(
  tx: Tx,
  paymentId: string,
  { status, amountCents }: ProviderDispute,
): Promise<void> {
  const before = await payments.get(tx, paymentId);
  if (!movesForward(PROGRESS, before.dispute, status)) return;
  const payment = await payments.update(tx, paymentId, { dispute: status });
  const entry = { sourceId: paymentId, byName: null, at: tx.now };
  if (status === 'lost')
    await enter(tx, payment, { ...entry, kind: 'refund_forced', amountCents: -amountCents });
  if (before.dispute === 'lost')
    await enter(tx, payment, { ...entry, kind: 'refund_returned', amountCents });
  await warnOwners(tx, paymentId, NEWS[status]);
}
