import { expect, test } from 'vitest';
import { whyOutOfReach } from './countries.ts';

const ISLAND_AREAS =
  '242 246 264 268 284 340 345 441 473 649 658 664 670 671 684 721 758 767 784 787 809 829 849 868 869 876 939';

test('by default the US and Canada are reached, a new area code included, and no other part of +1', () => {
  const isReached = (phone) => whyOutOfReach(phone) === null;
  const mainland = ['+15125550123', '+14165550123', '+18005550123', '+19995550123'];
  const islands = ISLAND_AREAS.split(' ').flatMap((area) => [
    `+1${area}5550123`,
    `+1${area}0000000`,
  ]);
  expect([...mainland, ...islands, '+525512345678', '+881612345678'].filter(isReached)).toEqual(
    mainland,
  );
});

test.for(['+19005550123', '+19000000000', '+15005550123', '+449098790000', '+447012345678'])(
  'the premium number %s is refused even in an allowed country',
  (phone) => expect(whyOutOfReach(phone, ['US', 'GB'])).toContain('Premium'),
);
