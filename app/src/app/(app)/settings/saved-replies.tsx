export { SavedRepliesScreen as default } from '@/templates';
