import { useState, type ReactNode } from 'react';
import { useBusiness, useMe } from '@/sync';
import { Button, Column, Notice, Sheet, Text } from '@/ui';

const advice = {
  'What to do':
    'Ask whoever runs this service for you to register it. They need your legal business name, address, tax ID (EIN) and website, and two texts like those you send.',
  'Until it is approved':
    'This can take up to four weeks. Calls work, and customers’ texts still reach you. Blocked texts are marked in their conversations, where you can retry them later.',
};

function RegistrationSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Register your number" onClose={onClose}>
      <Text>
        US carriers deliver a business’s texts only from a registered number, and yours is not
        registered yet.
      </Text>
      {Object.entries(advice).map(([heading, words]) => (
        <Column key={heading} gap="xxs">
          <Text variant="label">{heading}</Text>
          <Text selectable>{words}</Text>
        </Column>
      ))}
      <Text variant="small" color="muted">
        This notice goes away with the first text that is delivered.
      </Text>
    </Sheet>
  );
}

/** Tells an owner that carriers block the business's texts. */
export function RegistrationBanner(): ReactNode {
  const { unregisteredAt } = useBusiness();
  const { role } = useMe();
  const [isOpen, setOpen] = useState(false);
  if (!unregisteredAt || role !== 'owner') return null;
  return (
    <>
      <Notice banner tone="warning" message="Texts are blocked until your number is registered.">
        <Button compact variant="quiet" label="What to do" onPress={() => setOpen(true)} />
      </Notice>
      {isOpen && <RegistrationSheet onClose={() => setOpen(false)} />}
    </>
  );
}
