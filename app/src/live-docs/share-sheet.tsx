import { docLinkText, formatCount, writeText, type Job, type LiveDoc } from '@sbm/contract';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { NeedsConnection } from '@/business';
import { customerOf } from '@/schedule';
import { useBusiness, useConnection, useOutbox, useSync } from '@/sync';
import { TextPreview } from '@/templates/text-preview';
import { Button, Column, Notice, Sheet, Text, useAction, useConfirm, useToast } from '@/ui';
import { CustomerPreview } from './customer-preview';

interface ShareSheetProps {
  job: Job;
  doc: LiveDoc;
  onClose: () => void;
}

export function ShareSheet({ job, doc, onClose }: ShareSheetProps): ReactNode {
  const { call } = useSync();
  const confirm = useConfirm();
  const toast = useToast();
  const { run, running, failure } = useAction<'shareLiveDoc' | 'unshareLiveDoc'>();
  const isOffline = useConnection() === 'offline';
  // Until the server has every edit, its page may show a line that the preview hides.
  const isSaving = useOutbox().some(
    ({ route, input, refusal }) => route === 'editLiveDoc' && input.jobId === job.id && !refusal,
  );
  const customer = customerOf(job);
  const hidden = doc.content.blocks.filter(({ teamOnly }) => teamOnly).length;
  const link = doc.linkUrl ?? '(link)';
  const text = writeText(useBusiness(), docLinkText, job.contactName, { link });

  async function finish(route: NonNullable<typeof running>, outcome: string): Promise<void> {
    if (!(await run(route, () => call(route, { jobId: job.id })))) return;
    onClose();
    toast(outcome);
  }

  async function withdraw(): Promise<void> {
    const agreed = await confirm({
      title: 'Withdraw the link?',
      message: `It stops working for good, even if ${customer} has it open. You can text a new one.`,
      confirmLabel: 'Withdraw',
      danger: true,
    });
    if (agreed) await finish('unshareLiveDoc', 'Link withdrawn');
  }

  return (
    <Sheet
      title={doc.linkUrl ? 'What the customer sees' : 'What the customer will see'}
      onClose={onClose}
      notice={
        <>
          {!!failure && <Notice tone="danger" message={failure} />}
          <NeedsConnection to="text or withdraw the link" />
        </>
      }
      footer={
        <>
          {!!doc.linkUrl && (
            <Button
              label="Withdraw link"
              variant="danger"
              busy={running === 'unshareLiveDoc'}
              disabled={isOffline}
              onPress={withdraw}
            />
          )}
          <Button
            label={doc.linkUrl ? 'Text link again' : 'Text link'}
            icon={Send}
            busy={running === 'shareLiveDoc' || (isSaving && !isOffline)}
            disabled={isOffline}
            onPress={() => finish('shareLiveDoc', `Link texted to ${customer}`)}
          />
        </>
      }
    >
      <Text variant="small" color="muted">
        {hidden > 0 && `${formatCount(hidden, 'team-only line')} hidden. `}
        They can only read, and never see the job’s notes or who ticked.
      </Text>
      <CustomerPreview job={job} doc={doc} />
      <Column gap="sm">
        <Text variant="label" color="muted">
          The text to {customer}
        </Text>
        <TextPreview body={text} />
      </Column>
    </Sheet>
  );
}
