import {
  readSetting,
  writeExample,
  type sendsAwayReplies,
  type Template,
  type textsMissedCalls,
} from '@sbm/contract';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useBusiness, useMe, useSync } from '@/sync';
import { TextPreview } from '@/templates/text-preview';
import { Column, Divider, Row, Section, SwitchRow, useAttempt } from '@/ui';

/** What a customer reads or hears, and an owner's way to change it. */
export function Wording({ template }: { template: Template }): ReactNode {
  const business = useBusiness();
  const isOwner = useMe().role === 'owner';
  return (
    <>
      <Column padding="lg">
        <TextPreview body={writeExample(business, template)} />
      </Column>
      {isOwner && (
        <>
          <Divider />
          <Row
            chevron
            icon={FileText}
            title="Change the wording"
            onPress={() => router.push(`/settings/templates/${template.name}`)}
          />
        </>
      )}
    </>
  );
}

interface AutoReplyProps {
  setting: typeof textsMissedCalls | typeof sendsAwayReplies;
  template: Template;
  label: string;
}

export function AutoReply({ setting, template, label }: AutoReplyProps): ReactNode {
  const isOn = readSetting(useBusiness(), setting);
  const isOwner = useMe().role === 'owner';
  const { call } = useSync();
  const attempt = useAttempt();
  return (
    <Section
      title={template.title}
      footer="At most once a day per person, and never within 30 minutes of your team’s last text or call with them."
    >
      <SwitchRow
        label={label}
        hint={isOwner ? undefined : 'Only an owner can change this.'}
        disabled={!isOwner}
        value={isOn}
        onChange={(wanted) => attempt(call('updateSettings', { [setting.name]: wanted }))}
      />
      {isOn && <Wording template={template} />}
    </Section>
  );
}
