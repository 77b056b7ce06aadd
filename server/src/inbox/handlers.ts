import { PRESENCE_FRAME, type inboxRoutes, type teamworkRoutes } from '@sbm/contract';
import type { Db } from '../database/tables.ts';
import type { Handlers } from '../http/handler.ts';
import { markRead, openConversation, updateConversation } from './conversations.ts';
import { countConversations, listConversations, listMessages } from './lists.ts';
import { addNote, blockNumber } from './notes.ts';
import { cancelMessage, retryMessage, sendMessage, sendMessageNow } from './replies.ts';
import { searchMessages } from './search.ts';
import { conversations } from './tables.ts';

export function inboxHandlers(ownerDb: Db): Handlers<typeof inboxRoutes & typeof teamworkRoutes> {
  return {
    listConversations,
    countConversations,
    getConversation: (tx, _actor, { conversationId }) => conversations.get(tx, conversationId),
    openConversation,
    updateConversation,
    markRead,
    listMessages,
    sendMessage,
    retryMessage,
    sendMessageNow,
    cancelMessage,
    addNote,
    blockNumber,
    showPresence: (tx, actor, presence) =>
      Promise.resolve(tx.broadcast(PRESENCE_FRAME, { ...presence, memberId: actor.id })),
    searchMessages: {
      outsideTransaction: ({ member }, input) => searchMessages(ownerDb, member.businessId, input),
    },
  };
}
