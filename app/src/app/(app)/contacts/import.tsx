export { ImportScreen as default } from '@/contacts/import/import-screen';
