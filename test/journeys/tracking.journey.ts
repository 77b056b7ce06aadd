import { conversationPath, jobPath, MINUTE } from '@sbm/contract';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  moveClock,
  newPhone,
  readClock,
  reply,
  test,
  textsOnPhone,
  thread,
} from './support/index.ts';

const ON_THE_ROAD = {
  permissions: ['geolocation'],
  geolocation: { latitude: 30.2551, longitude: -97.7622 },
};

async function bookVisit({ owner }, { member }, at, { name = 'Priya Nair', ...details } = {}) {
  const contact = await owner.call('createContact', {
    name,
    phone: newPhone(),
    address: '12 Pecan Street, Austin',
  });
  return owner.call('createJob', {
    contactId: contact.id,
    assigneeId: member.id,
    service: 'Drain cleaning',
    priceCents: 12_000,
    remind: false,
    start: at.plus({ hours: 1 }).toISO(),
    end: at.plus({ hours: 2 }).toISO(),
    ...details,
  });
}

/** The second tap falls on whatever has just taken the button's place. */
async function doubleTap(control) {
  await control.click({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const label = element.ariaLabel;
    element.click();
    while (element.isConnected && element.ariaLabel === label)
      await new Promise(requestAnimationFrame);
    document
      .elementFromPoint(x + width / 2, y + height / 2)
      ?.closest('button')
      ?.click();
  });
}

const sessionsOf = async (team) => (await team.owner.call('listTrackingSessions')).items;

test('Acceptance 8: with location denied, Share location explains and links to Settings, and no session is created', async ({
  team,
  morning,
  open,
}) => {
  const lead = await team.newLead();
  const job = await bookVisit(team, team.owner, morning);
  const page = await open(conversationPath(lead.id), { as: team.owner, permissions: [] });
  const explanation = dialog(page, 'Allow location to share it');

  await button(page, 'Share location').click();
  await expect(explanation).toContainText('to show your customer how close you are');
  await button(explanation, 'Open Settings').click();
  await expect(explanation).toContainText('set Location to Allow');
  await expectAccessible(page);

  await page.goto(jobPath(job.id));
  await button(page, 'On my way').click();
  await expect(explanation).toBeVisible();
  expect(await team.owner.call('getJob', { jobId: job.id })).toMatchObject({ status: 'scheduled' });
  await button(explanation, 'Text without a map').click();
  await expect(page.getByText('Location not shared')).toBeVisible();
  await expect
    .poll(() => textsOnPhone(team, job.contactPhone))
    .toEqual(['Hi Priya, Dana from Hill Country Plumbing is on the way.']);
  expect(await sessionsOf(team)).toEqual([]);
});

test('Acceptance 9: the customer follows the van past a red light, and sees "Tracking ended" when the job starts', async ({
  server,
  team,
  morning,
  open,
}) => {
  const luis = await team.addMember();
  const job = await bookVisit(team, luis, morning);
  const office = await open('/schedule', { as: team.owner, size: 'desk' });
  const enRoute = office.getByRole('group', { name: 'En route' });
  const van = await open(jobPath(job.id), { as: luis, ...ON_THE_ROAD });

  await button(van, 'On my way').click();
  await expect(van.getByText('Sharing location with Priya')).toBeVisible();
  await expect(enRoute).toContainText(/Luis to Priya Nair.*updated just now/);
  await expectAccessible(van);
  const [{ url }] = await sessionsOf(team);
  await expect
    .poll(() => textsOnPhone(team, job.contactPhone))
    .toEqual([expect.stringContaining(url)]);

  const customer = await open(url);
  const marker = customer.getByRole('img', { name: 'Latest location' });
  await expect(customer.getByRole('heading')).toHaveText('Luis is on the way');
  await expect(marker).toBeVisible();
  await expectAccessible(customer);
  const before = await marker.boundingBox();
  await van.context().setGeolocation({ latitude: 30.2571, longitude: -97.7622 });
  await expect.poll(async () => (await marker.boundingBox()).y).toBeLessThan(before.y - 20);

  // Five minutes pass with no word from the van, which then reports without having moved.
  await van.context().setOffline(true);
  await moveClock(server, (await readClock(server)).plus({ minutes: 5 }));
  await expect(customer.getByText(/Location as of 10:0\d AM, [56]\sminutes\sago/)).toBeVisible();
  await van.clock.setSystemTime(Date.now() + 5 * MINUTE);
  await van.context().setOffline(false);
  await expect(customer.getByText(/Location as of .*, just\snow/)).toBeVisible();

  await button(van, 'Start job').click();
  await expect(customer.getByRole('heading')).toHaveText('Tracking ended');
  await expect(marker).toBeHidden();
  expect(await customer.content()).not.toContain('30.25');
  await expect(van.getByText('Sharing location with Priya')).toBeHidden();
  await expect(enRoute).toBeHidden();
});

test('from a conversation, Share location offers Book, takes the one job, or asks which', async ({
  team,
  morning,
  open,
}) => {
  const { id, contactId } = await team.newLead();
  const page = await open(conversationPath(id), { as: team.owner, ...ON_THE_ROAD });
  await button(page, 'Share location').click();
  await button(dialog(page, 'Book a job first'), 'Book').click();
  await expect(page.getByLabel('Service', { exact: true })).toBeVisible();
  await page.reload();

  const first = await bookVisit(team, team.owner, morning, { contactId });
  await button(page, 'Share location').click();
  await expect.poll(() => sessionsOf(team)).toMatchObject([{ jobId: first.id }]);
  await button(page, 'Stop sharing location').click();
  await expect.poll(() => sessionsOf(team)).toEqual([]);

  const second = await bookVisit(team, await team.addMember(), morning.plus({ hours: 3 }), {
    contactId,
    service: 'Water heater',
  });
  await button(page, 'Share location').click();
  await button(dialog(page, 'Which job are you going to?'), /^Water heater/).click();
  await button(dialog(page, 'This job is assigned to Luis Ortega'), 'I’m going').click();
  await expect.poll(async () => (await team.owner.call('listLastPoints')).items).toHaveLength(1);
  const [{ jobId, url }] = await sessionsOf(team);
  expect(jobId).toBe(second.id);

  const customer = await open('/health');
  await customer.route('**/stand-in-tiles/**', (route) => route.abort());
  await customer.goto(url);
  await expect(customer.getByText('The street map could not be loaded.')).toBeVisible();
  await expect(customer.getByText(/Location as of/)).toBeVisible();
  await team.owner.call('deleteContact', { contactId });
  await expect(customer.getByRole('heading')).toHaveText('Tracking ended');
});

test('a whole visit offline: jobs that were never opened are worked, and each thing happens once, in order, at its true time', async ({
  server,
  team,
  morning,
  open,
}) => {
  const { owner } = team;
  const luis = await team.addMember();
  await owner.call('createChecklist', { service: 'Drain cleaning', items: ['Clear the trap'] });
  const today = await bookVisit(team, luis, morning);
  const tomorrow = await bookVisit(team, luis, morning.plus({ days: 1 }), { name: 'Ben Sorensen' });
  await team.text(today.contactPhone, 'Use the side door');
  await team.text(today.contactPhone, 'Thanks');

  const page = await open('/settings', { as: luis, ...ON_THE_ROAD });
  const device = page.context();
  await page.waitForFunction(() => {
    const stored = JSON.stringify({ ...localStorage });
    const hasDocs = stored.split('Clear the trap').length > 2;
    return navigator.serviceWorker.controller && hasDocs && stored.includes('Use the side door');
  });
  await device.setOffline(true);

  await page.goto('/schedule');
  await button(page, /Priya Nair/).click();
  await doubleTap(button(page, 'On my way'));
  await expect(page.getByText(/No signal\. Your text goes without a map/)).toBeVisible();
  await doubleTap(button(page, 'Start job'));
  await button(page, /^Live doc/).click();
  await page.getByRole('checkbox', { name: 'Clear the trap' }).click();
  await button(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Roots in the line');
  await button(page, 'Back').click();
  await button(page, /^Conversation/).click();
  await expect(thread(page)).toContainText('Use the side door');
  await reply(page, 'All clear now');
  await expect(thread(page)).toContainText('Queued');
  await page.goto(`/contacts/${today.contactId}`);
  await expect(page.getByText('12 Pecan Street, Austin')).toBeVisible();

  await page.goto(jobPath(today.id));
  await doubleTap(button(page, 'Complete job'));
  await page.getByText('Cash, cheque or other').click();
  await button(page, 'Record payment').click();
  await expect(page.getByText('Paid in full')).toBeVisible();
  await expectAccessible(page);

  await page.goto(jobPath(tomorrow.id));
  for (const step of ['On my way', 'I’m going', 'Start job', 'Complete job', 'Send request'])
    await button(page, step).click();
  await expect(dialog(page, 'Request payment')).toBeHidden();
  await page.close();

  const closedAt = await readClock(server);
  await moveClock(server, closedAt.plus({ hours: 2 }));
  await device.setOffline(false);
  await (await device.newPage()).goto('/');

  await expect
    .poll(() => textsOnPhone(team, tomorrow.contactPhone))
    .toEqual([expect.stringContaining('$120.00')]);
  expect(await textsOnPhone(team, today.contactPhone)).toEqual(['All clear now']);
  const job = await owner.call('getJob', { jobId: today.id });
  const { blocks } = (await owner.call('getLiveDoc', { jobId: today.id })).content;
  const payments = (await owner.call('listPayments', { jobId: today.id })).items;
  const text = (await team.thread({ id: today.conversationId })).find(
    ({ body }) => body === 'All clear now',
  );
  expect(job).toMatchObject({ status: 'completed', paidCents: 12_000 });
  expect(blocks).toMatchObject([{ checked: true }, { text: 'Roots in the line' }]);
  expect(payments).toMatchObject([{ method: 'cash' }]);
  const times = [
    job.startedAt,
    blocks[0].checkedAt,
    text.createdAt,
    job.completedAt,
    payments[0].paidAt,
    closedAt.plus({ minutes: 1 }).toISO(),
  ].map((time) => new Date(time).toISOString());
  expect(times).toEqual(times.toSorted());
});
