import * as z from 'zod';
import { businessKind } from './business/business.ts';
import { businessHours } from './business/hours.ts';
import { showsFirstSteps } from './business/settings.ts';
import {
  awayText,
  missedCallText,
  sendsAwayReplies,
  textsMissedCalls,
  voicemailGreeting,
} from './calls/calls.ts';
import { optOutLine } from './campaigns/wording.ts';
import { answersWith, defineRoute } from './core/route.ts';
import { waitingAlertMinutes } from './inbox/teamwork.ts';
import { docLinkText } from './live-docs/routes.ts';
import {
  businessCurrency,
  paymentReminders,
  paymentReminderText,
  paymentRequestText,
} from './payments/wording.ts';
import { reviewAutomation, reviewText } from './reviews/invite.ts';
import {
  bookedText,
  cancelledText,
  movedText,
  reminderDays,
  reminderText,
  seriesCancelledText,
  seriesMovedText,
} from './schedule/wording.ts';
import { offerText, slotBookedText, slotTakenText } from './slot-offers/wording.ts';
import { textingHours } from './texting/hours.ts';
import { onMyWayText, trackingText } from './tracking/tracking.ts';

/** In the order in which Settings lists them. */
export const templates = [
  missedCallText,
  awayText,
  voicemailGreeting,
  bookedText,
  movedText,
  cancelledText,
  seriesMovedText,
  seriesCancelledText,
  reminderText,
  offerText,
  slotBookedText,
  slotTakenText,
  trackingText,
  onMyWayText,
  docLinkText,
  paymentRequestText,
  paymentReminderText,
  reviewText,
  optOutLine,
];

const settings = [
  showsFirstSteps,
  businessHours,
  waitingAlertMinutes,
  textsMissedCalls,
  sendsAwayReplies,
  textingHours,
  reminderDays,
  businessCurrency,
  paymentReminders,
  reviewAutomation,
  ...templates,
];

type SettingsShape = {
  [S in (typeof settings)[number] as S['name']]: z.ZodOptional<z.ZodNullable<S['shape']>>;
};

export const settingsRoutes = {
  updateSettings: defineRoute({
    summary: 'Change settings and templates. Null puts one back to its default',
    method: 'PATCH',
    path: '/api/settings',
    access: 'owner',
    input: z.strictObject(
      Object.fromEntries(
        settings.map(({ name, shape }) => [name, shape.nullish()]),
      ) as SettingsShape,
      'One of these is not a setting.',
    ),
    ...answersWith(businessKind),
  }),
};
