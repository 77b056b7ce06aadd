import { campaignRoutes } from '@sbm/contract';
import { previewCampaign, startCampaign, stopCampaign } from './campaigns/campaigns.ts';
import { planBulkText } from './campaigns/plan.ts';
import { listRecipients } from './campaigns/progress.ts';
import { campaigns } from './campaigns/tables.ts';
import { readPage } from './database/paging.ts';
import type { Handlers } from './http/handler.ts';
import { planOffer, promoteSlot } from './slot-offers/promote.ts';

export const campaignHandlers: Handlers<typeof campaignRoutes> = {
  async previewCampaign(tx, _actor, draft) {
    const plan = draft.kind === 'slot_promo' ? planOffer : planBulkText;
    return previewCampaign(tx, draft, await plan(tx, draft));
  },
  createCampaign: async (tx, actor, input) =>
    input.kind === 'slot_promo'
      ? promoteSlot(tx, actor, input)
      : startCampaign(tx, actor, input, await planBulkText(tx, input)),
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
