import { weakMapMemoize } from '@reduxjs/toolkit';
import { formatDay, MINUTE, type Message, type TimeView } from '@sbm/contract';

export type ThreadRow =
  | { type: 'day'; id: string; day: string }
  | { type: Message['direction']; id: string; message: Message; endsGroup: boolean };

const GROUP_GAP = 5 * MINUTE;

/** A group shares one line of sender, time and status, so a text still on its way joins none. */
function sharesGroup(message: Message, next: Message | undefined): boolean {
  return (
    !!next &&
    ['received', 'delivered'].includes(message.status) &&
    next.status === message.status &&
    next.direction === message.direction &&
    next.channel === message.channel &&
    next.purpose === message.purpose &&
    next.sentByName === message.sentByName &&
    Date.parse(next.createdAt) - Date.parse(message.createdAt) < GROUP_GAP
  );
}

// A row keeps its identity until its message changes, so that a new text draws no other again.
const dayOf = weakMapMemoize((message: Message, timeView: TimeView) =>
  formatDay(message.createdAt, timeView),
);

const dayRow = weakMapMemoize(({ id }: Message, day: string): ThreadRow => ({
  type: 'day',
  id: `day ${id}`,
  day,
}));

const messageRow = weakMapMemoize((message: Message, endsGroup: boolean): ThreadRow => {
  const type = message.channel === 'call' ? 'system' : message.direction;
  return { type, id: message.id, message, endsGroup };
});

/** Oldest first. While older pages wait, the first day has no divider, since it may begin earlier. */
export function threadRows(
  newestFirst: readonly Message[],
  hasOlder: boolean,
  timeView: TimeView,
): ThreadRow[] {
  const messages = [...newestFirst].reverse();
  const days = messages.map((message) => dayOf(message, timeView));
  return messages.flatMap((message, index): ThreadRow[] => {
    const day = days[index] ?? '';
    const endsGroup = day !== days[index + 1] || !sharesGroup(message, messages[index + 1]);
    const row = messageRow(message, endsGroup);
    const startsDay = index === 0 ? !hasOlder : day !== days[index - 1];
    return startsDay ? [dayRow(message, day), row] : [row];
  });
}
