import { formatPhone, type Page } from '@sbm/contract';
import { PhoneCall } from 'lucide-react';
import type { ReactNode } from 'react';
import type { MemberPhone } from '../../src/page-server/answers.ts';
import { useLive } from '../data.ts';
import { CopyButton } from '../parts/copy-button.tsx';
import { FillButton } from '../parts/fill-button.tsx';
import { Panel } from '../parts/panel.tsx';
import { CallScreen } from './call-screen.tsx';
import { useCalls } from './use-calls.ts';

interface Props {
  businessId: string;
  /** The business's. */
  number: string;
  now: number;
}

function CodeText({ text }: { text: string }): ReactNode {
  const code = /^\d+/.exec(text)?.[0];
  if (!code) return null;
  return (
    <div className="code-line">
      <p>
        <span className="hint">Texted code </span>
        <span className="code">{code}</span>
      </p>
      <CopyButton text={code} isMain />
    </div>
  );
}

/** Shows a member's phone while something happens on it: a call, or a code to prove it. */
export function MemberPhones({ businessId, number, now }: Props): ReactNode {
  const members = useLive<Page<MemberPhone>>(`/member-phones?businessId=${businessId}`).data?.items;
  const callOn = useCalls(number);
  if (!members) return null;
  const busy = members.filter(({ phone, codeText }) => codeText ?? callOn(phone));
  const ringing = members.filter(({ phone, ringMe }) => phone && ringMe).map(({ name }) => name);

  return (
    <Panel icon={PhoneCall} title="Members’ phones">
      {busy.map(({ id, name, phone, codeText }) => {
        const current = callOn(phone);
        return (
          <div key={id} className="member-phone">
            <h3>{name}</h3>
            {codeText && <CodeText text={codeText} />}
            {current && (
              <CallScreen
                {...current}
                label={`${name}’s call`}
                title={formatPhone(number)}
                now={now}
              />
            )}
          </div>
        );
      })}
      {busy.length === 0 && (
        <p className="hint">
          {ringing.length > 0
            ? `Call from the customer’s phone to ring ${new Intl.ListFormat('en').format(ringing)}.`
            : 'Nobody has a number with Ring me on, so a call goes to voicemail.'}
        </p>
      )}
      {members.some(({ phone }) => !phone) && (
        <FillButton
          path="/member-phones"
          businessId={businessId}
          label="Give each member a number"
          doneLabel="Every member has a number"
        />
      )}
    </Panel>
  );
}
