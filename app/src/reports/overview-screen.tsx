import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useMe, useQuery } from '@/sync';
import {
  Column,
  EmptyState,
  ErrorState,
  hairline,
  Inline,
  LoadingState,
  makeStyles,
  Screen,
  space,
  Text,
  useIsDesk,
} from '@/ui';
import { chartsOf, type Chart } from './charts';
import { WeekChart } from './week-chart';

function ChartSection({ title, figure, unit, meaning, bars }: Chart): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  return (
    <Column role="group" aria-label={title} gap="sm" style={[styles.chart, isDesk && styles.half]}>
      <Column>
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {title}
        </Text>
        <Inline wrap gap="sm" align="baseline">
          <Text variant="display">{figure}</Text>
          <Text color="muted">{unit}</Text>
        </Inline>
      </Column>
      <WeekChart bars={bars} />
      <Text variant="small" color="muted">
        {meaning}
      </Text>
    </Column>
  );
}

function Charts(): ReactNode {
  const styles = useStyles();
  const { data, error, refetch } = useQuery('getOverview', {});
  useFocusEffect(refetch);
  if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;

  const charts = chartsOf(data.weeks);
  if (charts.every(({ bars }) => bars.every(({ value }) => value === 0))) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="Nothing to count yet"
        message="Share your business number. Leads, reply times and payments then show here, week by week."
      />
    );
  }
  return (
    <ScrollView tabIndex={0}>
      <Inline wrap align="stretch" justify="space-between" style={styles.page}>
        {charts.map((chart) => (
          <ChartSection key={chart.title} {...chart} />
        ))}
      </Inline>
    </ScrollView>
  );
}

export function OverviewScreen(): ReactNode {
  const isOwner = useMe().role === 'owner';
  return (
    <Screen
      title="Overview"
      subtitle="By week, from Monday"
      back={useIsDesk() ? undefined : '/settings'}
    >
      {isOwner ? (
        <Charts />
      ) : (
        <EmptyState icon={ChartColumn} title="Only owners see the Overview" />
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { width: '100%', maxWidth: 1040, alignSelf: 'center', paddingHorizontal: space.lg },
  chart: {
    width: '100%',
    paddingVertical: space.xl,
    borderBottomWidth: hairline,
    borderColor: colors.line,
  },
  half: { width: '47%' },
}));
