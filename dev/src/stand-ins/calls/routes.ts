import { randomUUID } from 'node:crypto';
import { field, SECOND } from '@sbm/contract';
import { notFound, Refusal, type Clock, type ReceiveCallReport } from '@sbm/server';
import { createDb } from '@sbm/server/database/connection.ts';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type pg from 'pg';
import { z } from 'zod';
import { callBackLater } from '../callbacks.ts';
import { checked } from '../dev-routes.ts';
import { callToBusiness, MOVES, type LiveCall } from './live-call.ts';
import { Switchboard } from './switchboard.ts';

const RINGS_FOR = 30 * SECOND;
const LISTED_CALLS = 20;

const dialShape = z.object({
  from: field.phone,
  to: field.phone,
  isWithheld: z.boolean().optional(),
});
const timeOutShape = z.object({ id: z.string(), turn: z.int() });
const moveShape = z.object({
  id: z.string(),
  phone: z.string(),
  move: z.enum(Object.values(MOVES).flat()),
  seconds: z.int().min(0).max(86_400).optional(),
});

interface Parts {
  pool: pg.Pool;
  clock: Clock;
  receiveCall: ReceiveCallReport;
}

async function timeOutLater(pool: pg.Pool, { id, turn, legs }: LiveCall): Promise<void> {
  if (legs.some(({ state }) => state === 'ringing' || state === 'prompted'))
    await callBackLater(pool, '/dev/live-calls/time-outs', { id, turn }, RINGS_FOR);
}

export async function keepCall(pool: pg.Pool, call: LiveCall): Promise<void> {
  await pool.query('insert into dev.live_calls (id, call) values ($1, $2)', [call.id, call]);
  await timeOutLater(pool, call);
}

/** Calls that are played a move at a time. */
export function addCallRoutes(dev: FastifyInstance, { pool, clock, receiveCall }: Parts): void {
  const db = createDb(pool);

  async function change(
    { id, turn }: { id: string; turn?: number },
    play: (board: Switchboard) => Promise<void>,
  ): Promise<LiveCall> {
    const changed = await db.transaction().execute(async (locked) => {
      const found = sql<{
        call: LiveCall;
      }>`select call from dev.live_calls where id = ${id} for update`;
      const call = (await found.execute(locked)).rows[0]?.call;
      if (!call) throw notFound('call');
      if ((turn ?? call.turn) !== call.turn) throw movedOn();
      await play(new Switchboard(call, clock, receiveCall));
      call.turn++;
      await sql`update dev.live_calls set call = ${JSON.stringify(call)} where id = ${id}`.execute(
        locked,
      );
      return call;
    });
    await timeOutLater(pool, changed);
    return changed;
  }

  dev.post('/live-calls', async (request) => {
    const { from, to, isWithheld } = checked(dialShape, request.body);
    const call = callToBusiness(`CA${randomUUID()}`, to, from, isWithheld);
    await new Switchboard(call, clock, receiveCall).announce();
    await keepCall(pool, call);
    return call;
  });

  dev.post('/live-calls/moves', (request) => {
    const { id, phone, move, seconds } = checked(moveShape, request.body);
    return change({ id }, async (board) => {
      if (!(await board.make(phone, move, seconds))) throw movedOn();
    });
  });

  dev.post('/live-calls/time-outs', (request) =>
    change(checked(timeOutShape, request.body), (board) => board.timeOut()),
  );

  dev.get('/live-calls', async (request) => {
    const { number } = checked(z.object({ number: field.phone }), request.query);
    const { rows } = await pool.query<{ call: LiveCall }>(
      `select call from dev.live_calls where call ->> 'businessNumber' = $1 order by position desc limit $2`,
      [number, LISTED_CALLS],
    );
    return { items: rows.map(({ call }) => call).reverse(), nextCursor: null };
  });
}

function movedOn(): Refusal {
  return new Refusal(409, 'call_moved_on', 'The call has moved on.');
}
