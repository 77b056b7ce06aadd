import { TEAM_LIMIT } from '@sbm/contract';
import { notFound, type Clock } from '@sbm/server';
import type { Db } from '@sbm/server/database/tables.ts';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type pg from 'pg';
import { hasEarlierWeeks, missingParts } from '../sample/fill-week.ts';
import { tradeOf } from '../sample/trades/index.ts';
import { aboutBusiness, checked } from '../stand-ins/dev-routes.ts';
import type { BusinessDetails, ListedCustomer, ListedMember, Overview } from './answers.ts';

const LISTED_CUSTOMERS = 200;

interface Parts {
  ownerDb: Db;
  pool: pg.Pool;
  clock: Clock;
  appUrl: string | null;
}

function listMembers(ownerDb: Db, businessId: string): Promise<ListedMember[]> {
  const hasPhone = sql<boolean>`(business_id, id) in (select business_id, member_id from devices)`;
  return ownerDb
    .selectFrom('members')
    .select(['id', 'name', 'email', hasPhone.as('hasPhone')])
    .where('businessId', '=', businessId)
    .orderBy('role', 'desc')
    .orderBy('createdAt')
    .execute();
}

function listCustomers(ownerDb: Db, businessId: string): Promise<ListedCustomer[]> {
  return ownerDb
    .selectFrom('contacts')
    .leftJoin('conversations', (join) =>
      join.on('conversations.businessId', '=', businessId).onRef('contactId', '=', 'contacts.id'),
    )
    .select(['name', 'phone'])
    .where('contacts.businessId', '=', businessId)
    .where('phone', 'like', '+%')
    .orderBy('lastMessageAt', (order) => order.desc().nullsLast())
    .orderBy('sortName')
    .limit(LISTED_CUSTOMERS)
    .execute();
}

async function readDetails(
  { ownerDb, pool, clock }: Parts,
  businessId: string,
): Promise<BusinessDetails> {
  const { industry, memberCount } = await ownerDb
    .selectFrom('businesses')
    .select(['industry', 'memberCount'])
    .where('id', '=', businessId)
    .executeTakeFirstOrThrow(() => notFound('business'));
  const waitingInvites = await ownerDb
    .selectFrom('invites')
    .select('id')
    .where('businessId', '=', businessId)
    .where('expiresAt', '>', clock.now().toISOString())
    .execute();
  return {
    members: await listMembers(ownerDb, businessId),
    customers: await listCustomers(ownerDb, businessId),
    openers: tradeOf(industry).openers,
    hasSampleWeek: (await missingParts(pool, businessId)).length === 0,
    hasEarlierWeeks: await hasEarlierWeeks(pool, businessId),
    isTeamFull: memberCount + waitingInvites.length >= TEAM_LIMIT,
  };
}

export function addBusinessRoutes(dev: FastifyInstance, parts: Parts): void {
  dev.get('/overview', async (): Promise<Overview> => {
    const businesses = await parts.ownerDb
      .selectFrom('businesses')
      .select(['id', 'name', 'timeZone', 'phoneNumber'])
      .orderBy('name')
      .orderBy('id')
      .execute();
    return { appUrl: parts.appUrl, businesses };
  });
  dev.get('/business', (request) =>
    readDetails(parts, checked(aboutBusiness, request.query).businessId),
  );
}
