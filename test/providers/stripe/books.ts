import { randomBytes } from 'node:crypto';
import type { Clock } from '@sbm/server';
import type Stripe from 'stripe';

export type Charge = Pick<
  Stripe.Charge,
  'id' | 'object' | 'amount' | 'created' | 'disputed' | 'payment_intent'
>;
export type Intent = Pick<Stripe.PaymentIntent, 'id' | 'object' | 'status'> & {
  latest_charge: Charge;
};
export type Refund = Pick<
  Stripe.Refund,
  'id' | 'object' | 'amount' | 'metadata' | 'payment_intent' | 'status'
>;
export type Dispute = Pick<
  Stripe.Dispute,
  'id' | 'object' | 'amount' | 'balance_transactions' | 'payment_intent' | 'status'
>;
export type Event = Pick<
  Stripe.EventBase,
  'id' | 'object' | 'account' | 'created' | 'livemode' | 'type'
> & { data: { object: object } };
export type Session = Pick<
  Stripe.Checkout.Session,
  | 'id'
  | 'object'
  | 'client_reference_id'
  | 'currency'
  | 'expires_at'
  | 'payment_intent'
  | 'payment_status'
  | 'status'
  | 'url'
> & { amount_total: number; success_url: string };

/** A Checkout Session, and all that came of it. */
export interface Sale {
  account: string;
  name: string;
  session: Session;
  intent?: Intent;
  refunds: Refund[];
  dispute?: Dispute;
}

export interface Account {
  id: string;
  details: Stripe.V2.Core.AccountCreateParams;
  state: 'onboarding' | 'active' | 'closed';
}

export type Endpoint = Pick<
  Stripe.WebhookEndpoint,
  'id' | 'application' | 'enabled_events' | 'status' | 'url'
>;

export class StripeFault extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly code?: string,
    readonly type = status < 500 ? 'invalid_request_error' : 'api_error',
  ) {
    super(message);
  }
}

export function newId(prefix: string): string {
  return `${prefix}_${randomBytes(12).toString('hex')}`;
}

/** What Stripe knows, and what customers, banks and its dashboard do to it. */
export class StripeBooks {
  clock: Clock = { now: () => new Date() };
  readonly accounts = new Map<string, Account>();
  readonly sales: Sale[] = [];
  readonly events: Event[] = [];

  constructor(private readonly onEvent: (event: Event) => void) {}

  get now(): number {
    return Math.floor(this.clock.now().getTime() / 1000);
  }

  /** By a session's id or its address. */
  sale(idOrUrl: string): Sale {
    const sale = this.sales.find(({ session }) => idOrUrl.endsWith(session.id));
    if (!sale)
      throw new StripeFault(404, `No such checkout.session: '${idOrUrl}'`, 'resource_missing');
    if (sale.session.status === 'open' && sale.session.expires_at <= this.now) this.expire(sale);
    return sale;
  }

  private emit({ account }: Sale, type: Event['type'], subject: object): void {
    const data = { object: structuredClone(subject) };
    const event: Event = {
      id: newId('evt'),
      object: 'event',
      account,
      created: this.now,
      livemode: false,
      type,
      data,
    };
    this.events.push(event);
    this.onEvent(event);
  }

  private close({ session }: Sale, status: Session['status']): void {
    if (session.status !== 'open')
      throw new StripeFault(400, `This Checkout Session is ${session.status}.`);
    session.status = status;
    session.url = null;
  }

  expire(sale: Sale): void {
    this.close(sale, 'expired');
    this.emit(sale, 'checkout.session.expired', sale.session);
  }

  /** A payment from a bank account stays unpaid until `clear`. */
  pay(sale: Sale, by: 'card' | 'bank' = 'card'): void {
    this.close(sale, 'complete');
    const { session } = sale;
    const id = newId('pi');
    sale.intent = {
      id,
      object: 'payment_intent',
      status: by === 'card' ? 'succeeded' : 'processing',
      latest_charge: {
        id: newId('ch'),
        object: 'charge',
        amount: session.amount_total,
        created: this.now,
        disputed: false,
        payment_intent: id,
      },
    };
    session.payment_intent = id;
    if (by === 'card') session.payment_status = 'paid';
    this.emit(sale, 'checkout.session.completed', session);
  }

  clear(sale: Sale, outcome: 'succeeded' | 'failed'): void {
    if (sale.intent?.status !== 'processing')
      throw new StripeFault(400, 'No payment is processing.');
    sale.intent.status = outcome === 'failed' ? 'requires_payment_method' : outcome;
    if (outcome === 'succeeded') sale.session.payment_status = 'paid';
    this.emit(sale, `checkout.session.async_payment_${outcome}`, sale.session);
  }

  private paidCharge({ intent }: Sale): Charge {
    if (intent?.status !== 'succeeded')
      throw new StripeFault(400, 'This has no successful charge.');
    return intent.latest_charge;
  }

  refund(sale: Sale, amount: number, details: Partial<Refund> = {}): Refund {
    const charge = this.paidCharge(sale);
    const left = sale.refunds
      .filter(({ status }) => status !== 'failed')
      .reduce((rest, made) => rest - made.amount, charge.amount);
    if (sale.dispute && sale.dispute.status !== 'won')
      throw new StripeFault(400, 'The charge has been charged back.', 'charge_disputed');
    if (left === 0)
      throw new StripeFault(
        400,
        'The charge has already been refunded.',
        'charge_already_refunded',
      );
    if (amount > left)
      throw new StripeFault(400, 'The refund is greater than the unrefunded amount.');

    const { payment_intent } = charge;
    const refund: Refund = {
      id: newId('re'),
      object: 'refund',
      amount,
      payment_intent,
      metadata: {},
      status: 'succeeded',
      ...details,
    };
    sale.refunds.push(refund);
    this.emit(sale, 'refund.created', refund);
    this.emit(sale, 'charge.refunded', charge);
    return refund;
  }

  endRefund(sale: Sale, refund: Refund, status: 'succeeded' | 'failed'): void {
    refund.status = status;
    this.emit(sale, status === 'failed' ? 'refund.failed' : 'refund.updated', refund);
  }

  dispute(sale: Sale, status: Dispute['status'] = 'needs_response'): void {
    const charge = this.paidCharge(sale);
    const { amount, payment_intent } = charge;
    const id = sale.dispute?.id ?? newId('du');
    sale.dispute = {
      id,
      object: 'dispute',
      amount,
      payment_intent,
      status,
      balance_transactions: [],
    };
    const type = charge.disputed ? 'charge.dispute.closed' : 'charge.dispute.created';
    charge.disputed = true;
    this.emit(sale, type, sale.dispute);
  }
}
