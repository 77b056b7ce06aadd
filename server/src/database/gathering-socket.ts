import { Socket } from 'node:net';

/**
 * Sends the queries of one tick in one packet, where the driver would send each by itself.
 * A system call costs more than most of our queries do.
 */
export class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
