export { CampaignOffer } from './campaign-offer';
export { JobOffers, promote, PromoteButton, useOfferToPromote } from './job-offers';
