import { formatPhone, normalizePhone, type TimeView } from '@sbm/contract';
import { Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import type { BusinessDetails, ListedBusiness } from '../../src/page-server/answers.ts';
import { CustomerCall } from '../calls/customer-call.tsx';
import { useRemembered } from '../data.ts';
import { Panel } from '../parts/panel.tsx';
import { Chat } from './chat.tsx';
import { Composer } from './composer.tsx';
import { NumberPicker, unknownNumber } from './number-picker.tsx';

interface Props {
  business: ListedBusiness;
  /** The business's. */
  number: string;
  details?: BusinessDetails;
  time: TimeView;
}

export function CustomerPhone({ business, number, details, time }: Props): ReactNode {
  const [typed, setTyped] = useRemembered(
    `phone ${business.id}`,
    formatPhone(unknownNumber(number, [])),
  );
  const phone = normalizePhone(typed);
  return (
    <Panel icon={Smartphone} title="Customer’s phone">
      <NumberPicker
        typed={typed}
        onChange={setTyped}
        businessNumber={number}
        customers={details?.customers ?? []}
      />
      <div className="handset">
        <p className="handset-title">
          <strong>{business.name}</strong>
          <span className="hint">{formatPhone(number)}</span>
        </p>
        <CustomerCall from={phone} to={number} businessName={business.name} now={time.now} />
        <Chat key={phone} businessId={business.id} phone={phone} time={time} />
        <Composer from={phone} to={number} openers={details?.openers ?? []} />
      </div>
    </Panel>
  );
}
