import { ALL_TIME } from '../../support/billing.ts';
import type { Firm } from '../firm.ts';
import { total } from '../provider.ts';
import type { World } from '../world.ts';

function compare(what: string, ours: unknown, theirs: unknown): string[] {
  return ours === theirs ? [] : [`${what}: ${String(ours)} here, and ${String(theirs)} in truth`];
}

async function checkMoney({ pool, provider }: World, firm: Firm): Promise<string[]> {
  const paid = [...provider.charges.values()].filter(
    ({ reference, status }) => status === 'paid' && reference.startsWith(firm.id),
  );
  const { rows: payments } = await pool.query<{ id: string; cents: number }>(
    `select payment_id as id, sum(amount_cents)::int as cents from ledger where business_id = $1 group by 1`,
    [firm.id],
  );
  const { rows: refunds } = await pool.query<{ amountCents: number; status: string }>(
    `select amount_cents as "amountCents", status from refunds where business_id = $1 and by_name is not null`,
    [firm.id],
  );
  const kept = new Map(payments.map(({ id, cents }) => [id, cents]));
  const { received } = await firm.team.owner.call('getPaymentTotals', ALL_TIME);
  const [card, cash] = ['card', 'cash'].map((name) =>
    received.find(({ method }) => method === name),
  );
  const recorded = firm.phones.flatMap((phone) => phone.accepted('recordPayment'));
  const asked = firm.phones[0]
    .accepted('refundPayment')
    .map(({ amountCents = 0 }) => ({ amountCents }));

  return [
    ...paid.flatMap(({ id, amountCents, refunds }) =>
      compare(`Cents kept of ${id}`, kept.get(id), amountCents - total(refunds)),
    ),
    ...compare('Cents paid by card', card?.paidCents ?? 0, total(paid)),
    ...compare(
      'Cents refunded',
      card?.refundedCents ?? 0,
      total(paid.flatMap(({ refunds }) => refunds)),
    ),
    ...compare('Cents paid in cash', cash?.paidCents ?? 0, total(recorded)),
    ...compare('Cents that the owner asked to refund', total(refunds), total(asked)),
    ...compare('Refunds under way', refunds.filter(({ status }) => status === 'pending').length, 0),
  ].map((problem) => `${firm.mark} ${problem}`);
}

async function checkSlots({ pool }: World): Promise<string[]> {
  const { rows } = await pool.query<{ problem: string }>(`
    select format('%s has %s jobs at %s', name, count(*), start) as problem
    from jobs join businesses on businesses.id = business_id
    where status <> 'cancelled' group by name, start having count(*) > 1`);
  return rows.map(({ problem }) => problem);
}

export async function checkBooks(world: World): Promise<string[]> {
  const money = await Promise.all(world.firms.map((firm) => checkMoney(world, firm)));
  return [...money.flat(), ...(await checkSlots(world))];
}
