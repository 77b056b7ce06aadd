import { defaultWording, templates, wordingOf, writeExample, type Template } from '@sbm/contract';
import { Redirect } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { NeedsConnection, SettingsScreen } from '@/business';
import { useBusiness, useMe, useSync } from '@/sync';
import {
  Button,
  Column,
  Notice,
  Row,
  Section,
  Text,
  useAction,
  useLeaveGuard,
  useToast,
} from '@/ui';
import { TemplateField } from './template-field';
import { TextPreview } from './text-preview';

const LIST = '/settings/templates';

function Example({ template, wording }: { template: Template; wording?: string }): ReactNode {
  const body = writeExample(useBusiness(), template, wording).trim();
  if (!body) return null;
  return (
    <Section title="Example">
      <Column padding="lg">
        <TextPreview body={body} />
      </Column>
    </Section>
  );
}

function EditedTemplate({ template }: { template: Template }): ReactNode {
  const business = useBusiness();
  const { call } = useSync();
  const toast = useToast();
  const { run, running, failure } = useAction();
  const [typed, setTyped] = useState<string>();
  const [fault, setFault] = useState<string>();
  const saved = wordingOf(business, template);
  const standard = defaultWording(business, template);
  const wording = typed ?? saved;
  useLeaveGuard(wording !== saved);

  function change(text: string): void {
    setTyped(text);
    setFault(undefined);
  }

  async function save(): Promise<void> {
    const { data, error } = template.shape.safeParse(wording);
    if (error) return setFault(error.issues[0]?.message);
    // The default is not stored, so that it follows the industry.
    await call('updateSettings', { [template.name]: data === standard ? null : data });
    setTyped((latest) => (latest === wording ? undefined : latest));
    toast('Template saved');
  }

  return (
    <SettingsScreen
      title={template.title}
      back={LIST}
      notice={
        failure ? <Notice tone="danger" message={failure} /> : <NeedsConnection to="save changes" />
      }
      action={
        <Button
          label="Save"
          busy={!!running}
          disabled={wording === saved}
          onPress={() => run('save', save)}
        />
      }
    >
      <Text color="muted">{template.when}</Text>
      <TemplateField
        label="Wording"
        value={wording}
        onChange={change}
        placeholders={template.placeholders}
        error={fault}
      />
      <Example template={template} wording={wording} />
      {wording !== standard && (
        <Section>
          <Row
            icon={RotateCcw}
            title="Reset to default"
            subtitle={standard}
            onPress={() => change(standard)}
          />
        </Section>
      )}
    </SettingsScreen>
  );
}

function ReadTemplate({ template }: { template: Template }): ReactNode {
  const wording = wordingOf(useBusiness(), template);
  return (
    <SettingsScreen title={template.title} back={LIST}>
      <Text color="muted">{template.when}</Text>
      <Section title="Wording" footer="Only an owner can change this.">
        <Row title={wording} />
      </Section>
      <Example template={template} />
    </SettingsScreen>
  );
}

export function TemplateScreen({ name }: { name: string }): ReactNode {
  const Shown = useMe().role === 'owner' ? EditedTemplate : ReadTemplate;
  const template = templates.find((known) => known.name === name);
  return template ? <Shown key={name} template={template} /> : <Redirect href={LIST} />;
}
