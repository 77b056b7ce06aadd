export { BusinessScreen } from './business-screen';
export { EntrySheet } from './entry-sheet';
export { NeedsConnection } from './needs-connection';
export { ProfileFields } from './profile-fields';
export { SettingsMenu, type SettingsSection } from './settings-menu';
export { SettingsScreen } from './settings-screen';
export { deviceTimeZone, timeZoneLabel } from './time-zones';
export { WeeklyHoursEditor } from './weekly-hours';
