import type { Page } from '@playwright/test';
import { workbook } from '../support/workbook.ts';
import {
  button,
  createTeam,
  dialog,
  expect,
  expectAccessible,
  inboxRows,
  mailedCode,
  newEmail,
  newPhone,
  takeCalls,
  test,
} from './support/index.ts';

const EMPTY_INBOX = 'No conversations yet — share your business number.';

async function askForCode(page: Page, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Send sign-in code').click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  return mailedCode(new URL(page.url()).origin, email);
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel(/^(Sign-in|Invite) code/).fill(code);
  await button(page, 'Sign in').click();
}

test('Acceptance 1: a new user signs in, creates a business and claims a number', async ({
  open,
}) => {
  const page = await open('/', { timezoneId: 'America/Denver' });
  await expect(page.getByLabel('E-mail')).toBeVisible();
  await expectAccessible(page);
  await enterCode(page, await askForCode(page, newEmail()));

  await page.getByLabel('Your name').fill('Dana Whitfield');
  await page.getByLabel('Business name').fill('Hill Country Plumbing');
  await button(page, 'Industry').click();
  await dialog(page, 'Industry').getByText('Plumbing').click();
  await expect(button(page, /^Time zone/)).toContainText('Mountain');
  await page.getByLabel('Area code').fill('212');
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(page.getByText('No numbers are available in 212.')).toBeVisible();

  // Someone who leaves half way comes back to this step.
  await page.goto('/');
  await page.getByLabel('Area code').fill('303');
  await button(page, /^\(303\) 555/)
    .first()
    .click();
  await expectAccessible(page);
  await button(page, /^Claim \(303\)/).click();

  await expect(page.getByText(EMPTY_INBOX)).toBeVisible();
  await expect(button(page, 'Copy number')).toBeVisible();
  await expectAccessible(page);
});

test('an owner’s first steps tick themselves, and then go for good', async ({ server, open }) => {
  const team = await createTeam(server);
  const { owner } = team;
  await owner.call('updateBusiness', { reviewUrl: null });
  const page = await open('/', { as: owner });
  // At the stand-in provider, every business can take payments from the start.
  await button(page, /1 of 7 done.*Next: Text your number/).click();
  await expectAccessible(page);
  await button(page, 'Skip the rest').click();
  await expect(page.getByText('Calls ring nobody.')).toBeVisible();
  await button(page, 'Undo').click();

  const { id: conversationId } = await team.newLead();
  await owner.call('updateConversation', { conversationId, status: 'closed' });
  await button(page.getByRole('alert'), 'Dismiss').click();
  await takeCalls(owner);
  await button(page, /3 of 7 done/).click();
  await button(page, /^Import your customers/).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ]);
  const sheetOf = (name: string) => [
    ['Name', 'Phone'],
    [name, newPhone()],
  ];
  const buffer = workbook({ Suppliers: sheetOf('Ace Pipe'), Customers: sheetOf('Ana Ruiz') });
  await chooser.setFiles({ name: 'people.xlsx', mimeType: 'application/zip', buffer });
  await button(page, 'Sheet: Suppliers').click();
  await button(page, 'Customers').click();
  await expect(page.getByText('Ana Ruiz').first()).toBeVisible();
  await expect(button(page, 'Import')).toBeEnabled();
  expect(await owner.call('getBusiness')).toMatchObject({ hasImported: false });
  await button(page, 'Import').click();
  await button(page, 'Done').click();

  await page.getByRole('tab', { name: 'Inbox' }).click();
  await owner.call('createInvite', { email: newEmail() });
  await button(page, /5 of 7 done/).click();
  await button(page, /^Set your hours/).click();
  await button(page, 'Set business hours').click();
  await button(page, 'Back').click();
  await expect(button(page, /Next: Add your review link/)).toBeVisible();
  await owner.call('updateBusiness', { reviewUrl: 'https://example.com/review' });
  await expect
    .poll(() => owner.call('getBusiness'))
    .toMatchObject({ settings: { showsFirstSteps: false } });
  await expect(button(page, /^First steps/)).toBeHidden();
});

test('someone without a business deletes their account', async ({ server, open }) => {
  const page = await open('/');
  await enterCode(page, await askForCode(page, newEmail()));
  await button(page, 'Account options').click();
  const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('session') ?? ''));
  await button(page, 'Delete your account').click();
  await button(page, 'Delete account').click();

  await expect(page).toHaveURL('/sign-in');
  const headers = { authorization: `Bearer ${token}` };
  expect((await fetch(`${server.url}/api/me`, { headers })).status).toBe(401);
});

test('a sign-in that fails or is cancelled says so, and can be tried again', async ({
  team,
  open,
}) => {
  const { email } = team.owner.member;
  const page = await open('/', { size: 'desk' });
  const failure = page.getByRole('alert').getByText('Sign-in failed, try again.', { exact: true });

  await askForCode(page, email);
  await button(page, 'Cancel').click();
  await expect(failure).toBeVisible();

  const code = await askForCode(page, email);
  await expect(failure).toBeHidden();
  await enterCode(
    page,
    code.replace(/\d/g, (digit) => String((Number(digit) + 1) % 10)),
  );
  await expect(failure).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  await expectAccessible(page);

  await enterCode(page, ` ${code.slice(0, 4)} ${code.slice(4)} `);
  await expect(page.getByText(EMPTY_INBOX)).toBeVisible();
});

test('an invited colleague joins with the code, and is signed out when removed', async ({
  server,
  team,
  open,
}) => {
  await team.newLead();
  const email = newEmail();
  const owner = await open('/settings/team', { as: team.owner, size: 'desk' });
  await button(owner, 'Invite').click();
  await owner.getByLabel('E-mail').fill(email);
  await owner.getByLabel('Name (optional)').fill('Luis Ortega');
  await button(owner, 'Send invite').click();
  await expect(owner.getByText('1 member and 1 waiting invite')).toBeVisible();

  const colleague = await open('/');
  await button(colleague, 'I have an invite code').click();
  await colleague.getByLabel('E-mail').fill(email);
  await enterCode(colleague, await mailedCode(server.url, email));
  await expect(inboxRows(colleague)).toContainText('Need a quote for AC repair');
  await expect(owner.getByText('2 members', { exact: true })).toBeVisible();
  await expectAccessible(owner);

  await button(owner, /Luis Ortega/).click();
  await button(owner, 'Remove from team').click();
  await button(owner, 'Remove').click();
  await expect(colleague).toHaveURL('/sign-in');
});

test('someone who signs in while an invite waits is asked whether to join', async ({
  team,
  open,
}) => {
  const { email } = await team.owner.call('createInvite', { email: newEmail() });
  const page = await open('/');
  await enterCode(page, await askForCode(page, email));

  await expect(page.getByText('Join Hill Country Plumbing?')).toBeVisible();
  await page.getByLabel('Your name').fill('Priya Raman');
  await button(page, 'Join').click();
  await expect(page.getByText(EMPTY_INBOX)).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Team').click();
  await expect(page.getByText('2 members', { exact: true })).toBeVisible();
  await expect(button(page, 'Invite')).toBeHidden();
});

test('Acceptance 10: a team of 50 cannot invite another person', async ({ team, open }) => {
  await team.owner.dev('/full-team', { businessId: team.business.id });
  const page = await open('/settings/team', { as: team.owner });
  await expect(page.getByText(/^50 members/)).toBeVisible();

  await button(page, 'Invite').click();
  await page.getByLabel('E-mail').fill(newEmail());
  await button(page, 'Send invite').click();

  await expect(page.getByRole('alert')).toHaveText('Team limit of 50 reached.');
  await expectAccessible(page);
  expect((await team.owner.call('listInvites')).items).toEqual([]);
});

test('a member deletes their account, and the owner takes the data and deletes the business', async ({
  team,
  open,
}) => {
  const member = await open('/settings/profile', { as: await team.addMember() });
  await button(member, 'Delete your account').click();
  await button(member, 'Delete account').click();
  await expect(member.getByText('Your account was deleted')).toBeVisible();
  await expect(member).toHaveURL('/sign-in');

  const owner = await open('/settings/data', { as: team.owner });
  const download = owner.waitForEvent('download');
  await button(owner, 'Download everything').click();
  expect((await download).suggestedFilename()).toMatch(/^archive-.*\.zip$/);
  await button(owner, 'Delete this business').click();
  await expectAccessible(owner);
  await owner.getByRole('textbox').fill(team.business.name);
  await owner.keyboard.press('Enter');
  await expect(owner.getByText(`${team.business.name} was deleted`)).toBeVisible();
  await expect(owner).toHaveURL('/sign-in');
});
