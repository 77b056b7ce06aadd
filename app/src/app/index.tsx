import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/sync';

const firstScreens = {
  'signed-out': '/sign-in',
  'no-business': '/welcome',
  'no-number': '/welcome/number',
  ready: '/inbox',
};

export default function Start(): ReactNode {
  const { stage } = useSession();
  return stage !== 'starting' && <Redirect href={firstScreens[stage]} />;
}
