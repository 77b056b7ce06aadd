import { slotOfferRoutes } from '@sbm/contract';
import { readPage } from '../database/paging.ts';
import type { Handlers } from '../http/handler.ts';
import { getJob } from '../schedule/visits.ts';
import { slotOffers } from './offers.ts';
import { getOpenSlot } from './slots.ts';

export const slotOfferHandlers: Handlers<typeof slotOfferRoutes> = {
  getSlot: (tx, _actor, { jobId }) => getOpenSlot(tx, jobId),
  async listSlotOffers(tx, _actor, input) {
    const { id } = await getJob(tx, input.jobId);
    const offers = slotOffers.select(tx).where('jobId', '=', id);
    return readPage(offers, slotOfferRoutes.listSlotOffers, input);
  },
  getSlotOffer: (tx, _actor, { offerId }) => slotOffers.get(tx, offerId),
};
