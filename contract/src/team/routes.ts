import * as z from 'zod';
import * as field from '../core/fields.ts';
import { defineList } from '../core/list.ts';
import { patch } from '../core/offline.ts';
import { answersWith, defineRoute, nothing } from '../core/route.ts';
import { alertPreferences, inviteKind, memberKind, memberName, role } from './member.ts';

export const teamRoutes = {
  listMembers: defineList({
    summary: 'List the team',
    path: '/api/members',
    kind: memberKind,
    filter: {},
    order: { field: 'createdAt', direction: 'asc' },
  }),
  updateMe: defineRoute({
    summary: 'Change your own name or alert preferences',
    method: 'PATCH',
    path: '/api/me',
    access: 'member',
    input: alertPreferences.extend({ name: memberName }).partial(),
    ...answersWith(memberKind),
    apply: (changes, { member }) => [patch(memberKind, member.id, () => changes)],
  }),
  changeRole: defineRoute({
    summary: "Change a member's role",
    method: 'PATCH',
    path: '/api/members/:memberId',
    access: 'owner',
    input: z.object({ memberId: field.id, role }),
    ...answersWith(memberKind),
  }),
  removeMember: defineRoute({
    summary: 'Remove a member',
    method: 'DELETE',
    path: '/api/members/:memberId',
    access: 'owner',
    input: z.object({ memberId: field.id }),
    output: nothing,
  }),
  leaveBusiness: defineRoute({
    summary: 'Leave the business',
    method: 'DELETE',
    path: '/api/me/membership',
    access: 'member',
    input: nothing,
    output: nothing,
  }),
  listInvites: defineList({
    summary: 'List the invites that nobody has accepted yet',
    path: '/api/invites',
    kind: inviteKind,
    filter: {},
    order: { field: 'createdAt', direction: 'asc' },
  }),
  createInvite: defineRoute({
    summary: 'Invite someone by e-mail',
    method: 'POST',
    path: '/api/invites',
    access: 'owner',
    input: z.object({
      id: field.id.optional(),
      email: field.email,
      name: field.blankable(memberName).optional(),
      role: role.default('member'),
    }),
    ...answersWith(inviteKind),
  }),
  resendInvite: defineRoute({
    summary: 'Mail an invite again, with a new code',
    method: 'POST',
    path: '/api/invites/:inviteId/resend',
    access: 'owner',
    input: z.object({ inviteId: field.id }),
    ...answersWith(inviteKind),
  }),
  revokeInvite: defineRoute({
    summary: 'Revoke an invite',
    method: 'DELETE',
    path: '/api/invites/:inviteId',
    access: 'owner',
    input: z.object({ inviteId: field.id }),
    output: nothing,
  }),
};
