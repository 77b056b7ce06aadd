import { Redirect } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useSession } from '@/sync';
import { AskedPath } from '@/ui';

const firstScreens = {
  'signed-out': '/sign-in',
  'no-business': '/welcome',
  'no-number': '/welcome/number',
  ready: '/inbox',
};

export default function Start(): ReactNode {
  const { stage } = useSession();
  const asked = use(AskedPath);
  if (stage === 'starting') return null;
  return <Redirect href={stage === 'ready' && asked ? asked : firstScreens[stage]} />;
}
