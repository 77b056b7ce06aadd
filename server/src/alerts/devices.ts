import type { alertRoutes } from '@sbm/contract';
import type { Db, Owned } from '../database/tables.ts';
import type { Tx } from '../database/tx.ts';
import type { Handlers, MemberSession } from '../http/handler.ts';
import type { PushGateway } from './gateway.ts';

declare module '../database/tables.ts' {
  interface Tables {
    devices: Owned & { pushToken: string; memberId: string; sessionId: string };
  }
}

/** Needs the owning login: on a shared phone the token passes from one business to another. */
export async function registerDevice(
  ownerDb: Db,
  { id: sessionId, member }: MemberSession,
  { pushToken }: { pushToken: string },
): Promise<void> {
  const holder = { businessId: member.businessId, memberId: member.id, sessionId };
  await ownerDb
    .insertInto('devices')
    .values({ pushToken, ...holder })
    .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(holder))
    .execute();
}

export async function dropDevices(tx: Tx, pushTokens: string[]): Promise<void> {
  if (pushTokens.length === 0) return;
  await tx.db.deleteFrom('devices').where('pushToken', 'in', pushTokens).execute();
}

export function alertHandlers(ownerDb: Db, push: PushGateway): Handlers<typeof alertRoutes> {
  return {
    getWebPushKey: { outsideTransaction: () => Promise.resolve({ key: push.webPushKey }) },
    registerDevice: {
      outsideTransaction: (session, input) => registerDevice(ownerDb, session, input),
    },
  };
}
