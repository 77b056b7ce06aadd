export { ContactBadges, ContactFacts, Fact } from './contact-facts';
export { FormContact } from './contact-picker';
export { EditContactSheet } from './contact-sheets';
export { NamePrompt } from './name-prompt';
