import type { Page } from '@playwright/test';
import {
  button,
  composer,
  dialog,
  expect,
  expectAccessible,
  moveClock,
  newPhone,
  test,
  textsOnPhone,
  thread,
  type Team,
} from './support/index.ts';

const addVip = ({ owner }: Team, name: string, optedOut = false) =>
  owner.call('createContact', { name, phone: newPhone(), tags: ['VIP'], optedOut });

const words = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

test('Acceptance 4: a bulk message to a tag skips the one who opted out', async ({
  team,
  open,
}) => {
  const maria = await addVip(team, 'Maria Alvarez');
  await addVip(team, 'Tom Becker');
  const grace = await addVip(team, 'Grace Okafor', true);
  const page = await open('/contacts', { as: team.owner });
  await button(page, 'Campaigns').click();
  await expect(words(page, 'No campaigns yet')).toBeVisible();
  await button(page, 'Bulk Message').click();
  await button(page.getByRole('group', { name: 'To', exact: true }), 'VIP, 3').click();

  await composer(page).fill('tune-ups are $79.');
  await page.keyboard.press('Home');
  await page.keyboard.type('Hi');
  await button(page, 'Insert First name').click();
  await page.keyboard.type(',');
  await expect(composer(page)).toHaveValue('Hi {first_name}, tune-ups are $79.');

  const preview = page.getByRole('group', { name: 'Preview' });
  const toMaria = 'Hill Country Plumbing: Hi Maria, tune-ups are $79.\nReply STOP to opt out.';
  await expect(preview).toContainText(toMaria);
  await page.reload();
  await expect(preview).toContainText('2 recipients');
  await expect(button(preview, /^1 left out/)).toContainText('They opted out of texts.');
  await button(page, 'Next recipient').click();
  await expect(preview).toContainText('Hi Tom,');
  await expectAccessible(page);

  await button(page, 'Send to 2 people').click();
  await button(page, 'Send now').dblclick();
  await expect(words(page, '2 of 2 sent')).toBeVisible();
  await expectAccessible(page);
  const { items } = await team.owner.call('listCampaigns');
  expect(items).toMatchObject([{ status: 'done', sentCount: 2 }]);
  expect(await textsOnPhone(team, maria.phone)).toEqual([toMaria]);
  expect(await textsOnPhone(team, grace.phone)).toEqual([]);

  await team.text(maria.phone, 'Book me in');
  await button(page, 'Replied, 1').click();
  await button(dialog(page, 'Replied'), /Maria Alvarez/).click();
  await expect(thread(page)).toContainText(toMaria);
  await thread(page).getByRole('link', { name: 'Campaign' }).click();
  await expect(words(page, '2 of 2 sent')).toBeVisible();
});

test('at night Send offers the next opening, a lost answer sends nothing twice, and Stop ends it', async ({
  server,
  morning,
  team,
  open,
}) => {
  const maria = await addVip(team, 'Maria Alvarez');
  await moveClock(server, morning.set({ hour: 22 }));
  const page = await open('/contacts/campaigns/new?tag=VIP', { as: team.owner });
  await composer(page).fill('Openings on Friday');
  const send = await button(page, 'Send to 1 person').boundingBox();
  const tapSend = () => page.touchscreen.tap(send!.x + send!.width / 2, send!.y + 1);
  await tapSend();
  await expect(dialog(page, 'Send to 1 person?')).toBeVisible();
  await tapSend();
  await expect(button(dialog(page, 'Send to 1 person?'), /^Send/)).toHaveText([
    'Send Tomorrow 9:00 AM',
    'Send now anyway',
  ]);
  await expectAccessible(page);

  await page
    .context()
    .route('**/api/campaigns', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Send Tomorrow 9:00 AM').click();
  await expect(dialog(page, 'Send to 1 person?')).toContainText('No connection');
  await page.context().unrouteAll();
  await button(page, 'Send now anyway').click();
  await expect(
    words(page, 'Waiting for texting hours. 1 text will go Tomorrow 9:00 AM.'),
  ).toBeVisible();
  expect((await team.owner.call('listCampaigns')).items).toHaveLength(1);

  const { id } = await team.owner.call('openConversation', { contactId: maria.id });
  const desk = await open(`/inbox/${id}`, { as: team.owner, size: 'desk' });
  await expect(thread(desk)).toContainText('Will go out: Tomorrow 9:00 AM');
  await button(page, 'Stop').click();
  await button(page, 'Stop campaign').click();
  await expect(button(page, 'Skipped, 1')).toBeVisible();
  await expect(thread(desk)).toContainText('The campaign was stopped.');
});

test('a chosen time is the business’s, wherever the device is', async ({ morning, team, open }) => {
  await addVip(team, 'Maria Alvarez');
  const page = await open('/contacts/campaigns/new?tag=VIP', {
    as: team.owner,
    size: 'desk',
    timezoneId: 'America/Los_Angeles',
  });
  await composer(page).fill('Hi {nickname}');
  await expect(words(page, '{nickname} is not a placeholder')).toBeVisible();
  await composer(page).fill('Openings on Friday – we’d love to see you');
  await expect(words(page, /· 2 SMS segments$/)).toBeVisible();
  await button(page, 'Use plain punctuation').click();
  await expect(words(page, /· 1 SMS segment$/)).toBeVisible();
  const start = morning.plus({ days: 1 }).set({ hour: 14, minute: 30 });
  await button(page, 'Later').click();
  await page.getByLabel('Start, date').fill(start.toFormat('yyyy-MM-dd'));
  await page.getByLabel('Start, time').fill('14:30');
  await button(page, 'Send to 1 person').click();
  await button(page, 'Send Tomorrow 2:30 PM').click();

  await expect(words(page, /^Starts Tomorrow 2:30 PM/)).toBeVisible();
  const { items } = await team.owner.call('listCampaigns');
  expect(items).toMatchObject([{ waitsUntil: start.toJSDate().toISOString() }]);
  await page.goto('/contacts/campaigns');
  await expect(button(page, /Openings on Friday/)).toContainText('Scheduled');
  await expectAccessible(page);
});

test('an owner sets hours, wording and saved replies, which a member only reads and uses', async ({
  team,
  open,
}) => {
  const page = await open('/settings/texting-hours', { as: team.owner, size: 'desk' });
  await button(page, /^Saturday/).click();
  await button(page, 'Sun').click();
  await page.getByLabel('Until').fill('08:00');
  await button(page, 'Save').click();
  await expect(words(page, 'The end must be after the start.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Until').fill('17:00');
  await button(page, 'Save').click();
  await expect(button(page, /^Sunday/)).toContainText('9:00 AM – 5:00 PM');

  const settings = async () => (await team.owner.call('getBusiness')).settings;
  await button(page, 'Templates').click();
  await button(page, /^Opt-out line/).click();
  await page.getByLabel('Wording').fill('Text STOP to quit, {first_name}.');
  await expect(words(page, 'Text STOP to quit, Maria.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeDisabled();
  expect(await settings()).toHaveProperty('optOutLine');
  await button(page, /^Reset to default/).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeDisabled();
  expect(await settings()).not.toHaveProperty('optOutLine');

  await button(page, 'Saved replies').click();
  await button(page, 'New saved reply').click();
  await page.getByLabel('Title').fill('Thanks');
  await page.getByRole('textbox', { name: 'Reply' }).fill('Thank you,');
  await button(page, 'Insert First name').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Thanks/)).toContainText('Thank you, {first_name}');
  await expectAccessible(page);

  const { id } = await team.newLead('All fixed', (await addVip(team, 'Maria Alvarez')).phone);
  const phone = await open(`/inbox/${id}`, { as: await team.addMember() });
  await button(phone, 'Saved replies').click();
  await button(phone, /^Thanks/).click();
  await expect(composer(phone)).toBeFocused();
  await phone.keyboard.type('!');
  await expect(composer(phone)).toHaveValue('Thank you, Maria!');
  for (const screen of ['texting-hours', 'templates/optOutLine', 'saved-replies']) {
    await phone.goto(`/settings/${screen}`);
    await expect(words(phone, 'Only an owner can change')).toBeVisible();
    await expect(phone.getByRole('main').getByRole('button')).toHaveAccessibleName('Back');
  }
});
