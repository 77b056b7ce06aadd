import { expect, expectAccessible, mailedCode, newEmail, test } from './support/index.ts';

const EMPTY_INBOX = 'No conversations yet — share your business number.';

test('acceptance check 1: a new user signs in, creates a business and claims a number', async ({
  server,
  open,
}) => {
  const email = newEmail();
  const page = await open('/');
  await page.getByLabel('E-mail').fill(email);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send sign-in code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await mailedCode(server.url, email));
  await page.getByRole('button', { name: 'Sign in' }).click();

  await page.getByLabel('Your name').fill('Dana Whitfield');
  await page.getByLabel('Business name').fill('Hill Country Plumbing');
  await page.getByRole('button', { name: 'Industry' }).click();
  await page.getByRole('dialog').getByText('Plumbing').click();
  await page.getByLabel('Area code').fill('512');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('group', { name: 'Available numbers' }).getByRole('button').first().click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Claim (512)' }).click();

  await expect(page.getByText(EMPTY_INBOX)).toBeVisible();
  await expectAccessible(page);
});

test('a session survives a reload', async ({ team, open }) => {
  const page = await open('/', { as: team.owner, size: 'desk' });
  await expect(page.getByText(EMPTY_INBOX)).toBeVisible();
  await page.reload();
  await expect(page.getByText(EMPTY_INBOX)).toBeVisible();
});
