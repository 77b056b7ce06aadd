import { formatDay, formatPhone, type Conversation } from '@sbm/contract';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEntity, useTimeView } from '@/sync';
import { Avatar, Badge, Column, Divider, Icon, Inline, radius, space, Text, Touchable } from '@/ui';
import { customerName, useAssigneeName } from './names';
import { useCopy } from './use-copy';

interface FactProps {
  label: string;
  value: string | null | undefined;
  copyable?: boolean;
}

function Fact({ label, value, copyable }: FactProps): ReactNode {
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
      <Text selectable={!copyable} variant="small">
        {value}
      </Text>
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

/** Who the conversation is with: the top of the customer pane. */
export function CustomerDetails({ conversation }: { conversation: Conversation }): ReactNode {
  const { contactId, contactName, contactPhone, isLead, consent } = conversation;
  const contact = useEntity('getContact', { contactId }).entity;
  const assignee = useAssigneeName(conversation);
  const timeView = useTimeView();
  return (
    <Column gap="lg">
      <Column align="center" gap="sm">
        <Avatar name={contactName} size="large" />
        <Text variant="heading" align="center" style={styles.contained}>
          {customerName(conversation)}
        </Text>
        <Inline wrap gap="xs" justify="center" style={styles.contained}>
          {isLead && <Badge label="Lead" tone="accent" />}
          {contact?.isCustomer && <Badge label="Customer" tone="success" />}
          {consent !== 'allowed' && <Badge label="Opted out" tone="warning" />}
          {contact?.tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </Inline>
      </Column>
      <Divider />
      <View>
        <Fact copyable label="Phone" value={formatPhone(contactPhone)} />
        <Fact copyable label="E-mail" value={contact?.email} />
        <Fact copyable label="Address" value={contact?.address} />
        <Fact label="Notes" value={contact?.notes} />
        <Fact label="Assigned to" value={conversation.assigneeId ? assignee : 'Nobody'} />
        <Fact label="Added" value={contact && formatDay(contact.createdAt, timeView)} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  contained: { maxWidth: '100%' },
  fact: {
    gap: space.xxs,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
});
