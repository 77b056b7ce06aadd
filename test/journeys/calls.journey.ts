import { conversationPath, formatPhone, jobPath } from '@sbm/contract';
import {
  button,
  carrierCalls,
  dialog,
  expect,
  expectAccessible,
  inboxRows,
  moveClock,
  newPhone,
  pricedJob,
  readClock,
  takeCalls,
  test,
  textsOnPhone,
  thread,
} from './support/index.ts';

test('a member proves their number on the first call, which is logged with its length', async ({
  team,
  morning,
  open,
}) => {
  const job = await pricedJob(team, morning, 'completed');
  const [own, customer] = [newPhone(), job.contactPhone];
  const page = await open(conversationPath(job.conversationId), { as: team.owner });
  async function call(count) {
    await expect.poll(() => carrierCalls(team)).toHaveLength(count);
    return (await carrierCalls(team)).at(-1)!;
  }

  await button(page, 'Call').click();
  const sheet = dialog(page, 'Your own phone');
  await sheet.getByLabel('Your mobile number').fill(formatPhone(team.business.phoneNumber!));
  await button(sheet, 'Text me a code').click();
  await expect(sheet).toContainText('This is the business number.');
  await sheet.getByLabel('Your mobile number').fill(formatPhone(own));
  await button(sheet, 'Text me a code').click();
  await expect.poll(() => textsOnPhone(team, own)).toHaveLength(1);
  await sheet
    .getByRole('textbox', { name: 'Code' })
    .fill((await textsOnPhone(team, own))[0]!.slice(0, 6));
  await expectAccessible(page);
  await button(sheet, 'Confirm and call').click();
  await expect(thread(page)).toContainText('Ringing your phone');

  const first = await call(1);
  await first.take(own);
  await first.make(customer, 'pick-up');
  await first.make(customer, 'hang-up', 185);
  await expect(thread(page)).toContainText('You called3 min 5 sec');

  await page.goto(jobPath(job.id));
  await button(page, /^Call/).click();
  await (await call(2)).make(own, 'own-voicemail');
  await page.goto(`/contacts/${job.contactId}`);
  await button(page, 'Call').click();
  expect((await call(3)).ringing).toEqual([own]);
});

test('a missed call becomes a lead, a voicemail and a text back', async ({
  team,
  morning,
  server,
  open,
}) => {
  const customer = newPhone();
  const app = await open('/inbox', { as: team.owner, size: 'desk' });
  await expect(app.getByText('Calls ring nobody.')).toBeVisible();
  await takeCalls(team.owner);
  await expect(app.getByText('Calls ring nobody.')).toBeHidden();

  const dev = await open('about:blank', { size: 'desk' });
  await dev.addInitScript(`sessionStorage.setItem('business', '${team.business.id}')`);
  await dev.goto('/dev');
  await dev.getByLabel('Their number').fill(customer);
  await button(dev, 'Call').click();
  await expect(inboxRows(app)).toContainText(/Lead.*Incoming call/);
  await button(dev.getByRole('group', { name: 'Dana Whitfield’s call' }), 'Own voicemail').click();
  await expect(dev.getByText('You have reached Hill Country Plumbing.')).toBeVisible();
  await expectAccessible(dev);
  await moveClock(server, (await readClock(server)).plus({ minutes: 1 }));
  await button(dev, 'Leave voicemail').click();
  await expect(dev.getByRole('log')).toContainText('Sorry we missed your call!');

  await expect(inboxRows(app)).toContainText(/Voicemail · \d min/);
  await inboxRows(app).click();
  await button(app, 'Play voicemail').click();
  await expect(app.getByRole('progressbar', { name: 'Played' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await expectAccessible(app);
  await button(app, 'Call back').click();
  for (const key of ['Pick up', 'Press 1', 'Let it ring out']) await button(dev, key).click();
  await expect(thread(app)).toContainText('You calledNo answer');

  await app.goto('/settings/calls');
  await app.getByRole('switch', { name: 'Ring me' }).click();
  await expect(app.getByText('Nobody’s phone would ring')).toBeVisible();
  await expectAccessible(app);
  await button(app, 'Business hours').click();
  await button(app, 'Set business hours').click();
  await expect(button(app, /^Business profile/)).toHaveAttribute('aria-current', 'false');
  await expect(app.getByText('Open now')).toBeVisible();
  await expectAccessible(app);
  await moveClock(server, morning.set({ hour: 19 }));
  await team.text(customer, 'Are you still there?');
  await expect(dev.getByRole('log')).toContainText('is closed right now');
});
