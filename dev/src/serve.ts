import { startDevServer } from './dev-server.ts';
import { ensureDatabase } from './ensure-database.ts';
import { readSettings } from './settings.ts';

const settings = readSettings(process.env);
await ensureDatabase(settings.databaseUrl);
await startDevServer(settings);
console.log(`Server: ${settings.publicUrl}`);
