import { areaCode, routes } from '@sbm/contract';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { deviceTimeZone, ProfileFields } from '@/business';
import { useSync } from '@/sync';
import { AREA_CODE_DRAFT } from '@/texting';
import { Button, FormError, FormText, keyboards, useForm, useSubmit } from '@/ui';
import { EntryScreen } from './entry-screen';
import { SignedInAs } from './signed-in-as';

const newBusiness = routes.createBusiness.input.extend({ areaCode });

export function CreateBusiness(): ReactNode {
  const sync = useSync();
  const form = useForm(newBusiness, {
    ownerName: '',
    name: '',
    timeZone: deviceTimeZone(),
    reviewUrl: '',
    areaCode: '',
  });
  const { submit, busy } = useSubmit(form, async ({ areaCode: wanted, ...business }) => {
    await sync.call('createBusiness', business);
    sync.setDraft(AREA_CODE_DRAFT, wanted);
  });

  return (
    <EntryScreen step="Step 1 of 2" title="Create Business">
      <FormText
        form={form}
        name="ownerName"
        label="Your name"
        autoComplete="name"
        onSubmitEditing={submit}
        {...keyboards.name}
      />
      <FormProvider {...form}>
        <ProfileFields onSubmit={submit} />
      </FormProvider>
      <FormText
        form={form}
        name="areaCode"
        label="Area code"
        hint="Next, you pick a business number in it."
        onSubmitEditing={submit}
        {...keyboards.digits}
      />
      <FormError form={form} />
      <Button label="Continue" busy={busy} onPress={submit} />
      <SignedInAs />
    </EntryScreen>
  );
}
