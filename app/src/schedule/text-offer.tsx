import { textAboutChange, type Job } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useBusiness, useEntity, useTimeView } from '@/sync';
import { TextPreview } from '@/templates/text-preview';
import { Column, Notice, Section, SwitchRow } from '@/ui';

type Told = Pick<Job, 'contactId' | 'contactName' | 'service' | 'start' | 'end' | 'status'>;

export interface Offer {
  /** Null where the change is no news to the customer. */
  body: string | null;
  isOptedOut?: boolean;
  sends: boolean;
  setSends: (sends: boolean) => void;
}

/** The text about a change, which may be an example of several. It starts switched on, unless the job is over. */
export function useTextOffer(
  before: Told | undefined,
  job: Told | undefined,
  { isExample = false, following = false } = {},
): Offer {
  const business = useBusiness();
  const { now } = useTimeView();
  const contact = useEntity('getContact', job ? { contactId: job.contactId } : null).entity;
  const [choice, setSends] = useState<boolean>();
  if (!job) return { body: null, sends: false, setSends };
  const body = textAboutChange(business, before, job, following);
  const isOptedOut = !isExample && contact?.optedOut;
  const sends = !!body && !isOptedOut && (choice ?? Date.parse(job.end) > now);
  return { body, isOptedOut, sends, setSends };
}

interface TextOfferProps {
  offer: Offer;
  label?: string;
  hint?: string;
}

export function TextOffer({ offer, label = 'Text the customer', hint }: TextOfferProps): ReactNode {
  const { body, isOptedOut, sends, setSends } = offer;
  if (!body) return null;
  if (isOptedOut) return <Notice message="This customer has opted out, so they won’t be texted." />;
  return (
    <Section>
      <SwitchRow label={label} hint={hint} value={sends} onChange={setSends} />
      {sends && (
        <Column padding="md">
          <TextPreview body={body} />
        </Column>
      )}
    </Section>
  );
}
