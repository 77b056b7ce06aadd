export { ChecklistsScreen as default } from '@/live-docs/checklists/checklists-screen';
