import { formatPhone, nameOrNumber, type Contact } from '@sbm/contract';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Icon, Inline, sizes, space, Text } from '@/ui';
import { ConsentBadge } from './contact-facts';

interface ContactRowProps {
  contact: Contact;
  /** Shows a check box in place of the avatar. */
  checked?: boolean;
}

export const ContactRow = memo(function ContactRow({
  contact,
  checked,
}: ContactRowProps): ReactNode {
  const { name, phone, tags, consent } = contact;
  const facts = [name ? formatPhone(phone) : 'No name yet', tags.join(', ')];
  return (
    <Inline gap="md" style={styles.row}>
      {checked === undefined ? (
        <Avatar name={name} />
      ) : (
        <Column align="center" justify="center" style={styles.box}>
          <Icon
            icon={checked ? SquareCheck : Square}
            color={checked ? 'accent' : 'outline'}
            size={24}
          />
        </Column>
      )}
      <Column grow gap="xxs">
        <Inline gap="sm" justify="space-between">
          <Text numberOfLines={1} style={styles.name}>
            {nameOrNumber(name, phone)}
          </Text>
          <ConsentBadge consent={consent} />
        </Inline>
        <Text variant="small" color="muted" numberOfLines={1}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Inline>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  box: { width: sizes.touch, height: sizes.touch },
  name: { flexShrink: 1, fontWeight: '500' },
});
