import { conversationPath } from '@sbm/contract';
import {
  button,
  expect,
  expectAccessible,
  inboxRows,
  reply,
  test,
  textsOnPhone,
  thread,
} from './support/index.ts';

test('Acceptance 11: a text written offline is queued with a banner, and goes on reconnecting', async ({
  team,
  open,
}) => {
  const { id, contactPhone } = await team.newLead();
  const page = await open(conversationPath(id), { as: team.owner });
  await expect(thread(page)).toContainText('Need a quote for AC repair');

  await page.context().setOffline(true);
  await reply(page, 'On my way');
  await expect(page.getByText('You’re offline. 1 text will go when you reconnect.')).toBeVisible();
  await expect(thread(page)).toContainText('Queued');
  await expectAccessible(page);
  expect(await textsOnPhone(team, contactPhone)).toEqual([]);

  await page.context().setOffline(false);
  await expect(thread(page)).toContainText('Delivered');
  await expect(page.getByText('You’re offline')).toBeHidden();
  expect(await textsOnPhone(team, contactPhone)).toEqual(['On my way']);
});

test('three offline replies survive a reload without a connection, and go once, in order', async ({
  team,
  open,
}) => {
  const replies = ['In the basement now', 'It is the valve', 'Fixed by 3'];
  const { contactPhone } = await team.newLead();
  const page = await open('/', { as: team.owner });
  await inboxRows(page).click();
  await expect(thread(page)).toContainText('Need a quote for AC repair');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  for (const text of replies) await reply(page, text);
  await expect(page.getByText('3 texts will go')).toBeVisible();
  await page.reload();
  await expect(page.getByText('3 texts will go')).toBeVisible();
  for (const text of ['Need a quote for AC repair', ...replies])
    await expect(thread(page)).toContainText(text);

  await button(page, 'Back').click();
  await expect(inboxRows(page)).toContainText('Fixed by 3');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('Sign out and lose 3 unsent texts?')).toBeVisible();
  await button(page, 'Stay signed in').click();

  // A second tab shares the outbox, and must not send it too.
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await inboxRows(secondTab).click();
  await page.context().setOffline(false);
  await expect(thread(secondTab)).not.toContainText(/Queued|Sent/);
  await expect(thread(secondTab)).toContainText('Delivered');
  expect(await textsOnPhone(team, contactPhone)).toEqual(replies);
});
