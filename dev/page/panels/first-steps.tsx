import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import type { ListedBusiness } from '../../src/page-server/answers.ts';

const STEPS = [
  ['Sign in', 'Give the app any e-mail address. Its code arrives in the mailbox on this page.'],
  ['Create your business', 'Name it and choose its trade. Sample data will match that trade.'],
  ['Claim a number', 'Search an area code, such as 512. The numbers are pretend, and free.'],
];

interface Props {
  appUrl: string | null;
  /** One that has no number yet. */
  business?: ListedBusiness;
}

export function FirstSteps({ appUrl, business }: Props): ReactNode {
  const current = business ? 2 : 0;
  return (
    <section className="panel first-steps" aria-label="First steps">
      <h2>{business ? `${business.name} needs a number` : 'Three steps to your first text'}</h2>
      <ol>
        {STEPS.map(([title, how], index) => (
          <li key={title} aria-current={index === current ? 'step' : undefined}>
            <span className={index < current ? 'step-mark done' : 'step-mark'}>
              {index < current ? <Check size={20} role="img" aria-label="Done" /> : index + 1}
            </span>
            <div>
              <h3>{title}</h3>
              <p className="hint">{how}</p>
            </div>
          </li>
        ))}
      </ol>
      {appUrl && (
        <a className="button main" href={appUrl} target="_blank" rel="noreferrer">
          {business ? 'Claim a number in the app' : 'Sign in to the app'}
        </a>
      )}
      <p className="hint">A customer’s phone then appears here, ready to text your business.</p>
    </section>
  );
}
