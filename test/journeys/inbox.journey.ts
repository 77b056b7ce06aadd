import { conversationPath, formatPhone } from '@sbm/contract';
import {
  button,
  composer,
  dialog,
  expect,
  expectAccessible,
  inboxRows,
  newPhone,
  reply,
  test,
  textsOnPhone,
  thread,
} from './support/index.ts';

test('Acceptance 2: a text from a stranger is pushed, and shows as a lead in two windows', async ({
  team,
  open,
}) => {
  const phone = newPhone();
  const pushToken = `ExponentPushToken[${team.owner.member.id}]`;
  await team.owner.call('registerDevice', { pushToken });
  const windows = [
    await open('/', { as: team.owner }),
    await open('/', { as: await team.addMember(), size: 'desk', colorScheme: 'dark' }),
  ];
  for (const page of windows) await expect(page.getByText('No conversations yet')).toBeVisible();

  await team.text(phone, 'Need a quote for AC repair');

  await expect
    .poll(async () => (await team.owner.dev<{ items: object[] }>('/pushes')).items, {
      timeout: 10_000,
    })
    .toContainEqual(
      expect.objectContaining({
        to: pushToken,
        title: `New lead: ${formatPhone(phone)}`,
        body: 'Need a quote for AC repair',
      }),
    );
  for (const page of windows) {
    await expect(inboxRows(page)).toContainText(formatPhone(phone));
    await expect(inboxRows(page).getByText('Lead', { exact: true })).toBeVisible();
    await expect(inboxRows(page).getByLabel('Unread')).toBeVisible();
    await expect(button(page, 'Leads, 1')).toBeVisible();
    await expectAccessible(page);
  }
  expect((await team.owner.call('listContacts')).items).toMatchObject([{ phone }]);

  const tablet = windows[1]!;
  await tablet.setViewportSize({ width: 900, height: 700 });
  await inboxRows(tablet).click();
  await expect(button(tablet, 'Customer details')).toBeVisible();
  const topOf = async (name: string) => (await button(tablet, name).boundingBox())?.y;
  expect(await topOf('Closed')).toBe(await topOf('All, 1'));
  expect(await topOf('Lead')).toBe(await topOf('Call'));
});

test('Acceptance 3: a reply goes from queued to sent to delivered', async ({ team, open }) => {
  const { contactPhone } = await team.newLead();
  const page = await open('/', { as: team.owner });
  await inboxRows(page).click();
  // A step lasts about a second, which polling could miss.
  const steps = await thread(page).evaluateHandle((element) => {
    const seen: string[] = [];
    new MutationObserver(() => {
      const step = /Queued|Sent|Delivered/.exec(element.textContent)?.[0];
      if (step && step !== seen.at(-1)) seen.push(step);
    }).observe(element, { subtree: true, childList: true, characterData: true });
    return seen;
  });

  await reply(page, 'On my way');

  await expect.poll(() => steps.jsonValue()).toEqual(['Queued', 'Sent', 'Delivered']);
  expect(await textsOnPhone(team, contactPhone)).toEqual(['On my way']);
  await expectAccessible(page);
});

test('the reply field follows its text, and a saved reply joins what was last typed', async ({
  team,
  open,
}) => {
  const { id } = await team.newLead();
  await team.owner.call('createSavedReply', { title: 'Gate', body: 'Is the gate open?' });
  const page = await open(conversationPath(id), { as: team.owner });
  const height = () => composer(page).evaluate((field) => field.offsetHeight);
  const oneLine = await height();

  await composer(page).pressSequentially('We are on our way. '.repeat(8));
  await expect.poll(height).toBeGreaterThan(oneLine);
  await composer(page).fill('We');
  await expect.poll(height).toBe(oneLine);

  await composer(page).pressSequentially(' are here.');
  await button(page, 'Saved replies').click();
  await button(dialog(page, 'Saved replies'), /^Gate/).click();
  await expect(composer(page)).toHaveValue('We are here. Is the gate open?');
  await expect(composer(page)).toBeFocused();
});

test('the cursor is in the reply field after a double click on Send, and after its own row', async ({
  team,
  open,
}) => {
  const { id } = await team.newLead();
  const page = await open(conversationPath(id), { as: team.owner, size: 'desk' });
  await composer(page).fill('On our way');
  await button(page, 'Send').dblclick({ delay: 100 });
  await page.keyboard.type('Ten');
  await expect(composer(page)).toHaveValue('Ten');

  await page.getByLabel('Conversations').getByText('Draft').click();
  await expect(composer(page)).toBeFocused();
  await page.keyboard.type(' minutes');
  await expect(composer(page)).toHaveValue('Ten minutes');
});

test('a failed text gives its reason, and Retry sends it once', async ({ team, open }) => {
  const { id, contactPhone } = await team.newLead();
  const page = await open(conversationPath(id), { as: team.owner, size: 'desk' });
  await team.owner.dev('/faults', { carrier: 'rejects' });

  await composer(page).fill('We can come at 3');
  await composer(page).press('Enter');
  await expect(thread(page)).toContainText('This number cannot receive texts.');
  await expect(inboxRows(page)).toContainText('Failed');
  await expectAccessible(page);

  await team.owner.dev('/faults', { carrier: 'ok' });
  await button(page, 'Retry').click();
  await expect(thread(page)).toContainText('Delivered');
  await expect(inboxRows(page)).not.toContainText('Failed');
  expect(await textsOnPhone(team, contactPhone)).toEqual(['We can come at 3']);
});

test('while carriers block an unregistered number, its owner is told what to do', async ({
  team,
  open,
}) => {
  const page = await open(conversationPath((await team.newLead()).id), { as: team.owner });
  const banner = page.getByText('Texts are blocked until your number is registered.');
  await team.owner.dev('/faults', { carrier: 'unregistered' });

  await reply(page, 'We can come at 3');
  await expect(banner).toBeVisible();
  await button(page, 'What to do').click();
  await expect(dialog(page, 'Register your number')).toContainText('tax ID');
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await team.owner.dev('/faults', { carrier: 'ok' });
  await button(page, 'Retry').click();
  await expect(thread(page)).toContainText('Delivered');
  await expect(banner).toBeHidden();
});

test('a conversation is started, assigned and closed, and reopens when the customer writes', async ({
  team,
  open,
}) => {
  await team.addMember({ name: 'Luis Ortega' });
  const page = await open('/', { as: team.owner });
  await button(page, 'New text').click();
  await page.getByLabel('Name or phone number').fill('646.555.0142');
  await button(page, 'Text (646) 555-0142').click();
  await reply(page, 'Your quote: https://example.com/quote');
  await expect(thread(page).getByRole('link')).toHaveAttribute('href', 'https://example.com/quote');

  await composer(page).fill('Does Friday suit');
  await button(page, 'Assign').click();
  await dialog(page, 'Assign to').getByText('Luis Ortega').click();
  await expect(page.getByText('Assigned to Luis Ortega')).toBeVisible();
  await button(page, 'Close conversation').click();
  await expect(button(page, 'All, 0')).toBeVisible();
  await button(page, 'Closed').click();
  await expect(inboxRows(page)).toContainText('(646) 555-0142');

  await team.text('+16465550142', 'Looks good');
  await button(page.getByRole('alert'), 'Dismiss').click();
  await button(page, 'Unassigned, 1').click();
  await inboxRows(page).filter({ hasText: 'Looks good' }).click();
  await expect(thread(page)).toContainText('Looks good');
  await page.reload();
  await expect(composer(page)).toHaveValue('Does Friday suit');
});

test('the Inbox loads older conversations as it is scrolled', async ({ team, open }) => {
  await team.text(newPhone(), 'The very first text');
  await Promise.all(Array.from({ length: 110 }, () => team.text(newPhone(), 'A later text')));
  const page = await open('/', { as: team.owner, size: 'desk' });
  await expect(button(page, 'All, 111')).toBeVisible();

  await inboxRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('The very first text')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a thread opens at its very end, although a payment’s chip loads late', async ({
  team,
  open,
}) => {
  await team.owner.dev('/sample-week', { businessId: team.business.id });
  const { items } = await team.owner.call('listConversations', { q: 'Tom Becker' });
  for (const size of ['phone', 'desk', 'phone', 'desk'] as const) {
    const page = await open(conversationPath(items[0].id), { as: team.owner, size });
    await expect(thread(page).getByText('$49.00', { exact: true })).toBeVisible();
    await expect(thread(page).getByText('He has one other quote')).toBeInViewport({ ratio: 1 });
    await page.close();
  }
});
