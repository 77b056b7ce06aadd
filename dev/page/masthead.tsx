import { formatPhone, PRODUCT_NAME } from '@sbm/contract';
import { ArrowUpRight } from 'lucide-react';
import type { ReactNode } from 'react';
import type { ListedBusiness, Overview } from '../src/page-server/answers.ts';

interface Props {
  overview?: Overview;
  business?: ListedBusiness;
  isDown: boolean;
  onChoose: (businessId: string) => void;
}

export function Masthead({ overview, business, isDown, onChoose }: Props): ReactNode {
  return (
    <header>
      <div className="masthead">
        <img src="/dev/icon.svg" alt="" width={44} height={44} />
        <div className="grow">
          <h1>Workbench</h1>
          <p className="tagline">
            The world outside {PRODUCT_NAME}. Nothing here leaves this computer.
          </p>
        </div>
        {overview && overview.businesses.length > 1 && (
          <select
            aria-label="Business"
            value={business?.id}
            onChange={(event) => onChoose(event.target.value)}
          >
            {overview.businesses.map(({ id, name, phoneNumber }) => (
              <option key={id} value={id}>
                {name} · {phoneNumber ? formatPhone(phoneNumber) : 'no number yet'}
              </option>
            ))}
          </select>
        )}
        {overview?.appUrl && (
          <a className="button main" href={overview.appUrl} target="_blank" rel="noreferrer">
            Open the app <ArrowUpRight size={20} />
          </a>
        )}
      </div>
      <div role="status">
        {isDown && (
          <p className="notice">
            The server is not answering. Start it with <code>npm run dev</code>, and this page
            carries on.
          </p>
        )}
        {!isDown && overview?.appUrl === null && (
          <p className="notice">
            The server is running without the app. For both, stop it and run{' '}
            <code>npm run dev</code>.
          </p>
        )}
      </div>
    </header>
  );
}
