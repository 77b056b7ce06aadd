import { newEmail, startTestServer } from '@sbm/test';
import { expect, test } from 'vitest';

const { visitor } = await startTestServer();

test('mail is listed oldest first, by address, with the code alone on a line', async () => {
  const [first, second] = [newEmail(), newEmail()];
  for (const email of [first, first, second]) await visitor.call('requestSignInCode', { email });
  const recipients = async (search) =>
    (await visitor.dev(`/mail${search}`)).items.map(({ to }) => to);

  expect(await recipients('')).toEqual([first, first, second]);
  expect(await recipients('?last=2')).toEqual([first, second]);
  expect((await visitor.dev(`/mail?to=${second.toUpperCase()}`)).items).toMatchObject([
    { to: second, subject: 'Your sign-in code', text: expect.stringMatching(/^\d+$/m) },
  ]);
});
