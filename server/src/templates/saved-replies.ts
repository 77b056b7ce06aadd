import { savedReplyKind, savedReplyRoutes, type SavedReply } from '@sbm/contract';
import { entityTable } from '../database/entity-table.ts';
import { readPage } from '../database/paging.ts';
import type { EntityColumns } from '../database/tables.ts';
import type { Handlers } from '../http/handler.ts';

declare module '../database/tables.ts' {
  interface Tables {
    savedReplies: EntityColumns<SavedReply>;
  }
}

export const savedReplies = entityTable('savedReplies', savedReplyKind);

export const savedReplyHandlers: Handlers<typeof savedReplyRoutes> = {
  listSavedReplies: (tx, _actor, page) =>
    readPage(savedReplies.select(tx), savedReplyRoutes.listSavedReplies, page),
  createSavedReply: (tx, _actor, reply) => savedReplies.insert(tx, { ...reply, createdAt: tx.now }),
  updateSavedReply: (tx, _actor, { savedReplyId, ...changes }) =>
    savedReplies.update(tx, savedReplyId, changes),
  async deleteSavedReply(tx, _actor, { savedReplyId }) {
    await savedReplies.delete(tx, savedReplyId);
  },
};
