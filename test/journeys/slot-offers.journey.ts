import {
  button,
  dialog,
  expect,
  expectAccessible,
  newPhone,
  test,
  textsOnPhone,
} from './support/index.ts';

async function bookAmongCustomers({ owner }, morning) {
  const [maria, tom, grace] = await Promise.all(
    ['Maria Alvarez', 'Tom Becker', 'Grace Okafor'].map((name) =>
      owner.call('createContact', { name, phone: newPhone(), isCustomer: true }),
    ),
  );
  const start = morning.plus({ days: 3 }).set({ hour: 14 });
  const job = await owner.call('createJob', {
    contactId: maria.id,
    assigneeId: owner.member.id,
    service: 'Drain cleaning',
    start: start.toISO(),
    end: start.plus({ hours: 1 }).toISO(),
  });
  return { maria, tom, grace, job, slotTime: `${start.toFormat('ccc, LLL d')} at 2:00 PM` };
}

async function send(page) {
  await button(page, 'Send to 2 people').click();
  await button(page, 'Send now').click();
  await expect(shown(page, '2 of 2 sent')).toBeVisible();
}

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const linkSentTo = async (team, { phone }) =>
  /http\S+/.exec((await textsOnPhone(team, phone))[0])[0];

test('Acceptance 5: past customers are offered a cancelled slot, and the first to claim it is booked', async ({
  team,
  morning,
  open,
}) => {
  const { maria, tom, grace, job, slotTime } = await bookAmongCustomers(team, morning);
  const page = await open(`/schedule/jobs/${job.id}`, { as: team.owner });
  await button(page, 'Cancel job').click();
  await button(page, 'Cancel and promote this slot').click();
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(slotTime);
  await expectAccessible(page);
  await send(page);
  await expectAccessible(page);
  for (const { phone } of [tom, grace]) {
    expect(await textsOnPhone(team, phone)).toEqual([expect.stringContaining(slotTime)]);
  }
  expect((await textsOnPhone(team, maria.phone)).join()).not.toContain('opening');

  const toms = await open(await linkSentTo(team, tom), { timezoneId: 'America/Los_Angeles' });
  const graces = await open(await linkSentTo(team, grace));
  await expect(toms.getByRole('main')).toContainText('2:00 PM to 3:00 PM');
  await expectAccessible(toms);
  await button(toms, 'Book this time').click();
  await expect(toms.getByRole('heading')).toHaveText('You’re booked');
  await button(graces, 'Book this time').click();
  await expect(graces.getByRole('heading')).toHaveText('Sorry, this time is taken');

  await expect
    .poll(() => textsOnPhone(team, tom.phone))
    .toContainEqual(expect.stringContaining('It is yours'));
  await button(page, 'Booked by Tom Becker').click();
  await expect(button(page, 'Start job')).toBeVisible();
});

test("a deleted job's slot is offered under a chosen service, and stopped after its texts went", async ({
  team,
  morning,
  open,
}) => {
  const { tom, job } = await bookAmongCustomers(team, morning);
  const page = await open(`/schedule/jobs/${job.id}`, { as: team.owner, size: 'desk' });
  await button(page, 'More actions').click();
  await button(page, 'Delete job').click();
  await button(dialog(page, 'Delete this job?'), 'Delete job').click();
  await button(page, 'Promote this slot').click();
  await expect(button(page, 'Send to 2 people')).toBeVisible();
  await page.reload();
  await page.getByRole('textbox', { name: 'Book it as' }).fill('Water heater check');
  await send(page);
  const toms = await open(await linkSentTo(team, tom));
  await expect(toms.getByRole('main')).toContainText('Water heater check');

  await button(page, 'Stop offer').click();
  await button(page.getByLabel('Stop this offer?'), 'Stop offer').click();
  await expect(shown(page, 'Nobody can book through this offer any more.')).toBeVisible();
  await button(toms, 'Book this time').click();
  await expect(toms.getByRole('heading')).toHaveText('This time is no longer open');
});
