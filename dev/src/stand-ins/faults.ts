import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { z } from 'zod';
import { checked } from './dev-routes.ts';
import { readSwitch, setSwitch } from './switches.ts';

const faults = z.object({
  carrier: z.enum(['ok', 'down', 'slow', 'loses-answer', 'rejects', 'unregistered']),
  payments: z.enum(['ok', 'down']),
});

export type Faults = z.output<typeof faults>;

export function readFaults(pool: pg.Pool): Promise<Faults> {
  return readSwitch<Faults>(pool, 'faults', { carrier: 'ok', payments: 'ok' });
}

export function addFaultRoutes(dev: FastifyInstance, pool: pg.Pool): void {
  dev.get('/faults', () => readFaults(pool));
  dev.post('/faults', async (request) => {
    const changed = { ...(await readFaults(pool)), ...checked(faults.partial(), request.body) };
    await setSwitch(pool, 'faults', changed);
    return changed;
  });
}
