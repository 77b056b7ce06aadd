import { conversationPath } from '@sbm/contract';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  pay,
  pricedJob,
  requestAll,
  REVIEW_URL,
  test,
  textsOnPhone,
  thread,
} from './support/index.ts';

test('Acceptance 7: with no review URL a payment creates no invite, and the owner is led to add one', async ({
  team,
  morning,
  open,
}) => {
  const job = await pricedJob(team, morning, 'completed');
  await pay(await open(await requestAll(team, job)));
  const page = await open(conversationPath(job.conversationId), { as: team.owner });
  await expect(thread(page)).toContainText('Paid $120.00 online');
  await expect(thread(page)).not.toContainText('Review invite');
  expect((await team.owner.call('listReviewInvites')).items).toEqual([]);

  await button(page, 'Send review invite').click();
  await button(dialog(page, 'There is no review URL yet'), 'Add review URL').click();
  await page.getByRole('textbox', { name: 'Review URL' }).fill(REVIEW_URL);
  await button(page, 'At once').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Review settings saved')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Billing').click();
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Payment reminder' }).click();
  await button(page, /^Currency/).click();
  await button(page, 'Canadian dollars (CAD)').click();
  await button(page, 'Use CAD').click();
  await expect
    .poll(() => team.owner.call('getBusiness'))
    .toMatchObject({
      reviewUrl: REVIEW_URL,
      reviewDelayMinutes: 0,
      settings: { currency: 'CAD', paymentReminders: false },
    });
});

test('a waiting invite is cancelled or sent now, and another within 90 days asks first', async ({
  team,
  open,
}) => {
  await team.owner.call('updateBusiness', { reviewUrl: REVIEW_URL });
  const { id, contactId, contactPhone } = await team.newLead();
  const payCash = () =>
    team.owner.call('recordPayment', { contactId, method: 'cash', amountCents: 5000 });
  const page = await open(conversationPath(id), { as: team.owner });

  await payCash();
  await button(thread(page), 'Cancel').click();
  await expect(thread(page)).toContainText('Dana Whitfield cancelled it.');
  await payCash();
  await button(thread(page), 'Send now').click();
  await expect.poll(() => textsOnPhone(team, contactPhone)).toHaveLength(1);
  await payCash();
  await expect(thread(page)).toContainText('They had one in the last 90 days.');

  await button(page, 'Send review invite').click();
  await button(dialog(page, 'Send another review invite?'), 'Send again').click();
  await expect.poll(() => textsOnPhone(team, contactPhone)).toHaveLength(2);
});
