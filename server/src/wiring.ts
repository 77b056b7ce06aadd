import { endSessionsOf } from './accounts/sessions.ts';
import { businessChanged } from './business/businesses.ts';
import { contactChanged, showConsentOnContact } from './contacts/contacts.ts';
import type { Wire } from './database/tx.ts';
import { showContactOnConversation, unassignConversations } from './inbox/conversations.ts';
import { showTextInThread } from './inbox/outgoing.ts';
import { revokeInvitesSentBy } from './team/invites.ts';
import { hideAlertTextForHealthcare, memberLeaving, ownerDemoted } from './team/members.ts';
import { consentChanged } from './texting/consent.ts';
import { textChanged } from './texting/texts.ts';
import { rescheduleHeldTexts } from './texting/waiting-texts.ts';

/** What an earlier feature causes in later ones. Reactions run in order, in the same transaction. */
export const wiring: Wire[] = [
  businessChanged.causes(rescheduleHeldTexts, hideAlertTextForHealthcare),
  textChanged.causes(showTextInThread),
  consentChanged.causes(showConsentOnContact),
  ownerDemoted.causes(revokeInvitesSentBy),
  memberLeaving.causes(revokeInvitesSentBy, endSessionsOf, unassignConversations),
  contactChanged.causes(showContactOnConversation),
];
