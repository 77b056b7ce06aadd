import type { z } from 'zod';
import { accountRoutes } from './accounts/routes.ts';
import { alertRoutes } from './alerts/routes.ts';
import { businessRoutes } from './business/routes.ts';
import { callRoutes } from './calls/calls.ts';
import { campaignRoutes } from './campaigns/routes.ts';
import { importRoutes } from './contacts/import.ts';
import { contactRoutes } from './contacts/routes.ts';
import { eventRoutes } from './core/events.ts';
import { inboxRoutes } from './inbox/routes.ts';
import { teamworkRoutes } from './inbox/teamwork.ts';
import { liveDocRoutes } from './live-docs/routes.ts';
import { mediaRoutes } from './media/media.ts';
import { bookRoutes } from './payments/books.ts';
import { paymentRoutes } from './payments/routes.ts';
import { reportRoutes } from './reports/overview.ts';
import { ownDataRoutes } from './reports/own-data.ts';
import { reviewRoutes } from './reviews/invite.ts';
import { scheduleRoutes } from './schedule/routes.ts';
import { settingsRoutes } from './settings.ts';
import { slotOfferRoutes } from './slot-offers/offer.ts';
import { teamRoutes } from './team/routes.ts';
import { savedReplyRoutes } from './templates/saved-replies.ts';
import { textingRoutes } from './texting/routes.ts';
import { trackingRoutes } from './tracking/tracking.ts';

/** The whole API. The server, the app's client and the OpenAPI document all come from it. */
export const routes = {
  ...eventRoutes,
  ...businessRoutes,
  ...settingsRoutes,
  ...textingRoutes,
  ...mediaRoutes,
  ...teamRoutes,
  ...accountRoutes,
  ...alertRoutes,
  ...savedReplyRoutes,
  ...contactRoutes,
  ...importRoutes,
  ...inboxRoutes,
  ...teamworkRoutes,
  ...callRoutes,
  ...scheduleRoutes,
  ...campaignRoutes,
  ...slotOfferRoutes,
  ...trackingRoutes,
  ...liveDocRoutes,
  ...paymentRoutes,
  ...bookRoutes,
  ...reviewRoutes,
  ...reportRoutes,
  ...ownDataRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

/** As a caller gives it. */
export type RouteInput<Name extends RouteName> = z.input<Routes[Name]['input']>;
/** As it is once checked and normalized. */
export type CheckedInput<Name extends RouteName> = z.output<Routes[Name]['input']>;
export type RouteOutput<Name extends RouteName> = z.output<Routes[Name]['output']>;

export type ListName = {
  [Name in RouteName]: Routes[Name] extends { pageSize: number } ? Name : never;
}[RouteName];
