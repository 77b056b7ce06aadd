import { SECOND } from '@sbm/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsInFront } from '@/device';
import {
  Column,
  floatingShadow,
  Icon,
  IconButton,
  Inline,
  makeStyles,
  radius,
  space,
  Text,
  Touchable,
} from '@/ui';
import type { ShownAlert } from './notifier-types';
import { openAlert } from './open-alert';

const SHOWN_FOR = { alone: 8 * SECOND, beforeOthers: 4 * SECOND };

interface AlertBannerProps {
  alert: ShownAlert;
  /** How many wait for its place. */
  waiting: number;
  onDismiss: (path: string) => void;
  onDismissAll: () => void;
}

export function AlertBanner({
  alert: { title, body, path },
  waiting,
  onDismiss,
  onDismissAll,
}: AlertBannerProps): ReactNode {
  const styles = useBannerStyles();
  const isInFront = useIsInFront();

  const shownFor = waiting > 0 ? SHOWN_FOR.beforeOthers : SHOWN_FOR.alone;

  useEffect(() => {
    if (isInFront) AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [isInFront, title, body]);

  // Its time runs only while someone can see it.
  useEffect(() => {
    if (!isInFront) return undefined;
    const timer = setTimeout(() => onDismiss(path), shownFor);
    return () => clearTimeout(timer);
  }, [isInFront, onDismiss, path, shownFor]);

  return (
    <Inline role="alert" style={styles.banner}>
      <Touchable onPress={() => openAlert(path)} style={styles.content}>
        <Icon icon={BellRing} color="brand" size={24} />
        <Column grow>
          <Text variant="strong" color="onGraphite" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" color="onGraphite" numberOfLines={2}>
            {body}
          </Text>
        </Column>
        {waiting > 0 && (
          <Text variant="small" color="onGraphite">
            {waiting} more
          </Text>
        )}
      </Touchable>
      <IconButton
        compact
        variant="onGraphite"
        label={waiting > 0 ? 'Dismiss all' : 'Dismiss'}
        icon={X}
        onPress={waiting > 0 ? onDismissAll : () => onDismiss(path)}
      />
    </Inline>
  );
}

export const useBannerStyles = makeStyles((colors) => ({
  banner: {
    paddingRight: space.xs,
    borderRadius: radius.bubble,
    backgroundColor: colors.graphite,
    boxShadow: floatingShadow,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.bubble,
  },
}));
