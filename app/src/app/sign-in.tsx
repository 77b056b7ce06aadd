export { SignInScreen as default } from '@/accounts';
