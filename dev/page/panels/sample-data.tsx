import { TEAM_LIMIT } from '@sbm/contract';
import { PackageOpen } from 'lucide-react';
import type { ReactNode } from 'react';
import type { BusinessDetails, ListedBusiness } from '../../src/page-server/answers.ts';
import { FillButton } from '../parts/fill-button.tsx';
import { Panel } from '../parts/panel.tsx';

interface Props {
  business?: ListedBusiness;
  details?: BusinessDetails;
}

export function SampleData({ business, details }: Props): ReactNode {
  const businessId = business?.phoneNumber ? business.id : undefined;
  const colleague = details?.members[1];
  return (
    <Panel icon={PackageOpen} title="Sample data">
      <p className="hint">
        Colleagues, customers, leads and a week of texts,{' '}
        {business?.phoneNumber ? `for ${business.name}.` : 'once your business has a number.'}
      </p>
      <div className="buttons">
        <FillButton
          path="/sample-week"
          businessId={businessId}
          isDone={details?.hasSampleWeek}
          label="Add a week of work"
          doneLabel="Week added"
        />
        <FillButton
          path="/earlier-weeks"
          businessId={businessId}
          isDone={details?.hasEarlierWeeks}
          label="Add earlier weeks"
          doneLabel="Overview is filled"
        />
        <FillButton
          path="/full-team"
          businessId={businessId}
          isDone={details?.isTeamFull}
          label={`Fill the team to ${TEAM_LIMIT}`}
          doneLabel="Team is full"
        />
      </div>
      {colleague && (
        <p className="hint">
          To be {colleague.name}, sign in from a private window as{' '}
          <span className="address">{colleague.email}</span>
        </p>
      )}
    </Panel>
  );
}
