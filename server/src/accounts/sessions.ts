import type { Member } from '@sbm/contract';
import { sql, type Generated } from 'kysely';
import { randomToken, sha256 } from '../core/secrets.ts';
import type { Line } from '../database/line.ts';
import { prepared } from '../database/prepared.ts';
import type { Db } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Session } from '../http/handler.ts';
import type { Identity } from './login.ts';

declare module '../database/tables.ts' {
  interface Tables {
    sessions: {
      id: Generated<string>;
      tokenHash: string;
      userId: string;
      email: string;
      createdAt: string;
    };
  }
}

/** Answers with the token, which is stored only as a hash. */
export async function startSession(
  ownerDb: Db,
  { sub, email }: Identity,
  now: string,
): Promise<string> {
  const token = randomToken();
  await ownerDb
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId: sub, email, createdAt: now })
    .execute();
  return token;
}

const memberOfSession = sql<Session['member']>`(
  select json_build_object('id', id, 'businessId', business_id, 'name', name, 'role', role)
  from members where user_id = sessions.user_id)`;

const findByHash = prepared<{ hash: string }, Session>((db, param) =>
  db
    .selectFrom('sessions')
    .select(['id', 'userId', 'email', memberOfSession.as('member')])
    .where('tokenHash', '=', param('hash')),
);

export async function findSession(ownerLine: Line, token: string): Promise<Session | undefined> {
  const [session] = await findByHash(ownerLine, { hash: sha256(token) });
  return session;
}

export async function liveSessions(ownerDb: Db, ids: string[]): Promise<string[]> {
  const live = await ownerDb
    .selectFrom('sessions')
    .select('id')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  return live.map(({ id }) => id);
}

export async function endSession(ownerDb: Db, sessionId: string): Promise<void> {
  await ownerDb.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endOtherSessions(ownerDb: Db, { id, userId }: Session): Promise<void> {
  await ownerDb.deleteFrom('sessions').where('userId', '=', userId).where('id', '<>', id).execute();
}

export async function endSessionsOf(tx: Tx, member: Member): Promise<void> {
  await tx.db.deleteFrom('sessions').where('userId', '=', member.userId).execute();
  tx.wakeAfterCommit('sessions');
}
