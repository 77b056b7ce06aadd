import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const APP_FOLDER = new URL('../../../app/', import.meta.url);
/** Lines that would soon push the addresses off the screen. */
const CHATTER = [
  /^\s*$|^\S+ Bundled |[░▓]/,
  // What every page load says.
  /Download the React DevTools|Running application|"rootTag"/,
  /^(Development-level warnings|Performance optimizations):/,
];

export interface ExpoSettings {
  port: number;
  /** The name under which phones reach this computer. */
  hostname: string;
  apiUrl: string;
}

export interface Expo {
  ended: Promise<unknown>;
  /** What it printed before `showOutput`. */
  earlyOutput: string[];
  showOutput(): void;
  stop(): Promise<void>;
}

export function startExpo({ port, hostname, apiUrl }: ExpoSettings): Expo {
  const cli = createRequire(APP_FOLDER).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [cli, 'start', '--go', '--port', String(port)], {
    cwd: APP_FOLDER,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The only switch that keeps it from downloading a debugger at start.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  process.once('exit', () => child.kill('SIGKILL'));
  const ended = once(child, 'exit');

  const earlyOutput: string[] = [];
  let print = (line: string): void => void earlyOutput.push(line);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      const plain = stripVTControlCharacters(line);
      if (!CHATTER.some((pattern) => pattern.test(plain))) print(line);
    });
  }

  return {
    ended,
    earlyOutput,
    showOutput: () => void (print = console.log),
    async stop() {
      child.kill();
      await ended;
    },
  };
}
