import { isReworded, shorten, writeExample, type Template } from '@sbm/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useBusiness } from '@/sync';
import { Badge, Row, Section } from '@/ui';

const PREVIEW_LENGTH = 90;

interface TemplateLinksProps {
  templates: readonly Template[];
  title?: string;
  footer?: string;
}

export function TemplateLinks({
  templates,
  title = 'Wording',
  footer,
}: TemplateLinksProps): ReactNode {
  const business = useBusiness();
  return (
    <Section title={title} footer={footer}>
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
  );
}
