import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useMe } from '@/sync';
import { useFiles } from '@/sync/use-files';
import { IconButton, Notice, Row, Sheet, useAction, type Glyph } from '@/ui';

export interface MenuLink {
  title: string;
  subtitle: string;
  icon: Glyph;
  path: string;
}

export const importLink: MenuLink = {
  title: 'Import contacts',
  subtitle: 'From a CSV, Excel or vCard file',
  icon: Upload,
  path: '/contacts/import',
};

export function ContactsMenu({ links }: { links: MenuLink[] }): ReactNode {
  const isOwner = useMe().role === 'owner';
  const files = useFiles();
  const { run, running, failure } = useAction<'export'>();
  const [open, setOpen] = useState(false);

  async function exportAll(): Promise<void> {
    if (await run('export', () => files.save('exportContacts', {}))) setOpen(false);
  }

  return (
    <>
      <IconButton label="More" icon={Ellipsis} onPress={() => setOpen(true)} />
      <Sheet title="Contacts" content="rows" open={open} onClose={() => setOpen(false)}>
        {[...links, importLink].map(({ path, ...row }) => (
          <Row
            key={path}
            {...row}
            chevron
            onPress={() => {
              setOpen(false);
              router.navigate(path);
            }}
          />
        ))}
        {isOwner && (
          <Row
            icon={Download}
            title="Export contacts"
            subtitle={running ? 'Preparing the file…' : 'Everyone, as a CSV file'}
            onPress={exportAll}
          />
        )}
        {!!failure && <Notice banner tone="danger" message={failure} />}
      </Sheet>
    </>
  );
}
