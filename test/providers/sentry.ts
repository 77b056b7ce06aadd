import { gunzipSync } from 'node:zlib';
import Fastify from 'fastify';

/** Keeps every envelope that it is sent. */
export class LocalSentry {
  dsn = '';
  received = '';

  private readonly http = Fastify({ forceCloseConnections: true });

  async start(): Promise<this> {
    this.http.removeAllContentTypeParsers();
    this.http.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    this.http.post<{ Body: Buffer }>('/api/1/envelope/', ({ headers, body }, reply) => {
      const envelope = headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body;
      this.received += `${envelope.toString()}\n`;
      return reply.header('access-control-allow-origin', '*').send({});
    });
    const url = await this.http.listen({ host: '127.0.0.1', port: 0 });
    this.dsn = `${url.replace('//', '//public@')}/1`;
    return this;
  }

  stop(): Promise<void> {
    return this.http.close();
  }

  events(): object[] {
    const lines = this.received.split('\n').filter(Boolean);
    return lines.map((line) => JSON.parse(line) as object).filter((item) => 'level' in item);
  }
}
