export { RemindersScreen as default } from '@/schedule/reminders-screen';
