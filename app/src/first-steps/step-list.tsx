import { formatPhone } from '@sbm/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useBusiness, useSync } from '@/sync';
import {
  Button,
  Column,
  Icon,
  ProgressBar,
  Row,
  ScrollScreen,
  Section,
  Text,
  useAttempt,
  useCopy,
  useToast,
} from '@/ui';
import { progressOf, useFirstSteps, type Step } from './use-first-steps';

const tick = (
  <View role="img" aria-label="Done:">
    <Icon icon={CircleCheck} color="success" />
  </View>
);

export function StepList({ steps, onLeave }: { steps: Step[]; onLeave?: () => void }): ReactNode {
  const number = useBusiness().phoneNumber ?? '';
  const { call } = useSync();
  const attempt = useAttempt();
  const copy = useCopy();
  const toast = useToast();
  const progress = progressOf(steps);

  function begin({ path }: Step): unknown {
    onLeave?.();
    if (path) return router.navigate(path, { withAnchor: true });
    if (Platform.OS === 'web') return copy('Number', formatPhone(number));
    return attempt(openURL(`sms:${number}`));
  }

  const show = (showsFirstSteps: boolean): Promise<boolean> =>
    attempt(call('updateSettings', { showsFirstSteps }));

  async function skip(): Promise<void> {
    if (!(await show(false))) return;
    toast('First steps skipped', { action: { label: 'Undo', onPress: () => show(true) } });
  }

  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="label" color="muted">
          {progress.label}
        </Text>
        <ProgressBar {...progress} />
      </Column>
      <Section>
        {steps.map((step) =>
          step.isDone ? (
            <Row key={step.title} leading={tick} title={step.title} />
          ) : (
            <Row
              key={step.title}
              chevron
              icon={Circle}
              title={step.title}
              subtitle={step.gain}
              onPress={() => begin(step)}
            />
          ),
        )}
      </Section>
      <Button compact variant="quiet" label="Skip the rest" onPress={skip} />
    </Column>
  );
}

/** What stands beside a new owner's Inbox at a desk. */
export function FirstStepsScreen(): ReactNode {
  return (
    <ScrollScreen sunken title="First steps">
      <StepList steps={useFirstSteps()} />
    </ScrollScreen>
  );
}
