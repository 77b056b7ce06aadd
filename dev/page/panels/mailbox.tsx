import { formatRecent, type Page, type TimeView } from '@sbm/contract';
import { Mail as MailIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLive } from '../data.ts';
import { CopyButton } from '../parts/copy-button.tsx';
import { LinkedText } from '../parts/linked-text.tsx';
import { Panel } from '../parts/panel.tsx';

interface Mail {
  to: string;
  subject: string;
  text: string;
  at: string;
}

function Letter({
  mail,
  isNewest,
  time,
}: {
  mail: Mail;
  isNewest: boolean;
  time: TimeView;
}): ReactNode {
  const code = /^[A-Z\d]{6,}$/m.exec(mail.text)?.[0];
  return (
    <li>
      <details>
        <summary>
          <span className="line">
            <strong className="grow">{mail.subject}</strong>
            <time dateTime={mail.at}>{formatRecent(mail.at, time)}</time>
          </span>
          <span className="line hint">
            <span className="grow">To {mail.to}</span>
            <span className="disclosure" />
          </span>
        </summary>
        <p className="letter-text">
          <LinkedText>{mail.text.trim()}</LinkedText>
        </p>
      </details>
      {code && (
        <div className="code-line">
          <span className="code">{code}</span>
          <CopyButton text={code} isMain={isNewest} />
        </div>
      )}
    </li>
  );
}

export function Mailbox({ time }: { time: TimeView }): ReactNode {
  const letters = useLive<Page<Mail>>('/mail?last=50').data?.items.toReversed() ?? [];
  return (
    <Panel icon={MailIcon} title="Mailbox">
      {letters.length === 0 ? (
        <p className="empty">No mail yet. Sign-in codes and invites to any address arrive here.</p>
      ) : (
        <ul className="rows">
          {letters.map((mail, index) => (
            <Letter
              key={mail.at + mail.to + mail.text}
              mail={mail}
              isNewest={index === 0}
              time={time}
            />
          ))}
        </ul>
      )}
    </Panel>
  );
}
