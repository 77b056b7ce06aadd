import { PRESENCE_FRAME, type inboxRoutes, type teamworkRoutes } from '@sbm/contract';
import type { Handlers } from '../http/handler.ts';
import { markRead, openConversation, updateConversation } from './conversations.ts';
import { countConversations, listConversations, listMessages } from './lists.ts';
import { addNote, blockNumber } from './notes.ts';
import { cancelMessage, retryMessage, sendMessage, sendMessageNow } from './replies.ts';
import { searchMessages } from './search.ts';
import { conversations } from './tables.ts';

export const inboxHandlers: Handlers<typeof inboxRoutes & typeof teamworkRoutes> = {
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
  searchMessages,
  async showPresence(tx, actor, presence) {
    await conversations.get(tx, presence.conversationId);
    tx.broadcast(PRESENCE_FRAME, { ...presence, memberId: actor.id });
  },
};
