import { businessKind } from './business/business.ts';
import { campaignKind } from './campaigns/campaign.ts';
import { contactKind } from './contacts/contact.ts';
import type { Kind } from './core/entity.ts';
import { conversationKind } from './inbox/conversation.ts';
import { messageKind } from './inbox/message.ts';
import { checklistKind } from './live-docs/checklist.ts';
import { liveDocKind } from './live-docs/doc.ts';
import { paymentKind } from './payments/payment.ts';
import { paymentRequestKind } from './payments/request.ts';
import { reviewInviteKind } from './reviews/invite.ts';
import { jobKind } from './schedule/job.ts';
import { seriesKind } from './schedule/series.ts';
import { slotOfferKind } from './slot-offers/offer.ts';
import { inviteKind, memberKind } from './team/member.ts';
import { savedReplyKind } from './templates/saved-replies.ts';
import { trackingKind } from './tracking/tracking.ts';

export const kinds: Kind[] = [
  businessKind,
  memberKind,
  inviteKind,
  savedReplyKind,
  contactKind,
  conversationKind,
  messageKind,
  jobKind,
  seriesKind,
  campaignKind,
  slotOfferKind,
  trackingKind,
  liveDocKind,
  checklistKind,
  paymentRequestKind,
  paymentKind,
  reviewInviteKind,
];

const kindsByEvent = new Map(
  kinds.flatMap((kind) => Object.values(kind.events).map((type: string) => [type, kind] as const)),
);

/** The kind whose entity an event carries. A deletion carries only its id and last version. */
export function kindOfEvent(type: string): Kind | undefined {
  return kindsByEvent.get(type);
}
