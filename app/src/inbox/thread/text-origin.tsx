import {
  AWAY_TOPIC,
  CAMPAIGN_TOPIC,
  JOB_TOPIC,
  jobPath,
  MISSED_CALL_TOPIC,
  PAYMENT_TOPIC,
  paymentPath,
  REMINDER_TOPIC,
  REQUEST_TOPIC,
  REVIEW_TOPIC,
  type Message,
} from '@sbm/contract';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Star from 'lucide-react-native/icons/star';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Inline, radius, sizes, space, Text, Touchable, type Glyph } from '@/ui';

interface Origin {
  label: string;
  icon: Glyph;
  /** The screen of what the text is about. */
  pathOf?: (subjectId: string) => string;
}

/** By `message.topic`. A feature that sends texts adds its own. */
const origins: Record<string, Origin> = {
  [CAMPAIGN_TOPIC]: {
    label: 'Campaign',
    icon: Megaphone,
    pathOf: (id) => `/contacts/campaigns/${id}`,
  },
  [MISSED_CALL_TOPIC]: { label: 'Missed-call text', icon: Zap },
  [AWAY_TOPIC]: { label: 'Away reply', icon: Zap },
  [JOB_TOPIC]: { label: 'Job update', icon: CalendarDays, pathOf: jobPath },
  [REMINDER_TOPIC]: { label: 'Reminder', icon: Bell, pathOf: jobPath },
  [REQUEST_TOPIC]: { label: 'Payment reminder', icon: Bell },
  [PAYMENT_TOPIC]: { label: 'Payment', icon: DollarSign, pathOf: paymentPath },
  [REVIEW_TOPIC]: { label: 'Review invite', icon: Star },
};

const ANY_OTHER: Origin = { label: 'Automatic text', icon: Zap };

/** The screen of what a text or a line in the thread is about. */
export function subjectPath({ topic, subjectId }: Message): string | undefined {
  return subjectId ? origins[topic ?? '']?.pathOf?.(subjectId) : undefined;
}

/** True of a text that nobody wrote to this one person. */
export function isAutomatic({ purpose }: Message): boolean {
  return !!purpose && purpose !== 'personal';
}

/** Says what sent an automatic text, and leads there. */
export function TextOrigin({ message }: { message: Message }): ReactNode {
  const { label, icon } = origins[message.topic ?? ''] ?? ANY_OTHER;
  const path = subjectPath(message);
  const words = (
    <Inline gap="xs">
      <Icon icon={icon} size={14} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {!!path && <Icon icon={ChevronRight} size={14} />}
    </Inline>
  );
  if (!path) return words;
  return (
    <Touchable role="link" onPress={() => router.navigate(path)} style={styles.target}>
      {words}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A thumb's height, in the room of a caption.
  target: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    marginVertical: -space.md,
    paddingLeft: space.sm,
    borderRadius: radius.control,
  },
});
