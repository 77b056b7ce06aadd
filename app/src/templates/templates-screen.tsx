import { templates } from '@sbm/contract';
import type { ReactNode } from 'react';
import { SettingsScreen } from '@/business';
import { useMe } from '@/sync';
import { TemplateLinks } from './template-links';

export function TemplatesScreen(): ReactNode {
  const isOwner = useMe().role === 'owner';
  return (
    <SettingsScreen title="Templates">
      <TemplateLinks
        templates={templates}
        title="Texts that are written for you"
        footer={isOwner ? undefined : 'Only an owner can change these.'}
      />
    </SettingsScreen>
  );
}
