// The router imports the Promote Slot screen by itself, which keeps its form out of a job's load.
export { CampaignOffer } from './campaign-offer';
export { JobOffers, PromoteButton, useOfferToPromote } from './job-offers';
