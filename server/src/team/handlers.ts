import { teamRoutes } from '@sbm/contract';
import { readPage } from '../database/paging.ts';
import type { Handlers } from '../http/handler.ts';
import type { MailInvite } from './invite-mail.ts';
import { deleteInvite, invite, invites, resendInvite } from './invites.ts';
import { changeRole, members, removeMember } from './members.ts';

export function teamHandlers(mailInvite: MailInvite): Handlers<typeof teamRoutes> {
  return {
    listMembers: (tx, _actor, page) => readPage(members.select(tx), teamRoutes.listMembers, page),
    updateMe: (tx, actor, changes) => members.update(tx, actor.id, changes),
    changeRole,
    removeMember,
    leaveBusiness: (tx, actor) => removeMember(tx, actor, { memberId: actor.id }),
    listInvites: (tx, _actor, page) => readPage(invites.select(tx), teamRoutes.listInvites, page),
    createInvite: (tx, actor, input) => invite(tx, actor, input, mailInvite),
    resendInvite: (tx, actor, input) => resendInvite(tx, actor, input, mailInvite),
    async revokeInvite(tx, _actor, { inviteId }) {
      await deleteInvite(tx, inviteId);
    },
  };
}
