import {
  formatCount,
  formatMoney,
  owedCents,
  paymentAmount,
  paymentRequestText,
  writeRequestText,
  type Job,
} from '@sbm/contract';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { useState, type ReactNode } from 'react';
import { NeedsConnection } from '@/business/needs-connection';
import { newId } from '@/device';
import { customerOf } from '@/schedule/names';
import { SyncError, useBusiness, useSync } from '@/sync';
import { TextPreview } from '@/templates/text-preview';
import {
  Button,
  Column,
  Divider,
  Field,
  Notice,
  Row,
  Sheet,
  TickBox,
  useAction,
  useToast,
} from '@/ui';
import { sumOf } from '../balance';

interface Bill {
  /** Made once, so that a second try sends nothing twice. */
  id: string;
  job: Job;
  amountCents: number;
}

/** Any other job needs a person to say how much. */
function hasPlainDebt(job: Job): boolean {
  return (
    job.requestedCents + job.refundedCents === 0 && paymentAmount.safeParse(owedCents(job)).success
  );
}

function SeveralSheet({ jobs, onClose }: { jobs: Job[]; onClose: () => void }): ReactNode {
  const { call } = useSync();
  const business = useBusiness();
  const toast = useToast();
  const { run, running, failure } = useAction<'send'>();
  const [opened] = useState(() =>
    jobs.map((job): Bill => ({ id: newId(), job, amountCents: owedCents(job) ?? 0 })),
  );
  /** By a bill's id: why the server refused it, or nothing if it was unticked. */
  const [leftOut, setLeftOut] = useState<Record<string, string | undefined>>({});
  const leaveOut = ({ id }: Bill, why: string | undefined): void =>
    setLeftOut((others) => ({ ...others, [id]: why }));
  // What is billed or paid meanwhile drops out, and nothing joins unseen.
  const bills = opened.filter(({ job: { id }, amountCents }) =>
    jobs.some((job) => job.id === id && owedCents(job) === amountCents),
  );
  const ticked = bills.filter(({ id }) => leftOut[id] === undefined);
  const total = sumOf(ticked, ({ amountCents }) => amountCents);
  const [first] = ticked;

  async function send(): Promise<void> {
    let sent = 0;
    for (const bill of ticked) {
      const { id, amountCents, job } = bill;
      const debt = { jobId: job.id, contactId: job.contactId, description: job.service };
      try {
        await call('requestPayment', { id, amountCents, ...debt }, { key: id });
        sent++;
      } catch (error) {
        // One person's opt-out does not stop the rest, as an outage does.
        if (!(error instanceof SyncError) || (error.failure.status ?? 500) >= 500) throw error;
        leaveOut(bill, error.message);
      }
    }
    const outcome = `${formatCount(sent, 'request')} sent`;
    if (sent < ticked.length) throw new Error(`${outcome}. ${ticked.length - sent} could not go.`);
    onClose();
    toast(outcome);
  }

  return (
    <Sheet
      title="Request payments"
      onClose={onClose}
      notice={
        failure ? <Notice tone="danger" message={failure} /> : <NeedsConnection to="send these" />
      }
      footer={
        <Button
          label={
            first
              ? `Send ${formatCount(ticked.length, 'request')} for ${formatMoney(total)}`
              : 'Send requests'
          }
          busy={!!running}
          disabled={!first}
          onPress={() => run('send', send)}
        />
      }
    >
      {first && (
        <Field label="Each gets a text like this">
          <TextPreview
            body={writeRequestText(business, paymentRequestText, {
              contactName: first.job.contactName,
              description: first.job.service,
              amountCents: first.amountCents,
              linkUrl: '(link)',
            })}
          />
        </Field>
      )}
      <Column gap="xs">
        {bills.map((bill) => (
          <TickBox
            key={bill.id}
            label={`${formatMoney(bill.amountCents)} from ${customerOf(bill.job)}`}
            hint={leftOut[bill.id] || bill.job.service}
            disabled={!!running}
            value={ticked.includes(bill)}
            onChange={(isTicked) => leaveOut(bill, isTicked ? undefined : '')}
          />
        ))}
      </Column>
    </Sheet>
  );
}

/** Bills a day's round at once. */
export function RequestSeveral({ unbilled }: { unbilled: Job[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const jobs = unbilled.filter(hasPlainDebt);
  return (
    <>
      {jobs.length > 1 && (
        <>
          <Row
            chevron
            icon={DollarSign}
            title={`Request ${jobs.length} payments together`}
            onPress={() => setOpen(true)}
          />
          <Divider />
        </>
      )}
      {open && <SeveralSheet jobs={jobs} onClose={() => setOpen(false)} />}
    </>
  );
}
