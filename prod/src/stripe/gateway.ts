import type { PaymentGateway } from '@sbm/server';
import { stripeAccounts } from './accounts.ts';
import { createStripe, type StripeSettings } from './client.ts';
import { stripeEvents } from './events.ts';
import { stripePayments } from './payments.ts';

/** Each business has a Stripe account of its own, and its customers are charged directly on that. */
export function stripeGateway(settings: StripeSettings): PaymentGateway {
  const stripe = createStripe(settings);
  return {
    ...stripeAccounts(stripe),
    ...stripePayments(stripe),
    ...stripeEvents(stripe, settings),
  };
}
