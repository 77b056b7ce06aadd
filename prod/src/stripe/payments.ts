import { NO_REFUND_IN_DISPUTE, SECOND, type DisputeStatus } from '@sbm/contract';
import {
  PaymentRefusal,
  type PaymentGateway,
  type ProviderPayment,
  type ProviderRefund,
} from '@sbm/server';
import Stripe from 'stripe';
import { isDisconnected, onBehalfOf } from './client.ts';

type Payments = Pick<
  PaymentGateway,
  'createPaymentLink' | 'readPayment' | 'closePaymentLink' | 'refund'
>;

type ExpandedSession = Omit<Stripe.Checkout.Session, 'payment_intent'> & {
  payment_intent: (Stripe.PaymentIntent & { latest_charge: Stripe.Charge | null }) | null;
};

const { StripeCardError, StripeInvalidRequestError } = Stripe.errors;

const REFUND_ENDINGS: Record<string, ProviderRefund['status']> = {
  succeeded: 'succeeded',
  failed: 'failed',
  canceled: 'failed',
};

const DISPUTE_ENDINGS: Record<string, DisputeStatus> = {
  lost: 'lost',
  won: 'won',
  warning_closed: 'won',
};

const REFUND_REFUSALS: Record<string, string> = {
  charge_already_refunded: 'It has been refunded already.',
  charge_disputed: NO_REFUND_IN_DISPUTE,
  balance_insufficient: 'Your Stripe balance is too low.',
};

/** A declined card leaves its session open, since the customer tries again on Stripe's page. */
function statusOf(session: ExpandedSession): ProviderPayment['status'] {
  if (session.payment_status === 'paid') return 'paid';
  if (session.status === 'expired') return 'expired';
  if (session.status !== 'complete') return 'open';
  const intent = session.payment_intent?.status;
  return intent === 'requires_payment_method' || intent === 'canceled' ? 'failed' : 'processing';
}

function readRefund({ id, metadata, amount, status }: Stripe.Refund): ProviderRefund {
  return {
    id,
    key: metadata?.refund_key,
    amountCents: amount,
    status: REFUND_ENDINGS[status ?? ''] ?? 'pending',
  };
}

function statusOfDispute({ status, balance_transactions: moves }: Stripe.Dispute): DisputeStatus {
  // A card network prevents a dispute by turning it down, or by paying the customer back.
  if (status === 'prevented')
    return moves.reduce((sum, { amount }) => sum + amount, 0) < 0 ? 'lost' : 'won';
  return DISPUTE_ENDINGS[status] ?? 'open';
}

function explainRefusal(error: unknown): never {
  if (!(error instanceof StripeInvalidRequestError || error instanceof StripeCardError))
    throw error;
  throw new PaymentRefusal(REFUND_REFUSALS[error.code ?? ''] ?? `Stripe says: ${error.message}`, {
    cause: error,
  });
}

export function stripePayments({ checkout: { sessions }, refunds, disputes }: Stripe): Payments {
  /** Nothing if its account is no longer ours to read. */
  async function readSession(
    id: string,
    as: Stripe.RequestOptions,
  ): Promise<ExpandedSession | undefined> {
    try {
      const expand = ['payment_intent.latest_charge'];
      return (await sessions.retrieve(id, { expand }, as)) as ExpandedSession;
    } catch (error) {
      if (isDisconnected(error)) return undefined;
      throw error;
    }
  }

  return {
    async createPaymentLink(amountCents, currency, description, options) {
      const { key, reference, returnUrl, expiresAt } = options;
      const price = {
        unit_amount: amountCents,
        currency: currency.toLowerCase(),
        product_data: { name: description },
      };
      const { id, url } = await sessions.create(
        {
          mode: 'payment',
          line_items: [{ quantity: 1, price_data: price }],
          // The customer pays just what the text named, in its currency.
          adaptive_pricing: { enabled: false },
          payment_intent_data: { description },
          client_reference_id: reference,
          success_url: returnUrl,
          cancel_url: returnUrl,
          expires_at: Math.floor(expiresAt.getTime() / SECOND),
        },
        { ...onBehalfOf(options), idempotencyKey: key },
      );
      if (!url) throw new Error('Stripe made a Checkout Session with no address');
      return { id, url };
    },

    async readPayment(id, options) {
      const session = await readSession(id, onBehalfOf(options));
      const status = session ? statusOf(session) : 'expired';
      const intent = session?.payment_intent;
      if (status !== 'paid' || !intent?.latest_charge) return { status, refunds: [] };

      const made: ProviderRefund[] = [];
      for await (const refund of refunds.list(
        { payment_intent: intent.id, limit: 100 },
        onBehalfOf(options),
      )) {
        made.unshift(readRefund(refund));
      }
      const { created, disputed } = intent.latest_charge;
      const [latest] = disputed
        ? (await disputes.list({ payment_intent: intent.id }, onBehalfOf(options))).data
        : [];
      const dispute = latest && { status: statusOfDispute(latest), amountCents: latest.amount };
      return { status, paidAt: new Date(created * SECOND), refunds: made, dispute };
    },

    async closePaymentLink(id, options) {
      const as = onBehalfOf(options);
      await sessions.expire(id, {}, as).catch(async (error: unknown) => {
        const isRefused = error instanceof StripeInvalidRequestError || isDisconnected(error);
        if (!isRefused || (await readSession(id, as))?.status === 'open') throw error;
      });
    },

    async refund(id, amount, options) {
      const as = onBehalfOf(options);
      const session = await readSession(id, as);
      if (!session)
        throw new PaymentRefusal('Its Stripe account is no longer connected. Refund it in Stripe.');
      const intent = session.payment_intent;
      if (!intent) throw new PaymentRefusal('It was never paid.');
      await refunds
        .create(
          { payment_intent: intent.id, amount, metadata: { refund_key: options.key } },
          { ...as, idempotencyKey: options.key },
        )
        .catch(explainRefusal);
    },
  };
}
