import * as z from 'zod';
import { businessKind, businessProfile } from '../business/business.ts';
import * as field from '../core/fields.ts';
import { answersWith, defineRoute, nothing } from '../core/route.ts';
import { memberKind, memberName } from '../team/member.ts';
import { account } from './account.ts';

export const accountRoutes = {
  requestSignInCode: defineRoute({
    summary: 'Mail a sign-in code',
    method: 'POST',
    path: '/api/sign-in-codes',
    access: 'public',
    input: z.object({ email: field.email }),
    output: nothing,
  }),
  signIn: defineRoute({
    summary: 'Sign in with a mailed code. An invite code also joins its business',
    method: 'POST',
    path: '/api/sessions',
    access: 'public',
    input: z.object({
      email: field.email,
      code: field.requiredText('A code', 200, 'Enter the code from the e-mail.'),
    }),
    output: z.object({ token: z.string() }),
  }),
  signOut: defineRoute({
    summary: 'End this session, and the alerts to its device',
    method: 'DELETE',
    path: '/api/sessions/current',
    access: 'user',
    input: nothing,
    output: nothing,
  }),
  signOutElsewhere: defineRoute({
    summary: 'End your sessions on all other devices',
    method: 'DELETE',
    path: '/api/sessions/others',
    access: 'user',
    input: nothing,
    output: nothing,
  }),
  deleteAccount: defineRoute({
    summary: 'Leave your business, end all your sessions and erase your address and number',
    method: 'DELETE',
    path: '/api/me',
    access: 'user',
    input: nothing,
    output: nothing,
  }),
  getAccount: defineRoute({
    summary: 'Read who is signed in, their business, and the invites that wait for them',
    method: 'GET',
    path: '/api/me',
    access: 'user',
    input: nothing,
    output: account,
  }),
  createBusiness: defineRoute({
    summary: 'Create a business and become its owner',
    method: 'POST',
    path: '/api/business',
    access: 'user',
    input: businessProfile.extend({ id: field.id.optional(), ownerName: memberName }),
    ...answersWith(businessKind),
  }),
  acceptInvite: defineRoute({
    summary: 'Join the business that invited you',
    method: 'POST',
    path: '/api/me/invites/:inviteId/accept',
    access: 'user',
    input: z.object({ inviteId: field.id, name: memberName.optional() }),
    ...answersWith(memberKind),
  }),
  declineInvite: defineRoute({
    summary: 'Turn down an invite',
    method: 'DELETE',
    path: '/api/me/invites/:inviteId',
    access: 'user',
    input: z.object({ inviteId: field.id }),
    output: nothing,
  }),
};
