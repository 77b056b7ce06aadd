import { SECOND } from '@sbm/contract';
import { Refusal, type AccountOptions, type PaymentGateway } from '@sbm/server';
import { unavailable } from '@sbm/server/payments/payouts.ts';
import type { FastifyRequest } from 'fastify';
import type Stripe from 'stripe';
import { isLive, onBehalfOf, type StripeSettings } from './client.ts';

type Events = Pick<PaymentGateway, 'listChanged' | 'addCallbackRoutes'>;

export const STRIPE_CALLBACK_PATH = '/callbacks/stripe';

const AFTER_PAYMENT = [
  'charge.refunded',
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.created',
] as const satisfies Stripe.Event.Type[];

/** What the webhook endpoint must subscribe to. */
export const STRIPE_EVENTS = [
  'checkout.session.completed',
  'checkout.session.async_payment_succeeded',
  'checkout.session.async_payment_failed',
  'checkout.session.expired',
  ...AFTER_PAYMENT,
] as const satisfies Stripe.Event.Type[];

type PaymentEvent = Extract<Stripe.Event, { type: (typeof STRIPE_EVENTS)[number] }>;

function isAboutPayment(event: Stripe.Event): event is PaymentEvent {
  return STRIPE_EVENTS.some((type) => type === event.type);
}

export function stripeEvents(stripe: Stripe, settings: StripeSettings): Events {
  /** Null for a payment that the business took in some other way. */
  async function referenceOf(event: Stripe.Event, from: AccountOptions): Promise<string | null> {
    if (!isAboutPayment(event)) return null;
    const subject = event.data.object;
    if (subject.object === 'checkout.session') return subject.client_reference_id;
    if (typeof subject.payment_intent !== 'string') return null;
    const { data } = await stripe.checkout.sessions.list(
      { payment_intent: subject.payment_intent },
      onBehalfOf(from),
    );
    return data[0]?.client_reference_id ?? null;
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
        types: [...AFTER_PAYMENT],
        created: { gte: Math.floor(since.getTime() / SECOND) },
        limit: 100,
      };
      const references = new Set<string>();
      for await (const event of stripe.events.list(filter, onBehalfOf(options))) {
        const reference = await referenceOf(event, options);
        if (reference) references.add(reference);
      }
      return [...references];
    },

    addCallbackRoutes(http, receive) {
      async function pass(event: Stripe.Event): Promise<void> {
        const { account, livemode } = event;
        // A live endpoint also gets the test events of connected accounts.
        if (!account || livemode !== isLive(settings)) return;
        const reference = await referenceOf(event, { account });
        if (reference) await receive(reference, { account });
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
