import { formatDayAndTime, type Campaign } from '@sbm/contract';
import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { NeedsConnection } from '@/business';
import { useEntity, useSync, useTimeView } from '@/sync';
import { TextPreview } from '@/templates';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Row,
  Screen,
  ScrollScreen,
  Section,
  useAction,
  useConfirm,
} from '@/ui';
import { BULK_DRAFT_KEY, useCampaignDraft } from '../form/use-campaign-draft';
import { BULK_MESSAGE_PATH, CAMPAIGNS_PATH } from '../paths';
import { CampaignCounts } from './campaign-counts';
import { CampaignProgress } from './campaign-progress';

function StopButton({ campaignId }: { campaignId: string }): ReactNode {
  const { call } = useSync();
  const confirm = useConfirm();
  const { run, running, failure } = useAction();

  async function stop(): Promise<void> {
    const agreed = await confirm({
      title: 'Stop this campaign?',
      message: 'The texts that have not gone yet will never go. It cannot be started again.',
      confirmLabel: 'Stop campaign',
      cancelLabel: 'Keep it going',
      danger: true,
    });
    if (agreed) await run('stop', () => call('stopCampaign', { campaignId }));
  }

  return (
    <>
      {failure ? <Notice tone="danger" message={failure} /> : <NeedsConnection to="stop it" />}
      <Button label="Stop" variant="danger" icon={CircleStop} busy={!!running} onPress={stop} />
    </>
  );
}

function UseAgainRow({ template }: { template: string }): ReactNode {
  const { draft, change } = useCampaignDraft(BULK_DRAFT_KEY);
  const confirm = useConfirm();

  async function copyToDraft(): Promise<void> {
    const question = {
      title: 'Replace your draft?',
      message: draft.template,
      confirmLabel: 'Replace',
    };
    if (draft.template && draft.template !== template && !(await confirm(question))) return;
    change({ template });
    router.push(BULK_MESSAGE_PATH);
  }

  return <Row chevron icon={Copy} title="Use this text again" onPress={copyToDraft} />;
}

interface CampaignScreenProps {
  id: string;
  /** What a later feature knows about it, such as who took an offered slot. */
  outcome?: (campaign: Campaign) => ReactNode;
}

export function CampaignScreen({ id, outcome }: CampaignScreenProps): ReactNode {
  const { entity: campaign, status, error, retry } = useEntity('getCampaign', { campaignId: id });
  const view = useTimeView();
  if (!campaign) {
    return (
      <Screen sunken title="Campaign" back={CAMPAIGNS_PATH}>
        {status === 'loading' && <LoadingState />}
        {status === 'error' && <ErrorState error={error} onRetry={retry} />}
        {status === 'gone' && (
          <EmptyState title="No such campaign" message="Go back to see them all." />
        )}
      </Screen>
    );
  }

  const { kind, audience, template, createdByName, createdAt, stoppedAt } = campaign;
  return (
    <ScrollScreen
      sunken
      title={kind === 'bulk' ? 'Campaign' : 'Slot offer'}
      subtitle={`${createdByName} · ${formatDayAndTime(createdAt, view)}`}
      back={CAMPAIGNS_PATH}
      footer={campaign.status === 'sending' && !stoppedAt && <StopButton campaignId={id} />}
    >
      {outcome?.(campaign)}
      <Section>
        <CampaignProgress campaign={campaign} />
        <CampaignCounts campaign={campaign} />
      </Section>
      <Section title={`To: ${audience}`}>
        <Column padding="lg">
          <TextPreview body={template} />
        </Column>
        {kind === 'bulk' && <UseAgainRow template={template} />}
      </Section>
    </ScrollScreen>
  );
}
