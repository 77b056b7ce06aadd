export { startDevServer, type DevServer } from './dev-server.ts';
export { readSettings, type DevSettings } from './settings.ts';
