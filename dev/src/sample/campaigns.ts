import { campaignDraft } from '@sbm/contract';
import { startCampaign } from '@sbm/server/campaigns/campaigns.ts';
import { planBulkText } from '@sbm/server/campaigns/plan.ts';
import { savedReplies } from '@sbm/server/templates/saved-replies.ts';
import { actAs } from './hiring.ts';
import { settleText } from './past-texts.ts';
import { tradeOf } from './trades/index.ts';
import type { SampleWeek } from './week.ts';

const SAVED_REPLIES = {
  'Running late': 'Hi {first_name}, we are running about 20 minutes behind. Sorry for the wait!',
  'Find a time': 'Happy to help, {first_name}. Which days and times suit you best?',
  'Thank you': 'Thanks for choosing {business_name}, {first_name}! Text us here any time.',
};

export async function addSavedReplies(week: SampleWeek): Promise<void> {
  for (const [index, [title, body]] of Object.entries(SAVED_REPLIES).entries()) {
    await week.step(`saved reply ${title}`, week.daysAgo(7, `11:0${index}`), (tx) =>
      savedReplies.insert(tx, { title, body, createdAt: tx.now }),
    );
  }
}

/** It goes before the threads begin, since a thread shows its texts in the order they were made. */
export function addCampaign(week: SampleWeek): Promise<void> {
  const draft = campaignDraft.parse({
    template:
      'Hi {first_name}, you can now text {business_name} at this number with any question, or to book a time.',
    tags: [tradeOf(week.business.industry).tags.regular],
    outsideHours: true,
  });
  return week.step('campaign', week.daysAgo(7, '13:15'), async (tx) => {
    const plan = await planBulkText(tx, draft);
    const candidates = plan.candidates.filter(
      ({ contactId, name }) => contactId === week.idOf(name),
    );
    if (candidates.every(({ leftOut }) => leftOut)) return;
    const { id } = await startCampaign(tx, await actAs(tx), draft, { ...plan, candidates });
    const texts = await tx.db
      .selectFrom('texts')
      .select('id')
      .where('subjectId', '=', id)
      .execute();
    for (const text of texts) await settleText(week, tx, text.id);
  });
}
