import { formatDayAndTime, type Invite, type TimeView } from '@sbm/contract';

export function isWaiting({ expiresAt }: Invite, { now }: TimeView): boolean {
  return Date.parse(expiresAt) > now;
}

export function describeExpiry(invite: Invite, view: TimeView): string {
  return `${isWaiting(invite, view) ? 'Expires' : 'Expired'} ${formatDayAndTime(invite.expiresAt, view)}`;
}
