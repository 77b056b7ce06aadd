export { AccountSummary } from './account-summary';
export { NumberScreen } from './number-screen';
export { SignOutSection } from './sign-out';
export { WelcomeScreen } from './welcome-screen';
