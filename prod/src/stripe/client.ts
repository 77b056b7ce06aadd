import { SECOND } from '@sbm/contract';
import type { AccountOptions } from '@sbm/server';
import Stripe from 'stripe';

export interface StripeSettings {
  secretKey: string;
  /** Of the endpoint for connected accounts' events, at `/callbacks/stripe`. */
  webhookSecret: string;
  /** Another address than Stripe's own. */
  apiUrl?: string;
}

function addressOf(apiUrl: string): Stripe.StripeConfig {
  const { hostname, port, protocol } = new URL(apiUrl);
  return protocol === 'http:'
    ? { host: hostname, protocol: 'http', port: port || 80 }
    : { host: hostname, protocol: 'https', port: port || 443 };
}

export function createStripe({ secretKey, apiUrl }: StripeSettings): Stripe {
  return new Stripe(secretKey, {
    timeout: 9 * SECOND,
    maxNetworkRetries: 1,
    telemetry: false,
    ...(apiUrl && addressOf(apiUrl)),
  });
}

export function isLive({ secretKey }: StripeSettings): boolean {
  return /^[sr]k_live_/.test(secretKey);
}

/** Without the account, Stripe would act on the operator's own, and the money would go there. */
export function onBehalfOf({ account }: AccountOptions): Stripe.RequestOptions {
  if (!account) throw new Error('The business has no Stripe account');
  return { stripeAccount: account };
}

/** The business has taken its account away from us. Another 403 is a key that lacks a permission. */
export function isDisconnected(error: unknown): boolean {
  return error instanceof Stripe.errors.StripeError && error.code === 'account_invalid';
}
