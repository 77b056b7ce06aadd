export { SignInScreen as default } from '@/accounts/sign-in-screen';
