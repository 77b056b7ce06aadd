import type { TimeView } from '@sbm/contract';
import type { ReactNode } from 'react';
import type { BusinessDetails, Overview } from '../src/page-server/answers.ts';
import { MemberPhones } from './calls/member-phones.tsx';
import { useLive, useRemembered } from './data.ts';
import { Masthead } from './masthead.tsx';
import { ClockPanel } from './panels/clock.tsx';
import { Faults } from './panels/faults.tsx';
import { FirstSteps } from './panels/first-steps.tsx';
import { Mailbox } from './panels/mailbox.tsx';
import { Pushes } from './panels/pushes.tsx';
import { SampleData } from './panels/sample-data.tsx';
import { CustomerPhone } from './phone/customer-phone.tsx';

export function Workbench(): ReactNode {
  const { data: overview, error } = useLive<Overview>('/overview');
  const { data: clock } = useLive<{ now: string }>('/clock');
  const [chosenId, choose] = useRemembered('business', '');
  const businesses = overview?.businesses ?? [];
  const business =
    businesses.find(({ id }) => id === chosenId) ??
    businesses.find(({ phoneNumber }) => phoneNumber) ??
    businesses[0];
  // Once shown it stays, also when another business is created.
  if (business && business.id !== chosenId) choose(business.id);

  const { data: details } = useLive<BusinessDetails>(
    business && `/business?businessId=${business.id}`,
  );
  const time: TimeView | undefined = clock && {
    now: Date.parse(clock.now),
    timeZone: business?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  };

  return (
    <>
      <Masthead overview={overview} business={business} onChoose={choose} isDown={!!error} />
      {overview && time && (
        <main key={business?.id}>
          <div className="column stage">
            {business?.phoneNumber ? (
              <CustomerPhone
                business={business}
                number={business.phoneNumber}
                details={details}
                time={time}
              />
            ) : (
              <FirstSteps appUrl={overview.appUrl} business={business} />
            )}
          </div>
          <div className="column">
            {business?.phoneNumber && (
              <MemberPhones businessId={business.id} number={business.phoneNumber} now={time.now} />
            )}
            <Mailbox time={time} />
            <Pushes businessId={business?.id} members={details?.members ?? []} time={time} />
          </div>
          <div className="column">
            <SampleData business={business} details={details} />
            <ClockPanel time={time} />
            <Faults />
          </div>
        </main>
      )}
    </>
  );
}
