// A local server in the shapes of Expo's push API.
import { randomUUID } from 'node:crypto';
import { createGunzip } from 'node:zlib';
import Fastify from 'fastify';

interface Message {
  to: string;
}

function fault(error: string, to: string): object {
  return { status: 'error', message: `"${to}" cannot be reached`, details: { error } };
}

export class LocalExpo {
  url = '';
  readonly accessToken = randomUUID();
  readonly messages: Message[] = [];
  /** By token: the error that its tickets or its receipts get, such as DeviceNotRegistered. */
  readonly ticketErrors = new Map<string, string>();
  readonly receiptErrors = new Map<string, string>();
  /** Tokens that belong to another Expo project. */
  readonly foreignTokens = new Set<string>();
  isDown = false;

  private readonly http = Fastify({ forceCloseConnections: true });
  private readonly tickets = new Map<string, string>();

  async start(): Promise<this> {
    const { http } = this;
    http.addHook('preParsing', async ({ headers }, reply, payload) => {
      if (this.isDown) await reply.status(503).send('upstream connect error');
      else if (headers.authorization !== `Bearer ${this.accessToken}`) {
        const errors = [{ code: 'UNAUTHORIZED', message: 'The bearer token is invalid.' }];
        await reply.status(401).send({ errors });
      }
      if (headers['content-encoding'] !== 'gzip') return payload;
      const receivedEncodedLength = Number(headers['content-length']);
      return Object.assign(payload.pipe(createGunzip()), { receivedEncodedLength });
    });
    http.post<{ Body: Message[] }>('/--/api/v2/push/send', ({ body }, reply) => {
      const projects = new Set(body.map(({ to }) => this.foreignTokens.has(to)));
      const code =
        (body.length > 100 && 'PUSH_TOO_MANY_NOTIFICATIONS') ||
        (projects.size > 1 && 'PUSH_TOO_MANY_EXPERIENCE_IDS');
      if (code) return reply.status(400).send({ errors: [{ code, message: 'Refused.' }] });
      return { data: body.map((message) => this.accept(message)) };
    });
    http.post<{ Body: { ids: string[] } }>('/--/api/v2/push/getReceipts', ({ body }) => {
      const known = [...this.tickets].filter(([id]) => body.ids.includes(id));
      return { data: Object.fromEntries(known.map(([id, to]) => [id, this.receiptFor(to)])) };
    });
    this.url = await http.listen({ host: '127.0.0.1', port: 0 });
    return this;
  }

  stop(): Promise<void> {
    return this.http.close();
  }

  private accept(message: Message): object {
    const error = this.ticketErrors.get(message.to);
    if (error) return fault(error, message.to);
    const id = randomUUID();
    this.messages.push(message);
    this.tickets.set(id, message.to);
    return { status: 'ok', id };
  }

  private receiptFor(to: string): object {
    const error = this.receiptErrors.get(to);
    return error ? fault(error, to) : { status: 'ok' };
  }
}
