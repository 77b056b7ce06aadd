import { endSessionsOf } from './accounts/sessions.ts';
import { businessChanged } from './business/businesses.ts';
import { forgetPhoneCodes } from './calls/member-phones.ts';
import { campaignStopped } from './campaigns/campaigns.ts';
import { countCampaignTexts, skipDeletedRecipients } from './campaigns/progress.ts';
import {
  contactsChanged,
  numberChanged,
  showConsentOnContacts,
  staffChangedConsent,
} from './contacts/contacts.ts';
import { contactsLeaving, deletionStarting } from './contacts/selections.ts';
import type { Wire } from './database/tx.ts';
import { forgetTextsAtCarrier } from './inbox/carrier-copies.ts';
import {
  deleteConversationsWith,
  showContactsOnConversations,
  unassignConversations,
} from './inbox/conversations.ts';
import { noteStaffConsent } from './inbox/notes.ts';
import { showTextsInThreads } from './inbox/outgoing.ts';
import { replanNudges } from './inbox/nudges.ts';
import { copyChecklists, unshareDocsOf, withdrawDocLinks } from './live-docs/docs.ts';
import {
  anonymizePayments,
  detachPayments,
  showContactsOnPayments,
  showContactsOnRequests,
} from './payments/forget.ts';
import { paymentReceived, paymentUndone } from './payments/ledger.ts';
import {
  followReviewSettings,
  inviteAfterPayment,
  releaseHeldInvites,
  skipHeldInvites,
  skipInviteOf,
} from './reviews/automation.ts';
import { followInviteTexts } from './reviews/invites.ts';
import { keepJobTextsTrue, replanReminders, withdrawJobTexts } from './schedule/reminders.ts';
import {
  deleteJobsOf,
  jobsChanged,
  jobsLeaving,
  lockSchedule,
  scheduleChanged,
  showContactsOnJobs,
  showContactsOnSeries,
  unassignJobs,
} from './schedule/rows.ts';
import { endFilledOffers, stopOffer, unassignOffers } from './slot-offers/offers.ts';
import { endOffersTo } from './slot-offers/promote.ts';
import { keepFreedSlots } from './slot-offers/slots.ts';
import { revokeInvitesSentBy } from './team/invites.ts';
import { hideAlertTextForHealthcare, memberLeaving, ownerDemoted } from './team/members.ts';
import { consentChanged } from './texting/consent.ts';
import { textsChanged } from './texting/texts.ts';
import { rescheduleHeldTexts } from './texting/waiting-texts.ts';
import { tellOfDroppedTexts } from './tracking/on-my-way.ts';
import {
  endFinishedTrips,
  endTripsShownTo,
  endTripsTo,
  stopSharingOf,
} from './tracking/sessions.ts';

/** What an earlier feature causes in later ones. Reactions run in order, in the same transaction. */
export const wiring: Wire[] = [
  businessChanged.causes(
    replanNudges,
    rescheduleHeldTexts,
    hideAlertTextForHealthcare,
    replanReminders,
    followReviewSettings,
  ),
  textsChanged.causes(
    showTextsInThreads,
    countCampaignTexts,
    followInviteTexts,
    tellOfDroppedTexts,
  ),
  consentChanged.causes(showConsentOnContacts),
  ownerDemoted.causes(revokeInvitesSentBy),
  memberLeaving.causes(
    revokeInvitesSentBy,
    endSessionsOf,
    unassignConversations,
    unassignJobs,
    unassignOffers,
    forgetPhoneCodes,
    stopSharingOf,
  ),
  contactsChanged.causes(
    showContactsOnConversations,
    showContactsOnSeries,
    showContactsOnJobs,
    showContactsOnRequests,
    showContactsOnPayments,
  ),
  numberChanged.causes(endOffersTo, endTripsShownTo, unshareDocsOf),
  staffChangedConsent.causes(noteStaffConsent),
  deletionStarting.causes(lockSchedule),
  contactsLeaving.causes(
    deleteJobsOf,
    forgetTextsAtCarrier,
    deleteConversationsWith,
    // Texts are locked before their campaign, as the sender does.
    skipDeletedRecipients,
    anonymizePayments,
  ),
  jobsChanged.causes(keepJobTextsTrue, releaseHeldInvites, endFinishedTrips, copyChecklists),
  jobsLeaving.causes(
    withdrawJobTexts,
    keepFreedSlots,
    detachPayments,
    skipHeldInvites,
    endTripsTo,
    withdrawDocLinks,
  ),
  scheduleChanged.causes(endFilledOffers),
  campaignStopped.causes(stopOffer),
  paymentReceived.causes(inviteAfterPayment),
  paymentUndone.causes(skipInviteOf),
];
