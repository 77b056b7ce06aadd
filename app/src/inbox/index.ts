export { ActionButton } from './action-bar';
export { ConversationScreen } from './conversation-screen';
export { CustomerDetails } from './customer-details';
export type { TopicViews } from './thread/thread-line';
export type { RefusalWording } from './use-refusal-wording';
