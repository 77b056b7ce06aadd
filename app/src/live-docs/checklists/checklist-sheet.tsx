import { checklistDetails, type Checklist } from '@sbm/contract';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { NeedsConnection } from '@/business';
import { ServiceSuggestions } from '@/schedule/form/service-suggestions';
import { useSync } from '@/sync';
import {
  Button,
  FormError,
  FormText,
  Sheet,
  useAttempt,
  useConfirm,
  useForm,
  useSubmit,
} from '@/ui';

/** What a list pasted from elsewhere has before each line. */
const BULLET = /^\s*(?:(?:[-*•☐]|\d+[.)]|\[ ?\])(?:\s+|$))+/;

const typedChecklist = checklistDetails.extend({
  items: z.string().transform((typed, context) => {
    const lines = typed.split('\n').map((line) => line.replace(BULLET, '').trim());
    const { data, error } = checklistDetails.shape.items.safeParse(lines.filter(Boolean));
    for (const { message } of error?.issues ?? []) context.addIssue(message);
    return data ?? z.NEVER;
  }),
});

interface ChecklistSheetProps {
  /** Left out for a new one. */
  checklist?: Checklist;
  onClose: () => void;
}

export function ChecklistSheet({ checklist, onClose }: ChecklistSheetProps): ReactNode {
  const { call } = useSync();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const form = useForm(typedChecklist, {
    service: checklist?.service ?? '',
    items: checklist?.items.join('\n') ?? '',
  });
  const typedService = useWatch({ control: form.control, name: 'service' });
  const { submit, busy } = useSubmit(form, async (details) => {
    if (checklist) await call('updateChecklist', { checklistId: checklist.id, ...details });
    else await call('createChecklist', details);
    onClose();
  });

  async function remove({ id, service }: Checklist): Promise<void> {
    const agreed = await confirm({
      title: `Delete the ${service} checklist?`,
      message: 'New jobs will start empty. Jobs that have a copy keep it.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed && (await attempt(call('deleteChecklist', { checklistId: id })))) onClose();
  }

  return (
    <Sheet
      title={checklist ? 'Edit checklist' : 'New checklist'}
      changed={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {checklist && (
            <Button
              label="Delete"
              variant="danger"
              icon={Trash}
              onPress={() => remove(checklist)}
            />
          )}
          <Button label="Save" busy={busy} onPress={submit} />
        </>
      }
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
      <FormError form={form} />
      <NeedsConnection to="save changes" />
    </Sheet>
  );
}
