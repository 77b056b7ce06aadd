import {
  memberKind,
  type Business,
  type CheckedInput,
  type Member,
  type Role,
} from '@sbm/contract';
import type { Insertable } from 'kysely';
import { changeBusiness, lockBusiness } from '../business/businesses.ts';
import { ownersOnly, Refusal } from '../core/refusal.ts';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns, Tables } from '../database/tables.ts';
import { Signal, type Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';

declare module '../database/tables.ts' {
  interface Tables {
    members: EntityColumns<Member, 'leadAlerts' | 'unassignedAlerts' | 'hasPhone'>;
  }
}

export const members = entityTable('members', memberKind);

/** Announced while the member's row still exists. */
export const memberLeaving = new Signal<Member>();
export const ownerDemoted = new Signal<Member>();

export interface Person {
  id?: string;
  userId: string;
  email: string;
  name: string;
  role: Role;
}

export function newMember(
  person: Person,
  business: Pick<Business, 'id' | 'industry'>,
  now: string,
): Insertable<Tables['members']> {
  return {
    ...person,
    businessId: business.id,
    hideAlertText: business.industry === 'healthcare',
    ringMe: person.role === 'owner',
    createdAt: now,
  };
}

/** The business must be locked. */
export async function addMember(tx: Tx, person: Person): Promise<Member> {
  const member = await members.insert(tx, newMember(person, tx.business, tx.now));
  await changeBusiness(tx, { memberCount: tx.business.memberCount + 1 });
  return member;
}

function listOwners(tx: Tx): Promise<Member[]> {
  return members.select(tx).where('role', '=', 'owner').execute();
}

/** Changes to the team take turns, and the actor may have been demoted while waiting for theirs. */
export async function lockTeamAsOwner(tx: Tx, actor: Actor): Promise<void> {
  await lockBusiness(tx);
  if (!(await listOwners(tx)).some(({ id }) => id === actor.id)) throw ownersOnly();
}

async function refuseIfLastOwner(tx: Tx, member: Member): Promise<void> {
  if ((await listOwners(tx)).some(({ id }) => id !== member.id)) return;
  throw new Refusal(
    409,
    'last_owner',
    'A business needs an owner. Make someone else an owner first, or delete the business.',
  );
}

export async function changeRole(
  tx: Tx,
  actor: Actor,
  { memberId, role }: CheckedInput<'changeRole'>,
): Promise<Member> {
  await lockTeamAsOwner(tx, actor);
  const member = await members.lock(tx, memberId);
  if (member.role === role) return member;
  if (role === 'member') {
    await refuseIfLastOwner(tx, member);
    await tx.announce(ownerDemoted, member);
  }
  return members.update(tx, memberId, { role });
}

export async function removeMember(
  tx: Tx,
  actor: Actor,
  { memberId }: CheckedInput<'removeMember'>,
): Promise<void> {
  await (memberId === actor.id ? lockBusiness(tx) : lockTeamAsOwner(tx, actor));
  const member = await members.get(tx, memberId);
  await refuseIfLastOwner(tx, member);
  // The strongest lock also holds off whoever is assigning them work at this moment.
  await members.select(tx).where('id', '=', memberId).forUpdate().execute();
  await tx.announce(memberLeaving, member);
  await members.deleteWhere(tx, (eb) => eb('id', '=', memberId));
  await changeBusiness(tx, { memberCount: tx.business.memberCount - 1 });
}

/** A business that turns out to be in healthcare gets that industry's default too. */
export async function hideAlertTextForHealthcare(tx: Tx, before: Business): Promise<void> {
  if (before.industry === 'healthcare' || tx.business.industry !== 'healthcare') return;
  await members.updateWhere(tx, (eb) => eb('hideAlertText', '=', false), { hideAlertText: true });
}
