import { formatPhone, nameOrNumber, normalizePhone } from '@sbm/contract';
import { useId, useState, type ReactNode } from 'react';
import type { ListedCustomer } from '../../src/page-server/answers.ts';
import { Problem } from '../parts/panel.tsx';

/** A number kept for fiction, in the business's area, from which a text would be a new lead. */
export function unknownNumber(businessNumber: string, customers: ListedCustomer[]): string {
  const known = new Set([businessNumber, ...customers.map(({ phone }) => phone)]);
  const area = businessNumber.slice(0, 5);
  const numbers = Array.from({ length: 100 }, (_, index) => `${area}5550${100 + index}`);
  return numbers.find((number) => !known.has(number)) ?? '';
}

interface Props {
  typed: string;
  businessNumber: string;
  customers: ListedCustomer[];
  onChange: (typed: string) => void;
}

export function NumberPicker({ typed, businessNumber, customers, onChange }: Props): ReactNode {
  const problemId = useId();
  const [isTyping, setIsTyping] = useState(false);
  const phone = normalizePhone(typed);
  const isWrong = !phone && !isTyping;

  function finishTyping(): void {
    setIsTyping(false);
    if (phone) onChange(formatPhone(phone));
  }

  return (
    <>
      <div className="fields">
        <label>
          Text as
          <select
            value={customers.find((customer) => customer.phone === phone)?.phone ?? ''}
            onChange={({ target }) =>
              onChange(formatPhone(target.value || unknownNumber(businessNumber, customers)))
            }
          >
            <option value="">Someone new</option>
            {customers.map((customer) => (
              <option key={customer.phone} value={customer.phone}>
                {nameOrNumber(customer.name, customer.phone)}
              </option>
            ))}
          </select>
        </label>
        <label>
          Their number
          <input
            type="tel"
            autoComplete="off"
            value={typed}
            aria-invalid={isWrong}
            aria-describedby={isWrong ? problemId : undefined}
            onChange={({ target }) => onChange(target.value)}
            onFocus={() => setIsTyping(true)}
            onBlur={finishTyping}
          />
        </label>
      </div>
      {isWrong && <Problem id={problemId}>Enter a full number, like (512) 555-0100.</Problem>}
    </>
  );
}
