import type { Question } from '@/ui/overlay/overlays';

export function askToDelete(who: string): Question {
  return {
    title: `Delete ${who}?`,
    message:
      'Their details, texts, calls, photos, jobs and live docs are deleted for the whole team, and texts that wait for them are not sent. This cannot be undone.\n\nPaid records stay, without a name, and so does an opt-out.',
    confirmLabel: 'Delete',
    danger: true,
  };
}
