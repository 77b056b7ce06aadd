import { isAhead, shorten, travellerName, type Job } from '@sbm/contract';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { dateOf, periodOfDays } from '@/schedule/days';
import { openJob } from '@/schedule/job-row';
import { customerOf } from '@/schedule/names';
import { useJob, useJobs } from '@/schedule/use-jobs';
import { useTimeView } from '@/sync';
import { Column, hairline, Icon, makeStyles, space, Text, Touchable } from '@/ui';
import { useActiveSessions, useTripTo } from './use-trips';

function Traveller({ job }: { job: Job }): ReactNode {
  const styles = useStyles();
  const { traveller, freshness } = useTripTo(job);
  return (
    <Touchable onPress={() => openJob(job)} style={styles.traveller}>
      <Icon icon={Truck} color={freshness.isStale ? 'warning' : 'accent'} />
      <Column>
        <Text variant="label">
          {travellerName(traveller)} to {shorten(customerOf(job), 24)}
        </Text>
        <Text variant="caption" color={freshness.isStale ? 'warning' : 'muted'}>
          {freshness.words}
        </Text>
      </Column>
    </Touchable>
  );
}

function TripTo({ jobId }: { jobId: string }): ReactNode {
  const job = useJob(jobId).entity;
  return job && isAhead(job) && <Traveller job={job} />;
}

/** Who is on the road now, whichever day the Schedule shows. */
export function EnRouteStrip(): ReactNode {
  const styles = useStyles();
  const { now, timeZone } = useTimeView();
  const today = dateOf(now, timeZone);
  const jobs = useJobs(periodOfDays(today, today, timeZone)).items;
  const jobIds = new Set([
    ...useActiveSessions().map(({ jobId }) => jobId),
    ...jobs.flatMap(({ id, status }) => (status === 'en_route' ? id : [])),
  ]);
  if (jobIds.size === 0) return null;
  return (
    <View role="group" aria-label="En route" style={styles.strip}>
      <ScrollView horizontal>
        {[...jobIds].map((jobId) => (
          <TripTo key={jobId} jobId={jobId} />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { borderBottomWidth: hairline, borderColor: colors.line, backgroundColor: colors.sunken },
  traveller: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
