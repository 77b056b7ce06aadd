import { setTimeout as sleep } from 'node:timers/promises';

const RETRY_MS = 250;
/** How the page names its bundle, and how a bundle names those of the screens that it loads later. */
const BUNDLE_PATH = /"(\/[^/"\s][^"\s]*\.bundle\?platform=web[^"\s]*)"/g;

async function read(url: string): Promise<string> {
  const answer = await fetch(url, { headers: { accept: 'text/html' } });
  const text = await answer.text();
  if (!answer.ok) throw new Error(`Metro answered ${answer.status}`);
  return text;
}

function bundlesIn(text: string): string[] {
  return [...new Set(Array.from(text.matchAll(BUNDLE_PATH), ([, path = '']) => path))];
}

/** Waits for Metro and has it build the browser app. False if the app's code does not build. */
export async function warmWebApp(origin: string): Promise<boolean> {
  while (!(await read(`${origin}/status`).catch(() => ''))) await sleep(RETRY_MS);
  try {
    for (const entry of bundlesIn(await read(origin))) {
      for (const screen of bundlesIn(await read(origin + entry))) await read(origin + screen);
    }
    return true;
  } catch {
    return false;
  }
}
