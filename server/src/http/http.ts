import { randomUUID } from 'node:crypto';
import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';
import fastifyWebsocket from '@fastify/websocket';
import { MINUTE } from '@sbm/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { answerError } from './errors.ts';
import { addRateLimits } from './rate-limits.ts';
import { addSecurityHeaders, type SecuritySettings } from './security-headers.ts';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_FRAME_BYTES = 4096;

export interface HttpSettings extends SecuritySettings {
  /** Other origins whose pages may call the API. */
  allowedOrigins?: (string | RegExp)[];
  /** For a server that strangers can reach: it limits requests, by the address that these many proxies report. */
  exposure?: { trustedProxies: number };
}

export async function createHttp(
  logger: FastifyBaseLogger,
  settings: HttpSettings,
): Promise<FastifyInstance> {
  const { allowedOrigins = [], exposure } = settings;
  const http = Fastify({
    loggerInstance: logger,
    // An address can hold a customer's link token or a search.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: (_address, hop) => hop < (exposure?.trustedProxies ?? 0),
    requestTimeout: 5 * MINUTE,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
  });
  http.setErrorHandler(answerError);
  addSecurityHeaders(http, settings);

  // A connection that is busy as the server stops would be kept alive, and hold the stop up for over a minute.
  http.addHook('preClose', (done) => {
    http.server.keepAliveTimeout = 1;
    done();
  });

  // Many clients name JSON on every request, also on one with no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => void parseJson(request, body || '{}', done),
  );

  await http.register(fastifyCors, {
    origin: allowedOrigins,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 7200,
  });
  await http.register(fastifyCompress, { encodings: ['br', 'gzip'], globalDecompression: false });
  if (exposure) await addRateLimits(http);
  await http.register(fastifyMultipart);
  await http.register(fastifyWebsocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // The library has already closed the socket, with the code that names the fault.
    errorHandler: (err) => logger.debug({ err }, 'A socket failed'),
  });
  return http;
}
