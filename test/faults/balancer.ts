import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import type { Weather } from './weather.ts';

/** The one address of the servers. It hands each new connection to one that is up. */
export class Balancer {
  readonly ports = new Set<number>();
  private readonly connections = new Set<Socket>();
  private readonly listener = createServer({ noDelay: true }, (socket) => this.handOn(socket));

  constructor(private readonly weather: Weather) {}

  /** Answers with its address. */
  async listen(): Promise<string> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  /** Ends about half of all connections, whether they carry a request or a client's socket. */
  dropConnections(): void {
    for (const socket of this.connections)
      if (this.weather.strikes('connections and sockets dropped', 2)) socket.destroy();
  }

  async close(): Promise<void> {
    for (const socket of this.connections) socket.destroy();
    await once(this.listener.close(), 'close');
  }

  private handOn(near: Socket): void {
    const port = this.weather.dice.pick([...this.ports]);
    if (!port) return void near.destroy();
    const far = connect({ host: '127.0.0.1', port, noDelay: true });
    const end = (): void => {
      this.connections.delete(near.destroy());
      far.destroy();
    };
    this.connections.add(near.on('close', end).on('error', end));
    near.pipe(far.on('error', end)).pipe(near);
  }
}
