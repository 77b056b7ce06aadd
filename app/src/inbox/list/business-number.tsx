import { formatPhone } from '@sbm/contract';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { canShare, shareText } from '@/device';
import { useBusiness } from '@/sync';
import {
  Button,
  Column,
  Icon,
  Inline,
  radius,
  sizes,
  Text,
  Touchable,
  useAttempt,
  useCopy,
} from '@/ui';

/** Keeps the number at hand in a header. */
export function BusinessNumberButton(): ReactNode {
  const number = formatPhone(useBusiness().phoneNumber ?? '');
  const copy = useCopy();
  return (
    <Touchable
      aria-label={`Copy your business number, ${number}`}
      onPress={() => void copy('Number', number)}
      style={{ borderRadius: radius.control }}
    >
      <Inline gap="sm" padding="sm" style={{ minHeight: sizes.touch }}>
        <Text variant="heading" color="muted" maxFontSizeMultiplier={1.3}>
          {number}
        </Text>
        <Icon icon={Copy} size={16} />
      </Inline>
    </Touchable>
  );
}

export function BusinessNumber(): ReactNode {
  const { name, phoneNumber } = useBusiness();
  const attempt = useAttempt();
  const copy = useCopy();
  if (!phoneNumber) return null;
  const number = formatPhone(phoneNumber);
  return (
    <Column align="center" gap="lg">
      <Text selectable variant="display" align="center">
        {number}
      </Text>
      <Inline wrap gap="sm" justify="center">
        <Button
          label="Copy number"
          icon={Copy}
          variant="secondary"
          onPress={() => copy('Number', number)}
        />
        {canShare && (
          <Button
            label="Share"
            icon={Share}
            variant="secondary"
            onPress={() => attempt(shareText(`Text ${name} at ${number}`))}
          />
        )}
      </Inline>
    </Column>
  );
}
