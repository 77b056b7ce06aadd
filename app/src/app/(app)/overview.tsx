export { OverviewScreen as default } from '@/reports/overview-screen';
