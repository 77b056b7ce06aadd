import type { ChangedPayment, ProviderPayment, ProviderRefund } from '@sbm/server';
import type { Callbacks } from './callbacks.ts';
import type { Weather } from './weather.ts';

export type Charge = ChangedPayment & ProviderPayment & { changedAt?: Date };

export function total(amounts: { amountCents: number }[]): number {
  return amounts.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

/** The payment provider. Its books outlive every server. */
export class Provider {
  /** Each has the key of the call that made it as its id. */
  readonly charges = new Map<string, Charge>();

  constructor(
    private readonly weather: Weather,
    private readonly callbacks: Callbacks,
  ) {}

  open(charge: ChangedPayment): void {
    if (!this.charges.has(charge.id))
      this.charges.set(charge.id, { ...charge, status: 'open', refunds: [] });
  }

  read(id: string): Charge {
    const charge = this.charges.get(id);
    if (!charge) throw new Error(`The provider has no charge ${id}`);
    return charge;
  }

  close(id: string): void {
    const charge = this.read(id);
    if (charge.status === 'open') charge.status = 'expired';
  }

  /** False if that much is not left. Without a key, it is made in the provider's own dashboard. */
  refund(id: string, amountCents: number, key?: string): boolean {
    const charge = this.read(id);
    const { refunds } = charge;
    if (key && refunds.some((made) => made.key === key)) return true;
    if (charge.status !== 'paid' || total(refunds) + amountCents > charge.amountCents) return false;
    const refund: ProviderRefund = {
      id: `${id}-${refunds.length}`,
      key,
      amountCents,
      status: 'succeeded',
    };
    this.weather.count('card refunds');
    void this.change(charge, { refunds: [...refunds, refund] });
    return true;
  }

  listChanged(since: Date): Charge[] {
    return [...this.charges.values()].filter(({ changedAt }) => changedAt && changedAt >= since);
  }

  /** A customer gives their card on the provider's page. */
  async pay(id: string, status: 'paid' | 'failed'): Promise<void> {
    const charge = this.read(id);
    if (charge.status !== 'open') return;
    this.weather.count(`card payments ${status}`);
    await this.change(charge, { status, ...(status === 'paid' && { paidAt: this.weather.now() }) });
  }

  private change(charge: Charge, changes: Partial<Charge>): Promise<void> {
    Object.assign(charge, changes, { changedAt: this.weather.now() });
    return this.callbacks.make('/provider', { reference: charge.reference });
  }
}
