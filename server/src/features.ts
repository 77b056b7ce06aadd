// Hands each feature what it uses. Whatever is given `ownerDb` here can see every business.
import type { Entity, Kind, Routes } from '@sbm/contract';
import { accountHandlers } from './accounts/handlers.ts';
import type { Login } from './accounts/login.ts';
import { pruneCodes } from './accounts/mailed-codes.ts';
import { alertHandlers } from './alerts/devices.ts';
import type { PushGateway } from './alerts/gateway.ts';
import { businesses, businessHandlers } from './business/businesses.ts';
import { callHandlers } from './calls/handlers.ts';
import { closeForgottenCall } from './calls/reports.ts';
import { campaignHandlers } from './campaign-routes.ts';
import { campaigns } from './campaigns/tables.ts';
import { contactHandlers } from './contacts/handlers.ts';
import { importHandlers } from './contacts/import/import-contacts.ts';
import { contacts } from './contacts/table.ts';
import type { Clock } from './core/clock.ts';
import type { Logger } from './core/logger.ts';
import type { Mailer } from './core/mailer.ts';
import type { Db } from './database/tables.ts';
import type { Transact, Tx } from './database/tx.ts';
import type { Wakeups } from './database/wakeups.ts';
import { eventHandlers, pruneLog } from './events/log.ts';
import type { Handlers } from './http/handler.ts';
import { fetchInboundMedia } from './inbox/attachments.ts';
import { deleteCarrierCopies } from './inbox/carrier-copies.ts';
import { inboxHandlers } from './inbox/handlers.ts';
import { conversations, messages } from './inbox/tables.ts';
import { checklists } from './live-docs/checklists.ts';
import { liveDocs } from './live-docs/docs.ts';
import { liveDocHandlers } from './live-docs/handlers.ts';
import { docPage } from './live-docs/page.ts';
import { carrierMediaPage, mediaHandlers, pruneUploads } from './media/media.ts';
import type { CustomerPage } from './pages/serve.ts';
import type { PaymentGateway } from './payments/gateway.ts';
import { paymentHandlers } from './payments/handlers.ts';
import { payPage } from './payments/page.ts';
import { followUpOnCheckouts } from './payments/reconcile.ts';
import { expireRequest, remindOfPayment } from './payments/requests.ts';
import { sweepPayments } from './payments/sweep.ts';
import { paymentRequests, payments } from './payments/tables.ts';
import { overviewHandlers } from './reports/overview.ts';
import { ownDataHandlers } from './reports/own-data.ts';
import { sendDueInvite } from './reviews/automation.ts';
import { reviewHandlers } from './reviews/handlers.ts';
import { reviewInvites } from './reviews/invites.ts';
import { scheduleHandlers } from './schedule/handlers.ts';
import { sendReminder } from './schedule/reminders.ts';
import { allSeries, jobs } from './schedule/tables.ts';
import { keepMakingVisits } from './schedule/visits.ts';
import { slotOfferHandlers } from './slot-offers/handlers.ts';
import { endPassedOffer, slotOffers } from './slot-offers/offers.ts';
import { slotPage } from './slot-offers/page.ts';
import type { TaskHandler } from './tasks/task.ts';
import { teamHandlers } from './team/handlers.ts';
import { inviteMailer } from './team/invite-mail.ts';
import { invites } from './team/invites.ts';
import { members } from './team/members.ts';
import { savedReplies, savedReplyHandlers } from './templates/saved-replies.ts';
import type { MessagingGateway } from './texting/gateway.ts';
import { textingHandlers } from './texting/numbers.ts';
import { trackingHandlers } from './tracking/handlers.ts';
import { trackingPage, type MapTiles } from './tracking/page.ts';
import { endExpiredSession, trackingSessions } from './tracking/sessions.ts';

export interface FeatureParts {
  transact: Transact;
  ownerDb: Db;
  wakeups: Wakeups;
  clock: Clock;
  logger: Logger;
  login: Login;
  mailer: Mailer;
  messaging: MessagingGateway;
  allowedCountries?: string[];
  payments: PaymentGateway;
  push: PushGateway;
  appUrl: string;
  mapTiles: MapTiles;
  mayCreateBusiness: (email: string) => boolean;
}

export function routeHandlers(parts: FeatureParts): Handlers<Routes> {
  const { transact, ownerDb, mailer, appUrl } = parts;
  return {
    ...eventHandlers,
    ...businessHandlers,
    ...textingHandlers(parts),
    ...mediaHandlers,
    ...teamHandlers(inviteMailer(mailer, appUrl)),
    ...accountHandlers(parts),
    ...alertHandlers(ownerDb, parts.push),
    ...savedReplyHandlers,
    ...contactHandlers,
    ...importHandlers(transact),
    ...inboxHandlers,
    ...callHandlers(parts),
    ...scheduleHandlers,
    ...campaignHandlers,
    ...slotOfferHandlers,
    ...trackingHandlers,
    ...liveDocHandlers,
    ...paymentHandlers(parts),
    ...reviewHandlers,
    ...overviewHandlers,
    ...ownDataHandlers(parts),
  };
}

export function taskHandlers(parts: FeatureParts): TaskHandler[] {
  const { ownerDb, clock } = parts;
  return [
    pruneLog(ownerDb, clock),
    pruneUploads(ownerDb, clock),
    pruneCodes(ownerDb, clock),
    fetchInboundMedia(parts.messaging),
    deleteCarrierCopies(parts.messaging),
    closeForgottenCall,
    keepMakingVisits,
    sendReminder,
    endPassedOffer,
    endExpiredSession,
    followUpOnCheckouts(parts.payments),
    sweepPayments(parts.payments),
    expireRequest,
    remindOfPayment,
    sendDueInvite,
  ];
}

export function customerPages(parts: FeatureParts): CustomerPage[] {
  return [
    carrierMediaPage,
    slotPage(parts.transact),
    trackingPage(parts.mapTiles),
    docPage,
    payPage(parts.payments, parts.transact),
  ];
}

const entityTables = [
  businesses,
  members,
  invites,
  savedReplies,
  contacts,
  conversations,
  messages,
  jobs,
  allSeries,
  campaigns,
  slotOffers,
  trackingSessions,
  liveDocs,
  checklists,
  paymentRequests,
  payments,
  reviewInvites,
];

export function getEntity(tx: Tx, kind: Kind, id: string): Promise<Entity> {
  const table = entityTables.find((candidate) => candidate.kind === kind);
  if (!table) throw new Error(`No table holds the kind ${kind.name}`);
  return table.get(tx, id);
}
