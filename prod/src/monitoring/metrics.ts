import { createHash, timingSafeEqual } from 'node:crypto';
import { notFound, type Server, type Vitals } from '@sbm/server';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Failure } from './failure.ts';

type Readings = Vitals & { sockets: number; databaseUp: number };

const GAUGES: Record<keyof Readings, [name: string, help: string]> = {
  textsDue: ['texts_due', 'Texts that are due and have not reached the carrier'],
  oldestTextSeconds: ['text_queue_age_seconds', 'How long the oldest due text has waited'],
  oldestReplySeconds: ['reply_queue_age_seconds', "How long a member's oldest text has waited"],
  textsFailedLastHour: ['texts_failed_last_hour', 'Texts of the last hour that failed'],
  oldestPushSeconds: ['push_queue_age_seconds', 'How long the oldest due push has waited'],
  oldestTaskSeconds: ['task_queue_age_seconds', 'How long the oldest due task has waited'],
  tasksGivenUp: ['tasks_given_up', 'Tasks that failed every attempt'],
  sockets: ['sockets', 'Open sockets of apps on this process'],
  databaseUp: ['database_up', 'Whether the database answered'],
};

interface Metrics {
  report(failure: Failure): void;
  serve(server: Server): void;
}

function digest(text = ''): Buffer {
  return createHash('sha256').update(text).digest();
}

async function takeReadings(server: Server): Promise<Partial<Readings>> {
  const vitals = await server.readVitals().catch(() => undefined);
  const sockets = server.http.websocketServer.clients.size;
  return { ...vitals, sockets, databaseUp: vitals ? 1 : 0 };
}

export function startMetrics(token: string): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry, eventLoopMonitoringPrecision: 200 });

  const gauges = Object.entries(GAUGES).map(([reading, [name, help]]) => ({
    reading: reading as keyof Readings,
    gauge: new Gauge({ name: `sbm_${name}`, help, registers }),
  }));
  const failures = new Counter({
    name: 'sbm_failures_total',
    help: 'Errors that this process logged',
    labelNames: ['source'],
    registers,
  });
  const requests = new Histogram({
    name: 'sbm_request_seconds',
    help: 'How long requests took to answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 5],
    registers,
  });

  return {
    report: ({ route, task }) => failures.inc({ source: route ?? task ?? 'background' }),
    serve(server) {
      server.http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
        const labels = { method, route: routeOptions.url ?? 'none', status: reply.statusCode };
        requests.observe(labels, reply.elapsedTime / 1000);
        done();
      });
      server.http.get('/metrics', async ({ headers }, reply) => {
        if (!timingSafeEqual(digest(headers.authorization), digest(`Bearer ${token}`))) {
          throw notFound('address');
        }
        const readings = await takeReadings(server);
        for (const { reading, gauge } of gauges) gauge.set(readings[reading] ?? NaN);
        void reply.type(registry.contentType).header('cache-control', 'no-store');
        return registry.metrics();
      });
    },
  };
}
