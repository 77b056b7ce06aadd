import { isAhead, travellerName, type Job } from '@sbm/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useMe } from '@/sync';
import { Button, Row, Section, useAttempt } from '@/ui';
import { useSharing } from './use-sharing';
import { useTripTo } from './use-trips';

/** On a job's screen: who is on the way, and the way to share a location. */
export function JobTrip({ job }: { job: Job }): ReactNode {
  const me = useMe();
  const attempt = useAttempt();
  const { withLocation, share, isBusy, sheet } = useSharing();
  const { session, traveller, freshness } = useTripTo(job);
  if (!isAhead(job)) return null;
  const who = traveller?.id === me.id ? 'You are' : `${travellerName(traveller)} is`;
  return (
    <>
      <Section>
        {(session || job.status === 'en_route') && (
          <Row
            icon={Truck}
            title={`${who} on the way`}
            subtitle={freshness.words}
            trailing={
              session && (
                <Button
                  compact
                  variant="link"
                  label="Map"
                  icon={ExternalLink}
                  onPress={() => attempt(Linking.openURL(session.url))}
                />
              )
            }
          />
        )}
        {!session && (
          <Row
            icon={LocateFixed}
            title="Share location"
            subtitle={isBusy ? 'Starting…' : 'Text a link to follow you on a map'}
            onPress={() => withLocation(() => share(job))}
          />
        )}
      </Section>
      {sheet}
    </>
  );
}
