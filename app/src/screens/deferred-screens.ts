// Every screen but sign-in and the Inbox. A browser loads them as one file, because Expo moves
// whatever two such files share into the first load.
export { NumberScreen, WelcomeScreen } from '@/accounts';
export { NotificationsScreen } from '@/alerts/notifications-screen';
export { BusinessScreen } from '@/business';
export { OwnDataScreen } from '@/business/own-data-screen';
export { BusinessHoursScreen } from '@/calls/business-hours-screen';
export { CallsScreen } from '@/calls/calls-screen';
export { CampaignsScreen } from '@/campaigns';
export { ImportScreen } from '@/contacts/import/import-screen';
export { WaitingScreen } from '@/inbox/teamwork/waiting-screen';
export { ChecklistsScreen } from '@/live-docs/checklists/checklists-screen';
export { BillingScreen } from '@/payments/billing-screen';
export { PaymentsScreen } from '@/payments/books/payments-screen';
export { OverviewScreen } from '@/reports/overview-screen';
export { ReviewsScreen } from '@/reviews/reviews-screen';
export { RemindersScreen } from '@/schedule/reminders-screen';
export { TeamScreen } from '@/team';
export { SavedRepliesScreen, TemplatesScreen } from '@/templates';
export { TextingHoursScreen } from '@/texting';
export {
  BulkMessageRoute,
  DocRoute,
  PaymentRoute,
  PromoteRoute,
  TemplateRoute,
} from './by-address';
export { CampaignDetail } from './campaign-detail';
export { ContactRoute } from './contact-route';
export { ContactsBeside, ContactsRoute } from './contacts-route';
export { ConversationRoute } from './conversation-route';
export { JobRoute } from './job-route';
export { ProfileRoute } from './profile-route';
export { ScheduleRoute } from './schedule-route';
export { SettingsList, SettingsRoute } from './settings-route';
