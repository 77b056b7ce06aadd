import { conversationPath } from '@sbm/contract';
import {
  button,
  composer,
  dialog,
  expect,
  expectAccessible,
  inboxRows,
  moveClock,
  query,
  readClock,
  reply,
  test,
  textsOnPhone,
  thread,
} from './support/index.ts';

test('two members answer at once, and the customer gets one reply', async ({ team, open }) => {
  const { id, contactPhone } = await team.newLead('Can you come today?');
  const desk = await open(conversationPath(id), { as: team.owner, size: 'desk' });
  const phone = await open(conversationPath(id), { as: await team.addMember() });
  const received = () => textsOnPhone(team, contactPhone);
  await expect(phone.getByText('Dana is looking')).toBeVisible();
  await composer(phone).fill('I can be there at 3');
  await expect(desk.getByText('Luis is typing…')).toBeVisible();

  // Luis has pressed Send, and Dana's reply overtakes his on the way.
  await composer(desk).fill('Yes, around 2');
  await phone.route(
    '**/messages',
    async (route) => {
      await composer(desk).press('Enter');
      await expect.poll(() => team.thread({ id })).toHaveLength(2);
      await route.continue();
    },
    { times: 1 },
  );
  await button(phone, 'Send').click();
  await expect(thread(phone)).toContainText('Dana Whitfield just replied, so your text is held.');
  await expect(phone.getByText('Assigned to Dana Whitfield')).toBeVisible();
  await expect.poll(received).toEqual(['Yes, around 2']);
  await button(phone, 'Edit').click();
  await expect(composer(phone)).toHaveValue('I can be there at 3');

  await test.step('a note reaches the team alone, and leaves the draft as it was', async () => {
    await button(phone, 'Note').click();
    await phone.getByLabel('Note for the team').fill('I am across town until 3');
    await button(phone, 'Add note').click();
    await expect(desk.getByRole('note')).toContainText(/Team note · Luis Ortega.*across town/);
    await expectAccessible(phone);
    await button(phone, 'Reply').click();
    await expect(composer(phone)).toHaveValue('I can be there at 3');
  });

  await test.step('a text queued offline goes, whoever replied meanwhile', async () => {
    await phone.context().setOffline(true);
    await expect(phone.getByText('You’re offline')).toBeVisible();
    await button(phone, 'Send').click();
    await reply(desk, 'Luis will confirm');
    await expect.poll(received).toHaveLength(2);
    await phone.context().setOffline(false);
    await expect
      .poll(received)
      .toEqual(['Yes, around 2', 'Luis will confirm', 'I can be there at 3']);
  });

  await test.step('a held text can be sent anyway', async () => {
    await phone.route(
      '**/messages',
      async (route) => {
        await team.owner.call('sendMessage', { conversationId: id, body: 'Booked' });
        await route.continue();
      },
      { times: 1 },
    );
    await reply(phone, 'Is there a gate code?');
    await button(phone, 'Send anyway').click();
    await expect
      .poll(async () => (await received()).slice(3))
      .toEqual(['Booked', 'Is there a gate code?']);
  });
});

test('an unanswered lead reaches the owner', async ({ server, team, open }) => {
  const businessHours = Array(7).fill({ opens: '08:00', closes: '17:00' });
  await team.owner.call('updateSettings', { businessHours });
  const luis = await team.addMember();
  const { id, contactPhone } = await team.newLead('No hot water');
  await luis.call('updateConversation', { conversationId: id, assigneeId: luis.member.id });
  await moveClock(server, (await readClock(server)).plus({ minutes: 9 }));
  await team.newLead('Thanks, found someone');

  const page = await open('/settings/waiting', { as: team.owner });
  await button(page, /Alert again/).click();
  await dialog(page, 'Alert again').getByText('After 10 minutes').click();
  await expect(page.getByText('After 20 minutes')).toBeVisible();
  await moveClock(server, (await readClock(server)).plus({ minutes: 11 }));
  await button(page.getByRole('alert'), /is still waiting.*No hot water/).click();
  await expect(page).toHaveURL(conversationPath(id));

  await test.step('marked unread, it heads the Waiting filter', async () => {
    await button(page, 'Conversation options').click();
    await button(page, 'Mark unread').click();
    await button(page, 'Waiting, 2').click();
    await expect(inboxRows(page)).toHaveText([/2\d min.*No hot water/, /1\d min.*found someone/]);
    await expect(inboxRows(page).first().getByLabel('Unread')).toBeVisible();
    await expectAccessible(page);
    await inboxRows(page).last().click();
    const waiting = page.getByText(/^Waiting \d+ min · Unassigned$/);
    await button(page, 'No reply needed').click();
    await expect(waiting).toBeHidden();
    await button(page, 'Undo').click();
    await expect(waiting).toBeVisible();
    await button(page, 'No reply needed').click();
    await button(page, 'Back').click();
    await expect(inboxRows(page)).toHaveCount(1);
  });

  await test.step('a text for later can be changed, and ends the wait when it goes', async () => {
    async function sendTomorrow(text) {
      await composer(page).fill(text);
      await button(page, 'Send later').click();
      await button(page, 'Tomorrow 9:00 AM').click();
      await expect(thread(page)).toContainText('Will go out: Tomorrow 9:00 AM');
    }
    await inboxRows(page).click();
    await sendTomorrow('Sory');
    await button(page, 'Edit').click();
    await expect(composer(page)).toHaveValue('Sory');
    await sendTomorrow('Sorry for the wait');
    await expect(button(page, 'No reply needed')).toBeVisible();
    await button(page, 'Send now').click();
    await expect.poll(() => textsOnPhone(team, contactPhone)).toEqual(['Sorry for the wait']);
    await expect(button(page, 'No reply needed')).toBeHidden();
  });

  await page.goto('/overview');
  await expect(page.getByLabel('This week so far: 0 of 2 booked')).toBeVisible();
  await expect(page.getByLabel(/This week so far: 2\d min/)).toBeVisible();
  await expectAccessible(page);
});

test('a search opens at its hit among texts of uneven length, wherever that stands', async ({
  server,
  team,
  open,
}) => {
  const { id } = await team.newLead();
  await query(
    server.databaseUrl,
    `insert into messages (business_id, conversation_id, direction, status, created_at, body)
     select $1, $2, 'in', 'received', now(), 'Part ' || n || 'x' || repeat(' and so on, and on', n * 7 % 13 * sign(n % 15)::int)
     from generate_series(1, 300) n`,
    [team.business.id, id],
  );
  for (const size of ['phone', 'desk'] as const) {
    const page = await open('/inbox', { as: team.owner, size });
    for (const number of [1, 30, 120, 195, 285, 300]) {
      await page.goto('/inbox');
      await page.getByRole('searchbox').fill(`${number}x`);
      await inboxRows(page)
        .filter({ hasText: `Part ${number}x` })
        .click();
      const hit = thread(page).getByText(`Part ${number}x`);
      await expect(hit).toBeInViewport({ ratio: 1 });
      // Older texts are then added above it.
      await page.waitForTimeout(500);
      await expect(hit).toBeInViewport({ ratio: 1 });
    }
  }
});

test('a search opens a long thread at an old text, and its number can be blocked', async ({
  server,
  team,
  open,
}) => {
  const { id, contactPhone } = await team.newLead();
  await query(
    server.databaseUrl,
    `insert into messages (business_id, conversation_id, direction, status, created_at, body)
     select $1, $2, 'in', 'received', now() - make_interval(hours => 3000 - n),
       case n when 400 then 'The gate code is 4418' else 'Text ' || n end
     from generate_series(1, 3000) n`,
    [team.business.id, id],
  );
  const page = await open('/inbox', { as: team.owner, size: 'desk' });
  const text = (words) => thread(page).getByText(words, { exact: true });
  await page.getByRole('searchbox').fill('Gate cod');
  await expect(inboxRows(page)).toHaveText([/4418/]);
  for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
  for (const words of ['Text 399', 'The gate code is 4418', 'Text 401'])
    await expect(text(words)).toBeInViewport();
  await expectAccessible(page);
  await expect(text('The gate code is 4418')).toBeInViewport();
  await thread(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(
      thread(page)
        .getByText(/^Text (4[6-9]|[5-9]\d)\d$/)
        .first(),
    ).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await button(page, 'Unread text').click();
  await expect(text('Text 3000')).toBeInViewport();

  await button(page, 'Conversation options').click();
  await button(page, 'Block number').click();
  await button(page, 'Block').click();
  await expect(page.getByText('This number is blocked.')).toBeVisible();
  await button(page, 'Conversation options').click();
  await button(page, 'Unblock number').click();
  await reply(page, 'Wrong button');
  await expect.poll(() => textsOnPhone(team, contactPhone)).toEqual(['Wrong button']);
  await composer(page).press('Escape');
  await expect(page.getByLabel('Conversations', { exact: true })).toBeFocused();
});
