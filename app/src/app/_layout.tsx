import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { SyncProvider, useSession } from '@/sync';
import { ScreenStack, UiProvider, useHeadingFont } from '@/ui';

void SplashScreen.preventAutoHideAsync();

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

export default function RootLayout(): ReactNode {
  return (
    <SyncProvider>
      <UiProvider>
        <Routes />
      </UiProvider>
    </SyncProvider>
  );
}
