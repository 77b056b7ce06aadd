// `npm run dev`: the server with stand-ins, and Expo for the browser and for phones.
import { setTimeout as sleep } from 'node:timers/promises';
import qrcode from 'qrcode-terminal';
import { readPort, readSettings } from './settings.ts';
import { devPageAddress, portOf, printAddresses } from './start/addresses.ts';
import { runCommand } from './start/command.ts';
import { startExpo, type Expo } from './start/expo.ts';
import { launchServer } from './start/launch.ts';
import { localNetworkAddress } from './start/network.ts';
import { refuseIfTaken } from './start/ports.ts';
import { StartProblem } from './start/problem.ts';
import { warmWebApp } from './start/warm-up.ts';

function printEarlyOutput(expo: Expo): void {
  for (const line of expo.earlyOutput.splice(0)) console.error(line);
}

async function buildApp(expo: Expo, appUrl: string): Promise<void> {
  console.log('Building the app. The first time can take a few minutes.');
  const isBuilt = await warmWebApp(appUrl);
  if (!isBuilt) printEarlyOutput(expo);
  console.log(isBuilt ? 'The app is ready.' : 'The app did not build.');
  expo.showOutput();
}

await runCommand(async (keep) => {
  const settings = readSettings(process.env);
  const appPort = readPort(process.env, 'APP_PORT', 8081, 1);
  if (appPort === settings.port)
    throw new StartProblem(`PORT and APP_PORT are both ${appPort}. Set one to another port.`);
  await refuseIfTaken(appPort, 'APP_PORT');

  const lan = localNetworkAddress();
  const hostname = lan ?? 'localhost';
  const appUrl = `http://localhost:${appPort}`;
  const server = keep(
    await launchServer({
      ...settings,
      appUrl,
      host: lan ? '0.0.0.0' : settings.host,
      allowedOrigins: [...settings.allowedOrigins, `http://${hostname}:${appPort}`],
    }),
  );
  const apiUrl = `http://${hostname}:${portOf(server)}`;
  const expo = keep(startExpo({ port: appPort, hostname, apiUrl }));

  const phoneUrl = lan && `exp://${lan}:${appPort}`;
  if (phoneUrl) qrcode.generate(phoneUrl, { small: true }, (code) => console.log(code.trimEnd()));
  printAddresses([
    devPageAddress(server),
    ['App', appUrl, 'in a browser'],
    phoneUrl
      ? ['Phone', phoneUrl, 'on this network, with Expo Go: scan the code above']
      : ['Phone', 'no network', 'join one and start again to use a phone'],
    ['Server', `http://localhost:${portOf(server)}`, 'the API'],
  ]);
  void buildApp(expo, appUrl);

  await expo.ended;
  // Ctrl-C reaches Expo too, which may end before this process has heard of it.
  await sleep(100);
  printEarlyOutput(expo);
  throw new StartProblem('Expo stopped, so the server did too. Run `npm run dev` again.');
});
