import { consentWording, formatDay, nameOrNumber, type Contact } from '@sbm/contract';
import { useIsFocused } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useEntity, useSync, useTimeView } from '@/sync';
import {
  Avatar,
  Button,
  Column,
  ErrorState,
  Inline,
  LoadingState,
  Notice,
  Row,
  Screen,
  ScrollScreen,
  Section,
  space,
  Text,
  useAttempt,
  useConfirm,
  useGoBack,
  useIsDesk,
  useToast,
} from '@/ui';
import { ContactBadges, ContactFacts, Fact } from './contact-facts';
import { EditContactSheet } from './contact-sheets';
import { askToDelete } from './deletion';

interface Slots {
  /** Compact `Button`s under the name: Text, Call, Book… */
  actions: (contact: Contact) => ReactNode;
  /** `Section`s under the details: the conversation, jobs, payments… */
  sections: (contact: Contact) => ReactNode;
}

interface OpenContactProps extends Slots {
  contact: Contact;
  back: string | undefined;
}

function OpenContact({ contact, back, actions, sections }: OpenContactProps): ReactNode {
  const sync = useSync();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const timeView = useTimeView();
  const [editing, setEditing] = useState(false);
  const name = nameOrNumber(contact.name, contact.phone);

  async function remove(): Promise<void> {
    if (!(await confirm(askToDelete(name)))) return;
    await attempt(sync.call('deleteContact', { contactId: contact.id }));
  }

  return (
    <ScrollScreen
      sunken
      title="Contact"
      back={back}
      actions={
        <Button
          compact
          variant="quiet"
          label="Edit"
          icon={Pencil}
          onPress={() => setEditing(true)}
        />
      }
    >
      <Column gap="lg">
        <Inline gap="lg">
          <Avatar name={contact.name} size="large" />
          <Column grow gap="xs">
            <Text role="heading" aria-level={2} variant="title">
              {name}
            </Text>
            <Inline wrap gap="xs">
              <ContactBadges contact={contact} />
            </Inline>
          </Column>
        </Inline>
        <Inline wrap gap="sm" role="group" aria-label="Actions">
          {actions(contact)}
        </Inline>
        {contact.consent !== 'allowed' && (
          <Notice tone="warning" icon={Ban} message={consentWording[contact.consent].meaning} />
        )}
      </Column>
      <Section>
        <Column style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
          <ContactFacts contact={contact}>
            <Fact label="Added" value={formatDay(contact.createdAt, timeView)} />
          </ContactFacts>
        </Column>
      </Section>
      {sections(contact)}
      <Section>
        <Row danger icon={Trash} title="Delete contact" onPress={remove} />
      </Section>
      {editing && <EditContactSheet contact={contact} onClose={() => setEditing(false)} />}
    </ScrollScreen>
  );
}

export function ContactScreen({ id, ...slots }: Slots & { id: string }): ReactNode {
  const { entity, status, error, retry } = useEntity('getContact', { contactId: id });
  const back = useIsDesk() ? undefined : '/contacts';
  const leave = useGoBack('/contacts');
  const toast = useToast();
  const mustLeave = useIsFocused() && status === 'gone';

  useEffect(() => {
    if (!mustLeave) return;
    toast('That contact has been deleted.');
    leave();
  }, [mustLeave, toast, leave]);

  if (entity) return <OpenContact key={id} contact={entity} back={back} {...slots} />;
  return (
    <Screen sunken title="Contact" back={back}>
      {status === 'error' ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}
