export { WaitingScreen as default } from '@/inbox/teamwork/waiting-screen';
