import { areaCode as areaCodeShape, formatPhone } from '@sbm/contract';
import { useState, type ReactNode } from 'react';
import { useDraft, useQuery, useSync } from '@/sync';
import { Button, Column, keyboards, LoadingState, Notice, TextField, useAction } from '@/ui';
import { NumberChoices } from './number-choices';

/** Kept as a draft, so that someone who leaves half way finds their search again. */
export const AREA_CODE_DRAFT = 'area-code';

/** Few enough that Claim stays in view on a phone. */
const AT_A_TIME = 6;

function Numbers({ areaCode }: { areaCode: string }): ReactNode {
  const { call } = useSync();
  const { data, error, refetch } = useQuery('searchNumbers', { areaCode });
  const { run, running, failure } = useAction();
  const [picked, setPicked] = useState<string>();
  const [shown, setShown] = useState(AT_A_TIME);

  async function claim(phoneNumber: string): Promise<void> {
    if (!(await run('claim', () => call('claimNumber', { phoneNumber })))) refetch();
  }

  if (error && !data) {
    return (
      <Notice tone="danger" title="The numbers didn’t load" message={error.message}>
        <Button compact variant="quiet" label="Try again" onPress={refetch} />
      </Notice>
    );
  }
  if (!data) return <LoadingState label="Finding numbers" />;
  if (data.items.length === 0) {
    return (
      <Notice
        tone="warning"
        title={`No numbers are available in ${areaCode}.`}
        message="Try a nearby area code."
      />
    );
  }

  const chosen = data.items.find((number) => number === picked);
  return (
    <>
      <Column gap="xs">
        <NumberChoices numbers={data.items.slice(0, shown)} chosen={chosen} onChoose={setPicked} />
        {data.items.length > shown && (
          <Button
            compact
            variant="link"
            label="Show more numbers"
            onPress={() => setShown(shown + AT_A_TIME)}
          />
        )}
      </Column>
      {!!failure && <Notice tone="danger" message={failure} />}
      <Button
        label={chosen ? `Claim ${formatPhone(chosen)}` : 'Claim number'}
        disabled={!chosen}
        busy={!!running}
        onPress={() => chosen && claim(chosen)}
      />
    </>
  );
}

/** Searches as soon as the area code is whole. */
export function NumberSearch(): ReactNode {
  const [typed, setTyped] = useDraft(AREA_CODE_DRAFT);
  const [submitted, setSubmitted] = useState<string>();
  const { data: areaCode, error } = areaCodeShape.safeParse(typed);
  const isFinished = typed === submitted || typed.replace(/[\s()]/g, '').length >= 3;
  return (
    <Column gap="lg">
      <TextField
        label="Area code"
        hint={areaCode ? undefined : 'Type three digits to see its numbers.'}
        error={isFinished ? error?.issues[0]?.message : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => setSubmitted(typed)}
        selectTextOnFocus
        {...keyboards.digits}
      />
      {!!areaCode && <Numbers key={areaCode} areaCode={areaCode} />}
    </Column>
  );
}
