import { conversationKind, messageKind, type Conversation, type Message } from '@sbm/contract';
import type { Generated } from 'kysely';
import { entityTable } from '../database/entity-table.ts';
import type { EntityColumns } from '../database/tables.ts';

declare module '../database/tables.ts' {
  interface Tables {
    conversations: EntityColumns<Conversation, 'isLead' | 'unreadCount'> & {
      searchText: string;
      /** How often the latest wait has been alerted again. */
      nudges: Generated<number>;
      nudgeAt: string | null;
      /** When the wait began that a text ended, in case that text fails. */
      repliedToWait: string | null;
      leadAt: string | null;
      firstAnsweredAt: string | null;
      answeredAt: string | null;
    };
    messages: EntityColumns<Message, 'position' | 'channel' | 'attachments'>;
  }
}

export const conversations = entityTable('conversations', conversationKind);
export const messages = entityTable('messages', messageKind);
