// Bundles the server and the operator's commands to dist/, so that a start compiles nothing.
// Given a folder and an entry point, it bundles that one there.
import { readFile, rm } from 'node:fs/promises';
import { relative, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const folder = fileURLToPath(new URL('..', import.meta.url));
const [outdir = `${folder}dist`, entryPoint] = process.argv.slice(2);

/** Modules find their migrations, styles and assets beside their source, and go on doing so. */
const keepSourceUrls = {
  name: 'keep-source-urls',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = JSON.stringify(relative(outdir, path).replaceAll(sep, '/'));
      const url = `new URL(${source}, import.meta.url).href`;
      const contents = (await readFile(path, 'utf8')).replaceAll('import.meta.url', url);
      return { contents, loader: 'ts' };
    });
  },
};

if (!entryPoint) await rm(`${folder}dist`, { recursive: true, force: true });
await build({
  absWorkingDir: folder,
  entryPoints: entryPoint ? [entryPoint] : ['src/main.ts', 'src/operator.ts'],
  outdir,
  bundle: true,
  splitting: true,
  // Node keeps the source in memory. Names stay, for stack traces.
  minifyWhitespace: true,
  lineLimit: 200,
  legalComments: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These hold native code, read files of their own, or load their parts on demand.
  external: ['sharp', 'expo-server-sdk', 'undici', 'twilio', 'graphile-worker'],
  // For the bundled CommonJS packages.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  plugins: [keepSourceUrls],
  logLevel: 'warning',
});
