// A server's side of the carrier and the payment provider, which it reaches through its parent.
import {
  CarrierRefusal,
  PaymentRefusal,
  type CarrierReport,
  type MessagingGateway,
  type PaymentGateway,
} from '@sbm/server';
import type { Carrier } from './carrier.ts';
import type { Provider } from './provider.ts';

export interface Outside {
  carrier: Pick<Carrier, 'send' | 'find' | 'listReports'>;
  provider: Pick<Provider, 'open' | 'read' | 'close' | 'refund' | 'listChanged'>;
}

type Methods = Record<string, (...args: never[]) => unknown>;

export type Ask<Service extends Methods> = <Name extends keyof Service & string>(
  method: Name,
  ...args: Parameters<Service[Name]>
) => Promise<Awaited<ReturnType<Service[Name]>>>;

const unused = (): Promise<never> =>
  Promise.reject(new Error('No operation of the run needs this'));

export function carrierGateway(ask: Ask<Outside['carrier']>): MessagingGateway {
  return {
    searchNumbers: (areaCode) =>
      Promise.resolve(Array.from({ length: 100 }, (_, at) => `+1${areaCode}5550${100 + at}`)),
    claimNumber: () => Promise.resolve('claimed'),
    async sendMessage(to, from, body, { reference, signal }) {
      signal.throwIfAborted();
      const answer = await ask('send', { from, to, body, reference }, Date.now());
      if ('refusal' in answer) throw new CarrierRefusal('The carrier refused it.', answer.refusal);
      return answer;
    },
    findMessage: (to, from, body, { since, ignoreIds }) =>
      ask('find', { from, to, body }, since, ignoreIds),
    listReports: (number, since) => ask('listReports', number, since),
    addCallbackRoutes(http, receive) {
      http.post<{ Body: CarrierReport & { at: string } }>('/carrier', ({ body }) =>
        receive({ ...body, at: new Date(body.at) }).then(() => ({})),
      );
    },
    attachNumber: unused,
    releaseNumber: unused,
    forgetMessage: unused,
    fetchMedia: unused,
    bridgeCall: unused,
  };
}

export function paymentGateway(ask: Ask<Outside['provider']>): PaymentGateway {
  return {
    accountStatus: () => Promise.resolve('ready'),
    async createPaymentLink(amountCents, currency, _description, { key: id, reference }) {
      await ask('open', { id, reference, amountCents, currency });
      return { id, url: `/checkout/${id}` };
    },
    readPayment: (id) => ask('read', id),
    closePaymentLink: (id) => ask('close', id),
    async refund(id, amountCents, { key }) {
      if (!(await ask('refund', id, amountCents, key)))
        throw new PaymentRefusal('It is more than is left of the payment.');
    },
    listChanged: (since) => ask('listChanged', since),
    addCallbackRoutes(http, receive) {
      http.post<{ Body: { reference: string } }>('/provider', ({ body }) =>
        receive(body.reference).then(() => ({})),
      );
    },
    createAccount: unused,
    createOnboardingLink: unused,
  };
}
