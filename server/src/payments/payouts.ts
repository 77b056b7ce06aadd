import {
  businessCurrency,
  PAYMENTS_UNAVAILABLE,
  readSetting,
  type PayoutStatus,
} from '@sbm/contract';
import { Refusal } from '../core/refusal.ts';
import type { InBusiness, Tx } from '../database/tx.ts';
import type { AccountOptions, PaymentGateway } from './gateway.ts';

export function unavailable(cause: unknown): never {
  throw new Refusal(503, 'payments_unavailable', PAYMENTS_UNAVAILABLE, { cause });
}

export async function readAccount(tx: Tx): Promise<AccountOptions> {
  const row = await tx.db.selectFrom('payoutAccounts').select('account').executeTakeFirst();
  return row ?? { account: null };
}

export async function readPayoutStatus(
  gateway: PaymentGateway,
  inBusiness: InBusiness,
): Promise<PayoutStatus> {
  return gateway.accountStatus(await inBusiness(readAccount)).catch(unavailable);
}

export async function ensureAccount(
  gateway: PaymentGateway,
  inBusiness: InBusiness,
  email: string,
): Promise<string> {
  const { business, account } = await inBusiness(async (tx) => ({
    business: tx.business,
    ...(await readAccount(tx)),
  }));
  const status = account && (await gateway.accountStatus({ account }).catch(unavailable));
  if (account && status !== 'not_connected') return account;

  const currency = readSetting(business, businessCurrency);
  const key = account ? `${business.id}-after-${account}` : business.id;
  const created = await gateway
    .createAccount({ key, businessName: business.name, email, currency })
    .catch(unavailable);
  return inBusiness(async (tx) => {
    await tx.db
      .insertInto('payoutAccounts')
      .values({ account: created })
      .onConflict((conflict) =>
        conflict
          .column('businessId')
          .doUpdateSet({ account: created })
          .where('payoutAccounts.account', '=', account),
      )
      .execute();
    return (await readAccount(tx)).account ?? created;
  });
}
