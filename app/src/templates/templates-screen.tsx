import { isReworded, shorten, templates, writeExample } from '@sbm/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SettingsScreen } from '@/business';
import { useBusiness, useMe } from '@/sync';
import { Badge, Row, Section } from '@/ui';

const PREVIEW_LENGTH = 90;

export function TemplatesScreen(): ReactNode {
  const business = useBusiness();
  const isOwner = useMe().role === 'owner';
  return (
    <SettingsScreen title="Templates">
      <Section
        title="Texts that are written for you"
        footer={isOwner ? undefined : 'Only an owner can change these.'}
      >
        {templates.map((template) => (
          <Row
            key={template.name}
            chevron
            title={template.title}
            subtitle={shorten(writeExample(business, template), PREVIEW_LENGTH)}
            trailing={isReworded(business, template) && <Badge label="Edited" />}
            onPress={() => router.push(`/settings/templates/${template.name}`)}
          />
        ))}
      </Section>
    </SettingsScreen>
  );
}
