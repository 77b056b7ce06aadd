import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Column, Icon, makeStyles, Sheet, space, Text, Touchable } from '@/ui';
import { StepList } from './step-list';
import { progressOf, useFirstSteps } from './use-first-steps';

/** Names the next step, and opens them all. */
export function FirstStepsBar(): ReactNode {
  const styles = useStyles();
  const steps = useFirstSteps();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const next = steps.find(({ isDone }) => !isDone)?.title;

  if (!next) return null;
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.bar}>
        <Column grow>
          <Text variant="label" color="accent">
            First steps · {progressOf(steps).label}
          </Text>
          <Text variant="small">Next: {next}</Text>
        </Column>
        <Icon icon={ChevronRight} color="accent" />
      </Touchable>
      <Sheet title="First steps" open={open} onClose={close}>
        <StepList steps={steps} onLeave={close} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.accentSoft,
  },
}));
