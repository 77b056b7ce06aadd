import { Socket } from 'node:net';

/**
 * Sends the queries of one turn of the event loop in one packet, where the driver would send each by
 * itself. A system call costs more than most of our queries do.
 */
export class GatheringSocket extends Socket {
  override uncork(): void {
    setImmediate(() => super.uncork());
  }
}
