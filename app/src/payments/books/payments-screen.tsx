import { formatCount } from '@sbm/contract';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dateOf } from '@/schedule/days';
import { useList, useMe, useQuery, useTimeView } from '@/sync';
import { useFiles } from '@/sync/use-files';
import {
  Button,
  Column,
  Divider,
  Inline,
  messageOf,
  Notice,
  Screen,
  space,
  Text,
  useAction,
  useIsDesk,
} from '@/ui';
import { useCurrency } from '../use-money';
import { Entries, Outstanding, Received, UnbilledJobs } from './lists';
import { PeriodPicker } from './period-picker';
import { readPeriod, type AskedPeriod, type BookPeriod } from './periods';
import { breakDown, type Totals } from './totals';
import { views, ViewTiles } from './view-tiles';

function PeriodBar({ period, totals }: { period: BookPeriod; totals?: Totals }): ReactNode {
  const isOwner = useMe().role === 'owner';
  const usual = useCurrency();
  const files = useFiles();
  const { run, running, failure } = useAction<'export'>();
  const parts = totals ? breakDown(totals, usual) : [];
  return (
    <>
      <Inline gap="sm" justify="space-between">
        <PeriodPicker period={period} onChange={(asked) => router.setParams({ ...asked })} />
        {isOwner && (
          <Button
            compact
            variant="secondary"
            label="Export CSV"
            icon={Download}
            busy={!!running}
            onPress={() => run('export', () => files.save('exportLedger', period.range))}
          />
        )}
      </Inline>
      {!!failure && <Notice tone="danger" message={failure} />}
      {parts.length > 0 && (
        <Inline wrap style={styles.parts}>
          {parts.map((part) => (
            <Text key={part} variant="small" color="muted">
              {part}
            </Text>
          ))}
        </Inline>
      )}
    </>
  );
}

export function PaymentsScreen(): ReactNode {
  const asked = useLocalSearchParams<Partial<Record<keyof AskedPeriod | 'view', string>>>();
  const isDesk = useIsDesk();
  const isOwner = useMe().role === 'owner';
  const { now, timeZone } = useTimeView();
  const view = views.find((name) => name === asked.view) ?? 'unbilled';
  const period = readPeriod(asked, dateOf(now, timeZone), timeZone);
  const totals = useQuery('getPaymentTotals', isOwner ? period.range : null);
  const warned = useList('listPayments', { withWarning: true });
  const show = (chosen: string): void => router.setParams({ view: chosen });

  return (
    <Screen title="Payments" back={isDesk ? undefined : '/schedule'}>
      <Column grow style={styles.page}>
        <Column padding="lg" gap="sm">
          {warned.items.length > 0 && (
            <Notice
              tone="warning"
              message={`${warned.hasMore ? 'Over ' : ''}${formatCount(warned.items.length, 'payment')} to check`}
            >
              {view !== 'warnings' && (
                <Button compact variant="quiet" label="Show" onPress={() => show('warnings')} />
              )}
            </Notice>
          )}
          <ViewTiles
            view={view}
            onChange={show}
            period={period}
            showsTotals={isOwner}
            totals={totals.data}
          />
          {totals.error && (
            <Notice title="The totals didn’t load" message={messageOf(totals.error)}>
              <Button compact variant="quiet" label="Try again" onPress={totals.refetch} />
            </Notice>
          )}
          {view === 'received' && <PeriodBar period={period} totals={totals.data} />}
        </Column>
        <Divider />
        {view === 'unbilled' && <UnbilledJobs />}
        {view === 'outstanding' && <Outstanding />}
        {view === 'received' && <Received key={period.label} range={period.range} />}
        {view === 'warnings' && (
          <Entries
            label="Payments to check"
            list={warned}
            empty={{
              title: 'Nothing to check',
              message:
                'A payment shows here if it was made twice or disputed, or its refund failed.',
            }}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 800, alignSelf: 'center' },
  parts: { columnGap: space.lg },
});
