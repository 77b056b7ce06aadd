import { businessKind, formatPhone, type Business, type textingRoutes } from '@sbm/contract';
import type { Generated } from 'kysely';
import { changeBusiness, lockBusiness } from '../business/businesses.ts';
import { current, invalid, Refusal } from '../core/refusal.ts';
import type { Owned } from '../database/tables.ts';
import type { Transact, Tx } from '../database/tx.ts';
import type { Handlers } from '../http/handler.ts';
import { whyOutOfReach } from './countries.ts';
import { CarrierRefusal, type MessagingGateway } from './gateway.ts';

declare module '../database/tables.ts' {
  interface Tables {
    /** A number is reserved here before the carrier is asked for it. Later it holds the sender's lease. */
    businessNumbers: Owned & {
      phoneNumber: string;
      lease: string | null;
      freeAt: Generated<string>;
      serviceId: string | null;
      /** Null while it is only reserved. What it received before is an earlier holder's. */
      heldSince: string | null;
      /** When the last whole sweep began. It is in every backup, so a restore's gap is swept too. */
      heardUntil: string | null;
      /** Reports may have been missed, so only personal texts go until the next sweep. */
      isBehind: Generated<boolean>;
      sweepAt: Generated<string>;
    };
  }
}

export interface NumberParts {
  transact: Transact;
  messaging: MessagingGateway;
  allowedCountries?: string[];
}

export function carrierUnavailable(cause: unknown): Refusal {
  const message = 'The phone carrier is not answering. Try again in a moment.';
  return new Refusal(503, 'carrier_unavailable', message, { cause });
}

function numberTaken(number: string): Refusal {
  return new Refusal(
    409,
    'number_taken',
    `${formatPhone(number)} was just taken. Pick another number.`,
  );
}

/** Answers with the number that the business holds: an earlier one, if its claim was never settled. */
async function reserve(tx: Tx, phoneNumber: string): Promise<{ number: string; isNew: boolean }> {
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('businessNumbers')
    .values({ phoneNumber })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  const held = await tx.db.selectFrom('businessNumbers').select('phoneNumber').executeTakeFirst();
  if (!held) throw numberTaken(phoneNumber);
  return { number: held.phoneNumber, isNew: Boolean(numInsertedOrUpdatedRows) };
}

async function dropReservation(tx: Tx, phoneNumber: string): Promise<void> {
  await lockBusiness(tx);
  if (tx.business.phoneNumber) return;
  await tx.db.deleteFrom('businessNumbers').where('phoneNumber', '=', phoneNumber).execute();
}

async function confirm(tx: Tx, phoneNumber: string): Promise<Business> {
  await lockBusiness(tx);
  if (tx.business.phoneNumber) return tx.business;
  // A claim that ran beside this one, and failed, may have dropped the reservation.
  if ((await reserve(tx, phoneNumber)).number !== phoneNumber) throw numberTaken(phoneNumber);
  await tx.db
    .updateTable('businessNumbers')
    .set({ heldSince: tx.now, heardUntil: tx.now })
    .execute();
  return changeBusiness(tx, { phoneNumber });
}

/** A claim that got no answer is settled before any other, so a business never buys two numbers. */
async function ensureNumber(
  parts: NumberParts,
  businessId: string,
  wanted: string,
): Promise<Business> {
  const { transact, messaging } = parts;
  const [business, { number, isNew }] = await transact(
    { businessId },
    async (tx) => [tx.business, await reserve(tx, wanted)] as const,
  );
  if (business.phoneNumber) return business;

  const drop = (): Promise<void> => transact({ businessId }, (tx) => dropReservation(tx, number));
  const outcome = await messaging.claimNumber(number).catch(async (error: unknown) => {
    // A refusal says nothing of an earlier request, which may have bought the number.
    if (error instanceof CarrierRefusal && isNew) await drop();
    throw carrierUnavailable(error);
  });
  if (outcome === 'claimed') return transact({ businessId }, (tx) => confirm(tx, number));

  await drop();
  if (number === wanted) throw numberTaken(number);
  return ensureNumber(parts, businessId, wanted);
}

export function textingHandlers(parts: NumberParts): Handlers<typeof textingRoutes> {
  return {
    searchNumbers: {
      async outsideTransaction(_session, { areaCode }) {
        const items = await parts.messaging.searchNumbers(areaCode).catch((error: unknown) => {
          throw carrierUnavailable(error);
        });
        const allowed = items.filter((number) => !whyOutOfReach(number, parts.allowedCountries));
        return { items: allowed, nextCursor: null };
      },
    },
    claimNumber: {
      async outsideTransaction({ member }, { phoneNumber }) {
        const outOfReach = whyOutOfReach(phoneNumber, parts.allowedCountries);
        if (outOfReach) throw invalid(outOfReach, 'phoneNumber');
        const business = await ensureNumber(parts, member.businessId, phoneNumber);
        if (business.phoneNumber === phoneNumber) return business;
        throw new Refusal(
          409,
          'has_number',
          'Your business already has its number.',
          current(businessKind, business),
        );
      },
    },
  };
}
