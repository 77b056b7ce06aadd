// The entry point of the servers that the run kills.
import { createLogger, createServer, type Pace } from '@sbm/server';
import { fakeLogin } from '../support/fake-login.ts';
import { carrierGateway, paymentGateway, type Outside } from './gateways.ts';

export interface ServerSettings {
  databaseUrl: string;
  publicUrl: string;
  clockOffset: number;
  pace: Pace;
}

export interface Question {
  id: number;
  service: keyof Outside;
  method: string;
  args: unknown[];
}

export interface Answer {
  id: number;
  value?: unknown;
  error?: unknown;
}

export type FromServer = Question | { port: number };
export type ToServer = Answer | Pick<ServerSettings, 'clockOffset'>;

const settings = JSON.parse(process.env.FAULT_RUN ?? '') as ServerSettings;
const waiting = new Map<number, (answer: Answer) => void>();
let questions = 0;

function tell(message: FromServer): void {
  process.send?.(message);
}

function askThe(service: keyof Outside) {
  return async (method: string, ...args: unknown[]): Promise<never> => {
    const id = questions++;
    tell({ id, service, method, args });
    const { value, error } = await new Promise<Answer>((resolve) => waiting.set(id, resolve));
    waiting.delete(id);
    if (error instanceof Error) throw error;
    return value as never;
  };
}

process.on('message', (message: ToServer) => {
  if ('id' in message) waiting.get(message.id)?.(message);
  else settings.clockOffset = message.clockOffset;
});
process.on('disconnect', () => process.exit());

const { http } = await createServer({
  ...settings,
  appUrl: settings.publicUrl,
  mapTiles: { url: `${settings.publicUrl}/tiles/{z}/{x}/{y}`, credit: '' },
  clock: { now: () => new Date(Date.now() + settings.clockOffset) },
  logger: createLogger('warn'),
  mailer: { send: () => Promise.resolve() },
  messaging: carrierGateway(askThe('carrier')),
  payments: paymentGateway(askThe('provider')),
  push: {
    webPushKey: null,
    send: (pushes) => Promise.resolve(pushes.map(() => ({ status: 'accepted' }))),
    readReceipts: () => Promise.resolve(new Map()),
  },
  createLogin: fakeLogin,
  mayCreateBusiness: () => true,
});
tell({ port: Number(new URL(await http.listen({ host: '127.0.0.1', port: 0 })).port) });
