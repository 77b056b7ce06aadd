export { TextingHoursScreen as default } from '@/texting';
