import { recipientGroup, type Campaign, type RecipientGroup } from '@sbm/contract';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from '@/sync';
import { Badge, Inline, space, Text, Touchable, type Tone } from '@/ui';
import { PeopleSheet } from '../people-sheet';

type Group = RecipientGroup | 'recipient';

const groups: Record<Group, { label: string; tone?: Tone }> = {
  recipient: { label: 'Recipients' },
  queued: { label: 'Queued', tone: 'warning' },
  sent: { label: 'Sent' },
  delivered: { label: 'Delivered' },
  replied: { label: 'Replied', tone: 'success' },
  optedOut: { label: 'Opted out', tone: 'warning' },
  failed: { label: 'Failed', tone: 'danger' },
  skipped: { label: 'Skipped' },
};

const GROUPS = Object.keys(groups) as Group[];

function GroupSheet({ campaignId, group }: { campaignId: string; group: Group }): ReactNode {
  const { data, error, refetch } = useQuery('listRecipients', {
    campaignId,
    group: recipientGroup.safeParse(group).data,
  });
  const progress = data ? 'ready' : 'loading';
  return (
    <PeopleSheet
      title={groups[group].label}
      list={{ items: data?.items ?? [], status: error ? 'error' : progress, error, retry: refetch }}
      describe={({ reason }) => reason}
      badgeOf={({ status, replied, optedOut }) => (
        <Badge {...groups[(optedOut && 'optedOut') || (replied && 'replied') || status]} />
      )}
      onOpen={({ conversationId }) => router.navigate(`/inbox/${conversationId}`)}
      onClose={() => router.setParams({ people: undefined })}
    />
  );
}

/** Each count opens its people. The address holds which, so the list is still there on return. */
export function CampaignCounts({ campaign }: { campaign: Campaign }): ReactNode {
  const { people } = useLocalSearchParams<{ people?: string }>();
  const isFocused = useIsFocused();
  const open = GROUPS.find((group) => group === people);
  return (
    <Inline wrap role="group" aria-label="Counts" align="stretch">
      {GROUPS.map((group) => {
        const count = campaign[`${group}Count`];
        const ink = group === 'failed' ? 'danger' : 'text';
        return (
          <Touchable
            key={group}
            aria-label={`${groups[group].label}, ${count}`}
            onPress={() => router.setParams({ people: group })}
            style={styles.count}
          >
            <Text variant="title" color={count ? ink : 'muted'}>
              {count}
            </Text>
            <Text variant="caption" color="muted">
              {groups[group].label}
            </Text>
          </Touchable>
        );
      })}
      {open && isFocused && <GroupSheet campaignId={campaign.id} group={open} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '24%', alignItems: 'center', paddingVertical: space.md },
});
