import * as z from 'zod';
import { businessKind } from '../business/business.ts';
import * as field from '../core/fields.ts';
import { pageOf } from '../core/list.ts';
import { answersWith, defineRoute } from '../core/route.ts';

const BAD_AREA_CODE = 'Enter a three-digit area code, like 512.';
export const areaCode = z
  .string(BAD_AREA_CODE)
  .overwrite((typed) => typed.replace(/[\s()]/g, ''))
  .regex(/^[2-9]\d\d$/, BAD_AREA_CODE);

export const textingRoutes = {
  searchNumbers: defineRoute({
    summary: 'Find numbers that can be claimed in an area code',
    method: 'GET',
    path: '/api/numbers',
    access: 'user',
    input: z.object({ areaCode }),
    output: pageOf(z.string()),
  }),
  claimNumber: defineRoute({
    summary: 'Claim the business number',
    method: 'POST',
    path: '/api/business/number',
    access: 'owner',
    input: z.object({ phoneNumber: field.phone }),
    ...answersWith(businessKind),
  }),
};
