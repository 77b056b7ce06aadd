import type { Account } from '@sbm/contract';
import { renderRouter } from 'expo-router/testing-library';
import { act, configure } from '@testing-library/react-native';
import { join } from 'node:path';
import { SESSION_KEY, type SavedSession } from '@/sync/saved-session';
import { api } from './api';
import { SESSION_TOKEN } from './samples';
import { keychain } from './secure-store';

export const ROUTER_FOLDER = join(__dirname, '../../src/app');

// The router's tests run on fake timers, so this is a count of tries and not a time.
configure({ asyncUtilTimeout: 5000 });

/** Lets whatever the app has begun come to rest. */
export async function settle(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(500));
  // What was drawn as that ended has only now set its timers, such as a sheet's turn to open.
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Starts the app from cold, signed in to the account. Null leaves the phone as it is. */
export async function launch(
  account: Account | null,
  initialUrl = '/',
): Promise<ReturnType<typeof renderRouter>> {
  if (account) {
    const session: SavedSession = { token: SESSION_TOKEN, memberId: account.member?.id };
    keychain.set(SESSION_KEY, JSON.stringify(session));
    api.answers.getAccount = account;
  }
  const app = renderRouter(ROUTER_FOLDER, { initialUrl });
  await settle();
  return app;
}
