import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';

const BUILT_APP = new URL('../../../app/dist/', import.meta.url);

export function builtAppFolder(): string | undefined {
  return existsSync(new URL('index.html', BUILT_APP)) ? fileURLToPath(BUILT_APP) : undefined;
}

/** With no app built, sends a browser to the one that Metro serves, or else to `/dev`. */
export function addSignpost(http: FastifyInstance, metroUrl: string | undefined): void {
  http.get('/*', ({ url, headers, hostname }, reply) => {
    const wantsPage = url === '/' || headers.accept?.includes('text/html');
    if (!wantsPage || /^\/(api|dev)\//.test(url)) return reply.callNotFound();
    // Under the visitor's own name for this computer, which a phone can reach too.
    return reply.redirect(metroUrl ? `http://${hostname}:${new URL(metroUrl).port}${url}` : '/dev');
  });
}
