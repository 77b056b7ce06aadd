import { businessKind } from './business/business.ts';
import { contactKind } from './contacts/contact.ts';
import type { Kind } from './core/entity.ts';
import { conversationKind } from './inbox/conversation.ts';
import { messageKind } from './inbox/message.ts';
import { inviteKind, memberKind } from './team/member.ts';

export const kinds: Kind[] = [
  businessKind,
  memberKind,
  inviteKind,
  contactKind,
  conversationKind,
  messageKind,
];

/** The kind whose entity an event carries. A deletion carries only its id and last version. */
export function kindOfEvent(type: string): Kind | undefined {
  return kinds.find((kind) => Object.values(kind.events).includes(type));
}
