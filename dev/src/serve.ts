// `npm run dev:server`: the server with stand-ins.
import { readSettings } from './settings.ts';
import { devPageAddress, portOf, printAddresses } from './start/addresses.ts';
import { runCommand } from './start/command.ts';
import { launchServer } from './start/launch.ts';

await runCommand(async (keep) => {
  const server = keep(await launchServer(readSettings(process.env)));
  printAddresses([
    devPageAddress(server),
    ['Server', `http://localhost:${portOf(server)}`, 'the API, and the app after `npm run build`'],
  ]);
});
