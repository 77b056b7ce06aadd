import {
  businessKind,
  type Business,
  type businessRoutes,
  type settingsRoutes,
} from '@sbm/contract';
import { sql, type UpdateObject } from 'kysely';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns, Tables } from '../database/tables.ts';
import { Signal, type Tx } from '../database/tx.ts';
import type { Handlers } from '../http/handler.ts';

declare module '../database/tables.ts' {
  interface Tables {
    businesses: Omit<
      EntityColumns<Business, 'reviewDelayMinutes' | 'memberCount' | 'hasImported' | 'settings'>,
      'businessId'
    >;
  }
}

export const businesses = entityTable('businesses', businessKind);

/** Carries the business as it was. `tx.business` is as it is now. */
export const businessChanged = new Signal<Business>();

/** Lines up the writes that must see each other, such as those that count the team. */
export async function lockBusiness(tx: Tx): Promise<void> {
  tx.business = await businesses.lock(tx, tx.business.id);
}

export async function changeBusiness(
  tx: Tx,
  changes: UpdateObject<Tables, 'businesses'>,
): Promise<Business> {
  const before = tx.business;
  tx.business = await businesses.update(tx, before.id, changes);
  await tx.announce(businessChanged, before);
  return tx.business;
}

export const businessHandlers: Handlers<typeof businessRoutes & typeof settingsRoutes> = {
  getBusiness: (tx) => Promise.resolve(tx.business),
  updateBusiness: (tx, _actor, profile) => changeBusiness(tx, profile),
  updateSettings(tx, _actor, settings) {
    const reset = Object.entries(settings).flatMap(([name, value]) => (value === null ? name : []));
    return changeBusiness(tx, { settings: sql`(settings || ${settings}) - ${reset}::text[]` });
  },
};
