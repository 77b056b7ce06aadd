import type { PushData } from '@sbm/contract';

export interface Push {
  /** The device's push token. */
  to: string;
  title: string;
  body: string;
  data: PushData;
}

export interface PushGateway {
  /** Answers with the tokens that reach no device any more. If it throws, all are tried again. */
  send(pushes: Push[]): Promise<{ deadTokens: string[] }>;
}
