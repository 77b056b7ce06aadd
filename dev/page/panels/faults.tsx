import { RadioTower } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useLive, usePost } from '../data.ts';
import { Panel, Problem } from '../parts/panel.tsx';

type Choices = Record<string, [label: string, effect: string]>;

const CARRIER: Choices = {
  ok: ['Working', 'Texts are sent, and delivered a moment later.'],
  down: ['Down', 'Texts are retried three times, then fail.'],
  slow: ['Slow', 'Texts hang until they time out or you switch back.'],
  'loses-answer': ['Loses its answer', 'Texts go out unconfirmed, and must not go twice.'],
  rejects: ['Rejects', 'Texts fail at once, as they would to a landline.'],
  unregistered: ['Number not registered', 'Texts are blocked, and the owner is told what to do.'],
};

function FaultSwitch({ gateway, choices }: { gateway: string; choices: Choices }): ReactNode {
  const { data: faults } = useLive<Record<string, string>>('/faults');
  const { send, isBusy, problem } = usePost('/faults');
  const [wanted, setWanted] = useState<string>();
  const shown = isBusy ? wanted : faults?.[gateway];

  function choose(fault: string): void {
    setWanted(fault);
    void send({ [gateway]: fault });
  }

  return (
    <div role="radiogroup" aria-label={`State of the ${gateway}`}>
      {Object.entries(choices).map(([fault, [label, effect]]) => (
        <label key={fault} className={fault === 'ok' ? 'choice' : 'choice fault'}>
          <input
            type="radio"
            name={gateway}
            checked={shown === fault}
            onChange={() => choose(fault)}
          />
          <span>
            <strong>{label}</strong>
            <span className="hint">{effect}</span>
          </span>
        </label>
      ))}
      <Problem>{problem}</Problem>
    </div>
  );
}

export function CarrierFaults(): ReactNode {
  return (
    <Panel icon={RadioTower} title="Carrier">
      <FaultSwitch gateway="carrier" choices={CARRIER} />
    </Panel>
  );
}
