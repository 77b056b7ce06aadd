import which from 'which';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(given = process.env.CHROMIUM_PATH): string {
  const names = given ? [given] : USUAL_NAMES;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (found) return found;
  throw new Error(
    given
      ? `CHROMIUM_PATH names no program: ${given}`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.',
  );
}
