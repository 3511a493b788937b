// The built web console. Each record has an address of its own, and all of them open the same page.
import fastifyStatic from '@fastify/static';
import { Refusal } from '@traffic/core/text';
import type { FastifyInstance } from 'fastify';
import { messages } from '../messages';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

export async function serveConsole(app: FastifyInstance, folder: string | undefined): Promise<void> {
  if (folder) {
    await app.register(fastifyStatic, { root: folder, cacheControl: false });
    app.addHook('onSend', async ({ url }, reply) => {
      if (reply.hasHeader('cache-control')) return;
      const lasting = reply.statusCode === 200 && NAMED_BY_CONTENT.test(url);
      reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
  }
  app.setNotFoundHandler(({ method, url, headers }, reply) => {
    const wantsPage = method === 'GET' && !url.startsWith('/api/') && headers.accept?.includes('text/html');
    if (folder && wantsPage) return reply.sendFile('index.html');
    throw new Refusal('not_found', messages.noSuchAddress);
  });
}
