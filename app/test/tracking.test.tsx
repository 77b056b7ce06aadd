import { conversationPath, HOUR, jobPath, MINUTE, SECOND, trackingEnd } from '@sbm/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Linking, Platform } from 'react-native';
import { api } from './support/api';
import { launch, settle } from './support/launch';
import { deliverFix, phone } from './support/location';
import { account, conversation, job, member } from './support/samples';
import { keychain } from './support/secure-store';

const BAR = /^Sharing location with/;
const callsOf = (route: string) => api.calls.filter(({ name }) => name === route);

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

async function setOff() {
  const app = await launch(account, jobPath(job.id));
  const session = {
    ...{ id: randomUUID(), version: 1, jobId: job.id, memberId: member.id, active: true },
    url: 'https://api.example.test/c/track/token',
    token: 'token',
    expiresAt: trackingEnd(account.serverTime),
  };
  const stopTracking = { ...session, version: 2, active: false };
  Object.assign(api.answers, { startTracking: session, reportPoint: session, stopTracking });
  await press('On my way');
  await screen.findByText(BAR);
  return { app, session };
}

/** Tells whether the fix was sent. */
async function fixAfter(milliseconds: number, latitude: number, age = 0) {
  const before = callsOf('reportPoint').length;
  jest.setSystemTime(Date.now() + milliseconds);
  await act(() => deliverFix(latitude, Date.now() - age));
  return callsOf('reportPoint').length > before;
}

const rough =
  Platform.OS === 'ios' ? { ios: { accuracy: 'reduced' } } : { android: { accuracy: 'coarse' } };

test.each([
  [/allow it while using the app/, { permission: { granted: false } }, 'openSettings'],
  [/turn on precise location/, { permission: { granted: true, ...rough } }, 'openSettings'],
  [/switched off/, { isLocationOn: false }, Platform.OS === 'ios' ? 'openSettings' : 'sendIntent'],
] as const)(
  'without a location, Share location says %s and leads to Settings',
  async (words, state, link) => {
    const open = jest.spyOn(Linking, link).mockClear().mockResolvedValue();
    Object.assign(phone, state);
    await launch(account, conversationPath(conversation.id));
    api.calls.length = 0;
    await press('Share location');
    expect(screen.getByText(words)).toBeOnTheScreen();
    await press('Open Settings');
    expect(open).toHaveBeenCalledTimes(1);
    expect([...callsOf('listContactJobs'), ...callsOf('startTracking')]).toEqual([]);
    expect(phone.running).toBeUndefined();
  },
);

test('no link is texted when the GPS cannot start', async () => {
  await launch(account, jobPath(job.id));
  phone.isInFront = false;
  await press('On my way');
  expect(screen.getByText(/could not be turned on/)).toBeOnTheScreen();
  expect(callsOf('startTracking')).toEqual([]);
});

test('Red light: with no screen, a point goes every 30 s or 100 m until the server ends the session', async () => {
  const { app } = await setOff();
  expect(callsOf('startTracking')).toMatchObject([{ input: { jobId: job.id, onMyWay: true } }]);
  expect(phone.running?.options).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Sharing your location' },
  });
  app.unmount();

  expect(await fixAfter(0, 29, 10 * MINUTE)).toBe(false);
  expect(await fixAfter(0, 30)).toBe(true);
  expect(await fixAfter(29 * SECOND, 30)).toBe(false);
  expect(await fixAfter(SECOND, 30)).toBe(true);
  expect(await fixAfter(SECOND, 30.0008)).toBe(false);
  expect(await fixAfter(SECOND, 30.001)).toBe(true);

  api.refusals.reportPoint = 503;
  expect(await fixAfter(MINUTE, 30.001)).toBe(true);
  api.refusals.reportPoint = 409;
  expect(await fixAfter(SECOND, 30.001)).toBe(true);
  expect(phone.running).toBeUndefined();
});

test('sharing goes on when a closed app is opened, and Stop turns the GPS off without the server', async () => {
  const { app, session } = await setOff();
  app.unmount();
  phone.running = undefined;
  api.answers.listTrackingSessions = { items: [session], nextCursor: null };
  await launch(account);
  await screen.findByText(BAR);
  expect(await fixAfter(0, 30)).toBe(true);

  api.refusals.stopTracking = 503;
  await press('Stop sharing location');
  expect(screen.queryByText(BAR)).toBeNull();
  expect(phone.running).toBeUndefined();
});

test.each([
  ['after 3 hours', () => jest.setSystemTime(Date.now() + 3 * HOUR + MINUTE)],
  ['once the member has signed out', () => keychain.clear()],
])('the GPS stops by itself %s', async (_when, happen) => {
  (await setOff()).app.unmount();
  happen();
  expect(await fixAfter(0, 30)).toBe(false);
  expect(phone.running).toBeUndefined();
});
