import { SECOND } from '@sbm/contract';

/** The sender's timing, in milliseconds. */
export interface Pace {
  /** From the carrier's answer to the same number's next text. */
  gap: number;
  /** How long the gateway may take. A number's lease lasts twice as long. */
  timeout: number;
  /** The wait before each retry. */
  backoff: number[];
}

export const carrierPace: Pace = {
  gap: SECOND,
  timeout: 10 * SECOND,
  backoff: [2 * SECOND, 5 * SECOND, 12 * SECOND],
};
