import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { floatingShadow, Icon, makeStyles, radius, space, Text, tones, Touchable } from '@/ui';
import { marksOf } from '../marks';
import { customerOf } from '../names';
import { offsetOf, type Lane } from './bands';
import { useJobPress } from './calendar-actions';
import { droppedJob, type Drag } from './drag';
import { formatTimesOn, spanOn, type Placed } from './placement';

const LINE = 16;
const MOST_GROWTH = 1.3;

export function SelectionBox({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      icon={isSelected ? SquareCheck : Square}
      color={isSelected ? 'text' : 'muted'}
      size={16}
    />
  );
}

interface BlockProps {
  lane: Lane;
  placed: Placed;
}

function frameOf({ lane, placed }: BlockProps): ViewStyle & { height: number } {
  const top = offsetOf(lane.ruler, placed.from);
  return {
    top,
    height: offsetOf(lane.ruler, placed.to) - top,
    left: `${(100 * placed.track) / placed.tracks}%`,
    width: `${100 / placed.tracks}%`,
  };
}

/** As many lines as fit: who, when, what, where. */
function Words({ isSelected, ...block }: BlockProps & { isSelected?: boolean }): ReactNode {
  const styles = useStyles();
  const { job } = block.placed;
  const lineCount = Math.floor((Math.round(frameOf(block).height) - space.xs) / LINE);
  const times = formatTimesOn(block.lane.day, job);
  const details = [
    ...(lineCount > 3 ? [times, job.service] : [`${times} · ${job.service}`]),
    job.address,
  ];
  const line = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: MOST_GROWTH,
  } as const;
  return (
    <>
      <View style={styles.firstLine}>
        {isSelected !== undefined && <SelectionBox isSelected={isSelected} />}
        <Text {...line} style={[styles.name, job.status === 'cancelled' && styles.struck]}>
          {customerOf(job)}
        </Text>
        {marksOf(job).map(({ label, icon, tone }) => (
          <Icon key={label} icon={icon} color={tones[tone].ink} size={14} />
        ))}
      </View>
      {details.slice(0, Math.max(0, lineCount - 1)).map((detail, at) => (
        <Text
          key={at}
          {...line}
          color={detail === job.address ? 'muted' : 'text'}
          style={styles.detail}
        >
          {detail}
        </Text>
      ))}
    </>
  );
}

export const JobBlock = memo(function JobBlock({
  isLifted,
  ...block
}: BlockProps & { isLifted: boolean }): ReactNode {
  const styles = useStyles();
  const { job } = block.placed;
  const { day, assignee } = block.lane;
  const { isSelected, pressProps } = useJobPress(job, day, assignee);
  return (
    <View style={[styles.frame, frameOf(block), isLifted && styles.lifted]}>
      <Touchable
        {...pressProps}
        {...{ dataSet: { job: job.id } }}
        style={[
          styles.block,
          { backgroundColor: assignee.ground, borderColor: assignee.edge },
          job.status === 'cancelled' && styles.cancelled,
          isSelected && styles.selected,
        ]}
      >
        <Words {...block} isSelected={isSelected} />
      </Touchable>
    </View>
  );
});

/** Where a dragged job would land. */
export function Ghost({ drag }: { drag: Drag }): ReactNode {
  const styles = useStyles();
  const { day, ruler, assignee } = drag.to;
  const job = droppedJob(drag);
  const placed = { job, ...spanOn(day, job, ruler.shortest), track: 0, tracks: 1 };
  const block = { lane: drag.to, placed };
  return (
    <View aria-hidden {...{ dataSet: { ghost: true } }} style={[styles.frame, frameOf(block)]}>
      <View
        style={[
          styles.block,
          styles.ghost,
          { backgroundColor: assignee.ground, borderColor: assignee.edge },
        ]}
      >
        <Words {...block} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    position: 'absolute',
    minHeight: LINE + space.xs,
    paddingLeft: space.xxs,
    paddingVertical: 1,
  },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    paddingTop: 1,
    borderLeftWidth: 3,
    borderRadius: radius.badge,
  },
  cancelled: {
    borderWidth: 1,
    borderLeftWidth: 1,
    borderStyle: 'dashed',
    backgroundColor: colors.background,
  },
  selected: { boxShadow: `0 0 0 2px ${colors.text}` },
  lifted: { opacity: 0.4 },
  ghost: { boxShadow: floatingShadow },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  name: { flex: 1, fontWeight: '600' },
  struck: { textDecorationLine: 'line-through', color: colors.muted },
  detail: { flexShrink: 0, fontWeight: '400' },
}));
