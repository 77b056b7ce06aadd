import * as z from 'zod';
import { businessKind } from '../business/business.ts';
import { memberKind, role } from '../team/member.ts';

export const PRODUCT_NAME = 'Service Business Messaging';

export const SIGN_IN_FAILED = 'Sign-in failed, try again.';

export const MAY_NOT_CREATE_BUSINESS =
  'This e-mail address is not allowed to create a business here. To join one, ask its owner for an invite. To start your own, ask whoever runs this service.';

/** An invite, as the invited person sees it. */
const waitingInvite = z.object({
  id: z.guid(),
  businessName: z.string(),
  invitedByName: z.string(),
  name: z.string().nullable(),
  role,
});

export type WaitingInvite = z.output<typeof waitingInvite>;

export const account = z.object({
  email: z.string(),
  member: memberKind.shape.nullable(),
  business: businessKind.shape.nullable(),
  invites: z.array(waitingInvite).describe('Empty once the person belongs to a business.'),
  mayCreateBusiness: z.boolean(),
  seq: z.int().describe('Whatever is loaded from now on is at least as new as this event.'),
  serverTime: z.iso.datetime(),
});

export type Account = z.output<typeof account>;
