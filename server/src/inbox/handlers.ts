import type { inboxRoutes } from '@sbm/contract';
import type { Handlers } from '../http/handler.ts';
import { markRead, openConversation, updateConversation } from './conversations.ts';
import { countConversations, listConversations, listMessages } from './lists.ts';
import { retryMessage, sendMessage } from './outgoing.ts';
import { conversations } from './tables.ts';

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
  listConversations,
  countConversations,
  getConversation: (tx, _actor, { conversationId }) => conversations.get(tx, conversationId),
  openConversation,
  updateConversation,
  markRead,
  listMessages,
  sendMessage,
  retryMessage,
};
