// Fastify with the plugins that every route relies on.
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import replyFrom from '@fastify/reply-from';
import websocket from '@fastify/websocket';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { serveOpenApi } from './openapi';
import { sendProblem } from './problems';

const MAX_JSON_BYTES = 2 * 2 ** 20;
// Below this, gzip takes less than setting up a stream for it does.
const GZIP_INLINE_BYTES = 64 * 1024;
const MAX_STREAM_MESSAGE_BYTES = 32 * 1024;
// Long enough to send a province's road network over a slow line.
const REQUEST_PATIENCE_MS = 10 * 60_000;

function contentPolicy({ mapStyleUrl }: Settings) {
  const mapSource = mapStyleUrl ? [new URL(mapStyleUrl).origin] : [];
  return {
    'connect-src': ["'self'", 'blob:', 'data:', ...mapSource],
    'img-src': ["'self'", 'blob:', 'data:', ...mapSource],
    'worker-src': ["'self'", 'blob:'],
    'upgrade-insecure-requests': null,
  };
}

export async function createApp(settings: Settings, log: FastifyBaseLogger): Promise<FastifyInstance> {
  const app = fastify({
    ...(settings.tls && { https: settings.tls }),
    // Requests are counted in the metrics; only trouble is logged.
    loggerInstance: log.child({}, { level: settings.logLevel === 'info' ? 'warn' : settings.logLevel }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_PATIENCE_MS,
    trustProxy: settings.behindProxy && ((_address, hop) => hop === 0),
    forceCloseConnections: true,
    frameworkErrors: sendProblem,
  }) as FastifyInstance;

  // Route schemas feed the OpenAPI document. Handlers parse with the same schemas, in the caller's language.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendProblem);

  await app.register(helmet, {
    contentSecurityPolicy: { directives: contentPolicy(settings) },
    strictTransportSecurity: Boolean(settings.tls) || settings.behindProxy,
  });
  // Safe for any origin: every call is authorised by a bearer header, never by a cookie.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 86_400 });
  await app.register(rateLimit, { global: false });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 3 },
    syncThreshold: GZIP_INLINE_BYTES,
  });
  await app.register(replyFrom, { disableRequestLogging: true, undici: { connect: { rejectUnauthorized: true } } });
  await app.register(websocket, { options: { maxPayload: MAX_STREAM_MESSAGE_BYTES } });
  await serveOpenApi(app);
  return app;
}
