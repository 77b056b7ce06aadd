import {
  paymentKind,
  paymentRequestKind,
  type BilledTo,
  type Currency,
  type Payment,
  type PaymentRequest,
} from '@sbm/contract';
import type { Generated, Selectable } from 'kysely';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns, Owned, Tables } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import { lockSchedule } from '../schedule/rows.ts';
import type { ProviderPayment, ProviderRefund } from './gateway.ts';

declare module '../database/tables.ts' {
  interface Tables {
    payoutAccounts: Owned & { account: string };
    paymentSweeps: Owned & { sweptAt: string };
    paymentRequests: EntityColumns<PaymentRequest, 'status'> & {
      isReminded: Generated<boolean>;
      /** The payment, recorded by hand, that closed it. */
      closingEntryId: string | null;
    };
    checkouts: Owned & {
      id: Generated<string>;
      requestId: string | null;
      account: string | null;
      amountCents: number;
      currency: Currency;
      providerId: string | null;
      url: string | null;
      status: Generated<'creating' | ProviderPayment['status']>;
      createdAt: string;
    };
    payments: EntityColumns<Payment, 'refundedCents' | 'refundingCents' | 'isVoid'>;
    refunds: Owned & {
      id: Generated<string>;
      paymentId: string;
      amountCents: number;
      providerId: string | null;
      status: Generated<ProviderRefund['status']>;
      byName: string | null;
    };
    ledger: Owned &
      Pick<Payment, 'amountCents' | 'currency' | 'method'> & {
        /** `refund_forced` is a lost dispute. `refund_returned` undoes that, or a refund that the bank sent back. */
        kind: 'payment' | 'void' | 'refund' | 'refund_forced' | 'refund_returned';
        sourceId: string;
        position: Generated<number>;
        paymentId: string;
        byName: string | null;
        at: string;
      };
  }
}

export type Checkout = Selectable<Tables['checkouts']>;
export type Refund = Selectable<Tables['refunds']>;
export type LedgerEntry = Selectable<Tables['ledger']>;

export const LIVE_CHECKOUT: Checkout['status'][] = ['creating', 'open', 'processing'];

export const paymentRequests = entityTable('paymentRequests', paymentRequestKind);
export const payments = entityTable('payments', paymentKind);

/** A business's money changes one action at a time. It changes jobs, so it shares their turn. */
export function lockBooks(tx: Tx): Promise<void> {
  return lockSchedule(tx);
}

export function billedToOf(source: BilledTo): BilledTo {
  const { contactId, contactName, contactPhone, conversationId, jobId, description } = source;
  return { contactId, contactName, contactPhone, conversationId, jobId, description };
}
