import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../button';
import { Icon } from '../icon';
import { Inline } from '../layout';
import { AboveKeyboard } from '../screen/keyboard';
import { Text } from '../text';
import { floatingShadow, makeStyles, radius, space } from '../theme';
import type { ToastOptions } from './overlays';

/** Clears the tabs with their floating button, and the composer with its action bar. */
const LIFT = 164;

export function Toast({
  message,
  action,
  failure,
  onDismiss,
}: ToastOptions & { message: string; onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard style={styles.layer}>
      <Inline role="alert" gap="sm" style={[styles.toast, { marginBottom: bottom + LIFT }]}>
        {failure && <Icon icon={CircleAlert} color="onGraphite" />}
        <Text variant="small" color="onGraphite" style={styles.message}>
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button
              compact
              variant="onGraphite"
              label={action.label}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          </View>
        )}
      </Inline>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.graphite,
    boxShadow: floatingShadow,
  },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: {
    marginLeft: space.sm,
    marginRight: -space.lg,
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
}));
