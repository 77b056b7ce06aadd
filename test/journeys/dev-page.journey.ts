import { formatPhone } from '@sbm/contract';
import {
  button,
  createTeam,
  expect,
  expectAccessible,
  inboxRows,
  reply,
  test,
  thread,
} from './support/index.ts';

test('the /dev page plays the customer, the carrier and the clock', async ({
  server,
  team,
  open,
}) => {
  // With a second business, the page asks which one is meant.
  await createTeam(server);
  const app = await open('/', { as: team.owner, size: 'desk' });
  const dev = await open('/dev', { size: 'desk' });
  await dev.getByLabel('Business', { exact: true }).selectOption(team.business.id);
  await expect(dev.getByText(`To ${team.owner.member.email}`)).toBeVisible();
  await button(dev, 'Collect the team’s pushes').click();
  await expect(button(dev, 'Collecting pushes')).toBeVisible();

  await dev.getByLabel('Their number').fill('646 555 0142');
  await dev.getByLabel('Text message').fill('Need a quote for AC repair');
  await button(dev, 'Send').click();
  await expect(dev.getByText(`New lead: ${formatPhone('+16465550142')}`)).toBeVisible();

  await inboxRows(app).click();
  await dev.getByRole('combobox', { name: 'Carrier' }).selectOption('Rejects');
  await expect.poll(() => team.owner.dev('/faults')).toMatchObject({ carrier: 'rejects' });
  await reply(app, 'Prices are at https://example.com/prices');
  await expect(thread(app)).toContainText('Failed');
  await team.owner.dev('/faults', { carrier: 'ok' });
  await button(app, 'Retry').click();
  await expect(dev.getByRole('log').getByRole('link')).toHaveText('https://example.com/prices');

  await dev.getByRole('combobox', { name: 'Payment provider' }).selectOption('Down');
  await expect.poll(() => team.owner.attempt('getPayoutStatus')).toMatchObject({ status: 503 });

  await button(dev, 'Next 9 PM').click();
  await expect(dev.getByRole('region', { name: 'Clock' })).toContainText('9:00 PM');
  await expectAccessible(dev);
});
