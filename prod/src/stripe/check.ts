import Stripe from 'stripe';
import { createStripe, type StripeSettings } from './client.ts';
import { STRIPE_CALLBACK_PATH, STRIPE_EVENTS } from './events.ts';

const { StripeAuthenticationError, StripeConnectionError, StripeError } = Stripe.errors;

function explain(error: unknown, what: string): string[] {
  if (error instanceof StripeAuthenticationError) return ['Stripe does not accept the secret key.'];
  if (error instanceof StripeConnectionError) return ['Stripe could not be reached.'];
  if (error instanceof StripeError) return [`Stripe did not list ${what}: ${error.message}`];
  throw error;
}

function faultsOf({ status, enabled_events: events, url }: Stripe.WebhookEndpoint): string[] {
  const missing = STRIPE_EVENTS.filter((type) => !events.includes(type) && !events.includes('*'));
  return [
    status !== 'enabled' && `Stripe's webhook endpoint for ${url} is disabled.`,
    missing.length > 0 && `Stripe's webhook endpoint must also send: ${missing.join(', ')}.`,
  ].filter((fault) => fault !== false);
}

async function checkWebhook(stripe: Stripe, url: string): Promise<string[]> {
  for await (const endpoint of stripe.webhookEndpoints.list({ limit: 100 })) {
    // Only an endpoint for connected accounts has an application.
    if (endpoint.url === url && endpoint.application) return faultsOf(endpoint);
  }
  return [`Stripe has no webhook endpoint at ${url} for events on connected accounts.`];
}

/** What is wrong, in plain words. Stripe never tells a signing secret again, so that goes unchecked. */
export async function checkStripe(
  settings: StripeSettings & { publicUrl: string },
): Promise<string[]> {
  const stripe = createStripe(settings);
  const found = await Promise.all([
    stripe.v2.core.accounts.list({ limit: 1 }).then(
      () => [],
      (error: unknown) => explain(error, 'the connected accounts, which needs Connect'),
    ),
    checkWebhook(stripe, new URL(STRIPE_CALLBACK_PATH, settings.publicUrl).href).catch(
      (error: unknown) => explain(error, 'the webhook endpoints'),
    ),
  ]);
  return [...new Set(found.flat())];
}
