import {
  formatMoney,
  owedCents,
  paymentAmount,
  paymentDescription,
  paymentRoutes,
  shapeOf,
  typedMoney,
} from '@sbm/contract';
import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { newId } from '@/device';
import { SyncError, useConnection, useSync } from '@/sync';
import { useForm, useSubmit, useToast, type Form } from '@/ui';
import { isUnsent } from '../balance';
import type { Debt } from './use-debt';

const record = paymentRoutes.recordPayment.input
  .pick({ method: true, description: true })
  .extend({ amountCents: typedMoney.pipe(paymentAmount), isDeposit: shapeOf.boolean() });

type Typed = z.input<typeof record>;
type Checked = z.output<typeof record>;

export type BillMode = 'request' | 'record';
export type BillForm = Form<Typed, Checked>;

const shapes: Record<BillMode, z.ZodType<Checked, Typed>> = {
  record,
  request: record.extend({ description: paymentDescription }),
};

export function takesDeposit({ job }: Debt): boolean {
  return !!job && job.status !== 'completed' && job.status !== 'cancelled';
}

/** One form for both modes, so that what was typed survives a change of mind. */
export function useBillForm(
  mode: BillMode,
  debt: Debt,
  onDone: () => void,
): { form: BillForm; changed: boolean; submit: () => void; busy: boolean } {
  const { contactId, jobId, job, openRequest } = debt;
  const sync = useSync();
  const toast = useToast();
  const isOnline = useConnection() === 'online';
  const [ids] = useState(() => ({ request: newId(), payment: newId() }));

  const settled = mode === 'record' ? openRequest : undefined;
  const cents = settled?.amountCents ?? (job && owedCents(job));
  const amountCents = cents ? formatMoney(cents) : '';
  const description = settled?.description ?? job?.service ?? '';
  const form = useForm(shapes[mode], { amountCents, description, ...UNTOUCHED });
  const { reset, formState } = form;
  const changed = Object.keys(formState.dirtyFields).length > 0;
  useEffect(
    () => reset({ amountCents, description, ...UNTOUCHED }, { keepDirtyValues: true }),
    [reset, amountCents, description],
  );

  async function requestPayment({ method, isDeposit, ...typed }: Checked): Promise<string> {
    const id = ids.request;
    const input = { id, contactId, jobId, ...typed, isDeposit: isDeposit && takesDeposit(debt) };
    const sent =
      isOnline && (await sync.call('requestPayment', input, { key: id }).catch(ifUnanswered));
    if (sent) return `Request for ${formatMoney(sent.amountCents)} sent`;
    // Under the same id, so that one which did arrive is not made twice.
    await sync.enqueue('requestPayment', input);
    return 'Request queued';
  }

  async function recordPayment({ isDeposit, ...typed }: Checked): Promise<string> {
    const isQueued = !!settled && isUnsent(settled);
    const requestId = isQueued ? null : settled?.id;
    await sync.enqueue('recordPayment', { id: ids.payment, contactId, jobId, requestId, ...typed });
    // Whoever has just paid in person is not texted a link afterwards.
    if (isQueued) await sync.discardWrite(settled.id);
    return `${formatMoney(typed.amountCents)} recorded`;
  }

  const submission = useSubmit(form, async (values) => {
    toast(await (mode === 'request' ? requestPayment : recordPayment)(values));
    onDone();
  });
  return { form, changed, ...submission };
}

const UNTOUCHED = { method: 'cash', isDeposit: false } as const;

function ifUnanswered(error: unknown): undefined {
  if (error instanceof SyncError && error.code === 'no_answer') return undefined;
  throw error;
}
