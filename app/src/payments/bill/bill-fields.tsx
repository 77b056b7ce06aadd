import {
  formatDay,
  formatMoney,
  jobStatusLabels,
  owedCents,
  paymentMethodLabels,
  paymentRequestText,
  paymentRoutes,
  readMoney,
  writeRequestText,
  type Job,
} from '@sbm/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useBusiness, useTimeView } from '@/sync';
import { TextPreview } from '@/templates/text-preview';
import { Chip, Field, FormText, Inline, Picker, TickBox } from '@/ui';
import { amountField } from './amount-field';
import { takesDeposit, type BillForm, type BillMode } from './use-bill-form';
import type { Debt } from './use-debt';

const NO_JOB = 'none';
const TYPED = { shouldDirty: true };
const methods = paymentRoutes.recordPayment.input.shape.method.options;

export function JobChoice({ debt: { jobId, jobChoices, chooseJob } }: { debt: Debt }): ReactNode {
  const timeView = useTimeView();
  if (jobChoices.length === 0) return null;
  const options = jobChoices.map((job) => {
    const owed = owedCents(job);
    return {
      value: job.id,
      label: `${job.service} · ${formatDay(job.start, timeView)}`,
      detail: jobStatusLabels[job.status] + (owed ? ` · ${formatMoney(owed)} owed` : ''),
    };
  });
  return (
    <Picker
      label="Job"
      options={[{ value: NO_JOB, label: 'No job' }, ...options]}
      value={jobId ?? NO_JOB}
      onChange={(value) => chooseJob(value === NO_JOB ? null : value)}
    />
  );
}

function compareWithOwed(job: Job | undefined, cents: number): string | undefined {
  const owed = job ? owedCents(job) : null;
  if (owed === null) return undefined;
  if (owed === 0) return 'Nothing is owed on this job.';
  if (cents === owed) return 'All that is owed on this job.';
  return cents < owed
    ? `Leaves ${formatMoney(owed - cents)} owed on this job.`
    : `${formatMoney(cents - owed)} more than is owed on this job.`;
}

interface BillFieldsProps {
  mode: BillMode;
  form: BillForm;
  debt: Debt;
  contactName: string;
  onSubmit: () => void;
}

export function BillFields({
  mode,
  form,
  debt,
  contactName,
  onSubmit,
}: BillFieldsProps): ReactNode {
  const business = useBusiness();
  const typed = useWatch({ control: form.control });
  const amountCents = readMoney(typed.amountCents ?? '') ?? 0;
  const description = typed.description?.trim() || '…';
  const text = { contactName, amountCents, description, linkUrl: '(link)' };
  const isRequest = mode === 'request';
  return (
    <>
      <FormText
        form={form}
        name="amountCents"
        hint={compareWithOwed(debt.job, amountCents)}
        onSubmitEditing={onSubmit}
        {...amountField}
      />
      {!isRequest && (
        <Field label="Paid by">
          <Inline role="group" aria-label="Paid by" gap="sm">
            {methods.map((method) => (
              <Chip
                key={method}
                label={paymentMethodLabels[method]}
                chosen={typed.method === method}
                onPress={() => form.setValue('method', method, TYPED)}
              />
            ))}
          </Inline>
        </Field>
      )}
      <FormText
        form={form}
        name="description"
        label={isRequest ? 'Description' : 'Description (optional)'}
        onSubmitEditing={onSubmit}
      />
      {isRequest && (!debt.job || takesDeposit(debt)) && (
        <TickBox
          label="This is a deposit"
          hint={
            debt.job ? 'No review invite until the job is completed.' : 'A deposit needs a job.'
          }
          disabled={!debt.job}
          value={!!debt.job && !!typed.isDeposit}
          onChange={(value) => form.setValue('isDeposit', value, TYPED)}
        />
      )}
      {isRequest && (
        <Field label="They get this text">
          <TextPreview body={writeRequestText(business, paymentRequestText, text)} />
        </Field>
      )}
    </>
  );
}
