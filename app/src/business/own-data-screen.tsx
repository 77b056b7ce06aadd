import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useMe } from '@/sync';
import { useFiles } from '@/sync/use-files';
import { Button, Column, Row, Section, Text, useAction } from '@/ui';
import { DeleteBusinessSheet } from './delete-business-sheet';
import { NeedsConnection } from './needs-connection';
import { SettingsScreen } from './settings-screen';

export function OwnDataScreen(): ReactNode {
  const { save } = useFiles();
  const { run, running, failure } = useAction();
  const [isDeleting, setDeleting] = useState(false);

  if (useMe().role !== 'owner') {
    return (
      <SettingsScreen title="Your data">
        <Text color="muted">Only an owner can download or delete the business’s data.</Text>
      </SettingsScreen>
    );
  }
  return (
    <SettingsScreen title="Your data">
      <Column gap="md">
        <Text>
          Contacts, conversations, photos, jobs, live docs and payments, in one zip of files that
          open in any spreadsheet or viewer.
        </Text>
        <Button
          icon={Download}
          label="Download everything"
          busy={!!running}
          onPress={() => run('download', () => save('downloadArchive', {}))}
        />
        <Text variant="small" color={failure ? 'danger' : 'muted'} aria-live="polite">
          {failure ?? 'With many photos this takes some minutes. Keep the app open.'}
        </Text>
        <NeedsConnection to="download" />
      </Column>
      <Section footer="Erases everything, and gives up your business number.">
        <Row danger icon={Trash} title="Delete this business" onPress={() => setDeleting(true)} />
      </Section>
      {isDeleting && <DeleteBusinessSheet onClose={() => setDeleting(false)} />}
    </SettingsScreen>
  );
}
