import type { ownDataRoutes } from '@sbm/contract';
import type { InBusiness, Transact } from '../database/tx.ts';
import type { Handlers, MemberSession } from '../http/handler.ts';
import { downloadArchive } from './archive/archive.ts';
import { deleteBusiness, type Providers } from './delete-business.ts';

export function ownDataHandlers(
  parts: Providers & { transact: Transact },
): Handlers<typeof ownDataRoutes> {
  function businessOf({ member: { businessId } }: MemberSession): InBusiness {
    return (work) => parts.transact({ businessId }, work);
  }
  return {
    downloadArchive: { outsideTransaction: (session) => downloadArchive(businessOf(session)) },
    deleteBusiness: {
      outsideTransaction: (session, { name }) => deleteBusiness(businessOf(session), parts, name),
    },
  };
}
