export { ProfileScreen as default } from '@/team';
