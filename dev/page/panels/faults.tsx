import { Unplug } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useLive, usePost } from '../data.ts';
import { Panel, Problem } from '../parts/panel.tsx';

interface Gateway {
  name: string;
  label: string;
  faults: Record<string, [label: string, effect: string]>;
}

const GATEWAYS: Gateway[] = [
  {
    name: 'carrier',
    label: 'Carrier',
    faults: {
      down: ['Down', 'Texts are retried three times, then fail.'],
      slow: ['Slow', 'Texts hang until they time out or you switch back.'],
      'loses-answer': ['Loses its answer', 'Texts go out unconfirmed, and must not go twice.'],
      rejects: ['Rejects', 'Texts fail at once, as they would to a landline.'],
      unregistered: [
        'Number not registered',
        'Texts are blocked, and the owner is told what to do.',
      ],
    },
  },
  {
    name: 'payments',
    label: 'Payment provider',
    faults: { down: ['Down', 'Payments cannot be requested or refunded.'] },
  },
];

export function Faults(): ReactNode {
  const { data: stored } = useLive<Record<string, string>>('/faults');
  const { send, isBusy, problem } = usePost('/faults');
  const [wanted, setWanted] = useState<Record<string, string>>();
  const shown = { ...stored, ...(isBusy && wanted) };

  function choose(change: Record<string, string>): void {
    setWanted(change);
    void send(change);
  }

  const effectOn = ({ name, faults }: Gateway): string | undefined =>
    faults[shown[name] ?? '']?.[1];
  const effects = GATEWAYS.flatMap((gateway) => effectOn(gateway) ?? []).join(' ');
  return (
    <Panel icon={Unplug} title="Faults">
      <div className="fields">
        {GATEWAYS.map((gateway) => (
          <label key={gateway.name}>
            {gateway.label}
            <select
              className={effectOn(gateway) && 'fault'}
              value={shown[gateway.name] ?? 'ok'}
              onChange={({ target }) => choose({ [gateway.name]: target.value })}
            >
              <option value="ok">Working</option>
              {Object.entries(gateway.faults).map(([fault, [label]]) => (
                <option key={fault} value={fault}>
                  {label}
                </option>
              ))}
            </select>
          </label>
        ))}
      </div>
      <p className="hint" role="status">
        {effects || 'Break one to see how the app copes.'}
      </p>
      <Problem>{problem}</Problem>
    </Panel>
  );
}
