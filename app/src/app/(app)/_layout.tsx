import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

export default function SignedInLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} />;
}
