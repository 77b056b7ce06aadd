import { SECOND } from '@sbm/contract';
import type { CallReport, CallStep, Clock, ReceiveCallReport } from '@sbm/server';
import { MOVES, ringingLeg, type Leg, type LiveCall, type Move } from './live-call.ts';
import { recordingOf } from './recording.ts';

const PERSONAL_GREETING = 'Hi, this is my personal voicemail. You know what to do.';
const SHORTEST_MESSAGE = 3;
const STATE_AT = { 'ask-for-key': 'prompted', dial: 'dialling', record: 'recording' } as const;

/** Runs the server's steps on one call as a carrier does, and changes the call in place. */
export class Switchboard {
  private readonly first: Leg;

  constructor(
    private readonly call: LiveCall,
    private readonly clock: Clock,
    private readonly receiveCall: ReceiveCallReport,
  ) {
    [this.first] = call.legs;
  }

  async announce(): Promise<void> {
    const { id, callerId: from = '', businessNumber: to } = this.call;
    await this.run(this.first, await this.report({ event: 'incoming', id, from, to }));
  }

  /** False if that phone cannot do it now. `seconds` replaces the length that the clock gives. */
  async make(phone: string, move: Move, seconds?: number): Promise<boolean> {
    const leg = this.call.legs.findLast(
      (one) => one.phone === phone && MOVES[one.state].some((allowed) => allowed === move),
    );
    if (!leg) return false;
    const lasted = leg.since ? this.clock.now().getTime() - Date.parse(leg.since) : 0;
    const length = seconds ?? Math.ceil(lasted / SECOND);
    const moves: Record<Move, () => Promise<void>> = {
      'pick-up': () => this.pickUp(leg),
      'own-voicemail': () => this.answerByMachine(leg),
      'press-key': () => this.pressKey(leg),
      'leave-message': () => this.leaveMessage(leg, length),
      'hang-up': () => this.end(leg, length),
      wait: () => this.timeOut(),
    };
    await moves[move]();
    return true;
  }

  /** Phones stop ringing, and a key that was asked for is given up on. */
  async timeOut(): Promise<void> {
    for (const leg of [...this.call.legs]) {
      if (leg.state === 'ringing') await this.end(leg);
      else await this.pressNothing(leg);
    }
  }

  /** Every report is made twice, as when a carrier loses the first answer. */
  private async report(report: CallReport): Promise<CallStep[]> {
    await this.receiveCall(report);
    return this.receiveCall(report);
  }

  private async run(leg: Leg, steps: CallStep[]): Promise<void> {
    const [step, ...rest] = steps;
    if (!step && leg !== this.first) return this.join(leg);
    if (!step || step.step === 'hang-up') return this.end(leg);
    if ('words' in step) leg.heard.push(step.words);
    if (step.step === 'say') return this.run(leg, rest);

    Object.assign(leg, { steps, state: STATE_AT[step.step] });
    if (step.step === 'record') leg.since = this.clock.now().toISOString();
    if (step.step === 'dial')
      this.call.legs.push(...step.phones.map((one) => ringingLeg(one.phone, one.reference)));
  }

  private join(leg: Leg): void {
    const since = this.clock.now().toISOString();
    for (const side of [this.first, leg]) Object.assign(side, { state: 'talking', since });
    if (leg.isMachine) this.first.heard.push(PERSONAL_GREETING);
  }

  private async pickUp(leg: Leg): Promise<void> {
    const { reference } = leg;
    leg.state = 'prompted';
    for (const other of this.call.legs) if (other.state === 'ringing') other.state = 'ended';
    await this.run(leg, reference ? await this.report({ event: 'picked-up', reference }) : []);
  }

  private async answerByMachine(leg: Leg): Promise<void> {
    leg.isMachine = true;
    await this.pickUp(leg);
    await this.pressNothing(leg);
  }

  private async pressKey(leg: Leg): Promise<void> {
    const [step] = leg.steps;
    if (step?.step !== 'ask-for-key') return;
    await this.run(leg, await this.report({ event: 'key-pressed', reference: step.reference }));
  }

  private async pressNothing(leg: Leg): Promise<void> {
    if (leg.state === 'prompted') await this.run(leg, leg.steps.slice(1));
  }

  private async leaveMessage(leg: Leg, length: number): Promise<void> {
    const [step] = leg.steps;
    if (step?.step !== 'record') return;
    const seconds = Math.min(Math.max(length, SHORTEST_MESSAGE), step.maxSeconds);
    // A recording is ready only after its call is over.
    await this.end(leg);
    await this.report({ event: 'recorded', reference: step.reference, ...recordingOf(seconds) });
  }

  private async end(leg: Leg, seconds = 0): Promise<void> {
    const dialled = this.call.legs.slice(1).filter(({ state }) => state !== 'ended');
    const wasAnswered = dialled.some(({ state }) => state !== 'ringing');
    const isWholeCall = leg === this.first;
    for (const one of isWholeCall ? this.call.legs : [leg]) one.state = 'ended';

    const [step] = this.first.steps;
    if (step?.step === 'dial' && dialled.every(({ state }) => state === 'ended')) {
      this.first.steps = [];
      const { reference } = step;
      const next = await this.report({ event: 'dial-ended', reference, wasAnswered, seconds });
      if (!isWholeCall) await this.run(this.first, next);
    }
    if (isWholeCall) await this.reportEnd();
  }

  private async reportEnd(): Promise<void> {
    const { id, callerId: from = '', businessNumber: to } = this.call;
    const { reference } = this.first;
    await this.report(
      reference ? { event: 'bridge-ended', reference } : { event: 'hung-up', id, from, to },
    );
  }
}
