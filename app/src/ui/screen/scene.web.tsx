// In browsers a stack collapses a covered screen, so its list loses its place, and the tabs leave
// one within the keyboard's reach. Here a covered screen keeps its size and is only made invisible.
import { useIsFocused, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const stackOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.covered]}>{children}</View>;
}

export function sceneLayout({ children }: { children: ReactElement }): ReactElement {
  return <Scene>{children}</Scene>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { visibility: 'hidden' },
});
