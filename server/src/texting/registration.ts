import { businesses } from '../business/businesses.ts';
import type { Tx } from '../database/tx.ts';
import { countryOf } from './countries.ts';
import type { DeliveryStatus, Failure } from './gateway.ts';
import type { Text } from './texts.ts';

/** US carriers announce no registration. The proof is a later text that they let through. */
export async function followRegistration(
  tx: Tx,
  { phone, sentAt }: Text,
  { status, cause }: Failure & { status: DeliveryStatus },
): Promise<void> {
  const { id, unregisteredAt } = tx.business;
  if (!unregisteredAt) {
    if (cause !== 'unregistered') return;
    tx.business = await businesses.update(tx, id, { unregisteredAt: sentAt ?? tx.now });
    return;
  }
  const isLater = (sentAt ?? '') > unregisteredAt;
  if (status === 'delivered' && isLater && countryOf(phone) === 'US') {
    tx.business = await businesses.update(tx, id, { unregisteredAt: null });
  }
}
