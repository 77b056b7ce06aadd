import { formatRecent, nameOrNumber, type MessageHit, type TimeView } from '@sbm/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Avatar, Badge, Column, Inline, makeStyles, space, Text } from '@/ui';
import { excerpt } from './excerpt';

interface HitRowProps {
  hit: MessageHit;
  query: string;
  timeView: TimeView;
}

export function HitRow({ hit, query, timeView }: HitRowProps): ReactNode {
  const { contactName, contactPhone, channel, sentByName, body, createdAt } = hit;
  const styles = useStyles();
  return (
    <Inline gap="md" align="flex-start" style={styles.row}>
      <Avatar name={contactName} />
      <Column grow gap="xxs">
        <Inline gap="sm">
          <Text numberOfLines={1} style={styles.name}>
            {nameOrNumber(contactName, contactPhone)}
          </Text>
          {channel === 'note' && <Badge label="Note" tone="warning" icon={Lock} />}
          <Text variant="caption" color="muted">
            {formatRecent(createdAt, timeView)}
          </Text>
        </Inline>
        <Text variant="small" color="muted" numberOfLines={2}>
          {sentByName && `${sentByName.split(' ')[0]}: `}
          {excerpt(body, query).map(({ text, matches }, index) =>
            matches ? (
              <Text key={index} variant="label" style={styles.match}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </Column>
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  name: { flex: 1, fontWeight: '500' },
  match: { backgroundColor: colors.accentSoft },
}));
