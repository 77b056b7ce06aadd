import { contactPath, formatDay, nameOrNumber, type Conversation } from '@sbm/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ContactBadges, ContactFacts, EditContactSheet, Fact } from '@/contacts';
import { useEntity, useTimeView } from '@/sync';
import { Avatar, Badge, Button, Column, Inline, Text } from '@/ui';
import { useAssigneeName } from './names';

/** Who the conversation is with: the top of the customer pane. */
export function CustomerDetails({ conversation }: { conversation: Conversation }): ReactNode {
  const { contactId, contactName, contactPhone, isLead, consent } = conversation;
  const contact = useEntity('getContact', { contactId }).entity;
  const known = contact ?? { name: contactName, phone: contactPhone, consent };
  const assignee = useAssigneeName(conversation);
  const timeView = useTimeView();
  const [editing, setEditing] = useState(false);
  const button = { compact: true, variant: 'secondary', style: styles.button } as const;
  return (
    <Column gap="lg">
      <Column align="center" gap="sm">
        <Avatar name={known.name} size="large" />
        <Text variant="heading" align="center" style={styles.contained}>
          {nameOrNumber(known.name, known.phone)}
        </Text>
        <Inline wrap gap="xs" justify="center" style={styles.contained}>
          {isLead && <Badge label="Lead" tone="accent" />}
          <ContactBadges contact={known} />
        </Inline>
      </Column>
      <Inline wrap gap="sm">
        <Button
          {...button}
          label="Edit contact"
          disabled={!contact}
          onPress={() => setEditing(true)}
        />
        <Button
          {...button}
          label="Open contact"
          onPress={() => router.navigate(contactPath(contactId))}
        />
      </Inline>
      <ContactFacts contact={known}>
        <Fact label="Assigned to" value={assignee} />
        <Fact label="Added" value={contact && formatDay(contact.createdAt, timeView)} />
      </ContactFacts>
      {editing && contact && (
        <EditContactSheet contact={contact} onClose={() => setEditing(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  contained: { maxWidth: '100%' },
  button: { flexGrow: 1 },
});
