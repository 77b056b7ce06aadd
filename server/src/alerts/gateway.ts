import type { PushData } from '@sbm/contract';

export interface Push {
  /** The device's push token. */
  to: string;
  title: string;
  body: string;
  data: PushData;
}

export type PushOutcome =
  /** With a ticket, a receipt tells later what became of it. */
  | { status: 'accepted'; ticket?: string }
  /** The token reaches no device any more. */
  | { status: 'dead' }
  | { status: 'failed'; error: unknown };

export interface PushGateway {
  /** What a browser subscribes with. Without one, browsers get no pushes. */
  webPushKey: string | null;
  /** Answers for every push, in their order. One that fails does not stop the others. */
  send(pushes: Push[]): Promise<PushOutcome[]>;
  /** Answers by ticket, for those that have a receipt. */
  readReceipts(tickets: string[]): Promise<Map<string, PushOutcome>>;
}
