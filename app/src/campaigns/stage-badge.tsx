import type { CampaignStage } from '@sbm/contract';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '@/ui';

const looks: Record<CampaignStage, { label: string; tone: Tone }> = {
  scheduled: { label: 'Scheduled', tone: 'warning' },
  waiting: { label: 'Waiting', tone: 'warning' },
  sending: { label: 'Sending', tone: 'accent' },
  stopped: { label: 'Stopped', tone: 'neutral' },
  done: { label: 'Done', tone: 'success' },
};

export function StageBadge({ stage }: { stage: CampaignStage }): ReactNode {
  return <Badge {...looks[stage]} />;
}
