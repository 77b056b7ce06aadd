import type { Page } from '@sbm/contract';
import type { Leg, LiveCall } from '../../src/stand-ins/calls/live-call.ts';
import { useLive } from '../data.ts';

export interface CallOnPhone {
  call: LiveCall;
  leg: Leg;
}

/** Finds the call with this business that a phone is on. */
export function useCalls(
  businessNumber: string,
): (phone: string | null) => CallOnPhone | undefined {
  const { data } = useLive<Page<LiveCall>>(
    `/live-calls?number=${encodeURIComponent(businessNumber)}`,
  );
  const legs = data?.items.flatMap((call) => call.legs.map((leg) => ({ call, leg })));
  return (phone) => legs?.find(({ leg }) => leg.phone === phone && leg.state !== 'ended');
}
