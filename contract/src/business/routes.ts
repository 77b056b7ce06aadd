import { answersWith, defineRoute, nothing } from '../core/route.ts';
import { businessKind, businessProfile, reviewDelayMinutes } from './business.ts';

export const businessRoutes = {
  getBusiness: defineRoute({
    summary: 'Read the business profile',
    method: 'GET',
    path: '/api/business',
    access: 'member',
    input: nothing,
    ...answersWith(businessKind),
  }),
  updateBusiness: defineRoute({
    summary: 'Change the business profile',
    method: 'PATCH',
    path: '/api/business',
    access: 'owner',
    input: businessProfile.extend({ reviewDelayMinutes }).partial(),
    ...answersWith(businessKind),
  }),
};
