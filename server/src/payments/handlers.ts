import { bookRoutes, namedFields, paymentRoutes } from '@sbm/contract';
import { contacts } from '../contacts/table.ts';
import { csvFile } from '../core/csv.ts';
import { Refusal } from '../core/refusal.ts';
import { readPage } from '../database/paging.ts';
import { forBusiness, type InBusiness, type Transact, type Tx } from '../database/tx.ts';
import type { Handlers, MemberSession } from '../http/handler.ts';
import { jobs } from '../schedule/tables.ts';
import { getJob } from '../schedule/visits.ts';
import { getPaymentTotals, IS_OUTSTANDING, IS_UNBILLED, ledgerRows } from './books.ts';
import type { PaymentGateway } from './gateway.ts';
import { recordPayment, voidPayment } from './in-person.ts';
import { ensureAccount, readPayoutStatus, unavailable } from './payouts.ts';
import { refundPayment } from './refunds.ts';
import { cancelPaymentRequest, requestPayment, resendPaymentRequest } from './requests.ts';
import { paymentRequests, payments } from './tables.ts';

interface PaymentParts {
  transact: Transact;
  payments: PaymentGateway;
  appUrl: string;
}

type Whose = Partial<Record<'contactId' | 'jobId', string>>;

async function checkWhose(tx: Tx, { contactId, jobId }: Whose): Promise<Whose> {
  if (contactId) await contacts.get(tx, contactId);
  if (jobId) await getJob(tx, jobId);
  return namedFields({ contactId, jobId });
}

export function paymentHandlers(
  parts: PaymentParts,
): Handlers<typeof paymentRoutes & typeof bookRoutes> {
  const { transact, payments: gateway, appUrl } = parts;

  const businessOf = ({ member }: MemberSession): InBusiness => forBusiness(transact, member);

  return {
    async listPaymentRequests(tx, _actor, input) {
      const whose = await checkWhose(tx, input);
      let query = paymentRequests.select(tx).where((eb) => eb.and(whose));
      if (input.outstanding) query = query.where(IS_OUTSTANDING);
      return readPage(query, paymentRoutes.listPaymentRequests, input);
    },
    getPaymentRequest: (tx, _actor, { requestId }) => paymentRequests.get(tx, requestId),
    requestPayment: {
      async prepare(session) {
        if ((await readPayoutStatus(gateway, businessOf(session))) === 'ready')
          return requestPayment;
        const message =
          'An owner must connect payouts in Settings before you can request payments.';
        throw new Refusal(409, 'payouts_not_connected', message);
      },
    },
    resendPaymentRequest,
    cancelPaymentRequest,

    async listPayments(tx, _actor, input) {
      const whose = await checkWhose(tx, input);
      let query = payments.select(tx).where((eb) => eb.and(whose));
      if (input.from) query = query.where('paidAt', '>=', input.from);
      if (input.to) query = query.where('paidAt', '<', input.to);
      if (input.withWarning) query = query.where('warning', 'is not', null);
      return readPage(query, paymentRoutes.listPayments, input);
    },
    getPayment: (tx, _actor, { paymentId }) => payments.get(tx, paymentId),
    recordPayment,
    refundPayment,
    voidPayment,
    dismissPaymentWarning: (tx, _actor, { paymentId }) =>
      payments.update(tx, paymentId, { warning: null }),

    listUnbilledJobs: (tx, _actor, page) =>
      readPage(jobs.select(tx).where(IS_UNBILLED), bookRoutes.listUnbilledJobs, page),
    getPaymentTotals,
    exportLedger: {
      outsideTransaction: (session, period) =>
        Promise.resolve(csvFile('payments.csv', ledgerRows(businessOf(session), period))),
    },
    getPayoutStatus: {
      outsideTransaction: async (session) => ({
        status: await readPayoutStatus(gateway, businessOf(session)),
      }),
    },
    connectPayouts: {
      async outsideTransaction(session) {
        const account = await ensureAccount(gateway, businessOf(session), session.email);
        const returnUrl = `${appUrl}/settings/billing`;
        return { url: await gateway.createOnboardingLink(account, returnUrl).catch(unavailable) };
      },
    },
  };
}
