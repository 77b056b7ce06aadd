import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { OverlayProvider } from './overlay/overlay-provider';
import { KeyboardProvider } from './screen/keyboard';
import { usePageColors } from './screen/page';
import { HEADING_FONT, IsDark, IsDesk, sizes, useColors, useIsDark } from './theme';

/** True once headings can be drawn, be it in the system's face because ours failed to load. */
export function useHeadingFont(): boolean {
  const [loaded, error] = useFonts({ [HEADING_FONT]: BarlowSemiCondensed_600SemiBold });
  // A browser draws them anew by itself when the face arrives.
  return loaded || error !== null || Platform.OS === 'web';
}

function Providers({ children }: { children: ReactNode }): ReactNode {
  const dark = useIsDark();
  const { accent, background, text, line } = useColors();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: accent,
        notification: accent,
        background,
        card: background,
        text,
        border: line,
      },
    }),
    [dark, accent, background, text, line],
  );
  usePageColors();
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </KeyboardProvider>
    </ThemeProvider>
  );
}

export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <IsDark value={useColorScheme() === 'dark'}>
      <IsDesk value={useWindowDimensions().width >= sizes.desk}>
        <Providers>{children}</Providers>
      </IsDesk>
    </IsDark>
  );
}
