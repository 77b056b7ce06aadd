import { SIGN_IN_FAILED, type Account, type accountRoutes } from '@sbm/contract';
import { businesses } from '../business/businesses.ts';
import { Refusal } from '../core/refusal.ts';
import { hashCode } from '../core/secrets.ts';
import type { Wakeups } from '../database/wakeups.ts';
import { latestSeq } from '../events/log.ts';
import type { Handlers, Session } from '../http/handler.ts';
import { deleteInvite } from '../team/invites.ts';
import { members, removeMember } from '../team/members.ts';
import type { Credentials, Identity, Login } from './login.ts';
import {
  createBusiness,
  getOwnInvite,
  invitesFor,
  join,
  type OnboardingParts,
} from './onboarding.ts';
import { endOtherSessions, endSession, startSession } from './sessions.ts';

interface AccountParts extends OnboardingParts {
  login: Login;
  wakeups: Wakeups;
}

async function identify(parts: AccountParts, credentials: Credentials): Promise<Identity> {
  const { email, code } = credentials;
  const invite = (await invitesFor(parts, email)).find(
    ({ codeHash }) => codeHash === hashCode(email, code),
  );
  const identity = invite ? parts.login.identify(email) : await parts.login.verify(credentials);
  if (!identity) throw new Refusal(401, 'sign_in_failed', SIGN_IN_FAILED);
  if (invite) await join(parts, invite, identity.sub);
  return identity;
}

async function readAccount(parts: AccountParts, { email, member }: Session): Promise<Account> {
  const serverTime = parts.clock.now().toISOString();
  const mayCreateBusiness = parts.mayCreateBusiness(email);
  if (!member) {
    const invites = (await invitesFor(parts, email)).map(
      ({ id, businessName, invitedByName, name, role }) => ({
        id,
        businessName,
        invitedByName,
        name,
        role,
      }),
    );
    return { email, serverTime, mayCreateBusiness, invites, seq: 0, member: null, business: null };
  }
  return parts.transact({ businessId: member.businessId }, async (tx) => ({
    email,
    serverTime,
    mayCreateBusiness,
    invites: [],
    // Read first, so that the entities are at least as new as it.
    seq: await latestSeq(tx),
    member: await members.get(tx, member.id),
    business: await businesses.get(tx, member.businessId),
  }));
}

/** An account is its sessions and its place in a business. Nothing else is stored. */
async function deleteAccount(parts: AccountParts, session: Session): Promise<void> {
  const { member } = session;
  if (member) {
    await parts.transact({ businessId: member.businessId }, async (tx) => {
      await removeMember(tx, { ...member, doneAt: tx.now }, { memberId: member.id });
      tx.forgetEarlierEvents();
    });
  }
  await endOtherSessions(parts.ownerDb, session);
  await endSession(parts.ownerDb, session.id);
}

export function accountHandlers(parts: AccountParts): Handlers<typeof accountRoutes> {
  const { ownerDb, transact, clock, login, wakeups } = parts;
  return {
    requestSignInCode: { outsideTransaction: (_caller, { email }) => login.begin(email) },
    signIn: {
      async outsideTransaction(_caller, credentials) {
        const identity = await identify(parts, credentials);
        return { token: await startSession(ownerDb, identity, clock.now().toISOString()) };
      },
    },
    signOut: {
      async outsideTransaction({ id, member }) {
        await endSession(ownerDb, id);
        if (member) wakeups.send('sessions', member.businessId);
      },
    },
    signOutElsewhere: {
      async outsideTransaction(session) {
        await endOtherSessions(ownerDb, session);
        if (session.member) wakeups.send('sessions', session.member.businessId);
      },
    },
    deleteAccount: { outsideTransaction: (session) => deleteAccount(parts, session) },
    getAccount: { outsideTransaction: (session) => readAccount(parts, session) },
    createBusiness: {
      outsideTransaction: (session, input, key) => createBusiness(parts, session, input, key),
    },
    acceptInvite: {
      async outsideTransaction(session, { inviteId, name }) {
        // A member takes the id of their invite, so a repeat of this request finds its work done.
        if (session.member?.id === inviteId) {
          return transact({ businessId: session.member.businessId }, (tx) =>
            members.get(tx, inviteId),
          );
        }
        return join(parts, await getOwnInvite(parts, session, inviteId), session.userId, name);
      },
    },
    declineInvite: {
      async outsideTransaction(session, { inviteId }) {
        const { businessId } = await getOwnInvite(parts, session, inviteId);
        await transact({ businessId }, (tx) => deleteInvite(tx, inviteId));
      },
    },
  };
}
