// The composer imports `saved-reply-button` by itself, which keeps Settings out of the Inbox's load.
export { SavedRepliesScreen } from './saved-replies-screen';
export { TemplateField } from './template-field';
export { TemplateScreen } from './template-screen';
export { TemplatesScreen } from './templates-screen';
export { TextPreview } from './text-preview';
