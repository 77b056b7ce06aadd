export { ScheduleScreen as default } from '@/schedule/calendar/schedule-screen';
