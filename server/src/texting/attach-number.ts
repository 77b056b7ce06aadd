import { changeBusiness, lockBusiness } from '../business/businesses.ts';
import { Refusal, unlessDeleted } from '../core/refusal.ts';
import type { Tx } from '../database/tx.ts';
import { CarrierRefusal } from './gateway.ts';
import { carrierUnavailable, type NumberParts } from './numbers.ts';

interface NumberToAttach {
  businessId: string;
  phoneNumber: string;
  serviceId?: string;
  /** Allows the business's present number to be given up for good. */
  replace?: boolean;
}

async function moveTo(tx: Tx, phoneNumber: string, heldSince: string): Promise<void> {
  await lockBusiness(tx);
  const fresh = { phoneNumber, heldSince, heardUntil: heldSince, serviceId: null };
  await tx.db
    .insertInto('businessNumbers')
    .values(fresh)
    .onConflict((conflict) => conflict.column('businessId').doUpdateSet(fresh))
    .execute();
  await changeBusiness(tx, { phoneNumber, unregisteredAt: null });
}

/** The operator gives a business a number that the carrier's account already has. */
export async function attachNumber(
  { transact, messaging }: NumberParts,
  { businessId, phoneNumber, serviceId, replace }: NumberToAttach,
): Promise<void> {
  const read = ({ business, now }: Tx): Promise<Pick<Tx, 'business' | 'now'>> =>
    Promise.resolve({ business, now });
  const { business, now } = await transact({ businessId }, read);
  const holder = await transact({ businessNumber: phoneNumber }, read).catch(unlessDeleted);
  if (holder && holder.business.id !== businessId) {
    throw new Refusal(409, 'number_taken', `${holder.business.name} uses ${phoneNumber}.`);
  }
  const former = holder ? null : business.phoneNumber;
  if (former && !replace) {
    const message = `${business.name} has ${former}. To give that number up for good, end the command with: -- --replace`;
    throw new Refusal(409, 'has_number', message);
  }

  await messaging.attachNumber(phoneNumber, serviceId).catch((error: unknown) => {
    if (error instanceof CarrierRefusal) throw new Refusal(409, 'not_attached', error.message);
    throw carrierUnavailable(error);
  });
  await transact({ businessId }, async (tx) => {
    if (!holder) await moveTo(tx, phoneNumber, now);
    if (serviceId) await tx.db.updateTable('businessNumbers').set({ serviceId }).execute();
  });
  if (!former) return;
  await messaging.releaseNumber(former).catch((cause: unknown) => {
    const message = `${phoneNumber} is attached, but ${former} is still in the account. Release it in the carrier's console.`;
    throw new Refusal(503, 'not_released', message, { cause });
  });
}
