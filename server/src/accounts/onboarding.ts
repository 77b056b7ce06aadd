import { randomUUID } from 'node:crypto';
import {
  MAY_NOT_CREATE_BUSINESS,
  type Business,
  type CheckedInput,
  type Member,
  type WaitingInvite,
} from '@sbm/contract';
import { businesses } from '../business/businesses.ts';
import type { Clock } from '../core/clock.ts';
import { notFound, Refusal } from '../core/refusal.ts';
import { sha256 } from '../core/secrets.ts';
import { isDuplicate, violates } from '../database/errors.ts';
import type { Db } from '../database/tables.ts';
import type { Transact } from '../database/tx.ts';
import type { Session } from '../http/handler.ts';
import { redeemInvite } from '../team/invites.ts';
import { newMember } from '../team/members.ts';

export interface OnboardingParts {
  ownerDb: Db;
  transact: Transact;
  clock: Clock;
  mayCreateBusiness: (email: string) => boolean;
}

export type FoundInvite = WaitingInvite & { businessId: string; codeHash: string };

function alreadyInBusiness(): Refusal {
  return new Refusal(
    409,
    'has_business',
    'You already belong to a business. Leave it before you join or create another.',
  );
}

export function invitesFor(
  { ownerDb, clock }: OnboardingParts,
  email: string,
): Promise<FoundInvite[]> {
  return ownerDb
    .selectFrom('invites')
    .innerJoin('businesses', 'businesses.id', 'invites.businessId')
    .innerJoin('members', (join) =>
      join
        .onRef('members.businessId', '=', 'invites.businessId')
        .onRef('members.id', '=', 'invites.invitedById'),
    )
    .select(['invites.id', 'invites.businessId', 'invites.name', 'invites.role', 'codeHash'])
    .select(['businesses.name as businessName', 'members.name as invitedByName'])
    .where('invites.email', '=', email)
    .where('expiresAt', '>', clock.now().toISOString())
    .orderBy('invites.createdAt')
    .execute();
}

export async function getOwnInvite(
  parts: OnboardingParts,
  session: Session,
  inviteId: string,
): Promise<FoundInvite> {
  const found = (await invitesFor(parts, session.email)).find(({ id }) => id === inviteId);
  if (!found) throw notFound('invite');
  return found;
}

export function join(
  { transact }: OnboardingParts,
  invite: FoundInvite,
  userId: string,
  name?: string,
): Promise<Member> {
  return transact({ businessId: invite.businessId }, (tx) =>
    redeemInvite(tx, invite.id, userId, name),
  ).catch((error: unknown) => {
    throw violates(error, 'one_business_per_person') ? alreadyInBusiness() : error;
  });
}

export async function createBusiness(
  { ownerDb, clock, mayCreateBusiness }: OnboardingParts,
  { userId, email }: Session,
  { id: givenId, ownerName, ...profile }: CheckedInput<'createBusiness'>,
  key?: string,
): Promise<Business> {
  if (!mayCreateBusiness(email)) throw new Refusal(403, 'invite_needed', MAY_NOT_CREATE_BUSINESS);
  // There is no business yet to keep the key, so the key decides the id, and a repeat finds it.
  const id = givenId ?? (key ? sha256(key).slice(0, 32) : randomUUID());
  try {
    return await ownerDb.transaction().execute(async (db) => {
      const business = await db
        .insertInto('businesses')
        .values({ id, ...profile })
        .returning(businesses.columns)
        .executeTakeFirstOrThrow();
      const owner = { userId, email, name: ownerName, role: 'owner' as const };
      await db
        .insertInto('members')
        .values(newMember(owner, business, clock.now().toISOString()))
        .execute();
      return business;
    });
  } catch (error) {
    if (!isDuplicate(error)) throw error;
    const madeBefore = await ownerDb
      .selectFrom('businesses')
      .select(businesses.columns)
      .where('id', '=', id)
      .where(
        'id',
        'in',
        ownerDb.selectFrom('members').select('businessId').where('userId', '=', userId),
      )
      .executeTakeFirst();
    if (madeBefore) return madeBefore;
    throw violates(error, 'one_business_per_person') ? alreadyInBusiness() : error;
  }
}
