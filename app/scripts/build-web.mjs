// Exports the browser app to dist/, with a service worker that keeps it for offline use.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { generateSW } from 'workbox-build';

// The server's own settings name it too, so that its content policy lets the reports out.
const { EXPO_PUBLIC_SENTRY_DSN } = existsSync('../.env')
  ? parseEnv(readFileSync('../.env', 'utf8'))
  : {};
if (EXPO_PUBLIC_SENTRY_DSN) process.env.EXPO_PUBLIC_SENTRY_DSN ??= EXPO_PUBLIC_SENTRY_DSN;

// The server that serves this build is its API, whatever a phone build is pointed at.
const env = { ...process.env, EXPO_PUBLIC_API_URL: '' };

// Metro caches code with the public settings written in, and does not notice when they change.
// Its cache lies in the temporary folder, so each set of values gets a folder of its own.
const settings = Object.entries(env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
const hash = createHash('sha256').update(settings.sort().join()).digest('hex').slice(0, 8);
const cache = resolve('node_modules/.cache', `web-${hash}`);
mkdirSync(cache, { recursive: true });

execSync('npm run build -w @sbm/contract', { stdio: 'inherit', cwd: '..' });
execSync('expo export --platform web', {
  stdio: 'inherit',
  env: { ...env, TMPDIR: cache, TEMP: cache, USE_BUNDLED_CONTRACT: '1' },
});

const { count, size, warnings } = await generateSW({
  swDest: 'dist/service-worker.js',
  globDirectory: 'dist',
  globPatterns: ['**/*.{js,html,css,png,ico,svg,ttf,wav}'],
  // Workbox leaves out node_modules by default, and Expo puts fonts in a folder of that name.
  globIgnores: ['notifications.js'],
  maximumFileSizeToCacheInBytes: 10_000_000,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\b/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|dev|health|callbacks|c)([/?]|$)/],
  importScripts: ['notifications.js'],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
// A file that Workbox skips would leave a blank screen offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker keeps ${count} files, ${Math.round(size / 1000)} kB in all.`);
