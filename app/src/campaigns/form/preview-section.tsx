import type { CampaignPreview } from '@sbm/contract';
import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { Button, Column, LoadingState, Row, Section, Text } from '@/ui';
import { PeopleSheet } from '../people-sheet';
import type { EditedText } from './cost-note';
import { RecipientPreview } from './recipient-preview';
import type { LivePreview } from './use-preview';

function LeftOut({ reason, count, people }: CampaignPreview['leftOut'][number]): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const title = `${count.toLocaleString('en-US')} left out`;
  return (
    <>
      <Row chevron icon={UserX} title={title} subtitle={reason} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PeopleSheet
          title={people.length < count ? `The first ${people.length} of ${title}` : title}
          list={{ items: people }}
          describe={() => reason}
          onOpen={({ contactId }) => {
            setIsOpen(false);
            router.push(`/contacts/${contactId}`);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface PreviewSectionProps {
  preview: LivePreview;
  hasAudience: boolean;
  text: EditedText | null;
}

function NoPreview({ preview: { error, retry }, hasAudience }: PreviewSectionProps): ReactNode {
  if (hasAudience && !error) return <LoadingState label="Loading the preview" />;
  const isMarked = error?.field === 'tags' || error?.field === 'template';
  const why = isMarked ? 'Fix what is marked above to see the preview.' : error?.message;
  return (
    <Column padding="lg" gap="sm" align="flex-start">
      <Text color="muted">{why ?? 'Pick who gets it, and each person’s text shows here.'}</Text>
      {error && !error.field && (
        <Button compact variant="secondary" label="Try again" onPress={retry} />
      )}
    </Column>
  );
}

export function PreviewSection(props: PreviewSectionProps): ReactNode {
  const { data, isStale } = props.preview;
  return (
    <Column role="group" aria-label="Preview" aria-busy={!!data && isStale}>
      <Section title="Preview">
        {!data && <NoPreview {...props} />}
        {!!data?.whyEmpty && <Row icon={Users} title="0 recipients" subtitle={data.whyEmpty} />}
        {!!data?.count && <RecipientPreview preview={data} text={props.text} />}
        {data?.leftOut.map((group) => (
          <LeftOut key={group.reason} {...group} />
        ))}
      </Section>
    </Column>
  );
}
