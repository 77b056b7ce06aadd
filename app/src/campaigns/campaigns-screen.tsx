import {
  campaignStage,
  formatDayAndTime,
  formatRecent,
  type Campaign,
  type TimeView,
} from '@sbm/contract';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useList, useTimeView } from '@/sync';
import {
  Badge,
  Column,
  EmptyState,
  FLOATING_BUTTON_ROOM,
  FloatingButton,
  Inline,
  List,
  Screen,
  space,
  Text,
} from '@/ui';
import { CampaignBar } from './campaign-bar';
import { BULK_DRAFT_KEY, useCampaignDraft } from './form/use-campaign-draft';
import { BULK_MESSAGE_PATH, campaignPath } from './paths';
import { formatPeople } from './people';
import { StageBadge } from './stage-badge';

function summarize(campaign: Campaign, view: TimeView): string {
  const { recipientCount, sentCount, failedCount, repliedCount, waitsUntil } = campaign;
  if (waitsUntil && sentCount === 0) {
    return `${formatPeople(recipientCount)} · ${formatDayAndTime(waitsUntil, view)}`;
  }
  const facts = [
    `${sentCount} of ${recipientCount} sent`,
    failedCount && `${failedCount} failed`,
    repliedCount && `${repliedCount} replied`,
  ];
  return facts.filter(Boolean).join(' · ');
}

function CampaignRow({ campaign, view }: { campaign: Campaign; view: TimeView }): ReactNode {
  const stage = campaignStage(campaign, view.now);
  return (
    <Column gap="xs" padding="lg" style={{ paddingVertical: space.md }}>
      <Inline gap="sm">
        <Text variant="strong" numberOfLines={1} style={{ flex: 1 }}>
          {campaign.audience}
        </Text>
        <Text variant="caption" color="muted">
          {formatRecent(campaign.createdAt, view)}
        </Text>
      </Inline>
      <Text variant="small" color="muted" numberOfLines={2}>
        {campaign.template}
      </Text>
      <Inline wrap gap="sm">
        <StageBadge stage={stage} />
        {campaign.kind === 'slot_promo' && <Badge label="Slot offer" />}
        <Text variant="small">{summarize(campaign, view)}</Text>
      </Inline>
      {stage === 'sending' && <CampaignBar thin campaign={campaign} />}
    </Column>
  );
}

export function CampaignsScreen(): ReactNode {
  const list = useList('listCampaigns', {});
  const view = useTimeView();
  const { draft } = useCampaignDraft(BULK_DRAFT_KEY);
  return (
    <Screen title="Campaigns" back="/contacts">
      <List
        label="Campaigns"
        list={list}
        renderItem={(campaign) => <CampaignRow campaign={campaign} view={view} />}
        onOpen={({ id }) => router.push(campaignPath(id))}
        endRoom={FLOATING_BUTTON_ROOM}
        empty={
          <EmptyState
            icon={Megaphone}
            title="No campaigns yet"
            message="Text up to 500 customers at once, each by name. Their answers come to your Inbox."
          />
        }
      />
      <FloatingButton
        label={draft.template ? 'Continue your draft' : 'Bulk Message'}
        icon={Megaphone}
        onPress={() => router.push(BULK_MESSAGE_PATH)}
      />
    </Screen>
  );
}
