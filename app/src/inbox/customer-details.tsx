import { formatDay, formatPhone, type Conversation } from '@sbm/contract';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useEntity, useTimeView } from '@/sync';
import { Avatar, Badge, Column, Divider, IconButton, Inline, space, Text } from '@/ui';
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
  return (
    <Inline align="flex-start">
      <Column grow gap="xxs">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text selectable variant="small">
          {value}
        </Text>
      </Column>
      {copyable && (
        <IconButton
          compact
          label={`Copy ${label.toLowerCase()}`}
          icon={Copy}
          onPress={() => copy(label, value)}
          style={{ marginRight: -space.sm, marginBottom: -space.sm }}
        />
      )}
    </Inline>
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
        <Text variant="heading" align="center" style={{ maxWidth: '100%' }}>
          {customerName(conversation)}
        </Text>
        <Inline wrap gap="xs" justify="center" style={{ maxWidth: '100%' }}>
          {isLead && <Badge label="Lead" tone="accent" />}
          {contact?.isCustomer && <Badge label="Customer" tone="success" />}
          {consent !== 'allowed' && <Badge label="Opted out" tone="warning" />}
          {contact?.tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </Inline>
      </Column>
      <Divider />
      <Fact copyable label="Phone" value={formatPhone(contactPhone)} />
      <Fact copyable label="E-mail" value={contact?.email} />
      <Fact copyable label="Address" value={contact?.address} />
      <Fact label="Notes" value={contact?.notes} />
      <Fact label="Assigned to" value={conversation.assigneeId ? assignee : 'Nobody'} />
      <Fact label="Added" value={contact && formatDay(contact.createdAt, timeView)} />
    </Column>
  );
}
