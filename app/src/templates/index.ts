export { SavedRepliesScreen } from './saved-replies-screen';
export { TemplateField } from './template-field';
export { TemplateScreen } from './template-screen';
export { TemplatesScreen } from './templates-screen';
export { TextPreview } from './text-preview';
