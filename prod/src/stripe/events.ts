import { currency, SECOND } from '@sbm/contract';
import {
  Refusal,
  type AccountOptions,
  type ChangedPayment,
  type PaymentGateway,
} from '@sbm/server';
import { unavailable } from '@sbm/server/payments/payouts.ts';
import type { FastifyRequest } from 'fastify';
import type Stripe from 'stripe';
import { isLive, onBehalfOf, type StripeSettings } from './client.ts';

type Events = Pick<PaymentGateway, 'listChanged' | 'addCallbackRoutes'>;

export const STRIPE_CALLBACK_PATH = '/callbacks/stripe';

/** What the webhook endpoint must subscribe to. */
export const STRIPE_EVENTS = [
  'checkout.session.completed',
  'checkout.session.async_payment_succeeded',
  'checkout.session.async_payment_failed',
  'checkout.session.expired',
  'charge.refunded',
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.closed',
  'charge.dispute.funds_reinstated',
] as const satisfies Stripe.Event.Type[];

type PaymentEvent = Extract<Stripe.Event, { type: (typeof STRIPE_EVENTS)[number] }>;

function isAboutPayment(event: Stripe.Event): event is PaymentEvent {
  return STRIPE_EVENTS.some((type) => type === event.type);
}

/** Nothing for a payment that the business took in some other way. */
function paymentOf(session: Stripe.Checkout.Session | undefined): ChangedPayment | undefined {
  const ours = currency.safeParse(session?.currency?.toUpperCase()).data;
  if (!ours || !session?.client_reference_id || !session.amount_total) return undefined;
  const { id, client_reference_id: reference, amount_total: amountCents } = session;
  return { id, reference, amountCents, currency: ours };
}

export function stripeEvents(stripe: Stripe, settings: StripeSettings): Events {
  async function sessionOf(
    event: Stripe.Event,
    from: AccountOptions,
  ): Promise<Stripe.Checkout.Session | undefined> {
    if (!isAboutPayment(event)) return undefined;
    const subject = event.data.object;
    if (subject.object === 'checkout.session') return subject;
    const { payment_intent } = subject;
    if (typeof payment_intent !== 'string') return undefined;
    return (await stripe.checkout.sessions.list({ payment_intent }, onBehalfOf(from))).data[0];
  }

  function verify({ body, headers }: FastifyRequest): Stripe.Event {
    try {
      return stripe.webhooks.constructEvent(
        body as Buffer,
        headers['stripe-signature'] ?? '',
        settings.webhookSecret,
      );
    } catch {
      // The error holds the whole body, which must stay out of the logs.
      throw new Refusal(403, 'bad_signature', 'This callback is not signed by Stripe.');
    }
  }

  return {
    async listChanged(since, options) {
      const filter = {
        types: [...STRIPE_EVENTS],
        created: { gte: Math.floor(since.getTime() / SECOND) },
        limit: 100,
      };
      const changed = new Map<string, ChangedPayment>();
      for await (const event of stripe.events.list(filter, onBehalfOf(options))) {
        const payment = paymentOf(await sessionOf(event, options));
        if (payment) changed.set(payment.id, payment);
      }
      return [...changed.values()].reverse();
    },

    addCallbackRoutes(http, receive) {
      async function pass(event: Stripe.Event): Promise<void> {
        const { account, livemode } = event;
        // A live endpoint also gets the test events of connected accounts.
        if (!account || livemode !== isLive(settings)) return;
        const payment = paymentOf(await sessionOf(event, { account }));
        if (payment) await receive(payment.reference, { account });
      }

      void http.register((scope, _options, done) => {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, parsed) =>
          parsed(null, bytes),
        );
        scope.post(STRIPE_CALLBACK_PATH, async (request) => {
          await pass(verify(request)).catch(unavailable);
          return {};
        });
        done();
      });
    },
  };
}
