// A development server that ends once it has used too much memory.
import { readSettings, startDevServer } from '@sbm/dev';
import { createLogger } from '@sbm/server';
import { fakeLogin } from '../support/fake-login.ts';

const MOST_MEGABYTES = 768;

const server = await startDevServer(readSettings(process.env), (options) => ({
  ...options,
  createLogin: fakeLogin,
  logger: createLogger('error', process.stderr),
}));

server.http.server.on('request', () => {
  const megabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  if (megabytes > MOST_MEGABYTES) throw new Error(`The server has used ${megabytes} MB`);
});
