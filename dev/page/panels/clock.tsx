import type { TimeView } from '@sbm/contract';
import { Clock } from 'lucide-react';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { usePost } from '../data.ts';
import { Panel, Problem } from '../parts/panel.tsx';

type Jump = (now: DateTime) => DateTime;

function next(hour: number): Jump {
  return (now) =>
    now
      .plus({ days: now.hour < hour ? 0 : 1 })
      .set({ hour })
      .startOf('hour');
}

const JUMPS: Record<string, Jump> = {
  '+10 min': (now) => now.plus({ minutes: 10 }),
  '+1 hour': (now) => now.plus({ hours: 1 }),
  '+1 day': (now) => now.plus({ days: 1 }),
  '+1 week': (now) => now.plus({ weeks: 1 }),
  'Next 9 AM': next(9),
  'Next 9 PM': next(21),
};

export function ClockPanel({ time }: { time: TimeView }): ReactNode {
  const { send, isBusy, problem } = usePost('/clock');
  const now = DateTime.fromMillis(time.now, { zone: time.timeZone, locale: 'en-US' });
  return (
    <Panel icon={Clock} title="Clock">
      <p className="clock">
        <span className="figure">{now.toFormat('h:mm a')}</span>
        <span className="hint">
          <strong>{now.toFormat('cccc, LLL d')}</strong>
          <br />
          {now.offsetNameLong}
        </span>
      </p>
      <div className="jumps" role="group" aria-label="Move the clock forward">
        {Object.entries(JUMPS).map(([label, jump]) => (
          <button
            key={label}
            className="button"
            aria-disabled={isBusy}
            onClick={() => void (isBusy || send({ now: jump(now).toJSDate() }))}
          >
            {label}
          </button>
        ))}
      </div>
      <Problem>{problem}</Problem>
      <p className="hint">Whatever falls due happens at once. There is no way back.</p>
    </Panel>
  );
}
