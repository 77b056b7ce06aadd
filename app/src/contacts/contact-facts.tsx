import { consentWording, formatPhone, type Consent, type Contact } from '@sbm/contract';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Inline, radius, space, Text, Touchable, useCopy } from '@/ui';

interface FactProps {
  label: string;
  value: string | null | undefined;
  copyable?: boolean;
}

export function Fact({ label, value, copyable }: FactProps): ReactNode {
  const copy = useCopy();
  if (!value) return null;
  const words = (
    <>
      <Inline justify="space-between">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {copyable && <Icon icon={Copy} size={14} />}
      </Inline>
      <Text selectable={!copyable}>{value}</Text>
    </>
  );
  if (!copyable) return <View style={styles.fact}>{words}</View>;
  return (
    <Touchable
      aria-label={`Copy ${label.toLowerCase()}, ${value}`}
      onPress={() => void copy(label, value)}
      style={styles.fact}
    >
      {words}
    </Touchable>
  );
}

interface ContactFactsProps {
  contact: Pick<Contact, 'phone'> & Partial<Contact>;
  /** More `Fact`s. */
  children?: ReactNode;
}

export function ContactFacts({ contact, children }: ContactFactsProps): ReactNode {
  return (
    <View>
      <Fact copyable label="Phone" value={formatPhone(contact.phone)} />
      <Fact copyable label="E-mail" value={contact.email} />
      <Fact copyable label="Address" value={contact.address} />
      <Fact label="Notes" value={contact.notes} />
      {children}
    </View>
  );
}

export function ConsentBadge({ consent }: { consent: Consent }): ReactNode {
  return consent !== 'allowed' && <Badge label={consentWording[consent].label} tone="warning" />;
}

export function ContactBadges({
  contact,
}: {
  contact: Pick<Contact, 'consent'> & Partial<Contact>;
}): ReactNode {
  return (
    <>
      {contact.isCustomer && <Badge label="Customer" tone="success" />}
      <ConsentBadge consent={contact.consent} />
      {contact.tags?.map((tag) => (
        <Badge key={tag} label={tag} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fact: {
    gap: space.xxs,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
});
