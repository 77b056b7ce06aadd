import type { Currency, DisputeStatus, PayoutStatus } from '@sbm/contract';
import type { FastifyInstance } from 'fastify';

/** The provider surely did not do what was asked, and never will. After any other error it may have. */
export class PaymentRefusal extends Error {}

export interface AccountOptions {
  /** The business's own account with the provider. Null until an owner has begun to connect one. */
  account: string | null;
}

export interface KeyedOptions extends AccountOptions {
  /** A call that is repeated with the same key has no second effect. */
  key: string;
}

export interface PaymentLinkOptions extends KeyedOptions {
  /** To be handed back with every callback about this payment. */
  reference: string;
  /** Where the customer goes afterwards, whether they paid or not. */
  returnUrl: string;
  expiresAt: Date;
}

export interface ProviderRefund {
  id: string;
  /** Missing for one that was made in the provider's own dashboard. */
  key?: string;
  amountCents: number;
  status: 'pending' | 'succeeded' | 'failed';
}

export interface ProviderDispute {
  status: DisputeStatus;
  amountCents: number;
}

export interface ProviderPayment {
  /** `processing` is a payment that takes days to clear. Only an `open` one can still be paid. */
  status: 'open' | 'processing' | 'paid' | 'failed' | 'expired';
  paidAt?: Date;
  refunds: ProviderRefund[];
  dispute?: ProviderDispute;
}

export interface ChangedPayment {
  id: string;
  reference: string;
  amountCents: number;
  currency: Currency;
}

/**
 * A callback only says which payment to read again, so its order and its repeats are no matter.
 * One that comes `from` another account than the payment's is ignored.
 */
export type ReceivePaymentNews = (reference: string, from?: AccountOptions) => Promise<void>;

/** Every request to the provider must end, one way or the other, within about 20 seconds. */
export interface PaymentGateway {
  /** An account that was closed, or taken away from us, is `not_connected` again. */
  accountStatus(options: AccountOptions): Promise<PayoutStatus>;
  createAccount(owner: {
    key: string;
    businessName: string;
    email: string;
    currency: Currency;
  }): Promise<string>;
  createOnboardingLink(account: string, returnUrl: string): Promise<string>;

  createPaymentLink(
    amountCents: number,
    currency: Currency,
    description: string,
    options: PaymentLinkOptions,
  ): Promise<{ id: string; url: string }>;
  readPayment(id: string, options: AccountOptions): Promise<ProviderPayment>;
  /** Does nothing to one that is no longer open. */
  closePaymentLink(id: string, options: AccountOptions): Promise<void>;
  refund(id: string, amountCents: number, options: KeyedOptions): Promise<void>;
  /** All that were paid, refunded or disputed since then. More do no harm. */
  listChanged(since: Date, options: AccountOptions): Promise<ChangedPayment[]>;
  addCallbackRoutes(http: FastifyInstance, receive: ReceivePaymentNews): void;
}
