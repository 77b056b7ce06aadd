export { CallsScreen as default } from '@/calls/calls-screen';
