import { unlessDeleted } from '@sbm/server/core/refusal.ts';
import { conversationWith } from '@sbm/server/inbox/conversations.ts';
import { addNote } from '@sbm/server/inbox/notes.ts';
import type { Colleague } from './colleagues.ts';
import type { Customer } from './customers.ts';
import { actAs } from './hiring.ts';
import type { SampleWeek } from './week.ts';

const NOTES: [Customer, Colleague, string][] = [
  [
    'Tom Becker',
    'Priya Nair',
    'He has one other quote. We can take 10% off if he books this week.',
  ],
  ['Aisha Coleman', 'Priya Nair', 'Tasha was there last, so I am leaving this one for her.'],
];

export async function addTeamwork(week: SampleWeek): Promise<void> {
  for (const [customer, colleague, body] of NOTES) {
    await week
      .step(`note on ${customer}`, week.minutesAgo(5), async (tx) => {
        const { id: conversationId } = await conversationWith(tx, week.idOf(customer));
        await addNote(tx, await actAs(tx, week.idOf(colleague)), { conversationId, body });
      })
      .catch(unlessDeleted);
  }
}
