import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';
import fastifyWebsocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { answerError } from './errors.ts';

const MAX_BODY_BYTES = 1024 * 1024;
const MAX_FRAME_BYTES = 4096;

export async function createHttp(
  logger: FastifyBaseLogger,
  allowedOrigins: (string | RegExp)[],
): Promise<FastifyInstance> {
  const http = Fastify({
    loggerInstance: logger,
    // An address can hold a customer's link token or a search.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: answerError,
  });
  http.setErrorHandler(answerError);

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
  await http.register(fastifyMultipart);
  await http.register(fastifyWebsocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // The library has already closed the socket, with the code that names the fault.
    errorHandler: (err) => logger.debug({ err }, 'A socket failed'),
  });
  return http;
}
