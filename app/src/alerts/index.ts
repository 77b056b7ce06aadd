export { Alerts } from './alerts';
export { NotificationsScreen } from './notifications-screen';
