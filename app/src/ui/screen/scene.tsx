import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

export const stackOptions: NativeStackNavigationOptions = { headerShown: false };

/** What a navigator puts around each of its screens. */
export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
