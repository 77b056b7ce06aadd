import type { alertRoutes } from '@sbm/contract';
import type { Db, Owned } from '../database/tables.ts';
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

export function alertHandlers(ownerDb: Db, push: PushGateway): Handlers<typeof alertRoutes> {
  return {
    getWebPushKey: { outsideTransaction: () => Promise.resolve({ key: push.webPushKey }) },
    registerDevice: {
      outsideTransaction: (session, input) => registerDevice(ownerDb, session, input),
    },
  };
}
