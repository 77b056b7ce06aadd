import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { Button } from './button';
import { Icon, type Glyph } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { space, useColors } from './theme';

/** The words to show for whatever was thrown. */
export function messageOf(error: unknown): string {
  if (typeof error === 'string') return error;
  const message = (error as { message?: unknown } | null | undefined)?.message;
  return typeof message === 'string' && message ? message : 'Something went wrong. Try again.';
}

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: Glyph;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
      <Column align="center" gap="sm" style={styles.words}>
        {icon && <Icon icon={icon} color="outline" size={32} />}
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </ScrollView>
  );
}

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  return (
    <Column style={styles.centered}>
      <ActivityIndicator aria-label={label} color={useColors().muted} />
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  error,
  title = 'This didn’t load',
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={CircleAlert} title={title} message={messageOf(error)}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  words: { width: '100%', maxWidth: 340 },
});
