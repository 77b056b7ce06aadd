export { BusinessHoursScreen as default } from '@/calls/business-hours-screen';
