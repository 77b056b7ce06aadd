import { formatRecent, type Page, type PushData, type TimeView } from '@sbm/contract';
import { Bell } from 'lucide-react';
import type { ReactNode } from 'react';
import type { ListedMember } from '../../src/page-server/answers.ts';
import { useLive } from '../data.ts';
import { FillButton } from '../parts/fill-button.tsx';
import { Panel } from '../parts/panel.tsx';

interface Push {
  title: string;
  body: string;
  data: PushData;
  at: string;
}

type SharedPush = Push & { key: string; names: string[] };

/** One row for all the members who got an alert in the same words, newest first. */
function groupPushes(pushes: Push[], members: ListedMember[]): SharedPush[] {
  const groups = new Map<string, SharedPush>();
  for (const { id, name } of members) {
    for (const push of pushes.filter(({ data }) => data.memberId === id)) {
      const key = push.data.alertId + push.title;
      const names = new Set(groups.get(key)?.names).add(name);
      groups.set(key, { ...push, key, names: [...names] });
    }
  }
  return [...groups.values()].sort((a, b) => b.at.localeCompare(a.at));
}

function listNames(names: string[]): string {
  const shown = names.length > 3 ? [...names.slice(0, 2), `${names.length - 2} others`] : names;
  return new Intl.ListFormat('en').format(shown);
}

interface Props {
  businessId?: string;
  members: ListedMember[];
  time: TimeView;
}

export function Pushes({ businessId, members, time }: Props): ReactNode {
  const pushes = groupPushes(useLive<Page<Push>>('/pushes?last=500').data?.items ?? [], members);
  const phones = members.filter(({ hasPhone }) => hasPhone).length;
  return (
    <Panel icon={Bell} title="Pushes sent">
      <FillButton
        path="/pretend-phones"
        businessId={businessId}
        isDone={phones > 0 && phones === members.length}
        label="Collect the team’s pushes"
        doneLabel="Collecting pushes"
      />
      {pushes.length === 0 ? (
        <p className="empty">
          {phones > 0
            ? 'No pushes yet. Text the business to see what its lock screens show.'
            : 'See here what the team’s lock screens would show.'}
        </p>
      ) : (
        <ul className="rows" tabIndex={0} aria-label="Pushes, newest first">
          {pushes.map(({ key, title, body, names, at }) => (
            <li key={key}>
              <p className="line">
                <strong className="grow">{title}</strong>
                <time dateTime={at}>{formatRecent(at, time)}</time>
              </p>
              <p>{body}</p>
              <p className="hint">To {listNames(names)}</p>
            </li>
          ))}
        </ul>
      )}
    </Panel>
  );
}
