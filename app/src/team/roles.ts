import type { Role } from '@sbm/contract';

export const roles: Record<Role, { label: string; withArticle: string; detail: string }> = {
  member: {
    label: 'Member',
    withArticle: 'a member',
    detail: 'Reads and answers every conversation.',
  },
  owner: {
    label: 'Owner',
    withArticle: 'an owner',
    detail: 'Answers customers, and manages the team and the business.',
  },
};
