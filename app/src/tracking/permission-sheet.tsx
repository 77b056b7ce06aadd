import { TRACKING_HOURS } from '@sbm/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { gps } from '@/device/gps';
import type { Obstacle } from '@/device/gps-types';
import { Button, Notice, Row, Section, Sheet, Text, useAttempt } from '@/ui';

const remedies: Record<Obstacle, string> = {
  denied: 'Location permission is off. In Settings, allow it while using the app.',
  approximate: 'Only your rough area is allowed. In Settings, turn on precise location.',
  'switched-off': 'Location is switched off on this phone. Turn it on in Settings.',
  insecure: 'Browsers give a location only to https addresses. Use one, or the phone app.',
};

const BROWSER_STEPS = [
  'Choose the icon to the left of this page’s address.',
  'Open the site’s settings or permissions, and set Location to Allow.',
  'Reload this page, and try again.',
];

interface PermissionSheetProps {
  obstacle: Obstacle;
  onWithoutMap?: () => unknown;
  onClose: () => void;
}

export function PermissionSheet({
  obstacle,
  onWithoutMap,
  onClose,
}: PermissionSheetProps): ReactNode {
  const attempt = useAttempt();
  const [showsSteps, setShowsSteps] = useState(false);

  async function openSettings(): Promise<void> {
    if (!gps.openSettings) setShowsSteps(true);
    else if (await attempt(gps.openSettings(obstacle))) onClose();
  }

  return (
    <Sheet
      title="Allow location to share it"
      onClose={onClose}
      footer={
        <>
          {onWithoutMap && (
            <Button variant="secondary" label="Text without a map" onPress={onWithoutMap} />
          )}
          {showsSteps || obstacle === 'insecure' ? (
            <Button label="Done" onPress={onClose} />
          ) : (
            <Button label="Open Settings" onPress={openSettings} />
          )}
        </>
      }
    >
      <Text>
        The app needs your location to show your customer how close you are. It is shared only on
        your way there, and stops when you start the job or after {TRACKING_HOURS} hours.
      </Text>
      {showsSteps ? (
        <Section title="In this browser’s settings">
          {BROWSER_STEPS.map((step, at) => (
            <Row
              key={step}
              leading={
                <Text variant="heading" color="muted">
                  {at + 1}
                </Text>
              }
              title={step}
            />
          ))}
        </Section>
      ) : (
        <Notice tone="warning" icon={MapPinOff} message={remedies[obstacle]} />
      )}
    </Sheet>
  );
}
