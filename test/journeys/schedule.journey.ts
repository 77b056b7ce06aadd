import {
  button,
  dialog,
  expect,
  expectAccessible,
  newPhone,
  test,
  textsOnPhone,
} from './support/index.ts';

async function book({ owner }, name, start, { minutes = 30, ...details } = {}) {
  const contact = await owner.call('createContact', { name, phone: newPhone() });
  return owner.call('createJob', {
    contactId: contact.id,
    service: 'Mowing',
    priceCents: 4500,
    start: start.toISO(),
    end: start.plus({ minutes }).toISO(),
    ...details,
  });
}

const calendar = (page) => page.getByRole('group', { name: 'Calendar' });
const block = (page, name) => button(calendar(page), new RegExp(` for ${name},`));
const choices = (page, name) => page.getByRole('group', { name }).getByRole('button');
const dayOf = (date) => `/schedule?date=${date.toISODate()}`;

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('the office books a repeating job on the calendar, drags, undoes, and moves a rainy day', async ({
  team,
  morning,
  open,
}) => {
  const luis = await team.addMember();
  const rainy = morning.plus({ weeks: 2 }).set({ weekday: 3, hour: 9 });
  const weekly = { assigneeId: team.owner.member.id, repeat: { unit: 'week' } };
  const maria = await book(team, 'Maria Alvarez', rainy, weekly);
  await book(team, 'Tom Becker', rainy.set({ hour: 11 }), { assigneeId: luis.member.id });
  const grace = await team.owner.call('createContact', {
    name: 'Grace Okafor',
    phone: newPhone(),
    address: '12 Elm St',
  });
  // Every time below is the business's, two hours ahead of this browser's.
  const device = { as: team.owner, size: 'desk', timezoneId: 'America/Los_Angeles' };
  const page = await open(dayOf(rainy), device);
  await expect(page.getByRole('heading', { name: 'Schedule', exact: true })).toBeAttached();
  await expect(block(page, 'Tom Becker')).toContainText('11 – 11:30 AM');
  const [danaAtNine, luisAtEleven] = [
    await middleOf(block(page, 'Maria Alvarez')),
    await middleOf(block(page, 'Tom Becker')),
  ];

  await page.mouse.click(luisAtEleven.x, danaAtNine.y);
  await button(page, 'Customer').click();
  await button(page, /Grace Okafor/).click();
  await button(page, 'Mowing 30 min · $45.00').click();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue('12 Elm St');
  await button(page, 'Repeat: Does not repeat').click();
  await dialog(page, 'Repeat').getByText('Every 2 weeks').click();
  await page.getByLabel('Ends, time').fill('08:00');
  await button(dialog(page, 'Book a job'), 'Book job').click();
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await page.getByLabel('Ends, time').fill('09:30');
  await expectAccessible(page);
  await button(page, 'Book and text').click();
  await expect(block(page, 'Grace Okafor')).toHaveAccessibleName(/9 – 9:30 AM, Luis Ortega$/);

  await page.mouse.move(danaAtNine.x, danaAtNine.y);
  await page.mouse.down();
  await page.mouse.move(luisAtEleven.x, luisAtEleven.y, { steps: 3 });
  await page.mouse.up();
  await expect(block(page, 'Maria Alvarez')).toHaveAccessibleName(/11 – 11:30 AM, Luis Ortega$/);
  await expect(page.getByText('Overlaps Mowing for Tom Becker')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(block(page, 'Maria Alvarez')).toHaveAccessibleName(/9 – 9:30 AM, Dana Whitfield$/);

  await button(page, 'Week').click();
  await button(page, 'Select jobs').click();
  await button(page, /^Wed, .* 3 jobs$/).click();
  await expectAccessible(page);
  await button(page, 'Move').click();
  const saturday = rainy.plus({ days: 3 }).toFormat('ccc, LLL d');
  await button(dialog(page, 'Move 3 jobs'), `${saturday} No jobs`).click();
  await button(page, 'Move 3 jobs').click();
  await expect(button(page, `${saturday} 3 jobs`)).toBeVisible();
  await expect
    .poll(() => textsOnPhone(team, maria.contactPhone))
    .toEqual([expect.stringContaining(`has moved to ${saturday} at 9:00 AM`)]);

  await block(page, 'Grace Okafor').click();
  await button(page, 'Edit').click();
  await button(page, 'This and following').click();
  await expect(dialog(page, 'Edit job')).toContainText('Every 2 weeks on Wednesday');
  await button(dialog(page, 'Edit job'), 'Dismiss').click();
  await button(page, 'Cancel job').click();
  await button(page, 'This and following').click();
  await button(page, 'Cancel jobs').click();
  await expect
    .poll(async () => (await textsOnPhone(team, grace.phone)).at(-1))
    .toContain('and so are the regular ones after it');

  await page.goto(dayOf(rainy.plus({ weeks: 130 })));
  await expect(block(page, 'Maria Alvarez')).toHaveAccessibleName(/Wednesday, 9 – 9:30 AM/);
  await expect(block(page, 'Grace Okafor')).toBeHidden();
});

test('a clinic books a lead at a free time in four taps, and no job hides another', async ({
  team,
  morning,
  open,
}) => {
  const mine = { assigneeId: team.owner.member.id, service: 'Infusion', minutes: 240 };
  const names = ['Maria Alvarez', 'Tom Becker', 'Grace Okafor'];
  for (const name of names) await book(team, name, morning, mine);
  await book(team, 'Nia Owl', morning.set({ hour: 22 }), mine);
  const lead = await team.newLead();
  const { contactId } = lead;
  await team.owner.call('updateBusiness', { industry: 'healthcare' });
  await team.owner.call('updateContact', { contactId, address: '12 Elm St' });

  const page = await open(`/inbox/${lead.id}`, { as: team.owner });
  await button(page, 'Book').click();
  await choices(page, 'Services used before').click();
  await choices(page, 'Free times').first().click();
  await expectAccessible(page);
  await button(page, 'Book and text').click();
  const nextWorkday = morning.plus({ days: morning.weekday === 5 ? 3 : 1 });
  await expect
    .poll(() => textsOnPhone(team, lead.contactPhone))
    .toEqual([
      expect.stringContaining(`Plumbing on ${nextWorkday.toFormat('ccc, LLL d')} at 8:00 AM`),
    ]);
  expect(await team.conversationWith(lead.contactPhone)).toMatchObject({ isLead: false });
  const { items } = await team.owner.call('listContactJobs', { contactId });
  expect(items).toMatchObject([{ service: 'Infusion', priceCents: 4500, address: '' }]);

  await page.goto('/schedule');
  for (const name of [...names, 'Nia Owl']) await block(page, name).tap({ trial: true });
  await expectAccessible(page);
  await page.goto(dayOf(morning.plus({ days: 1 })));
  await expect(block(page, 'Nia Owl')).toContainText('Until 2 AM');
  await button(page, 'Week').click();
  await expect(block(page, 'Nia Owl')).toHaveCount(2);
  await expectAccessible(page);
});

test('a job cancelled in the office stays so when a phone reconnects with its start, and the technician is told', async ({
  team,
  morning,
  open,
}) => {
  const luis = await team.addMember();
  const his = { assigneeId: luis.member.id };
  const cancelled = await book(team, 'Maria Alvarez', morning.set({ hour: 11 }), his);
  const kept = await book(team, 'Tom Becker', morning.set({ hour: 12 }), his);
  await book(team, 'Grace Okafor', morning, { assigneeId: team.owner.member.id });
  const statusOf = async ({ id }) => (await team.owner.call('getJob', { jobId: id })).status;

  const page = await open('/schedule', { as: luis });
  await expect(block(page, 'Tom Becker')).toBeVisible();
  await expect(block(page, 'Grace Okafor')).toBeHidden();
  await block(page, 'Maria Alvarez').click();
  await expect(button(page, 'Start job')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Start job').click();
  await expect(button(page, 'Complete job')).toBeVisible();
  await button(page, 'Back').click();
  await block(page, 'Tom Becker').click();
  await button(page, 'Start job').click();
  await team.owner.call('updateJob', { jobId: cancelled.id, status: 'cancelled' });
  await page.context().setOffline(false);

  await expect(
    page.getByText('The job for Maria Alvarez was not marked in progress'),
  ).toBeVisible();
  await expect.poll(() => statusOf(kept)).toBe('in_progress');
  expect(await statusOf(cancelled)).toBe('cancelled');
  await page.goto(`/schedule/jobs/${cancelled.id}`);
  await expect(page.getByText('This job is off the schedule.')).toBeVisible();
  await expect(page.getByText(/^This job is already cancelled/)).toBeVisible();
});

test('jobs that arrive before the team get one column each', async ({ team, open }) => {
  await team.owner.dev('/sample-week', { businessId: team.business.id });
  const page = await open('/health', { as: team.owner, size: 'desk', serviceWorkers: 'block' });
  const unassigned = page.getByText('Unassigned', { exact: true });
  await page.route('**/api/members*', async (route) => {
    await unassigned.first().waitFor();
    await route.continue();
  });
  await page.goto('/schedule');
  await expect(page.getByText('Luis Ortega', { exact: true })).toBeVisible();
  await expect(unassigned).toHaveCount(1);
});
