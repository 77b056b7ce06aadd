// A local server in the shapes of Stripe's API. It shows that our calls agree with those shapes
// as we read them, and cannot show that Stripe itself accepts them.
import fastifyFormbody from '@fastify/formbody';
import type { StripeSettings } from '@sbm/prod/stripe/client.ts';
import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import Stripe from 'stripe';
import { addAccountRoutes, addPaymentRoutes, page } from './stripe/api.ts';
import { newId, StripeBooks, StripeFault, type Endpoint, type Event } from './stripe/books.ts';
import { addHostedPages } from './stripe/pages.ts';

const KEY_SECONDS = 24 * 3600;

interface KeptAnswer {
  call: string;
  status: number;
  payload: unknown;
  at: number;
}

function keyOf({ method, headers }: FastifyRequest): string | undefined {
  const key = method === 'POST' && headers['idempotency-key'];
  return key ? JSON.stringify([headers['stripe-account'], key]) : undefined;
}

function callOf({ url, body }: FastifyRequest): string {
  return JSON.stringify([url, body]);
}

export class LocalStripe {
  readonly settings: Required<StripeSettings> = {
    secretKey: newId('sk_test'),
    webhookSecret: newId('whsec'),
    apiUrl: '',
  };
  readonly books = new StripeBooks((event) => {
    if (!this.webhookUrl || this.losesWebhooks) return;
    this.deliveries.push(this.deliver(event).catch(() => 0));
  });
  /** The product's `/callbacks/stripe`. */
  webhookUrl = '';
  /** How the endpoint at that address is set up. */
  endpoint: Omit<Endpoint, 'url'> = {
    id: newId('we'),
    application: newId('ca'),
    enabled_events: ['*'],
    status: 'enabled',
  };
  losesWebhooks = false;
  /** With `loses-answer`, a write takes effect and its connection breaks. */
  fault: 'ok' | 'down' | 'rate-limit' | 'loses-answer' = 'ok';

  private readonly http = Fastify({ forceCloseConnections: true });
  private readonly answers = new Map<string, KeptAnswer>();
  private readonly deliveries: Promise<number>[] = [];

  async start(): Promise<this> {
    await this.http.register(fastifyFormbody);
    addHostedPages(this.http, this.books);
    await this.http.register((api, _options, done) => {
      this.guard(api);
      addAccountRoutes(api, this.books);
      addPaymentRoutes(api, this.books);
      api.get('/v1/webhook_endpoints', (request) =>
        page(request, this.webhookUrl ? [{ ...this.endpoint, url: this.webhookUrl }] : []),
      );
      done();
    });
    this.settings.apiUrl = await this.http.listen({ host: '127.0.0.1', port: 0 });
    return this;
  }

  async stop(): Promise<void> {
    await this.delivered();
    await this.http.close();
  }

  /** Resolves once the webhooks that were sent so far are answered. */
  async delivered(): Promise<void> {
    await Promise.all(this.deliveries);
  }

  sign(payload: string, timestamp?: number): string {
    return Stripe.webhooks.generateTestHeaderString({
      payload,
      timestamp,
      secret: this.settings.webhookSecret,
    });
  }

  /** Sends a signed webhook, and answers with the status that it got. */
  async deliver(event: Event): Promise<number> {
    // Indented as Stripe does, so that a check on anything but the raw bytes fails.
    const body = JSON.stringify(event, null, 2);
    const headers = {
      'content-type': 'application/json; charset=utf-8',
      'stripe-signature': this.sign(body),
    };
    const answer = await fetch(this.webhookUrl, { method: 'POST', headers, body });
    await answer.arrayBuffer();
    return answer.status;
  }

  private guard(api: FastifyInstance): void {
    const fresh = new WeakSet<FastifyRequest>();
    api.setErrorHandler(({ status = 500, type, code, message }: StripeFault, _request, reply) =>
      reply
        .status(status)
        .header('stripe-should-retry', 'false')
        .send({ error: { type, code, message } }),
    );
    api.addHook('preHandler', async (request, reply) => {
      if (request.headers.authorization !== `Bearer ${this.settings.secretKey}`)
        throw new StripeFault(401, 'Invalid API Key provided.');
      if (this.fault === 'down') throw new StripeFault(503, 'Stripe is unavailable.');
      if (this.fault === 'rate-limit')
        throw new StripeFault(429, 'Too many requests.', 'rate_limit');

      const kept = this.answers.get(keyOf(request) ?? '');
      if (!kept || kept.at + KEY_SECONDS < this.books.now) return void fresh.add(request);
      if (kept.call !== callOf(request)) {
        throw new StripeFault(
          400,
          'This key was used with other parameters.',
          undefined,
          'idempotency_error',
        );
      }
      return reply
        .status(kept.status)
        .type('application/json')
        .header('idempotent-replayed', 'true')
        .send(kept.payload);
    });
    api.addHook('onSend', (request, reply, payload, done) => {
      const key = keyOf(request);
      if (key && fresh.has(request)) {
        this.answers.set(key, {
          call: callOf(request),
          status: reply.statusCode,
          payload,
          at: this.books.now,
        });
      }
      if (key && this.fault === 'loses-answer') request.socket.destroy();
      done();
    });
  }
}

export function startLocalStripe(): Promise<LocalStripe> {
  return new LocalStripe().start();
}
