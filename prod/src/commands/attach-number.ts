import { normalizePhone } from '@sbm/contract';
import { attachNumber } from '@sbm/server';
import { Problem } from '../problem.ts';
import type { Settings } from '../settings.ts';
import { withDatabase } from './with-database.ts';

export interface AttachRequest {
  ownerEmail: string;
  number: string;
  serviceId?: string;
  replace?: boolean;
}

/** Answers with what to tell the operator. */
export function attachToBusiness(settings: Settings, request: AttachRequest): Promise<string> {
  const { ownerEmail, number, ...terms } = request;
  return withDatabase(settings, async ({ ownerDb, transactAt }, { clock, messaging }) => {
    const phoneNumber = normalizePhone(number);
    if (!phoneNumber) throw new Problem(`${number} is not a phone number.`);
    const business = await ownerDb
      .selectFrom('businesses')
      .innerJoin('members', 'members.businessId', 'businesses.id')
      .select(['businesses.id', 'businesses.name'])
      .where('members.email', '=', ownerEmail.trim().toLowerCase())
      .where('members.role', '=', 'owner')
      .executeTakeFirst();
    if (!business) throw new Problem(`No business has an owner with the address ${ownerEmail}.`);

    const parts = { transact: transactAt(clock), messaging };
    await attachNumber(parts, { businessId: business.id, phoneNumber, ...terms });
    const service = terms.serviceId ? `, through the Messaging Service ${terms.serviceId}` : '';
    return `${business.name} now uses ${phoneNumber}${service}.`;
  });
}
