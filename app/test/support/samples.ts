// One small business. A new feature adds its entities, and the answers that are not entities.
import type {
  Account,
  Business,
  Campaign,
  Checklist,
  Contact,
  Conversation,
  Entity,
  Invite,
  Job,
  Member,
  Message,
  Payment,
  PaymentRequest,
  RouteName,
  RouteOutput,
  SavedReply,
  SlotOffer,
} from '@sbm/contract';
import { addTime, DAY, HOUR, untouchedJob, unwrittenDoc } from '@sbm/contract';
import { randomUUID } from 'node:crypto';

const now = new Date().toISOString();
const entity = (): Entity => ({ id: randomUUID(), version: 1 });

export const SESSION_TOKEN = 'sample-session-token';

export const business: Business = {
  ...entity(),
  name: 'Hill Country Plumbing',
  industry: 'plumbing',
  timeZone: 'America/Chicago',
  phoneNumber: '+15125550199',
  reviewUrl: null,
  reviewDelayMinutes: 60,
  memberCount: 1,
  unregisteredAt: null,
  hasImported: false,
  settings: {},
};

export const member: Member = {
  ...entity(),
  businessId: business.id,
  userId: 'dana',
  name: 'Dana Whitfield',
  email: 'dana@example.com',
  role: 'owner',
  createdAt: now,
  leadAlerts: true,
  unassignedAlerts: true,
  hideAlertText: false,
  ringMe: true,
  hasPhone: true,
};

export const invite: Invite = {
  ...entity(),
  email: 'luis@example.com',
  name: 'Luis Ortega',
  role: 'member',
  invitedById: member.id,
  createdAt: now,
  expiresAt: addTime(now, DAY),
};

export const contact: Contact = {
  ...entity(),
  businessId: business.id,
  name: 'Priya Nair',
  phone: '+15125550100',
  email: null,
  address: '12 Pecan Street',
  tags: ['hvac'],
  notes: '',
  optedOut: false,
  consent: 'allowed',
  isCustomer: false,
  sortName: 'a priya nair',
  createdAt: now,
};

export const message: Message = {
  ...entity(),
  conversationId: randomUUID(),
  position: 1,
  direction: 'in',
  channel: 'sms',
  body: 'Need a quote for AC repair',
  status: 'received',
  reason: null,
  sendAt: null,
  purpose: null,
  topic: null,
  subjectId: null,
  attachments: [],
  callOutcome: null,
  callDurationSec: null,
  providerId: 'SM0001',
  sentById: null,
  sentByName: null,
  createdAt: now,
};

export const conversation: Conversation = {
  id: message.conversationId,
  version: 1,
  businessId: business.id,
  contactId: contact.id,
  contactName: contact.name,
  contactPhone: contact.phone,
  consent: contact.consent,
  assigneeId: null,
  isLead: true,
  status: 'open',
  unreadCount: 0,
  lastMessage: { id: message.id, direction: 'in', preview: 'Need a quote…', failed: false },
  lastMessageAt: now,
  lastInboundId: message.id,
  lastReplyId: null,
  waitingSince: null,
};

export const campaign: Campaign = {
  ...entity(),
  businessId: business.id,
  kind: 'slot_promo',
  template: 'Hi {first_name}, spring tune-ups are here.',
  audience: 'Past customers',
  status: 'sending',
  recipientCount: 200,
  queuedCount: 120,
  sentCount: 78,
  deliveredCount: 70,
  failedCount: 1,
  skippedCount: 1,
  repliedCount: 3,
  optedOutCount: 1,
  sendAt: null,
  waitsUntil: null,
  stoppedAt: null,
  createdByName: member.name,
  createdAt: now,
};

export const savedReply: SavedReply = {
  ...entity(),
  title: 'Running late',
  body: 'Hi {first_name}, we are about 20 minutes behind.',
  createdAt: now,
};

export const job: Job = {
  ...entity(),
  ...untouchedJob,
  businessId: business.id,
  contactId: contact.id,
  contactName: contact.name,
  contactPhone: contact.phone,
  conversationId: conversation.id,
  assigneeId: member.id,
  service: 'Water heater repair',
  start: now,
  end: addTime(now, 2 * HOUR),
  address: '12 Pecan Street, Unit 4',
  priceCents: 12_000,
  notes: 'Gate code 4471',
  remind: true,
  createdAt: now,
};

const billed = {
  contactId: contact.id,
  contactName: contact.name,
  contactPhone: contact.phone,
  conversationId: conversation.id,
  jobId: job.id,
  currency: 'USD',
} as const;

export const paymentRequest: PaymentRequest = {
  ...entity(),
  ...billed,
  description: 'Labour',
  amountCents: 7000,
  isDeposit: false,
  linkUrl: 'https://example.com/c/sample',
  status: 'sent',
  paidAt: null,
  expiresAt: addTime(now, DAY),
  requestedById: member.id,
  createdAt: now,
};

export const payment: Payment = {
  ...entity(),
  ...billed,
  description: 'Parts',
  requestId: null,
  method: 'cash',
  amountCents: 5000,
  refundedCents: 0,
  refundingCents: 0,
  isVoid: false,
  dispute: null,
  warning: null,
  recordedByName: member.name,
  paidAt: now,
};

export const slotOffer: SlotOffer = {
  id: campaign.id,
  version: 1,
  jobId: job.id,
  start: addTime(now, 24 * HOUR),
  end: addTime(now, 25 * HOUR),
  assigneeId: member.id,
  service: 'Tune-up',
  status: 'open',
  bookedJobId: null,
  createdAt: now,
};

export const account: Account = {
  email: member.email,
  member,
  business,
  invites: [],
  mayCreateBusiness: true,
  seq: 0,
  serverTime: now,
};

export const liveDoc = unwrittenDoc(job.id, 2, [
  { id: 'water', kind: 'item', text: 'Shut off the water', checked: false },
  { id: 'gate', kind: 'text', text: 'Gate code 4471', teamOnly: true },
]);

const checklist: Checklist = {
  id: job.id,
  version: 1,
  service: job.service,
  items: ['Shut off the water'],
  createdAt: now,
};

/** By the name of their kind. */
export const entities: Record<string, Entity[]> = {
  business: [business],
  member: [member],
  invite: [invite],
  contact: [contact],
  conversation: [conversation],
  message: [message],
  job: [job],
  series: [],
  livedoc: [liveDoc],
  checklist: [checklist],
  tracking: [],
  campaign: [campaign],
  payment: [payment],
  'payment-request': [paymentRequest],
  'review-invite': [],
  'slot-offer': [slotOffer],
  'saved-reply': [savedReply],
};

export type Answers = { [Name in RouteName]?: RouteOutput<Name> };

export const answers: Answers = {
  getAccount: account,
  signIn: { token: SESSION_TOKEN },
  listEvents: { items: [], nextCursor: null, serverTime: now },
  searchNumbers: { items: ['+15125550142'], nextCursor: null },
  listServices: {
    items: [{ service: 'Drain cleaning', minutes: 90, priceCents: 18_900 }],
    nextCursor: null,
  },
  getMyPhone: { phone: '+15125550177' },
  listLastPoints: { items: [], nextCursor: null },
  getPayoutStatus: { status: 'not_connected' },
  getPaymentTotals: {
    received: [{ currency: 'USD', method: 'cash', paidCents: 5000, refundedCents: 0 }],
    outstanding: [{ currency: 'USD', count: 1, cents: 7000 }],
    unbilled: { count: 0, cents: 0 },
  },
  getOverview: {
    weeks: [
      {
        monday: '2027-01-04',
        leads: 5,
        leadsBooked: 3,
        leadsUnanswered: 1,
        firstReplySeconds: 240,
        slotsRefilled: 1,
        collectedCents: 125_000,
        reviewInvites: 2,
      },
    ],
  },
  countContacts: { count: 1, customers: 0 },
  listTags: { items: [{ tag: 'hvac', count: 1 }], nextCursor: null },
  getSlot: { ...slotOffer, contactId: contact.id },
  previewCampaign: {
    count: 0,
    recipients: [],
    leftOut: [],
    whyEmpty: 'You have no past customers yet.',
    costlyCharacters: [],
    opensAt: null,
    pausesAt: null,
  },
  getCampaign: { ...campaign, recipientIds: [contact.id] },
  countConversations: { all: 1, unassigned: 1, mine: 0, leads: 1, waiting: 0, unread: 0 },
};
