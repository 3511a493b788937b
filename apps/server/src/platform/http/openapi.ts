// The OpenAPI description of an endpoint, and the pages that serve it.
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { problemSchema } from '@traffic/contract/common';
import { API_PREFIX, type Access, type Endpoint } from '@traffic/contract/endpoint';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

function describeAccess(access: Access): string {
  if (access === 'public') return 'Open to anyone.';
  return 'key' in access ? `Needs a ${access.key} key.` : `Roles: ${access.join(', ')}.`;
}

const fileSchema = z.string().meta({ format: 'binary' });

export function routeSchemaOf(declared: Endpoint): FastifySchema {
  const { summary, topic, access, params, query, body, upload, response, download } = declared;
  const success = download ? { content: { [download]: { schema: fileSchema } } } : response;
  return {
    summary,
    tags: [topic],
    description: describeAccess(access),
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...{ 'x-access': access },
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { body: fileSchema, consumes: ['application/octet-stream'] }),
    response: { ...(success ? { 200: success } : { 204: z.null().describe('Done') }), default: problemSchema },
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Traffic Management Platform', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    hideUntagged: true,
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: `${API_PREFIX}/docs` });
  app.get(`${API_PREFIX}/openapi.json`, () => app.swagger());
}
