export { CampaignDetail as default } from '@/screens/campaign-detail';
