import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Problem } from './problem.ts';

const FOLDER = new URL('../../app/dist/', import.meta.url);

export function findWebApp(): string {
  if (existsSync(new URL('index.html', FOLDER))) return fileURLToPath(FOLDER);
  throw new Problem('The browser app is not built. Run: npm run build');
}
