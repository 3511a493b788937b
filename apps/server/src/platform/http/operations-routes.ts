// What a load balancer and Prometheus ask.
import { Refusal } from '@traffic/core/text';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Histogram, type Registry } from 'prom-client';
import { messages } from '../messages';
import { DURATION_BUCKETS_SEC } from '../metrics';
import { hashSecret } from '../secrets';
import { isLoopback, type Settings } from '../settings';

export interface Readiness {
  started: boolean;
  database: boolean;
  broker: boolean;
}

export function serveOperations(app: FastifyInstance, settings: Settings, registry: Registry, check: () => Readiness) {
  app.get('/livez', () => ({ alive: true }));
  app.get('/healthz', (_request, reply) => {
    const readiness = check();
    return reply.code(Object.values(readiness).every(Boolean) ? 200 : 503).send(readiness);
  });

  collectDefaultMetrics({ register: registry });
  const requestTimes = new Histogram({
    name: 'traffic_request_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route'],
    buckets: DURATION_BUCKETS_SEC,
    registers: [registry],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    requestTimes.observe({ method, route: routeOptions.url ?? 'other' }, reply.elapsedTime / 1000);
  });

  // Metrics name every tenant, so they are open only where nothing but this machine can ask.
  const { metricsToken, host, behindProxy } = settings;
  app.get('/metrics', async (request, reply) => {
    const allowed = metricsToken
      ? hashSecret(request.headers.authorization ?? '') === hashSecret(`Bearer ${metricsToken}`)
      : isLoopback(host) && !behindProxy && !request.headers['x-forwarded-for'];
    if (!allowed) throw new Refusal('unauthenticated', messages.badKey);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
