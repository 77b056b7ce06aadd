import {
  PAYMENT_REMINDER_DAYS,
  paymentReminders,
  paymentReminderText,
  paymentRequestText,
  readSetting,
  type Currency,
  type PayoutStatus,
} from '@sbm/contract';
import { openURL } from 'expo-linking';
import Landmark from 'lucide-react-native/icons/landmark';
import { useEffect, type ReactNode } from 'react';
import { NeedsConnection, SettingsScreen } from '@/business';
import { isInFront, onFrontChange } from '@/device';
import { useBusiness, useMe, useQuery, useSync } from '@/sync';
import { TemplateLinks } from '@/templates/template-links';
import {
  Badge,
  Button,
  Column,
  messageOf,
  Notice,
  Picker,
  Row,
  Section,
  SwitchRow,
  useAction,
  useAttempt,
  useConfirm,
  type Option,
  type Tone,
} from '@/ui';
import { useCurrency } from './use-money';

const currencies: Option<Currency>[] = [
  { value: 'USD', label: 'US dollars (USD)' },
  { value: 'CAD', label: 'Canadian dollars (CAD)' },
];

const payouts: Record<PayoutStatus, { label: string; tone: Tone; meaning: string; step?: string }> =
  {
    not_connected: {
      label: 'Not connected',
      tone: 'warning',
      meaning: 'Connect it to request payments by text.',
      step: 'Connect',
    },
    unfinished: {
      label: 'Unfinished',
      tone: 'warning',
      meaning: 'The payment provider needs more details.',
      step: 'Finish connecting',
    },
    ready: { label: 'Connected', tone: 'success', meaning: 'Online payments go straight to it.' },
  };

function PayoutAccount({ isOwner }: { isOwner: boolean }): ReactNode {
  const { call } = useSync();
  const { data, error, refetch } = useQuery('getPayoutStatus', {});
  const { run, running, failure } = useAction<'connect'>();
  const state = data && payouts[data.status];
  const connect = async (): Promise<unknown> => openURL((await call('connectPayouts', {})).url);

  // The account is set up on the provider's own pages, outside the app.
  useEffect(() => onFrontChange(() => isInFront() && refetch()), [refetch]);

  return (
    <Column gap="sm">
      <Section>
        <Row
          icon={Landmark}
          title="Payout account"
          subtitle={state?.meaning ?? (error ? 'Could not be checked.' : 'Checking…')}
          trailing={state && <Badge label={state.label} tone={state.tone} />}
        />
      </Section>
      {error && (
        <Notice message={messageOf(error)}>
          <Button compact variant="quiet" label="Try again" onPress={refetch} />
        </Notice>
      )}
      {!!failure && <Notice tone="danger" message={failure} />}
      {isOwner && !!state?.step && (
        <Button label={state.step} busy={!!running} onPress={() => run('connect', connect)} />
      )}
    </Column>
  );
}

export function BillingScreen(): ReactNode {
  const business = useBusiness();
  const isOwner = useMe().role === 'owner';
  const usual = useCurrency();
  const { call } = useSync();
  const attempt = useAttempt();
  const confirm = useConfirm();

  async function changeCurrency(currency: Currency): Promise<void> {
    if (currency === usual) return;
    const agreed = await confirm({
      title: `Charge in ${currency} from now on?`,
      message: `Prices are not converted. Links that were already sent keep their currency.`,
      confirmLabel: `Use ${currency}`,
    });
    if (agreed) await attempt(call('updateSettings', { currency }));
  }

  return (
    <SettingsScreen title="Billing">
      {isOwner ? (
        <NeedsConnection to="change these" />
      ) : (
        <Notice message="Only an owner can change these." />
      )}
      <PayoutAccount isOwner={isOwner} />
      <Picker
        label="Currency"
        options={currencies}
        value={usual}
        disabled={!isOwner}
        onChange={(currency) => void changeCurrency(currency)}
      />
      <Section>
        <SwitchRow
          label="Payment reminder"
          hint={`One polite text if a request is still unpaid after ${PAYMENT_REMINDER_DAYS} days.`}
          value={readSetting(business, paymentReminders)}
          disabled={!isOwner}
          onChange={(on) => attempt(call('updateSettings', { paymentReminders: on }))}
        />
      </Section>
      <TemplateLinks templates={[paymentRequestText, paymentReminderText]} />
    </SettingsScreen>
  );
}
