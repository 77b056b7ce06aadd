import { jobPath, liveDocPath } from '@sbm/contract';
import { PIXEL } from '../support/everything.ts';
import {
  button,
  dialog,
  expect,
  expectAccessible,
  newPhone,
  test,
  textsOnPhone,
} from './support/index.ts';

const SERVICE = 'Water heater swap';

const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const line = (page, at) => page.getByRole('textbox').nth(at);
const lines = (page) =>
  page.getByRole('textbox').evaluateAll((all) => all.map(({ value }) => value));

async function book({ owner }, morning) {
  const { id } = await owner.call('createContact', { name: 'Maria Lopez', phone: newPhone() });
  const [start, end] = [1, 3].map((hours) => morning.plus({ hours }).toUTC().toISO());
  return owner.call('createJob', {
    contactId: id,
    service: SERVICE,
    notes: 'Pays late',
    start,
    end,
  });
}

test('Acceptance 12: a tick on one device shows on the other, and two can type in one line', async ({
  team,
  open,
  morning,
}) => {
  const desk = await open('/settings/checklists', { as: team.owner, size: 'desk' });
  await button(desk, 'New checklist').click();
  await desk.getByLabel('Service', { exact: true }).fill(SERVICE);
  await desk.getByLabel('Items').fill('- Shut off the water\n\n2. Drain the tank\n');
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect(desk.getByText('2 items: Shut off the water, Drain the tank')).toBeVisible();

  const job = await book(team, morning);
  await desk.goto(liveDocPath(job.id));
  const phone = await open(jobPath(job.id), { as: await team.addMember() });
  await button(phone, /^Live doc 0 of 2 done/).click();
  await expect(box(desk, 'Shut off the water')).not.toBeChecked();
  await box(phone, 'Shut off the water').click();
  await expect(box(desk, 'Shut off the water')).toBeChecked();
  await expect(desk.getByText(/^Luis Ortega · Today 10:\d\d/)).toBeVisible();

  await test.step('a colleague’s words on both sides, and a move, leave the cursor in place', async () => {
    await line(desk, 1).click();
    for (const key of ['End', ...Array(4).fill('ArrowLeft')]) await desk.keyboard.press(key);
    await desk.keyboard.type('old ');
    await expect(line(phone, 1)).toHaveValue('Drain the old tank');
    await line(phone, 1).fill('First: Drain the old tank outside');
    await button(phone, 'Move up').click();
    await expect(line(desk, 0)).toHaveValue('First: Drain the old tank outside');
    await desk.keyboard.type('gas ');
    await expect(line(phone, 0)).toHaveValue('First: Drain the old gas tank outside');
  });

  await test.step('Enter makes the next item, and Backspace takes an empty one away', async () => {
    await desk.keyboard.press('ArrowDown');
    await desk.keyboard.type('\nFit the 40 gallon\nTest\n');
    await desk.keyboard.press('Backspace');
    await desk.keyboard.type(' it');
    await expect
      .poll(async () => (await lines(phone)).slice(2))
      .toEqual(['Fit the 40 gallon', 'Test it']);
  });

  await test.step('the same word changed offline is kept, and marked', async () => {
    await phone.context().setOffline(true);
    await line(phone, 2).fill('Fit the 50 gallon');
    await box(phone, 'Test it').click();
    await line(desk, 2).fill('Fit the 60 gallon');
    const stored = async () =>
      JSON.stringify(await team.owner.call('getLiveDoc', { jobId: job.id }));
    await expect.poll(stored).toContain('60 gallon');
    await phone.context().setOffline(false);
    for (const page of [desk, phone]) {
      await expect(line(page, 2)).toHaveValue('Fit the 60 / 50 gallon');
      await expect(page.getByText('Merged from two edits')).toBeVisible();
      await expect(box(page, 'Test it')).toBeChecked();
      await expectAccessible(page);
    }
  });

  await test.step('deleting a line by keyboard leaves the cursor in the one above', async () => {
    await line(desk, 3).focus();
    await button(desk, 'Delete').press('Enter');
    await expect(line(desk, 2)).toBeFocused();
    await button(desk, 'Undo').click();
    await expect
      .poll(async () => (await lines(desk)).slice(2))
      .toEqual(['Fit the 60 / 50 gallon', 'Test it']);
  });

  await test.step('too long a text is refused and kept', async () => {
    const long = 'word '.repeat(2001);
    await line(desk, 3).fill(long);
    await expect(desk.getByRole('alert')).toContainText('at most 10,000 characters');
    await desk.reload();
    await expect(line(desk, 3)).toHaveValue(long);
  });
});

test('the customer follows a shared doc, without its team-only lines, until the link is withdrawn', async ({
  team,
  open,
  morning,
}) => {
  const job = await book(team, morning);
  const phone = await open(liveDocPath(job.id), { as: team.owner });
  await button(phone, 'Add item').click();
  await phone.keyboard.type('Replace the valve\n\n');
  await button(phone, 'Make it team only').click();
  await phone.keyboard.type('Gate code 4471');
  await expect(phone.getByRole('textbox', { name: 'Note' })).toHaveValue('Gate code 4471');

  await button(phone, 'Share').click();
  const preview = dialog(phone, 'What the customer will see');
  await expect(preview).toContainText('Replace the valve');
  await expect(preview).not.toContainText('Gate code');
  await expectAccessible(phone);
  await expect(button(phone, 'Text link')).not.toHaveAttribute('aria-busy', 'true');
  await button(phone, 'Text link').click();
  await expect(phone.getByText('The customer can see this')).toBeVisible();
  await expect.poll(() => textsOnPhone(team, job.contactPhone)).toHaveLength(1);
  const [text] = await textsOnPhone(team, job.contactPhone);

  const customer = await open(new URL(text.split(' ').at(-1)).pathname);
  await expect(customer.getByText('0 of 1 done')).toBeVisible();
  await box(phone, 'Replace the valve').click();
  await button(phone, 'Photo').click();
  const chooser = phone.waitForEvent('filechooser');
  await button(phone, 'Choose from library').click();
  await (await chooser).setFiles({ name: 'valve.gif', mimeType: 'image/gif', buffer: PIXEL });
  await phone.getByRole('textbox', { name: 'Caption' }).fill('The new valve');
  await expect(customer.getByRole('main')).toContainText(/1 of 1 done.*The new valve/s);
  await expect(customer.getByAltText('Photo from the visit')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  expect(await customer.content()).not.toMatch(/Gate code|Pays late/);
  await expectAccessible(customer);

  await button(phone, 'Sharing').click();
  await button(phone, 'Withdraw link').click();
  await button(phone, 'Withdraw').click();
  await expect(customer.getByText('This link no longer works')).toBeVisible();
  await expect(phone.getByText('The customer can see this')).toBeHidden();
});
