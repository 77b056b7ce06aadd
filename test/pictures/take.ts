// `npm run pictures`: takes the manual's pictures, of a new business with the sample week.
import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { conversationPath, jobPath, liveDocPath } from '@sbm/contract';
import { expect, REVIEW_URL, test } from '../journeys/support/index.ts';

const FOLDER = new URL('../../docs/pictures/', import.meta.url);

async function take(name: string, page: Page, showing: string | RegExp): Promise<void> {
  await expect(page.getByText(showing).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
  await page.waitForFunction('[...document.images].every((image) => image.complete)');
  const path = fileURLToPath(new URL(`${name}.png`, FOLDER));
  await page.screenshot({ path, animations: 'disabled' });
  await page.close();
}

function needed<Item>(item: Item | undefined): Item {
  if (!item) throw new Error('The sample week no longer has what this picture shows.');
  return item;
}

test('the manual’s pictures', async ({ team, morning, open }) => {
  const { owner, business } = team;
  const phone = { as: owner, serviceWorkers: 'block' } as const;
  const desk = { ...phone, size: 'desk' } as const;
  await owner.call('updateBusiness', { reviewUrl: REVIEW_URL });
  await owner.dev('/sample-week', { businessId: business.id });

  const conversations = await owner.call('listConversations', { q: 'Aisha Coleman' });
  const inbox = await open(conversationPath(needed(conversations.items[0]).id), desk);
  await take('inbox', inbox, 'Tasha was there last');

  await take('schedule', await open('/schedule', desk), 'Helen Prescott');

  const today = await owner.call('listJobs', {
    from: morning.startOf('day').toJSDate().toISOString(),
    to: morning.endOf('day').toJSDate().toISOString(),
  });
  const started = needed(today.items.find(({ status }) => status === 'in_progress'));
  await take('job', await open(jobPath(started.id), phone), /of \d done/);
  await take('live-doc', await open(liveDocPath(started.id), phone), 'Team only');

  const trip = needed((await owner.call('listTrackingSessions', {})).items[0]);
  await take('tracking', await open(trip.url), /Location as of/);

  const workbench = await open('/dev', { size: 'desk' });
  await workbench.getByLabel('Text as').selectOption({ label: 'Aisha Coleman' });
  await take('dev-page', workbench, 'All good so far');
});
