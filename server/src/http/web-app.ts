import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../core/refusal.ts';

/** Serves the exported browser app, and its one page at every address that the app's router owns. */
export async function serveWebApp(http: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await http.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, file) {
        const hasHashInName = /[.-][0-9a-f]{32}\b[^/\\]*$/.test(file);
        void reply.header(
          'cache-control',
          hasHashInName ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  http.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!root || !wantsPage || request.url.startsWith('/api/')) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
