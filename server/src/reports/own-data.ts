import type { ownDataRoutes } from '@sbm/contract';
import { forBusiness, type Transact } from '../database/tx.ts';
import type { Handlers } from '../http/handler.ts';
import { downloadArchive } from './archive/archive.ts';
import { deleteBusiness, type Providers } from './delete-business.ts';

export function ownDataHandlers(
  parts: Providers & { transact: Transact },
): Handlers<typeof ownDataRoutes> {
  const { transact } = parts;
  return {
    downloadArchive: {
      outsideTransaction: ({ member }) => downloadArchive(forBusiness(transact, member)),
    },
    deleteBusiness: {
      outsideTransaction: ({ member }, { name }) =>
        deleteBusiness(forBusiness(transact, member), parts, name),
    },
  };
}
