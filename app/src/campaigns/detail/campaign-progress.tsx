import {
  campaignStage,
  formatCount,
  formatDayAndTime,
  formatSendingTime,
  textsAhead,
  type Campaign,
  type CampaignStage,
  type TimeView,
} from '@sbm/contract';
import type { ReactNode } from 'react';
import { useList, useTimeView } from '@/sync';
import { Column, Inline, Text } from '@/ui';
import { CampaignBar } from '../campaign-bar';
import { StageBadge } from '../stage-badge';

function explain(campaign: Campaign, ahead: number, view: TimeView): Record<CampaignStage, string> {
  const { queuedCount, waitsUntil, stoppedAt, createdAt } = campaign;
  const when = formatDayAndTime(stoppedAt ?? waitsUntil ?? createdAt, view);
  const timeLeft = `Time left: ${formatSendingTime(ahead + queuedCount)}.`;
  return {
    scheduled: `Starts ${when}, and takes ${formatSendingTime(queuedCount)}.`,
    waiting: `Waiting for texting hours. ${formatCount(queuedCount, 'text')} will go ${when}.`,
    sending: ahead
      ? `Waiting for ${formatCount(ahead, 'text')} of earlier campaigns. ${timeLeft}`
      : timeLeft,
    stopped: `Stopped ${when}.`,
    done: '',
  };
}

export function CampaignProgress({ campaign }: { campaign: Campaign }): ReactNode {
  const view = useTimeView();
  const stage = campaignStage(campaign, view.now);
  const others = useList('listCampaigns', stage === 'sending' ? {} : null).items;
  const explanation = explain(campaign, textsAhead(campaign, others, view.now), view)[stage];
  return (
    <Column padding="lg" gap="md">
      <Inline wrap gap="sm" justify="space-between">
        <Text variant="display">{`${campaign.sentCount} of ${campaign.recipientCount} sent`}</Text>
        <StageBadge stage={stage} />
      </Inline>
      <CampaignBar campaign={campaign} />
      {!!explanation && (
        <Text variant="small" color="muted">
          {explanation}
        </Text>
      )}
    </Column>
  );
}
