export { BulkMessageScreen } from './bulk-message-screen';
export { CampaignsScreen } from './campaigns-screen';
export { CampaignScreen } from './detail/campaign-screen';
export { CampaignForm } from './form/campaign-form';
export { useCampaignDraft } from './form/use-campaign-draft';
export { campaignPath } from './paths';
