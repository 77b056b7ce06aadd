import { conversationKind, messageKind, type Conversation, type Message } from '@sbm/contract';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';

declare module '../database/tables.ts' {
  interface Tables {
    conversations: EntityColumns<Conversation, 'isLead' | 'unreadCount'> & { searchText: string };
    messages: EntityColumns<Message, 'position' | 'channel'>;
  }
}

export const conversations = entityTable('conversations', conversationKind);
export const messages = entityTable('messages', messageKind);
