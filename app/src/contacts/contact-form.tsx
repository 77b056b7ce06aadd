import {
  consentWording,
  contactDetails,
  formatPhone,
  hasTag,
  isTextable,
  splitTags,
  staffCanChange,
  typedTags,
  type Contact,
} from '@sbm/contract';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  Button,
  Column,
  FormError,
  FormSwitch,
  FormText,
  keyboards,
  Section,
  Sheet,
  useForm,
  useIsDesk,
  useSubmit,
} from '@/ui';
import { TagChips } from './tag-chips';

// A short code or a brand name has no number to edit.
const shape = contactDetails.extend({ tags: typedTags }).partial({ phone: true });

export type ContactValues = z.output<typeof shape>;

function asTyped(contact: Partial<Contact>): z.input<typeof shape> {
  const { name = '', phone = '', notes = '', isCustomer = false, optedOut = false } = contact;
  return {
    ...{ name, notes, isCustomer, optedOut },
    ...((!phone || isTextable(phone)) && { phone: formatPhone(phone) }),
    email: contact.email ?? '',
    address: contact.address ?? '',
    tags: contact.tags?.join(', ') ?? '',
  };
}

interface ContactFormProps {
  title: string;
  contact: Partial<Contact>;
  phoneHint?: string;
  onSave: (values: ContactValues) => Promise<void>;
  onClose: () => void;
  /** Stands above the fields. */
  children?: ReactNode;
}

export function ContactForm({
  contact,
  phoneHint,
  onSave,
  children,
  ...sheet
}: ContactFormProps): ReactNode {
  const isDesk = useIsDesk();
  const typed = asTyped(contact);
  const form = useForm(shape, typed);
  const { submit, busy } = useSubmit(form, onSave);
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const tags = splitTags(useWatch({ control: form.control, name: 'tags' }));
  const { consent = 'allowed' } = contact;
  const line = { form, autoComplete: 'off', onSubmitEditing: isDesk ? submit : undefined } as const;

  function toggleTag(tag: string): void {
    const next = hasTag(tags, tag) ? tags.filter((other) => !hasTag([other], tag)) : [...tags, tag];
    form.setValue('tags', next.join(', '), { shouldDirty: true });
  }

  return (
    <Sheet
      {...sheet}
      changed={isDirty}
      footer={<Button label="Save" busy={busy} onPress={submit} />}
    >
      {children}
      <FormError form={form} />
      <FormText
        {...line}
        {...keyboards.name}
        name="name"
        label="Name"
        autoFocus={isDesk || !contact.name}
      />
      {'phone' in typed && (
        <FormText
          {...line}
          {...keyboards.phone}
          name="phone"
          label="Phone"
          hint={dirtyFields.phone ? phoneHint : undefined}
        />
      )}
      <FormText {...line} {...keyboards.email} name="email" label="E-mail" />
      <FormText {...line} name="address" label="Address" autoCapitalize="words" />
      <Column gap="xs">
        <FormText
          {...line}
          name="tags"
          label="Tags"
          placeholder="Separated by commas"
          autoCapitalize="none"
        />
        <TagChips chosen={tags} onPress={toggleTag} />
      </Column>
      <FormText
        form={form}
        name="notes"
        label="Notes"
        placeholder="Gate code, pets, best time to call"
        hint="Only your team sees these."
        multiline
      />
      <Section>
        <FormSwitch
          form={form}
          name="isCustomer"
          label="Customer"
          hint="Gets offers that go to past customers."
        />
        <FormSwitch
          form={form}
          name="optedOut"
          label="Opted out"
          disabled={!staffCanChange(consent)}
          hint={
            staffCanChange(consent)
              ? 'Gets no bulk or automatic texts.'
              : consentWording[consent].meaning
          }
        />
      </Section>
    </Sheet>
  );
}
