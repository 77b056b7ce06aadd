import { checklistDetails, shapeOf, type Checklist } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { EntrySheet } from '@/business';
import { ServiceSuggestions } from '@/schedule/form/service-suggestions';
import { useSync } from '@/sync';
import { FormText, useForm } from '@/ui';

/** What a list pasted from elsewhere has before each line. */
const BULLET = /^\s*(?:(?:[-*•☐]|\d+[.)]|\[ ?\])(?:\s+|$))+/;

const typedChecklist = checklistDetails.extend({
  items: shapeOf.string().transform((typed, context) => {
    const lines = typed.split('\n').map((line) => line.replace(BULLET, '').trim());
    const { data, error } = checklistDetails.shape.items.safeParse(lines.filter(Boolean));
    for (const { message } of error?.issues ?? []) context.addIssue(message);
    return data ?? shapeOf.NEVER;
  }),
});

interface ChecklistSheetProps {
  /** Left out for a new one. */
  checklist?: Checklist;
  onClose: () => void;
}

export function ChecklistSheet({ checklist, onClose }: ChecklistSheetProps): ReactNode {
  const { call } = useSync();
  const form = useForm(typedChecklist, {
    service: checklist?.service ?? '',
    items: checklist?.items.join('\n') ?? '',
  });
  const typedService = useWatch({ control: form.control, name: 'service' });

  return (
    <EntrySheet
      noun="checklist"
      form={form}
      onSave={(details) =>
        checklist
          ? call('updateChecklist', { checklistId: checklist.id, ...details })
          : call('createChecklist', details)
      }
      deletion={
        checklist && {
          title: `Delete the ${checklist.service} checklist?`,
          message: 'New jobs will start empty. Jobs that have a copy keep it.',
          run: () => call('deleteChecklist', { checklistId: checklist.id }),
        }
      }
      onClose={onClose}
    >
      <FormText form={form} name="service" label="Service" autoFocus={!checklist} />
      <ServiceSuggestions
        typed={typedService}
        onPick={({ service }) =>
          form.setValue('service', service, { shouldDirty: true, shouldValidate: true })
        }
      />
      <FormText
        form={form}
        name="items"
        label="Items"
        hint="One on each line. Jobs that already have a copy keep theirs."
        multiline
        style={{ minHeight: 200 }}
      />
    </EntrySheet>
  );
}
