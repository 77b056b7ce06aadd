import {
  addTime,
  DAY,
  INVITE_DAYS,
  inviteKind,
  TEAM_LIMIT,
  type CheckedInput,
  type Invite,
  type Member,
} from '@sbm/contract';
import { lockBusiness } from '../business/businesses.ts';
import { notFound, Refusal } from '../core/refusal.ts';
import { hashCode, randomCode } from '../core/secrets.ts';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import type { MailInvite } from './invite-mail.ts';
import { addMember, lockTeamAsOwner, members } from './members.ts';

declare module '../database/tables.ts' {
  interface Tables {
    invites: EntityColumns<Invite> & { codeHash: string };
  }
}

export const invites = entityTable('invites', inviteKind);

// No letters that look like digits. Twelve of these are too many to guess, so guesses need no cap.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 12;

async function refuseIfTeamIsFull(tx: Tx, email: string): Promise<void> {
  const others = await invites
    .select(tx)
    .where('expiresAt', '>', tx.now)
    .where('email', '!=', email)
    .execute();
  if (tx.business.memberCount + others.length >= TEAM_LIMIT) {
    throw new Refusal(409, 'team_limit', `Team limit of ${TEAM_LIMIT} reached.`);
  }
}

/** Inviting an address again renews its invite, and its earlier code stops working. */
export async function invite(
  tx: Tx,
  actor: Actor,
  { id, email, name, role }: CheckedInput<'createInvite'>,
  mailInvite: MailInvite,
): Promise<Invite> {
  await lockTeamAsOwner(tx, actor);
  if (await members.select(tx).where('email', '=', email).executeTakeFirst()) {
    throw new Refusal(409, 'already_member', 'This person is already on your team.', {
      field: 'email',
    });
  }
  await refuseIfTeamIsFull(tx, email);

  const code = randomCode(CODE_ALPHABET, CODE_LENGTH);
  const terms = {
    name,
    role,
    invitedById: actor.id,
    codeHash: hashCode(email, code),
    expiresAt: addTime(tx.now, INVITE_DAYS * DAY),
  };
  const [renewed] = await invites.updateWhere(tx, (eb) => eb('email', '=', email), terms);
  const saved = renewed ?? (await invites.insert(tx, { id, email, createdAt: tx.now, ...terms }));
  // Not a task, whose input would have to hold the code.
  tx.afterCommit(() =>
    mailInvite({ invite: saved, code, businessName: tx.business.name, invitedByName: actor.name }),
  );
  return saved;
}

export async function resendInvite(
  tx: Tx,
  actor: Actor,
  { inviteId }: CheckedInput<'resendInvite'>,
  mailInvite: MailInvite,
): Promise<Invite> {
  await lockBusiness(tx);
  return invite(tx, actor, await invites.get(tx, inviteId), mailInvite);
}

export async function deleteInvite(tx: Tx, inviteId: string): Promise<Invite> {
  await lockBusiness(tx);
  return invites.delete(tx, inviteId);
}

export async function revokeInvitesSentBy(tx: Tx, member: Member): Promise<void> {
  await invites.deleteWhere(tx, (eb) => eb('invitedById', '=', member.id));
}

/** `dana.lee@example.com` goes by Dana Lee until she says otherwise. */
function nameFromEmail(email: string): string {
  const words = email.replace(/[+@].*/, '').match(/[a-z]+/g) ?? [email];
  return words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
}

/** The invite held a place on the team, which now becomes the member's. */
export async function redeemInvite(
  tx: Tx,
  inviteId: string,
  userId: string,
  name?: string,
): Promise<Member> {
  const { email, role, expiresAt, name: invitedAs } = await deleteInvite(tx, inviteId);
  if (expiresAt <= tx.now) throw notFound('invite');
  await refuseIfTeamIsFull(tx, email);
  return addMember(tx, {
    id: inviteId,
    userId,
    email,
    role,
    name: name ?? invitedAs ?? nameFromEmail(email),
  });
}
