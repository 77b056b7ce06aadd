import {
  SplashScreen,
  Stack,
  usePathname,
  useSegments,
  type ErrorBoundaryProps,
} from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useAppUpdates, useCrashReport } from '@/device';
import { SyncProvider, useSession } from '@/sync';
import { AskedPath, CrashScreen, ScreenStack, UiProvider, useHeadingFont } from '@/ui';

void SplashScreen.preventAutoHideAsync();

function KeepAskedPath({ children }: { children: ReactNode }): ReactNode {
  const { stage } = useSession();
  const pathname = usePathname();
  const isInside = useSegments()[0] === '(app)';
  const [asked, setAsked] = useState(isInside ? pathname : null);
  if (asked && isInside && stage === 'ready') setAsked(null);
  return <AskedPath value={asked}>{children}</AskedPath>;
}

function Routes(): ReactNode {
  const { stage } = useSession();
  const started = useHeadingFont() && stage !== 'starting';

  useEffect(() => {
    if (started) SplashScreen.hide();
  }, [started]);

  if (!started) return null;
  // A screen whose guard closes gives way to `index`, which leads on to the stage's first screen.
  return (
    <ScreenStack>
      <Stack.Screen name="index" />
      <Stack.Protected guard={stage === 'signed-out'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'no-business'}>
        <Stack.Screen name="welcome/index" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'no-number'}>
        <Stack.Screen name="welcome/number" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
    </ScreenStack>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  useCrashReport(error);
  return <CrashScreen onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  useAppUpdates();
  return (
    <SyncProvider>
      <UiProvider>
        <KeepAskedPath>
          <Routes />
        </KeepAskedPath>
      </UiProvider>
    </SyncProvider>
  );
}
