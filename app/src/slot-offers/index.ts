export { CampaignOffer } from './campaign-offer';
export { JobOffers, PromoteButton, useOfferToPromote } from './job-offers';
