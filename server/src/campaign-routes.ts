import { campaignRoutes } from '@sbm/contract';
import { previewCampaign, startCampaign, stopCampaign } from './campaigns/campaigns.ts';
import { planBulkText } from './campaigns/plan.ts';
import { listRecipients } from './campaigns/progress.ts';
import { campaigns } from './campaigns/tables.ts';
import { readPage } from './database/paging.ts';
import type { Handlers } from './http/handler.ts';

export const campaignHandlers: Handlers<typeof campaignRoutes> = {
  previewCampaign: async (tx, _actor, draft) =>
    previewCampaign(tx, draft, await planBulkText(tx, draft)),
  createCampaign: async (tx, actor, input) =>
    startCampaign(tx, actor, input, await planBulkText(tx, input)),
  listCampaigns: (tx, _actor, page) =>
    readPage(campaigns.select(tx), campaignRoutes.listCampaigns, page),
  async getCampaign(tx, actor, { campaignId }) {
    const { items } = await listRecipients(tx, actor, { campaignId });
    const recipientIds = items.map(({ contactId }) => contactId);
    return { ...(await campaigns.get(tx, campaignId)), recipientIds };
  },
  listRecipients,
  stopCampaign,
};
