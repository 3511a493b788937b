// Turns each declared endpoint and its handler into a Fastify route.
import { API_PREFIX, type Endpoint } from '@traffic/contract/endpoint';
import { Refusal } from '@traffic/core/text';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { PassThrough } from 'node:stream';
import { messages } from '../messages';
import type { ProcessServices } from '../tenancy/tenant-context';
import { admit, FORWARDED_HEADER, type Admission, type Gate } from './gate';
import { rememberAnswers } from './idempotency';
import { routeSchemaOf } from './openapi';
import { languageOf, parseInput, sendProblem } from './problems';
import { readUpload } from './read-upload';
import { Download, type Routes } from './routes';
import { shareAnswers } from './shared-answers';

// Per address. A control room shares one, and hashing a password is slow on purpose.
const SIGN_INS_PER_MINUTE = 120;
// Per address and page. These need no account, and are served by the process that controls the signals.
const PUBLIC_READS_PER_MINUTE = 600;

const perMinute = (max: number) => ({ rateLimit: { max, timeWindow: 60_000 } });

type AnyHandler = (call: never) => unknown;

const inputOf = (declared: Endpoint, request: FastifyRequest) => ({
  params: parseInput(declared.params, request.params),
  query: parseInput(declared.query, request.query),
  body: parseInput(declared.body, request.body),
  ...(declared.upload && { file: request.body ?? Buffer.alloc(0), contentType: request.headers['content-type'] }),
  language: languageOf(request),
});

// Parsing drops any field that the contract does not name, such as a password hash on a row.
const jsonOf = ({ response }: Endpoint, result: unknown) => JSON.stringify(response!.parse(result));
const sendJson = (reply: FastifyReply, json: string) =>
  reply.header('cache-control', 'no-store').type('application/json').send(json);

function answer(declared: Endpoint, reply: FastifyReply, result: unknown): FastifyReply {
  if (result instanceof Download) {
    const { content, options } = result;
    if (options.fileName) {
      reply.header('content-disposition', `attachment; filename*=UTF-8''${encodeURIComponent(options.fileName)}`);
    }
    return reply
      .type(declared.download!)
      .headers({ 'cache-control': 'no-store', ...options.headers })
      .send(content);
  }
  return declared.response ? sendJson(reply, jsonOf(declared, result)) : reply.code(204).send();
}

function forward(request: FastifyRequest, reply: FastifyReply, ownerUrl: string): FastifyReply {
  const { raw } = request;
  // The proxy destroys the stream that it is given when the owner fails or answers early. Were that the request
  // itself, the rest of its body would stay unread and block the client's next request on the connection.
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    request.body = raw.pipe(new PassThrough().on('error', () => {}));
    reply.raw.on('close', () => raw.unpipe().resume());
    raw.on('error', (error) => (request.body as PassThrough).destroy(error));
  }
  return reply.from(ownerUrl + request.url, {
    rewriteRequestHeaders: (_request, headers) => ({ ...headers, [FORWARDED_HEADER]: '1' }),
    onError: () => sendProblem(new Refusal('unavailable', messages.changingOwner), request, reply),
  });
}

export function routesOn<City>(app: FastifyInstance, services: ProcessServices, gate: Gate<City>): Routes<City> {
  const admissions = new WeakMap<FastifyRequest, Admission<City>>();
  const onlyOnce = rememberAnswers();

  function add(declared: Endpoint, options: Omit<RouteOptions, 'method' | 'url'>): void {
    const route = {
      method: declared.method,
      url: API_PREFIX + declared.path,
      schema: routeSchemaOf(declared),
      bodyLimit: declared.upload?.maxBytes,
      ...options,
    };
    if (!declared.upload) return void app.route(route);
    void app.register(async (uploads) => {
      uploads.removeAllContentTypeParsers();
      uploads.addContentTypeParser('*', readUpload);
      uploads.route(route);
    });
  }

  return {
    handle(declared: Endpoint, handler: AnyHandler, options?: { sameForAll: boolean }) {
      const shared = options?.sameForAll && shareAnswers(declared.topic);
      add(declared, {
        config: declared.access === 'public' ? perMinute(PUBLIC_READS_PER_MINUTE) : {},
        async onRequest(request, reply) {
          const admission = await admit(gate, declared, request);
          if (typeof admission === 'string') return forward(request, reply, admission);
          admissions.set(request, admission);
        },
        async handler(request, reply) {
          const admission = admissions.get(request)!;
          const input = inputOf(declared, request);
          const run = async () => handler({ ...input, ...admission } as never);
          if (shared)
            return sendJson(reply, await shared(admission.context.stream, async () => jsonOf(declared, await run())));
          const key = request.headers['idempotency-key'];
          const repeatable = key && admission.actor && declared.method !== 'GET' && !declared.upload;
          const result = repeatable ? onlyOnce(`${admission.actor!.id} ${key}`, [request.url, input.body], run) : run();
          return answer(declared, reply, await result);
        },
      });
    },

    handleWithoutTenant(declared: Endpoint, handler: AnyHandler) {
      const { database, clock } = services;
      add(declared, {
        config: perMinute(SIGN_INS_PER_MINUTE),
        async handler(request, reply) {
          const call = { ...inputOf(declared, request), database, clock, clientAddress: request.ip };
          return answer(declared, reply, await handler(call as never));
        },
      });
    },
  };
}
