import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';

const FOLDER = new URL('../../page/', import.meta.url);
const FILES = { 'main.js': 'text/javascript', 'main.css': 'text/css', 'icon.svg': 'image/svg+xml' };
const POLICY = "default-src 'self'; font-src data:; frame-ancestors 'none'";

type Bundle = Map<string, string>;

async function buildPage(): Promise<Bundle> {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    absWorkingDir: fileURLToPath(FOLDER),
    entryPoints: ['main.tsx', 'main.css', 'icon.svg'],
    loader: { '.ttf': 'dataurl', '.svg': 'copy' },
    outdir: 'out',
    format: 'esm',
    bundle: true,
    minify: true,
    write: false,
  });
  return new Map(outputFiles.map(({ path, text }) => [basename(path), text]));
}

/** The page is bundled when it is first asked for, so a server that never shows it starts no slower. */
export function addPageRoutes(dev: FastifyInstance): void {
  let bundle: Promise<Bundle> | undefined;

  dev.get('/', async (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', POLICY)
      .send(await readFile(new URL('index.html', FOLDER))),
  );

  for (const [name, type] of Object.entries(FILES)) {
    dev.get(`/${name}`, async (_request, reply) => {
      bundle ??= buildPage().catch((error: unknown) => {
        bundle = undefined;
        throw error;
      });
      const text = (await bundle).get(name);
      return reply.type(`${type}; charset=utf-8`).send(text);
    });
  }
}
