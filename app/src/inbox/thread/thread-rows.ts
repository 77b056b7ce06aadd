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

/** Oldest first. While older pages wait, the first day has no divider, since it may begin earlier. */
export function threadRows(
  newestFirst: readonly Message[],
  hasOlder: boolean,
  timeView: TimeView,
): ThreadRow[] {
  const messages = [...newestFirst].reverse();
  const days = messages.map(({ createdAt }) => formatDay(createdAt, timeView));
  return messages.flatMap((message, index): ThreadRow[] => {
    const day = days[index] ?? '';
    const endsGroup = day !== days[index + 1] || !sharesGroup(message, messages[index + 1]);
    const type = message.channel === 'call' ? 'system' : message.direction;
    const row = { type, id: message.id, message, endsGroup };
    const startsDay = index === 0 ? !hasOlder : day !== days[index - 1];
    return startsDay ? [{ type: 'day', id: `day ${message.id}`, day }, row] : [row];
  });
}
