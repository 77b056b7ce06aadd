import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import type { Teammate } from '../../support/anywhere.ts';
import { findChromium } from './chromium.ts';

export const sizes = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  desk: { viewport: { width: 1280, height: 800 } },
};

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // The browser talks to the server under test, and to nothing else.
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-domain-reliability',
      '--no-pings',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

/** What the app stores at sign-in. */
export function storedSession({
  url,
  token,
  member,
}: Teammate): BrowserContextOptions['storageState'] {
  const value = JSON.stringify({ token, memberId: member.id });
  return { cookies: [], origins: [{ origin: url, localStorage: [{ name: 'session', value }] }] };
}
