import { conversationPath, nameOrNumber, type Conversation, type Message } from '@sbm/contract';
import { raiseAlert, type Audience, type Listener } from '../alerts/raise.ts';
import type { Tx } from '../database/tx.ts';
import type { Actor } from '../http/handler.ts';
import { conversations } from './tables.ts';

function alertAbout(
  tx: Tx,
  conversation: Conversation,
  audience: Audience,
  titles: (who: string) => { title: string; discreetTitle: string; body?: string },
): Promise<void> {
  return raiseAlert(tx, audience, {
    body: conversation.lastMessage?.preview ?? '',
    path: conversationPath(conversation.id),
    conversationId: conversation.id,
    ...titles(nameOrNumber(conversation.contactName, conversation.contactPhone)),
  });
}

export function alertOfLead(tx: Tx, conversation: Conversation, among?: Listener[]): Promise<void> {
  return alertAbout(tx, conversation, { wanting: 'leadAlerts', among }, (who) => ({
    title: `New lead: ${who}`,
    discreetTitle: 'New lead',
  }));
}

/** Its assignee or, with none, those who want unassigned texts; and any others who are named. */
export function audienceOf({ assigneeId }: Conversation, otherIds: string[] = []): Audience {
  return assigneeId
    ? { memberIds: [assigneeId, ...otherIds] }
    : { memberIds: otherIds, wanting: 'unassignedAlerts' };
}

interface TextAlertOptions {
  alsoIds?: string[];
  among?: Listener[];
  discreetTitle?: string;
}

export function alertOfText(
  tx: Tx,
  conversation: Conversation,
  { alsoIds, among, discreetTitle = 'New text' }: TextAlertOptions,
): Promise<void> {
  return alertAbout(tx, conversation, { among, ...audienceOf(conversation, alsoIds) }, (who) => ({
    title: who,
    discreetTitle,
  }));
}

export function alertOfWait(tx: Tx, conversation: Conversation, audience: Audience): Promise<void> {
  return alertAbout(tx, conversation, audience, (who) => ({
    title: `${who} is still waiting`,
    discreetTitle: 'A customer is still waiting',
    ...(conversation.lastMessage?.direction === 'out' && { body: 'No reply has reached them.' }),
  }));
}

/** Its writer may have put the phone away. */
export async function alertOfFailedReply(tx: Tx, reply: Message): Promise<void> {
  if (!reply.sentById) return;
  const conversation = await conversations.get(tx, reply.conversationId);
  await alertAbout(tx, conversation, { memberIds: [reply.sentById] }, (who) => ({
    title: `Your text to ${who} failed`,
    discreetTitle: 'Your text failed',
    body: reply.reason ?? '',
  }));
}

export async function alertOfAssignment(
  tx: Tx,
  actor: Actor,
  conversation: Conversation,
): Promise<void> {
  const { assigneeId } = conversation;
  if (!assigneeId || assigneeId === actor.id) return;
  await alertAbout(tx, conversation, { memberIds: [assigneeId] }, (who) => ({
    title: `${actor.name} assigned ${who} to you`,
    discreetTitle: 'Conversation assigned to you',
  }));
}
