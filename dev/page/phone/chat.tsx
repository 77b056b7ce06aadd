import { formatDay, formatTime, type Page, type TimeView } from '@sbm/contract';
import { Fragment, useEffect, useRef, type ReactNode } from 'react';
import type { ChatText } from '../../src/page-server/answers.ts';
import { useLive } from '../data.ts';
import { LinkedText } from '../parts/linked-text.tsx';
import { TextFiles } from './files.tsx';

interface Props {
  businessId: string;
  phone: string | null;
  time: TimeView;
}

export function Chat({ businessId, phone, time }: Props): ReactNode {
  const query = phone && new URLSearchParams({ businessId, phone }).toString();
  const texts = useLive<Page<ChatText>>(query ? `/chat?${query}` : undefined).data?.items;
  const days = texts?.map(({ at }) => formatDay(at, time)) ?? [];

  // The box is laid out from the bottom, so position 0 is the newest text.
  const box = useRef<HTMLDivElement>(null);
  const newestId = texts?.at(-1)?.id;
  useEffect(() => void box.current?.scrollTo({ top: 0 }), [newestId]);

  return (
    <div ref={box} className="chat" role="log" aria-label="Texts" tabIndex={0}>
      {!phone && <p className="chat-hint">Pick a customer or type a number above.</p>}
      {texts?.length === 0 && (
        <p className="chat-hint">
          Send a text and watch it land in the app’s Inbox. Replies arrive here.
        </p>
      )}
      <div className="texts">
        {texts?.map(({ id, body, at, isMine, files }, index) => (
          <Fragment key={id}>
            {days[index] !== days[index - 1] && <p className="day">{days[index]}</p>}
            <div className={isMine ? 'text mine' : 'text'}>
              <span className="spoken">{isMine ? 'You:' : 'The business:'}</span>
              <TextFiles files={files} />
              {(!!body || files.length === 0) && (
                <p className="bubble" dir="auto">
                  {body ? <LinkedText>{body}</LinkedText> : <i>Empty text</i>}
                </p>
              )}
              <time dateTime={at}>{formatTime(at, time.timeZone)}</time>
            </div>
          </Fragment>
        ))}
      </div>
    </div>
  );
}
