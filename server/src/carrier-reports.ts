import { toStorable } from '@sbm/contract';
import type { Transact } from './database/tx.ts';
import { receiveText } from './inbound-text.ts';
import { readAddress } from './texting/addresses.ts';
import { readReference, recordDelivery } from './texting/delivery.ts';
import type { CarrierReport } from './texting/gateway.ts';

export function inboundKey(id: string): string {
  return `carrier ${id}`;
}

/** The single handler for inbound texts and delivery statuses. */
export function receiveReport(transact: Transact, report: CarrierReport): Promise<void> {
  const { status = 'received', reason, cause } = report;
  const id = toStorable(report.id);
  const from = readAddress(report.from);

  if (status !== 'received') {
    const reference = readReference(report.reference);
    const scope = reference ? { businessId: reference.businessId } : { businessNumber: from };
    return transact({ sharesAs: from, ...scope }, (tx) =>
      recordDelivery(tx, { id, status, reason, cause }, reference),
    );
  }

  const to = readAddress(report.to);
  return transact({ businessNumber: to, key: inboundKey(id), sharesAs: to }, async (tx) => {
    if (tx.isRepeat) return;
    const reportedAt = report.at?.toISOString() ?? tx.now;
    const at = reportedAt < tx.now ? reportedAt : tx.now;
    await receiveText(tx, {
      providerId: id,
      from,
      body: toStorable(report.body),
      at,
      files: report.files,
    });
  });
}
