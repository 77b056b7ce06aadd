export { ActionButton } from './action-bar';
export { ConversationScreen } from './conversation-screen';
export { CustomerDetails } from './customer-details';
export { InboxScreen, NoConversationOpen } from './list/inbox-screen';
export type { TopicViews } from './thread/thread';
export { useRefusalWording, type RefusalWording } from './use-refusal-wording';
