import { mailedCodeLogin, type Login, type LoginParts } from '@sbm/server';

/** Signs anyone in as the address they name, which spares most tests the mail. */
export function fakeLogin(parts: LoginParts): Login {
  const real = mailedCodeLogin(parts);
  return { ...real, verify: ({ email }) => Promise.resolve(real.identify(email)) };
}
