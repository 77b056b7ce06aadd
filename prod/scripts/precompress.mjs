// Compresses the browser app once, harder than a server could for each request.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const folder = fileURLToPath(new URL('../../app/dist', import.meta.url));
const names = await readdir(folder, { recursive: true });
const compressible = names.filter((name) => /\.(js|css|html|json|svg|ttf|ico|wav)$/.test(name));

await Promise.all(
  compressible.map(async (name) => {
    const path = join(folder, name);
    const bytes = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  }),
);
