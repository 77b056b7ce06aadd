import { formatDayAndTime, nameOrNumber, type Job } from '@sbm/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { NeedsConnection } from '@/business/needs-connection';
import { FormContact } from '@/contacts';
import { newId } from '@/device';
import { useBusiness, useEntity, useMe, useSync, useTimeView } from '@/sync';
import { Button, FormError, Sheet, useForm, useSubmit, useToast } from '@/ui';
import { openJob } from '../job-row';
import { titleOf } from '../names';
import { OverlapNotice, useOverlaps } from '../overlap-notice';
import { TextOffer, useTextOffer } from '../text-offer';
import { DetailFields, FormColumns, MainFields } from './job-fields';
import { jobShape, newJobValues, periodOf, type Known } from './job-values';

interface BookSheetProps {
  known: Known;
  onClose: () => void;
  onBooked?: (job: Job) => void;
}

/** Render it only while it is open. */
export function BookSheet({ known, onClose, onBooked }: BookSheetProps): ReactNode {
  const { call } = useSync();
  const timeView = useTimeView();
  const toast = useToast();
  const me = useMe();
  const { memberCount, industry } = useBusiness();
  const soleMemberId = memberCount === 1 ? me.id : null;
  const [id] = useState(newId);
  const [initial] = useState(() =>
    newJobValues({ ...known, assigneeId: known.assigneeId ?? soleMemberId }, timeView),
  );
  const form = useForm(jobShape(timeView.timeZone), initial);
  const { control, resetField, getFieldState } = form;
  const { isDirty } = useFormState({ control });
  const [contactId, service, assigneeId, start, end] = useWatch({
    control,
    name: ['contactId', 'service', 'assigneeId', 'start', 'end'],
  });
  const contact = useEntity('getContact', contactId ? { contactId } : null).entity;
  const period = periodOf({ start, end }, timeView.timeZone);
  const planned = period && ({ ...period, id, assigneeId, status: 'scheduled' } as const);
  const overlaps = useOverlaps(planned ? [planned] : []);
  const told = planned &&
    contact &&
    service.trim() && { ...planned, contactId, contactName: contact.name, service: service.trim() };
  const offer = useTextOffer(undefined, told || undefined);

  // Patients mostly come in, and a job with an address starts with On my way.
  const home = contact?.address ?? '';
  const address = industry === 'healthcare' ? '' : home;
  useEffect(() => {
    if (!getFieldState('address').isDirty) resetField('address', { defaultValue: address });
  }, [address, getFieldState, resetField]);

  /** The form warns of the first visit's overlaps. Only the server looks at later ones. */
  async function laterOverlap(jobIds: string[]): Promise<string> {
    const jobId = jobIds.find((one) => !overlaps.some((shown) => shown.id === one));
    const other = jobId && (await call('getJob', { jobId }).catch(() => undefined));
    return other
      ? ` It overlaps ${titleOf(other)}, ${formatDayAndTime(other.start, timeView)}.`
      : '';
  }

  const { submit, busy } = useSubmit(form, async ({ details, ...booking }) => {
    const job = await call('createJob', { id, ...booking, ...details, textCustomer: offer.sends });
    const warning = await laterOverlap(job.overlappingJobIds);
    onClose();
    toast(`Booked: ${formatDayAndTime(job.start, timeView)}.${warning}`, {
      action: { label: 'Open', onPress: () => openJob(job) },
    });
    onBooked?.(job);
  });

  return (
    <Sheet
      wide
      title={
        known.contactId && contact
          ? `Book ${nameOrNumber(contact.name, contact.phone)}`
          : 'Book a job'
      }
      changed={isDirty}
      onClose={onClose}
      notice={
        <>
          <FormError form={form} />
          <NeedsConnection to="book a job" />
        </>
      }
      footer={
        <Button label={offer.sends ? 'Book and text' : 'Book job'} busy={busy} onPress={submit} />
      }
    >
      <FormColumns
        main={
          <>
            {!known.contactId && <FormContact form={form} name="contactId" />}
            <MainFields form={form} suggestsTimes={!known.time || overlaps.length > 0} />
            <OverlapNotice overlaps={overlaps} />
            <TextOffer offer={offer} />
          </>
        }
        details={<DetailFields form={form} home={home} canRepeat />}
      />
    </Sheet>
  );
}
