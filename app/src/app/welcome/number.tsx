export { NumberScreen as default } from '@/accounts';
