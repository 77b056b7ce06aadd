import { EyeOff, Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePost } from '../data.ts';
import { Problem } from '../parts/panel.tsx';
import { CallScreen } from './call-screen.tsx';
import { useCalls } from './use-calls.ts';

interface Props {
  from: string | null;
  to: string;
  businessName: string;
  now: number;
}

/** The call that the customer is on, or else the keys that begin one. */
export function CustomerCall({ from, to, businessName, now }: Props): ReactNode {
  const current = useCalls(to)(from);
  const { send, isBusy, problem } = usePost('/live-calls');
  const canDial = !!from && !isBusy;
  const dial = (isWithheld: boolean): void => void (canDial && send({ from, to, isWithheld }));

  if (current)
    return <CallScreen {...current} label="The customer’s call" title={businessName} now={now} />;
  return (
    <div className="dial-keys buttons">
      <button className="button" aria-disabled={!canDial} onClick={() => dial(false)}>
        <Phone size={16} /> Call
      </button>
      <button className="button" aria-disabled={!canDial} onClick={() => dial(true)}>
        <EyeOff size={16} /> Call, number withheld
      </button>
      <Problem>{problem}</Problem>
    </div>
  );
}
