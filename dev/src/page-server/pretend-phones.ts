import { notFound, type Clock } from '@sbm/server';
import { findSession, startSession } from '@sbm/server/accounts/sessions.ts';
import { registerDevice } from '@sbm/server/alerts/devices.ts';
import { createDb } from '@sbm/server/database/connection.ts';
import { lineOnPool } from '@sbm/server/database/line.ts';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { aboutBusiness, checked } from '../stand-ins/dev-routes.ts';

/** Signs a phone in for each member who has none. The sessions' tokens are never shown or kept. */
async function handOutPhones(pool: pg.Pool, clock: Clock, businessId: string): Promise<void> {
  const ownerDb = createDb(pool);
  const team = await ownerDb
    .selectFrom('members')
    .leftJoin('devices', (join) =>
      join.on('devices.businessId', '=', businessId).onRef('memberId', '=', 'members.id'),
    )
    .select(['id', 'userId', 'email', 'pushToken'])
    .where('members.businessId', '=', businessId)
    .execute();
  if (team.length === 0) throw notFound('business');

  for (const { id, userId, email } of team.filter(({ pushToken }) => !pushToken)) {
    const token = await startSession(ownerDb, { sub: userId, email }, clock.now().toISOString());
    const session = await findSession(lineOnPool(pool), token);
    if (!session?.member) continue;
    await registerDevice(
      ownerDb,
      { ...session, member: session.member },
      { pushToken: `ExponentPushToken[pretend-${id}]` },
    );
  }
}

export function addPretendPhoneRoutes(dev: FastifyInstance, pool: pg.Pool, clock: Clock): void {
  dev.post('/pretend-phones', async (request) => {
    await handOutPhones(pool, clock, checked(aboutBusiness, request.body).businessId);
    return {};
  });
}
