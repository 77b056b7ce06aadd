import { readFile } from 'node:fs/promises';
import { conversationPath, jobPath } from '@sbm/contract';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  moveClock,
  pay,
  paymentsSection,
  pricedJob,
  requestAll,
  REVIEW_URL,
  test,
  textedLink,
  textsOnPhone,
  thread,
} from './support/index.ts';

test('Acceptance 6: a payment of 120.00 through the link shows as Paid, and an invite follows after the delay', async ({
  server,
  team,
  morning,
  open,
}) => {
  await team.owner.call('updateBusiness', { reviewUrl: REVIEW_URL });
  const job = await pricedJob(team, morning, 'in_progress');
  const page = await open(jobPath(job.id), { as: team.owner });

  await button(page, 'Complete job').click();
  await expect(dialog(page, 'Request payment')).toContainText(
    'requests $120.00 for Drain cleaning',
  );
  await expectAccessible(page);
  await button(page, 'Send request').click();
  await expect(paymentsSection(page)).toContainText('Unpaid');

  await pay(await open(await textedLink(team, job.contactPhone)));
  await expect(button(paymentsSection(page), /Online.*\$120\.00 Paid$/)).toBeVisible();
  await expect(paymentsSection(page)).toContainText('Paid in full');

  await page.goto(conversationPath(job.conversationId));
  await expect(thread(page)).toContainText(/Goes out: Today 11:0\d AM/);
  await expectAccessible(page);
  expect(await textsOnPhone(team, job.contactPhone)).toHaveLength(1);
  await moveClock(server, morning.plus({ minutes: 70 }));
  await expect(thread(page)).toContainText('Review invite sent');
  await expect
    .poll(() => textsOnPhone(team, job.contactPhone))
    .toEqual([expect.stringContaining('$120.00'), expect.stringContaining(REVIEW_URL)]);
});

test('a request outlasts a mistyped amount, an outage and a declined card', async ({
  team,
  morning,
  open,
}) => {
  const job = await pricedJob(team, morning, 'completed');
  const page = await open(conversationPath(job.conversationId), { as: team.owner, size: 'desk' });
  const sheet = dialog(page, 'Request payment');
  const amount = sheet.getByLabel('Amount');

  await button(page, 'Request payment').click();
  await expect(amount).toHaveValue('$120.00');
  await amount.fill('19,99');
  await amount.press('Enter');
  await expect(sheet).toContainText('with a point before the cents');

  await team.owner.dev('/faults', { payments: 'down' });
  await amount.fill('19.99');
  await amount.press('Enter');
  await expect(sheet).toContainText('Payment service unavailable');
  expect((await team.owner.call('listPaymentRequests')).items).toEqual([]);
  await team.owner.dev('/faults', { payments: 'ok' });
  await button(sheet, 'Send request').click();
  await expect(button(thread(page), '$19.99 Unpaid')).toBeVisible();

  const customer = await open(await textedLink(team, job.contactPhone));
  await button(customer, 'Pay $19.99').click();
  await button(customer, 'Decline the card').click();
  await expect(button(thread(page), '$19.99 Failed')).toBeVisible();
  await expect(customer.getByRole('alert')).toContainText('you were not charged');
  await expectAccessible(customer);

  await button(page, 'Request payment').click();
  await expect(sheet).toContainText('A request for $19.99 is still open on this job');
  await expect(button(sheet, 'Send request')).toBeHidden();
  await button(sheet, 'Resend link').click();
  await expect.poll(() => textsOnPhone(team, job.contactPhone)).toHaveLength(2);

  await pay(customer);
  await expectAccessible(customer);
  await expect(button(thread(page), '$19.99 Paid')).toHaveCount(2);
  await button(page, 'Request payment').click();
  await expect(amount).toHaveValue('$100.01');
});

test('cash taken offline closes the link, and an owner can void it', async ({
  team,
  morning,
  open,
}) => {
  const job = await pricedJob(team, morning, 'completed');
  const linkUrl = await requestAll(team, job);
  const page = await open(jobPath(job.id), { as: team.owner });
  await expect(paymentsSection(page)).toContainText('Unpaid');

  await page.context().setOffline(true);
  await button(page, 'Record cash or cheque').click();
  await expect(dialog(page, 'Record payment')).toContainText('closes the open link for $120.00');
  await page.getByLabel('Amount').fill('100');
  await button(page, 'Record payment').click();
  await expect(paymentsSection(page)).toContainText('$20.00 owed');
  await expect(button(page, /Cash.*\$100\.00 Queued/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(paymentsSection(page)).toContainText('Cancelled');
  await expect(paymentsSection(page)).toContainText('$20.00 owed');
  await expect((await open(linkUrl)).getByText('There is nothing to pay here.')).toBeVisible();

  await button(page, /Cash.*\$100\.00 Paid/).click();
  await button(page, 'Void').click();
  await button(page, 'Void entry').click();
  await expect(button(page, 'Refund')).toBeHidden();
  await button(page, 'Back').click();
  await expect(paymentsSection(page)).toContainText('$120.00 owed');
});

test('a deposit asked for offline waits, goes once, and can be cancelled', async ({
  team,
  morning,
  open,
}) => {
  const job = await pricedJob(team, morning, 'in_progress');
  const page = await open(conversationPath(job.conversationId), { as: await team.addMember() });
  await button(page, 'Request payment').click();
  await expect(page.getByLabel('Amount')).toHaveValue('$120.00');

  await page.context().setOffline(true);
  await page.getByLabel('Amount').fill('$40');
  await page.getByRole('checkbox', { name: 'This is a deposit' }).press('Space');
  await button(page, 'Send request').click();
  await expect(page.getByText('The request for $40.00 will go when you reconnect.')).toBeVisible();

  await page.context().setOffline(false);
  await button(thread(page), '$40.00 Unpaid').click();
  await button(dialog(page, 'Deposit request'), 'Cancel request').click();
  await button(dialog(page, 'Cancel the request for $40.00?'), 'Cancel request').click();
  await expect(dialog(page, 'Deposit request')).toContainText('The link no longer takes payment.');
  expect((await team.owner.call('listPaymentRequests')).items).toMatchObject([
    { jobId: job.id, amountCents: 4000, isDeposit: true, status: 'cancelled' },
  ]);

  await page.goto('/payments?view=received');
  await expect(page.getByText('Nothing came in')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Lists' })).not.toContainText('$');
  await expect(button(page, 'Export CSV')).toBeHidden();
});

test('an owner bills from Payments, refunds a part, and exports both', async ({
  team,
  morning,
  open,
}) => {
  const job = await pricedJob(team, morning, 'completed');
  const page = await open('/inbox', { as: team.owner, size: 'desk' });
  await page.getByRole('tab', { name: 'Payments' }).click();
  await button(page, /^Priya Nair Drain cleaning/).click();
  await button(page, 'Send request').click();
  await expect(button(page, 'Outstanding $120.00 1 request')).toBeVisible();
  await pay(await open(await textedLink(team, job.contactPhone)));

  await button(page, 'Received $120.00 This month').click();
  await expectAccessible(page);
  await button(page, /^Priya Nair.*Paid$/).click();
  await button(page, 'Refund').click();
  const amount = page.getByLabel('Amount');
  await amount.fill('120.01');
  await amount.press('Enter');
  await expect(page.getByText('You can refund at most $120.00.')).toBeVisible();
  await amount.fill('20');
  await button(dialog(page, 'Refund'), 'Refund').click();
  await button(page, 'Refund $20.00').click();
  await expect(page.getByText('$20.00 refunded')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(button(page, 'Received $100.00 This month')).toBeVisible();
  await page.reload();
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/Payment,Online,120(\.00)?,USD[^]*Refund,Online,-20(\.00)?,USD/);
});

test('a round of jobs is billed together, without one that is unticked or opted out', async ({
  team,
  morning,
  open,
}) => {
  const [, stopped, ...billed] = await Promise.all(
    [0, 1, 2, 3].map((hours) => pricedJob(team, morning.minus({ hours }), 'completed')),
  );
  await team.text(stopped.contactPhone, 'STOP');
  const page = await open('/payments', { as: team.owner });
  await button(page, 'Request 4 payments together').click();
  await page.getByRole('checkbox').first().click();
  await button(page, 'Send 3 requests for $360.00').click();
  await expect(page.getByText('2 requests sent. 1 could not go.')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([/Drain cleaning/, /opted out/]);
  await expectAccessible(page);
  const { items } = await team.owner.call('listPaymentRequests');
  expect(items.map(({ jobId }) => jobId).sort()).toEqual(billed.map(({ id }) => id).sort());
});
