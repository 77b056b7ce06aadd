import type { Job } from '@sbm/contract';
import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Column, Inline, makeStyles, space } from '@/ui';
import { NOBODY } from '../use-crew';
import { BandGrid, HourGutter } from './band-grid';
import type { MemberBand } from './bands';
import type { Drag } from './drag';
import { AssigneeHeading, DayHeading } from './headings';
import type { Day } from './placement';

const SIDE_WIDTH = 180;

interface Shared {
  today: string;
  drag: Drag | undefined;
}

const MemberWeek = memo(function MemberWeek({
  band,
  ...shared
}: Shared & { band: MemberBand }): ReactNode {
  const styles = useStyles();
  return (
    <Inline role="group" aria-label={band.assignee.name} align="stretch" style={styles.row}>
      <View style={styles.side}>
        <View style={styles.hours}>
          <HourGutter ruler={band.ruler} />
        </View>
        <AssigneeHeading assignee={band.assignee} jobs={band.jobs} style={styles.member} />
      </View>
      <Column grow>
        <BandGrid band={band} {...shared} />
      </Column>
    </Inline>
  );
});

interface TeamWeekProps extends Shared {
  days: Day[];
  bands: MemberBand[];
  jobs: Job[];
}

/** The week of a whole team, a member under a member. Only those near the screen are drawn. */
export function TeamWeek({ days, bands, jobs, today, drag }: TeamWeekProps): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      {...{ dataSet: { scroller: true } }}
      role="group"
      aria-label="Calendar"
      data={bands}
      keyExtractor={({ assignee }) => assignee.id ?? NOBODY}
      renderItem={({ item }) => <MemberWeek band={item} today={today} drag={drag} />}
      initialNumToRender={4}
      maxToRenderPerBatch={3}
      windowSize={3}
      stickyHeaderIndices={[0]}
      ListHeaderComponent={
        <Inline style={[styles.row, styles.days]}>
          {days.map((day) => (
            <Column key={day.date} grow>
              <DayHeading day={day} today={today} jobs={jobs} />
            </Column>
          ))}
        </Inline>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  row: { borderBottomWidth: 1, borderColor: colors.outline },
  days: { paddingLeft: SIDE_WIDTH, backgroundColor: colors.background },
  side: { width: SIDE_WIDTH },
  hours: { position: 'absolute', right: 0 },
  member: { marginRight: space.xxl + space.xs, paddingLeft: space.lg, borderLeftWidth: 0 },
}));
