import { seriesKind, type Job } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useBusiness, useStored, useSync } from '@/sync';
import { Button, FormError, Sheet, useForm, useSubmit } from '@/ui';
import { changesNothing, toChange } from '../changes';
import { OverlapNotice, useOverlaps } from '../overlap-notice';
import { ReachField } from '../reach-field';
import { TextOffer, useTextOffer } from '../text-offer';
import { DetailFields, FormColumns, MainFields } from './job-fields';
import { isSameRule, jobShape, periodOf, valuesOfJob } from './job-values';

/** Render it only while it is open. */
export function EditSheet({ job: shown, onClose }: { job: Job; onClose: () => void }): ReactNode {
  const { enqueue } = useSync();
  const { timeZone } = useBusiness();
  const series = useStored(seriesKind, shown.seriesId);
  // As they were on opening, so that what a colleague changes meanwhile is not taken for an edit.
  const [{ job, rule }] = useState({ job: shown, rule: series?.rule ?? null });
  const [following, setFollowing] = useState(false);
  const form = useForm(jobShape(timeZone, job), valuesOfJob(job, rule, timeZone));
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [service, assigneeId, start, end] = useWatch({
    control,
    name: ['service', 'assigneeId', 'start', 'end'],
  });
  const period = periodOf({ start, end }, timeZone, job);
  const planned = period ? { ...job, ...period, service, assigneeId } : undefined;
  const overlaps = useOverlaps(planned ? [planned] : []);
  const offer = useTextOffer(job, planned, { following });
  const canRepeat = !job.seriesId || (following && !!rule);

  const { submit, busy } = useSubmit(form, async ({ details, repeat }) => {
    const change = toChange(job, details);
    const newRule = canRepeat && !isSameRule(repeat, rule) ? repeat : undefined;
    if (newRule?.until && newRule.until < start.date) {
      return form.setError('until', { message: 'The last day is before this visit.' });
    }
    if (!changesNothing(change) || newRule !== undefined) {
      await enqueue('updateJob', {
        ...change,
        following,
        repeat: newRule,
        textCustomer: offer.sends,
      });
    }
    onClose();
  });

  return (
    <Sheet
      wide
      title="Edit job"
      changed={isDirty}
      onClose={onClose}
      notice={<FormError form={form} />}
      footer={
        <Button label={offer.sends ? 'Save and text' : 'Save'} busy={busy} onPress={submit} />
      }
    >
      {!!job.seriesId && (
        <ReachField label="Which visits to change" following={following} onChange={setFollowing} />
      )}
      <FormColumns
        main={
          <>
            <MainFields form={form} job={job} suggestsTimes={overlaps.length > 0} />
            <OverlapNotice overlaps={overlaps} />
            <TextOffer offer={offer} />
          </>
        }
        details={<DetailFields form={form} job={job} canRepeat={canRepeat} />}
      />
    </Sheet>
  );
}
