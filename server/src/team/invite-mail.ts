import { INVITE_DAYS, PRODUCT_NAME, shorten, type Invite } from '@sbm/contract';
import type { Mailer } from '../core/mailer.ts';
import { Refusal } from '../core/refusal.ts';

export interface InviteLetter {
  invite: Invite;
  code: string;
  businessName: string;
  invitedByName: string;
}

export type MailInvite = (letter: InviteLetter) => Promise<void>;

export function inviteMailer(mailer: Mailer, appUrl: string): MailInvite {
  return async ({ invite, code, businessName, invitedByName }) => {
    const subject = shorten(`${invitedByName} invited you to join ${businessName}`, 200);
    const text = [
      `${subject} on ${PRODUCT_NAME}.`,
      `Open ${appUrl} and sign in as ${invite.email} with this invite code:`,
      code,
      `It works once, for ${INVITE_DAYS} days. If you did not expect it, you can ignore this e-mail.`,
    ].join('\n\n');

    await mailer.send({ to: invite.email, subject, text }).catch((cause: unknown) => {
      const message =
        'The invite is saved, but its e-mail could not be sent. Resend it in a moment.';
      throw new Refusal(503, 'mail_unavailable', message, { cause });
    });
  };
}
