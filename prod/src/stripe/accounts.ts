import type { Currency } from '@sbm/contract';
import type { PaymentGateway } from '@sbm/server';
import { sha256 } from '@sbm/server/core/secrets.ts';
import Stripe from 'stripe';
import { isDisconnected } from './client.ts';

type Accounts = Pick<PaymentGateway, 'accountStatus' | 'createAccount' | 'createOnboardingLink'>;

const COUNTRIES: Record<Currency, string> = { USD: 'us', CAD: 'ca' };

function isAccountGone(error: unknown): boolean {
  return (
    isDisconnected(error) ||
    (error instanceof Stripe.errors.StripeError && error.statusCode === 404)
  );
}

export function stripeAccounts({ v2: { core } }: Stripe): Accounts {
  return {
    async accountStatus({ account }) {
      if (!account) return 'not_connected';
      try {
        const { closed, configuration } = await core.accounts.retrieve(account, {
          include: ['configuration.merchant'],
        });
        if (closed) return 'not_connected';
        const cards = configuration?.merchant?.capabilities?.card_payments;
        return cards?.status === 'active' ? 'ready' : 'unfinished';
      } catch (error) {
        if (isAccountGone(error)) return 'not_connected';
        throw error;
      }
    },

    async createAccount({ key, businessName, email, currency }) {
      const details: Stripe.V2.Core.AccountCreateParams = {
        display_name: businessName,
        contact_email: email,
        identity: { country: COUNTRIES[currency] },
        dashboard: 'full',
        defaults: {
          currency: currency.toLowerCase(),
          responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' },
        },
        configuration: { merchant: { capabilities: { card_payments: { requested: true } } } },
      };
      // Stripe refuses a key that comes again with other details, as when another owner retries.
      const idempotencyKey = sha256(JSON.stringify([key, details]));
      return (await core.accounts.create(details, { idempotencyKey })).id;
    },

    async createOnboardingLink(account, returnUrl) {
      const link = await core.accountLinks.create({
        account,
        use_case: {
          type: 'account_onboarding',
          account_onboarding: { return_url: returnUrl, refresh_url: returnUrl },
        },
      });
      return link.url;
    },
  };
}
