import { businessKind, formatPhone, type Business, type textingRoutes } from '@sbm/contract';
import type { Generated } from 'kysely';
import { changeBusiness, lockBusiness } from '../business/businesses.ts';
import { current, Refusal } from '../core/refusal.ts';
import type { Owned } from '../database/tables.ts';
import type { Transact, Tx } from '../database/tx.ts';
import type { Handlers } from '../http/handler.ts';
import { CarrierRefusal, type MessagingGateway } from './gateway.ts';

declare module '../database/tables.ts' {
  interface Tables {
    /** A number is reserved here before the carrier is asked for it. Later it holds the sender's lease. */
    businessNumbers: Owned & {
      phoneNumber: string;
      lease: string | null;
      freeAt: Generated<string>;
    };
  }
}

interface NumberParts {
  transact: Transact;
  messaging: MessagingGateway;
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
async function reserve(tx: Tx, phoneNumber: string): Promise<string> {
  await tx.db
    .insertInto('businessNumbers')
    .values({ phoneNumber })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const held = await tx.db.selectFrom('businessNumbers').select('phoneNumber').executeTakeFirst();
  if (!held) throw numberTaken(phoneNumber);
  return held.phoneNumber;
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
  if ((await reserve(tx, phoneNumber)) !== phoneNumber) throw numberTaken(phoneNumber);
  return changeBusiness(tx, { phoneNumber });
}

/** A claim that got no answer is settled before any other, so a business never buys two numbers. */
async function ensureNumber(
  parts: NumberParts,
  businessId: string,
  wanted: string,
): Promise<Business> {
  const { transact, messaging } = parts;
  const [business, number] = await transact(
    { businessId },
    async (tx) => [tx.business, await reserve(tx, wanted)] as const,
  );
  if (business.phoneNumber) return business;

  const drop = (): Promise<void> => transact({ businessId }, (tx) => dropReservation(tx, number));
  const outcome = await messaging.claimNumber(number).catch(async (error: unknown) => {
    if (error instanceof CarrierRefusal && number === wanted) await drop();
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
        return { items, nextCursor: null };
      },
    },
    claimNumber: {
      async outsideTransaction({ member }, { phoneNumber }) {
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
