import { randomUUID } from 'node:crypto';
import type { Page } from '@sbm/contract';
import type { Leg, LiveCall, Move } from '../../dev/src/stand-ins/calls/live-call.ts';
import type { Team, Teammate } from './team.ts';

/** A call at the carrier stand-in, played a move at a time. */
export class PlayedCall {
  constructor(
    private readonly team: Team,
    private call: LiveCall,
  ) {}

  get ringing(): string[] {
    return this.call.legs.flatMap(({ phone, state }) => (state === 'ringing' ? phone : [])).sort();
  }

  on(phone: string): Leg | undefined {
    return this.call.legs.findLast((leg) => leg.phone === phone);
  }

  async make(phone: string, move: Move, seconds?: number): Promise<void> {
    const { id } = this.call;
    this.call = await this.team.owner.dev('/live-calls/moves', { id, phone, move, seconds });
  }

  async take(phone: string): Promise<void> {
    await this.make(phone, 'pick-up');
    await this.make(phone, 'press-key');
  }
}

export async function dial(team: Team, from: string, isWithheld = false): Promise<PlayedCall> {
  const to = team.business.phoneNumber;
  return new PlayedCall(team, await team.owner.dev('/live-calls', { from, to, isWithheld }));
}

/** Oldest first. */
export async function carrierCalls(team: Team): Promise<PlayedCall[]> {
  const number = encodeURIComponent(team.business.phoneNumber ?? '');
  const { items } = await team.owner.dev<Page<LiveCall>>(`/live-calls?number=${number}`);
  return items.map((call) => new PlayedCall(team, call));
}

/** From ring to end, and unanswered unless told otherwise. */
export function wholeCall(
  { owner, business }: Team,
  from: string,
  details = {},
): Promise<LiveCall> {
  return owner.dev('/calls', { id: randomUUID(), from, to: business.phoneNumber, ...details });
}

/** Gives the team numbers without the texted code, and answers with this member's. */
export async function takeCalls(teammate: Teammate, ringMe = true): Promise<string> {
  await teammate.dev('/member-phones', { businessId: teammate.member.businessId });
  await teammate.call('updateMe', { ringMe });
  return (await teammate.call('getMyPhone')).phone ?? '';
}
