import { addTime, MINUTE, offerText, wordingOf } from '@sbm/contract';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { CampaignForm, useCampaignDraft } from '@/campaigns';
import { useBusiness, useConnection, useDraft, useQuery } from '@/sync';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  ErrorState,
  Inline,
  LoadingState,
  Screen,
  Section,
  space,
  SwitchRow,
  TextField,
} from '@/ui';
import { offerPath } from './paths';
import { SlotHeading } from './slot-heading';
import { useSlot, type Slot } from './use-slot';

const SCREEN = { title: 'Promote Slot', back: '/schedule' };
const SUGGESTED_SERVICES = 3;

interface ServiceFieldProps {
  slot: Slot;
  value: string;
  onChange: (service: string) => void;
}

/** It never starts with the old job's service, which is that customer's own business. */
function ServiceField({ slot, value, onChange }: ServiceFieldProps): ReactNode {
  const fitting = useQuery('listServices', {}).data?.items.filter(
    ({ minutes }) => addTime(slot.start, minutes * MINUTE) <= slot.end,
  );
  return (
    <Column gap="xs">
      <TextField
        label="Book it as"
        placeholder="Appointment"
        maxLength={120}
        value={value}
        onChangeText={onChange}
      />
      <Inline wrap style={{ columnGap: space.xs }}>
        {fitting?.slice(0, SUGGESTED_SERVICES).map(({ service }) => (
          <Chip
            key={service}
            label={service}
            chosen={service === value}
            onPress={() => onChange(service === value ? '' : service)}
          />
        ))}
      </Inline>
    </Column>
  );
}

function PromoteForm({ jobId, slot }: { jobId: string; slot: Slot }): ReactNode {
  const key = `promote ${jobId}`;
  const template = wordingOf(useBusiness(), offerText);
  const kept = useCampaignDraft(key, { template, pastCustomers: true });
  const [service, setService] = useDraft(`${key} service`);
  const [skipsBooked, setSkipsBooked] = useDraft(`${key} skips booked`);

  function showOffer(offerId: string): void {
    setService('');
    setSkipsBooked('');
    router.replace(offerPath(offerId));
  }

  return (
    <CampaignForm
      {...SCREEN}
      kept={kept}
      placeholders={offerText.placeholders}
      terms={{
        kind: 'slot_promo',
        jobId,
        service: service.trim() || undefined,
        skipBookedThatWeek: !!skipsBooked,
      }}
      intro={<SlotHeading slot={slot} />}
      audienceOptions={
        <>
          <Section>
            <SwitchRow
              label="Leave out people booked that week"
              value={!!skipsBooked}
              onChange={(skips) => setSkipsBooked(skips ? 'yes' : '')}
            />
          </Section>
          <ServiceField slot={slot} value={service} onChange={setService} />
        </>
      }
      onSent={showOffer}
    />
  );
}

export function PromoteScreen({ jobId }: { jobId: string }): ReactNode {
  const { data: slot, error, refetch } = useSlot(jobId);
  const isOffline = useConnection() === 'offline';
  const isRefused = !!error?.status && error.status < 500;
  if (slot && !isRefused) return <PromoteForm key={jobId} jobId={jobId} slot={slot} />;

  function whyNot(): ReactNode {
    if (!error && isOffline) {
      return (
        <EmptyState
          icon={WifiOff}
          title="Waiting for a connection"
          message="Once you reconnect, the job is cancelled and you can send the offer."
        />
      );
    }
    if (!error) return <LoadingState />;
    if (!isRefused) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState icon={CalendarX} title="Nothing to promote" message={error.message}>
        <Button
          label="Open the Schedule"
          variant="secondary"
          onPress={() => router.dismissTo('/schedule')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen sunken {...SCREEN}>
      {whyNot()}
    </Screen>
  );
}
