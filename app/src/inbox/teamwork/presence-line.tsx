import Eye from 'lucide-react-native/icons/eye';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useList } from '@/sync';
import { Badge, Inline, space } from '@/ui';
import { usePresence } from './use-presence';

/** What a thread leaves free at its end, so that nothing moves when a colleague comes. */
export const PRESENCE_ROOM = space.lg;

function whoIs(names: string[]): string {
  const [first, ...rest] = names.map((name) => name.split(' ')[0]);
  if (rest.length === 0) return `${first} is`;
  return `${first} and ${rest.length > 1 ? `${rest.length} others` : rest[0]} are`;
}

export function PresenceLine({ conversationId }: { conversationId: string }): ReactNode {
  const others = usePresence(conversationId);
  const members = useList('listMembers', {}).items;
  const [typing = [], looking = []] = ['typing', 'looking'].map((wanted) =>
    members
      .filter(({ id }) => others.some(({ memberId, state }) => memberId === id && state === wanted))
      .map(({ name }) => name),
  );
  return (
    <Inline wrap gap="xs" aria-live="polite" style={styles.line}>
      {typing.length > 0 && (
        <Badge tone="accent" icon={PencilLine} label={`${whoIs(typing)} typing…`} />
      )}
      {looking.length > 0 && <Badge icon={Eye} label={`${whoIs(looking)} looking`} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.xs,
    pointerEvents: 'none',
  },
});
