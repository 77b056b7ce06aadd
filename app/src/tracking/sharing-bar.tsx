import { firstName, type Job, type TrackingSession } from '@sbm/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { customerOf } from '@/schedule/names';
import { useSync } from '@/sync';
import { Button, Notice, useAttempt } from '@/ui';
import { onTripChange, readTrip, resumeReporting, stopReporting } from './reporter';
import { useSharing } from './use-sharing';
import { useFreshness, useMyTrip } from './use-trips';

/** False on the member's other devices, and where the GPS could not be started again. */
function useIsReporting(sessionId: string): boolean {
  const [isReporting, setIsReporting] = useState(true);
  useEffect(() => {
    void resumeReporting(sessionId);
    return onTripChange(
      () => void readTrip().then((trip) => setIsReporting(trip?.id === sessionId)),
    );
  }, [sessionId]);
  return isReporting;
}

function Bar({ session, job }: { session: TrackingSession; job: Job | undefined }): ReactNode {
  const { enqueue } = useSync();
  const attempt = useAttempt();
  const { withLocation, reportOn, sheet } = useSharing();
  const isReporting = useIsReporting(session.id);
  const { words, isStale } = useFreshness(session.id);
  const customer = job ? firstName(job.contactName, customerOf(job)) : 'a customer';
  const sharing = `Sharing location with ${customer}`;
  const trouble = isReporting ? isStale && words : `${words}. This device is not sending it.`;
  return (
    <>
      <Notice
        banner
        tone={trouble ? 'warning' : 'success'}
        icon={trouble ? MapPinOff : Navigation}
        title={trouble ? sharing : undefined}
        message={trouble || sharing}
      >
        {!isReporting && (
          <Button
            compact
            variant="quiet"
            label="Send from here"
            onPress={() => withLocation(() => reportOn(() => Promise.resolve(session)))}
          />
        )}
        <Button
          compact
          variant="quiet"
          label="Stop"
          spokenLabel="Stop sharing location"
          onPress={() => attempt(enqueue('stopTracking', { sessionId: session.id }))}
        />
      </Notice>
      {sheet}
    </>
  );
}

/** Stands above every screen while the member shares, and stops the GPS when that ends. */
export function SharingBar(): ReactNode {
  const trip = useMyTrip();
  const sessionId = trip?.session.id;
  const lastId = useRef(sessionId);
  // Not a cleanup: Android may take the screens away while the trip goes on.
  useEffect(() => {
    if (lastId.current && lastId.current !== sessionId) void stopReporting(lastId.current);
    lastId.current = sessionId;
  }, [sessionId]);
  return trip && <Bar key={sessionId} {...trip} />;
}
