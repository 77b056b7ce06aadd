import { readFile } from 'node:fs/promises';
import { contactPath, conversationPath, formatPhone } from '@sbm/contract';
import {
  button,
  composer,
  dialog,
  expect,
  expectAccessible,
  newPhone,
  reply,
  test,
  textsOnPhone,
  thread,
} from './support/index.ts';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const rows = (page, role = 'button') =>
  page.getByRole('group', { name: 'Contacts', exact: true }).getByRole(role);
const addContact = (team, details) =>
  team.owner.call('createContact', { phone: newPhone(), ...details });
const saved = async (team, filter = {}) => (await team.owner.call('listContacts', filter)).items;

test('a contact is added, found, not added twice, and deleted', async ({ team, open }) => {
  const page = await open('/contacts', { as: team.owner });
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await button(page, 'New contact').click();
  await field(page, 'Name').fill('Renée Dubois');
  await field(page, 'Phone').fill('555-0100');
  await field(page, 'Tags').fill('lawn, VIP');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a valid phone number')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Phone').fill('512.555.0100');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Renée Dubois' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('dubois renee');
  await expect(rows(page)).toContainText(['(512) 555-0100 · lawn, VIP']);
  await button(page, 'New contact').click();
  await field(page, 'Phone').fill('+1 512 555 0100');
  await button(page, 'Save').click();
  await button(dialog(page, 'Renée Dubois already has this number'), 'Use that contact').click();
  await expect(page).toHaveURL(contactPath((await saved(team))[0].id));

  await page.reload();
  await button(page, 'Delete contact').click();
  await expect(dialog(page, 'Delete Renée Dubois?')).toContainText('Paid records stay');
  await button(page, 'Delete').click();
  await expect(page.getByText('No contacts yet')).toBeVisible();
});

test('an edit made offline keeps what a colleague changed meanwhile', async ({ team, open }) => {
  const { id: contactId } = await addContact(team, { name: 'Tom Becker' });
  const page = await open(contactPath(contactId), { as: team.owner });
  await button(page, 'Edit').click();
  await page.context().setOffline(true);
  await field(page, 'Notes').fill('Gate code 4411');
  await page.getByRole('switch', { name: 'Opted out' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Your team opted them out')).toBeVisible();
  await expect(page.getByText('Gate code 4411')).toBeVisible();

  await team.owner.call('updateContact', { contactId, address: '77 Larkspur Ln' });
  await page.context().setOffline(false);
  await expect
    .poll(() => saved(team))
    .toMatchObject([{ notes: 'Gate code 4411', address: '77 Larkspur Ln', optedOut: true }]);
});

test('all that match are tagged, untagged and deleted, past the first page too', async ({
  team,
  open,
}) => {
  const tenants = Array.from({ length: 120 }, (_, n) => `Tenant ${100 + n},${newPhone()}`);
  await team.owner.call('importContacts', { file: ['Name,Phone', ...tenants].join('\n') });
  await addContact(team, { name: 'Aisha Coleman' });
  const page = await open('/contacts', { as: team.owner, size: 'desk' });
  await page.getByRole('searchbox').fill('tenant');
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await rows(page, 'checkbox').filter({ hasText: 'Tenant 100' }).click();
  await expectAccessible(page);
  await button(page, 'Tag').click();
  await field(dialog(page, 'Tag 119 contacts'), 'Tag').fill('Oak Court');
  await page.keyboard.press('Enter');
  await button(page, 'Oak Court, 119').click();

  await button(page, 'Select').click();
  await rows(page, 'checkbox').filter({ hasText: 'Tenant 101' }).click();
  await button(page, 'Untag').click();
  await button(dialog(page, 'Untag 1 contact'), 'Oak Court').click();
  await button(page, 'Remove tag').click();
  await expect(page.getByText('118 contacts')).toBeVisible();

  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Delete').click();
  await button(dialog(page, 'Delete 118 contacts?'), 'Delete').click();
  await expect(page.getByText('Nobody matches')).toBeVisible();
  expect((await saved(team)).map(({ name }) => name)).toEqual([
    'Aisha Coleman',
    'Tenant 100',
    'Tenant 101',
  ]);
});

test('a lead is named from its conversation, which follows STOP and START', async ({
  team,
  open,
}) => {
  const { id, contactId, contactPhone } = await team.newLead();
  const page = await open(conversationPath(id), { as: team.owner });
  await button(page, 'Add name').click();
  await expect(field(page, 'Phone')).toHaveValue(formatPhone(contactPhone));
  await field(page, 'Name').fill('Priya Nair');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Priya Nair' })).toBeVisible();

  await team.text(contactPhone, 'please stop texting me');
  await expect(thread(page)).toContainText('They opted out of texts');
  await expect(composer(page)).toBeHidden();
  await team.text(contactPhone, 'Are you still coming?');
  await expect(page.getByText('They opted out, then wrote again')).toBeVisible();
  await expect(composer(page)).toBeVisible();
  await team.text(contactPhone, 'START');
  await expect(thread(page)).toContainText('They opted back in to texts');

  await button(page, 'Customer details').click();
  await button(page, 'Open contact').click();
  await expect(page).toHaveURL(contactPath(contactId));
  await button(page, 'Open the conversation').click();
  await expect(page).toHaveURL(conversationPath(id));
});

test('Delete while open: a colleague’s screen leaves the thread, and nothing is sent', async ({
  team,
  open,
}) => {
  const { id, contactId, contactPhone } = await team.newLead();
  const page = await open(conversationPath(id), { as: await team.addMember(), size: 'desk' });
  await team.owner.dev('/faults', { carrier: 'down' });
  await reply(page, 'On my way');
  await expect
    .poll(() => team.thread({ id }))
    .toContainEqual(expect.objectContaining({ body: 'On my way', status: 'queued' }));

  await team.owner.call('deleteContact', { contactId });
  await expect(page.getByText('That conversation no longer exists.')).toBeVisible();
  await expect(page).toHaveURL('/inbox');

  await team.owner.dev('/faults', { carrier: 'ok' });
  const next = await team.newLead();
  await team.owner.call('sendMessage', { conversationId: next.id, body: 'Hello' });
  await expect.poll(() => textsOnPhone(team, next.contactPhone)).toContain('Hello');
  expect(await textsOnPhone(team, contactPhone)).toEqual([]);
});

test('a file is imported with its encoding, a changed column and a tag, and the export changes nothing', async ({
  team,
  open,
}) => {
  const page = await open('/contacts', { as: team.owner, size: 'desk' });
  await button(page, 'Import contacts').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  const text =
    'Name,Phone,Notes\nJosé Muñoz,512-555-0101,lawn\nJosé,(512) 555-0101,\nNo Number,,\n';
  await chooser.setFiles({
    name: 'customers.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text, 'latin1'),
  });
  await expect(page.getByText('could not be read as UTF-8')).toBeVisible();
  await button(page, 'Encoding: UTF-8').click();
  await button(page, 'Western (Windows)').click();

  await expect(button(page, 'Merged, 1')).toBeVisible();
  await button(page, 'Skipped, 1').click();
  await expect(page.getByText('Row 4')).toBeVisible();
  await button(page, /^Notes lawn/).click();
  await dialog(page, 'Import “Notes” as').getByRole('searchbox').fill('tags');
  await page.keyboard.press('Enter');
  await field(page, 'Tag for everyone').fill('2026 list');
  await page.getByRole('switch', { name: 'Mark everyone as a customer' }).click();
  await expectAccessible(page);
  expect(await saved(team)).toEqual([]);
  await button(page, 'Import').click();
  await expect(page.getByText('1 contact added.')).toBeVisible();
  await expect(rows(page)).toContainText(['José Muñoz']);
  expect(await saved(team)).toMatchObject([{ tags: ['2026 list', 'lawn'], isCustomer: true }]);

  await button(page, 'More').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Export contacts/).click(),
  ]);
  const dataTransfer = await page.evaluateHandle(
    (content) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([content], 'export.csv'));
      return dragged;
    },
    await readFile(await download.path(), 'utf8'),
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(button(page, 'Already saved, 1')).toBeVisible();
  await expect(button(page, 'Nothing new to import')).toBeDisabled();
});
