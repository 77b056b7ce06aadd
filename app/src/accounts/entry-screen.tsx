import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, KeyboardScrollView, makeStyles, space, Text, useIsDesk, usePageTitle } from '@/ui';
import { BrandBand, BrandPanel } from './brand-panel';

interface EntryScreenProps {
  title: string;
  /** Above the title: how far along the person is. */
  step?: string;
  message?: string;
  /** Gives the brand more of a phone's screen, where the form leaves room. */
  tall?: boolean;
  children: ReactNode;
}

/** The frame of every screen before the Inbox. */
export function EntryScreen({ title, step, message, tall, children }: EntryScreenProps): ReactNode {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const { bottom } = useSafeAreaInsets();
  usePageTitle(title);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <StatusBar style="light" />
      {isDesk && <BrandPanel />}
      <Column grow style={styles.page}>
        <KeyboardScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[{ paddingBottom: bottom }, isDesk && styles.centered]}
        >
          {!isDesk && <BrandBand tall={tall} />}
          <Column role="main" gap="lg" style={styles.form}>
            <Column gap="xs">
              {!!step && (
                <Text variant="label" color="muted">
                  {step}
                </Text>
              )}
              <Text role="heading" variant={isDesk ? 'display' : 'title'}>
                {title}
              </Text>
              {!!message && <Text color="muted">{message}</Text>}
            </Column>
            {children}
          </Column>
        </KeyboardScrollView>
      </Column>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.rail },
  page: { backgroundColor: colors.background },
  centered: { flexGrow: 1, justifyContent: 'center' },
  form: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
}));
