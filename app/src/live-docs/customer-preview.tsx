import {
  customerBlocks,
  describeProgress,
  formatAppointment,
  formatPhone,
  NOTHING_SHARED_YET,
  type CustomerBlock,
  type Job,
  type LiveDoc,
} from '@sbm/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PictureGrid } from '@/media';
import { useBusiness } from '@/sync';
import { Column, Divider, hairline, Icon, Inline, makeStyles, radius, Text } from '@/ui';

function PreviewBlock({ kind, text, checked, mediaId }: CustomerBlock): ReactNode {
  if (mediaId) {
    return (
      <Column gap="xs">
        <PictureGrid pictures={[{ id: mediaId }]} />
        {!!text && (
          <Text variant="small" color="muted">
            {text}
          </Text>
        )}
      </Column>
    );
  }
  if (kind !== 'item') return <Text>{text}</Text>;
  return (
    <Inline gap="md" align="flex-start">
      <View accessible role="img" aria-label={checked ? 'Done' : 'Not done yet'}>
        <Icon
          icon={checked ? CircleCheck : Circle}
          color={checked ? 'success' : 'muted'}
          size={24}
        />
      </View>
      <Column grow>
        <Text>{text}</Text>
      </Column>
    </Inline>
  );
}

/** The customer's page, from the same blocks and in the same words. */
export function CustomerPreview({ job, doc }: { job: Job; doc: LiveDoc }): ReactNode {
  const styles = useStyles();
  const { name, phoneNumber, timeZone } = useBusiness();
  const blocks = customerBlocks(doc.content.blocks);
  const progress = describeProgress(blocks);
  return (
    <Column
      role="group"
      aria-label="The customer’s page"
      tabIndex={0}
      gap="sm"
      padding="md"
      style={styles.ground}
    >
      <Inline wrap gap="sm" justify="space-between">
        <Text variant="label">{name}</Text>
        <Text variant="small" color="muted">
          {phoneNumber && formatPhone(phoneNumber)}
        </Text>
      </Inline>
      <Column gap="md" padding="lg" style={styles.page}>
        <Column gap="xs">
          <Text variant="heading">{job.service}</Text>
          <Text color="muted">{formatAppointment(job.start, timeZone)}</Text>
          {!!progress && <Text variant="strong">{progress}</Text>}
        </Column>
        <Divider />
        {blocks.map((block) => (
          <PreviewBlock key={block.id} {...block} />
        ))}
        {blocks.length === 0 && <Text color="muted">{NOTHING_SHARED_YET}</Text>}
      </Column>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { borderRadius: radius.control, backgroundColor: colors.sunken },
  page: {
    borderRadius: radius.bubble,
    borderWidth: hairline,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
}));
