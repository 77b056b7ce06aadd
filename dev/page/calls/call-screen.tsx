import { formatTimer, SECOND } from '@sbm/contract';
import { Grid3x3, Hourglass, Phone, PhoneOff, Voicemail, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { MOVES, type LegState, type Move } from '../../src/stand-ins/calls/live-call.ts';
import { usePost } from '../data.ts';
import { Problem } from '../parts/panel.tsx';
import type { CallOnPhone } from './use-calls.ts';

const STATES: Record<LegState, string> = {
  ringing: 'Incoming call',
  prompted: 'Waiting for a key',
  dialling: 'Ringing…',
  talking: 'Connected',
  recording: 'Humming a voicemail',
  ended: 'Call ended',
};

const KEYS: Record<Move, { label: string; icon: LucideIcon }> = {
  'pick-up': { label: 'Pick up', icon: Phone },
  'own-voicemail': { label: 'Own voicemail', icon: Voicemail },
  'press-key': { label: 'Press 1', icon: Grid3x3 },
  'leave-message': { label: 'Leave voicemail', icon: Voicemail },
  'hang-up': { label: 'Hang up', icon: PhoneOff },
  wait: { label: 'Let it ring out', icon: Hourglass },
};

interface Props extends CallOnPhone {
  /** Whose phone it is. */
  label: string;
  /** Who the phone says is on the line. */
  title: string;
  now: number;
}

export function CallScreen({ call, leg, label, title, now }: Props): ReactNode {
  const { send, isBusy, problem } = usePost('/live-calls/moves');
  const { phone, state, since, heard } = leg;
  const isMachineOnLine = call.legs.some((other) => other.isMachine && other.state === 'talking');
  const isHearing = state === 'prompted' || state === 'recording' || isMachineOnLine;
  return (
    <div className={`call ${state}`} role="group" aria-label={label}>
      <p className="call-title">{title}</p>
      <p className="hint">
        <span aria-live="polite">{leg.isMachine ? 'Voicemail picked up' : STATES[state]}</span>
        {since && ` · ${formatTimer(Math.max(now - Date.parse(since), 0) / SECOND)}`}
      </p>
      {isHearing && heard.length > 0 && <q>{heard.at(-1)}</q>}
      <Problem>{problem}</Problem>
      <div className="call-keys">
        {MOVES[state].map((move, place) => {
          const { label: name, icon: Icon } = KEYS[move];
          // Keyed by place, so that the focus stays for the next move.
          return (
            <button
              key={place}
              className={`call-key ${move}`}
              aria-disabled={isBusy}
              onClick={() => void (isBusy || send({ id: call.id, phone, move }))}
            >
              <span>
                <Icon size={24} />
              </span>
              {move === 'hang-up' && state === 'ringing' ? 'Decline' : name}
            </button>
          );
        })}
      </div>
    </div>
  );
}
