import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

test('the phone apps ask for location while in use, and never for "always"', async () => {
  const { stdout } = await promisify(exec)('npx --no -- expo config --type introspect --json', {
    cwd: new URL('../app', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(stdout);

  expect(Object.keys(ios.infoPlist).filter((key) => /Location|Motion/.test(key))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/customer/);
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');
  expect(android.permissions.filter((name) => /LOCATION|FOREGROUND/.test(name)).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
  ]);
});
